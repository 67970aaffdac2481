import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import pg from 'pg';
import {createNetwork} from '../../src/services/network';
import {createTestDatabase} from '../support/server/testDatabase';
import {startTestServer} from '../support/server/testServer';

/** Enough for a loopback socket to deliver what the server has already emitted. */
const SOCKET_DELIVERY_TURN_COUNT = 4;

export const isAlertRequest = ({url}) => /^\/(events|alerts)/.test(url);

/**
 * Runs the real server on PostgreSQL at the time that `getTime` returns, and
 * tracks its traffic so that simulated time can stand still during real I/O.
 */
export async function startSimulatedServer(getTime) {
  const database = await createTestDatabase();
  await database.queryRows(
    `alter database ${database.name} set synchronous_commit = off`,
  );
  const client = new pg.Client(database.url);
  await client.connect();
  // Jobs run at each stored deadline instead of every second.
  const clock = {getTime, scheduleTimeout: () => () => {}};
  const server = await startTestServer({database, clock});
  const network = createNetwork(server.url);
  const pendingOperations = new Set();
  const cachedResponses = new Map();
  let deadlineMs;

  const queryRows = async text => (await client.query(text)).rows;

  function forwardRequest(config) {
    // A request that has left the phone arrives even if its sender dies.
    const response = network.httpClient.request({
      ...config,
      signal: undefined,
      maxRedirects: 0,
    });
    pendingOperations.add(response);
    deadlineMs = config.method === 'POST' ? undefined : deadlineMs;
    return response;
  }

  /** A route that no alert depends on repeats its first response, to save time. */
  function sendRequest(config) {
    if (isAlertRequest(config) || !config.headers.Authorization) {
      return forwardRequest(config);
    }
    const key = [
      config.method,
      config.url,
      config.headers.Authorization,
    ].join();
    if (!cachedResponses.has(key)) {
      cachedResponses.set(key, forwardRequest(config));
    }
    return cachedResponses.get(key);
  }

  function openSocket(options) {
    let endHandshake;
    pendingOperations.add(new Promise(resolve => (endHandshake = resolve)));
    const socket = network.openSocket({
      ...options,
      onConnectionChange: () => {
        endHandshake();
        options.onConnectionChange();
      },
    });
    return {
      ...socket,
      closeSocket: () => {
        endHandshake();
        socket.closeSocket();
      },
    };
  }

  async function waitUntilIdle() {
    await yieldToEventLoop();
    while (pendingOperations.size > 0) {
      const operations = [...pendingOperations];
      pendingOperations.clear();
      await Promise.allSettled(operations);
      for (let turn = 0; turn < SOCKET_DELIVERY_TURN_COUNT; turn += 1) {
        await yieldToEventLoop();
      }
    }
  }

  async function runDueJobs() {
    if (deadlineMs === undefined) {
      const [{min}] = await queryRows('select min(due_at) from alerts');
      deadlineMs = min ? new Date(min).getTime() : Infinity;
    }
    if (deadlineMs <= getTime()) {
      deadlineMs = undefined;
      pendingOperations.add(server.runDueJobs());
      await waitUntilIdle();
    }
  }

  return {
    directNetwork: network,
    network: {httpClient: {request: sendRequest}, openSocket},
    queryRows,
    waitUntilIdle,
    runDueJobs,
    stopServer: server.stopServer,
    startServer: server.startServer,
    closeServer: async () => {
      await server.closeServer();
      await client.end();
      await database.dropDatabase();
    },
  };
}
