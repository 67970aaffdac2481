import {setLocationSharing} from '../../core/location.slice';
import {
  getRemainingCountdownMs,
  isConfirmationOverdue,
} from '../../core/wearerAlerts';
import {startScenario} from '../../../test/support/app/scenario';

let clock, wearer, guardian, link, simulateFall, startApp;

const getAlertManager = () => wearer.getManagers().wearer.alertManager;
const listPhases = () => wearer.getWearerAlerts().map(alert => alert.phase);
const fetchAlert = alertId => wearer.callApi(`GET /alerts/${alertId}`);
const isSmsOffered = () =>
  isConfirmationOverdue(wearer.getWearerAlerts()[0], clock.getTime());
const countUnacknowledgedFalls = () =>
  wearer.phone.vest.state.getState().unacknowledgedFalls.length;

beforeEach(async () => {
  ({clock, wearer, guardian, link, simulateFall, startApp} =
    await startScenario());
});

describe('countdown', () => {
  test('sounds at once, and alerts the guardian after 30 s', async () => {
    const alertId = await simulateFall(29_999);
    expect(wearer.listDisplayedNotifications()).toMatchObject([
      {
        title: 'Fall detected',
        sound: 'alarm',
        actions: [{title: "I'm OK"}, {title: 'Send help now'}],
      },
    ]);
    expect(wearer.getState().navigation.pendingTarget).toEqual({
      screen: 'WearerAlert',
      alertId,
    });
    expect(guardian.countAlarms()).toBe(0);

    await clock.advanceTime(1);
    expect(guardian.countAlarms()).toBe(1);
    expect(listPhases()).toEqual(['sent']);
  });

  test.each([
    ['cancelAlert', 'cancelled', 0],
    ['sendAlert', 'sent', 1],
  ])(
    'the notification action %s works after the process died',
    async (actionId, expectedPhase, expectedAlarmCount) => {
      await simulateFall(10_000);
      await wearer.killProcess();
      wearer.startProcess();
      wearer.phone.notifications.pressNotification(
        wearer.listDisplayedNotifications()[0],
        actionId,
      );
      await clock.advanceTime(0);
      expect(listPhases()).toEqual([expectedPhase]);
      await clock.advanceTime(30_000);
      expect(guardian.countAlarms()).toBe(expectedAlarmCount);
    },
  );

  test('resumes with the armed vest after a process death, with no network', async () => {
    wearer.network.setOffline(true);
    await simulateFall(5000);
    await wearer.killProcess();
    await clock.advanceTime(7000);
    await wearer.startProcess();
    await clock.advanceTime(0);

    expect(
      getRemainingCountdownMs(wearer.getWearerAlerts()[0], clock.getTime()),
    ).toBe(18_000);
    expect(wearer.getState()).toMatchObject({
      bluetooth: {isVestConnected: true},
      vest: {pairedVest: {armed: true}},
    });
    wearer.network.setOffline(false);
    await clock.advanceTime(18_000);
    expect(guardian.countAlarms()).toBe(1);
  });

  test('a second fall shares a running countdown, and opens a new alert after it', async () => {
    await simulateFall(20_000);
    await simulateFall(10_000);
    expect(listPhases()).toEqual(['sent']);
    await simulateFall();
    expect(listPhases()).toEqual(['countdown', 'sent']);
  });

  test('a fall from a disarmed vest with a fault opens an alert', async () => {
    wearer.phone.vest.state.setState({armed: false, cartridge: 'missing'});
    await simulateFall(30_000);
    expect(guardian.countAlarms()).toBe(1);
  });

  test('an SOS needs no vest and is sent after 5 s', async () => {
    wearer.getManagers().wearer.vestManager.forgetVest();
    getAlertManager().raiseAlert('sos');
    await clock.advanceTime(4999);
    expect(guardian.listNotifiedTitles()).toEqual([]);
    await clock.advanceTime(1);
    expect(guardian.listNotifiedTitles()).toEqual(['Odile Martin needs help']);
  });

  test('a test alert has no countdown, no position and no alarm for the wearer', async () => {
    getAlertManager().raiseAlert('test');
    await clock.advanceTime(0);
    expect(guardian.listNotifiedTitles()).toEqual([
      'Test alert from Odile Martin',
    ]);
    expect(wearer.getWearerAlerts()).toMatchObject([
      {phase: 'sent', position: null},
    ]);
    expect(wearer.countAlarms()).toBe(0);
  });
});

describe('cancellation', () => {
  test('of a fall that is still queued notifies nobody, even after the deadline', async () => {
    wearer.network.setOffline(true);
    const alertId = await simulateFall(40_000);
    getAlertManager().cancelAlert(alertId);
    await clock.advanceTime(60_000);
    expect(listPhases()).toEqual(['cancelling']);
    expect(wearer.isAlarmSounding()).toBe(false);

    wearer.network.setOffline(false);
    await clock.advanceTime(1000);
    expect(await fetchAlert(alertId)).toMatchObject({
      state: 'cancelled',
      position: null,
    });
    expect(listPhases()).toEqual(['cancelled']);
    expect(guardian.listNotifiedTitles()).toEqual([]);
  });

  test('that arrives after the alert was sent gives guardians an all-clear', async () => {
    const alertId = await simulateFall(10_000);
    wearer.network.setOffline(true);
    getAlertManager().cancelAlert(alertId);
    await clock.advanceTime(30_000);
    wearer.network.setOffline(false);
    await clock.advanceTime(0);

    expect(await fetchAlert(alertId)).toMatchObject({
      state: 'resolved',
      outcome: 'false_alarm',
    });
    expect(guardian.listDisplayedNotifications()).toMatchObject([
      {title: 'All clear for Odile Martin', body: 'It was a false alarm.'},
    ]);
  });

  test('is not undone when the vest repeats the frame after a restart', async () => {
    const writeCharacteristic = jest
      .spyOn(wearer.phone.bluetooth, 'writeCharacteristic')
      .mockResolvedValue();
    getAlertManager().cancelAlert(await simulateFall(5000));
    await clock.advanceTime(5000);
    writeCharacteristic.mockRestore();
    await wearer.restartProcess();
    await clock.advanceTime(60_000);

    expect(countUnacknowledgedFalls()).toBe(0);
    expect(listPhases()).toEqual([]);
    expect(wearer.countAlarms()).toBe(1);
  });
});

