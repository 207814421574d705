import type { QueryKey } from '@tanstack/react-query';

import type { ApiPath, RequestParams } from './types';

/**
 * Returns the cache key of a GET request: its path template, then its parameters. As a filter, a key with fewer
 * parameters matches every query that has them. The list hooks append the shape of their data.
 */
export function getQueryKey<Path extends ApiPath<'get'>>(
  path: Path,
  params: Partial<RequestParams<'get', Path>> = {},
): QueryKey {
  return [path, params];
}
