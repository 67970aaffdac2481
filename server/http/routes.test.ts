import {readFileSync} from 'node:fs';
import {expectApiError} from '../../test/support/server/jestSupport';
import {
  ROUTE_CONTRACT,
  useRouteClients,
} from '../../test/support/server/routeContract';
import {ROUTES} from './routes';

const {clients, callRoute} = useRouteClients();

test('ROUTE_CONTRACT and docs/api.md list every route', () => {
  const routeNames = ROUTES.map(
    ({method, path}) => `${method.toUpperCase()} ${path}`,
  );
  const reference = readFileSync('docs/api.md', 'utf8');

  expect(ROUTE_CONTRACT.map(({name}) => name).sort()).toEqual(
    routeNames.sort(),
  );
  expect(routeNames.filter(name => !reference.includes(`\`${name}\``))).toEqual(
    [],
  );
});

test.each(ROUTE_CONTRACT.filter(({access}) => access !== 'public'))(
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
  ROUTE_CONTRACT.filter(
    ({access}) => access === 'wearer' || access === 'guardian',
  ),
)('$name refuses the wrong role', async route => {
  const client = route.access === 'wearer' ? clients.guardian : clients.wearer;

  await expectApiError(callRoute(client, route, route.input), 'forbidden');
});

test('answers an unknown route in JSON, with a request id', async () => {
  const response = await clients.public.sendRequest('GET', '/unknown');

  await expectApiError(response, 'not_found');
  expect(response.headers).toMatchObject({
    'x-request-id': expect.any(String),
    'cache-control': 'no-store',
  });
});
