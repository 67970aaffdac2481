import {createHmac} from 'node:crypto';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {
  createTestNetwork,
  TEST_RELAY_SECRET,
  useTestServerWithChannels,
} from '../../test/support/server/jestSupport';
import {createTestPosition} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServerWithChannels();

async function createConfirmedNetwork(guardianFields = {}) {
  const network = await createTestNetwork(server, guardianFields);
  await server.smtp.confirmEmail(network.guardian);
  return {
    ...network,
    takeMessage: () => server.smtp.takeMessage(network.guardian.email),
  };
}

function listOutboxRows(guardian) {
  return server.database.queryRows(
    'select due_at from outbox where link_id = $1',
    [guardian.linkId],
  );
}

function waitForEmptyOutbox(guardian) {
  return waitUntil(async () =>
    expect(await listOutboxRows(guardian)).toEqual([]),
  );
}

/**
 * Waits until the guardian's one failed notification is scheduled `delayMs`
 * ahead.
 */
function waitForRetryDelay(guardian, delayMs) {
  return waitUntil(async () =>
    expect(await listOutboxRows(guardian)).toEqual([
      {due_at: new Date(server.clock.getTime() + delayMs)},
    ]),
  );
}

test('keeps a name with markup and a line break as text, by e-mail and relay', async () => {
  const displayName = '<b>Eve</b>\r\nBcc: spy@example.org';
  const {wearer, guardian, takeMessage} = await createConfirmedNetwork({
    phone: '+33612345678',
  });
  await wearer.patch('/me', {displayName, emergencyNote: 'Door code 4711'});
  await guardian.put('/me/push-token', {
    token: 'token-1',
    platform: 'ios',
    appVersion: '1.0.0',
  });

  const {id} = await wearer.sendAlert({position: createTestPosition(server)});

  const message = await takeMessage();
  expect(message).toMatchObject({
    recipients: [guardian.email],
    subject: '<b>Eve</b> Bcc: spy@example.org has had a fall',
    from: {address: 'alerts@example.org'},
  });
  expect([message.html, message.bcc]).toEqual([undefined, undefined]);
  expect(message.text).toContain('48.85661, 2.35222');
  expect(message.text).not.toContain('4711');
  const [{headers, rawBody, body}] = await server.relay.waitForKinds(guardian, [
    'alert_sent',
  ]);
  expect(headers['x-vestline-signature']).toBe(
    `sha256=${createHmac('sha256', TEST_RELAY_SECRET).update(rawBody).digest('hex')}`,
  );
  expect(body).toEqual({
    id: expect.any(String),
    kind: 'alert_sent',
    attemptedAt: expect.any(String),
    recipient: {
      id: guardian.id,
      phone: '+33612345678',
      language: 'en',
      timeZone: 'UTC',
      pushTokens: [{token: 'token-1', platform: 'ios'}],
    },
    alert: await guardian.get(`/alerts/${id}`),
  });
  expect(body.alert.wearer.displayName).toBe(displayName);
});

test.each([
  [
    'en',
    'America/New_York',
    'Odette Martin has had a fall',
    /28 February.*18:30/,
  ],
  ['fr', 'Europe/Paris', 'Odette Martin a fait une chute', /1 mars.*00:30/],
  ['de', 'Asia/Tokyo', 'Odette Martin ist gestürzt', /1\. März.*08:30/],
])(
  'writes in %s with the time in %s',
  async (language, timeZone, expectedSubject, expectedTime) => {
    const {wearer, takeMessage} = await createConfirmedNetwork({
      language,
      timeZone,
    });

    await wearer.sendAlert({
      occurredAt: '2027-02-28T23:30:00Z',
      position: createTestPosition(server),
    });

    const {subject, text} = await takeMessage();
    expect(subject).toBe(expectedSubject);
    expect(text).toMatch(expectedTime);
    expect(text).toContain('48.85661');
  },
);

test('e-mails the alert, its first position, one follow-up and the all-clear; the relay also gets each repeat', async () => {
  const {wearer, guardian} = await createConfirmedNetwork();
  const {id} = await wearer.sendAlert();
  const steps = [
    () => wearer.uploadAlertPosition(id, createTestPosition(server)),
    () => wearer.uploadAlertPosition(id, createTestPosition(server, {lat: 1})),
    ...[4, 1, 1].map(
      minuteCount => () => server.advanceTime(minuteCount * MINUTE_MS),
    ),
    () => wearer.post(`/alerts/${id}/cancel`),
  ];

  for (const runStep of steps) {
    await waitForEmptyOutbox(guardian);
    await runStep();
  }

  await waitForEmptyOutbox(guardian);
  expect(
    server.smtp.listMessages(guardian.email).map(({subject}) => subject),
  ).toEqual([
    'Odette Martin has had a fall',
    'Location found: Odette Martin has had a fall',
    'Nobody has answered yet: Odette Martin has had a fall',
    'All clear: the alert for Odette Martin is over',
  ]);
  await server.relay.waitForKinds(guardian, [
    'alert_sent',
    'alert_position',
    ...Array(3).fill('alert_repeated'),
    'alert_resolved',
  ]);
});

