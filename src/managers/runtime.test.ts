import {
  startGuardianApp,
  startWearerApp,
  waitForAlarmCount,
  waitForAlertState,
} from '../../test/support/app/realServerScenario';
import {startTestServer} from '../../test/support/server/testServer';
import {waitUntil} from '../../test/support/waitUntil';
import {getRemainingCountdownMs} from '../core/wearerAlerts';

let server, wearer, guardian, otherGuardian;

/** Resolves the alert once the server has its position and the vest its acknowledgement. */
async function simulateFall() {
  const {vest} = wearer.phone;
  vest.simulateFall();
  await waitUntil(() => {
    expect(wearer.getWearerAlerts()[0].serverAlert.position).not.toBeNull();
    expect(vest.state.getState().unacknowledgedFalls).toEqual([]);
  });
  return wearer.getWearerAlerts()[0];
}

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.closeServer());

beforeEach(async () => {
  wearer = await startWearerApp(server);
  guardian = await startGuardianApp(server, wearer);
  otherGuardian = await startGuardianApp(server, wearer, {
    displayName: 'Paul Martin',
  });
});

afterEach(() =>
  [wearer, guardian, otherGuardian].forEach(app => app.crashProcess()),
);

test("a fall goes from the vest's bytes to the real server and a guardian, with no component rendered", async () => {
  const {id, occurredAt} = await simulateFall();
  await server.advanceTime(29_999);
  expect((await guardian.callApi('GET /alerts')).items).toEqual([]);

  await server.advanceTime(1);
  await waitForAlarmCount(guardian, 1);
  expect(guardian.listNotifiedTitles()).toContain('Odile Martin fell');
  expect((await guardian.callApi('GET /alerts')).items).toMatchObject([
    {id, occurredAt, state: 'sent', position: {lat: 48.85661, lng: 2.35222}},
  ]);
});

test('a countdown and an armed vest resume after the process dies', async () => {
  const {id} = await simulateFall();
  await server.advanceTime(5000);
  wearer.crashProcess();
  await server.advanceTime(7000);
  await wearer.startProcess();

  const alert = await waitForAlertState(wearer, 'countdown');
  expect(getRemainingCountdownMs(alert, server.clock.getTime())).toBe(18_000);
  expect(wearer.getState()).toMatchObject({
    bluetooth: {isVestConnected: true},
    vest: {pairedVest: {armed: true}},
  });

  wearer.getManagers().wearer.alertManager.cancelAlert(id);
  await waitForAlertState(wearer, 'cancelled');
  await simulateFall();
  await server.advanceTime(30_000);
  await waitForAlarmCount(guardian, 1);
  expect(
    (await wearer.callApi('GET /history', {type: 'fall'})).items,
  ).toMatchObject([{alertState: 'sent'}, {id, alertState: 'cancelled'}]);
});

test("a guardian's phone sounds on each repeat, until another guardian acknowledges", async () => {
  const {id} = await simulateFall();
  wearer.getManagers().wearer.alertManager.sendAlert(id);
  await waitForAlarmCount(guardian, 1);
  for (const expectedAlarmCount of [2, 3]) {
    guardian.getManagers().guardian.markAlertSeen(id);
    expect(guardian.isAlarmSounding()).toBe(false);
    await server.advanceTime(60_000);
    await waitForAlarmCount(guardian, expectedAlarmCount);
  }

  await otherGuardian.acknowledgeAlert(id);
  await waitUntil(() => expect(guardian.isAlarmSounding()).toBe(false));
  await server.advanceTime(120_000);
  await guardian.getManagers().refreshData();
  expect(guardian.countAlarms()).toBe(3);
  expect(guardian.listDisplayedNotifications().at(-1).body).toBe(
    'Acknowledged by Paul Martin',
  );
});
