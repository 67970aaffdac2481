import {eq, gt, sql} from 'drizzle-orm';
import type {Alert} from '../../domain/alert';
import {toIsoTime, type IsoTime} from '../../domain/time';
import type {Caller} from '../auth/tokens';
import type {ServerContext} from '../context';
import {withConnection, type Connection, type PoolName} from '../db/pool';
import {alerts, sessions} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import {assertSession} from '../db/transaction';
import {requireFound} from '../http/apiError';
import {createBatcher} from '../scheduling/batcher';
import type {AlertRecord} from './queries';
import {findAlertView} from './serializer';

interface ActionRequest {
  alertId: string;
  caller: Caller;
}

/** Throws unless the caller has a valid session and may read the alert. */
export type BatchedAction = (request: ActionRequest) => Promise<Alert>;

/** Omits a request whose session has ended or whose alert does not exist. */
const selectValidRequests = defineStatement(
  'select_valid_alert_requests',
  (
    db,
    {
      alertIds,
      sessionIds,
      now,
    }: Placeholders<{alertIds: string[]; sessionIds: string[]; now: IsoTime}>,
  ) =>
    db
      .select({
        id: alerts.id,
        state: alerts.state,
        wearerId: alerts.wearerId,
        callerId: sessions.userId,
        sessionId: sessions.id,
      })
      .from(
        sql`unnest(${alertIds}::uuid[], ${sessionIds}::uuid[]) as requests (alert_id, session_id)`,
      )
      .innerJoin(alerts, eq(alerts.id, sql`requests.alert_id`))
      .innerJoin(sessions, eq(sessions.id, sql`requests.session_id`))
      .where(gt(sessions.expiresAt, now)),
);

/**
 * Has the owner's rights, so it must skip an alert that `callerId` may not
 * change. Returns the alerts as they are afterwards.
 */
export type BatchHandler = (
  context: ServerContext,
  db: Connection,
  requests: Awaited<ReturnType<typeof selectValidRequests>>,
) => Promise<AlertRecord[]>;

/**
 * For the actions that arrive in bursts: concurrent requests share the
 * statements and the commit of one call to `handleBatch`.
 */
export function createBatchedAction(
  context: ServerContext,
  poolName: PoolName,
  handleBatch: BatchHandler,
): BatchedAction {
  const enqueueRequest = createBatcher((requests: ActionRequest[]) =>
    withConnection(context.pools[poolName], async db => {
      const validRequests = await selectValidRequests(db, {
        alertIds: requests.map(({alertId}) => alertId),
        sessionIds: requests.map(({caller}) => caller.sessionId),
        now: toIsoTime(context.clock.getTime()),
      });
      const records = await handleBatch(context, db, validRequests);
      return {
        validSessionIds: new Set(validRequests.map(({sessionId}) => sessionId)),
        recordsById: new Map(records.map(record => [record.id, record])),
      };
    }),
  );
  return async ({alertId, caller}) => {
    const {validSessionIds, recordsById} = await enqueueRequest({
      alertId,
      caller,
    });
    if (!validSessionIds.has(caller.sessionId)) {
      await assertSession({context, caller});
    }
    const record = recordsById.get(alertId);
    return requireFound(
      record && findAlertView(record, caller.userId),
      'alert',
    );
  };
}
