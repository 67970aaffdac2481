import notifee, {TriggerType, type Notification} from 'react-native-notify-kit';
import type {LocalNotification} from '../../notifications';

/** What differs between Android and iOS notifications. */
export interface NotificationDriver {
  buildPayload: (notification: LocalNotification) => Promise<Notification>;
  postAlarm: (alarm: LocalNotification) => Promise<void>;
  /** How often `postAlarm` must be called to keep the alarm sounding. */
  alarmRepostIntervalMs: number;
  /** Removes the further notifications that `postAlarm` added, if any. */
  cancelRepeats?: (id: string) => Promise<void>;
}

/**
 * Android's default alarm type fires in Doze, and falls back to an inexact
 * time without SCHEDULE_EXACT_ALARM. `timeMs` must be in the future.
 */
export async function schedulePayload(
  payload: Notification,
  timeMs: number,
): Promise<void> {
  await notifee.createTriggerNotification(payload, {
    type: TriggerType.TIMESTAMP,
    timestamp: timeMs,
  });
}
