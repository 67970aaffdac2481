import type {CancelTimeout, Clock} from '../../../domain/clock';
import type {RootState} from '../../core/rootReducer';
import type {AppStore} from '../../core/store';

/** Owns timeouts and subscriptions, so that they all end together. */
export interface Scope {
  /** Runs no timeout after the scope closes. */
  clock: Clock;
  addCleanup: (cleanup: () => void) => void;
  /** Calls `listener` now, with `previous` undefined, and after each change. */
  watchState: <Value>(
    selectValue: (state: RootState) => Value,
    listener: (current: Value, previous: Value | undefined) => void,
  ) => void;
  isClosed: () => boolean;
  closeScope: () => void;
}

export function createScope(clock: Clock, store: AppStore): Scope {
  const cleanups = new Set<() => void>();
  let isClosed = false;

  function addCleanup(cleanup: () => void): void {
    if (isClosed) {
      cleanup();
    } else {
      cleanups.add(cleanup);
    }
  }

  function scheduleTimeout(
    callback: () => void,
    delayMs: number,
  ): CancelTimeout {
    const cancelTimeout = clock.scheduleTimeout(() => {
      cleanups.delete(cancelTimeout);
      callback();
    }, delayMs);
    addCleanup(cancelTimeout);
    return () => {
      cleanups.delete(cancelTimeout);
      cancelTimeout();
    };
  }

  return {
    clock: {getTime: clock.getTime, scheduleTimeout},
    addCleanup,
    watchState: (selectValue, listener) => {
      let current = selectValue(store.getState());
      addCleanup(
        store.subscribe(() => {
          const previous = current;
          current = selectValue(store.getState());
          if (current !== previous && !isClosed) {
            listener(current, previous);
          }
        }),
      );
      listener(current, undefined);
    },
    isClosed: () => isClosed,
    closeScope: () => {
      isClosed = true;
      cleanups.forEach(cleanup => cleanup());
      cleanups.clear();
    },
  };
}
