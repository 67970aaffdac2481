import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIsoTime,
} from '../../domain/time';
import {
  createTestNetwork,
  expectApiError,
  flushGuardianSocket,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestEvent,
  createTestPosition,
  createTestWearer,
} from '../../test/support/server/testUsers';

const server = useTestServer();
const ALL_PERMISSIONS = {canSeeLocation: true, canSeeActivity: true};

afterEach(() => expect(server.logLines).toEqual([]));

test('sends a fall after 30 s with no further request from the phone', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
  const position = createTestPosition(server);
  const id = await wearer.uploadEvent({position});

  await server.advanceTime(30 * SECOND_MS - 1);
  expect((await wearer.get('/alerts')).items).toMatchObject([
    {id, state: 'countdown', deliveries: []},
  ]);
  await server.clock.advanceTime(1);

  const now = toIsoTime(server.clock.getTime());
  const alert = await guardianSocket.waitForEvent('alert:sent');
  expect(alert).toEqual({
    id,
    type: 'fall',
    state: 'sent',
    wearer: {id: wearer.id, displayName: 'Odette Martin', phone: null},
    occurredAt: position.recordedAt,
    countdownEndsAt: now,
    sentAt: now,
    remindedAt: null,
    resolvedAt: null,
    resolvedBy: null,
    outcome: null,
    position,
    emergencyNote: null,
    harnessRisk: false,
    dropHeightM: null,
    repeatCount: 0,
    acks: [],
    deliveries: [
      {
        guardianId: guardian.id,
        displayName: 'Claire Martin',
        deliveredAt: null,
      },
    ],
  });
  expect(await guardian.get('/alerts')).toEqual({items: [alert]});
});

test('shows a countdown to no guardian', async () => {
  const {wearer, guardian} = await createTestNetwork(server, ALL_PERMISSIONS);
  const id = await wearer.uploadEvent();

  expect((await guardian.get('/alerts')).items).toEqual([]);
  expect((await guardian.get('/history')).items).toEqual([]);
  await expectApiError(
    guardian.sendRequest('GET', `/alerts/${id}`),
    'not_found',
  );
  await expectApiError(
    guardian.sendRequest('POST', `/alerts/${id}/ack`),
    'not_found',
  );
});

test('notifies nobody of a fall cancelled at 10 s, and drops its position', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(
    server,
    ALL_PERMISSIONS,
  );
  const id = await wearer.uploadEvent({position: createTestPosition(server)});
  await server.advanceTime(10 * SECOND_MS);

  const alert = await wearer.post(`/alerts/${id}/cancel`);
  await server.advanceTime(MINUTE_MS);

  expect(alert).toMatchObject({state: 'cancelled', position: null});
  expect(await wearer.post(`/alerts/${id}/cancel`)).toEqual(alert);
  expect(await wearer.post(`/alerts/${id}/send`)).toEqual(alert);
  expect(
    await wearer.uploadAlertPosition(id, createTestPosition(server)),
  ).toEqual(alert);
  await expectApiError(
    wearer.sendRequest('POST', `/alerts/${id}/resolve`, {outcome: 'helped'}),
    'conflict',
  );
  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(guardianSocket.events).toEqual([]);
  expect((await guardian.get('/history')).items).toMatchObject([
    {id, alertState: 'cancelled', position: null},
  ]);
});

test('stores a late fall that was cancelled while queued as cancelled', async () => {
  const wearer = await createTestWearer(server);
  const position = createTestPosition(server);

  const id = await wearer.uploadEvent({
    ageMs: HOUR_MS,
    position,
    cancelledAt: position.recordedAt,
  });

  expect(await wearer.get(`/alerts/${id}`)).toMatchObject({
    state: 'cancelled',
    sentAt: null,
    position: null,
  });
});

test('cancels a stored fall when its retry carries cancelledAt', async () => {
  const wearer = await createTestWearer(server);
  const event = createTestEvent(server);
  await wearer.uploadEvents([event]);

  const {results} = await wearer.uploadEvents([
    {...event, cancelledAt: event.occurredAt},
  ]);

  expect(results).toEqual([{id: event.id, status: 'duplicate'}]);
  expect((await wearer.get(`/alerts/${event.id}`)).state).toBe('cancelled');
});

