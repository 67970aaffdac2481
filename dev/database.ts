import {userInfo} from 'node:os';
import {sql, type SQL} from 'drizzle-orm';
import {getSqlState} from '../server/db/errors';
import {migrateDatabase} from '../server/db/migrate';
import {withDedicatedConnection} from '../server/db/pool';
import {describeFailure} from '../server/operator/describeFailure';
import {OperatorError} from '../server/operator/operatorError';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/vestline_dev';
/** Relative to the project's root, where npm runs every script. */
const MIGRATIONS_DIRECTORY = 'server/db/migrations';

const SQLSTATES = {
  unknownDatabase: '3D000',
  unknownLogin: '28000',
  insufficientPrivilege: '42501',
};

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/**
 * Returns DATABASE_URL, or the local server with the operating system's user
 * name. `databaseName` selects another database on the same server.
 */
export function resolveDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return databaseName ? replaceDatabaseName(url.href, databaseName) : url.href;
}

function suggestFix(error: unknown, databaseUrl: string): string {
  const login = decodeURIComponent(new URL(databaseUrl).username);
  switch (getSqlState(error)) {
    case SQLSTATES.unknownLogin:
      return `Create the login with: sudo -u postgres createuser --createdb --createrole --pwprompt ${login}`;
    case SQLSTATES.insufficientPrivilege:
      return `Let the login create its own database: sudo -u postgres psql -c 'ALTER ROLE "${login}" CREATEDB CREATEROLE'`;
    default:
      return 'Check that PostgreSQL is running, and that the login and its password are correct.';
  }
}

function toSetupError(error: unknown, databaseUrl: string): OperatorError {
  if (error instanceof OperatorError) {
    return error;
  }
  const lines = [
    describeFailure(error),
    suggestFix(error, databaseUrl),
    'To set the address: export DATABASE_URL=postgres://user:password@127.0.0.1:5432/vestline_dev',
  ];
  return new OperatorError(lines.join('\n'));
}

/**
 * Runs a statement about the database of `databaseUrl` from the maintenance
 * database.
 */
async function administerDatabase(
  databaseUrl: string,
  buildStatement: (name: SQL) => SQL,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withDedicatedConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    db => db.execute(buildStatement(sql`${sql.identifier(name)}`)),
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    name => sql`create database ${name} template template0 encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    name => sql`drop database if exists ${name} with (force)`,
  );
}

/**
 * Creates the database if it is missing, and migrates it. An error's message
 * gives the fix.
 */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY).catch(
      async (error: unknown) => {
        if (getSqlState(error) !== SQLSTATES.unknownDatabase) {
          throw error;
        }
        await createDatabase(databaseUrl);
        await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
      },
    );
  } catch (error) {
    throw toSetupError(error, databaseUrl);
  }
}
