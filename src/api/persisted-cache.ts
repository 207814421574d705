import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { parseStoredJson } from '@/lib/stored-json';

const STORAGE_KEY = 'query-cache';
const SAVE_DELAY_MS = 1000;

/** Android's AsyncStorage holds 6 MB in all, and the outbox must always find room. */
export const MAX_CACHE_BYTES = 1_000_000;

type StoredQuery = DehydratedState['queries'][number];

const storedCacheSchema = z.object({
  owner: z.string(),
  queries: z.array(z.looseObject({ queryHash: z.string(), queryKey: z.array(z.unknown()), state: z.looseObject({}) })),
});

export interface PersistedCache {
  restore: () => Promise<void>;
  /** Writes the cache now. A failed write is logged, because the server still has the data. */
  save: () => Promise<void>;
  /** Saves shortly after each change, until the returned function is called. */
  start: () => () => void;
}

interface PersistedCacheOptions {
  queryClient: QueryClient;
  /** A cache that was saved for another owner is never restored. */
  owner: string;
  /** Essential queries are the last to be dropped at the size limit. */
  isEssential: (queryKey: QueryKey) => boolean;
}

/**
 * Keeps the query cache in AsyncStorage. TanStack's own persister is not used because it cannot be awaited, which the
 * outbox needs before it removes an item, and because it has no size limit.
 */
export function createPersistedCache({ queryClient, owner, isEssential }: PersistedCacheOptions): PersistedCache {
  let isStarted = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function restore(): Promise<void> {
    const cache = parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null), storedCacheSchema);
    if (cache?.owner === owner) hydrate(queryClient, { queries: cache.queries as unknown as StoredQuery[] });
  }

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (!isStarted) return;

    const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: ({ state }) => state.data !== undefined });
    queries.sort(
      (a, b) =>
        Number(isEssential(b.queryKey)) - Number(isEssential(a.queryKey)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
    const json = `{"owner":${JSON.stringify(owner)},"queries":[${serializeWithinLimit(queries).join(',')}]}`;
    await AsyncStorage.setItem(STORAGE_KEY, json).catch((error: unknown) => {
      console.warn('Saving the query cache failed', error);
    });
  }

  function start(): () => void {
    isStarted = true;
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
    });
    return () => {
      isStarted = false;
      unsubscribe();
      clearTimeout(saveTimer);
      saveTimer = undefined;
    };
  }

  return { restore, save, start };
}

export function removePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Serializes `queries` in order and skips each one that would exceed `MAX_CACHE_BYTES`. */
function serializeWithinLimit(queries: StoredQuery[]): string[] {
  const encoder = new TextEncoder();
  const serialized: string[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queries) {
    // A query whose last refetch failed keeps its data.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null, fetchStatus: 'idle' };
    const json = JSON.stringify({ ...query, state });
    const byteCount = encoder.encode(json).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    serialized.push(json);
  }
  return serialized;
}
