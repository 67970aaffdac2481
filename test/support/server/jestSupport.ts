import {ERROR_STATUSES} from '../../../domain/api';
import {systemClock} from '../../../domain/clock';
import {
  createEmailChannel,
  createSmtpTransport,
} from '../../../server/notifications/emailChannel';
import {createRelayChannel} from '../../../server/notifications/relayChannel';
import {startRelayServer, startSmtpServer} from './loopbackServers';
import {startTestServer} from './testServer';
import {addTestGuardian, createTestWearer, requestTestLink} from './testUsers';

/** Returns a server that runs for the tests of the enclosing block. */
export function useTestServer(getOptions = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOptions()));
  });
  afterAll(() => server.closeServer());
  return server;
}

/**
 * Returns a wearer, an active guardian, and that guardian's connected socket.
 */
export async function createTestNetwork(server, guardianFields = {}) {
  const wearer = await createTestWearer(server);
  const guardian = await addTestGuardian(server, wearer, guardianFields);
  return {wearer, guardian, guardianSocket: await guardian.connectSocket()};
}

export async function expectApiError(
  pendingResponse,
  code,
  fields = undefined,
) {
  const {status, body} = await pendingResponse;
  expect({status, body}).toEqual({
    status: ERROR_STATUSES[code],
    body: {error: {code, message: expect.any(String), fields}},
  });
}

/**
 * Waits until `socket` has received all that the server has emitted to it, so
 * that a test can assert an absence. A socket delivers in order, so this causes
 * one more event, a link request, and waits for it.
 */
export async function flushGuardianSocket(server, guardian, socket) {
  const wearer = await createTestWearer(server);
  const link = await requestTestLink(wearer, guardian);
  await socket.waitForEvent('link:update', ({id}) => id === link.id);
  socket.events.splice(
    socket.events.findIndex(({payload}) => payload.id === link.id),
    1,
  );
}

export const TEST_RELAY_SECRET = 'test-relay-secret';

/** Like `useTestServer`, with a real `smtp` server and `relay` on loopback. */
export function useTestServerWithChannels() {
  const server = useTestServer(async () => {
    const [smtp, relay] = await Promise.all([
      startSmtpServer(),
      startRelayServer(),
    ]);
    Object.assign(server, {smtp, relay});
    const transport = createSmtpTransport(
      new URL(smtp.url),
      'Vestline <alerts@example.org>',
    );
    return {
      channels: {
        email: createEmailChannel(transport),
        relay: createRelayChannel(
          new URL(relay.url),
          TEST_RELAY_SECRET,
          systemClock,
        ),
      },
    };
  });
  afterAll(() =>
    Promise.all([server.smtp.closeServer(), server.relay.closeServer()]),
  );
  return server;
}

/**
 * Returns a function that registers a cleanup; they run after each test, last
 * first.
 */
export function useCleanup() {
  const cleanups = [];
  afterEach(async () => {
    for (const runCleanup of cleanups.splice(0).reverse()) {
      await runCleanup();
    }
  });
  return cleanup => cleanups.push(cleanup);
}
