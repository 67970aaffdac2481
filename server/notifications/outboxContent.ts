import {isAlertActive, type Alert} from '../../domain/alert';
import {loadAlertRecords} from '../alerts/queries';
import {findAlertView} from '../alerts/serializer';
import type {Connection} from '../db/pool';
import {loadOfflineNotices} from '../wearers/messages';
import type {
  AlertNotificationKind,
  Notification,
  NotificationContent,
  OutboxKind,
} from './channel';
import type {NotificationSubject} from './outbox';
import {loadRecipients} from './recipients';

interface OutboxEntry extends NotificationSubject {
  id: string;
  kind: OutboxKind;
  guardianId: string;
}

/** Whether a notification of each kind is still true of the alert. */
const RELEVANCE_CHECKS: Record<
  AlertNotificationKind,
  (alert: Alert) => boolean
> = {
  alert_sent: isAlertActive,
  alert_repeated: ({state}) => state === 'sent',
  alert_unanswered: ({state}) => state === 'sent',
  alert_reminder: isAlertActive,
  alert_position: alert => isAlertActive(alert) && alert.position !== null,
  alert_resolved: () => true,
};

/**
 * Builds the notifications from the current links, alerts and vests. Omits an
 * entry that is no longer true, or that its guardian may no longer read.
 */
export async function loadNotifications(
  db: Connection,
  entries: OutboxEntry[],
  nowMs: number,
): Promise<Notification[]> {
  const [recipients, alertRecords, offlineNotices] = await Promise.all([
    loadRecipients(
      db,
      entries.map(({guardianId}) => guardianId),
    ),
    loadAlertRecords(
      db,
      entries.flatMap(({alertId}) => alertId ?? []),
    ),
    loadOfflineNotices(
      db,
      entries.flatMap(({alertId, wearerId}) => (alertId ? [] : wearerId)),
      nowMs,
    ),
  ]);

  function findContent({
    kind,
    alertId,
    wearerId,
    guardianId,
  }: OutboxEntry): NotificationContent | undefined {
    if (kind === 'wearer_offline') {
      const notice = offlineNotices.find(
        ({payload}) => payload.wearer.id === wearerId,
      );
      return notice?.userIds.includes(guardianId)
        ? {kind, ...notice.payload}
        : undefined;
    }
    const record = alertRecords.find(({id}) => id === alertId);
    const alert = record && findAlertView(record, guardianId);
    return alert && RELEVANCE_CHECKS[kind](alert) ? {kind, alert} : undefined;
  }

  return entries.flatMap(entry => {
    const recipient = recipients.get(entry.guardianId);
    const content = findContent(entry);
    return recipient && content ? [{id: entry.id, recipient, ...content}] : [];
  });
}
