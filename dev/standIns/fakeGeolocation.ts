import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../domain/clock';
import type {Position} from '../../domain/position';
import {SECOND_MS, toIsoTime} from '../../domain/time';
import type {Geolocation} from '../../src/platform/geolocation';
import type {Permissions} from '../../src/platform/permissions';
import {scheduleInterval} from './scheduleInterval';

const FIX_INTERVAL_MS = 10 * SECOND_MS;

interface FakeGeolocationState extends Omit<Position, 'recordedAt'> {
  /** Without a signal, the provider never calls back. */
  hasSignal: boolean;
}

export interface FakeGeolocation extends Geolocation {
  state: StoreApi<FakeGeolocationState>;
}

export function createFakeGeolocation(
  clock: Clock,
  permissions: Permissions,
): FakeGeolocation {
  const state = createStore<FakeGeolocationState>(() => ({
    lat: 48.85661,
    lng: 2.35222,
    accuracyM: 8,
    hasSignal: true,
  }));

  function reportFix(onPosition: (position: Position) => void): void {
    const {hasSignal, ...coordinates} = state.getState();
    if (hasSignal) {
      onPosition({...coordinates, recordedAt: toIsoTime(clock.getTime())});
    }
  }

  return {
    state,
    getCurrentPosition: async () => {
      if ((await permissions.checkPermission('location')) !== 'granted') {
        throw new Error('location permission is not granted');
      }
      return new Promise(reportFix);
    },
    watchPosition: onPosition => {
      reportFix(onPosition);
      return scheduleInterval(
        clock,
        () => reportFix(onPosition),
        FIX_INTERVAL_MS,
      );
    },
  };
}
