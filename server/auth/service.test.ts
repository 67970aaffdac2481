import {decodeJwt, UnsecuredJWT} from 'jose';
import {DAY_MS, SECOND_MS, toIsoTime} from '../../domain/time';
import {TERMS_VERSION} from '../../domain/user';
import {createApiClient} from '../../test/support/server/apiClient';
import {
  createTestNetwork,
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestGuardian,
  createTestWearer,
  signInTestUser,
  TEST_PASSWORD,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServer();

const postPublic = (path, body) =>
  createApiClient(server).sendRequest('POST', path, body);

test('signs up with normalized input, safe defaults and the version of the terms', async () => {
  const wearer = await createTestWearer(server, {
    email: ' Odette@Example.ORG ',
    displayName: ' 李 Odette ',
    phone: '0033 6 12 34 56 78',
  });

  const now = toIsoTime(server.clock.getTime());
  expect(wearer.user).toEqual({
    id: expect.any(String),
    email: 'odette@example.org',
    emailStatus: 'unavailable',
    displayName: '李 Odette',
    phone: '+33612345678',
    role: 'wearer',
    locationSharing: false,
    muteFaults: false,
    muteLowBattery: false,
    emergencyNote: null,
    language: 'en',
    timeZone: 'UTC',
    termsVersion: TERMS_VERSION,
    consentAt: now,
    createdAt: now,
  });
  expect(await wearer.get('/me')).toEqual(wearer.user);
  expect(decodeJwt(wearer.token)).toMatchObject({
    sub: wearer.id,
    role: 'wearer',
    exp: (server.clock.getTime() + 180 * DAY_MS) / SECOND_MS,
  });
  expect(
    await server.database.queryRows(
      'select password_hash from credentials where user_id = $1',
      [wearer.id],
    ),
  ).toEqual([{password_hash: expect.stringMatching(/^\$argon2id\$/)}]);
});

test('creates one account for concurrent sign-ups with one address', async () => {
  const body = {
    password: TEST_PASSWORD,
    displayName: 'Paul',
    role: 'guardian',
    consent: true,
  };

  const responses = await Promise.all(
    ['paul@example.org', 'PAUL@example.org'].map(email =>
      postPublic('/auth/signup', {...body, email}),
    ),
  );

  expect(
    responses.flatMap(response => response.body.error?.code ?? []),
  ).toEqual(['email_taken']);
});

test('gives the same answer for a wrong password and an unknown address', async () => {
  const {email} = await createTestWearer(server);

  const wrongPassword = await postPublic('/auth/login', {
    email,
    password: ` ${TEST_PASSWORD}`,
  });
  const unknownEmail = await postPublic('/auth/login', {
    email: 'nobody@example.org',
    password: TEST_PASSWORD,
  });

  await expectApiError(wrongPassword, 'invalid_credentials');
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('alerts every phone of a guardian but the one that signed out', async () => {
  const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
  const otherSockets = await Promise.all(
    [1, 2].map(async () =>
      (await signInTestUser(server, guardian)).connectSocket(),
    ),
  );

  expect((await guardian.sendRequest('POST', '/auth/logout')).status).toBe(204);
  await wearer.sendAlert();

  await Promise.all(
    otherSockets.map(socket => socket.waitForEvent('alert:sent')),
  );
  await waitUntil(() => expect(guardianSocket.socket.connected).toBe(false));
  expect(guardianSocket.events).toEqual([]);
  await expect(guardian.connectSocket()).rejects.toThrow('unauthenticated');
});

test('refuses a missing, malformed, unsigned or forged token, on sockets too', async () => {
  const [wearer, otherWearer] = [
    await createTestWearer(server),
    await createTestWearer(server),
  ];
  const unsignedToken = new UnsecuredJWT(decodeJwt(wearer.token)).encode();
  const forgedToken = wearer.token.replace(
    /[^.]+$/,
    otherWearer.token.split('.')[2],
  );

  for (const token of [undefined, {}, 'abc', unsignedToken, forgedToken]) {
    const client = createApiClient(server, {token});
    await expectApiError(client.sendRequest('GET', '/me'), 'unauthenticated');
    await expect(client.connectSocket()).rejects.toThrow('unauthenticated');
  }
});

test('ends a session after 180 days unless it is renewed, and keeps the previous token valid', async () => {
  const idleUser = await createTestGuardian(server);
  const {socket} = await idleUser.connectSocket();
  const activeUser = await createTestGuardian(server);
  await server.advanceTime(179 * DAY_MS);

  const renewedClient = createApiClient(
    server,
    await activeUser.post('/auth/refresh'),
  );
  expect((await activeUser.get('/me')).id).toBe(activeUser.id);
  await server.advanceTime(DAY_MS);

  expect((await renewedClient.get('/me')).id).toBe(activeUser.id);
  await expectApiError(idleUser.sendRequest('GET', '/me'), 'unauthenticated');
  await waitUntil(() => expect(socket.connected).toBe(false));
});

test('refers to the operator when the server has no mail server', async () => {
  const guardian = await createTestGuardian(server);

  expect(
    (await postPublic('/auth/reset-code', {email: guardian.email})).body,
  ).toEqual({delivery: 'operator'});
  await expectApiError(
    guardian.sendRequest('POST', '/me/email-code'),
    'email_unavailable',
  );
});
