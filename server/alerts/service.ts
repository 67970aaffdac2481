import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Alert} from '../../domain/alert';
import type {List} from '../../domain/api';
import {getIds} from '../collections';
import {alerts, IS_ALERT_OPEN, IS_LINK_ACTIVE, links} from '../db/schema';
import {defineStatement, isAnyOf, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';
import {attachGuardians, selectAlertGuardians, selectAlerts} from './queries';
import {findAlertView} from './serializer';

/** Matches the alerts of `userId` and of the wearers that they follow. */
function matchUserAlerts(userId: SQL): SQL {
  return isAnyOf(
    alerts.wearerId,
    sql`${userId}::uuid || array(select ${links.wearerId} from ${links} where ${links.guardianId} = ${userId} and ${IS_LINK_ACTIVE})`,
  );
}

const selectOpenAlertIds = defineStatement(
  'select_open_alert_ids',
  (db, {userId}: Placeholders<{userId: string}>) =>
    db
      .select({id: alerts.id})
      .from(alerts)
      .where(and(matchUserAlerts(userId), IS_ALERT_OPEN)),
);

const lockAlert = defineStatement(
  'lock_alert',
  (db, {id, userId}: Placeholders<{id: string; userId: string}>) =>
    db
      .select({id: alerts.id})
      .from(alerts)
      .where(and(eq(alerts.id, id), matchUserAlerts(userId)))
      .for('no key update'),
);

/** Returns those of `ids` that the caller may read, oldest first. */
export async function readAlerts(
  tx: UserTransaction,
  ids: string[],
): Promise<Alert[]> {
  const rows = await selectAlerts(tx.db, {ids});
  if (rows.length === 0) {
    return [];
  }
  const guardians = await tx.withOwnerRights(({db}) =>
    selectAlertGuardians(db, {ids: getIds(rows)}),
  );
  return attachGuardians(rows, guardians).flatMap(
    record => findAlertView(record, tx.caller.userId) ?? [],
  );
}

export async function getAlert(
  tx: UserTransaction,
  id: string,
): Promise<Alert> {
  const [alert] = await readAlerts(tx, [id]);
  return requireFound(alert, 'alert');
}

export async function listOpenAlerts(
  tx: UserTransaction,
): Promise<List<Alert>> {
  const openAlerts = await selectOpenAlertIds(tx.db, tx.caller);
  return {items: await readAlerts(tx, getIds(openAlerts))};
}

export type AlertAction = (tx: UserTransaction, alert: Alert) => Promise<void>;

/**
 * Runs `action` on the locked alert, and returns the alert as it is afterwards.
 */
export async function applyAlertAction(
  tx: UserTransaction,
  id: string,
  action: AlertAction,
): Promise<Alert> {
  // A row lock needs a write policy, which a guardian does not have.
  await tx.withOwnerRights(({db}) =>
    lockAlert(db, {id, userId: tx.caller.userId}),
  );
  await action(tx, await getAlert(tx, id));
  return getAlert(tx, id);
}
