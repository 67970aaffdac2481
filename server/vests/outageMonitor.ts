import {randomUUID} from 'node:crypto';
import {and, gt, lte, min} from 'drizzle-orm';
import {MINUTE_MS, SECOND_MS, toIsoTime, type IsoTime} from '../../domain/time';
import {HEARTBEAT_INTERVAL_MS} from '../../domain/vest';
import {getIds, groupBy} from '../collections';
import type {ServerContext} from '../context';
import {withConnection} from '../db/pool';
import {events, vests} from '../db/schema';
import {addDuration, isAnyOf} from '../db/statement';
import {runAsOwner, type Transaction} from '../db/transaction';
import {enqueueNotifications} from '../notifications/outbox';
import {createJob, type Job} from '../scheduling/job';

/** Measured from `lastSyncAt`. */
const OFFLINE_NOTICE_DELAY_MS = 15 * MINUTE_MS;
/** How long phones get to send a heartbeat after the server's own downtime. */
const GRACE_PERIOD_MS = 2 * HEARTBEAT_INTERVAL_MS;
const CLAIM_SIZE = 100;

async function reportOutages(
  tx: Transaction,
  wearerIds: string[],
): Promise<void> {
  await tx.db
    .update(vests)
    .set({
      isOutageReported: true,
      dueAt: addDuration(vests.lastSyncAt, OFFLINE_NOTICE_DELAY_MS),
    })
    .where(isAnyOf(vests.wearerId, wearerIds));
  const rows = wearerIds.map((wearerId): typeof events.$inferInsert => ({
    id: randomUUID(),
    wearerId,
    type: 'disconnected',
    severity: 'warning',
    createdAt: tx.now,
  }));
  await tx.db.insert(events).values(rows);
  for (const {id, wearerId} of rows) {
    tx.publishChange({topic: 'vest:update', id: wearerId});
    tx.publishChange({topic: 'event:created', id});
  }
}

async function sendOfflineNotices(
  tx: Transaction,
  wearerIds: string[],
): Promise<void> {
  await tx.db
    .update(vests)
    .set({dueAt: null})
    .where(isAnyOf(vests.wearerId, wearerIds));
  await enqueueNotifications(
    tx,
    'wearer_offline',
    wearerIds.map(wearerId => ({wearerId, alertId: null})),
  );
  wearerIds.forEach(id => tx.publishChange({topic: 'wearer:offline', id}));
}

/** Advances the due vests whose latest heartbeat is after `uploadedAfter`. */
async function advanceDueVests(
  context: ServerContext,
  uploadedAfter?: IsoTime,
): Promise<IsoTime | null> {
  const isEligible = uploadedAfter
    ? gt(vests.uploadedAt, uploadedAfter)
    : undefined;
  const [next] = await withConnection(context.pools.background, db =>
    db
      .select({dueAt: min(vests.dueAt)})
      .from(vests)
      .where(isEligible),
  );
  const advanceVests = async (tx: Transaction): Promise<void> => {
    const dueVests = await tx.db
      .select({id: vests.wearerId, isOutageReported: vests.isOutageReported})
      .from(vests)
      .where(and(lte(vests.dueAt, tx.now), isEligible))
      .limit(CLAIM_SIZE)
      .for('no key update', {skipLocked: true});
    for (const [isOutageReported, group] of groupBy(
      dueVests,
      vest => vest.isOutageReported,
    )) {
      const runStep = isOutageReported ? sendOfflineNotices : reportOutages;
      await runStep(tx, getIds(group));
    }
  };
  if (next?.dueAt && Date.parse(next.dueAt) <= context.clock.getTime()) {
    await runAsOwner(context, advanceVests, 'background');
  }
  return next?.dueAt ?? null;
}

/**
 * Reports armed vests that have not been seen, whether the vest or the phone
 * failed.
 */
export function createOutageMonitor(context: ServerContext): Job {
  let availableSinceMs: number | undefined;
  let lastSuccessMs = 0;
  return createJob(context, {
    name: 'outageMonitor',
    intervalMs: SECOND_MS,
    runTask: async () => {
      const nowMs = context.clock.getTime();
      availableSinceMs ??= nowMs;
      // During the grace period, a missed heartbeat may be the server's fault.
      const uploadedAfter =
        nowMs - availableSinceMs < GRACE_PERIOD_MS
          ? toIsoTime(availableSinceMs - HEARTBEAT_INTERVAL_MS)
          : undefined;
      try {
        const dueAt = await advanceDueVests(context, uploadedAfter);
        lastSuccessMs = nowMs;
        return dueAt;
      } catch (error) {
        // Brief failures cause no false outage, and must not postpone real
        // ones.
        if (nowMs - lastSuccessMs > HEARTBEAT_INTERVAL_MS) {
          availableSinceMs = undefined;
        }
        throw error;
      }
    },
  });
}
