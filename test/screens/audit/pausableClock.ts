/**
 * Runs in the page. `pauseClock` holds a countdown or a toast in its current
 * state. Playwright's clock would also stop the short timers of layout and axe.
 */
export function installPausableClock() {
  const MIN_DEFERRED_DELAY_MS = 1000;
  const {setTimeout} = window;
  const {now} = Date;
  let deferredCallbacks;
  let offsetMs = 0;

  // A request's timeout cannot be paused, and would end a loading state.
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});

  window.setTimeout = (callback, delayMs, ...args) =>
    setTimeout(() => {
      if (deferredCallbacks && delayMs >= MIN_DEFERRED_DELAY_MS) {
        deferredCallbacks.push(() => callback(...args));
      } else {
        callback(...args);
      }
    }, delayMs);

  window.pauseClock = () => {
    const pausedAtMs = Date.now();
    Date.now = () => pausedAtMs;
    deferredCallbacks ??= [];
  };

  window.resumeClock = (skippedMs = 0) => {
    const callbacks = deferredCallbacks ?? [];
    offsetMs += skippedMs;
    Date.now = () => now() + offsetMs;
    deferredCallbacks = undefined;
    callbacks.forEach(callback => callback());
  };
}
