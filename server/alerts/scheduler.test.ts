import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIsoTime,
} from '../../domain/time';
import {
  createTestNetwork,
  flushGuardianSocket,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestPosition,
} from '../../test/support/server/testUsers';

const server = useTestServer();

async function advanceMinutes(minuteCount) {
  for (let index = 0; index < minuteCount; index += 1) {
    await server.advanceTime(MINUTE_MS);
  }
}

async function listRepeatCounts({guardian, guardianSocket}) {
  await flushGuardianSocket(server, guardian, guardianSocket);
  return guardianSocket
    .listPayloads('alert:sent')
    .map(({repeatCount}) => repeatCount);
}

test('repeats every minute for 10 min, then every 5 min, and stops after a day', async () => {
  const network = await createTestNetwork(server);
  await network.wearer.sendAlert();

  await advanceMinutes(14);
  expect(await listRepeatCounts(network)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
  await advanceMinutes(1);
  expect(await listRepeatCounts(network)).toHaveLength(12);
  await server.advanceTime(DAY_MS);
  await server.advanceTime(DAY_MS);

  expect(await listRepeatCounts(network)).toHaveLength(13);
});

test('repeats to a guardian approved meanwhile, and not to one removed meanwhile', async () => {
  const network = await createTestNetwork(server);
  const {wearer} = network;
  await wearer.sendAlert();
  await wearer.patch(`/links/${network.guardian.linkId}`, {status: 'removed'});
  const guardian = await addTestGuardian(server, wearer);
  const guardianSocket = await guardian.connectSocket();

  await advanceMinutes(1);

  expect(await listRepeatCounts({guardian, guardianSocket})).toEqual([1]);
  expect(await listRepeatCounts(network)).toEqual([0]);
});

test('stops repeats at the first acknowledgement, reminds once after 15 min, and ends the override after 24 h', async () => {
  const network = await createTestNetwork(server);
  const {wearer, guardian, guardianSocket} = network;
  const responder = await addTestGuardian(server, wearer);
  const position = createTestPosition(server);
  await wearer.patch('/me', {emergencyNote: 'Door code 4711'});
  const {id} = await wearer.sendAlert({position});
  await responder.post(`/alerts/${id}/ack`);

  await server.advanceTime(15 * MINUTE_MS - 1);
  expect(await listRepeatCounts(network)).toEqual([0]);
  await server.advanceTime(1);
  expect(
    await guardianSocket.waitForEvent(
      'alert:sent',
      alert => alert.repeatCount === 1,
    ),
  ).toMatchObject({
    state: 'acknowledged',
    remindedAt: toIsoTime(server.clock.getTime()),
  });
  await server.advanceTime(DAY_MS - 15 * MINUTE_MS - 1);
  expect((await guardian.get(`/alerts/${id}`)).position).toEqual(position);
  await server.advanceTime(1);

  const alert = await guardian.get(`/alerts/${id}`);
  expect(alert).toMatchObject({
    state: 'acknowledged',
    position: null,
    emergencyNote: null,
  });
  expect(await guardianSocket.waitForEvent('alert:update')).toEqual(alert);
  expect(await listRepeatCounts(network)).toEqual([0, 1]);
});

test('stops repeats at the resolution', async () => {
  const network = await createTestNetwork(server);
  const {id} = await network.wearer.sendAlert();

  await network.wearer.post(`/alerts/${id}/resolve`, {outcome: 'helped'});
  await server.advanceTime(HOUR_MS);

  expect(await listRepeatCounts(network)).toEqual([0]);
});

test.each([false, true])(
  'sends a test alert at once, with no repeat or override, and closes it after 10 min (acknowledged: %s)',
  async isAcknowledged => {
    const network = await createTestNetwork(server);
    const {wearer, guardian, guardianSocket} = network;
    await wearer.patch('/me', {emergencyNote: 'Door code 4711'});

    const id = await wearer.uploadEvent({
      type: 'test',
      position: createTestPosition(server),
    });

    expect(await guardianSocket.waitForEvent('alert:sent')).toMatchObject({
      type: 'test',
      position: null,
      emergencyNote: null,
    });
    expect((await guardian.get(`/wearers/${wearer.id}`)).status).toBe('ok');
    if (isAcknowledged) {
      await guardian.post(`/alerts/${id}/ack`);
    }
    await server.advanceTime(10 * MINUTE_MS - 1);
    expect((await guardian.get('/alerts')).items).toHaveLength(1);
    await server.advanceTime(1);
    expect(await guardian.get(`/alerts/${id}`)).toMatchObject({
      state: 'resolved',
      outcome: null,
      resolvedBy: null,
    });
    expect(await listRepeatCounts(network)).toEqual([0]);
  },
);

test('announces, once, an alert that another process committed before it crashed', async () => {
  const network = await createTestNetwork(server);
  const id = await network.wearer.uploadEvent();
  await server.database.queryRows(
    "update alerts set state = 'sent', sent_at = $2, announced_at = $2 where id = $1",
    [id, toIsoTime(server.clock.getTime())],
  );

  await server.advanceTime(SECOND_MS);
  await server.advanceTime(SECOND_MS);

  expect(await listRepeatCounts(network)).toEqual([0]);
});
