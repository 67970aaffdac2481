import {sql} from 'drizzle-orm';
import type {AlertOutcome} from '../../domain/alert';
import {alerts, IS_LINK_ACTIVE, links} from '../db/schema';
import {isAnyOf} from '../db/statement';
import type {Transaction} from '../db/transaction';
import {enqueueNotifications} from '../notifications/outbox';

interface Resolution {
  outcome: AlertOutcome;
  resolvedById: string;
}

/**
 * Resolves active alerts and sends the all-clear. Needs the owner's rights.
 * `resolution` is absent when the server closes a test alert.
 */
export async function markAlertsResolved(
  tx: Transaction,
  ids: string[],
  resolution?: Resolution,
): Promise<void> {
  const subjects = await tx.db
    .update(alerts)
    .set({
      ...resolution,
      state: 'resolved',
      resolvedAt: tx.now,
      overridesLocation: false,
      dueAt: null,
      alertedLinkIds: sql`array(select ${links.id} from ${links} where ${links.wearerId} = ${alerts.wearerId} and ${IS_LINK_ACTIVE})`,
    })
    .where(isAnyOf(alerts.id, ids))
    .returning({alertId: alerts.id, wearerId: alerts.wearerId});
  await enqueueNotifications(tx, 'alert_resolved', subjects);
  for (const {alertId, wearerId} of subjects) {
    tx.publishChange({topic: 'alert:update', id: alertId});
    tx.publishChange({topic: 'vest:update', id: wearerId});
  }
}
