import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../domain/time';
import {
  createTestNetwork,
  expectApiError,
  useCleanup,
} from '../test/support/server/jestSupport';
import {startDatabaseProxy} from '../test/support/server/loopbackServers';
import {createTestDatabase} from '../test/support/server/testDatabase';
import {startTestServer} from '../test/support/server/testServer';
import {TEST_PASSWORD} from '../test/support/server/testUsers';
import {waitUntil} from '../test/support/waitUntil';

const addCleanup = useCleanup();

async function startProxiedServer() {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer({database, databaseUrl: proxy.url});
  [database.dropDatabase, proxy.closeServer, server.closeServer].forEach(
    addCleanup,
  );
  return {server, proxy, ...(await createTestNetwork(server))};
}

test('answers 503 while the database is down, then recovers and sends the alert that became due', async () => {
  const {server, proxy, wearer, guardian, guardianSocket} =
    await startProxiedServer();
  const id = await wearer.uploadEvent();

  proxy.setAvailable(false);
  const reconnectingSocket = guardian.connectSocket({
    reconnection: true,
    reconnectionDelay: 20,
    reconnectionDelayMax: 20,
  });
  await server.advanceTime(MINUTE_MS);

  for (const request of [
    ['GET', '/health'],
    ['GET', '/me'],
    ['GET', '/wearers'],
    ['POST', `/alerts/${id}/send`],
    ['POST', '/auth/login', {email: wearer.email, password: TEST_PASSWORD}],
  ]) {
    await expectApiError(
      wearer.sendRequest(...request),
      'database_unavailable',
    );
  }
  await waitUntil(() =>
    expect(server.logLines.join()).toContain('Socket authentication failed'),
  );

  proxy.setAvailable(true);
  await server.clock.advanceTime(SECOND_MS);

  expect(await guardianSocket.waitForEvent('alert:sent')).toMatchObject({id});
  await guardianSocket.waitForEvent('sync:required');
  expect(await wearer.get('/health')).toEqual({status: 'ok'});
  (await reconnectingSocket).socket.close();
});

/**
 * Starts a cancel that waits for a row lock, runs `interrupt`, and returns the
 * response.
 */
async function interruptBlockedRequest({server, wearer}, interrupt) {
  const id = await wearer.uploadEvent();
  return server.database.withClient(async client => {
    await client.query('begin; select from alerts for update');
    const response = wearer.sendRequest('POST', `/alerts/${id}/cancel`);
    const blockedPid = await waitUntil(async () => {
      const {rows} = await client.query(
        'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rows[0].pid;
    });
    await interrupt(client, blockedPid);
    await client.query('commit');
    return response;
  });
}

test('answers 503 when a connection is terminated in a transaction, and serves the next request', async () => {
  const network = await startProxiedServer();

  const response = await interruptBlockedRequest(network, (client, pid) =>
    client.query('select pg_terminate_backend($1, 5000)', [pid]),
  );

  await expectApiError(response, 'database_unavailable');
  expect((await network.wearer.get('/alerts')).items).toMatchObject([
    {state: 'countdown'},
  ]);
});

test('finishes a request in progress before it stops', async () => {
  const network = await startProxiedServer();
  let stopping;

  const response = await interruptBlockedRequest(network, () => {
    stopping = network.server.stopServer();
  });

  await stopping;
  expect(response.body.state).toBe('cancelled');
});

test('fails the health check while an alert deadline is overdue', async () => {
  const {server, wearer} = await startProxiedServer();
  await wearer.uploadEvent();

  await server.database.withClient(async client => {
    await client.query('begin; select from alerts for update');
    await server.advanceTime(MINUTE_MS);
    expect((await wearer.sendRequest('GET', '/health')).status).toBe(503);
  });

  expect(await waitUntil(() => wearer.get('/health'))).toEqual({status: 'ok'});
});

test.each([
  [SECOND_MS, 1],
  [HOUR_MS, 0],
])(
  'after a database outage of %d ms, reports %d silent phones without a grace period',
  async (outageMs, expectedCount) => {
    const {server, proxy, wearer} = await startProxiedServer();
    const listOutages = async () =>
      (await wearer.get('/history?type=disconnected')).items;
    await wearer.uploadVest();
    await server.advanceTime(5 * MINUTE_MS);
    proxy.setAvailable(false);
    await server.advanceTime(outageMs);
    proxy.setAvailable(true);

    await server.advanceTime(SECOND_MS);
    expect(await listOutages()).toHaveLength(expectedCount);
    await server.advanceTime(2 * MINUTE_MS);
    expect(await listOutages()).toHaveLength(1);
  },
);

test("sends later alerts when another wearer's row cannot be decrypted", async () => {
  const {server, wearer, guardianSocket} = await startProxiedServer();
  const {wearer: corruptWearer} = await createTestNetwork(server);
  await corruptWearer.uploadEvent({type: 'sos'});
  await server.database.queryRows(
    "update users set display_name = 'corrupt' where id = $1",
    [corruptWearer.id],
  );
  const id = await wearer.uploadEvent();

  await server.advanceTime(5 * SECOND_MS);
  await server.advanceTime(25 * SECOND_MS);

  expect(await guardianSocket.waitForEvent('alert:sent')).toMatchObject({id});
});
