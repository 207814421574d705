import { createPersistedCache, MAX_CACHE_BYTES } from './persisted-cache';
import { createQueryClient } from './query-client';

function createCache(owner = 'member-a') {
  const queryClient = createQueryClient();
  const cache = createPersistedCache({ queryClient, owner, isEssential: ([name]) => name === 'essential' });
  return { queryClient, cache };
}

async function saveCache({ cache }: ReturnType<typeof createCache>) {
  const stop = cache.start();
  await cache.save();
  stop();
}

async function restoreCache(owner?: string) {
  const { queryClient, cache } = createCache(owner);
  await cache.restore();
  return queryClient;
}

it('restores the data of a query whose last refetch failed', async () => {
  const saved = createCache();
  saved.queryClient.setQueryData(['trips'], 'cached');
  await saved.queryClient.prefetchQuery({ queryKey: ['trips'], queryFn: () => Promise.reject(new Error('offline')) });
  await saveCache(saved);

  expect((await restoreCache()).getQueryState(['trips'])).toMatchObject({ data: 'cached', error: null });
});

it('restores nothing for another owner', async () => {
  const saved = createCache('member-a');
  saved.queryClient.setQueryData(['trips'], 'cached');
  await saveCache(saved);

  expect((await restoreCache('member-b')).getQueryData(['trips'])).toBeUndefined();
});

it('keeps essential queries, then the newest, within the size limit', async () => {
  const saved = createCache();
  const data = 'x'.repeat(MAX_CACHE_BYTES * 0.4);
  ['essential', 'older', 'newer'].forEach((name, index) =>
    saved.queryClient.setQueryData([name], data, { updatedAt: index + 1 }),
  );
  await saveCache(saved);

  const restored = (await restoreCache()).getQueryCache().getAll();

  expect(restored.map((query) => query.queryKey[0])).toEqual(['essential', 'newer']);
});
