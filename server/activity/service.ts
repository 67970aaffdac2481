import {and, desc, eq, gt} from 'drizzle-orm';
import {
  ACTIVITY_DAY_COUNT,
  type Activity,
  type ActivityInterval,
} from '../../domain/activity';
import {DAY_MS, toIsoTime, type IsoTime} from '../../domain/time';
import {VEST_OFFLINE_TIMEOUT_MS, type VestState} from '../../domain/vest';
import {activityIntervals, events} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {listReadableWearers} from '../links/readableWearers';

const intervalColumns = {
  startedAt: activityIntervals.startedAt,
  endedAt: activityIntervals.endedAt,
};

const selectLastInterval = defineStatement(
  'select_last_interval',
  (db, {wearerId}: Placeholders<{wearerId: string}>) =>
    db
      .select(intervalColumns)
      .from(activityIntervals)
      .where(eq(activityIntervals.wearerId, wearerId))
      .orderBy(desc(activityIntervals.startedAt))
      .limit(1),
);

const upsertInterval = defineStatement(
  'upsert_interval',
  (
    db,
    {
      wearerId,
      startedAt,
      endedAt,
    }: Placeholders<ActivityInterval & {wearerId: string}>,
  ) =>
    db
      .insert(activityIntervals)
      .values({wearerId, startedAt, endedAt})
      .onConflictDoUpdate({
        target: [activityIntervals.wearerId, activityIntervals.startedAt],
        set: {endedAt},
      }),
);

function isActive(vest: VestState | undefined): boolean {
  return vest?.connection === 'connected' && vest.armed;
}

/**
 * Extends the last interval to the heartbeat's `lastSyncAt`, or starts one
 * there.
 */
export async function recordActivity(
  {db, caller}: UserTransaction,
  previous: VestState | undefined,
  current: VestState,
): Promise<void> {
  const wearerId = caller.userId;
  const endedAt = current.lastSyncAt;
  const [lastInterval] = await selectLastInterval(db, {wearerId});
  const gapMs = lastInterval
    ? Date.parse(endedAt) - Date.parse(lastInterval.endedAt)
    : Infinity;
  if (gapMs <= 0) {
    return;
  }
  if (lastInterval && isActive(previous) && gapMs <= VEST_OFFLINE_TIMEOUT_MS) {
    await upsertInterval(db, {...lastInterval, wearerId, endedAt});
  } else if (isActive(current)) {
    await upsertInterval(db, {wearerId, startedAt: endedAt, endedAt});
  }
}

type PeriodPlaceholders = Placeholders<{wearerId: string; since: IsoTime}>;

const selectIntervals = defineStatement(
  'select_intervals',
  (db, {wearerId, since}: PeriodPlaceholders) =>
    db
      .select(intervalColumns)
      .from(activityIntervals)
      .where(
        and(
          eq(activityIntervals.wearerId, wearerId),
          gt(activityIntervals.endedAt, since),
          gt(activityIntervals.endedAt, activityIntervals.startedAt),
        ),
      )
      .orderBy(activityIntervals.startedAt),
);

const selectFalls = defineStatement(
  'select_falls',
  (db, {wearerId, since}: PeriodPlaceholders) =>
    db
      .select({id: events.id, occurredAt: events.createdAt})
      .from(events)
      .where(
        and(
          eq(events.wearerId, wearerId),
          eq(events.type, 'fall'),
          gt(events.createdAt, since),
        ),
      )
      .orderBy(events.createdAt),
);

export async function getActivity(
  tx: UserTransaction,
  wearerId = tx.caller.userId,
): Promise<Activity> {
  const [wearer] = await listReadableWearers(tx, wearerId);
  if (!wearer?.canSeeActivity) {
    return {intervals: [], falls: []};
  }
  // The extra day covers a local day of 25 hours.
  const since = toIsoTime(tx.nowMs - (ACTIVITY_DAY_COUNT + 1) * DAY_MS);
  const [intervals, falls] = await Promise.all([
    selectIntervals(tx.db, {wearerId, since}),
    selectFalls(tx.db, {wearerId, since}),
  ]);
  return {intervals, falls};
}
