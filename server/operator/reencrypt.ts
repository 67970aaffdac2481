import {and, eq, getTableColumns, getTableName, is, ne, sql} from 'drizzle-orm';
import {getTableConfig, PgTable, type PgColumn} from 'drizzle-orm/pg-core';
import type {ServerContext} from '../context';
import {
  decryptValue,
  encryptValue,
  getPrimaryKeyId,
  hashWithPrimaryKey,
  readKeyId,
} from '../crypto/keyring';
import {LOCK_NAMESPACES} from '../db/advisoryLocks';
import {ENCRYPTED_SQL_TYPE} from '../db/columns';
import {withConnection, withTransaction, type Connection} from '../db/pool';
import * as schema from '../db/schema';
import {OperatorError} from './operatorError';

const {accounts, credentials, encryptionKeys} = schema;

const BATCH_SIZE = 500;
const PROGRESS_INTERVAL_ROWS = 20 * BATCH_SIZE;

interface EncryptedColumn {
  propertyName: string;
  column: PgColumn;
}

interface StoredValue {
  /** The row's physical address, which is stable while the row is locked. */
  ctid: string;
  primaryKey: string[];
  ciphertext: Buffer;
}

function listEncryptedColumns(): EncryptedColumn[] {
  return Object.values(schema)
    .flatMap(value =>
      is(value, PgTable) ? Object.entries(getTableColumns<PgTable>(value)) : [],
    )
    .filter(([, column]) => column.getSQLType() === ENCRYPTED_SQL_TYPE)
    .map(([propertyName, column]) => ({propertyName, column}));
}

/**
 * Pages by primary key, which misses no row that a server updates meanwhile.
 */
function lockNextBatch(
  db: Connection,
  column: PgColumn,
  lastKey?: string[],
): Promise<StoredValue[]> {
  const {primaryKeys, columns} = getTableConfig(column.table);
  const keyColumns = sql.join(
    primaryKeys[0]?.columns ?? columns.filter(({primary}) => primary),
    sql`, `,
  );
  return db
    .select({
      ctid: sql<string>`ctid`,
      primaryKey: sql<string[]>`json_build_array(${keyColumns})`,
      ciphertext: sql<Buffer>`${column}`,
    })
    .from(column.table)
    .where(
      and(
        sql`${column} is not null`,
        lastKey && sql`(${keyColumns}) > ${lastKey}`,
      ),
    )
    .orderBy(keyColumns)
    .limit(BATCH_SIZE)
    .for('no key update');
}

async function rehashEmail(
  db: Connection,
  {primaryKey, ciphertext}: StoredValue,
): Promise<void> {
  const emailHash = hashWithPrimaryKey(decryptValue(ciphertext) as string);
  await db
    .update(credentials)
    .set({emailHash})
    .where(eq(credentials.userId, sql`${primaryKey}`));
}

async function rewriteValues(
  db: Connection,
  {propertyName, column}: EncryptedColumn,
  batch: StoredValue[],
): Promise<void> {
  const staleValues = batch.filter(
    ({ciphertext}) => readKeyId(ciphertext) !== getPrimaryKeyId(),
  );
  const ctids = sql.param(staleValues.map(({ctid}) => ctid));
  const ciphertexts = sql.param(
    staleValues.map(({ciphertext}) => encryptValue(decryptValue(ciphertext))),
  );
  await db
    .update(column.table)
    .set({
      [propertyName]: sql`(${ciphertexts}::bytea[])[array_position(${ctids}::tid[], ctid)]`,
    })
    .where(sql`ctid = any(${ctids}::tid[])`);
  if (column === accounts.email) {
    await Promise.all(staleValues.map(value => rehashEmail(db, value)));
  }
}

async function reencryptColumn(
  {pools}: ServerContext,
  target: EncryptedColumn,
): Promise<void> {
  const {propertyName, column} = target;
  let batch: StoredValue[] = [];
  let rowCount = 0;
  do {
    await withTransaction(pools.background, async db => {
      batch = await lockNextBatch(db, column, batch.at(-1)?.primaryKey);
      await rewriteValues(db, target, batch);
    });
    rowCount += batch.length;
    if (batch.length < BATCH_SIZE || rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      console.log(
        `${getTableName(column.table)}.${propertyName}: ${rowCount} rows`,
      );
    }
  } while (batch.length === BATCH_SIZE);
}

async function assertOldKeysUnused(db: Connection): Promise<void> {
  const oldKeys = await db
    .select({
      isUnused: sql<boolean>`pg_try_advisory_xact_lock(${LOCK_NAMESPACES.encryptionKey}, ${encryptionKeys.id})`,
    })
    .from(encryptionKeys)
    .where(ne(encryptionKeys.id, getPrimaryKeyId()));
  if (!oldKeys.every(({isUnused}) => isUnused)) {
    throw new OperatorError(
      'A server process still encrypts with another key. Restart each one with the new key first in DATA_ENCRYPTION_KEYS.',
    );
  }
}

/** Safe to run beside the servers, and to run again after an interruption. */
export async function reencryptDatabase(context: ServerContext): Promise<void> {
  const pool = context.pools.background;
  await withConnection(pool, assertOldKeysUnused);
  for (const target of listEncryptedColumns()) {
    await reencryptColumn(context, target);
  }
  await withTransaction(pool, async db => {
    await assertOldKeysUnused(db);
    await db
      .delete(encryptionKeys)
      .where(ne(encryptionKeys.id, getPrimaryKeyId()));
  });
  console.log(
    'Done. The other keys can now be removed from DATA_ENCRYPTION_KEYS; keep them for older backups.',
  );
}
