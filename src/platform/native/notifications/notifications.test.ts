import {MINUTE_MS, SECOND_MS} from '../../../../domain/time';
import {createNativeModule} from '../../../../test/support/nativeModules';
import {
  loadNotifications,
  TEST_ALARM,
} from '../../../../test/support/notifyKit';

const REMINDER = {
  id: 'reminder',
  title: 'Protection has stopped',
  body: 'Open Vestline',
  sound: 'chime',
  target: {screen: 'Home'},
};
const MARKUP = '<b>Tom</b> & Ann\nfell';

describe.each(['android', 'ios'])('on %s', os => {
  let notifications, native, displayed, scheduled, clock;

  beforeEach(() => {
    ({notifications, native, displayed, scheduled, clock} =
      loadNotifications(os));
  });

  test('reposts an alarm that the user has dismissed', async () => {
    await notifications.displayNotification(TEST_ALARM);
    displayed.clear();
    await clock.advanceTime(11 * MINUTE_MS);
    expect([...displayed.keys()]).toEqual([TEST_ALARM.id]);
  });

  test.each(['cancelNotification', 'cancelAllNotifications'])(
    '%s ends an alarm whose display is still in progress',
    async method => {
      await Promise.all([
        notifications.displayNotification(TEST_ALARM),
        notifications[method](TEST_ALARM.id),
      ]);
      await clock.advanceTime(11 * MINUTE_MS);
      expect([...displayed, ...scheduled]).toEqual([]);
    },
  );

  test('ends an alarm that a silent notification replaces', async () => {
    await notifications.displayNotification(TEST_ALARM);
    await notifications.displayNotification({
      ...TEST_ALARM,
      title: 'Silenced',
      sound: 'none',
    });
    await clock.advanceTime(11 * MINUTE_MS);
    expect(displayed.get(TEST_ALARM.id).title).toBe('Silenced');
    expect(scheduled.size).toBe(0);
  });

  test('keeps one alarm sounding when another is cancelled', async () => {
    await notifications.displayNotification(TEST_ALARM);
    await notifications.displayNotification({...TEST_ALARM, id: 'alert-2'});
    await notifications.cancelNotification('alert-2');
    displayed.clear();
    await clock.advanceTime(11 * MINUTE_MS);
    expect([...displayed.keys()]).toEqual([TEST_ALARM.id]);
  });

  test('rejects a refused alarm, and sounds it once permitted', async () => {
    native.displayNotification.mockRejectedValueOnce(new Error('not granted'));
    await expect(notifications.displayNotification(TEST_ALARM)).rejects.toThrow(
      'not granted',
    );
    await clock.advanceTime(11 * MINUTE_MS);
    expect(displayed.has(TEST_ALARM.id)).toBe(true);
  });

  test('scheduling replaces the displayed and the scheduled notification', async () => {
    const timeMs = clock.getTime() + 5 * MINUTE_MS;
    await notifications.displayNotification(REMINDER);
    await notifications.scheduleNotification(REMINDER, timeMs - 30 * SECOND_MS);
    await notifications.scheduleNotification(REMINDER, timeMs);
    expect(displayed.size).toBe(0);
    expect([...scheduled.values()]).toMatchObject([{timestamp: timeMs}]);
  });

  test('displays at once a notification whose time has passed', async () => {
    await notifications.scheduleNotification(
      REMINDER,
      clock.getTime() + MINUTE_MS,
    );
    await notifications.scheduleNotification(REMINDER, clock.getTime());
    expect([displayed.size, scheduled.size]).toEqual([1, 0]);
  });

  test('accepts an empty body', async () => {
    await notifications.displayNotification({...REMINDER, body: ''});
    expect(displayed.size).toBe(1);
  });
});

describe('on Android', () => {
  test('loops an alarm on its channel, and restarts it every 6 s', async () => {
    const {notifications, displayed, native, clock} =
      loadNotifications('android');
    await notifications.displayNotification(TEST_ALARM);
    const {android} = displayed.get(TEST_ALARM.id);
    expect(android).toMatchObject({
      channelId: 'alarm',
      category: 'alarm',
      loopSound: true,
      autoCancel: false,
      pressAction: {launchActivity: 'default'},
      fullScreenAction: {launchActivity: 'com.vestline.app.AlarmActivity'},
    });
    expect(android.actions.map(action => action.pressAction)).toEqual([
      {id: 'cancelAlert'},
      {id: 'sendAlert'},
    ]);
    await clock.advanceTime(13 * SECOND_MS);
    expect(native.displayNotification).toHaveBeenCalledTimes(3);
  });

  test('escapes text, which the library parses as HTML', async () => {
    const {notifications, displayed} = loadNotifications('android');
    await notifications.displayNotification({
      ...REMINDER,
      title: MARKUP,
      body: MARKUP,
    });
    const expectedText = '&lt;b&gt;Tom&lt;/b&gt; &amp; Ann<br>fell';
    expect(displayed.get(REMINDER.id)).toMatchObject({
      title: expectedText,
      body: expectedText,
      android: {style: {text: expectedText}},
    });
  });
});

describe('on iOS', () => {
  test('leaves text unescaped', async () => {
    const {notifications, displayed} = loadNotifications('ios');
    await notifications.displayNotification({...REMINDER, title: MARKUP});
    expect(displayed.get(REMINDER.id).title).toBe(MARKUP);
  });

  test('prepares an alarm for suspension: extra time and a repeat every 30 s', async () => {
    const BackgroundTimeIOS = createNativeModule(['extendBackgroundTime']);
    const {notifications, scheduled, native, clock} = loadNotifications('ios', {
      BackgroundTimeIOS,
    });
    await notifications.displayNotification(TEST_ALARM);

    const [[category]] = native.setNotificationCategories.mock.lastCall;
    expect(category.actions).toMatchObject(TEST_ALARM.actions);
    expect([...scheduled.values()]).toMatchObject(
      Array.from({length: 19}, (_, index) => ({
        timestamp: clock.getTime() + (index + 1) * 30 * SECOND_MS,
        ios: {
          sound: 'alarm.wav',
          interruptionLevel: 'timeSensitive',
          categoryId: category.id,
        },
      })),
    );
    expect(BackgroundTimeIOS.extendBackgroundTime).toHaveBeenCalled();
  });

  test('uses a critical alert where it is allowed', async () => {
    const {notifications, displayed, native} = loadNotifications('ios');
    native.getNotificationSettings.mockResolvedValue({ios: {criticalAlert: 1}});
    await notifications.displayNotification(TEST_ALARM);
    expect(displayed.get(TEST_ALARM.id).ios).toMatchObject({
      critical: true,
      interruptionLevel: 'critical',
    });
  });
});
