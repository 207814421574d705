import { calculateRetryDelayMs } from './backoff';

it.each([
  [1, 1000],
  [3, 4000],
  [5000, 30_000],
])('waits after failure %i between half of %i ms and all of it', (failureCount, maxDelayMs) => {
  const delayMs = calculateRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
