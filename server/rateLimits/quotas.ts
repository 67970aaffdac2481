import {getTableName} from 'drizzle-orm';
import type pg from 'pg';
import {RateLimiterPostgres, type RateLimiterRes} from 'rate-limiter-flexible';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/time';
import {hashWithPrimaryKey} from '../crypto/keyring';
import {throwUnavailable} from '../db/errors';
import {rateLimits} from '../db/schema';
import {ApiError} from '../http/apiError';

const QUOTA_LIMITS = {
  wrongPasswords: {maxCount: 20, windowMs: 15 * MINUTE_MS},
  wrongVerificationCodes: {maxCount: 10, windowMs: 15 * MINUTE_MS},
  wrongWearerCodes: {maxCount: 10, windowMs: 15 * MINUTE_MS},
  hourlyEmailsPerRecipient: {maxCount: 5, windowMs: HOUR_MS},
  dailyEmailsPerRecipient: {maxCount: 10, windowMs: DAY_MS},
  emailsPerAddress: {maxCount: 200, windowMs: HOUR_MS},
  tickets: {maxCount: 30, windowMs: HOUR_MS},
  exports: {maxCount: 30, windowMs: HOUR_MS},
};
type QuotaName = keyof typeof QUOTA_LIMITS;

/** Both methods throw `rate_limited` once `key` has used its quota. */
interface Quota {
  countUse: (key: string) => Promise<void>;
  /** Runs `runAttempt`, and counts it only if its result is falsy. */
  limitFailures: <Result>(
    key: string,
    runAttempt: () => Promise<Result>,
  ) => Promise<Result>;
}

/**
 * Counted in PostgreSQL, so that they hold across server processes and
 * restarts.
 */
export type Quotas = Record<QuotaName, Quota>;

function createQuota(pool: pg.Pool, name: QuotaName): Quota {
  const {maxCount, windowMs} = QUOTA_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMs / SECOND_MS,
  });

  async function assertCount(
    counterQuery: Promise<RateLimiterRes | null>,
    allowedCount: number,
  ): Promise<void> {
    const counter = await counterQuery.catch(throwUnavailable);
    if (counter && counter.consumedPoints > allowedCount) {
      throw new ApiError(
        'rate_limited',
        `The limit on ${name} is ${maxCount} per ${windowMs / MINUTE_MS} min`,
        {retryAfterMs: counter.msBeforeNext},
      );
    }
  }

  // Unlike `limiter.consume`, `penalty` rejects only when the store fails.
  const countUse = (key: string): Promise<void> =>
    assertCount(limiter.penalty(hashWithPrimaryKey(key)), maxCount);
  const assertRemaining = (key: string): Promise<void> =>
    assertCount(limiter.get(hashWithPrimaryKey(key)), maxCount - 1);

  return {
    countUse,
    limitFailures: async (key, runAttempt) => {
      await assertRemaining(key);
      const result = await runAttempt();
      // Concurrent guesses all pass the first check, so a correct one is
      // checked again.
      await (result ? assertRemaining(key) : countUse(key));
      return result;
    },
  };
}

export function createQuotas(pool: pg.Pool): Quotas {
  const names = Object.keys(QUOTA_LIMITS) as QuotaName[];
  return Object.fromEntries(
    names.map(name => [name, createQuota(pool, name)]),
  ) as Quotas;
}
