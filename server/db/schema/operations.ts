import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type {ChannelName, OutboxKind} from '../../notifications/channel';
import {createTimeColumn} from '../columns';
import {alerts} from './events';
import {links} from './links';

// The restricted role has no grant and no policy on these tables.

/** One pending notification to the guardian of `linkId` on one channel. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey(),
    linkId: uuid()
      .notNull()
      .references(() => links.id, {onDelete: 'cascade'}),
    alertId: uuid().references(() => alerts.id, {onDelete: 'cascade'}),
    channel: text().$type<ChannelName>().notNull(),
    kind: text().$type<OutboxKind>().notNull(),
    attemptCount: integer().notNull(),
    createdAt: createTimeColumn().notNull(),
    /** The next attempt; during an attempt, the end of its lease. */
    dueAt: createTimeColumn().notNull(),
  },
  table => [
    // Repeats do not accumulate while a channel is down.
    unique('outbox_notification').on(
      table.alertId,
      table.linkId,
      table.channel,
      table.kind,
    ),
    index('outbox_due').on(table.channel, table.attemptCount, table.dueAt),
    index('outbox_link').on(table.linkId),
  ],
).enableRLS();

/**
 * The columns, in order, that rate-limiter-flexible's PostgreSQL store expects.
 */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
}).enableRLS();

/** The id of each key that stored values may be encrypted with. */
export const encryptionKeys = pgTable('encryption_keys', {
  id: integer().primaryKey(),
}).enableRLS();
