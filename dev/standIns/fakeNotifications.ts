import {createNanoEvents} from 'nanoevents';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CancelTimeout, Clock} from '../../domain/clock';
import type {
  LocalNotification,
  NotificationActionId,
  NotificationPress,
  Notifications,
} from '../../src/platform/notifications';

interface FakeNotificationsState {
  /** In the notification shade now, oldest first. */
  displayed: LocalNotification[];
  /** Every notification that was ever displayed. */
  history: LocalNotification[];
}

export interface FakeNotifications extends Notifications {
  state: StoreApi<FakeNotificationsState>;
  pressNotification: (
    notification: LocalNotification,
    actionId?: NotificationActionId,
  ) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({
    displayed: [],
    history: [],
  }));
  const emitter = createNanoEvents<{
    press: (press: NotificationPress) => void;
  }>();
  const scheduledTimeouts = new Map<string, CancelTimeout>();

  function removeNotification(id: string): void {
    scheduledTimeouts.get(id)?.();
    state.setState(({displayed}) => ({
      displayed: displayed.filter(notification => notification.id !== id),
    }));
  }

  function addNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    state.setState(({displayed, history}) => ({
      displayed: [...displayed, notification],
      history: [...history, notification],
    }));
  }

  return {
    state,
    pressNotification: ({id, sound, target}, actionId) => {
      if (sound !== 'alarm' && !actionId) {
        removeNotification(id);
      }
      emitter.emit('press', {target, actionId});
    },
    displayNotification: notification =>
      Promise.resolve(addNotification(notification)),
    scheduleNotification: (notification, timeMs) => {
      removeNotification(notification.id);
      scheduledTimeouts.set(
        notification.id,
        clock.scheduleTimeout(
          () => addNotification(notification),
          timeMs - clock.getTime(),
        ),
      );
      return Promise.resolve();
    },
    cancelNotification: id => Promise.resolve(removeNotification(id)),
    cancelAllNotifications: () => {
      scheduledTimeouts.forEach(cancelTimeout => cancelTimeout());
      return Promise.resolve(state.setState({displayed: []}));
    },
    onPress: listener => emitter.on('press', listener),
  };
}