test.each([31 * SECOND_MS, 400 * DAY_MS])(
  'sends a fall that is %d ms late at once, with its real time',
  async ageMs => {
    const {wearer, guardianSocket} = await createTestNetwork(server);

    await wearer.uploadEvent({ageMs});

    expect(await guardianSocket.waitForEvent('alert:sent')).toMatchObject({
      occurredAt: toIsoTime(server.clock.getTime() - ageMs),
    });
  },
);

test('meets a deadline that is nearer than the scheduler interval', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(server);
  await server.runDueJobs();
  await wearer.uploadEvent({ageMs: 30 * SECOND_MS - 200});

  await server.clock.advanceTime(200);

  const alert = await guardianSocket.waitForEvent('alert:sent');
  expect(alert.sentAt).toBe(alert.countdownEndsAt);
});

test.each([-3 * DAY_MS, 3 * DAY_MS])(
  'keeps the countdown when the phone clock is off by %d ms',
  async offsetMs => {
    const wearer = await createTestWearer(server);
    const nowMs = server.clock.getTime();
    const event = createTestEvent(server, {ageMs: 10 * SECOND_MS - offsetMs});

    await wearer.post('/events', {
      events: [event],
      clientSentAt: toIsoTime(nowMs + offsetMs),
    });

    expect(await wearer.get(`/alerts/${event.id}`)).toMatchObject({
      state: 'countdown',
      countdownEndsAt: toIsoTime(nowMs + 20 * SECOND_MS),
    });
  },
);

test('sends an SOS after 5 s', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  await wearer.uploadEvent({type: 'sos'});

  await server.advanceTime(5 * SECOND_MS - 1);
  expect((await guardian.get('/alerts')).items).toEqual([]);
  await server.advanceTime(1);

  expect((await guardian.get('/alerts')).items).toMatchObject([
    {type: 'sos', state: 'sent'},
  ]);
});

test('announces each alert once under concurrent and repeated sends', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
  const ids = [await wearer.uploadEvent(), await wearer.uploadEvent()];
  const requestedIds = [...ids, ...ids, ...ids];

  const alerts = await Promise.all(
    requestedIds.map(id => wearer.post(`/alerts/${id}/send`)),
  );
  await server.advanceTime(40 * SECOND_MS);

  expect(alerts).toMatchObject(requestedIds.map(id => ({id, state: 'sent'})));
  expect(await wearer.post(`/alerts/${ids[0]}/send`)).toEqual(alerts[0]);
  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(
    guardianSocket
      .listPayloads('alert:sent')
      .map(({id}) => id)
      .sort(),
  ).toEqual(ids.sort());
});

test('checks the caller of each request in a set of sends', async () => {
  const [wearer, stranger, signedOutWearer] = await Promise.all(
    [1, 2, 3].map(() => createTestWearer(server)),
  );
  const [sentId, unsentId, strangerAlertId, signedOutAlertId] =
    await Promise.all(
      [wearer, wearer, stranger, signedOutWearer].map(user =>
        user.uploadEvent(),
      ),
    );
  await signedOutWearer.post('/auth/logout');
  const requestSend = (user, id) =>
    user.sendRequest('POST', `/alerts/${id}/send`);

  const responses = await Promise.all([
    requestSend(wearer, randomUUID()),
    requestSend(wearer, sentId),
    requestSend(stranger, strangerAlertId),
    requestSend(stranger, sentId),
    requestSend(stranger, unsentId),
    requestSend(signedOutWearer, signedOutAlertId),
  ]);

  expect(responses.map(({status}) => status)).toEqual([
    404, 200, 200, 404, 404, 401,
  ]);
  expect((await wearer.get(`/alerts/${unsentId}`)).state).toBe('countdown');
});

test('sends an alert whose deadline passed while the server was stopped', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const id = await wearer.uploadEvent();

  await server.stopServer();
  await server.advanceTime(MINUTE_MS);
  await server.startServer();

  expect((await guardian.get('/alerts')).items).toMatchObject([
    {id, state: 'sent', repeatCount: 0},
  ]);
});

test('reports the drop height and harness risk of a fall on the height model', async () => {
  const wearer = await createTestWearer(server);
  await wearer.uploadVest({model: 'Height Pro', armed: false});

  expect(await wearer.sendAlert({dropHeightM: 3.4})).toMatchObject({
    harnessRisk: true,
    dropHeightM: 3.4,
  });
  expect(await wearer.sendAlert()).toMatchObject({
    harnessRisk: true,
    dropHeightM: null,
  });
  expect(await wearer.sendAlert({type: 'sos'})).toMatchObject({
    harnessRisk: false,
  });
});
