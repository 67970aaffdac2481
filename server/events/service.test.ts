import {toIsoTime} from '../../domain/time';
import {
  createTestNetwork,
  flushGuardianSocket,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestEvent,
  createTestPosition,
  createTestWearer,
} from '../../test/support/server/testUsers';

const server = useTestServer();
const LOW_BATTERY = {
  type: 'low_battery',
  severity: 'warning',
  detail: 'battery_low',
};

test('answers each item of a batch, so an invalid one blocks no fall', async () => {
  const wearer = await createTestWearer(server);
  const invalidEvent = createTestEvent(server, {type: 'unknown'});
  const fall = createTestEvent(server);

  const {results} = await wearer.uploadEvents([invalidEvent, null, fall, fall]);

  expect(results).toEqual([
    {
      id: invalidEvent.id,
      status: 'rejected',
      message: expect.stringContaining('type'),
    },
    {id: '', status: 'rejected', message: expect.any(String)},
    {id: fall.id, status: 'created'},
    {id: fall.id, status: 'duplicate'},
  ]);
});

test('stores one event and one alert for concurrent retries', async () => {
  const wearer = await createTestWearer(server);
  const fall = createTestEvent(server);

  const responses = await Promise.all(
    [1, 2, 3].map(() => wearer.uploadEvents([fall])),
  );

  expect(responses.map(({results}) => results[0].status).sort()).toEqual([
    'created',
    'duplicate',
    'duplicate',
  ]);
  expect((await wearer.get('/history')).items).toHaveLength(1);
  expect((await wearer.get('/alerts')).items).toHaveLength(1);
});

test("rejects the id of another wearer's event, and leaves that event alone", async () => {
  const wearer = await createTestWearer(server);
  const stranger = await createTestWearer(server);
  const fall = createTestEvent(server);
  await wearer.uploadEvents([fall]);

  const {results} = await stranger.uploadEvents([
    {...fall, cancelledAt: fall.occurredAt},
  ]);

  expect(results).toMatchObject([{status: 'rejected'}]);
  expect((await wearer.get(`/alerts/${fall.id}`)).state).toBe('countdown');
});

test('clamps converted times to the present and to the epoch', async () => {
  const wearer = await createTestWearer(server);
  const [earliest, latest] = ['1000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];

  await wearer.post('/events', {
    events: [createTestEvent(server, {occurredAt: latest})],
    clientSentAt: earliest,
  });
  await wearer.post('/events', {
    events: [createTestEvent(server, {occurredAt: earliest})],
    clientSentAt: latest,
  });

  expect((await wearer.get('/history')).items).toMatchObject([
    {createdAt: toIsoTime(server.clock.getTime()), alertState: 'countdown'},
    {createdAt: toIsoTime(0), alertState: 'sent'},
  ]);
});

test.each([
  {canSeeLocation: false, locationSharing: true, hasPosition: false},
  {canSeeLocation: true, locationSharing: false, hasPosition: false},
  {canSeeLocation: true, locationSharing: true, hasPosition: true},
])(
  'emits the same event that the history shows: %j',
  async ({canSeeLocation, locationSharing, hasPosition}) => {
    const {wearer, guardian, guardianSocket} = await createTestNetwork(server, {
      canSeeActivity: true,
      canSeeLocation,
    });
    await wearer.patch('/me', {locationSharing});
    const position = createTestPosition(server);

    const id = await wearer.uploadEvent({...LOW_BATTERY, position});

    const expectedEvent = {
      id,
      wearerId: wearer.id,
      ...LOW_BATTERY,
      position: hasPosition ? position : null,
      alertState: null,
      createdAt: position.recordedAt,
    };
    expect(await guardianSocket.waitForEvent('event:created')).toEqual(
      expectedEvent,
    );
    expect((await guardian.get('/history')).items).toEqual([expectedEvent]);
  },
);

test('emits no event to a guardian without canSeeActivity', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server, {
    canSeeLocation: true,
  });

  await wearer.uploadEvent(LOW_BATTERY);

  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(guardianSocket.events).toEqual([]);
});
