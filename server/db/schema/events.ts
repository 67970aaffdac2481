import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {ALERT_OUTCOMES, ALERT_STATES, ALERT_TYPES} from '../../../domain/alert';
import {EVENT_TYPES, SEVERITIES} from '../../../domain/event';
import type {Position} from '../../../domain/position';
import {createEncryptedColumn, createTimeColumn} from '../columns';
import {
  allowOwnRows,
  allowRead,
  allowWearerRows,
  CALLER_ID,
  selectFollowedWearerIds,
} from '../policies';
import {referenceUser, users} from './accounts';

// A subquery in a policy sees only the rows that the caller can read.

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    wearerId: referenceUser(),
    type: text({enum: EVENT_TYPES}).notNull(),
    severity: text({enum: SEVERITIES}).notNull(),
    detail: text().notNull().default(''),
    createdAt: createTimeColumn().notNull(),
    /** Orders events that have the same `createdAt` by arrival. */
    sequenceNumber: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
  },
  table => [
    unique('events_id_wearer').on(table.id, table.wearerId),
    index('events_wearer_time').on(
      table.wearerId,
      table.createdAt,
      table.sequenceNumber,
    ),
    index('events_wearer_type_time').on(
      table.wearerId,
      table.type,
      table.createdAt,
      table.sequenceNumber,
    ),
    allowWearerRows(),
    allowRead(
      'guardian_reads',
      `case when type in ('fall', 'sos', 'test')
        then (select true from alerts where id = events.id)
        else wearer_id in ${selectFollowedWearerIds('can_see_activity')}
      end`,
    ),
  ],
);

const IS_OPEN = "state in ('countdown', 'sent', 'acknowledged')";

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    wearerId: uuid().notNull(),
    type: text({enum: ALERT_TYPES}).notNull(),
    state: text({enum: ALERT_STATES}).notNull(),
    harnessRisk: boolean().notNull(),
    dropHeightM: doublePrecision(),
    occurredAt: createTimeColumn().notNull(),
    sentAt: createTimeColumn(),
    /** When the alert was last sent or repeated. */
    announcedAt: createTimeColumn(),
    repeatCount: integer().notNull().default(0),
    /** The time of the first acknowledgement. */
    acknowledgedAt: createTimeColumn(),
    remindedAt: createTimeColumn(),
    resolvedAt: createTimeColumn(),
    resolvedById: uuid().references(() => users.id, {onDelete: 'set null'}),
    outcome: text({enum: ALERT_OUTCOMES}),
    /**
     * The links that were active at the resolution; later links do not see the
     * alert.
     */
    alertedLinkIds: uuid().array(),
    /**
     * While true, every active guardian reads the position and the emergency
     * note.
     */
    overridesLocation: boolean().notNull().default(false),
    /** When the scheduler next acts on this alert. */
    dueAt: createTimeColumn(),
  },
  table => [
    foreignKey({
      name: 'alerts_event',
      columns: [table.id, table.wearerId],
      foreignColumns: [events.id, events.wearerId],
    }).onDelete('cascade'),
    index('alerts_open').on(table.wearerId).where(sql.raw(IS_OPEN)),
    index('alerts_overriding')
      .on(table.wearerId)
      .where(sql`overrides_location`),
    index('alerts_due').on(table.dueAt),
    index('alerts_announced').on(table.announcedAt),
    index('alerts_resolver').on(table.resolvedById),
    allowWearerRows(),
    allowRead(
      'guardian_reads',
      `state <> 'countdown' and exists (
        select from links
        where wearer_id = alerts.wearer_id and guardian_id = ${CALLER_ID} and status = 'active'
          and (alerts.state in ('sent', 'acknowledged') or id = any(alerts.alerted_link_ids) or can_see_activity)
      )`,
    ),
  ],
);

export const IS_ALERT_OPEN = sql`${alerts}.${sql.raw(IS_OPEN)}`;
export const IS_ALERT_ACTIVE = sql`${alerts.state} in ('sent', 'acknowledged')`;

export const eventPositions = pgTable(
  'event_positions',
  {
    eventId: uuid().primaryKey(),
    wearerId: uuid().notNull(),
    position: createEncryptedColumn<Position>().notNull(),
    /** The time of the event, from which retention is measured. */
    occurredAt: createTimeColumn().notNull(),
  },
  table => [
    foreignKey({
      name: 'event_positions_event',
      columns: [table.eventId, table.wearerId],
      foreignColumns: [events.id, events.wearerId],
    }).onDelete('cascade'),
    index('event_positions_time').on(table.occurredAt),
    allowWearerRows(),
    // `canSeeEventPosition` applies the same rule to fan-out.
    allowRead(
      'guardian_reads',
      `(select overrides_location from alerts where id = event_positions.event_id) or (
        wearer_id in ${selectFollowedWearerIds('can_see_location')} and (
          select type in ('fall', 'sos') or (select location_sharing from users where id = events.wearer_id)
          from events where id = event_positions.event_id
        )
      )`,
    ),
  ],
);

/**
 * A guardian's receipt and acknowledgement. No row exists before the first of
 * them.
 */
export const alertReceipts = pgTable(
  'alert_receipts',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, {onDelete: 'cascade'}),
    guardianId: referenceUser(),
    deliveredAt: createTimeColumn().notNull(),
    ackAt: createTimeColumn(),
  },
  table => [
    primaryKey({columns: [table.alertId, table.guardianId]}),
    index('alert_receipts_guardian').on(table.guardianId),
    allowOwnRows('guardian_id'),
  ],
);
