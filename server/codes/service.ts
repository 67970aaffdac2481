import {randomInt} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {
  WEARER_CODE_ALPHABET,
  WEARER_CODE_LENGTH,
} from '../../domain/wearerCode';
import {wearerCodes} from '../db/schema';
import type {Transaction, UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';

function generateCode(): string {
  return Array.from({length: WEARER_CODE_LENGTH}, () =>
    WEARER_CODE_ALPHABET.charAt(randomInt(WEARER_CODE_ALPHABET.length)),
  ).join('');
}

export async function replaceWearerCode(
  tx: Transaction,
  wearerId: string,
): Promise<{code: string}> {
  const code = generateCode();
  await tx.db.delete(wearerCodes).where(eq(wearerCodes.wearerId, wearerId));
  const {rowCount} = await tx.db
    .insert(wearerCodes)
    .values({wearerId, code})
    .onConflictDoNothing();
  // A conflict is another wearer's code, or a concurrent replacement.
  return rowCount === 0 ? replaceWearerCode(tx, wearerId) : {code};
}

export async function getWearerCode({
  db,
  caller,
}: UserTransaction): Promise<{code: string}> {
  const [row] = await db
    .select({code: wearerCodes.code})
    .from(wearerCodes)
    .where(eq(wearerCodes.wearerId, caller.userId));
  return requireFound(row, 'code');
}

/** Uses the owner's rights: knowing `code` is the caller's authorization. */
export async function findWearerIdByCode(
  tx: Transaction,
  code: string,
): Promise<string | undefined> {
  const [row] = await tx.withOwnerRights(({db}) =>
    db.select().from(wearerCodes).where(eq(wearerCodes.code, code)),
  );
  return row?.wearerId;
}
