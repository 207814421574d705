import type { ReactElement } from 'react';

import { usePagedList } from '@/api/use-paged-list';
import { DayList } from '@/components/day-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { ActivityFilters } from './activity-filters';
import { ActivityRow } from './activity-row';

export function ActivityScreen({ route, navigation }: ScreenPropsOf<'Activity'>): ReactElement {
  const text = useText().activity;
  const filters = route.params ?? {};
  const { tripId, memberId, action } = filters;
  const list = usePagedList('/activity', { query: { trip_id: tripId, member_id: memberId, action } });

  return (
    <Screen title={text.title}>
      <ActivityFilters filters={filters} onChange={navigation.setParams} />
      <DayList
        list={list}
        getKey={(activity) => String(activity.id)}
        getInstant={(activity) => activity.at}
        renderItem={(activity) => <ActivityRow activity={activity} />}
        empty={
          tripId || memberId || action ? (
            <EmptyState icon="search-off" tone="muted" {...text.noMatch} />
          ) : (
            <EmptyState icon="history" {...text.empty} />
          )
        }
      />
    </Screen>
  );
}
