import {execFileSync} from 'node:child_process';
import {createApiClient} from '../support/server/apiClient';
import {useDeployment} from '../support/server/deployment';
import {
  createPopulatedNetwork,
  PERSONAL_DATA,
} from '../support/server/populatedNetwork';
import {createTestDatabase} from '../support/server/testDatabase';
import {TEST_ENCRYPTION_KEY} from '../../dev/serverProcess';
import {
  createTestWearer,
  signInTestUser,
  TEST_PASSWORD,
} from '../support/server/testUsers';
import {waitUntil} from '../support/waitUntil';

const deployment = useDeployment();
const {startProcess, runAdmin, addCleanup} = deployment;

/** Returns every record of both users, without what a restart changes. */
function exportRecords(server, {wearer, guardian}) {
  return Promise.all(
    [wearer, guardian].map(async user => {
      const client = createApiClient(server, user);
      const {exportedAt, links, ...records} = await client.get('/me/export');
      return {
        ...records,
        links: links.map(({reachability, ...link}) => link),
        wearers: user === guardian && (await client.get('/wearers')),
      };
    }),
  );
}

test('stores and logs no personal data in clear', async () => {
  const server = await startProcess();
  const {wearer} = await createPopulatedNetwork(server);
  const {wearerEmail: email, wearerName, password} = PERSONAL_DATA;
  await wearer.sendRequest('GET', `/alerts/${email}?email=${email}`);
  await wearer.sendRequest(
    'POST',
    '/auth/login',
    Buffer.from(`{"password": "${password}", ${email}`),
  );
  await deployment.database.queryRows(
    'alter table events add check (false) not valid',
  );
  await expect(wearer.uploadEvent({detail: wearerName})).rejects.toThrow(
    'internal_error',
  );
  await waitUntil(() =>
    expect(server.getOutput()).toContain('Notification failed'),
  );

  const dump = await deployment.database.dumpSql();
  const {output} = await server.stopServer();

  for (const value of [
    ...Object.values(PERSONAL_DATA).map(String),
    wearer.token,
    '2001:db8:',
  ]) {
    expect(dump).not.toContain(value);
    // pg_dump writes bytea in hexadecimal.
    expect(dump).not.toContain(Buffer.from(value).toString('hex'));
    expect(output).not.toContain(value);
  }
  expect(output).not.toContain(wearer.id);
  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({
      requestId: expect.any(String),
      method: 'POST',
      route: '/events',
      status: 500,
    }),
  );
});

test('keeps sign-in and every record after a dump is restored into a new database', async () => {
  const server = await startProcess();
  const network = await createPopulatedNetwork(server);
  const expectedRecords = await exportRecords(server, network);
  const newDatabase = await createTestDatabase({isMigrated: false});
  addCleanup(newDatabase.dropDatabase);

  const input = execFileSync('pg_dump', [
    '--format=custom',
    deployment.database.url,
  ]);
  execFileSync(
    'pg_restore',
    [
      '--no-owner',
      '--no-acl',
      '--single-transaction',
      `--dbname=${newDatabase.url}`,
    ],
    {input},
  );

  const restoredServer = await startProcess({DATABASE_URL: newDatabase.url});
  expect(await exportRecords(restoredServer, network)).toEqual(expectedRecords);
  await signInTestUser(restoredServer, network.wearer);
});

test('keeps sign-in and every record after a key rotation and the removal of the old key', async () => {
  const newKey = Buffer.alloc(32, 2).toString('base64');
  const bothKeys = {
    DATA_ENCRYPTION_KEYS: `${newKey},${TEST_ENCRYPTION_KEY.toString('base64')}`,
  };
  const oldServer = await startProcess();
  const network = await createPopulatedNetwork(oldServer);
  const {email, uploadFixes} = network.wearer;
  await Promise.all(
    [1, 2].map(() => uploadFixes(Array(500).fill(network.position))),
  );
  const expectedRecords = await exportRecords(oldServer, network);

  expect(await runAdmin(['reencrypt'], bothKeys)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('still encrypts with another key'),
  });
  await oldServer.stopServer();
  await expect(startProcess({DATA_ENCRYPTION_KEYS: newKey})).rejects.toThrow(
    'DATA_ENCRYPTION_KEYS lacks a key',
  );
  const rotatingServer = await startProcess(bothKeys);
  await expect(createTestWearer(rotatingServer, {email})).rejects.toThrow(
    'email_taken',
  );
  expect(await runAdmin(['reencrypt'], bothKeys)).toEqual({
    exitCode: 0,
    output: expect.stringContaining('fixes.position: 1002 rows'),
  });

  const newServer = await startProcess({DATA_ENCRYPTION_KEYS: newKey});
  expect(await exportRecords(newServer, network)).toEqual(expectedRecords);
  await signInTestUser(newServer, network.guardian);
  await createApiClient(newServer).post('/auth/reset-password', {
    email,
    code: await deployment.smtp.takeCode(email),
    newPassword: TEST_PASSWORD,
  });
});
