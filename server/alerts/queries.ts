import {and, eq, getTableColumns, isNotNull, or, sql} from 'drizzle-orm';
import {groupBy} from '../collections';
import type {Connection} from '../db/pool';
import {
  alertReceipts,
  alerts,
  contactColumns,
  emergencyNotes,
  eventPositions,
  IS_ALERT_ACTIVE,
  IS_LINK_ACTIVE,
  links,
  users,
} from '../db/schema';
import {defineStatement, isAnyOf, type IdPlaceholders} from '../db/statement';

const {
  announcedAt,
  acknowledgedAt,
  alertedLinkIds,
  dueAt,
  ...serializedColumns
} = getTableColumns(alerts);

export const selectAlerts = defineStatement(
  'select_alerts',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        ...serializedColumns,
        wearer: contactColumns,
        locationSharing: users.locationSharing,
        position: eventPositions.position,
        emergencyNote: emergencyNotes.note,
      })
      .from(alerts)
      .innerJoin(users, eq(users.id, alerts.wearerId))
      .leftJoin(eventPositions, eq(eventPositions.eventId, alerts.id))
      .leftJoin(
        emergencyNotes,
        and(
          eq(emergencyNotes.userId, alerts.wearerId),
          alerts.overridesLocation,
        ),
      )
      .where(isAnyOf(alerts.id, ids))
      .orderBy(alerts.occurredAt, alerts.id),
);

export const IS_RECIPIENT = sql<boolean>`(${IS_LINK_ACTIVE} and coalesce(${links.id} = any(${alerts.alertedLinkIds}), ${IS_ALERT_ACTIVE}))`;

/**
 * The recipients of each alert, and the former guardians who acknowledged it.
 * Needs the owner's rights: no policy shows one guardian to another.
 */
export const selectAlertGuardians = defineStatement(
  'select_alert_guardians',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        alertId: alerts.id,
        guardianId: links.guardianId,
        displayName: users.displayName,
        isRecipient: IS_RECIPIENT,
        canSeeLocation: links.canSeeLocation,
        deliveredAt: alertReceipts.deliveredAt,
        ackAt: alertReceipts.ackAt,
      })
      .from(alerts)
      .innerJoin(links, eq(links.wearerId, alerts.wearerId))
      .innerJoin(users, eq(users.id, links.guardianId))
      .leftJoin(
        alertReceipts,
        and(
          eq(alertReceipts.alertId, alerts.id),
          eq(alertReceipts.guardianId, links.guardianId),
        ),
      )
      .where(
        and(
          isAnyOf(alerts.id, ids),
          or(IS_RECIPIENT, isNotNull(alertReceipts.ackAt)),
        ),
      )
      .orderBy(links.createdAt, links.id),
);

type AlertRow = Awaited<ReturnType<typeof selectAlerts>>[number];
type AlertGuardian = Awaited<ReturnType<typeof selectAlertGuardians>>[number];

export interface AlertRecord extends AlertRow {
  guardians: AlertGuardian[];
}

export function attachGuardians(
  rows: AlertRow[],
  guardians: AlertGuardian[],
): AlertRecord[] {
  const guardiansByAlertId = groupBy(guardians, ({alertId}) => alertId);
  return rows.map(row => ({
    ...row,
    guardians: guardiansByAlertId.get(row.id) ?? [],
  }));
}

/**
 * Loads the records for fan-out, with the owner's rights, in one round trip.
 */
export async function loadAlertRecords(
  db: Connection,
  ids: string[],
): Promise<AlertRecord[]> {
  const [rows, guardians] = await Promise.all([
    selectAlerts(db, {ids}),
    selectAlertGuardians(db, {ids}),
  ]);
  return attachGuardians(rows, guardians);
}
