import {eq} from 'drizzle-orm';
import {isAlertActive, type Alert, type AlertOutcome} from '../../domain/alert';
import {REMINDER_DELAY_MS} from '../../domain/alertSchedule';
import {
  acceptsPosition,
  checkResolution,
  hasAckFrom,
} from '../../domain/alertTransitions';
import type {Position} from '../../domain/position';
import {toIsoTime} from '../../domain/time';
import {alertReceipts, alerts, eventPositions} from '../db/schema';
import type {Transaction, UserTransaction} from '../db/transaction';
import {saveEventPosition} from '../events/queries';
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
    tx.publishChange({topic: 'alert:update', id});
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
  const {id, wearer} = alert;
  await saveEventPosition(tx, alert, position);
  if (isAlertActive(alert) && !alert.position) {
    await enqueueNotifications(tx, 'alert_position', [
      {alertId: id, wearerId: wearer.id},
    ]);
  }
  tx.publishChange({topic: 'alert:update', id});
}

async function saveAck(
  {db, now, nowMs}: Transaction,
  {id, type, state}: Alert,
  guardianId: string,
): Promise<void> {
  await db
    .insert(alertReceipts)
    .values({alertId: id, guardianId, deliveredAt: now, ackAt: now})
    .onConflictDoUpdate({
      target: [alertReceipts.alertId, alertReceipts.guardianId],
      set: {ackAt: now},
    });
  if (state === 'sent') {
    // A test alert keeps the deadline at which it closes.
    const dueAt =
      type === 'test' ? undefined : toIsoTime(nowMs + REMINDER_DELAY_MS);
    await db
      .update(alerts)
      .set({state: 'acknowledged', acknowledgedAt: now, dueAt})
      .where(eq(alerts.id, id));
  }
}

export async function acknowledgeAlert(
  tx: UserTransaction,
  alert: Alert,
): Promise<void> {
  const {userId} = tx.caller;
  if (isAlertActive(alert) && !hasAckFrom(alert, userId)) {
    await tx.withOwnerRights(ownerTx => saveAck(ownerTx, alert, userId));
    tx.publishChange({topic: 'alert:ack', id: alert.id});
  }
}
