import {sql} from 'drizzle-orm';
import {pgPolicy, pgRole, type PgPolicy} from 'drizzle-orm/pg-core';

/** The role that requests run as. */
export const RESTRICTED_ROLE = 'vestline_app';
export const USER_ID_SETTING = 'vestline.user_id';

// The setting reads as '' after the transaction that set it. The subquery
// makes PostgreSQL evaluate it once per statement.
export const CALLER_ID = `(select nullif(current_setting('${USER_ID_SETTING}', true), '')::uuid)`;

interface PolicyOptions {
  command: 'all' | 'select' | 'update';
  using: string;
  withCheck?: string;
}

/** Conditions are strings: drizzle-kit would write a bound value as `$1`. */
export function createPolicy(
  name: string,
  {command, using, withCheck}: PolicyOptions,
): PgPolicy {
  return pgPolicy(name, {
    for: command,
    to: pgRole(RESTRICTED_ROLE).existing(),
    using: sql.raw(using),
    withCheck: withCheck ? sql.raw(withCheck) : undefined,
  });
}

/** The grants in restrictedRole.ts limit which commands this allows. */
export function allowOwnRows(userIdColumn: string): PgPolicy {
  return createPolicy('own_rows', {
    command: 'all',
    using: `${userIdColumn} = ${CALLER_ID}`,
  });
}

/** Like `allowOwnRows('wearer_id')`, and a guardian can write no row. */
export function allowWearerRows(): PgPolicy {
  return createPolicy('own_rows', {
    command: 'all',
    using: `wearer_id = ${CALLER_ID}`,
    withCheck: `wearer_id = (select id from users where id = ${CALLER_ID} and role = 'wearer')`,
  });
}

export function allowRead(name: string, condition: string): PgPolicy {
  return createPolicy(name, {command: 'select', using: condition});
}

/**
 * A subquery for the wearers of the caller's active links that have
 * `permission`.
 */
export function selectFollowedWearerIds(
  permission?: 'can_see_location' | 'can_see_activity',
): string {
  const permissionCondition = permission ? ` and ${permission}` : '';
  return `(select wearer_id from links where guardian_id = ${CALLER_ID} and status = 'active'${permissionCondition})`;
}
