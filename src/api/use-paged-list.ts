import { useInfiniteQuery, type FetchStatus, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from './context';
import { fetchPage } from './pages';
import { getQueryKey } from './query-keys';
import type { ListItem, ListPath, RequestParams } from './types';

const NO_ITEMS: never[] = [];

export interface PagedList<Item> {
  /** The items of the pages loaded so far, or undefined before the first page. */
  data: Item[] | undefined;
  items: Item[];
  error: Error | null;
  isPending: boolean;
  isFetchingNextPage: boolean;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
  loadMore: () => void;
}

export function getPagedListKey<Path extends ListPath>(path: Path, params?: RequestParams<'get', Path>): QueryKey {
  return [...getQueryKey(path, params), 'pages'];
}

/** Reads a list one page at a time. Pass `loadMore` to the list's `onEndReached`. */
export function usePagedList<Path extends ListPath>(
  path: Path,
  params?: RequestParams<'get', Path>,
  options?: { enabled?: boolean },
): PagedList<ListItem<Path>> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: getPagedListKey(path, params),
    queryFn: ({ pageParam, signal }) => fetchPage(api, path, params, { cursor: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    ...options,
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    data,
    items: data ?? NO_ITEMS,
    error: query.error,
    isPending: query.isPending,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
