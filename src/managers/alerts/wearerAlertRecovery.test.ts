import {startScenario} from '../../../test/support/app/scenario';
import {isConfirmationOverdue} from '../../core/wearerAlerts';

let clock, wearer, guardian, simulateFall;

const getAlertManager = () => wearer.getManagers().wearer.alertManager;
const listPhases = () => wearer.getWearerAlerts().map(alert => alert.phase);

/** Replaces a storage method for the keys that match `keyPattern`. */
function interceptStorage(methodName, keyPattern, handler) {
  const {plainStorage} = wearer.phone;
  const callMethod = plainStorage[methodName];
  return jest
    .spyOn(plainStorage, methodName)
    .mockImplementation((key, value) =>
      keyPattern.test(key)
        ? handler(() => callMethod(key, value))
        : callMethod(key, value),
    );
}

function delayReads(delayMs) {
  interceptStorage(
    'getItem',
    /openAlerts/,
    readValue =>
      new Promise(resolve =>
        clock.scheduleTimeout(() => resolve(readValue()), delayMs),
      ),
  );
}

/** Runs `action` offline; the process dies with the writes to `keyPattern` pending. */
async function crashBeforeWrite(keyPattern, action) {
  wearer.network.setOffline(true);
  const setItem = interceptStorage(
    'setItem',
    keyPattern,
    () => new Promise(() => {}),
  );
  await action();
  await clock.advanceTime(0);
  wearer.crashProcess();
  setItem.mockRestore();
}

async function restartOnline() {
  wearer.network.setOffline(false);
  await wearer.startProcess();
  await clock.advanceTime(0);
}

beforeEach(async () => {
  ({clock, wearer, guardian, simulateFall} = await startScenario());
  // Stores the pairing, which a crash would otherwise lose.
  await wearer.restartProcess();
  await clock.advanceTime(0);
});

describe('after a crash between two storage writes', () => {
  test.each([/eventQueue/, /openAlerts/, /handledFallIds/])(
    'a fall that is missing from %s is sent once',
    async keyPattern => {
      await crashBeforeWrite(keyPattern, simulateFall);
      await restartOnline();
      await clock.advanceTime(30_000);
      expect(listPhases()).toEqual(['sent']);
      expect(guardian.countAlarms()).toBe(1);
    },
  );

  test.each([
    ['cancelAlert', 0, 'cancelled'],
    ['sendAlert', 0, 'sent'],
    ['resolveAlert', 30_000, 'resolved'],
  ])(
    '%s takes effect although it is missing from the queue',
    async (command, elapsedMs, expectedPhase) => {
      const alertId = await simulateFall(elapsedMs);
      await crashBeforeWrite(/eventQueue/, () =>
        getAlertManager()[command](alertId, 'helped'),
      );
      await restartOnline();
      expect(listPhases()).toEqual([expectedPhase]);
    },
  );

  test('a sent fall whose record was lost sounds and is located when the vest repeats it', async () => {
    const {geolocation, vest} = wearer.phone;
    geolocation.state.setState({hasSignal: false});
    await crashBeforeWrite(/openAlerts/, () => simulateFall(30_000));
    geolocation.state.setState({hasSignal: true});
    vest.state.setState({isInRange: false});
    await restartOnline();
    vest.state.setState({isInRange: true});
    await clock.advanceTime(0);
    expect(wearer.isAlarmSounding()).toBe(true);
    expect(wearer.getWearerAlerts()).toMatchObject([
      {serverAlert: {position: {lat: 48.85661}}},
    ]);
  });
});

describe('a fall that shares a countdown', () => {
  test('gets its own alert if another phone had already cancelled that countdown', async () => {
    const alertId = await simulateFall(5000);
    wearer.network.setOffline(true);
    await wearer.callApi(`POST /alerts/${alertId}/cancel`);
    await simulateFall(60_000);
    await wearer.killProcess();
    await restartOnline();
    expect(listPhases()).toEqual(['sent', 'cancelled']);
    expect(guardian.countAlarms()).toBe(1);
  });

  test('is cancelled with it on this phone', async () => {
    await simulateFall(5000);
    getAlertManager().cancelAlert(await simulateFall(5000));
    await clock.advanceTime(60_000);
    expect(listPhases()).toEqual(['cancelled']);
  });
});

describe('with slow storage at start-up', () => {
  test('a fall sounds and is uploaded after 2 s', async () => {
    delayReads(3_600_000);
    await wearer.restartProcess();
    await simulateFall(2000);
    expect(wearer.isAlarmSounding()).toBe(true);
    expect((await wearer.callApi('GET /alerts')).items).toHaveLength(1);
  });

  test('the press that started the app still cancels', async () => {
    await simulateFall();
    delayReads(3000);
    await wearer.restartProcess();
    wearer.phone.notifications.pressNotification(
      wearer.listDisplayedNotifications()[0],
      'cancelAlert',
    );
    await clock.advanceTime(6000);
    expect(listPhases()).toEqual(['cancelled']);
  });

  test('a sign-out leaves the fall on the vest, and out of the signed-out state', async () => {
    delayReads(1000);
    await wearer.restartProcess();
    await simulateFall();
    wearer.runtime.sessionManager.signOut();
    await clock.advanceTime(30_000);
    expect(listPhases()).toEqual([]);
    await wearer.signIn();
    await clock.advanceTime(0);
    expect(guardian.countAlarms()).toBe(1);
  });
});

test("a record that cannot be read yet is not replaced by the server's copy", async () => {
  await simulateFall(30_000);
  const getItem = interceptStorage('getItem', /openAlerts/, () =>
    Promise.reject(new Error('EIO')),
  );
  await wearer.restartProcess();
  await clock.advanceTime(0);
  getItem.mockRestore();
  await clock.advanceTime(10_000);
  expect(wearer.isAlarmSounding()).toBe(true);
});

test('an alarm that a dead process raised for a repeat of a cancelled fall is removed', async () => {
  const unacknowledgedFalls = [
    {sequenceNumber: 1, detectedAtMs: clock.getTime()},
  ];
  getAlertManager().cancelAlert(await simulateFall());
  await clock.advanceTime(0);
  const getItem = interceptStorage('getItem', /handledFallIds/, () =>
    Promise.reject(new Error('EIO')),
  );
  await wearer.restartProcess();
  wearer.phone.vest.state.setState({unacknowledgedFalls});
  await crashBeforeWrite(/openAlerts/, () => clock.advanceTime(2000));
  expect(wearer.isAlarmSounding()).toBe(true);

  getItem.mockRestore();
  await restartOnline();
  expect(wearer.isAlarmSounding()).toBe(false);
});

test('the SMS is offered after the clock is set back', async () => {
  wearer.network.setOffline(true);
  await simulateFall(5000);
  expect(
    isConfirmationOverdue(
      wearer.getWearerAlerts()[0],
      clock.getTime() - 3_600_000,
    ),
  ).toBe(true);
});
