import {
  loadNotifications,
  TEST_ALARM,
} from '../../../../test/support/notifyKit';

const EVENT_NAME = 'app.notifee.notification-event';
const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];

const emitInForeground = ({DeviceEventEmitter}, event) =>
  DeviceEventEmitter.emit(EVENT_NAME, event);
const emitInBackground = ({DeviceEventEmitter}, event) =>
  DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
const startHeadlessTask = ({AppRegistry}, event) =>
  AppRegistry.startHeadlessTask(1, EVENT_NAME, event);

describe.each([
  ['android', 'foreground', emitInForeground],
  ['android', 'background', startHeadlessTask],
  ['ios', 'foreground', emitInForeground],
  ['ios', 'background', emitInBackground],
])('on %s in the %s, after a cold start', (os, _state, deliverEvent) => {
  let listeners, sendEvent;

  beforeEach(async () => {
    const previousProcess = loadNotifications(os);
    await previousProcess.notifications.displayNotification(TEST_ALARM);
    const notification = previousProcess.displayed.get(TEST_ALARM.id);

    const {notifications, reactNative} = loadNotifications(os);
    listeners = [jest.fn(), jest.fn()];
    listeners.forEach(notifications.onPress);
    jest.requireActual('./presses').registerPressHandlers();
    sendEvent = (type, id) =>
      deliverEvent(reactNative, {
        type,
        detail: {notification, pressAction: {id}},
      });
  });

  test('reports a press once to each listener', () => {
    sendEvent(PRESS, 'default');
    for (const listener of listeners) {
      expect(listener.mock.calls).toEqual([[{target: TEST_ALARM.target}]]);
    }
  });

  test('reports a button, and ignores delivery and dismissal', () => {
    sendEvent(DELIVERED);
    sendEvent(ACTION_PRESS, 'cancelAlert');
    sendEvent(DISMISSED);
    expect(listeners[0].mock.calls).toEqual([
      [{target: TEST_ALARM.target, actionId: 'cancelAlert'}],
    ]);
  });
});
