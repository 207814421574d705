import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { ApiError, ConnectionError, hasStatus, isRejection, StorageError } from '@/api/errors';
import type { PhotoFileAdapter } from '@/device/types';
import { createRetryLoop } from '@/lib/retry-loop';
import { createSerialQueue } from '@/lib/serial-queue';

import {
  findNextAction,
  findNextPhoto,
  isVoidOf,
  type NewOutboxItem,
  type OutboxError,
  type OutboxItem,
} from './outbox-item';
import { getItemKey, loadOutbox, type KeyValueStorage, type StoredOutbox } from './outbox-storage';
import { MissingPhotoError, sendAction, sendPhoto, type Acknowledgement } from './send-item';

export interface Outbox {
  store: StoreApi<StoredOutbox>;
  /** Resolves once the item is stored on the device. It never waits for the network. */
  enqueue: (item: NewOutboxItem) => Promise<void>;
  /** Queues a rejected item again, in its original position. Pass an edited copy to change it. */
  retry: (item: OutboxItem) => Promise<void>;
  /** Removes a rejected item. */
  discard: (item: OutboxItem) => Promise<void>;
  discardUnreadable: () => Promise<void>;
  /** Sends the pending items now, without waiting for a scheduled retry. */
  flush: () => void;
  stop: () => void;
}

export interface OutboxOptions {
  memberId: string;
  /** Must send this member's token and no other. */
  api: ApiClient;
  storage: KeyValueStorage;
  photoFiles: Pick<PhotoFileAdapter, 'getFormPart' | 'remove'>;
  /** Completes before the item is removed, so the action is never absent from both the outbox and the cache. */
  onAcknowledged: (item: OutboxItem, acknowledgement: Acknowledgement) => Promise<void>;
  onRejected: (item: OutboxItem) => void;
}

/** Loads a member's stored items. Sending begins with the first `flush` or `enqueue`. */
export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { memberId, api, storage, photoFiles, onAcknowledged, onRejected } = options;
  const storedOutbox = await loadOutbox(storage, memberId);
  const store = createStore(() => storedOutbox);
  const runSerially = createSerialQueue();
  let lastSequence = storedOutbox.items.at(-1)?.sequence ?? 0;
  let isStopped = false;

  const actionLoop = createRetryLoop(() => processItem(findNextAction(store.getState().items)));
  const photoLoop = createRetryLoop(() => processItem(findNextPhoto(store.getState().items)));

  // Storage changes before memory does, so nothing is shown or sent that a restart would lose.
  function saveItem(item: OutboxItem): Promise<void> {
    return runSerially(async () => {
      await storage.setItem(getItemKey(memberId, item.client_id), JSON.stringify(item)).catch((cause: unknown) => {
        throw new StorageError(cause);
      });
      store.setState(({ items }) => ({
        items: [...excludeItem(items, item), item].sort((a, b) => a.sequence - b.sequence),
      }));
    });
  }

  function removeItem(item: OutboxItem): Promise<void> {
    return runSerially(async () => {
      await storage.removeItem(getItemKey(memberId, item.client_id));
      store.setState(({ items }) => ({ items: excludeItem(items, item) }));
      if (item.photo_file) await photoFiles.remove(item.photo_file);
    });
  }

  async function processItem(item: OutboxItem | undefined): Promise<boolean> {
    if (!item) return false;
    let acknowledgement: Acknowledgement;
    try {
      acknowledgement = await (item.stage === 'action' ? sendAction(api, item) : sendPhoto(api, photoFiles, item));
    } catch (error) {
      return handleFailure(item, error);
    }
    if (isStopped) return false;

    await onAcknowledged(item, acknowledgement);
    if (item.stage === 'action' && item.photo_file) {
      await saveItem({ ...item, stage: 'photo', attempts: 0, last_error: null });
      photoLoop.run();
    } else {
      await removeItem(item);
    }
    return true;
  }

  async function handleFailure(item: OutboxItem, error: unknown): Promise<boolean> {
    // A 401 ends the session. The items wait in storage until their member signs in again.
    if (isStopped || hasStatus(error, 401)) return false;

    const failedItem = { ...item, attempts: item.attempts + 1, last_error: convertToOutboxError(error) };
    if (!isRejection(error) && !(error instanceof MissingPhotoError)) {
      await saveItem(failedItem);
      throw error;
    }
    await saveItem({ ...failedItem, state: 'rejected' });
    onRejected(failedItem);
    return true;
  }

  /** Returns the queued voids of `item`, if the server does not have its entry. */
  function findVoids(item: OutboxItem): OutboxItem[] {
    return store.getState().items.filter((other) => item.stage === 'action' && isVoidOf(other, item.client_id));
  }

  function flush(): void {
    actionLoop.run();
    photoLoop.run();
  }

  return {
    store,
    flush,
    enqueue: async (item) => {
      lastSequence += 1;
      await saveItem({
        ...item,
        sequence: lastSequence,
        stage: 'action',
        state: 'pending',
        attempts: 0,
        last_error: null,
      });
      actionLoop.run();
    },
    retry: async (item) => {
      // An entry that the member has voided must not reach the server without its void.
      const rejectedVoids = findVoids(item).filter(({ state }) => state === 'rejected');
      await Promise.all(
        [item, ...rejectedVoids].map((other) => saveItem({ ...other, state: 'pending', last_error: null })),
      );
      flush();
    },
    discard: async (item) => {
      // A void of an entry that never reached the server has nothing to act on.
      await Promise.all([...findVoids(item), item].map(removeItem));
      flush();
    },
    discardUnreadable: async () => {
      await Promise.all(store.getState().unreadableKeys.map((key) => storage.removeItem(key)));
      store.setState({ unreadableKeys: [] });
    },
    stop: () => {
      isStopped = true;
      actionLoop.stop();
      photoLoop.stop();
    },
  };
}

function excludeItem(items: OutboxItem[], { client_id }: OutboxItem): OutboxItem[] {
  return items.filter((item) => item.client_id !== client_id);
}

function convertToOutboxError(error: unknown): OutboxError | null {
  if (error instanceof ApiError) return error.problem;
  if (error instanceof ConnectionError) return error.failure;
  return error instanceof MissingPhotoError ? 'photo_missing' : null;
}
