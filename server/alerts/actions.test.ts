import {MINUTE_MS, SECOND_MS, toIsoTime} from '../../domain/time';
import {
  createTestNetwork,
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestPosition,
  createTestWearer,
} from '../../test/support/server/testUsers';

const server = useTestServer();
const HELPED = {outcome: 'helped'};

test('tells the wearer of each receipt and acknowledgement', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const wearerSocket = await wearer.connectSocket();
  const {id} = await wearer.sendAlert();
  const guardianFields = {
    guardianId: guardian.id,
    displayName: 'Claire Martin',
  };
  const deliveredAt = toIsoTime(server.clock.getTime());

  const deliveredAlert = await guardian.post(`/alerts/${id}/receipt`);
  await server.advanceTime(SECOND_MS);
  const acknowledgedAlert = await guardian.post(`/alerts/${id}/ack`);

  expect(deliveredAlert).toMatchObject({
    state: 'sent',
    acks: [],
    deliveries: [{...guardianFields, deliveredAt}],
  });
  expect(acknowledgedAlert).toMatchObject({
    state: 'acknowledged',
    acks: [{...guardianFields, ackAt: toIsoTime(server.clock.getTime())}],
    deliveries: deliveredAlert.deliveries,
  });
  expect(await wearerSocket.waitForEvent('alert:sent')).toMatchObject({id});
  expect(await wearerSocket.waitForEvent('alert:update')).toEqual(
    deliveredAlert,
  );
  expect(await wearerSocket.waitForEvent('alert:ack')).toEqual(
    acknowledgedAlert,
  );
});

test('returns the alert unchanged for a repeated or late action', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const {id} = await wearer.sendAlert();
  const acknowledgedAlert = await guardian.post(`/alerts/${id}/ack`);
  await server.advanceTime(SECOND_MS);
  expect(await guardian.post(`/alerts/${id}/ack`)).toEqual(acknowledgedAlert);
  expect(await guardian.post(`/alerts/${id}/receipt`)).toEqual(
    acknowledgedAlert,
  );
  expect(await wearer.post(`/alerts/${id}/send`)).toEqual(acknowledgedAlert);

  const resolvedAlert = await guardian.post(`/alerts/${id}/resolve`, HELPED);
  await server.advanceTime(SECOND_MS);

  for (const action of ['send', 'cancel', 'resolve']) {
    expect(
      await wearer.post(`/alerts/${id}/${action}`, {outcome: 'false_alarm'}),
    ).toEqual(resolvedAlert);
  }
  expect(
    await wearer.uploadAlertPosition(id, createTestPosition(server)),
  ).toEqual(resolvedAlert);
});

test('lets a guardian resolve only after acknowledging, and gives the others the all-clear', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
  const responder = await addTestGuardian(server, wearer, {
    displayName: 'Paul',
  });
  const {id} = await wearer.sendAlert();

  await responder.post(`/alerts/${id}/ack`);
  await expectApiError(
    guardian.sendRequest('POST', `/alerts/${id}/resolve`, HELPED),
    'forbidden',
  );
  await responder.post(`/alerts/${id}/resolve`, HELPED);

  expect((await guardianSocket.waitForEvent('alert:ack')).acks).toMatchObject([
    {displayName: 'Paul'},
  ]);
  expect(await guardianSocket.waitForEvent('alert:update')).toMatchObject({
    state: 'resolved',
    ...HELPED,
    resolvedBy: {id: responder.id, displayName: 'Paul'},
  });
  expect(await guardianSocket.waitForEvent('vest:update')).toEqual({
    wearerId: wearer.id,
    status: 'ok',
    vest: null,
  });
  expect((await guardian.get('/alerts')).items).toEqual([]);
});

test('resolves as a false alarm when the cancel arrives after the send', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(server);
  const {id} = await wearer.sendAlert();

  await wearer.post(`/alerts/${id}/cancel`);

  expect(await guardianSocket.waitForEvent('alert:update')).toMatchObject({
    state: 'resolved',
    outcome: 'false_alarm',
    resolvedBy: {id: wearer.id},
  });
});

