import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** No connection could be opened or used. */
export class DatabaseUnavailableError extends Error {}

export function throwUnavailable(cause: unknown): never {
  throw new DatabaseUnavailableError(
    'The database at DATABASE_URL is unavailable',
    {cause},
  );
}

/**
 * Connection exception, transaction rollback, insufficient resources, operator
 * intervention, read-only standby, idle transaction timeout, and a foreign key
 * whose row was deleted concurrently.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03|23503)/;

export function getSqlState(error: unknown): string | undefined {
  const {cause} = Object(error) as Partial<Error>;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/**
 * Whether the same operation can have a different result when it is retried.
 */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseUnavailableError;
  }
  // A query that fails without a SQLSTATE lost its connection or timed out.
  const sqlState = getSqlState(error);
  return !sqlState || TRANSIENT_SQLSTATE_PATTERN.test(sqlState);
}
