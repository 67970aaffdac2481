import {lt} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {POSITION_RETENTION_MS} from '../../domain/position';
import {MINUTE_MS, toIsoTime, type IsoTime} from '../../domain/time';
import type {Resources} from '../context';
import {deleteBatch} from '../db/deleteBatch';
import {
  activityIntervals,
  eventPositions,
  fixes,
  latestFixes,
  rateLimits,
  sessions,
  verificationCodes,
} from '../db/schema';
import {createJob, type Job} from '../scheduling/job';

/** Positions and activity from before this time are deleted. */
export function getRetentionCutoff(nowMs: number): IsoTime {
  return toIsoTime(nowMs - POSITION_RETENTION_MS);
}

/** Pairs each time column with the value below which its row has expired. */
function listExpiryLimits(nowMs: number): [PgColumn, IsoTime | number][] {
  const cutoff = getRetentionCutoff(nowMs);
  return [
    [latestFixes.recordedAt, cutoff],
    [fixes.recordedAt, cutoff],
    [eventPositions.occurredAt, cutoff],
    [activityIntervals.endedAt, cutoff],
    [sessions.expiresAt, toIsoTime(nowMs)],
    [verificationCodes.expiresAt, toIsoTime(nowMs)],
    // rate-limiter-flexible reads the system clock, not the injected one.
    [rateLimits.expire, Date.now()],
  ];
}

export function createPurgeJob(resources: Resources): Job {
  return createJob(resources, {
    name: 'purge',
    intervalMs: MINUTE_MS,
    run: async () => {
      const nowMs = resources.clock.getTime();
      let nextRunAt: IsoTime | null = null;
      for (const [column, limit] of listExpiryLimits(nowMs)) {
        if (
          await deleteBatch(
            resources.pools.background,
            column.table,
            lt(column, limit),
          )
        ) {
          nextRunAt = toIsoTime(nowMs);
        }
      }
      return nextRunAt;
    },
  });
}
