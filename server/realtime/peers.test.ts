import {SECOND_MS} from '../../domain/time';
import {createApiClient} from '../../test/support/server/apiClient';
import {
  createTestNetwork,
  flushGuardianSocket,
  useTestServerWithChannels,
  useCleanup,
} from '../../test/support/server/jestSupport';
import {startTestServer} from '../../test/support/server/testServer';
import {
  addTestGuardian,
  createTestEvent,
  createTestWearer,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServerWithChannels();
const addCleanup = useCleanup();

async function startPeer() {
  const peer = await startTestServer({
    database: server.database,
    clock: server.clock,
  });
  addCleanup(peer.closeServer);
  return peer;
}

test("emits each change once to a socket on another server, and ends it at the session's revocation", async () => {
  const peer = await startPeer();
  const {wearer, guardian} = await createTestNetwork(server, {
    canSeeActivity: true,
  });
  const peerSocket = await createApiClient(peer, guardian).connectSocket();
  const events = Array.from({length: 100}, () =>
    createTestEvent(server, {type: 'armed'}),
  );

  await wearer.uploadEvents(events);
  await wearer.uploadEvent();
  await server.advanceTime(30 * SECOND_MS);
  await peer.runDueJobs();

  await flushGuardianSocket(server, guardian, peerSocket);
  expect(peerSocket.listPayloads('event:created')).toMatchObject(
    events.map(({id}) => ({id})),
  );
  expect(peerSocket.listPayloads('alert:sent')).toHaveLength(1);
  await guardian.post('/auth/logout');
  await waitUntil(() => expect(peerSocket.socket.connected).toBe(false));
});

test("tells the wearer how a guardian can be reached, across the guardian's servers", async () => {
  const peer = await startPeer();
  const wearer = await createTestWearer(server);
  const guardian = await addTestGuardian(server, wearer);
  const wearerSocket = await wearer.connectSocket();
  const expectReachabilityAfter = async (causeChange, reachability) => {
    wearerSocket.events.length = 0;
    const result = await causeChange();
    expect(await wearerSocket.waitForEvent('link:update')).toMatchObject({
      reachability,
    });
    expect((await wearer.get('/links')).items).toMatchObject([{reachability}]);
    return result;
  };
  expect((await wearer.get('/links')).items).toMatchObject([
    {reachability: 'none'},
  ]);

  await expectReachabilityAfter(
    () => server.smtp.confirmEmail(guardian),
    'email',
  );
  await expectReachabilityAfter(
    createApiClient(peer, guardian).connectSocket,
    'app',
  );
  const {socket} = await expectReachabilityAfter(guardian.connectSocket, 'app');
  await expectReachabilityAfter(() => socket.close(), 'app');
  await expectReachabilityAfter(peer.stopServer, 'email');
});

test('restores presence rows that a peer deleted', async () => {
  const {wearer} = await createTestNetwork(server);
  await server.runDueJobs();
  await server.database.queryRows('delete from presences');

  await server.runDueJobs();

  expect((await wearer.get('/links')).items).toMatchObject([
    {reachability: 'app'},
  ]);
});

test('keeps a change whose broadcast failed, and asks the phones to refetch', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(server);
  const {queryRows} = server.database;
  // The broadcast of a heartbeat reads this column; the heartbeat itself does
  // not.
  await queryRows('alter table users rename phone to renamed_phone');
  const vest = await wearer.uploadVest();
  await queryRows('alter table users rename renamed_phone to phone');

  await server.runDueJobs();

  expect(await guardianSocket.waitForEvent('sync:required')).toEqual({});
  expect(await wearer.get('/vests/current')).toEqual(vest);
});
