import escapeHtml from 'escape-html';
import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import {SECOND_MS} from '../../../../domain/time';
import {COLORS} from '../../../theme';
import type {LocalNotification} from '../../notifications';
import type {NotificationDriver} from './notificationDriver';
import {encodeTarget} from './presses';

type Sound = LocalNotification['sound'];

/** NotificationChannels.kt creates them. */
export const CHANNEL_IDS: Record<Sound, string> = {
  alarm: 'alarm',
  chime: 'updates',
  none: 'status',
};

/** `importance`, `sound` and `defaults` are for Android 7, with no channels. */
const SOUND_OPTIONS: Record<Sound, NotificationAndroid> = {
  alarm: {
    category: AndroidCategory.ALARM,
    color: COLORS.danger,
    visibility: AndroidVisibility.PUBLIC,
    fullScreenAction: {
      id: 'lockScreenAlarm',
      launchActivity: 'com.vestline.app.AlarmActivity',
    },
    loopSound: true,
    ongoing: true,
    autoCancel: false,
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
  },
  chime: {importance: AndroidImportance.HIGH},
  none: {importance: AndroidImportance.LOW, defaults: [AndroidDefaults.LIGHTS]},
};

/** notify-kit parses every Android text as HTML. */
function toHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function buildPayload(notification: LocalNotification): Notification {
  const {id, title, body, sound, target, actions = []} = notification;
  return {
    id,
    title: toHtml(title),
    body: toHtml(body),
    data: encodeTarget(target),
    android: {
      channelId: CHANNEL_IDS[sound],
      smallIcon: 'logo',
      color: COLORS.primary,
      showTimestamp: true,
      style: body
        ? {type: AndroidStyle.BIGTEXT, text: toHtml(body)}
        : undefined,
      pressAction: {id: 'default'},
      // With no launchActivity, a button works without unlocking the phone.
      actions: actions.map(action => ({
        title: toHtml(action.title),
        pressAction: {id: action.id},
      })),
      ...SOUND_OPTIONS[sound],
    },
  };
}

export const androidDriver: NotificationDriver = {
  buildPayload: notification => Promise.resolve(buildPayload(notification)),
  async postAlarm(alarm) {
    await notifee.displayNotification(buildPayload(alarm));
    // Second, because it writes to a database and can fail on a full disk.
    await notifee.cancelTriggerNotification(alarm.id);
  },
  // Opening the shade or a swipe ends the loop, and a repost restarts it. The
  // app cannot play the sound itself: Android 17 mutes background playback.
  alarmRepostIntervalMs: 6 * SECOND_MS,
};
