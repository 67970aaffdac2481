import {ERROR_STATUSES} from '../../../domain/api';
import {startTestServer} from './testServer';
import {addTestGuardian, createTestWearer, requestTestLink} from './testUsers';

/** Returns a server that runs for the tests of the enclosing block. */
export function useTestServer(getOptions = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOptions()));
  });
  afterAll(() => server.close());
  return server;
}

/** Returns a wearer, an active guardian, and that guardian's connected socket. */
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
