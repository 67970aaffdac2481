import {DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime} from '../../domain/time';
import {
  createTestNetwork,
  expectApiError,
  flushGuardianSocket,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {createTestWearer} from '../../test/support/server/testUsers';

const server = useTestServer();

async function countOutages(wearer) {
  return (await wearer.get('/history?type=disconnected')).items.length;
}

test('pairs, updates, replaces and forgets the one vest of a wearer', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(server);
  const vest = await wearer.uploadVest();
  expect(await wearer.get('/vests/current')).toEqual(vest);
  expect(await guardianSocket.waitForEvent('vest:update')).toEqual({
    wearerId: wearer.id,
    status: 'ok',
    vest,
  });

  expect(await wearer.uploadVest({batteryPct: null})).toEqual({
    ...vest,
    batteryPct: null,
  });
  expect((await wearer.uploadVest({serial: 'VL-0002'})).id).not.toBe(vest.id);
  expect(await wearer.sendRequest('DELETE', '/vests/current')).toMatchObject({
    status: 204,
    body: undefined,
  });

  await expectApiError(
    wearer.sendRequest('GET', '/vests/current'),
    'not_found',
  );
  await guardianSocket.waitForEvent(
    'vest:update',
    update => update.vest === null,
  );
});

test('shows every active guardian the wearer, the vest and the first status that applies', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);

  const vest = await wearer.uploadVest({faults: ['sensor', 'a,"b"}']});

  expect((await guardianSocket.waitForEvent('vest:update')).status).toBe(
    'vest_fault',
  );
  expect((await guardian.get('/wearers')).items).toEqual([
    {
      id: wearer.id,
      displayName: 'Odette Martin',
      phone: null,
      linkId: guardian.linkId,
      status: 'vest_fault',
      lastSeenAt: vest.lastSyncAt,
      vest,
      position: null,
      locationSharing: false,
      canSeeLocation: false,
      canSeeActivity: false,
    },
  ]);
  await wearer.sendAlert();
  expect((await guardian.get(`/wearers/${wearer.id}`)).status).toBe('alert');
});

test('reports a silent phone after 5 min, and sends one notice after 15 min', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
  const {lastSyncAt} = await wearer.uploadVest();

  await server.advanceTime(5 * MINUTE_MS);
  expect(await countOutages(wearer)).toBe(0);
  await server.advanceTime(1);
  await guardianSocket.waitForEvent(
    'vest:update',
    ({status}) => status === 'offline',
  );
  expect(guardianSocket.listPayloads('wearer:offline')).toEqual([]);
  await server.advanceTime(10 * MINUTE_MS);
  expect(await guardianSocket.waitForEvent('wearer:offline')).toMatchObject({
    wearer: {id: wearer.id},
    lastSeenAt: lastSyncAt,
  });
  await server.advanceTime(HOUR_MS);

  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(guardianSocket.events.map(({name}) => name)).toEqual([
    'vest:update',
    'vest:update',
    'wearer:offline',
  ]);
  expect(await countOutages(wearer)).toBe(1);
});

test('creates one event per outage while heartbeats continue with varying latency', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const getStatus = async () =>
    (await guardian.get(`/wearers/${wearer.id}`)).status;
  const lastSyncMs = Date.parse((await wearer.uploadVest()).lastSyncAt);
  await server.advanceTime(5 * MINUTE_MS + 1);

  await wearer.uploadVest({
    connection: 'disconnected',
    lastSyncAt: toIsoTime(lastSyncMs + 800),
  });
  expect(await getStatus()).toBe('offline');
  await server.advanceTime(MINUTE_MS);
  expect(await countOutages(wearer)).toBe(1);

  await wearer.uploadVest();
  expect(await getStatus()).toBe('ok');
  await server.advanceTime(6 * MINUTE_MS);
  expect(await countOutages(wearer)).toBe(2);
});

test('reports nothing for a disarmed vest', async () => {
  const wearer = await createTestWearer(server);
  await wearer.uploadVest();
  await wearer.uploadVest({armed: false});

  await server.advanceTime(DAY_MS);

  expect(await countOutages(wearer)).toBe(0);
});

test("after the server's own downtime, reports only the phones that stay silent", async () => {
  const activeWearer = await createTestWearer(server);
  const silentWearer = await createTestWearer(server);
  await Promise.all([activeWearer.uploadVest(), silentWearer.uploadVest()]);
  await server.stopServer();
  await server.advanceTime(HOUR_MS);
  await server.startServer();

  await server.advanceTime(MINUTE_MS);
  await activeWearer.uploadVest();
  await server.advanceTime(MINUTE_MS);

  expect(await countOutages(activeWearer)).toBe(0);
  expect(await countOutages(silentWearer)).toBe(1);
});
