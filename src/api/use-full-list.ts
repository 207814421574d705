import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './context';
import { fetchAllPages } from './pages';
import { getQueryKey } from './query-keys';
import type { ListItem, ListPath, RequestParams } from './types';
import type { QueryOptions } from './use-api-query';

export function getFullListKey<Path extends ListPath>(path: Path, params?: RequestParams<'get', Path>): QueryKey {
  return [...getQueryKey(path, params), 'all'];
}

/** Reads every page of a list that is bounded in practice, such as a fleet's vehicles. */
export function useFullList<Path extends ListPath>(
  path: Path,
  params?: RequestParams<'get', Path>,
  options?: QueryOptions<ListItem<Path>[]>,
): UseQueryResult<ListItem<Path>[]> {
  const api = useApi();
  return useQuery({
    queryKey: getFullListKey(path, params),
    queryFn: ({ signal }) => fetchAllPages(api, path, params, signal),
    ...options,
  });
}
