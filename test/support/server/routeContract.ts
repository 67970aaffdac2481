import {randomUUID} from 'node:crypto';
import {createApiClient} from './apiClient';
import {createTestNetwork, useTestServer} from './jestSupport';
import {signInTestUser, TEST_PASSWORD} from './testUsers';

const TIME = '2027-03-01T10:00:00.000Z';
export const UNKNOWN_ID = '3f2b8c1e-5d4a-4e6f-8a7b-9c0d1e2f3a4b';
const position = {lat: 48, lng: 2, accuracyM: 5, recordedAt: TIME};
const credentials = {email: 'someone@example.org', password: TEST_PASSWORD};
const profile = {
  displayName: 'Name',
  phone: '+33612345678',
  language: 'fr',
  timeZone: 'Europe/Paris',
};

/** Each route, who may call it, and a valid body or query. */
export const ROUTE_CONTRACT = [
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
          id: UNKNOWN_ID,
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
    {fixes: [{id: UNKNOWN_ID, ...position}], clientSentAt: TIME},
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
    {wearerId: UNKNOWN_ID, type: 'fall', cursor: '1_1', limit: 1},
  ],
  ['GET /activity', 'user', {wearerId: UNKNOWN_ID}],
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

/**
 * Returns a client for each kind of access, and a function that calls a route
 * of the contract.
 */
export function useRouteClients() {
  const server = useTestServer();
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
    await Promise.all(
      revokedClients.map(client => client.post('/auth/logout')),
    );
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
      // A new id each time, so that an item is stored and not skipped as a
      // duplicate.
      const body =
        input &&
        Buffer.from(JSON.stringify(input).replace(UNKNOWN_ID, randomUUID()));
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

  return {clients, callRoute};
}
