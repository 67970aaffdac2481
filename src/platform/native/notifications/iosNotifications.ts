import notifee, {
  IOSNotificationSetting,
  type IOSNotificationCategory,
  type Notification,
  type NotificationIOS,
} from 'react-native-notify-kit';
import type {Clock} from '../../../../domain/clock';
import {SECOND_MS} from '../../../../domain/time';
import type {LocalNotification} from '../../notifications';
import NativeBackgroundTimeIOS from '../specs/NativeBackgroundTimeIOS';
import {schedulePayload, type NotificationDriver} from './notificationDriver';
import {encodeTarget} from './presses';

/** iOS plays a sound once, for less than 30 s. */
const REPEAT_INTERVAL_MS = 30 * SECOND_MS;
/** iOS keeps 64 scheduled notifications per app. */
const REPEAT_COUNT = 19;

const categories = new Map<string, IOSNotificationCategory>();

function getRepeatIds(id: string): string[] {
  return Array.from({length: REPEAT_COUNT}, (_, index) => `${id}#${index}`);
}

async function getSoundOptions({
  sound,
}: LocalNotification): Promise<NotificationIOS> {
  if (sound !== 'alarm') {
    return sound === 'chime' ? {sound: 'default'} : {};
  }
  const {ios} = await notifee.getNotificationSettings();
  // Only a critical alert sounds on a muted iPhone.
  const urgency: NotificationIOS =
    ios.criticalAlert === IOSNotificationSetting.ENABLED
      ? {interruptionLevel: 'critical', critical: true, criticalVolume: 1}
      : {interruptionLevel: 'timeSensitive'};
  return {sound: 'alarm.wav', ...urgency};
}

/** iOS takes buttons from a category, and replaces all categories at once. */
async function registerCategory({
  actions = [],
}: LocalNotification): Promise<NotificationIOS> {
  if (actions.length === 0) {
    return {};
  }
  const categoryId = actions.map(action => action.id).join('+');
  categories.set(categoryId, {id: categoryId, actions});
  await notifee.setNotificationCategories([...categories.values()]);
  return {categoryId};
}

async function buildPayload(
  notification: LocalNotification,
): Promise<Notification> {
  const {id, title, body, target} = notification;
  return {
    id,
    title,
    body,
    data: encodeTarget(target),
    ios: {
      threadId: id,
      ...(await getSoundOptions(notification)),
      ...(await registerCategory(notification)),
    },
  };
}

export function createIosDriver(clock: Clock): NotificationDriver {
  return {
    buildPayload,
    // The repeats are scheduled ahead, since a suspended app runs no timer.
    async postAlarm(alarm) {
      // A Bluetooth wake lasts about 10 s, too short for the fix and upload.
      NativeBackgroundTimeIOS?.extendBackgroundTime();
      const payload = await buildPayload(alarm);
      await notifee.displayNotification(payload);
      await Promise.all(
        getRepeatIds(alarm.id).map((id, index) =>
          schedulePayload(
            {...payload, id},
            clock.getTime() + (index + 1) * REPEAT_INTERVAL_MS,
          ),
        ),
      );
    },
    alarmRepostIntervalMs: (REPEAT_COUNT + 1) * REPEAT_INTERVAL_MS,
    cancelRepeats: id => notifee.cancelAllNotifications(getRepeatIds(id)),
  };
}
