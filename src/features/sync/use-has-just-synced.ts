import { useEffect, useState } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { useOutboxSummary } from '@/outbox/use-outbox';

/** Returns true for `durationMs` after the server has accepted every item that waited for a connection. */
export function useHasJustSynced(durationMs: number): boolean {
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount, totalCount } = useOutboxSummary();
  const [hasWaited, setHasWaited] = useState(false);
  // A rejected item leaves the outbox by being discarded too, which is not a sync.
  const nextHasWaited = rejectedCount === 0 && (hasWaited || (!isOnline && pendingCount > 0));
  if (nextHasWaited !== hasWaited) setHasWaited(nextHasWaited);
  const hasJustSynced = hasWaited && totalCount === 0;

  useEffect(() => {
    if (!hasJustSynced) return;
    const timer = setTimeout(() => setHasWaited(false), durationMs);
    return () => clearTimeout(timer);
  }, [hasJustSynced, durationMs]);

  return hasJustSynced;
}
