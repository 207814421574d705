import { ApiError } from '@/api/errors';
import { useErrorMessage } from '@/api/use-error-message';
import { useText } from '@/locales/use-text';
import { getProblem, type OutboxItem } from '@/outbox/outbox-item';

/** Explains why `item` was rejected, and which part of it. */
export function useRejectionReason(item: OutboxItem): string {
  const { sync } = useText();
  const getErrorMessage = useErrorMessage();
  const problem = getProblem(item);
  if (!problem) return sync.photoRejected(sync.photoMissing);

  const reason = getErrorMessage(new ApiError(problem));
  if (item.stage === 'photo') return sync.photoRejected(reason);
  return item.kind === 'void' ? sync.voidRejected(reason) : reason;
}
