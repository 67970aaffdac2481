import {useEffect, useReducer} from 'react';
import {SECOND_MS} from '../../domain/time';
import {useRuntime} from './useRuntime';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const {clock} = useRuntime();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => clock.scheduleTimeout(countTick, intervalMs),
    [clock, intervalMs, tickCount],
  );
  return clock.getTime();
}
