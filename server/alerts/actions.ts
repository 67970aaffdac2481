import {eq, sql} from 'drizzle-orm';
import {isAlertActive, type Alert, type AlertOutcome} from '../../domain/alert';
import {REMINDER_DELAY_MS} from '../../domain/alertSchedule';
import {
  acceptsPosition,
  checkResolution,
  hasAckFrom,
} from '../../domain/alertTransitions';
import type {Position} from '../../domain/position';
import {toIsoTime, type IsoTime} from '../../domain/time';
import {alertReceipts, alerts, eventPositions} from '../db/schema';
import type {UserTransaction} from '../db/transaction';
import {throwIfRefused} from '../http/apiError';
import {enqueueNotifications} from '../notifications/outbox';
import {markAlertsResolved} from './resolution';

// The phone's queue can repeat an action or deliver it late, so an action that
// no longer applies changes nothing and succeeds.

export async function resolveAlert(
  tx: UserTransaction,
  alert: Alert,
  outcome: AlertOutcome,
): Promise<void> {
  const resolvedById = tx.caller.userId;
  throwIfRefused(checkResolution(alert, resolvedById));
  if (isAlertActive(alert)) {
    await tx.withOwnerRights(ownerTx =>
      markAlertsResolved(ownerTx, [alert.id], {outcome, resolvedById}),
    );
  }
}

export async function cancelAlert(
  tx: UserTransaction,
  alert: Alert,
): Promise<void> {
  const {id} = alert;
  if (alert.state === 'countdown') {
    await tx.db
      .update(alerts)
      .set({state: 'cancelled', dueAt: null})
      .where(eq(alerts.id, id));
    await tx.db.delete(eventPositions).where(eq(eventPositions.eventId, id));
    tx.publish({topic: 'alert:update', id});
  } else if (isAlertActive(alert)) {
    await resolveAlert(tx, alert, 'false_alarm');
  }
}

export async function updateAlertPosition(
  tx: UserTransaction,
  alert: Alert,
  position: Position,
): Promise<void> {
  if (!acceptsPosition(alert, position)) {
    return;
  }
  const {id, wearer, occurredAt} = alert;
  await tx.db
    .insert(eventPositions)
    .values({eventId: id, wearerId: wearer.id, position, occurredAt})
    .onConflictDoUpdate({target: eventPositions.eventId, set: {position}});
  if (isAlertActive(alert) && !alert.position) {
    await enqueueNotifications(tx, 'alert_position', [
      {alertId: id, wearerId: wearer.id},
    ]);
  }
  tx.publish({topic: 'alert:update', id});
}

async function saveReceipt(
  tx: UserTransaction,
  alertId: string,
  ackAt: IsoTime | null,
): Promise<void> {
  await tx.withOwnerRights(({db}) =>
    db
      .insert(alertReceipts)
      .values({
        alertId,
        guardianId: tx.caller.userId,
        deliveredAt: tx.now,
        ackAt,
      })
      .onConflictDoUpdate({
        target: [alertReceipts.alertId, alertReceipts.guardianId],
        set: {ackAt: sql`coalesce(${alertReceipts.ackAt}, excluded.ack_at)`},
      }),
  );
}

export async function confirmDelivery(
  tx: UserTransaction,
  {id, deliveries}: Alert,
): Promise<void> {
  const delivery = deliveries.find(
    ({guardianId}) => guardianId === tx.caller.userId,
  );
  if (!delivery?.deliveredAt) {
    await saveReceipt(tx, id, null);
    tx.publish({topic: 'alert:update', id});
  }
}

export async function acknowledgeAlert(
  tx: UserTransaction,
  alert: Alert,
): Promise<void> {
  if (!isAlertActive(alert) || hasAckFrom(alert, tx.caller.userId)) {
    return;
  }
  const {id} = alert;
  await saveReceipt(tx, id, tx.now);
  if (alert.state === 'sent') {
    // A test alert keeps the deadline at which it closes.
    const dueAt =
      alert.type === 'test'
        ? undefined
        : toIsoTime(tx.nowMs + REMINDER_DELAY_MS);
    await tx.withOwnerRights(({db}) =>
      db
        .update(alerts)
        .set({state: 'acknowledged', acknowledgedAt: tx.now, dueAt})
        .where(eq(alerts.id, id)),
    );
  }
  tx.publish({topic: 'alert:ack', id});
}
