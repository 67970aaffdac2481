import type {NotNull} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import type {PushTokenInput} from '../../../domain/schemas/account';
import {LANGUAGES, ROLES} from '../../../domain/user';
import type {CodePurpose} from '../../notifications/channel';
import {createEncryptedColumn, createTimeColumn} from '../columns';
import {
  allowOwnRows,
  allowRead,
  CALLER_ID,
  selectFollowedWearerIds,
} from '../policies';

/** The part of an account that linked users can read. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    role: text({enum: ROLES}).notNull(),
    displayName: createEncryptedColumn().notNull(),
    phone: createEncryptedColumn(),
    locationSharing: boolean().notNull().default(false),
    isEmailConfirmed: boolean().notNull().default(false),
  },
  () => [
    allowOwnRows('id'),
    allowRead('guardian_reads', `id in ${selectFollowedWearerIds()}`),
    allowRead(
      'wearer_reads',
      `id in (select guardian_id from links where wearer_id = ${CALLER_ID} and status in ('pending', 'active'))`,
    ),
  ],
);

/** The selection that gives a `Contact`. */
export const contactColumns = {
  id: users.id,
  displayName: users.displayName,
  phone: users.phone,
};

/** A user id column whose row is deleted with the user. */
export function referenceUser(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});
}

/** The part of an account that only its user can read. */
export const accounts = pgTable(
  'accounts',
  {
    userId: referenceUser().primaryKey(),
    email: createEncryptedColumn().notNull(),
    muteFaults: boolean().notNull().default(false),
    muteLowBattery: boolean().notNull().default(false),
    language: text({enum: LANGUAGES}).notNull().default('en'),
    timeZone: text().notNull().default('UTC'),
    termsVersion: integer().notNull(),
    consentAt: createTimeColumn().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  () => [allowOwnRows('user_id')],
);

export const emergencyNotes = pgTable(
  'emergency_notes',
  {
    userId: referenceUser().primaryKey(),
    note: createEncryptedColumn().notNull(),
  },
  () => [
    allowOwnRows('user_id'),
    // The subquery sees only the alerts that the caller can read.
    allowRead(
      'guardian_reads',
      'exists (select from alerts where wearer_id = emergency_notes.user_id and overrides_location)',
    ),
  ],
);

export const credentials = pgTable('credentials', {
  userId: referenceUser().primaryKey(),
  emailHash: text().notNull().unique('credentials_email_hash_unique'),
  passwordHash: text().notNull(),
}).enableRLS();

export const verificationCodes = pgTable(
  'verification_codes',
  {
    userId: referenceUser(),
    purpose: text().$type<CodePurpose>().notNull(),
    code: createEncryptedColumn().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.purpose]})],
).enableRLS();

/** One row per signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: referenceUser(),
    pushToken: createEncryptedColumn<PushTokenInput>(),
    createdAt: createTimeColumn().notNull(),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [index('sessions_user').on(table.userId), allowOwnRows('user_id')],
);
