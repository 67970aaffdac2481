import {sql, type SQL} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';
import type pg from 'pg';
import {withConnection} from './pool';

const BATCH_SIZE = 1000;

/**
 * Deletes one batch of the rows that match `condition`; returns whether more
 * can remain.
 */
export async function deleteBatch(
  pool: pg.Pool,
  table: PgTable,
  condition: SQL,
): Promise<boolean> {
  const {rowCount} = await withConnection(pool, db =>
    db
      .delete(table)
      .where(
        sql`ctid = any(array(select ctid from ${table} where ${condition} limit ${BATCH_SIZE}))`,
      ),
  );
  return rowCount === BATCH_SIZE;
}
