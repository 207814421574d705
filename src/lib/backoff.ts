const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure up to a limit. The jitter keeps a fleet's phones from retrying together. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
