import {systemClock} from '../../domain/clock';
import {
  startGuardianApp,
  startWearerApp,
  waitForAlarmCount,
  waitForAlertState,
} from '../support/app/realServerScenario';
import {startSmtpServer} from '../support/server/loopbackServers';
import {startServerProcess} from '../../dev/serverProcess';
import {createTestDatabase} from '../support/server/testDatabase';
import {waitUntil} from '../support/waitUntil';
import {startReverseProxy} from '../../dev/reverseProxy';

/** Shorter than the repeat interval, so that no repeat can pass for the first alert. */
const ALARM_TIMEOUT_MS = 40_000;
const COMMIT_LOCK_KEY = 1;

jest.setTimeout(60_000);

const cleanups = [];
let database, smtp, wearer, guardian;

async function startProxiedServer() {
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'alerts@example.org',
  };
  let serverProcess = await startServerProcess(environment);
  const proxy = await startReverseProxy(() => serverProcess.port);
  const killProcess = () => serverProcess.stopServer('SIGKILL');
  cleanups.push(proxy.closeProxy, killProcess);
  return {
    url: proxy.url,
    clock: systemClock,
    killProcess,
    startProcess: async () => {
      serverProcess = await startServerProcess(environment);
    },
  };
}

async function startPhones(wearerServer, guardianServer = wearerServer) {
  wearer = await startWearerApp(wearerServer);
  cleanups.push(
    wearer.phone.notifications.cancelAllNotifications,
    wearer.crashProcess,
  );
  guardian = await startGuardianApp(guardianServer, wearer);
  cleanups.push(guardian.crashProcess);
  await guardian.callApi('POST /me/email-code');
  await guardian.callApi('POST /me/confirm-email', {
    code: await smtp.takeCode(guardian.login.email),
  });
}

/** Resolves the alert's id during its countdown, of which `ageMs` has already passed. */
async function simulateFall(ageMs = 0) {
  wearer.phone.vest.state.setState({
    unacknowledgedFalls: [
      {sequenceNumber: 1, detectedAtMs: Date.now() - ageMs},
    ],
  });
  return (await waitForAlertState(wearer, 'countdown')).id;
}

async function sendFallAlert() {
  wearer.getManagers().wearer.alertManager.sendAlert(await simulateFall());
}

/** Sends an alert, and runs `injectFault` while PostgreSQL is inside its COMMIT. */
function interruptSendCommit(injectFault) {
  return database.withClient(async client => {
    await client.query(`
      create function wait_for_lock() returns trigger language plpgsql as
        'begin perform pg_advisory_xact_lock(${COMMIT_LOCK_KEY}); return null; end';
      create constraint trigger block_commit after update of state on alerts
        initially deferred for each row execute function wait_for_lock();
      select pg_advisory_lock(${COMMIT_LOCK_KEY})`);
    await sendFallAlert();
    await waitUntil(async () => {
      const {rowCount} = await client.query(
        'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      expect(rowCount).toBe(1);
    });
    await injectFault();
  });
}

async function terminateDatabaseConnections() {
  const rows = await database.queryRows(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'vestline'`);
  expect(rows).not.toEqual([]);
}

async function expectStoredState(expectedState) {
  expect(await database.queryRows('select state from alerts')).toEqual([
    {state: expectedState},
  ]);
}

/** Counts after the acknowledgement has made a round trip, when no alarm can follow. */
async function expectOneAnnouncement() {
  await waitForAlarmCount(guardian, 1, ALARM_TIMEOUT_MS);
  await waitUntil(() =>
    expect(guardian.network.isSocketConnected()).toBe(true),
  );
  await guardian.getManagers().refreshData();
  const {id, title} = guardian
    .listDisplayedNotifications()
    .find(({sound}) => sound === 'alarm');
  expect(title).toBe('Odile Martin fell');
  await guardian.acknowledgeAlert(id);
  await expectStoredState('acknowledged');
  expect(guardian.countAlarms()).toBe(1);
}

async function expectAlertEmail() {
  expect((await smtp.takeMessage(guardian.login.email)).subject).toContain(
    'Odile Martin',
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
  smtp = await startSmtpServer();
  cleanups.push(database.dropDatabase, smtp.closeServer);
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

describe("the guardian's phone announces the alert once", () => {
  test("after SIGKILL during the countdown, with the wearer's phone dead too", async () => {
    const server = await startProxiedServer();
    await startPhones(server);
    await simulateFall(18_000);
    wearer.crashProcess();
    await server.killProcess();
    await expectStoredState('countdown');

    await server.startProcess();
    await expectOneAnnouncement();
  });

  test('after SIGKILL between commit and delivery, and a restart', async () => {
    const server = await startProxiedServer();
    await startPhones(server);
    await interruptSendCommit(server.killProcess);
    wearer.crashProcess();
    await waitUntil(() => expectStoredState('sent'));
    expect(guardian.countAlarms()).toBe(0);

    await server.startProcess();
    await expectOneAnnouncement();
    await expectAlertEmail();
  });

  test('after SIGKILL between commit and delivery, through the surviving process', async () => {
    const wearerServer = await startProxiedServer();
    await startPhones(wearerServer, await startProxiedServer());
    await interruptSendCommit(wearerServer.killProcess);

    await expectOneAnnouncement();
    await expectAlertEmail();
  });

  test('after the database connections are terminated during the commit', async () => {
    await startPhones(await startProxiedServer());
    await interruptSendCommit(async () => {
      await terminateDatabaseConnections();
      await expectStoredState('countdown');
    });

    await expectOneAnnouncement();
    await waitForAlertState(wearer, 'acknowledged');
  });

  test('with the wearer and the guardian on different processes', async () => {
    await startPhones(await startProxiedServer(), await startProxiedServer());
    await sendFallAlert();

    await expectOneAnnouncement();
    await waitForAlertState(wearer, 'acknowledged');
  });

  test('while the SMTP server hangs', async () => {
    await startPhones(await startProxiedServer());
    const {email} = guardian.login;
    smtp.behaviors.set(email, 'hang');
    await sendFallAlert();
    // The first attempt carried the confirmation code.
    await waitUntil(() =>
      expect(smtp.attemptedAddresses).toEqual([email, email]),
    );

    await expectOneAnnouncement();
    expect(
      await database.queryRows('select kind, attempt_count from outbox'),
    ).toEqual([{kind: 'alert_sent', attempt_count: 1}]);
  });
});
