import {expectApiError} from '../../test/support/server/jestSupport';
import {
  ROUTE_CONTRACT,
  UNKNOWN_ID,
  useRouteClients,
} from '../../test/support/server/routeContract';
import {TEST_PASSWORD} from '../../test/support/server/testUsers';

const {clients, callRoute} = useRouteClients();

/** An event is stored without these if they are invalid. */
const DISCARDED_EVENT_FIELDS = [
  'position',
  'lat',
  'lng',
  'accuracyM',
  'recordedAt',
  'dropHeightM',
];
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

/**
 * Yields each field's name, and `input` with that field replaced by `value`.
 */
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

test.each(ROUTE_CONTRACT.filter(({path}) => path.includes(':id')))(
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
    await expectApiError(callWithId(UNKNOWN_ID), 'not_found');
  },
);

describe.each(ROUTE_CONTRACT.filter(({input}) => input))('$name', route => {
  const callWithInput = input => callRoute(clients[route.access], route, input);

  test('names each invalid field', async () => {
    for (const [fieldName, input] of INVALID_VALUES.flatMap(value => [
      ...replaceEachField(route.input, value),
    ])) {
      const {status, body} = await callWithInput(input);
      const isDiscarded =
        route.path === '/events' && DISCARDED_EVENT_FIELDS.includes(fieldName);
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
    {email: 'someone@example.org', password: TEST_PASSWORD},
    headers,
  );

  expect(status).toBe(400);
});

test('names the Content-Type that a body needs', async () => {
  const {body} = await clients.public.sendRequest(
    'POST',
    '/auth/login',
    {},
    {'Content-Type': 'text/plain'},
  );

  expect(body.error.message).toBe(
    'body is required, with Content-Type: application/json',
  );
});
