import {
  createTestNetwork,
  expectApiError,
  useTestServer,
  useTestServerWithChannels,
} from '../../test/support/server/jestSupport';
import {
  createPopulatedNetwork,
  PERSONAL_DATA,
} from '../../test/support/server/populatedNetwork';
import {
  createTestEvent,
  signInTestUser,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

describe('profile and tickets', () => {
  const server = useTestServer();

  test('updates the editable fields only, and tells the other side of each link', async () => {
    const {wearer, guardian, guardianSocket} = await createTestNetwork(server);
    const wearerSocket = await wearer.connectSocket();
    const update = {
      displayName: 'Mamie',
      phone: '+33612345678',
      muteFaults: true,
      emergencyNote: 'Door code 4711',
      language: 'de',
      timeZone: 'Europe/Berlin',
    };

    expect(
      await wearer.patch('/me', {
        ...update,
        role: 'guardian',
        email: 'other@example.org',
      }),
    ).toEqual({...wearer.user, ...update});
    expect(
      await wearer.patch('/me', {phone: null, emergencyNote: ' '}),
    ).toMatchObject({displayName: 'Mamie', phone: null, emergencyNote: null});
    expect(await guardian.patch('/me', {})).toEqual(guardian.user);
    await guardian.patch('/me', {displayName: 'Clara'});

    expect(await guardianSocket.waitForEvent('wearer:update')).toEqual({
      wearerId: wearer.id,
    });
    await wearerSocket.waitForEvent(
      'link:update',
      link => link.guardian.displayName === 'Clara',
    );
  });

  test("lists a user's own tickets, newest first", async () => {
    const {wearer, guardian} = await createTestNetwork(server);

    const firstTicket = await wearer.post('/tickets', {
      subject: 'First',
      message: 'Hello',
    });
    const secondTicket = await wearer.post('/tickets', {
      subject: 'Second',
      message: 'Hello',
      vestSerial: 'VL-0001',
    });

    expect(firstTicket).toMatchObject({
      subject: 'First',
      status: 'open',
      answer: null,
      vestSerial: null,
    });
    expect((await wearer.get('/tickets')).items).toEqual([
      secondTicket,
      firstTicket,
    ]);
    expect((await guardian.get('/tickets')).items).toEqual([]);
  });
});

describe('export', () => {
  const server = useTestServerWithChannels();

  test("holds all of the caller's data across pages, no secret, and no data of a followed wearer", async () => {
    const {wearer, guardian, position, resolvedAlert} =
      await createPopulatedNetwork(server);
    await Promise.all(
      [1, 2].map(() => wearer.uploadFixes(Array(500).fill(position))),
    );
    await Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        wearer.uploadEvents(
          Array.from({length: 100}, () =>
            createTestEvent(server, {type: 'armed'}),
          ),
        ),
      ),
    );

    const wearerExport = await wearer.get('/me/export');

    expect(wearerExport).toMatchObject({
      user: await wearer.get('/me'),
      ...(await wearer.get('/codes/current')),
      vest: await wearer.get('/vests/current'),
      links: [{id: guardian.linkId}],
      sessions: [{pushToken: {token: PERSONAL_DATA.pushToken}}],
      tickets: [{message: PERSONAL_DATA.message}],
      activityIntervals: [expect.anything()],
      alerts: [{position}, {position}],
    });
    expect(
      [wearerExport.fixes, wearerExport.events].map(rows => [
        rows.length,
        new Set(rows.map(({id}) => id)).size,
      ]),
    ).toEqual([
      [1002, 1002],
      [503, 503],
    ]);
    expect(JSON.stringify(wearerExport)).not.toContain('argon2');
    expect(await guardian.get('/me/export')).toMatchObject({
      alertReceipts: [{alertId: resolvedAlert.id}],
      vest: null,
      activityIntervals: [],
      events: [],
      alerts: [],
      fixes: [],
    });
  });
});

describe.each([
  ['wearer', 'guardian'],
  ['guardian', 'wearer'],
])('deletion of a %s', (role, otherRole) => {
  const server = useTestServerWithChannels();

  test('leaves the id in no table, ends the login, and removes the link', async () => {
    const network = await createPopulatedNetwork(server);
    const {[role]: user, [otherRole]: otherUser, wearer, guardian} = network;
    await Promise.all(
      [1, 2].map(() => wearer.uploadFixes(Array(500).fill(network.position))),
    );
    const [{socket}, otherSocket] = await Promise.all([
      user.connectSocket(),
      otherUser.connectSocket(),
    ]);
    expect(await server.database.dumpSql()).toContain(user.id);

    expect((await user.sendRequest('DELETE', '/me')).status).toBe(204);

    expect(await server.database.dumpSql()).not.toContain(user.id);
    await expect(signInTestUser(server, user)).rejects.toThrow(
      'invalid_credentials',
    );
    await expectApiError(user.sendRequest('GET', '/me'), 'unauthenticated');
    await waitUntil(() => expect(socket.connected).toBe(false));
    expect(await otherSocket.waitForEvent('link:removed')).toEqual({
      linkId: guardian.linkId,
      wearerId: wearer.id,
    });
    expect((await otherUser.get('/me/export')).links).toEqual([]);
  });
});
