import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {LINK_STATUSES} from '../../../domain/link';
import {createTimeColumn} from '../columns';
import {allowRead, allowWearerRows, CALLER_ID, createPolicy} from '../policies';
import {referenceUser} from './accounts';

export const wearerCodes = pgTable(
  'wearer_codes',
  {wearerId: referenceUser().primaryKey(), code: text().notNull().unique()},
  () => [allowWearerRows()],
);

const IS_OPEN = "status in ('pending', 'active')";

/** A new request replaces a declined or removed link, under a new id. */
export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    wearerId: referenceUser(),
    guardianId: referenceUser(),
    status: text({enum: LINK_STATUSES}).notNull(),
    canSeeLocation: boolean().notNull().default(false),
    canSeeActivity: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    unique('links_wearer_guardian').on(table.wearerId, table.guardianId),
    index('links_guardian').on(table.guardianId),
    // These policies read no other table, so that no policy recurses.
    allowRead('wearer_reads', `wearer_id = ${CALLER_ID}`),
    allowRead('guardian_reads', `guardian_id = ${CALLER_ID} and ${IS_OPEN}`),
    createPolicy('wearer_updates', {
      command: 'update',
      using: `wearer_id = ${CALLER_ID} and ${IS_OPEN}`,
      withCheck: `wearer_id = ${CALLER_ID}`,
    }),
  ],
);

export const IS_LINK_ACTIVE = sql`${links.status} = 'active'`;
export const IS_LINK_OPEN = sql`${links}.${sql.raw(IS_OPEN)}`;

/** One row per guardian and server process that holds a socket of theirs. */
export const presences = pgTable(
  'presences',
  {guardianId: referenceUser(), processId: integer().notNull()},
  table => [
    primaryKey({columns: [table.guardianId, table.processId]}),
    allowRead(
      'wearer_reads',
      `guardian_id in (select guardian_id from links where wearer_id = ${CALLER_ID} and status = 'active')`,
    ),
  ],
);
