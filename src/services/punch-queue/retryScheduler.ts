import { computeBackoffMs } from '../../domain/backoff';
import { MINUTE_MS } from '../../domain/time';

const BACKOFF_OPTIONS = { initialDelayMs: 2000, maxDelayMs: 5 * MINUTE_MS };

export interface RetryScheduler {
  /** Runs the task now, or after the run in progress. Resolves when that run ends. */
  runTask: () => Promise<void>;
  /** Makes the next delay the shortest again. */
  resetBackoff: () => void;
  cancelRetry: () => void;
}

/** Runs `task` one at a time, and again with backoff until it resolves to true. */
export function createRetryScheduler(
  task: () => Promise<boolean>,
  reportError: (error: unknown) => void,
): RetryScheduler {
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let failureCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function attemptTask(): Promise<void> {
    nextRun = null;
    clearTimeout(timeoutId);
    const isComplete = await task().catch(reportError);
    failureCount = isComplete ? 0 : failureCount + 1;
    if (!isComplete) {
      timeoutId = setTimeout(
        () => void runTask(),
        computeBackoffMs(failureCount, BACKOFF_OPTIONS),
      );
    }
  }

  function runTask(): Promise<void> {
    nextRun ??= currentRun.then(attemptTask);
    currentRun = nextRun;
    return nextRun;
  }

  return {
    runTask,
    resetBackoff() {
      failureCount = 0;
    },
    cancelRetry: () => clearTimeout(timeoutId),
  };
}
