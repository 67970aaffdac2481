import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {LOCK_NAMESPACES} from './advisoryLocks';
import {withDedicatedConnection} from './pool';
import {ensureRestrictedRole, grantTablePrivileges} from './restrictedRole';

/** Applies the pending migrations. Concurrent callers run one at a time. */
export function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  return withDedicatedConnection(databaseUrl, async db => {
    // Closing the connection releases the lock.
    await db.execute(
      sql`select pg_advisory_lock(${LOCK_NAMESPACES.migration}, 0)`,
    );
    await ensureRestrictedRole(db);
    await migrate(db, {migrationsFolder: migrationsDirectory});
    await grantTablePrivileges(db);
  });
}