test('e-mails no unconfirmed address, and relays no push token of a phone that signed out', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  await guardian.put('/me/push-token', {
    token: 'token-2',
    platform: 'android',
    appVersion: '1.0.0',
  });
  await guardian.post('/auth/logout');

  await wearer.sendAlert();

  await waitForEmptyOutbox(guardian);
  expect(server.relay.listRequests(guardian)).toMatchObject([
    {body: {recipient: {pushTokens: []}}},
  ]);
  expect(server.smtp.attemptedAddresses).not.toContain(guardian.email);
});

test('labels a test alert and its end as a test', async () => {
  const {wearer, takeMessage} = await createConfirmedNetwork();

  await wearer.uploadEvent({type: 'test'});
  expect((await takeMessage()).subject).toBe(
    '[Test] Odette Martin sent a test alert',
  );
  await server.advanceTime(10 * MINUTE_MS);
  expect((await takeMessage()).subject).toBe(
    '[Test] The test alert from Odette Martin has ended',
  );
});

test('sends a notice when an armed wearer has been offline for 15 min', async () => {
  const {wearer, guardian, takeMessage} = await createConfirmedNetwork();
  const {lastSyncAt} = await wearer.uploadVest();

  await server.advanceTime(15 * MINUTE_MS);

  expect((await takeMessage()).subject).toBe('Odette Martin is offline');
  const [{body}] = await server.relay.waitForKinds(guardian, [
    'wearer_offline',
  ]);
  expect(body).toMatchObject({wearer: {id: wearer.id}, lastSeenAt: lastSyncAt});
});

test.each([500, 307])(
  'retries status %d with backoff and the same id, across a restart',
  async status => {
    const {wearer, guardian} = await createTestNetwork(server);
    server.relay.statuses.set(guardian.id, status);
    await wearer.sendAlert();
    await waitForRetryDelay(guardian, 4 * SECOND_MS);
    await server.advanceTime(4 * SECOND_MS);
    await waitForRetryDelay(guardian, 8 * SECOND_MS);

    server.relay.statuses.delete(guardian.id);
    await server.restartServer();
    await server.advanceTime(8 * SECOND_MS);

    await waitForEmptyOutbox(guardian);
    const requests = server.relay.listRequests(guardian);
    expect(requests).toMatchObject(
      Array(3).fill({path: '/relay', body: {id: requests[0].body.id}}),
    );
  },
);

test('does not retry to a guardian who was removed meanwhile', async () => {
  const {wearer, guardian} = await createConfirmedNetwork();
  server.smtp.behaviors.set(guardian.email, 'reject');
  await wearer.sendAlert();
  await waitForRetryDelay(guardian, 4 * SECOND_MS);

  server.smtp.behaviors.delete(guardian.email);
  await wearer.patch(`/links/${guardian.linkId}`, {status: 'removed'});
  await server.advanceTime(4 * SECOND_MS);

  await waitForEmptyOutbox(guardian);
  expect(server.smtp.listMessages(guardian.email)).toEqual([]);
});

test('delays no other channel or recipient while an SMTP exchange hangs, and does not duplicate it', async () => {
  const {wearer, guardian, guardianSocket} = await createConfirmedNetwork();
  const otherNetwork = await createConfirmedNetwork();
  const {behaviors, attemptedAddresses} = server.smtp;
  const listAttempts = () =>
    attemptedAddresses.filter(address => address === guardian.email);
  attemptedAddresses.length = 0;
  behaviors.set(guardian.email, 'hang');
  await wearer.sendAlert();
  await waitUntil(() => expect(listAttempts()).toHaveLength(1));

  await server.advanceTime(30 * SECOND_MS);
  await otherNetwork.wearer.sendAlert();

  await guardianSocket.waitForEvent('alert:sent');
  await server.relay.waitForKinds(guardian, ['alert_sent']);
  expect((await otherNetwork.takeMessage()).subject).toBe(
    'Odette Martin has had a fall',
  );
  expect(listAttempts()).toHaveLength(1);
});
