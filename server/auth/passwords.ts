import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';
import {SECOND_MS} from '../../domain/time';
import {ApiError} from '../http/apiError';

const ARGON2ID_COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};
const MAX_QUEUED_HASH_COUNT = 500;

// Token verification shares libuv's 4 threads, and must never wait for a hash.
const limitConcurrency = pLimit(2);

async function queueHashing<Result>(
  computeHash: () => Promise<Result>,
): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new ApiError(
      'rate_limited',
      `${MAX_QUEUED_HASH_COUNT} password checks are already queued`,
      {retryAfterMs: 5 * SECOND_MS},
    );
  }
  return limitConcurrency(computeHash);
}

/**
 * Hold no database connection while waiting for this or for `verifyPassword`.
 */
export function hashPassword(password: string): Promise<string> {
  return queueHashing(() => hash(password, ARGON2ID_COST));
}

/**
 * Takes as long without a `passwordHash`, so that timing reveals no account.
 */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return queueHashing(() => verify(passwordHash, password));
}
