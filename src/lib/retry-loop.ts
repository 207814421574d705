import { calculateRetryDelayMs } from './backoff';

export interface RetryLoop {
  /** Runs now, without waiting for a scheduled retry. */
  run: () => void;
  stop: () => void;
}

/**
 * Calls `processNext`, one call at a time, until it resolves to false. When it rejects, the loop resumes after a
 * delay that grows with each consecutive failure.
 */
export function createRetryLoop(processNext: () => Promise<boolean>): RetryLoop {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function processAll(): Promise<void> {
    clearTimeout(retryTimer);
    isRunning = true;
    isRunRequested = false;
    try {
      while (!isStopped && (await processNext())) failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(run, calculateRetryDelayMs(failureCount));
    }
    isRunning = false;
    if (isRunRequested) run();
  }

  function run(): void {
    isRunRequested = true;
    if (!isRunning && !isStopped) void processAll();
  }

  return {
    run,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
