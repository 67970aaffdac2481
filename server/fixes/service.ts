import {and, between, desc, eq, sql} from 'drizzle-orm';
import type {BatchItemResult, BatchResult} from '../../domain/api';
import {
  MAX_FALL_FIX_AGE_MS,
  type Fix,
  type Position,
} from '../../domain/position';
import {fixSchema} from '../../domain/schemas/upload';
import {toIsoTime, type IsoTime} from '../../domain/time';
import {createTimeConverter} from '../../domain/timeConversion';
import {processBatch} from '../../domain/uploadBatch';
import {getIds} from '../collections';
import {encryptValue} from '../crypto/keyring';
import {fixes, latestFixes, users} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {getRetentionCutoff} from '../retention/purge';

interface FixRow {
  id: string;
  position: Position;
}

const selectLocationSharing = defineStatement(
  'select_location_sharing',
  (db, {userId}: Placeholders<{userId: string}>) =>
    db
      .select({locationSharing: users.locationSharing})
      .from(users)
      .where(eq(users.id, userId)),
);

const insertFixes = defineStatement(
  'insert_fixes',
  (
    db,
    {
      wearerId,
      ids,
      ciphertexts,
      times,
    }: Placeholders<{
      wearerId: string;
      ids: string[];
      ciphertexts: Buffer[];
      times: IsoTime[];
    }>,
  ) =>
    db
      .insert(fixes)
      .select(
        sql`select ${wearerId}, * from unnest(${ids}::uuid[], ${ciphertexts}::bytea[], ${times}::timestamptz[])`,
      )
      .onConflictDoNothing()
      .returning({id: fixes.id}),
);

const upsertLatestFix = defineStatement(
  'upsert_latest_fix',
  (
    db,
    {
      wearerId,
      ciphertext,
      recordedAt,
    }: Placeholders<{
      wearerId: string;
      ciphertext: Buffer;
      recordedAt: IsoTime;
    }>,
  ) =>
    db
      .insert(latestFixes)
      .values({wearerId, position: ciphertext, recordedAt})
      .onConflictDoUpdate({
        target: latestFixes.wearerId,
        set: {position: ciphertext, recordedAt},
        setWhere: sql`${latestFixes.recordedAt} <= ${recordedAt}`,
      }),
);

async function updateLatestFix(
  tx: UserTransaction,
  newRows: FixRow[],
): Promise<void> {
  const position = newRows
    .map(row => row.position)
    .sort(
      (first, second) =>
        Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
    )
    .at(-1);
  if (!position || position.recordedAt < getRetentionCutoff(tx.nowMs)) {
    return;
  }
  const wearerId = tx.caller.userId;
  const {rowCount} = await upsertLatestFix(tx.db, {
    wearerId,
    ciphertext: encryptValue(position),
    recordedAt: position.recordedAt,
  });
  if (rowCount) {
    tx.publishChange({topic: 'location:fix', id: wearerId});
  }
}

async function storeFixes(
  tx: UserTransaction,
  rows: FixRow[],
): Promise<BatchItemResult[]> {
  const [wearer] = await selectLocationSharing(tx.db, tx.caller);
  if (!wearer?.locationSharing) {
    return rows.map(({id}) => ({
      id,
      status: 'rejected',
      message: 'locationSharing is off',
    }));
  }
  const insertedRows = await insertFixes(tx.db, {
    wearerId: tx.caller.userId,
    ids: getIds(rows),
    ciphertexts: rows.map(({position}) => encryptValue(position)),
    times: rows.map(({position}) => position.recordedAt),
  });
  const insertedIds = new Set(getIds(insertedRows));
  await updateLatestFix(
    tx,
    rows.filter(({id}) => insertedIds.has(id)),
  );
  return insertedRows.map(({id}) => ({id, status: 'created'}));
}

export function uploadFixes(
  tx: UserTransaction,
  upload: {fixes: unknown[]; clientSentAt: IsoTime},
): Promise<BatchResult> {
  const {convertPosition} = createTimeConverter(upload.clientSentAt, tx.nowMs);
  return processBatch<Fix>(fixSchema, upload.fixes, inputs =>
    storeFixes(
      tx,
      inputs.map(fix => ({id: fix.id, position: convertPosition(fix)})),
    ),
  );
}

/**
 * Returns the caller's latest shared fix within MAX_FALL_FIX_AGE_MS of `time`.
 */
export async function findFixNear(
  {db, caller}: UserTransaction,
  time: IsoTime,
): Promise<Position | undefined> {
  const timeMs = Date.parse(time);
  const maxOffsetMs = MAX_FALL_FIX_AGE_MS - 1;
  const [fix] = await db
    .select({position: fixes.position})
    .from(fixes)
    .where(
      and(
        eq(fixes.wearerId, caller.userId),
        between(
          fixes.recordedAt,
          toIsoTime(timeMs - maxOffsetMs),
          toIsoTime(timeMs + maxOffsetMs),
        ),
      ),
    )
    .orderBy(desc(fixes.recordedAt))
    .limit(1);
  return fix?.position;
}
