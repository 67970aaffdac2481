import {eq} from 'drizzle-orm';
import {isAlertType, type AlertType} from '../../domain/alert';
import {getCountdownEnd} from '../../domain/alertSchedule';
import type {EventInput} from '../../domain/event';
import {toIsoTime} from '../../domain/time';
import {isHeightModel} from '../../domain/vestModels';
import {alerts, vests} from '../db/schema';
import type {UserTransaction} from '../db/transaction';
import type {UserRequest} from '../http/route';
import {SCHEDULER_INTERVAL_MS} from './scheduler';

/** An event that opens an alert, with its times on the server's clock. */
type AlertEvent = EventInput & {type: AlertType};

export function isAlertEvent(event: EventInput): event is AlertEvent {
  return isAlertType(event.type);
}

export async function openAlerts(
  {db, caller, nowMs}: UserTransaction,
  alertEvents: AlertEvent[],
): Promise<void> {
  if (alertEvents.length === 0) {
    return;
  }
  const [vest] = await db
    .select({model: vests.model})
    .from(vests)
    .where(eq(vests.wearerId, caller.userId));
  const hasHeightModel = vest !== undefined && isHeightModel(vest.model);
  await db.insert(alerts).values(
    alertEvents.map((event): typeof alerts.$inferInsert => {
      const {id, type, occurredAt, dropHeightM, cancelledAt} = event;
      const dueAtMs = Math.max(nowMs, Date.parse(getCountdownEnd(event)));
      return {
        id,
        wearerId: caller.userId,
        type,
        occurredAt,
        dropHeightM,
        // A drop height identifies a height model that is not registered yet.
        harnessRisk:
          type === 'fall' && (hasHeightModel || dropHeightM !== undefined),
        state: cancelledAt ? 'cancelled' : 'countdown',
        dueAt: cancelledAt ? null : toIsoTime(dueAtMs),
      };
    }),
  );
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
    void context.alertScheduler.runNow();
  }
}
