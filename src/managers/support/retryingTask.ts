import {selectIsServerReachable} from '../../core/connection.slice';
import {isOutage} from '../../services/apiError';
import type {RuntimeContext} from './context';
import {createTimer, getBackoffMs} from './timers';

interface RetryingTaskOptions {
  name: string;
  /** Reads the current state. Resolves false, or rejects, to be retried. */
  runAttempt: () => Promise<boolean | void>;
  getRetryDelayMs?: (failureCount: number) => number;
}

/**
 * Returns a function that requests a run. One attempt is in flight at a time,
 * and requests made during it cause one more. A failed attempt is retried with
 * backoff, and early when the server becomes reachable.
 */
export function createRetryingTask(
  {clock, platform, watchState, isClosed}: RuntimeContext,
  {name, runAttempt, getRetryDelayMs = getBackoffMs}: RetryingTaskOptions,
): () => void {
  const retryTimer = createTimer(clock);
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  /** Once per backoff delay: an attempt's own requests can toggle reachability. */
  let canRetryEarly = true;

  function handleError(error: unknown): false {
    if (!isOutage(error) && !isClosed()) {
      platform.logError(`${name} failed`, error);
    }
    return false;
  }

  async function runRequestedAttempts(): Promise<void> {
    isRunning = true;
    retryTimer.cancelTimer();
    while (isRequested && !isClosed()) {
      isRequested = false;
      const result = await runAttempt().catch(handleError);
      failureCount = result === false ? failureCount + 1 : 0;
    }
    isRunning = false;
    if (failureCount > 0) {
      retryTimer.startTimer(requestRun, getRetryDelayMs(failureCount));
    }
  }

  function requestRun(): void {
    canRetryEarly = true;
    isRequested = true;
    if (!isRunning) {
      void runRequestedAttempts();
    }
  }

  watchState(selectIsServerReachable, isReachable => {
    if (isReachable && failureCount > 0 && !isRunning && canRetryEarly) {
      requestRun();
      canRetryEarly = false;
    }
  });
  return requestRun;
}
