import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';

import { Card } from './card';

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-md bg-muted-tint', className)} />;
}

/** Announces its placeholder shapes as one progress indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={useText().common.loading} className="gap-3 p-4">
      {children}
    </View>
  );
}

interface ListSkeletonProps {
  /** `row` is an icon with two lines; `card` adds a route under it. */
  shape?: 'row' | 'card';
  rowCount?: number;
}

export function ListSkeleton({ shape = 'row', rowCount = shape === 'row' ? 6 : 3 }: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10 rounded-xl" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </View>
          {shape === 'card' && <SkeletonBlock className="h-3.5 w-4/5" />}
          {shape === 'card' && <SkeletonBlock className="h-3.5 w-2/3" />}
        </Card>
      ))}
    </Skeleton>
  );
}
