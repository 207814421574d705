import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';

/** Padded, scrolling content. With `onRefresh`, it can be pulled to refresh. */
export function ScrollPage({ onRefresh, children }: PropsWithChildren<{ onRefresh?: () => unknown }>): ReactElement {
  const refresh = useRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 p-4"
      refreshControl={onRefresh && <RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
  );
}
