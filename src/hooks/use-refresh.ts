import { useState } from 'react';

interface RefreshState {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Returns pull-to-refresh props whose spinner shows for the user's pull only, not for background refetches. */
export function useRefresh(refetch?: () => unknown): RefreshState {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async (): Promise<void> => {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
}
