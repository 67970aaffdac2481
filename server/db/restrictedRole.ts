import {OperatorError} from '../operator/operatorError';
import {getSqlState} from './errors';
import {RESTRICTED_ROLE} from './policies';
import type {Connection} from './pool';

const INSUFFICIENT_PRIVILEGE = '42501';

// A role belongs to the cluster, so another database can create it
// concurrently.
const CREATE_ROLE = `do $$ begin
  if to_regrole('${RESTRICTED_ROLE}') is null then
    create role ${RESTRICTED_ROLE} nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$`;

const JOIN_ROLE = `do $$ begin
  set local role ${RESTRICTED_ROLE};
exception when insufficient_privilege then
  grant ${RESTRICTED_ROLE} to current_user;
end $$`;

const SELECT_MISSING_STATEMENTS = `
  select 'CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN;' as statement
  where to_regrole('${RESTRICTED_ROLE}') is null
  union all
  select format('GRANT ${RESTRICTED_ROLE} TO %I;', current_user)`;

const TABLE_PRIVILEGES = {
  users: 'select, update (display_name, phone, location_sharing)',
  accounts:
    'select, update (mute_faults, mute_low_battery, language, time_zone)',
  emergency_notes: 'select, insert, update, delete',
  sessions: 'select, update (push_token, expires_at), delete',
  wearer_codes: 'select, insert, delete',
  links: 'select, update (status, can_see_location, can_see_activity)',
  presences: 'select',
  vests: 'select, insert, update, delete',
  activity_intervals: 'select, insert, update',
  fixes: 'select, insert',
  latest_fixes: 'select, insert, update',
  events: 'select, insert',
  event_positions: 'select, insert, update, delete',
  alerts: 'select, insert, update (state, due_at)',
  alert_receipts: 'select',
  tickets: 'select, insert',
};

/**
 * Creates the role if it is missing, and lets the current login switch to it.
 */
export async function ensureRestrictedRole(db: Connection): Promise<void> {
  try {
    await db.execute(CREATE_ROLE);
    await db.execute(JOIN_ROLE);
  } catch (error) {
    if (getSqlState(error) !== INSUFFICIENT_PRIVILEGE) {
      throw error;
    }
    const {rows} = await db.execute<{statement: string}>(
      SELECT_MISSING_STATEMENTS,
    );
    throw new OperatorError(
      [
        `The login in DATABASE_URL needs the role ${RESTRICTED_ROLE}. Have a PostgreSQL administrator run:`,
        ...rows.map(({statement}) => statement),
      ].join('\n  '),
    );
  }
}

/**
 * Runs at each start: drizzle-kit generates no grants, and a restore can omit
 * them.
 */
export async function grantTablePrivileges(db: Connection): Promise<void> {
  await db.execute(
    Object.entries(TABLE_PRIVILEGES)
      .map(
        ([table, privileges]) =>
          `grant ${privileges} on ${table} to ${RESTRICTED_ROLE};`,
      )
      .join('\n'),
  );
}
