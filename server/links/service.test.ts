import {
  createTestNetwork,
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestGuardian,
  createTestWearer,
  requestTestLink,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServer();

async function createPendingLink() {
  const wearer = await createTestWearer(server);
  const guardian = await createTestGuardian(server);
  const [wearerSocket, guardianSocket] = await Promise.all([
    wearer.connectSocket(),
    guardian.connectSocket(),
  ]);
  const link = await requestTestLink(wearer, guardian);
  return {
    wearer,
    guardian,
    wearerSocket,
    guardianSocket,
    link,
    path: `/links/${link.id}`,
  };
}

/** Approves all `pairs` at once, and returns the error codes. */
async function approveConcurrently(pairs) {
  const links = await Promise.all(
    pairs.map(([wearer, guardian]) => requestTestLink(wearer, guardian)),
  );
  const responses = await Promise.all(
    pairs.map(([wearer], index) =>
      wearer.sendRequest('PATCH', `/links/${links[index].id}`, {
        status: 'active',
      }),
    ),
  );
  return responses.flatMap(({body}) => body.error?.code ?? []);
}

function createUsers(userCount, createUser) {
  return Promise.all(Array.from({length: userCount}, () => createUser(server)));
}

test('shows the wearer a request, and the guardian the approval', async () => {
  const {wearer, guardian, wearerSocket, guardianSocket, link, path} =
    await createPendingLink();
  const pendingLink = await wearerSocket.waitForEvent('link:update');
  expect(pendingLink).toMatchObject({
    id: link.id,
    status: 'pending',
    guardian: {id: guardian.id},
    canSeeLocation: false,
    canSeeActivity: false,
    reachability: null,
  });
  expect((await wearer.get('/links')).items).toEqual([pendingLink]);

  await wearer.patch(path, {status: 'active', canSeeActivity: true});

  const activeLink = await guardianSocket.waitForEvent(
    'link:update',
    ({status}) => status === 'active',
  );
  expect(activeLink).toMatchObject({
    wearer: {id: wearer.id},
    canSeeLocation: false,
    canSeeActivity: true,
    reachability: null,
  });
  expect((await guardian.get('/links')).items).toEqual([activeLink]);
});

test.each(['declined', 'removed'])(
  'tells a pending guardian nothing about the wearer, also when %s, and lets them ask again',
  async status => {
    const {wearer, guardian, guardianSocket, link, path} =
      await createPendingLink();
    await wearer.uploadVest();
    await wearer.sendAlert();
    const responses = await Promise.all(
      ['/links', '/wearers', '/alerts', '/history', '/me/export'].map(
        listPath => guardian.get(listPath),
      ),
    );

    expect((await wearer.patch(path, {status})).status).toBe(status);

    await waitUntil(() => expect(guardianSocket.events).toHaveLength(2));
    expect(
      JSON.stringify([link, responses, guardianSocket.events]),
    ).not.toMatch(new RegExp(`Odette|${wearer.id}`));
    expect(await guardian.get('/me/export')).toMatchObject({
      links: [],
      endedLinks: [{id: link.id, status}],
    });
    await expectApiError(
      wearer.sendRequest('PATCH', path, {status: 'active'}),
      'not_found',
    );
    expect((await requestTestLink(wearer, guardian)).status).toBe('pending');
  },
);

test('refuses a second request while the link is pending or active', async () => {
  const {wearer, guardian, path} = await createPendingLink();
  const body = await wearer.get('/codes/current');

  await expectApiError(
    guardian.sendRequest('POST', '/links', body),
    'link_pending',
  );
  await wearer.patch(path, {status: 'active'});
  await expectApiError(
    guardian.sendRequest('POST', '/links', body),
    'link_active',
  );
  await expectApiError(
    wearer.sendRequest('PATCH', path, {status: 'declined'}),
    'conflict',
  );
});

test('voids the old code on regeneration, keeps the links, and reads a code as people type it', async () => {
  const {wearer} = await createTestNetwork(server);
  const guardian = await createTestGuardian(server);
  const oldCode = await wearer.get('/codes/current');

  const {code} = await wearer.post('/codes/regenerate');

  expect(code).toMatch(/^[A-Z2-9]{8}$/);
  await expectApiError(
    guardian.sendRequest('POST', '/links', oldCode),
    'code_not_found',
  );
  await guardian.post('/links', {
    code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
  });
  expect((await wearer.get('/links')).items).toHaveLength(2);
});

test('lets a guardian change nothing but leave, and a stranger nothing', async () => {
  const {guardian, path} = await createPendingLink();

  for (const body of [
    {status: 'active'},
    {canSeeLocation: true},
    {status: 'removed', canSeeActivity: true},
  ]) {
    await expectApiError(
      guardian.sendRequest('PATCH', path, body),
      'forbidden',
    );
  }
  for (const stranger of [
    await createTestWearer(server),
    await createTestGuardian(server),
  ]) {
    await expectApiError(
      stranger.sendRequest('PATCH', path, {status: 'removed'}),
      'not_found',
    );
  }
});

test.each(['wearer', 'guardian'])(
  'cuts access at once when the %s removes the link',
  async role => {
    const network = await createPendingLink();
    const {wearer, guardian, wearerSocket, guardianSocket, link, path} =
      network;
    await wearer.patch(path, {
      status: 'active',
      canSeeActivity: true,
      canSeeLocation: true,
    });
    await wearer.sendAlert();

    await network[role].patch(path, {status: 'removed'});

    for (const socket of [wearerSocket, guardianSocket]) {
      expect(await socket.waitForEvent('link:removed')).toEqual({
        linkId: link.id,
        wearerId: wearer.id,
      });
    }
    for (const listPath of ['/links', '/wearers', '/alerts', '/history']) {
      expect((await guardian.get(listPath)).items).toEqual([]);
    }
    await expectApiError(
      guardian.sendRequest('GET', `/wearers/${wearer.id}`),
      'not_found',
    );
    expect(await requestTestLink(wearer, guardian)).toMatchObject({
      canSeeActivity: false,
      canSeeLocation: false,
    });
  },
);

test('holds the limit of 10 guardians under concurrent approvals', async () => {
  const wearer = await createTestWearer(server);
  const guardians = await createUsers(13, createTestGuardian);

  expect(
    await approveConcurrently(guardians.map(guardian => [wearer, guardian])),
  ).toEqual(Array(3).fill('guardian_limit'));
});

test('holds the limit of 50 wearers under concurrent approvals', async () => {
  const guardian = await createTestGuardian(server);
  const wearers = await createUsers(53, createTestWearer);

  expect(
    await approveConcurrently(wearers.map(wearer => [wearer, guardian])),
  ).toEqual(Array(3).fill('wearer_limit'));
  expect((await guardian.get('/wearers')).items).toHaveLength(50);
});
