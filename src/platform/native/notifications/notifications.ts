import pLimit from 'p-limit';
import {Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import type {CancelTimeout, Clock} from '../../../../domain/clock';
import {SECOND_MS} from '../../../../domain/time';
import type {LocalNotification, Notifications} from '../../notifications';
import {logError} from '../logError';
import {getAlarms, removeAlarm, upsertAlarm} from './activeAlarms';
import {androidDriver} from './androidNotifications';
import {createIosDriver} from './iosNotifications';
import {schedulePayload} from './notificationDriver';
import {onPress} from './presses';

/** notify-kit throws on a time that has passed when the call reaches it. */
const MIN_SCHEDULE_DELAY_MS = SECOND_MS;

export function createNotifications(clock: Clock): Notifications {
  const driver = Platform.OS === 'ios' ? createIosDriver(clock) : androidDriver;
  // notify-kit runs calls on a thread pool, where a cancel could overtake the
  // display before it and leave an alarm sounding.
  const runInOrder = pLimit(1);
  const repostTimeouts = new Map<string, CancelTimeout>();

  function startAlarm(alarm: LocalNotification): Promise<void> {
    repostTimeouts.get(alarm.id)?.();
    repostTimeouts.set(
      alarm.id,
      clock.scheduleTimeout(() => {
        startAlarm(alarm).catch(error =>
          logError('Alarm repost failed', error),
        );
      }, driver.alarmRepostIntervalMs),
    );
    upsertAlarm(alarm);
    return runInOrder(() => driver.postAlarm(alarm));
  }

  function stopAlarm(id: string): void {
    repostTimeouts.get(id)?.();
    repostTimeouts.delete(id);
    removeAlarm(id);
  }

  async function removeFromSystem(id: string): Promise<void> {
    await notifee.cancelNotification(id);
    await driver.cancelRepeats?.(id);
  }

  function displayNotification(notification: LocalNotification): Promise<void> {
    if (notification.sound === 'alarm') {
      return startAlarm(notification);
    }
    stopAlarm(notification.id);
    return runInOrder(async () => {
      await removeFromSystem(notification.id);
      await notifee.displayNotification(
        await driver.buildPayload(notification),
      );
    });
  }

  function scheduleNotification(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void> {
    if (timeMs < clock.getTime() + MIN_SCHEDULE_DELAY_MS) {
      return displayNotification(notification);
    }
    stopAlarm(notification.id);
    return runInOrder(async () => {
      // This replaces the earlier trigger in one step, so a kill never leaves none.
      await schedulePayload(await driver.buildPayload(notification), timeMs);
      await notifee.cancelDisplayedNotification(notification.id);
      await driver.cancelRepeats?.(notification.id);
    });
  }

  return {
    displayNotification,
    scheduleNotification,
    cancelNotification(id) {
      stopAlarm(id);
      return runInOrder(() => removeFromSystem(id));
    },
    cancelAllNotifications() {
      getAlarms().forEach(alarm => stopAlarm(alarm.id));
      return runInOrder(() => notifee.cancelAllNotifications());
    },
    onPress,
  };
}
