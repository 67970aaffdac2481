import {waitUntil} from '../waitUntil';
import {createApiClient} from './apiClient';
import {
  addTestGuardian,
  createTestPosition,
  createTestWearer,
  TEST_PASSWORD,
} from './testUsers';

/** Values that must never be stored or logged in clear. */
export const PERSONAL_DATA = {
  wearerEmail: 'odette.quillon@example.org',
  wearerName: 'Odette Quillon',
  wearerPhone: '+33612345678',
  guardianEmail: 'basile.verdier@example.org',
  guardianName: 'Basile Verdier',
  guardianPhone: '+4915112345678',
  password: TEST_PASSWORD,
  lat: 47.3219876,
  lng: 5.0412345,
  emergencyNote: 'Key under the geranium',
  pushToken: 'push-token-of-basile',
  subject: 'The buckle is stiff',
  message: 'My fingers cannot open it',
};

export async function listTableNames(database) {
  const rows = await database.queryRows(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(({tablename}) => tablename);
}

async function listEmptyTables(database) {
  const tableNames = await listTableNames(database);
  return database.queryRows(
    tableNames
      .map(name => `select '${name}' where not exists (select from ${name})`)
      .join(' union all '),
  );
}

/**
 * Fills every table through the API. `server` needs its `smtp` and `database`.
 */
export async function createPopulatedNetwork(server) {
  const {
    wearerEmail,
    wearerName,
    wearerPhone,
    guardianEmail,
    guardianName,
    guardianPhone,
    lat,
    lng,
    emergencyNote,
    pushToken,
    subject,
    message,
  } = PERSONAL_DATA;
  const wearer = await createTestWearer(server, {
    email: wearerEmail,
    displayName: wearerName,
    phone: wearerPhone,
  });
  const guardian = await addTestGuardian(server, wearer, {
    email: guardianEmail,
    displayName: guardianName,
    phone: guardianPhone,
    canSeeLocation: true,
    canSeeActivity: true,
  });
  const guardianSocket = await guardian.connectSocket();
  await server.smtp.confirmEmail(guardian);
  // The refused e-mail stays in the outbox, and its error names the address.
  server.smtp.behaviors.set(guardianEmail, 'reject');
  for (const user of [wearer, guardian]) {
    await user.put('/me/push-token', {
      token: pushToken,
      platform: 'ios',
      appVersion: '1.0.0',
    });
    await user.post('/tickets', {subject, message, vestSerial: 'VL-0001'});
    await createApiClient(server).post('/auth/reset-code', {email: user.email});
  }

  const position = createTestPosition(server, {lat, lng});
  await wearer.patch('/me', {locationSharing: true, emergencyNote});
  await wearer.uploadVest();
  await wearer.uploadFixes([position, position]);
  await wearer.uploadEvent({type: 'armed', position});
  const resolvedAlert = await wearer.sendAlert({position});
  await guardian.post(`/alerts/${resolvedAlert.id}/ack`);
  await guardian.post(`/alerts/${resolvedAlert.id}/resolve`, {
    outcome: 'helped',
  });
  const activeAlert = await wearer.sendAlert({position});

  await waitUntil(async () =>
    expect(await listEmptyTables(server.database)).toEqual([]),
  );
  return {
    wearer,
    guardian,
    guardianSocket,
    position,
    resolvedAlert,
    activeAlert,
  };
}
