import {createAccount, linkAccounts} from '../../../test/support/app/accounts';
import {startScenario} from '../../../test/support/app/scenario';

let clock, network, wearer, guardian, link, simulateFall, startApp;

const fetchAlert = alertId => wearer.callApi(`GET /alerts/${alertId}`);

beforeEach(async () => {
  ({clock, network, wearer, guardian, link, simulateFall, startApp} =
    await startScenario());
});

test('sounds until the notification is opened, and sends a receipt', async () => {
  const alertId = await simulateFall(40_000);
  expect(guardian.isAlarmSounding()).toBe(true);
  expect(wearer.getWearerAlerts()[0].serverAlert.deliveries).toMatchObject([
    {deliveredAt: '2027-03-01T10:00:30.000Z'},
  ]);

  guardian.phone.notifications.pressNotification(
    guardian.listDisplayedNotifications()[0],
  );
  await clock.advanceTime(0);
  expect(guardian.isAlarmSounding()).toBe(false);
  expect(guardian.getState().navigation.pendingTarget).toEqual({
    screen: 'GuardianAlert',
    alertId,
  });
});

test('with notifications denied, sends no receipt until the alert is seen', async () => {
  guardian.phone.permissions.state.setState({notifications: 'blockOnRequest'});
  const alertId = await simulateFall(40_000);
  expect((await fetchAlert(alertId)).deliveries).toMatchObject([
    {deliveredAt: null},
  ]);
  guardian.getManagers().guardian.markAlertSeen(alertId);
  await clock.advanceTime(0);
  expect((await fetchAlert(alertId)).deliveries).toMatchObject([
    {deliveredAt: '2027-03-01T10:00:40.000Z'},
  ]);
});

test('sounds once on reconnection when the alert was sent while offline', async () => {
  guardian.network.setOffline(true);
  await simulateFall(40_000);
  for (const isOffline of [false, true, false]) {
    guardian.network.setOffline(isOffline);
    await clock.advanceTime(0);
  }
  expect(guardian.countAlarms()).toBe(1);
});

test('polls for alerts on a network that blocks the socket', async () => {
  guardian.network.setSocketDown(true);
  await simulateFall(40_000);
  expect(guardian.countAlarms()).toBe(1);
});

test('a response that predates the socket event does not hide the alert', async () => {
  const alertId = await simulateFall(29_000);
  guardian.network.interceptRequests(async (_config, forwardRequest) => {
    const response = await forwardRequest();
    return new Promise(resolve =>
      clock.scheduleTimeout(() => resolve(response), 2000),
    );
  });
  guardian.runtime.handleForeground();
  await clock.advanceTime(2000);
  expect(guardian.getState().serverData).toMatchObject({
    wearers: [{status: 'alert'}],
    alerts: {[alertId]: {state: 'sent'}},
  });
  expect(guardian.isAlarmSounding()).toBe(true);
});

test('sounds once for each repeatCount, whichever transport delivers it', async () => {
  const alert = await fetchAlert(await simulateFall(30_000));
  for (const repeatCount of [0, 1, 1, 0]) {
    guardian.phone.deliverPush({...alert, repeatCount});
  }
  expect(guardian.countAlarms()).toBe(2);
});

test('chimes for the reminder and for a position that arrives after the alert was seen', async () => {
  wearer.phone.geolocation.state.setState({hasSignal: false});
  const alertId = await simulateFall(30_000);
  const alert = await guardian.callApi(`POST /alerts/${alertId}/ack`);
  const position = {lat: 48, lng: 2, accuracyM: 5, recordedAt: alert.sentAt};
  guardian.phone.deliverPush({...alert, position});
  guardian.phone.deliverPush({
    ...alert,
    position,
    repeatCount: 1,
    remindedAt: alert.sentAt,
  });
  expect(guardian.listDisplayedNotifications()).toMatchObject([
    {title: 'Location found for Odile Martin', sound: 'chime'},
    {body: expect.stringContaining('still open'), sound: 'chime'},
  ]);
});

describe('after a restart', () => {
  let alertId;

  beforeEach(async () => {
    alertId = await simulateFall(30_000);
  });

  test('a cached alert that has since been resolved does not sound', async () => {
    await guardian.killProcess();
    await wearer.callApi(`POST /alerts/${alertId}/resolve`, {
      outcome: 'helped',
    });
    await guardian.startProcess();
    await clock.advanceTime(0);
    expect(guardian.countAlarms()).toBe(1);
    expect(guardian.listDisplayedNotifications()).toMatchObject([
      {title: 'All clear for Odile Martin'},
    ]);
  });

  test('the press that started the app leaves the alarm off', async () => {
    await guardian.killProcess();
    guardian.network.setOffline(true);
    guardian.startProcess();
    guardian.phone.notifications.pressNotification(
      guardian.listDisplayedNotifications()[0],
    );
    await clock.advanceTime(0);
    guardian.network.setOffline(false);
    await clock.advanceTime(0);
    expect(guardian.countAlarms()).toBe(1);
  });

  test.each([
    [false, true],
    [true, false],
  ])(
    'with isSeen %s, isAlarmSounding is %s',
    async (isSeen, expectedIsSounding) => {
      if (isSeen) {
        guardian.getManagers().guardian.markAlertSeen(alertId);
      }
      await guardian.restartProcess();
      await clock.advanceTime(0);
      expect(guardian.isAlarmSounding()).toBe(expectedIsSounding);
    },
  );
});

test("every phone of an account sounds, until another guardian's acknowledgement", async () => {
  const phones = [guardian, await startApp({login: guardian.login})];
  const otherGuardian = await createAccount(network, 'guardian', {
    displayName: 'Paul Martin',
  });
  await linkAccounts(wearer, otherGuardian);
  const alertId = await simulateFall(30_000);
  expect(phones.map(phone => phone.isAlarmSounding())).toEqual([true, true]);

  await otherGuardian.callApi(`POST /alerts/${alertId}/ack`);
  await clock.advanceTime(0);
  for (const phone of phones) {
    expect(phone.listDisplayedNotifications()).toMatchObject([
      {body: 'Acknowledged by Paul Martin', sound: 'none'},
    ]);
  }
});

test('removal during an alert stops the alarm and drops the wearer', async () => {
  await simulateFall(30_000);
  await wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'});
  await clock.advanceTime(0);
  expect(guardian.listDisplayedNotifications()).toEqual([]);
  expect(guardian.getState().serverData).toEqual(
    expect.objectContaining({wearers: [], links: [], alerts: {}}),
  );
});

test("shows the time of the fall in the guardian's time zone, and the harness warning", async () => {
  guardian.phone.settings.setState({timeZone: 'America/Montreal'});
  wearer.phone.vest.state.setState({model: 'Height Pro'});
  const alertId = await simulateFall(30_000);
  expect(guardian.listDisplayedNotifications()[0].body).toMatch(
    /hanging in a harness.*At 05:00/,
  );
  expect((await fetchAlert(alertId)).dropHeightM).toBe(3.2);
});
