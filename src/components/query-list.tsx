import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { QueryView, type QueryState } from './query-view';
import { VirtualList } from './ui/virtual-list';

interface ListState<Item> extends QueryState<readonly Item[]> {
  loadMore?: () => void;
  isFetchingNextPage?: boolean;
}

interface QueryListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'ItemSeparatorComponent'> {
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows, so it shows only once they have loaded. Put search and filters above the list. */
  header?: ReactElement;
  skeleton?: ReactNode;
}

function RowGap(): ReactElement {
  return <View className="h-2.5" />;
}

/** A virtualized list with its loading, error and empty states, paging and pull to refresh. */
export function QueryList<Item>({
  list,
  getKey,
  renderItem,
  empty,
  header,
  skeleton,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const text = useText();
  const colors = useColors();
  const refresh = useRefresh(list.refetch);
  return (
    <QueryView query={list} skeleton={skeleton}>
      {(items) => (
        <VirtualList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderItem(item, index)}
          ItemSeparatorComponent={RowGap}
          ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
          ListEmptyComponent={empty}
          ListFooterComponent={
            list.isFetchingNextPage ? (
              <ActivityIndicator aria-label={text.common.loading} color={colors.muted} className="py-4" />
            ) : null
          }
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          contentContainerStyle={{ padding: 16 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          {...refresh}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
