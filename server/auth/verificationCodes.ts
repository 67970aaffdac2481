import {randomInt, randomUUID, timingSafeEqual} from 'node:crypto';
import {and, eq, gt, lt, sql, type SQL} from 'drizzle-orm';
import {MINUTE_MS, toIsoTime} from '../../domain/time';
import {VERIFICATION_CODE_LENGTH} from '../../domain/user';
import type {ServerContext} from '../context';
import {verificationCodes} from '../db/schema';
import {runAsOwner, type Transaction} from '../db/transaction';
import {ApiError} from '../http/apiError';
import type {CodePurpose} from '../notifications/channel';
import {getRecipient} from '../notifications/recipients';
import type {Quotas} from '../rateLimits/quotas';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

interface CodeKey {
  userId: string;
  purpose: CodePurpose;
}

function matchCode({userId, purpose}: CodeKey): SQL | undefined {
  return and(
    eq(verificationCodes.userId, userId),
    eq(verificationCodes.purpose, purpose),
  );
}

/** Replaces the user's previous code for the same purpose. */
export async function issueCode(
  {db, nowMs}: Transaction,
  key: CodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const state = {
    code,
    attemptCount: 0,
    expiresAt: toIsoTime(nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(verificationCodes)
    .values({...key, ...state})
    .onConflictDoUpdate({
      target: [verificationCodes.userId, verificationCodes.purpose],
      set: state,
    });
  return code;
}

export async function deleteCode(
  {db}: Transaction,
  key: CodeKey,
): Promise<void> {
  await db.delete(verificationCodes).where(matchCode(key));
}

/**
 * Returns whether `code` is correct. `tx` must commit either way, to count the
 * attempt.
 */
export async function redeemCode(
  tx: Transaction,
  key: CodeKey,
  code: string,
): Promise<boolean> {
  const [expected] = await tx.db
    .update(verificationCodes)
    .set({attemptCount: sql`${verificationCodes.attemptCount} + 1`})
    .where(
      and(
        matchCode(key),
        gt(verificationCodes.expiresAt, tx.now),
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({code: verificationCodes.code});
  if (
    !expected ||
    !timingSafeEqual(Buffer.from(expected.code), Buffer.from(code))
  ) {
    return false;
  }
  await deleteCode(tx, key);
  return true;
}

export async function consumeEmailQuota(
  quotas: Quotas,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await quotas.hourlyEmailsPerRecipient.countUse(`${purpose} ${email}`);
  await quotas.dailyEmailsPerRecipient.countUse(`${purpose} ${email}`);
}

/**
 * Issues a code and makes one attempt to e-mail it: the user can request
 * another.
 */
export async function sendCode(
  context: ServerContext,
  key: CodeKey,
): Promise<void> {
  const {channels, logger} = context;
  if (!channels.email) {
    throw new ApiError('email_unavailable', 'This server has no SMTP_URL');
  }
  const content = await runAsOwner(context, async tx => ({
    code: await issueCode(tx, key),
    recipient: await getRecipient(tx.db, key.userId),
  }));
  try {
    await channels.email.sendNotification({
      id: randomUUID(),
      kind: key.purpose,
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
      ...content,
    });
  } catch (error) {
    logger.warn({kind: key.purpose, error}, 'Notification failed');
    throw new ApiError(
      'email_unavailable',
      'The mail server did not accept the message',
    );
  }
}
