import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createApiClient} from '../../test/support/server/apiClient';
import {
  createTestNetwork,
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  signInTestUser,
  TEST_PASSWORD,
} from '../../test/support/server/testUsers';
import {ROUTES} from './routes';

const server = useTestServer();

const TIME = '2027-03-01T10:00:00.000Z';
const ID = '3f2b8c1e-5d4a-4e6f-8a7b-9c0d1e2f3a4b';
const position = {lat: 48, lng: 2, accuracyM: 5, recordedAt: TIME};
const credentials = {email: 'someone@example.org', password: TEST_PASSWORD};
const profile = {
  displayName: 'Name',
  phone: '+33612345678',
  language: 'fr',
  timeZone: 'Europe/Paris',
};

/** Each route, who may call it, and a valid body or query. */
const CONTRACT = [
  [
    'POST /auth/signup',
    'public',
    {...credentials, ...profile, role: 'wearer', consent: true},
  ],
  ['POST /auth/login', 'public', credentials],
  ['POST /auth/reset-code', 'public', {email: credentials.email}],
  [
    'POST /auth/reset-password',
    'public',
    {email: credentials.email, code: '123456', newPassword: TEST_PASSWORD},
  ],
  ['POST /auth/refresh', 'user'],
  ['POST /auth/logout', 'user'],
  ['GET /me', 'user'],
  [
    'PATCH /me',
    'user',
    {
      ...profile,
      locationSharing: true,
      muteFaults: true,
      muteLowBattery: true,
      emergencyNote: 'Note',
    },
  ],
  ['DELETE /me', 'user'],
  [
    'PUT /me/push-token',
    'user',
    {token: 'token', platform: 'ios', appVersion: '1'},
  ],
  [
    'POST /me/password',
    'user',
    {currentPassword: 'wrong password', newPassword: TEST_PASSWORD},
  ],
  ['POST /me/email-code', 'user'],
  ['POST /me/confirm-email', 'user', {code: '123456'}],
  ['GET /me/export', 'user'],
  [
    'POST /vests',
    'wearer',
    {
      serial: 'S',
      model: 'M',
      firmware: '1',
      armed: true,
      batteryPct: 50,
      cartridge: 'ok',
      faults: ['sensor'],
      connection: 'connected',
      lastSyncAt: TIME,
      clientSentAt: TIME,
    },
  ],
  ['GET /vests/current', 'wearer'],
  ['DELETE /vests/current', 'wearer'],
  [
    'POST /events',
    'wearer',
    {
      events: [
        {
          id: ID,
          type: 'fall',
          severity: 'info',
          occurredAt: TIME,
          detail: '',
          position,
          dropHeightM: 1,
          cancelledAt: undefined,
        },
      ],
      clientSentAt: TIME,
    },
  ],
  [
    'POST /fixes',
    'wearer',
    {fixes: [{id: ID, ...position}], clientSentAt: TIME},
  ],
  ['GET /alerts', 'user'],
  ['GET /alerts/:id', 'user'],
  ['PUT /alerts/:id/position', 'wearer', {position, clientSentAt: TIME}],
  ['POST /alerts/:id/cancel', 'wearer'],
  ['POST /alerts/:id/send', 'wearer'],
  ['POST /alerts/:id/ack', 'guardian'],
  ['POST /alerts/:id/receipt', 'guardian'],
  ['POST /alerts/:id/resolve', 'user', {outcome: 'helped'}],
  ['GET /codes/current', 'wearer'],
  ['POST /codes/regenerate', 'wearer'],
  ['POST /links', 'guardian', {code: 'AAAAAAAA'}],
  ['GET /links', 'user'],
  [
    'PATCH /links/:id',
    'user',
    {status: 'active', canSeeLocation: true, canSeeActivity: true},
  ],
  ['GET /wearers', 'guardian'],
  ['GET /wearers/:id', 'guardian'],
  [
    'GET /history',
    'user',
    {wearerId: ID, type: 'fall', cursor: '1_1', limit: 1},
  ],
  ['GET /activity', 'user', {wearerId: ID}],
  [
    'POST /tickets',
    'user',
    {
      subject: 'S',
      message: 'M',
      vestSerial: 'V',
      platform: 'ios',
      appVersion: '1',
    },
  ],
  ['GET /tickets', 'user'],
].map(([name, access, input]) => {
  const [method, path] = name.split(' ');
  return {name, method, path, access, input};
});

/** No field accepts these. */
const INVALID_VALUES = ['a\0b', {toString: 1}];
/** Some fields accept these. */
const EXTREME_VALUES = [
  null,
  true,
  -1,
  1.5,
  1e308,
  5e-324,
  '',
  '\ud800',
  "'; --",
  'x'.repeat(5000),
  [[{constructor: 1, toString: 1}]],
  '1000-01-01T00:00Z',
  '9999-12-31T23:59:59-23:59',
];

/** Yields each field's name, and `input` with that field replaced by `value`. */
function* replaceEachField(input, value) {
  for (const [key, child] of Object.entries(input)) {
    const replaceChild = newChild =>
      Object.assign(Array.isArray(input) ? [] : {}, input, {[key]: newChild});
    yield [Array.isArray(input) ? '' : key, replaceChild(value)];
    for (const [name, newChild] of typeof child === 'object'
      ? replaceEachField(child, value)
      : []) {
      yield [name, replaceChild(newChild)];
    }
  }
}

