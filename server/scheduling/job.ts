import type {Logger} from 'pino';
import type {CancelTimeout, Clock} from '../../domain/clock';
import type {IsoTime} from '../../domain/time';
import {createBatcher} from './batcher';

export interface Job {
  /**
   * Starts a run after the one in progress, and schedules the next. Never
   * rejects.
   */
  triggerRun: () => Promise<void>;
  stopJob: () => Promise<void>;
}

interface JobDefinition {
  name: string;
  /** The longest time between the starts of two runs. */
  intervalMs: number;
  /** Can return an earlier time for the next run. */
  runTask: () => Promise<IsoTime | null | void>;
}

/** Recurring work whose runs never overlap. The first `triggerRun` starts it. */
export function createJob(
  {clock, logger}: {clock: Clock; logger: Logger},
  {name, intervalMs, runTask}: JobDefinition,
): Job {
  let cancelTimeout: CancelTimeout | undefined;
  let isStopped = false;
  let isFailing = false;

  /**
   * Returns the requested time of the next run. Consecutive failures are logged
   * once.
   */
  async function runLoggedTask(): Promise<number> {
    try {
      const dueAt = await runTask();
      if (isFailing) {
        logger.info({job: name}, 'Job recovered');
      }
      isFailing = false;
      return dueAt ? Date.parse(dueAt) : Infinity;
    } catch (error) {
      if (!isFailing) {
        logger.error({job: name, error}, 'Job failed');
      }
      isFailing = true;
      return Infinity;
    }
  }

  const triggerRun: () => Promise<void> = createBatcher<void, void>(
    async () => {
      cancelTimeout?.();
      if (isStopped) {
        return;
      }
      const intervalEndMs = clock.getTime() + intervalMs;
      const delayMs =
        Math.min(intervalEndMs, await runLoggedTask()) - clock.getTime();
      if (delayMs > 0) {
        // `intervalMs` bounds the delay if the system clock stepped back during
        // the run.
        cancelTimeout = clock.scheduleTimeout(
          () => void triggerRun(),
          Math.min(delayMs, intervalMs),
        );
      } else {
        void triggerRun();
      }
    },
  );

  return {
    triggerRun,
    stopJob: () => {
      isStopped = true;
      return triggerRun();
    },
  };
}
