import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

import type { Outbox } from './outbox';
import type { OutboxItem } from './outbox-item';
import type { StoredOutbox } from './outbox-storage';

const EMPTY_STORE = createStore<StoredOutbox>(() => ({ items: [], unreadableKeys: [] }));

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires an active session');
  return outbox;
}

/** Without an active member there is no outbox, and the state is empty. */
export function useOutboxState(): StoredOutbox {
  return useStore(useContext(OutboxContext)?.store ?? EMPTY_STORE);
}

export function useOutboxItems(): OutboxItem[] {
  return useOutboxState().items;
}

interface OutboxSummary {
  pendingCount: number;
  /** Items that need the member's attention: rejected or unreadable. */
  rejectedCount: number;
  totalCount: number;
}

export function useOutboxSummary(): OutboxSummary {
  const { items, unreadableKeys } = useOutboxState();
  const pendingCount = items.filter((item) => item.state === 'pending').length;
  const totalCount = items.length + unreadableKeys.length;
  return { pendingCount, rejectedCount: totalCount - pendingCount, totalCount };
}
