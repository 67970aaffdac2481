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

/** A time column, and the value below which its row has expired. */
type ExpiryLimit = [column: PgColumn, limit: IsoTime | number];

function listExpiryLimits(nowMs: number): ExpiryLimit[] {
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

/**
 * A run deletes one batch per table. While rows remain, further runs follow at
 * once and skip the finished tables, some of which need a full scan.
 */
export function createPurgeJob(resources: Resources): Job {
  const {clock, pools} = resources;
  const unfinishedLimits: ExpiryLimit[] = [];
  return createJob(resources, {
    name: 'purge',
    intervalMs: MINUTE_MS,
    runTask: async () => {
      const nowMs = clock.getTime();
      const limits =
        unfinishedLimits.length > 0
          ? unfinishedLimits.splice(0)
          : listExpiryLimits(nowMs);
      for (const [column, limit] of limits) {
        if (
          await deleteBatch(pools.background, column.table, lt(column, limit))
        ) {
          unfinishedLimits.push([column, limit]);
        }
      }
      return unfinishedLimits.length > 0 ? toIsoTime(nowMs) : null;
    },
  });
}
