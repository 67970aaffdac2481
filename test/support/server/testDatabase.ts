import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {promisify} from 'node:util';
import pg from 'pg';
import {
  createDatabase,
  dropDatabase,
  prepareDatabase,
  resolveDatabaseUrl,
} from '../../../dev/database';

/** Creates a throwaway database. Call `dropDatabase` when the test is over. */
export async function createTestDatabase({isMigrated = true} = {}) {
  const name = `vestline_test_${randomBytes(6).toString('hex')}`;
  const url = resolveDatabaseUrl(name);
  await (isMigrated ? prepareDatabase(url) : createDatabase(url));

  /** Runs `runQueries` on a new connection with the owner's rights. */
  async function withClient(runQueries) {
    const client = new pg.Client(url);
    await client.connect();
    try {
      return await runQueries(client);
    } finally {
      await client.end();
    }
  }

  return {
    name,
    url,
    withClient,
    queryRows: (text, values = []) =>
      withClient(async client => (await client.query(text, values)).rows),
    /** Returns the output of `pg_dump`. */
    dumpSql: async () =>
      (await promisify(execFile)('pg_dump', [url], {maxBuffer: Infinity}))
        .stdout,
    dropDatabase: () => dropDatabase(url),
  };
}
