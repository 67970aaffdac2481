const SLOW_OPERATION_MS = 500;

/** redux-persist writes on a real timer, so its key is left out of counted faults. */
const isReduxKey = key => key.endsWith('persist:state');

/** Wraps a KeyValueStorage. Calls `onCrash` instead of the write at `crashWriteIndex`. */
export function createFaultyStorage(storage, clock, onCrash) {
  const pendingTimeouts = new Set();
  const faults = {mode: 'healthy', crashWriteIndex: Infinity};

  function runOperation(operation) {
    return faults.mode === 'slow'
      ? new Promise(resolve =>
          pendingTimeouts.add(
            clock.scheduleTimeout(
              () => resolve(operation()),
              SLOW_OPERATION_MS,
            ),
          ),
        )
      : operation();
  }

  async function runWrite(key, write) {
    if (faults.mode === 'unwritable') {
      // redux-persist only prints a rejection, so its write is dropped instead.
      return isReduxKey(key) ? undefined : Promise.reject(new Error('ENOSPC'));
    }
    if (!isReduxKey(key) && faults.crashWriteIndex-- === 0) {
      onCrash();
      return new Promise(() => {});
    }
    return runOperation(write);
  }

  return {
    faults,
    discardPendingOperations: () =>
      pendingTimeouts.forEach(cancelTimeout => cancelTimeout()),
    getItem: key =>
      faults.mode === 'unreadable' && !isReduxKey(key)
        ? Promise.reject(new Error('EIO'))
        : runOperation(() => storage.getItem(key)),
    setItem: (key, value) => runWrite(key, () => storage.setItem(key, value)),
    removeItem: key => runWrite(key, () => storage.removeItem(key)),
  };
}
