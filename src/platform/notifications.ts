import type {Unsubscribe} from './unsubscribe';

/** The screen that a press on a notification opens. */
export type NotificationTarget =
  | {screen: 'Home' | 'Vest' | 'Network' | 'Support' | 'Checklist'}
  | {screen: 'WearerAlert' | 'GuardianAlert'; alertId: string}
  | {screen: 'WearerDetail'; wearerId: string};

export type NotificationActionId = 'cancelAlert' | 'sendAlert' | 'silenceAlarm';

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  /** Plain text, which can contain a user's name. */
  title: string;
  /** Plain text, which can contain a user's name. */
  body: string;
  /**
   * `alarm` sounds and vibrates, in silent mode too, until the notification is
   * cancelled or replaced. `chime` plays the default sound once.
   */
  sound: 'alarm' | 'chime' | 'none';
  target: NotificationTarget;
  actions?: {id: NotificationActionId; title: string}[];
}

export interface NotificationPress {
  target: NotificationTarget;
  /** Undefined for a press on the notification itself. */
  actionId?: NotificationActionId;
}

export interface Notifications {
  displayNotification: (notification: LocalNotification) => Promise<void>;
  /** The system displays it at `timeMs`, even if the app has been killed. */
  scheduleNotification: (
    notification: LocalNotification,
    timeMs: number,
  ) => Promise<void>;
  /** Removes the displayed or scheduled notification, and stops its alarm. */
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Reports presses in the foreground and in the background. */
  onPress: (listener: (press: NotificationPress) => void) => Unsubscribe;
}
