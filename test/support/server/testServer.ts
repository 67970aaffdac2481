import {TEST_ENCRYPTION_KEY, TEST_JWT_SECRET} from '../../../dev/serverProcess';
import {createLogger} from '../../../server/logger';
import {startServer as startRealServer} from '../../../server/startServer';
import {createFakeClock} from '../fakeClock';
import {createTestDatabase} from './testDatabase';

/**
 * Starts the real server in this process, on plain HTTP and a free port.
 * Without `database` it creates one, which `closeServer` drops.
 */
export async function startTestServer({
  database = undefined,
  clock = createFakeClock(),
  ...overrides
} = {}) {
  const serverDatabase = database ?? (await createTestDatabase());
  const logLines = [];
  let pendingAdvance = Promise.resolve();
  const options = {
    databaseUrl: serverDatabase.url,
    encryptionKeys: [TEST_ENCRYPTION_KEY],
    jwtSecret: TEST_JWT_SECRET,
    clock: {
      getTime: clock.getTime,
      // Jobs wait for the end of `advanceTime`, so that none runs at an
      // arbitrary time within it.
      scheduleTimeout: (callback, delayMs) =>
        clock.scheduleTimeout(() => pendingAdvance.then(callback), delayMs),
    },
    logger: createLogger('warn', {write: line => logLines.push(line)}),
    channels: {},
    host: '127.0.0.1',
    port: 0,
    transport: {allowsPlainHttp: true, trustedProxyCount: 1},
    ...overrides,
  };
  let runningServer = await startRealServer(options);
  const {port} = runningServer;

  async function stopServer() {
    const stoppingServer = runningServer;
    runningServer = undefined;
    await stoppingServer?.stopServer();
  }

  /** Starts a stopped server again, on the same port and database. */
  async function startServer() {
    runningServer = await startRealServer({...options, port});
  }

  return {
    url: `http://127.0.0.1:${port}`,
    clock,
    database: serverDatabase,
    /** The warnings and errors logged so far, as JSON text. */
    logLines,
    stopServer,
    startServer,
    restartServer: () => stopServer().then(startServer),
    /**
     * Resolves once every deadline up to the clock's time has been processed.
     */
    runDueJobs: async () => runningServer?.runDueJobs(),
    /** Advances the fake clock, then waits like `runDueJobs`. */
    advanceTime: async durationMs => {
      pendingAdvance = clock.advanceTime(durationMs);
      await pendingAdvance;
      await runningServer?.runDueJobs();
    },
    closeServer: async () => {
      await stopServer();
      if (!database) {
        await serverDatabase.dropDatabase();
      }
    },
  };
}
