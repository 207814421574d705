import type { ApiClient } from './client';
import type { ListItem, ListPath, Page, RequestParams, UntypedParams } from './types';

const MAX_PAGE_SIZE = 200;

interface PageOptions {
  cursor: string | null;
  limit?: number;
  signal?: AbortSignal;
}

export function fetchPage<Path extends ListPath>(
  api: ApiClient,
  path: Path,
  params: RequestParams<'get', Path> | undefined,
  { signal, ...paging }: PageOptions,
): Promise<Page<ListItem<Path>>> {
  const { path: pathParams, query } = (params ?? {}) as UntypedParams;
  return api.request('get', path, { path: pathParams, query: { ...query, ...paging }, signal });
}

export async function fetchAllPages<Path extends ListPath>(
  api: ApiClient,
  path: Path,
  params?: RequestParams<'get', Path>,
  signal?: AbortSignal,
): Promise<ListItem<Path>[]> {
  const items: ListItem<Path>[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<ListItem<Path>> = await fetchPage(api, path, params, { cursor, limit: MAX_PAGE_SIZE, signal });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