describe('position', () => {
  test('a fresh fix follows the fall, with sharing off', async () => {
    const alertId = await simulateFall();
    expect((await fetchAlert(alertId)).position).toMatchObject({
      lat: 48.85661,
      lng: 2.35222,
    });
  });

  test.each([
    [4 * 60_000, {lat: 48.85661}],
    [5 * 60_000, null],
  ])(
    'with a provider that never calls back, a fix %i ms old gives %j',
    async (fixAgeMs, expectedPosition) => {
      wearer.runtime.store.dispatch(setLocationSharing(true));
      wearer.phone.geolocation.state.setState({hasSignal: false});
      await clock.advanceTime(fixAgeMs);
      await simulateFall(9999);
      expect(wearer.getWearerAlerts()[0].isLocating).toBe(true);
      await clock.advanceTime(1);
      expect(wearer.getWearerAlerts()).toMatchObject([
        {
          isLocating: false,
          position: expectedPosition,
          serverAlert: {position: expectedPosition},
        },
      ]);
    },
  );

  test('"Send help now" does not wait for the fix', async () => {
    wearer.phone.geolocation.state.setState({hasSignal: false});
    getAlertManager().sendAlert(await simulateFall());
    await clock.advanceTime(0);
    expect(guardian.listDisplayedNotifications()[0].body).toContain(
      'Location unavailable',
    );
  });
});

describe('SMS fallback', () => {
  test('is offered once the fall has been unconfirmed for 5 s', async () => {
    wearer.network.setOffline(true);
    await simulateFall(4999);
    expect(isSmsOffered()).toBe(false);
    await clock.advanceTime(1);
    expect(isSmsOffered()).toBe(true);
  });

  test('is offered once the send has been unconfirmed for 5 s', async () => {
    await simulateFall(20_000);
    wearer.network.setOffline(true);
    await clock.advanceTime(14_999);
    expect(isSmsOffered()).toBe(false);
    await clock.advanceTime(1);
    expect(isSmsOffered()).toBe(true);
    expect(listPhases()).toEqual(['sending']);
  });
});

describe('alarm', () => {
  test('sounds until a guardian acknowledges', async () => {
    const alertId = await simulateFall(90_000);
    expect(wearer.isAlarmSounding()).toBe(true);
    await guardian.callApi(`POST /alerts/${alertId}/ack`);
    await clock.advanceTime(0);
    expect(wearer.listDisplayedNotifications()).toMatchObject([
      {body: 'Acknowledged by Claire Martin', sound: 'chime'},
    ]);
  });

  test('stays silenced after a restart, and the alert stays sent', async () => {
    getAlertManager().silenceAlarm(await simulateFall(30_000));
    await clock.advanceTime(0);
    await wearer.restartProcess();
    await clock.advanceTime(0);
    expect(wearer.isAlarmSounding()).toBe(false);
    expect(listPhases()).toEqual(['sent']);
  });

  test('says that nobody is alerted when there is no guardian', async () => {
    await wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'});
    await simulateFall();
    for (const elapsedMs of [0, 30_000]) {
      await clock.advanceTime(elapsedMs);
      expect(wearer.listDisplayedNotifications().at(-1)).toMatchObject({
        sound: 'alarm',
        body: expect.stringContaining('no guardian'),
      });
    }
  });
});

test('with failing storage a fall sounds and uploads, and is acknowledged only once stored', async () => {
  // redux-persist also reports a failed write on the console.
  jest.spyOn(console, 'error').mockImplementation();
  const setItem = jest
    .spyOn(wearer.phone.plainStorage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));
  await simulateFall(40_000);
  expect(wearer.isAlarmSounding()).toBe(true);
  expect(guardian.countAlarms()).toBe(1);
  expect(countUnacknowledgedFalls()).toBe(1);

  setItem.mockRestore();
  await clock.advanceTime(2000);
  expect(countUnacknowledgedFalls()).toBe(0);
  expect(listPhases()).toEqual(['sent']);
});

test('an installation with no record of a sent alert sounds, and can resolve it', async () => {
  const alertId = await simulateFall(30_000);
  const newInstallation = await startApp({login: wearer.login});
  expect(newInstallation.isAlarmSounding()).toBe(true);
  newInstallation
    .getManagers()
    .wearer.alertManager.resolveAlert(alertId, 'helped');
  await clock.advanceTime(0);
  expect(await fetchAlert(alertId)).toMatchObject({
    state: 'resolved',
    outcome: 'helped',
  });
  expect(wearer.isAlarmSounding()).toBe(false);
});
