import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useApiQuery } from '@/api/use-api-query';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useFormat } from '@/hooks/use-format';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember, useOrganization } from '@/session/use-session';

import { ActiveTrips, useActiveTrips } from './active-trips';
import { AttentionList } from './attention-list';
import { FirstSteps } from './first-steps';
import { MonthCard } from './month-card';
import { TodayCard } from './today-card';

function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-28 rounded-2xl" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-[50px] flex-1 rounded-2xl" />
        <SkeletonBlock className="h-[50px] flex-1 rounded-2xl" />
      </View>
      <SkeletonBlock className="h-32 rounded-2xl" />
      <SkeletonBlock className="h-40 rounded-2xl" />
    </Skeleton>
  );
}

export function DashboardScreen({ navigation }: ScreenPropsOf<'Dashboard'>): ReactElement {
  const text = useText().dashboard;
  const format = useFormat();
  const member = useMember();
  const organization = useOrganization();
  const query = useApiQuery('/dashboard', {});
  const activeTrips = useActiveTrips();

  return (
    <Screen
      // The date is that of the figures, which may be cached from an earlier day.
      eyebrow={format.weekdayDate(query.data?.date ?? format.localDate())}
      title={organization.name}
      actions={
        <Pressable
          role="button"
          aria-label={text.openProfile}
          onPress={() => navigation.navigate('Profile')}
          className="active:opacity-70"
        >
          <Avatar name={getMemberName(member)} variant="header" />
        </Pressable>
      }
      headerContent={(query.data || !query.error) && <MonthCard dashboard={query.data} />}
    >
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScrollPage onRefresh={() => Promise.all([query.refetch(), activeTrips.refetch()])}>
            <TodayCard counts={dashboard.today} />
            <View className="flex-row flex-wrap gap-2.5">
              <Button
                label={text.newQuotation}
                icon="add"
                onPress={() => navigation.navigate('QuotationForm')}
                className="min-w-[45%] grow gap-1.5 px-1"
              />
              <Button
                label={text.newCustomer}
                icon="person-add-alt"
                variant="secondary"
                onPress={() => navigation.navigate('CustomerForm')}
                className="min-w-[45%] grow gap-1.5 px-1"
              />
            </View>
            <FirstSteps progress={dashboard.first_steps} />
            <AttentionList dashboard={dashboard} />
            <ActiveTrips query={activeTrips} tripCount={dashboard.today.in_progress} />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
