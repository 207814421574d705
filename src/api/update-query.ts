import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Updates cached data, if any. A fetch in flight may predate the change and overwrite it, so it is restarted. */
export async function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  const filter = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filter) > 0;
  if (wasFetching) await queryClient.cancelQueries(filter);
  queryClient.setQueryData<Data>(queryKey, (data) => (data === undefined ? undefined : update(data)));
  if (wasFetching) void queryClient.refetchQueries(filter);
}
