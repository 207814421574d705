import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

const REMOVED_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

/** FlashList throws when a row's layout event arrives after the list has shrunk below that row's index. */
function Cell({ onLayout, ...viewProps }: ComponentProps<typeof View> & { ref?: Ref<View> }): ReactElement {
  const handleLayout = (event: LayoutChangeEvent): void => {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message === REMOVED_INDEX_MESSAGE)) throw error;
    }
  };
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** FlashList with the settings that every list here needs. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // With the default, a row added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
