import {and} from 'drizzle-orm';
import {alerts, IS_ALERT_ACTIVE} from '../db/schema';
import {isAnyOf} from '../db/statement';
import type {Transaction} from '../db/transaction';
import type {MessageLoader, SocketMessage} from '../realtime/changes';
import {loadAlertRecords, type AlertRecord} from './queries';
import {listAlertViews} from './serializer';

type AlertEventName = 'alert:sent' | 'alert:ack' | 'alert:update';

export function createAlertMessages(
  event: AlertEventName,
  records: AlertRecord[],
): SocketMessage[] {
  return records.flatMap(listAlertViews).map(view => ({event, ...view}));
}

export function createAlertMessageLoader(event: AlertEventName): MessageLoader {
  return async (db, ids) =>
    createAlertMessages(event, await loadAlertRecords(db, ids));
}

/** Call after a change to data that the active alerts of `wearerIds` embed. */
export async function publishActiveAlerts(
  tx: Transaction,
  wearerIds: string[],
): Promise<void> {
  const activeAlerts = await tx.db
    .select({id: alerts.id})
    .from(alerts)
    .where(and(isAnyOf(alerts.wearerId, wearerIds), IS_ALERT_ACTIVE));
  activeAlerts.forEach(({id}) => tx.publishChange({topic: 'alert:update', id}));
}
