import {createFakeClock} from './fakeClock';
import {createNativeModule, loadReactNative} from './nativeModules';

const DISPLAYED_ONLY = 1;
const SCHEDULED_ONLY = 2;

export const TEST_ALARM = {
  id: 'alert-1',
  title: 'Fall detected',
  body: 'Your guardians will be alerted',
  sound: 'alarm',
  target: {screen: 'WearerAlert', alertId: 'alert-1'},
  actions: [
    {id: 'cancelAlert', title: 'Cancel'},
    {id: 'sendAlert', title: 'Send help now'},
  ],
};

/** notify-kit's native module, over an in-memory notification center. */
function createFakeNotifyKit() {
  const displayed = new Map();
  const scheduled = new Map();

  async function cancelIds(ids, type) {
    if (type !== DISPLAYED_ONLY) {
      ids.forEach(id => scheduled.delete(id));
    }
    if (type !== SCHEDULED_ONLY) {
      ids.forEach(id => displayed.delete(id));
    }
  }

  const native = {
    ...createNativeModule(['setNotificationCategories']),
    getNotificationSettings: jest.fn(async () => ({ios: {criticalAlert: -1}})),
    displayNotification: jest.fn(async payload => {
      // A display is slower than a cancel, as on the library's thread pool.
      await new Promise(process.nextTick);
      displayed.set(payload.id, payload);
    }),
    async createTriggerNotification(payload, {timestamp}) {
      scheduled.set(payload.id, {...payload, timestamp});
    },
    cancelAllNotificationsWithIds: cancelIds,
    cancelNotification: id => cancelIds([id]),
    cancelDisplayedNotification: id => cancelIds([id], DISPLAYED_ONLY),
    async cancelAllNotifications() {
      displayed.clear();
      scheduled.clear();
    },
  };
  return {native, displayed, scheduled};
}

export function loadNotifications(os, nativeModules = {}) {
  const notifyKit = createFakeNotifyKit();
  const reactNative = loadReactNative(os, {
    NotifeeApiModule: notifyKit.native,
    ...nativeModules,
  });
  // notify-kit compares trigger times with the system clock.
  const clock = createFakeClock('2100-01-01T00:00:00.000Z');
  const {createNotifications} = jest.requireActual(
    '../../src/platform/native/notifications/notifications',
  );
  return {
    ...notifyKit,
    reactNative,
    clock,
    notifications: createNotifications(clock),
  };
}
