import {eq, lte, min, sql} from 'drizzle-orm';
import {
  getNextRepeatTime,
  getScheduledStep,
  LOCATION_OVERRIDE_DURATION_MS,
  UNANSWERED_EMAIL_DELAY_MS,
  type ScheduledStep,
} from '../../domain/alertSchedule';
import {SECOND_MS, type IsoTime} from '../../domain/time';
import {getIds, groupBy} from '../collections';
import type {ServerContext} from '../context';
import {withConnection, type Connection} from '../db/pool';
import {alerts} from '../db/schema';
import {
  addDuration,
  defineStatement,
  isAnyOf,
  type Placeholders,
} from '../db/statement';
import {runAsOwner, type Transaction} from '../db/transaction';
import {
  enqueueNotifications,
  type NotificationSubject,
} from '../notifications/outbox';
import {createJob, type Job} from '../scheduling/job';
import {loadAlertRecords} from './queries';
import {markAlertsResolved} from './resolution';
import {deliverAlerts, markAlertsSent} from './send';

export const SCHEDULER_INTERVAL_MS = SECOND_MS;
const CLAIM_SIZE = 200;

const selectNextDeadline = defineStatement('select_next_alert_deadline', db =>
  db.select({dueAt: min(alerts.dueAt)}).from(alerts),
);

export async function findNextDeadline(
  db: Connection,
): Promise<IsoTime | null> {
  const [row] = await selectNextDeadline(db, {});
  return row?.dueAt ?? null;
}

const claimDueAlerts = defineStatement(
  'claim_due_alerts',
  (db, {now}: Placeholders<{now: IsoTime}>) =>
    db
      .select()
      .from(alerts)
      .where(lte(alerts.dueAt, now))
      .orderBy(alerts.dueAt)
      .limit(CLAIM_SIZE)
      .for('no key update', {skipLocked: true}),
);

type DueAlert = typeof alerts.$inferSelect;
type StepHandler = (tx: Transaction, dueAlerts: DueAlert[]) => Promise<void>;

const NEXT_REPEAT_COUNT = sql`${alerts.repeatCount} + 1`;

function toSubject({id, wearerId}: DueAlert): NotificationSubject {
  return {alertId: id, wearerId};
}

/**
 * True for the first repeat that runs after the delay, however late it runs.
 */
function isUnansweredEmailDue(
  {sentAt, dueAt}: DueAlert,
  now: IsoTime,
): boolean {
  const emailTimeMs = Date.parse(sentAt ?? now) + UNANSWERED_EMAIL_DELAY_MS;
  return (
    Date.parse(dueAt ?? now) <= emailTimeMs && emailTimeMs <= Date.parse(now)
  );
}

const STEP_HANDLERS: Record<ScheduledStep, StepHandler> = {
  send: async ({context, db, onCommit}, dueAlerts) => {
    const ids = getIds(dueAlerts);
    await markAlertsSent(context, db, ids);
    // Loading after the commit keeps an unreadable row from blocking later
    // deadlines.
    onCommit(() =>
      withConnection(context.pools.realtime, async connection =>
        deliverAlerts(context, await loadAlertRecords(connection, ids)),
      ),
    );
  },

  repeat: async (tx, dueAlerts) => {
    const ids = getIds(dueAlerts);
    const dueTimes = dueAlerts.map(
      ({sentAt}) => sentAt && getNextRepeatTime(sentAt, tx.nowMs),
    );
    await tx.db
      .update(alerts)
      .set({
        repeatCount: NEXT_REPEAT_COUNT,
        announcedAt: tx.now,
        dueAt: sql`repeats.due_at`,
      })
      .from(
        sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(dueTimes)}::timestamptz[]) as repeats (id, due_at)`,
      )
      .where(eq(alerts.id, sql`repeats.id`));
    const unansweredAlerts = dueAlerts.filter(alert =>
      isUnansweredEmailDue(alert, tx.now),
    );
    await enqueueNotifications(tx, 'alert_repeated', dueAlerts.map(toSubject));
    await enqueueNotifications(
      tx,
      'alert_unanswered',
      unansweredAlerts.map(toSubject),
    );
    ids.forEach(id => tx.publishChange({topic: 'alert:sent', id}));
  },

  remind: async (tx, dueAlerts) => {
    const ids = getIds(dueAlerts);
    await tx.db
      .update(alerts)
      .set({
        repeatCount: NEXT_REPEAT_COUNT,
        announcedAt: tx.now,
        remindedAt: tx.now,
        dueAt: addDuration(
          alerts.acknowledgedAt,
          LOCATION_OVERRIDE_DURATION_MS,
        ),
      })
      .where(isAnyOf(alerts.id, ids));
    await enqueueNotifications(tx, 'alert_reminder', dueAlerts.map(toSubject));
    ids.forEach(id => tx.publishChange({topic: 'alert:sent', id}));
  },

  endOverride: async (tx, dueAlerts) => {
    const ids = getIds(dueAlerts);
    await tx.db
      .update(alerts)
      .set({overridesLocation: false, dueAt: null})
      .where(isAnyOf(alerts.id, ids));
    ids.forEach(id => tx.publishChange({topic: 'alert:update', id}));
  },

  closeTest: (tx, dueAlerts) => markAlertsResolved(tx, getIds(dueAlerts)),
};

async function advanceDueAlerts(tx: Transaction): Promise<void> {
  const dueAlerts = await claimDueAlerts(tx.db, {now: tx.now});
  for (const [step, stepAlerts] of groupBy(dueAlerts, getScheduledStep)) {
    await STEP_HANDLERS[step](tx, stepAlerts);
  }
}

/** Sleeps until the next deadline. Any number of processes can run one each. */
export function createAlertScheduler(context: ServerContext): Job {
  return createJob(context, {
    name: 'alertScheduler',
    intervalMs: SCHEDULER_INTERVAL_MS,
    runTask: async () => {
      const dueAt = await withConnection(
        context.pools.realtime,
        findNextDeadline,
      );
      if (dueAt && Date.parse(dueAt) <= context.clock.getTime()) {
        await runAsOwner(context, advanceDueAlerts, 'realtime');
      }
      // A time in the past starts the next run at once.
      return dueAt;
    },
  });
}
