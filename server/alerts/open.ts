import {eq} from 'drizzle-orm';
import {isAlertType, type AlertType} from '../../domain/alert';
import {getCountdownEnd} from '../../domain/alertSchedule';
import type {EventInput} from '../../domain/event';
import {toIsoTime} from '../../domain/time';
import {isHeightModel} from '../../domain/vestModels';
import {alerts, vests} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import type {UserRequest} from '../http/route';
import {SCHEDULER_INTERVAL_MS} from './scheduler';

/** An event that opens an alert, with its times on the server's clock. */
type AlertEvent = EventInput & {type: AlertType};

export function isAlertEvent(event: EventInput): event is AlertEvent {
  return isAlertType(event.type);
}

const selectVestModel = defineStatement(
  'select_vest_model',
  (db, {userId}: Placeholders<{userId: string}>) =>
    db
      .select({model: vests.model})
      .from(vests)
      .where(eq(vests.wearerId, userId)),
);

type NewAlertRow = Pick<
  typeof alerts.$inferSelect,
  | 'id'
  | 'wearerId'
  | 'type'
  | 'occurredAt'
  | 'dropHeightM'
  | 'harnessRisk'
  | 'state'
  | 'dueAt'
>;

const insertAlert = defineStatement(
  'insert_alert',
  (db, row: Placeholders<NewAlertRow>) => db.insert(alerts).values(row),
);

export async function openAlert(
  {db, caller, nowMs}: UserTransaction,
  event: AlertEvent,
): Promise<void> {
  const {id, type, occurredAt, dropHeightM = null, cancelledAt} = event;
  const [vest] = await selectVestModel(db, caller);
  // A drop height identifies a height model that is not registered yet.
  const hasHeightModel =
    dropHeightM !== null || (vest !== undefined && isHeightModel(vest.model));
  const dueAtMs = Math.max(nowMs, Date.parse(getCountdownEnd(event)));
  await insertAlert(db, {
    id,
    wearerId: caller.userId,
    type,
    occurredAt,
    dropHeightM,
    harnessRisk: type === 'fall' && hasHeightModel,
    state: cancelledAt ? 'cancelled' : 'countdown',
    dueAt: cancelledAt ? null : toIsoTime(dueAtMs),
  });
}

/**
 * Call after the commit. Handles a deadline that the scheduler would find too
 * late.
 */
export async function handleEarlyDeadline(
  {context, caller}: UserRequest,
  event: AlertEvent,
): Promise<void> {
  const remainingMs =
    Date.parse(getCountdownEnd(event)) - context.clock.getTime();
  if (remainingMs <= 0) {
    await context.sendAlert({alertId: event.id, caller});
  } else if (remainingMs < SCHEDULER_INTERVAL_MS) {
    void context.alertScheduler.triggerRun();
  }
}
