import { createApiClient } from '@/api/client';
import { openOutbox } from '@/outbox/outbox';
import type { NewOutboxItem } from '@/outbox/outbox-item';

import type { Account } from '../../dev/api/accounts';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** Runs the app's own outbox and API client for `driver`, on storage that survives `restartApp`. */
export async function createSimulatedPhone(driver: Account, baseUrl: string) {
  const values = new Map<string, string>();
  const launchApp = () =>
    openOutbox({
      memberId: driver.member.id,
      api: createApiClient({ baseUrl, getToken: () => driver.token }),
      storage: {
        getAllKeys: async () => [...values.keys()],
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
      },
      photoFiles: {
        getFormPart: async (fileName) => new Blob([new Uint8Array(JPEG_SIGNATURE), fileName], { type: 'image/jpeg' }),
        remove: async () => undefined,
      },
      onAcknowledged: async () => undefined,
      onRejected: () => undefined,
    });
  let outbox = await launchApp();

  return {
    enqueue: (item: NewOutboxItem) => outbox.enqueue(item),
    getItems: () => outbox.store.getState().items,
    stopApp: () => outbox.stop(),
    /** Abandons any request in flight, as the death of the app's process does. */
    restartApp: async () => {
      outbox.stop();
      outbox = await launchApp();
      outbox.flush();
    },
  };
}
