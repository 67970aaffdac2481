import {index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import type {Position} from '../../../domain/position';
import {createEncryptedColumn, createTimeColumn} from '../columns';
import {allowRead, allowWearerRows, selectFollowedWearerIds} from '../policies';
import {referenceUser} from './accounts';

export const fixes = pgTable(
  'fixes',
  {
    wearerId: referenceUser(),
    id: uuid().notNull(),
    position: createEncryptedColumn<Position>().notNull(),
    recordedAt: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.wearerId, table.id]}),
    index('fixes_wearer_time').on(table.wearerId, table.recordedAt, table.id),
    index('fixes_time').on(table.recordedAt),
    allowWearerRows(),
  ],
);

/**
 * A copy of each wearer's newest fix: the only one that a guardian can read.
 */
export const latestFixes = pgTable(
  'latest_fixes',
  {
    wearerId: referenceUser().primaryKey(),
    position: createEncryptedColumn<Position>().notNull(),
    recordedAt: createTimeColumn().notNull(),
  },
  () => [
    allowWearerRows(),
    allowRead(
      'guardian_reads',
      `wearer_id in ${selectFollowedWearerIds('can_see_location')}
      and (select location_sharing from users where id = latest_fixes.wearer_id)`,
    ),
  ],
);
