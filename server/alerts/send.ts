import {and, eq, gt, inArray, sql} from 'drizzle-orm';
import type {Alert} from '../../domain/alert';
import {
  FAST_REPEAT_INTERVAL_MS,
  TEST_ALERT_DURATION_MS,
} from '../../domain/alertSchedule';
import {toIsoTime, type IsoTime} from '../../domain/time';
import type {Caller} from '../auth/tokens';
import {getIds} from '../collections';
import type {ServerContext} from '../context';
import {withConnection, type Connection} from '../db/pool';
import {alerts, sessions} from '../db/schema';
import {
  addDuration,
  defineStatement,
  isAnyOf,
  type Placeholders,
} from '../db/statement';
import {assertSession} from '../db/transaction';
import {requireFound} from '../http/apiError';
import {
  buildOutboxInsert,
  listOutboxChannels,
  wakeOutboxWorkers,
  type OutboxValues,
} from '../notifications/outbox';
import {createBatcher} from '../scheduling/batcher';
import {loadAlertRecords, type AlertRecord} from './queries';
import {findAlertView} from './serializer';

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

interface SendRequest {
  alertId: string;
  caller: Caller;
}

/**
 * "Send help now". Throws unless the caller has a valid session and owns the
 * alert.
 */
export type AlertSender = (request: SendRequest) => Promise<Alert>;

const selectAuthorizedRequests = defineStatement(
  'select_authorized_send_requests',
  (
    db,
    {
      alertIds,
      sessionIds,
      now,
    }: Placeholders<{alertIds: string[]; sessionIds: string[]; now: IsoTime}>,
  ) =>
    db
      .select({id: alerts.id, state: alerts.state, sessionId: sessions.id})
      .from(
        sql`unnest(${alertIds}::uuid[], ${sessionIds}::uuid[]) as requests (alert_id, session_id)`,
      )
      .innerJoin(alerts, eq(alerts.id, sql`requests.alert_id`))
      .innerJoin(sessions, eq(sessions.id, sql`requests.session_id`))
      .where(
        and(eq(sessions.userId, alerts.wearerId), gt(sessions.expiresAt, now)),
      ),
);

/** Returns the alert for each authorized request. */
async function processSendRequests(
  context: ServerContext,
  db: Connection,
  requests: SendRequest[],
): Promise<Map<SendRequest, AlertRecord | undefined>> {
  const authorizedRequests = await selectAuthorizedRequests(db, {
    alertIds: requests.map(({alertId}) => alertId),
    sessionIds: requests.map(({caller}) => caller.sessionId),
    now: toIsoTime(context.clock.getTime()),
  });
  const ids = getIds(authorizedRequests);
  // One round trip: the load is pipelined behind the update and its commit.
  const [, records] = await Promise.all([
    markAlertsSent(context, db, ids),
    loadAlertRecords(db, ids),
  ]);
  const countdownIds = new Set(
    getIds(authorizedRequests.filter(({state}) => state === 'countdown')),
  );
  deliverAlerts(
    context,
    records.filter(({id}) => countdownIds.has(id)),
  );

  const recordsById = new Map(records.map(record => [record.id, record]));
  const validSessionIds = new Set(
    authorizedRequests.map(({sessionId}) => sessionId),
  );
  return new Map(
    requests
      .filter(({caller}) => validSessionIds.has(caller.sessionId))
      .map(request => [request, recordsById.get(request.alertId)]),
  );
}

/**
 * Concurrent requests are coalesced into one set, which runs with the owner's
 * rights.
 */
export function createAlertSender(context: ServerContext): AlertSender {
  const enqueueRequest = createBatcher((requests: SendRequest[]) =>
    withConnection(context.pools.realtime, db =>
      processSendRequests(context, db, requests),
    ),
  );
  return async request => {
    const {caller} = request;
    const record = (await enqueueRequest(request)).get(request);
    if (!record) {
      await assertSession({context, caller});
    }
    return requireFound(
      record && findAlertView(record, caller.userId),
      'alert',
    );
  };
}
