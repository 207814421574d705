import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';

import { QueryList } from './query-list';
import { ListSkeleton } from './ui/skeleton';
import { Text } from './ui/text';

interface DayListProps<Item> extends ComponentProps<typeof QueryList<Item>> {
  getInstant: (item: Item) => string;
}

/** A `QueryList` of rows in time order, drawn as one titled card for each day. */
export function DayList<Item>({ list, getInstant, renderItem, ...listProps }: DayListProps<Item>): ReactElement {
  const format = useFormat();

  const getDateAt = (index: number): string | undefined => {
    const item = list.data?.[index];
    return item && format.localDate(getInstant(item));
  };

  const renderRow = (item: Item, index: number): ReactElement => {
    const date = format.localDate(getInstant(item));
    const isFirstOfDay = date !== getDateAt(index - 1);
    const isLastOfDay = date !== getDateAt(index + 1);
    return (
      <View>
        {isFirstOfDay && (
          <Text role="heading" variant="label" color="muted" className={mergeClasses('pb-2', index > 0 && 'pt-4')}>
            {format.relativeDate(date)}
          </Text>
        )}
        <View
          className={mergeClasses(
            'overflow-hidden border-x border-b border-border bg-surface',
            isFirstOfDay && 'rounded-t-2xl border-t',
            isLastOfDay && 'rounded-b-2xl',
          )}
        >
          {renderItem(item, index)}
        </View>
      </View>
    );
  };

  return (
    <QueryList
      list={list}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      skeleton={<ListSkeleton shape="group" />}
      {...listProps}
    />
  );
}
