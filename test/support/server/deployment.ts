import {TEST_RELAY_SECRET, useCleanup} from './jestSupport';
import {startRelayServer, startSmtpServer} from './loopbackServers';
import {runAdminCommand, startServerProcess} from '../../../dev/serverProcess';
import {createTestDatabase} from './testDatabase';

/**
 * Gives each test an empty database, a mail server and a relay for production
 * processes.
 */
export function useDeployment() {
  const addCleanup = useCleanup();
  const deployment = {
    addCleanup,
    startProcess: async (overrides = {}) => {
      const server = await startServerProcess({
        ...deployment.environment,
        ...overrides,
      });
      addCleanup(() => server.stopServer('SIGKILL'));
      return {...server, database: deployment.database, smtp: deployment.smtp};
    },
    runAdmin: (args, {input = '', ...overrides} = {}) =>
      runAdminCommand({...deployment.environment, ...overrides}, args, input),
  };

  beforeEach(async () => {
    const [database, smtp, relay] = await Promise.all([
      createTestDatabase({isMigrated: false}),
      startSmtpServer(),
      startRelayServer(),
    ]);
    [database.dropDatabase, smtp.closeServer, relay.closeServer].forEach(
      addCleanup,
    );
    const environment = {
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'alerts@example.org',
      PUSH_RELAY_URL: relay.url,
      PUSH_RELAY_SECRET: TEST_RELAY_SECRET,
    };
    Object.assign(deployment, {database, smtp, relay, environment});
  });
  return deployment;
}
