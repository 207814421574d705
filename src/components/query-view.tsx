import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorMessage } from '@/api/use-error-message';
import { useIsOnline } from '@/api/use-is-online';
import { useText } from '@/locales/use-text';

import { ErrorState } from './error-state';
import { Banner } from './ui/banner';
import { ListSkeleton } from './ui/skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Says that the data below it is cached because the refetch failed. Offline, the screen's banner says so. */
function RefetchFailure({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { common } = useText();
  const getErrorMessage = useErrorMessage();
  if (!useIsOnline()) return null;
  return (
    <View className="px-4 pt-3">
      <Banner
        tone="muted"
        icon="sync-problem"
        title={common.refreshFailed}
        message={getErrorMessage(query.error)}
        action={{ label: common.retry, onPress: query.refetch }}
      />
    </View>
  );
}

/** Renders a query's data, or else its error or loading state. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      {query.error ? <RefetchFailure query={query} /> : null}
      {children(query.data)}
    </>
  );
}
