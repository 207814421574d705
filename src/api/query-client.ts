import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { ConnectionError, hasStatus } from './errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // The member has lost access, so the cached copy must not stay on screen.
        if (hasStatus(error, 403, 404)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // Without a connection a query fails and its screen says why; the default would leave it loading.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount === 0 && onlineManager.isOnline() && isDroppedConnection(error),
        retryDelay: 300,
        // Unused queries are the offline copy. The persisted size limit bounds them.
        gcTime: Infinity,
      },
      // A finite time restarts its timer for as long as a mutation without an observer is pending.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

function isDroppedConnection(error: Error): boolean {
  return error instanceof ConnectionError && error.failure === 'unreachable';
}
