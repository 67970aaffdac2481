import {MAX_FALL_FIX_AGE_MS, type Position} from '../../../domain/position';
import {positionSchema} from '../../../domain/schemas/upload';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time';
import type {Unsubscribe} from '../../platform/unsubscribe';
import type {SessionContext} from '../support/context';
import {createTimer, enforceTimeout} from '../support/timers';

const FRESH_FIX_TIMEOUT_MS = 10 * SECOND_MS;
const WATCH_RESTART_DELAY_MS = MINUTE_MS;

export interface PositionSource {
  /** Returns the latest fix if it is recent enough to locate a fall. */
  getRecentFix: () => Position | null;
  /** Resolves null on an error or a timeout. */
  requestFreshFix: () => Promise<Position | null>;
  /** Reports valid fixes, and restarts the provider after an error. */
  watchFixes: (onFix: (position: Position) => void) => Unsubscribe;
}

export function createPositionSource({
  platform,
  clock,
  store,
}: SessionContext): PositionSource {
  const {geolocation, logError} = platform;
  let latestFix = store.getState().location.lastFix;

  function acceptFix(position: Position): boolean {
    const isValid = positionSchema.isValidSync(position);
    latestFix = isValid ? position : latestFix;
    return isValid;
  }

  function watchFixes(onFix: (position: Position) => void): Unsubscribe {
    const restartTimer = createTimer(clock);
    let stopWatch: Unsubscribe | undefined;

    function restartWatch(): void {
      stopWatch?.();
      stopWatch = geolocation.watchPosition(
        position => acceptFix(position) && onFix(position),
        error => {
          logError('watchPosition failed', error);
          restartTimer.startTimer(restartWatch, WATCH_RESTART_DELAY_MS);
        },
      );
    }

    restartWatch();
    return () => {
      restartTimer.cancelTimer();
      stopWatch?.();
    };
  }

  return {
    getRecentFix: () =>
      latestFix &&
      Math.abs(clock.getTime() - Date.parse(latestFix.recordedAt)) <
        MAX_FALL_FIX_AGE_MS
        ? latestFix
        : null,
    requestFreshFix: () =>
      enforceTimeout(
        clock,
        geolocation.getCurrentPosition(FRESH_FIX_TIMEOUT_MS),
        FRESH_FIX_TIMEOUT_MS,
      ).then(
        position => (acceptFix(position) ? position : null),
        (error: unknown) => {
          logError('getCurrentPosition failed', error);
          return null;
        },
      ),
    watchFixes,
  };
}
