import {DAY_MS, SECOND_MS, toIsoTime} from '../../domain/time';
import {useTestServer} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestPosition,
  createTestWearer,
} from '../../test/support/server/testUsers';

const server = useTestServer();

test('delivers an alert to a client that cannot upgrade from long polling', async () => {
  const wearer = await createTestWearer(server);
  const guardian = await addTestGuardian(server, wearer);
  const {socket, waitForEvent} = await guardian.connectSocket({
    transports: ['polling'],
  });

  const alert = await wearer.sendAlert();

  expect(await waitForEvent('alert:sent')).toEqual(alert);
  socket.close();
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts an alert action with an empty body of type %s',
  async contentType => {
    const wearer = await createTestWearer(server);
    const path = `/alerts/${await wearer.uploadEvent()}/send`;

    const {body} = await wearer.sendRequest('POST', path, undefined, {
      'Content-Type': contentType,
    });

    expect(body.state).toBe('sent');
  },
);

test.each([-3 * DAY_MS, 3 * DAY_MS])(
  'corrects the heartbeat and each position when the phone clock is off by %d ms',
  async offsetMs => {
    const phone = {
      ...server,
      clock: {getTime: () => server.clock.getTime() + offsetMs},
    };
    const wearer = await createTestWearer(phone);
    const guardian = await addTestGuardian(server, wearer, {
      canSeeLocation: true,
    });
    const position = createTestPosition(phone, {ageMs: 20 * SECOND_MS});
    const recordedAt = toIsoTime(server.clock.getTime() - 20 * SECOND_MS);

    const locatedAlert = await wearer.sendAlert({position});
    const updatedAlert = await wearer.uploadAlertPosition(
      await wearer.uploadEvent(),
      position,
    );
    await wearer.patch('/me', {locationSharing: true});
    await wearer.uploadFixes([position]);
    await wearer.uploadVest({lastSyncAt: position.recordedAt});

    expect([locatedAlert, updatedAlert]).toMatchObject([
      {position: {recordedAt}},
      {position: {recordedAt}},
    ]);
    expect(await guardian.get(`/wearers/${wearer.id}`)).toMatchObject({
      lastSeenAt: recordedAt,
      position: {recordedAt},
    });
  },
);
