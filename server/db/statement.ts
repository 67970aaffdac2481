import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Connection} from './pool';

export type Placeholders<Values> = {[Name in keyof Values]: SQL<Values[Name]>};

/** The parameter of a statement that selects rows by id. */
export type IdPlaceholders = Placeholders<{ids: string[]}>;

interface PreparedQuery<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare: (name: string) => PreparedQuery<Result>;
}

function createPlaceholders<Values extends object>(
  values: Values,
): Placeholders<Values> {
  return Object.fromEntries(
    Object.keys(values).map(name => [name, sql`${sql.placeholder(name)}`]),
  ) as Placeholders<Values>;
}

/**
 * Defines a query that Drizzle builds, and PostgreSQL parses, once per
 * connection, so `Values` can have no optional key. Values reach the driver as
 * they are, without a column's encoder.
 */
export function defineStatement<Values extends object, Result>(
  name: string,
  buildQuery: (
    db: Connection,
    values: Placeholders<Values>,
  ) => PreparableQuery<Result>,
): (db: Connection, values: Values) => Promise<Result> {
  const queries = new WeakMap<Connection, PreparedQuery<Result>>();
  return (db, values) => {
    const query =
      queries.get(db) ??
      buildQuery(db, createPlaceholders(values)).prepare(name);
    queries.set(db, query);
    return query.execute(values as Record<string, unknown>);
  };
}

/**
 * Unlike `inArray`, binds one array, so the query text is the same for any
 * count.
 */
export function isAnyOf(column: SQLWrapper, values: SQL | string[]): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

export function addDuration(time: SQLWrapper, durationMs: number): SQL {
  return sql`${time}::timestamptz + ${durationMs} * interval '1 millisecond'`;
}
