import {setTimeout as sleep} from 'node:timers/promises';
import {and, eq, lte, not, sql} from 'drizzle-orm';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  toIsoTime,
  type IsoTime,
} from '../../domain/time';
import type {Resources} from '../context';
import {withConnection, type Connection} from '../db/pool';
import {links, outbox} from '../db/schema';
import {
  defineStatement,
  isAnyOf,
  type IdPlaceholders,
  type Placeholders,
} from '../db/statement';
import {createBatcher} from '../scheduling/batcher';
import {createJob, type Job} from '../scheduling/job';
import {
  CHANNEL_NAMES,
  type Channel,
  type ChannelName,
  type Notification,
} from './channel';
import {loadNotifications} from './outboxContent';

const MAX_CONCURRENT_ATTEMPTS = 50;
/**
 * Renewed during an attempt, so it is how long a crash delays a notification.
 */
const LEASE_MS = 3 * SECOND_MS;
/** Longer than the lease, since `postponeRows` keeps the later time. */
const FIRST_RETRY_DELAY_MS = 4 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETRY_DURATION_MS = DAY_MS;
const SHUTDOWN_TIMEOUT_MS = 2 * SECOND_MS;

interface ClaimValues {
  channelName: ChannelName;
  runningIds: string[];
  rowCount: number;
  now: IsoTime;
  leaseEndsAt: IsoTime;
}

const claimRows = defineStatement(
  'claim_outbox_rows',
  (
    db,
    {
      channelName,
      runningIds,
      rowCount,
      now,
      leaseEndsAt,
    }: Placeholders<ClaimValues>,
  ) => {
    // First attempts go ahead of retries, which are likelier to hang.
    const dueIds = sql`array(
    select id from ${outbox}
    where ${and(eq(outbox.channel, channelName), lte(outbox.dueAt, now), not(isAnyOf(outbox.id, runningIds)))}
    order by ${outbox.attemptCount}, ${outbox.dueAt}
    limit ${rowCount} for update skip locked
  )`;
    return db
      .update(outbox)
      .set({dueAt: leaseEndsAt, attemptCount: sql`${outbox.attemptCount} + 1`})
      .from(links)
      .where(and(isAnyOf(outbox.id, dueIds), eq(links.id, outbox.linkId)))
      .returning({
        id: outbox.id,
        kind: outbox.kind,
        alertId: outbox.alertId,
        attemptCount: outbox.attemptCount,
        createdAt: outbox.createdAt,
        wearerId: links.wearerId,
        guardianId: links.guardianId,
      });
  },
);
type ClaimedRow = Awaited<ReturnType<typeof claimRows>>[number];

/** Never moves `dueAt` back: a lease renewal can race with a retry time. */
const postponeRows = defineStatement(
  'postpone_outbox_rows',
  (db, {ids, dueAt}: Placeholders<{ids: string[]; dueAt: IsoTime}>) =>
    db
      .update(outbox)
      .set({dueAt: sql`greatest(${outbox.dueAt}, ${dueAt})`})
      .where(isAnyOf(outbox.id, ids)),
);

const deleteRows = defineStatement(
  'delete_outbox_rows',
  (db, {ids}: IdPlaceholders) =>
    db.delete(outbox).where(isAnyOf(outbox.id, ids)),
);

function getRetryTime(
  {attemptCount, createdAt}: ClaimedRow,
  nowMs: number,
): IsoTime | null {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return nowMs - Date.parse(createdAt) < RETRY_DURATION_MS
    ? toIsoTime(nowMs + delayMs)
    : null;
}

/** An attempt holds a lease on its row, and no transaction or connection. */
function createOutboxWorker(
  resources: Resources,
  channelName: ChannelName,
  channel: Channel,
): Job {
  const {pools, clock, logger} = resources;
  const runningAttempts = new Map<string, Promise<void>>();
  const deleteRow = createBatcher((ids: string[]) =>
    withConnection(pools.background, db => deleteRows(db, {ids})),
  );

  /** Returns the time of the next attempt, or null if there is none. */
  async function sendOnce(
    row: ClaimedRow,
    notification: Notification,
  ): Promise<IsoTime | null> {
    try {
      await channel.sendNotification(notification);
      return null;
    } catch (error) {
      const {kind, attemptCount} = row;
      const retryAt = getRetryTime(row, clock.getTime());
      logger.warn(
        {channelName, kind, attemptCount, retryAt, error},
        'Notification failed',
      );
      return retryAt;
    }
  }

  async function runAttempt(
    row: ClaimedRow,
    notification?: Notification,
  ): Promise<void> {
    const dueAt = notification && (await sendOnce(row, notification));
    try {
      await (dueAt
        ? withConnection(pools.background, db =>
            postponeRows(db, {ids: [row.id], dueAt}),
          )
        : deleteRow(row.id));
    } catch (error) {
      logger.error(
        {channelName, error},
        'Attempt not recorded; it repeats when its lease ends',
      );
    }
    runningAttempts.delete(row.id);
    void job.triggerRun();
  }

  async function startDueAttempts(db: Connection): Promise<void> {
    const nowMs = clock.getTime();
    const leaseEndsAt = toIsoTime(nowMs + LEASE_MS);
    const runningIds = [...runningAttempts.keys()];
    if (runningIds.length > 0) {
      await postponeRows(db, {ids: runningIds, dueAt: leaseEndsAt});
    }
    const rowCount = MAX_CONCURRENT_ATTEMPTS - runningIds.length;
    const rows = await claimRows(db, {
      channelName,
      runningIds,
      rowCount,
      leaseEndsAt,
      now: toIsoTime(nowMs),
    });
    const notifications =
      rows.length > 0 ? await loadNotifications(db, rows, nowMs) : [];
    for (const row of rows) {
      const notification = notifications.find(({id}) => id === row.id);
      runningAttempts.set(row.id, runAttempt(row, notification));
    }
  }

  const job = createJob(resources, {
    name: `${channelName}Outbox`,
    intervalMs: SECOND_MS,
    runTask: () => withConnection(pools.background, startDueAttempts),
  });
  return {
    ...job,
    stopJob: async () => {
      await job.stopJob();
      await Promise.race([
        Promise.all(runningAttempts.values()),
        sleep(SHUTDOWN_TIMEOUT_MS, undefined, {ref: false}),
      ]);
    },
  };
}

/** One worker per channel, so that a slow channel delays no other. */
export function createOutboxWorkers(resources: Resources): Job[] {
  return CHANNEL_NAMES.flatMap(name => {
    const channel = resources.channels[name];
    return channel ? createOutboxWorker(resources, name, channel) : [];
  });
}
