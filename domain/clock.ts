export type CancelTimeout = () => void;

/** The only source of time for product logic, in the app and on the server. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  scheduleTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  scheduleTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
