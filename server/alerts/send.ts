import {and, eq, inArray, sql} from 'drizzle-orm';
import {
  FAST_REPEAT_INTERVAL_MS,
  TEST_ALERT_DURATION_MS,
} from '../../domain/alertSchedule';
import {toIsoTime} from '../../domain/time';
import {getIds} from '../collections';
import type {ServerContext} from '../context';
import type {Connection} from '../db/pool';
import {alerts} from '../db/schema';
import {
  addDuration,
  defineStatement,
  isAnyOf,
  type Placeholders,
} from '../db/statement';
import {
  buildOutboxInsert,
  listOutboxChannels,
  wakeOutboxWorkers,
  type OutboxValues,
} from '../notifications/outbox';
import type {BatchHandler} from './batchedAction';
import {loadAlertRecords, type AlertRecord} from './queries';

/** One statement, so that it is atomic outside a transaction too. */
const updateStateAndOutbox = defineStatement(
  'update_state_and_outbox',
  (db, values: Placeholders<OutboxValues & {ids: string[]}>) => {
    const {ids, now} = values;
    const isTest = sql`${alerts.type} = 'test'`;
    // Locking in id order keeps two overlapping sets from deadlocking.
    const countdownIds = db
      .select({id: alerts.id})
      .from(alerts)
      .where(and(isAnyOf(alerts.id, ids), eq(alerts.state, 'countdown')))
      .orderBy(alerts.id)
      .for('no key update');
    const sentAlerts = db.$with('sent_alerts').as(
      db
        .update(alerts)
        .set({
          state: 'sent',
          sentAt: now,
          announcedAt: now,
          overridesLocation: sql`not ${isTest}`,
          dueAt: sql`case when ${isTest}
          then ${addDuration(now, TEST_ALERT_DURATION_MS)}
          else ${addDuration(now, FAST_REPEAT_INTERVAL_MS)} end`,
        })
        .where(inArray(alerts.id, countdownIds))
        .returning({wearerId: alerts.wearerId, id: alerts.id}),
    );
    return buildOutboxInsert(db.with(sentAlerts), sentAlerts, values);
  },
);

/**
 * The one transition to `sent`, for those of `ids` that are in countdown. Call
 * `deliverAlerts` once it is committed.
 */
export async function markAlertsSent(
  {clock, channels}: ServerContext,
  db: Connection,
  ids: string[],
): Promise<void> {
  const kind = 'alert_sent';
  await updateStateAndOutbox(db, {
    ids,
    kind,
    now: toIsoTime(clock.getTime()),
    channelNames: listOutboxChannels(channels, kind),
  });
}

export function deliverAlerts(
  context: ServerContext,
  records: AlertRecord[],
): void {
  context.broadcaster.publishSentAlerts(records);
  wakeOutboxWorkers(context);
}

/** "Send help now", for each alert that its caller owns. */
export const sendAlerts: BatchHandler = async (context, db, requests) => {
  const ownAlerts = requests.filter(
    ({wearerId, callerId}) => wearerId === callerId,
  );
  const countdownIds = new Set(
    getIds(ownAlerts.filter(({state}) => state === 'countdown')),
  );
  // One round trip: the load is pipelined behind the update and its commit.
  const [, records] = await Promise.all([
    markAlertsSent(context, db, [...countdownIds]),
    loadAlertRecords(db, getIds(ownAlerts)),
  ]);
  deliverAlerts(
    context,
    records.filter(({id}) => countdownIds.has(id)),
  );
  return records;
};