const clients = {};
const resourceIds = {};

beforeAll(async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  await wearer.patch('/me', {locationSharing: true});
  Object.assign(resourceIds, {
    alerts: await wearer.uploadEvent(),
    links: guardian.linkId,
    wearers: wearer.id,
  });
  const revokedClients = await Promise.all(
    [wearer, guardian].map(user => signInTestUser(server, user)),
  );
  await Promise.all(revokedClients.map(client => client.post('/auth/logout')));
  Object.assign(clients, {
    public: createApiClient(server),
    user: wearer,
    wearer,
    guardian,
    revokedClients,
  });
});

function callRoute(
  client,
  {method, path},
  input,
  id = resourceIds[path.split('/')[1]],
) {
  const url = path.replace(':id', id);
  if (method !== 'GET') {
    // A new id each time, so that an item is stored and not skipped as a duplicate.
    const body =
      input && Buffer.from(JSON.stringify(input).replace(ID, randomUUID()));
    return client.sendRequest(
      method,
      url,
      Buffer.isBuffer(input) ? input : body,
    );
  }
  const entries = Object.entries(input ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return client.sendRequest(method, `${url}?${new URLSearchParams(entries)}`);
}

test('CONTRACT and docs/api.md list every route', () => {
  const routeNames = ROUTES.map(
    ({method, path}) => `${method.toUpperCase()} ${path}`,
  );
  const reference = readFileSync('docs/api.md', 'utf8');

  expect(CONTRACT.map(({name}) => name).sort()).toEqual(routeNames.sort());
  expect(routeNames.filter(name => !reference.includes(`\`${name}\``))).toEqual(
    [],
  );
});

test.each(CONTRACT.filter(({access}) => access !== 'public'))(
  '$name refuses a missing or revoked token',
  async route => {
    for (const client of [clients.public, ...clients.revokedClients]) {
      await expectApiError(
        callRoute(client, route, route.input),
        'unauthenticated',
      );
      await expectApiError(callRoute(client, route), 'unauthenticated');
    }
  },
);

test.each(
  CONTRACT.filter(({access}) => access === 'wearer' || access === 'guardian'),
)('$name refuses the wrong role', async route => {
  const client = route.access === 'wearer' ? clients.guardian : clients.wearer;

  await expectApiError(callRoute(client, route, route.input), 'forbidden');
});

test.each(CONTRACT.filter(({path}) => path.includes(':id')))(
  '$name names a malformed id',
  async route => {
    const callWithId = id =>
      callRoute(clients[route.access], route, route.input, id);

    await expectApiError(callWithId('123'), 'invalid_input', {
      id: 'invalid_id',
    });
    await expectApiError(callWithId('%00'), 'invalid_input', {
      id: expect.any(String),
    });
    await expectApiError(callWithId('%E0%A4'), 'invalid_input');
    await expectApiError(callWithId(ID), 'not_found');
  },
);

describe.each(CONTRACT.filter(({input}) => input))('$name', route => {
  const callWithInput = input => callRoute(clients[route.access], route, input);

  test('names each invalid field', async () => {
    for (const [fieldName, input] of INVALID_VALUES.flatMap(value => [
      ...replaceEachField(route.input, value),
    ])) {
      const {status, body} = await callWithInput(input);
      const isDiscarded =
        route.path === '/events' &&
        ['position', 'dropHeightM', ...Object.keys(position)].includes(
          fieldName,
        );
      const message = expect.stringContaining(fieldName);

      expect(body.results?.[0] ?? {status, ...body.error}).toMatchObject(
        isDiscarded
          ? {status: 'created'}
          : {status: body.results ? 'rejected' : 400, message},
      );
    }
  });

  test('answers no extreme value with a server error', async () => {
    for (const [, input] of EXTREME_VALUES.flatMap(value => [
      ...replaceEachField(route.input, value),
    ])) {
      const {status} = await callWithInput(input);

      expect({input, isServerError: status >= 500}).toEqual({
        input,
        isServerError: false,
      });
    }
  });

  if (route.method !== 'GET') {
    test('refuses a body that is missing, malformed, deeply nested or too large', async () => {
      const nestedArray = '['.repeat(100_000) + ']'.repeat(100_000);
      const nestedFields = Object.keys(route.input).map(
        name => `{"${name}":${nestedArray}}`,
      );

      for (const text of [
        '',
        '{',
        'null',
        '[]',
        '"text"',
        nestedArray,
        ...nestedFields,
      ]) {
        expect((await callWithInput(Buffer.from(text))).body.error.code).toBe(
          'invalid_input',
        );
      }
      await expectApiError(
        callWithInput({padding: 'x'.repeat(256 * 1024)}),
        'body_too_large',
      );
    });
  }
});

test.each([
  {'Content-Encoding': 'gzip'},
  {'Content-Encoding': 'unknown'},
  {'Content-Type': 'text/plain'},
  {'Content-Type': 'application/json; charset=latin1'},
])('refuses a body with %j', async headers => {
  const {status} = await clients.public.sendRequest(
    'POST',
    '/auth/login',
    credentials,
    headers,
  );

  expect(status).toBe(400);
});

test('answers an unknown route in JSON, with a request id', async () => {
  const response = await clients.public.sendRequest('GET', '/unknown');

  await expectApiError(response, 'not_found');
  expect(response.headers).toMatchObject({
    'x-request-id': expect.any(String),
    'cache-control': 'no-store',
  });
});
