import { usePagedList } from '@/api/use-paged-list';
import type { QueryState } from '@/components/query-view';
import { buildLedger, type LedgerRow } from '@/outbox/overlay-ledger';
import { useUnsentEntries } from '@/outbox/use-unsent-entries';

export interface LedgerState extends QueryState<LedgerRow[]> {
  balance: string | undefined;
  loadMore: () => void;
  isFetchingNextPage: boolean;
}

/** Returns a member's ledger, including what this phone has not synced yet. */
export function useLedger(memberId: string): LedgerState {
  const movements = usePagedList('/cash/members/{id}/ledger', { path: { id: memberId } });
  const unsent = useUnsentEntries();
  const ledger = movements.data && buildLedger(memberId, movements.data, unsent);
  return { ...movements, data: ledger?.rows, balance: ledger?.balance };
}
