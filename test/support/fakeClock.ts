import {createClock} from '@sinonjs/fake-timers';

/** A `Clock` that advances only when the test says so. */
export function createFakeClock(startTime = '2027-03-01T10:00:00.000Z') {
  const timers = createClock(Date.parse(startTime), 1_000_000);
  return {
    getTime: () => timers.now,
    scheduleTimeout: (callback, delayMs) => {
      const timeoutId = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(timeoutId);
    },
    /** Runs each timeout that becomes due, and its promise callbacks. */
    advanceTime: durationMs => timers.tickAsync(durationMs),
  };
}
