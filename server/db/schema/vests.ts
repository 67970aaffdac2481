import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {CARTRIDGE_STATES, VEST_CONNECTIONS} from '../../../domain/vest';
import {createTimeColumn} from '../columns';
import {allowRead, allowWearerRows, selectFollowedWearerIds} from '../policies';
import {referenceUser} from './accounts';

export const vests = pgTable(
  'vests',
  {
    wearerId: referenceUser().primaryKey(),
    id: uuid().notNull(),
    serial: text().notNull(),
    model: text().notNull(),
    firmware: text().notNull(),
    armed: boolean().notNull(),
    batteryPct: integer(),
    cartridge: text({enum: CARTRIDGE_STATES}).notNull(),
    faults: text().array().notNull(),
    connection: text({enum: VEST_CONNECTIONS}).notNull(),
    lastSyncAt: createTimeColumn().notNull(),
    /** When the server received the latest heartbeat. */
    uploadedAt: createTimeColumn().notNull(),
    /** Whether the current outage already has its `disconnected` event. */
    isOutageReported: boolean().notNull(),
    /** When the outage monitor next acts on this vest. */
    dueAt: createTimeColumn(),
  },
  table => [
    index('vests_due').on(table.dueAt),
    allowWearerRows(),
    allowRead('guardian_reads', `wearer_id in ${selectFollowedWearerIds()}`),
  ],
);

/** The selection that gives a `Vest`. */
export const vestColumns = {
  id: vests.id,
  serial: vests.serial,
  model: vests.model,
  firmware: vests.firmware,
  armed: vests.armed,
  batteryPct: vests.batteryPct,
  cartridge: vests.cartridge,
  faults: vests.faults,
  connection: vests.connection,
  lastSyncAt: vests.lastSyncAt,
};

export const activityIntervals = pgTable(
  'activity_intervals',
  {
    wearerId: referenceUser(),
    startedAt: createTimeColumn().notNull(),
    endedAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.wearerId, table.startedAt]}),
    allowWearerRows(),
    allowRead(
      'guardian_reads',
      `wearer_id in ${selectFollowedWearerIds('can_see_activity')}`,
    ),
  ],
);
