import {toIsoTime} from '../../domain/time';
import {createApiClient} from '../../test/support/server/apiClient';
import {
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestGuardian,
  createTestWearer,
  TEST_PASSWORD,
} from '../../test/support/server/testUsers';

const server = useTestServer();

function repeatConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({length: requestCount}, (_value, index) => sendRequest(index)),
  );
}

const countStatus = (responses, expectedStatus) =>
  responses.filter(({status}) => status === expectedStatus).length;

async function expectRateLimited(pendingResponse) {
  await expectApiError(pendingResponse, 'rate_limited');
  expect(
    Number((await pendingResponse).headers['retry-after']),
  ).toBeGreaterThan(0);
}

test('allows 20 failed sign-ins per account and network, across a restart, and locks out no other address', async () => {
  const {email} = await createTestWearer(server);
  const signIn = (address, password) =>
    createApiClient(server, {address}).sendRequest('POST', '/auth/login', {
      email,
      password,
    });

  const responses = await repeatConcurrently(25, index =>
    signIn(`2001:db8::${index}`, 'wrong password'),
  );
  await server.restartServer();

  expect([countStatus(responses, 401), countStatus(responses, 429)]).toEqual([
    20, 5,
  ]);
  await expectRateLimited(signIn('[2001:db8::ffff]:4711', TEST_PASSWORD));
  // Only the entry that the trusted proxy appended counts.
  await expectRateLimited(signIn('192.0.2.1, 2001:db8::1', TEST_PASSWORD));
  expect((await signIn('192.0.2.1', TEST_PASSWORD)).status).toBe(200);
});

test('lets 100 people behind one address sign up and sign in at once', async () => {
  const client = createApiClient(server, {address: '192.0.2.2'});

  const responses = await repeatConcurrently(100, async index => {
    const body = {
      email: `resident${index}@example.org`,
      password: TEST_PASSWORD,
    };
    await client.post('/auth/signup', {
      ...body,
      displayName: 'Resident',
      role: 'wearer',
      consent: true,
    });
    return client.sendRequest('POST', '/auth/login', body);
  });

  expect(countStatus(responses, 200)).toBe(100);
}, 90_000);

test('refuses even the right wearer code after 10 wrong ones', async () => {
  const guardian = await createTestGuardian(server);
  const wearer = await createTestWearer(server);

  const responses = await repeatConcurrently(10, () =>
    guardian.sendRequest('POST', '/links', {code: 'AAAAAAAA'}),
  );

  expect(countStatus(responses, 404)).toBe(10);
  await expectRateLimited(
    guardian.sendRequest('POST', '/links', await wearer.get('/codes/current')),
  );
});

test('accepts a fall after other events have exhausted their limit', async () => {
  const wearer = await createTestWearer(server);
  const uploadEmptyBatch = () =>
    wearer.sendRequest('POST', '/events', {
      events: [],
      clientSentAt: toIsoTime(0),
    });
  for (let index = 0; index < 60; index += 1) {
    await repeatConcurrently(50, uploadEmptyBatch);
  }
  await expectRateLimited(uploadEmptyBatch());

  expect((await wearer.sendAlert()).state).toBe('sent');
  expect((await wearer.uploadVest()).armed).toBe(true);
}, 90_000);
