import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';

import { Card, Divider, RowGroup } from './card';

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-md bg-muted-tint', className)} />;
}

/** Announces its placeholder shapes as one progress indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={useText().common.loading}
      className="shrink gap-3 overflow-hidden p-4"
    >
      {children}
    </View>
  );
}

function RowShape({ className, iconClassName }: { className?: string; iconClassName?: string }): ReactElement {
  return (
    <View className={mergeClasses('flex-row items-center gap-3 px-3.5 py-3', className)}>
      <SkeletonBlock className={mergeClasses('h-10 w-10 rounded-xl', iconClassName)} />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
    </View>
  );
}

function StopShape(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <SkeletonBlock className="h-3 w-3" />
      <SkeletonBlock className="h-3.5 w-1/2" />
      <SkeletonBlock className="ml-auto h-3 w-14" />
    </View>
  );
}

const ITEM_SHAPES = {
  row: (
    <RowGroup>
      <RowShape />
    </RowGroup>
  ),
  card: (
    <Card className="gap-3.5">
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-3 w-2/5" />
        <SkeletonBlock className="h-5 w-20 rounded-lg" />
      </View>
      <StopShape />
      <StopShape />
      <Divider className="-mx-3.5" />
      <SkeletonBlock className="h-3 w-1/2" />
    </Card>
  ),
  group: (
    <>
      <SkeletonBlock className="mt-1 h-3.5 w-24" />
      <RowGroup>
        <RowShape />
        <RowShape />
        <RowShape />
      </RowGroup>
    </>
  ),
  timeline: <RowShape className="px-0 py-1" iconClassName="h-9 w-9 rounded-full" />,
  field: (
    <>
      <SkeletonBlock className="mt-1 h-3 w-24" />
      <SkeletonBlock className="h-12 rounded-xl" />
    </>
  ),
};

const DEFAULT_ITEM_COUNTS = { row: 6, card: 3, group: 2, timeline: 5, field: 5 };

interface ListSkeletonProps {
  /** `row` is a card of one row, `card` a trip or quotation, and `group` a titled card of several rows. */
  shape?: keyof typeof ITEM_SHAPES;
  rowCount?: number;
}

export function ListSkeleton({
  shape = 'row',
  rowCount = DEFAULT_ITEM_COUNTS[shape],
}: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2.5">
          {ITEM_SHAPES[shape]}
        </View>
      ))}
    </Skeleton>
  );
}
