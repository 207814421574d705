import { useMemo } from 'react';

import type { Entry } from '@/api/types';
import { useMember } from '@/session/use-session';

import { buildLocalEntry } from './overlay-timeline';
import { useOutboxItems } from './use-outbox';

interface UnsentEntries {
  entries: (Entry & { trip_number: string })[];
  /** The `client_id` of each entry, sent or not, that has a pending void. */
  voidedClientIds: string[];
}

/** Returns the pending entries of every trip, oldest first. */
export function useUnsentEntries(): UnsentEntries {
  const items = useOutboxItems();
  const author = useMember();

  return useMemo(() => {
    const pendingItems = items.filter((item) => item.stage === 'action' && item.state === 'pending');
    const voidedClientIds = pendingItems.flatMap((item) => (item.kind === 'void' ? item.payload.entry_client_id : []));
    const entries = pendingItems
      .filter((item) => item.kind === 'entry')
      .map((item) => ({
        ...buildLocalEntry(item, author),
        voided: voidedClientIds.includes(item.client_id),
        trip_number: item.trip.number,
      }));
    return { entries, voidedClientIds };
  }, [items, author]);
}
