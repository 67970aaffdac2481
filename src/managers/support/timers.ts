import type {CancelTimeout, Clock} from '../../../domain/clock';
import {SECOND_MS} from '../../../domain/time';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 10 * SECOND_MS;

/** At most one pending timeout: `startTimer` replaces it. */
interface Timer {
  startTimer: (callback: () => void, delayMs: number) => void;
  cancelTimer: () => void;
}

export function createTimer(clock: Clock): Timer {
  let cancelTimeout: CancelTimeout | undefined;
  return {
    startTimer: (callback, delayMs) => {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(callback, delayMs);
    },
    cancelTimer: () => cancelTimeout?.(),
  };
}

/** `failureCount` is the number of consecutive failures, from 1. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Settles like `task`, or rejects after `timeoutMs`. */
export function enforceTimeout<Value>(
  clock: Clock,
  task: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(
      () => reject(new Error(`no result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    task.finally(cancelTimeout).then(resolve, reject);
  });
}

/** Repeats `runAttempt` with backoff until it resolves. */
export async function retryUntilResolved<Value>(
  clock: Clock,
  runAttempt: () => Promise<Value>,
  onError: (error: unknown) => void,
): Promise<Value> {
  for (let failureCount = 1; ; failureCount += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      onError(error);
      await new Promise<void>(resolve =>
        clock.scheduleTimeout(resolve, getBackoffMs(failureCount)),
      );
    }
  }
}
