import {createNanoEvents} from 'nanoevents';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {
  NotificationActionId,
  NotificationPress,
  NotificationTarget,
} from '../../notifications';
import type {Unsubscribe} from '../../unsubscribe';
import NativeBackgroundTimeIOS from '../specs/NativeBackgroundTimeIOS';

type PressListener = (press: NotificationPress) => void;

const emitter = createNanoEvents<{press: PressListener}>();

export function onPress(listener: PressListener): Unsubscribe {
  return emitter.on('press', listener);
}

export function emitPress(press: NotificationPress): void {
  emitter.emit('press', press);
}

/** The target travels in the notification, which can outlive the process. */
export function encodeTarget(target: NotificationTarget): Notification['data'] {
  return {target: JSON.stringify(target)};
}

function handleEvent({type, detail}: Event): void {
  const encodedTarget = detail.notification?.data?.target;
  const isAction = type === EventType.ACTION_PRESS;
  const isPress = isAction || type === EventType.PRESS;
  if (!isPress || typeof encodedTarget !== 'string') {
    return;
  }
  // notify-kit has already told iOS that the press is handled, so the app
  // could be suspended before it uploads the wearer's answer.
  NativeBackgroundTimeIOS?.extendBackgroundTime();
  emitPress({
    target: JSON.parse(encodedTarget) as NotificationTarget,
    actionId: isAction
      ? (detail.pressAction?.id as NotificationActionId)
      : undefined,
  });
}

/**
 * notify-kit queues the press that starts the app and delivers it to one of
 * these handlers. getInitialNotification would report it a second time.
 */
export function registerPressHandlers(): void {
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  notifee.onForegroundEvent(handleEvent);
}
