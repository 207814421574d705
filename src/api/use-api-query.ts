import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './context';
import { getQueryKey } from './query-keys';
import type { ApiPath, RequestParams, ResponseBody, UntypedParams } from './types';

export type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'staleTime' | 'refetchInterval'
>;

/** Reads and caches one GET operation. */
export function useApiQuery<Path extends ApiPath<'get'>>(
  path: Path,
  params?: RequestParams<'get', Path>,
  options?: QueryOptions<ResponseBody<'get', Path>>,
): UseQueryResult<ResponseBody<'get', Path>> {
  const api = useApi();
  return useQuery<ResponseBody<'get', Path>>({
    queryKey: getQueryKey(path, params),
    queryFn: ({ signal }) => api.request('get', path, { ...(params as UntypedParams), signal }),
    ...options,
  });
}
