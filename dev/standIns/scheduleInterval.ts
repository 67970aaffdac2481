import type {CancelTimeout, Clock} from '../../domain/clock';

export function scheduleInterval(
  clock: Clock,
  callback: () => void,
  intervalMs: number,
): CancelTimeout {
  let cancelTimeout = clock.scheduleTimeout(runCallback, intervalMs);

  function runCallback(): void {
    cancelTimeout = clock.scheduleTimeout(runCallback, intervalMs);
    callback();
  }

  return () => cancelTimeout();
}
