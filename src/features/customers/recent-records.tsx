import { Fragment, type ReactElement } from 'react';

import { QueryView, type QueryState } from '@/components/query-view';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';

const RECENT_RECORD_COUNT = 2;

interface RecentRecordsProps<Item> {
  title: string;
  emptyText: string;
  list: QueryState<Item[]>;
  renderItem: (item: Item) => ReactElement;
  onViewAll: () => void;
}

/** The first records of `list`, under a heading that opens the rest. */
export function RecentRecords<Item extends { id: string }>({
  title,
  emptyText,
  list,
  renderItem,
  onViewAll,
}: RecentRecordsProps<Item>): ReactElement {
  const { common } = useText();
  const hasMore = (list.data?.length ?? 0) > RECENT_RECORD_COUNT;
  return (
    <>
      <SectionHeader title={title} action={hasMore ? { label: common.viewAll, onPress: onViewAll } : undefined} />
      <QueryView query={list} skeleton={<SkeletonBlock className="h-32 rounded-2xl" />}>
        {(items) =>
          items.length === 0 ? (
            <Card>
              <Text color="muted">{emptyText}</Text>
            </Card>
          ) : (
            items.slice(0, RECENT_RECORD_COUNT).map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)
          )
        }
      </QueryView>
    </>
  );
}
