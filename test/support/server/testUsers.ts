import {randomUUID} from 'node:crypto';
import {toIsoTime} from '../../../domain/time';
import {createApiClient} from './apiClient';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns an API client that also has the user's `id`, `email` and `user`. */
async function createTestUser(server, fields) {
  const {token, user} = await createApiClient(server).post('/auth/signup', {
    email: `${randomUUID()}@example.org`,
    password: TEST_PASSWORD,
    consent: true,
    ...fields,
  });
  return {
    ...createApiClient(server, {token}),
    id: user.id,
    email: user.email,
    user,
  };
}

export function createTestGuardian(server, fields = {}) {
  return createTestUser(server, {
    role: 'guardian',
    displayName: 'Claire Martin',
    ...fields,
  });
}

/** Returns a position recorded `ageMs` before the server clock's time. */
export function createTestPosition(server, {ageMs = 0, ...fields} = {}) {
  return {
    lat: 48.85661,
    lng: 2.35222,
    accuracyM: 12,
    recordedAt: toIsoTime(server.clock.getTime() - ageMs),
    ...fields,
  };
}

/**
 * Returns a fall, unless `fields` has another `type`, that occurred `ageMs`
 * ago.
 */
export function createTestEvent(server, {ageMs = 0, ...fields} = {}) {
  return {
    id: randomUUID(),
    type: 'fall',
    severity: 'critical',
    occurredAt: toIsoTime(server.clock.getTime() - ageMs),
    ...fields,
  };
}

export async function createTestWearer(server, fields = {}) {
  const wearer = await createTestUser(server, {
    role: 'wearer',
    displayName: 'Odette Martin',
    ...fields,
  });
  const getIsoTime = () => toIsoTime(server.clock.getTime());
  const uploadEvents = events =>
    wearer.post('/events', {events, clientSentAt: getIsoTime()});

  /** Returns the id of the event, which is also the id of its alert. */
  async function uploadEvent(eventFields = {}) {
    const event = createTestEvent(server, eventFields);
    await uploadEvents([event]);
    return event.id;
  }

  return {
    ...wearer,
    uploadEvents,
    uploadEvent,
    /** Uploads a fall, sends it without a countdown, and returns the alert. */
    sendAlert: async (eventFields = {}) =>
      wearer.post(`/alerts/${await uploadEvent(eventFields)}/send`),
    uploadAlertPosition: (alertId, position) =>
      wearer.put(`/alerts/${alertId}/position`, {
        position,
        clientSentAt: getIsoTime(),
      }),
    uploadFixes: positions =>
      wearer.post('/fixes', {
        fixes: positions.map(position => ({id: randomUUID(), ...position})),
        clientSentAt: getIsoTime(),
      }),
    /** Sends the heartbeat of an armed, healthy vest. */
    uploadVest: (vestFields = {}) =>
      wearer.post('/vests', {
        serial: 'VL-0001',
        model: 'Everyday',
        firmware: '1.0.0',
        armed: true,
        batteryPct: 80,
        cartridge: 'ok',
        faults: [],
        connection: 'connected',
        lastSyncAt: getIsoTime(),
        clientSentAt: getIsoTime(),
        ...vestFields,
      }),
  };
}

/** Returns the pending link. */
export async function requestTestLink(wearer, guardian) {
  return guardian.post('/links', await wearer.get('/codes/current'));
}

/** Returns the active link. */
export async function linkTestUsers(wearer, guardian, permissions = {}) {
  const {id} = await requestTestLink(wearer, guardian);
  return wearer.patch(`/links/${id}`, {status: 'active', ...permissions});
}

/** Returns a new active guardian of `wearer`, with its `linkId`. */
export async function addTestGuardian(
  server,
  wearer,
  {canSeeLocation = false, canSeeActivity = false, ...fields} = {},
) {
  const guardian = await createTestGuardian(server, fields);
  const link = await linkTestUsers(wearer, guardian, {
    canSeeLocation,
    canSeeActivity,
  });
  return {...guardian, linkId: link.id};
}

/** Returns a client with a new login session of `user`, as on another phone. */
export async function signInTestUser(
  server,
  {email},
  password = TEST_PASSWORD,
) {
  const {token} = await createApiClient(server).post('/auth/login', {
    email,
    password,
  });
  return createApiClient(server, {token});
}
