import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {toIsoTime, type IsoTime} from '../../domain/time';
import {
  createTimeConverter,
  MAX_CONVERSION_ERROR_MS,
} from '../../domain/timeConversion';
import {
  isVestOffline,
  VEST_OFFLINE_TIMEOUT_MS,
  type Vest,
  type VestState,
} from '../../domain/vest';
import {recordActivity} from '../activity/service';
import {vestColumns, vests} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';

type VestRow = typeof vests.$inferSelect;
type OutageState = Pick<VestRow, 'lastSyncAt' | 'isOutageReported' | 'dueAt'>;

const lockVest = defineStatement(
  'lock_vest',
  (db, {userId}: Placeholders<{userId: string}>) =>
    db
      .select()
      .from(vests)
      .where(eq(vests.wearerId, userId))
      .for('no key update'),
);

const upsertVest = defineStatement(
  'upsert_vest',
  (db, row: Placeholders<VestRow>) =>
    db
      .insert(vests)
      .values(row)
      .onConflictDoUpdate({target: vests.wearerId, set: row}),
);

/** A reported outage lasts until the vest is disarmed or seen again. */
function deriveOutageState(
  previous: VestRow | undefined,
  vest: VestState,
  nowMs: number,
): OutageState {
  const lastSyncMs = Date.parse(vest.lastSyncAt);
  if (previous?.isOutageReported) {
    const hasNewFrame =
      lastSyncMs - Date.parse(previous.lastSyncAt) > MAX_CONVERSION_ERROR_MS;
    const {lastSyncAt} = hasNewFrame ? vest : previous;
    if (isVestOffline({armed: vest.armed, lastSyncAt}, nowMs)) {
      return {lastSyncAt, isOutageReported: true, dueAt: previous.dueAt};
    }
  }
  return {
    lastSyncAt: vest.lastSyncAt,
    isOutageReported: false,
    dueAt: vest.armed
      ? toIsoTime(lastSyncMs + VEST_OFFLINE_TIMEOUT_MS + 1)
      : null,
  };
}

/** Pairs or updates the caller's vest. This is also the heartbeat. */
export async function saveVest(
  tx: UserTransaction,
  {clientSentAt, ...upload}: VestState & {clientSentAt: IsoTime},
): Promise<Vest> {
  const wearerId = tx.caller.userId;
  const {convertTime} = createTimeConverter(clientSentAt, tx.nowMs);
  const state = {...upload, lastSyncAt: convertTime(upload.lastSyncAt)};
  const [previous] = await lockVest(tx.db, tx.caller);
  const id = previous?.serial === state.serial ? previous.id : randomUUID();
  const outageState = deriveOutageState(previous, state, tx.nowMs);
  await upsertVest(tx.db, {
    ...state,
    ...outageState,
    id,
    wearerId,
    uploadedAt: tx.now,
  });
  await recordActivity(tx, previous, state);
  tx.publishChange({topic: 'vest:update', id: wearerId});
  return {id, ...state, lastSyncAt: outageState.lastSyncAt};
}

export async function getVest({db, caller}: UserTransaction): Promise<Vest> {
  const [vest] = await db
    .select(vestColumns)
    .from(vests)
    .where(eq(vests.wearerId, caller.userId));
  return requireFound(vest, 'vest');
}

export async function deleteVest({
  db,
  caller,
  publishChange,
}: UserTransaction): Promise<void> {
  await db.delete(vests).where(eq(vests.wearerId, caller.userId));
  publishChange({topic: 'vest:update', id: caller.userId});
}
