import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { parseStoredJson } from '@/lib/stored-json';

import { outboxItemSchema, type OutboxItem } from './outbox-item';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;

export const OUTBOX_KEY_PREFIX = 'outbox:';

export interface StoredOutbox {
  /** In the order that they were queued. */
  items: OutboxItem[];
  /** Storage keys whose values could not be read. */
  unreadableKeys: string[];
}

// Each item has its own key: AsyncStorage has no atomic read-modify-write, and a damaged value then costs one item.
export function getItemKey(memberId: string, clientId: string): string {
  return `${OUTBOX_KEY_PREFIX}${memberId}:${clientId}`;
}

export async function loadOutbox(storage: KeyValueStorage, memberId: string): Promise<StoredOutbox> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getItemKey(memberId, '')));
  const values = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  const items = values.map((json) => parseStoredJson(json, outboxItemSchema));
  return {
    items: items.filter((item) => item !== null).sort((a, b) => a.sequence - b.sequence),
    unreadableKeys: keys.filter((_, index) => items[index] === null),
  };
}