test('shows a guardian only the alerts that were open while the link was active', async () => {
  const wearer = await createTestWearer(server);
  const earlierAlert = await wearer.sendAlert();
  const openAlert = await wearer.sendAlert();
  await wearer.post(`/alerts/${earlierAlert.id}/resolve`, HELPED);

  const guardian = await addTestGuardian(server, wearer);
  await wearer.post(`/alerts/${openAlert.id}/resolve`, HELPED);

  expect((await guardian.get(`/alerts/${openAlert.id}`)).state).toBe(
    'resolved',
  );
  expect((await guardian.get('/history')).items).toMatchObject([
    {id: openAlert.id},
  ]);
  await expectApiError(
    guardian.sendRequest('GET', `/alerts/${earlierAlert.id}`),
    'not_found',
  );
});

test('answers 404 to each action of a removed guardian or another wearer', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const stranger = await createTestWearer(server);
  const {id} = await wearer.sendAlert();
  await guardian.post(`/alerts/${id}/ack`);
  await wearer.patch(`/links/${guardian.linkId}`, {status: 'removed'});

  for (const [user, actions] of [
    [guardian, ['ack', 'receipt', 'resolve']],
    [stranger, ['send', 'cancel', 'resolve']],
  ]) {
    for (const action of actions) {
      await expectApiError(
        user.sendRequest('POST', `/alerts/${id}/${action}`, HELPED),
        'not_found',
      );
    }
  }
});

describe('position', () => {
  test('follows the alert, and ignores an older or repeated upload', async () => {
    const {wearer, guardianSocket} = await createTestNetwork(server);
    const {id} = await wearer.sendAlert();
    const position = createTestPosition(server, {ageMs: SECOND_MS});

    const alert = await wearer.uploadAlertPosition(id, position);

    expect(
      (await guardianSocket.waitForEvent('alert:update')).position,
    ).toEqual(position);
    expect(
      await wearer.uploadAlertPosition(
        id,
        createTestPosition(server, {lat: 1, ageMs: MINUTE_MS}),
      ),
    ).toEqual(alert);
    expect(
      await wearer.uploadAlertPosition(id, createTestPosition(server)),
    ).toEqual(alert);
  });

  test.each([{lat: 999}, {lat: 0, lng: 0}])(
    'is dropped when it is %j, and the alert is sent',
    async fields => {
      const wearer = await createTestWearer(server);

      expect(
        await wearer.sendAlert({position: createTestPosition(server, fields)}),
      ).toMatchObject({state: 'sent', position: null});
    },
  );

  test('falls back to the latest shared fix that was under 5 min old at the fall', async () => {
    const wearer = await createTestWearer(server);
    await wearer.patch('/me', {locationSharing: true});
    const fixes = [22, 21, 5].map(ageMinutes =>
      createTestPosition(server, {ageMs: ageMinutes * MINUTE_MS}),
    );
    await wearer.uploadFixes(fixes);

    expect((await wearer.sendAlert()).position).toBeNull();
    expect((await wearer.sendAlert({ageMs: 1})).position).toEqual(fixes[2]);
    expect((await wearer.sendAlert({ageMs: 20 * MINUTE_MS})).position).toEqual(
      fixes[1],
    );
  });

  test('needs canSeeLocation after the resolution, which also hides the emergency note', async () => {
    const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
    const permittedGuardian = await addTestGuardian(server, wearer, {
      canSeeLocation: true,
    });
    const permittedSocket = await permittedGuardian.connectSocket();
    const position = createTestPosition(server);
    await wearer.patch('/me', {emergencyNote: 'Door code 4711'});
    const {id} = await wearer.sendAlert({position});
    expect(await guardian.get(`/alerts/${id}`)).toMatchObject({
      position,
      emergencyNote: 'Door code 4711',
    });

    await wearer.post(`/alerts/${id}/resolve`, HELPED);

    const limitedAlert = await guardian.get(`/alerts/${id}`);
    expect(limitedAlert).toMatchObject({position: null, emergencyNote: null});
    expect(await guardianSocket.waitForEvent('alert:update')).toEqual(
      limitedAlert,
    );
    expect(await permittedGuardian.get(`/alerts/${id}`)).toEqual({
      ...limitedAlert,
      position,
    });
    expect(await permittedSocket.waitForEvent('alert:update')).toEqual({
      ...limitedAlert,
      position,
    });
  });
});
