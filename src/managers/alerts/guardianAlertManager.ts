import {isAlertActive, type Alert} from '../../../domain/alert';
import {
  removeAnnouncement,
  storeAnnouncement,
  updateAnnouncement,
  type Announcement,
} from '../../core/announcements.slice';
import {selectAlerts} from '../../core/serverData/selectors';
import type {LocalNotification} from '../../platform/notifications';
import type {PushGateway} from '../../platform/pushGateway';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import {
  buildAlertNotification,
  buildAllClearNotification,
  buildPositionNotification,
  getPositionNotificationId,
} from './guardianNotifications';

export interface GuardianAlertManager {
  /**
   * Stops the alarm until the next repeat, and confirms delivery. Call it only
   * for an action by the user: the app can open by itself while they sleep.
   */
  markAlertSeen: (alertId: string) => void;
}

/** Returns null when the displayed notification is still correct. */
function selectSound(
  alert: Alert,
  previous: Announcement | undefined,
): LocalNotification['sound'] | null {
  const isRepeat = !previous || alert.repeatCount > previous.repeatCount;
  if (alert.state === 'sent') {
    return isRepeat ? 'alarm' : null;
  }
  if (!previous || (isRepeat && alert.remindedAt)) {
    return 'chime';
  }
  return previous.state === 'sent' ? 'none' : null;
}

/** Announces each alert once per `repeatCount`, from the socket or from HTTP. */
export function startGuardianAlertManager(
  context: SessionContext,
  pushGateway: PushGateway,
): GuardianAlertManager {
  const {store, platform, logRejection} = context;

  function changeAnnouncement(
    alertId: string,
    changes: Partial<Announcement>,
  ): void {
    store.dispatch(updateAnnouncement({alertId, changes}));
  }

  async function displayAlert(notification: LocalNotification): Promise<void> {
    await platform.notifications.displayNotification(notification);
    if (
      (await platform.permissions.checkPermission('notifications')) ===
      'granted'
    ) {
      changeAnnouncement(notification.id, {isDisplayed: true});
    }
  }

  function announceAlert(alert: Alert): void {
    const previous = store.getState().announcements[alert.id];
    const sound = selectSound(alert, previous);
    const announcement: Announcement = {
      state: alert.state,
      repeatCount: alert.repeatCount,
      hasPosition: alert.position !== null || previous?.hasPosition === true,
      isSounding: sound ? sound === 'alarm' : previous?.isSounding === true,
      isDisplayed: previous?.isDisplayed === true,
    };
    if (sound) {
      logRejection(
        'displayAlert',
        displayAlert(buildAlertNotification(context, alert, sound)),
      );
    } else if (alert.position && !previous?.hasPosition) {
      showNotification(context, buildPositionNotification(context, alert));
    }
    store.dispatch(storeAnnouncement({alertId: alert.id, announcement}));
  }

  /** `alert` is undefined when this guardian can no longer read it. */
  function closeAnnouncement(alertId: string, alert: Alert | undefined): void {
    store.dispatch(removeAnnouncement(alertId));
    removeNotification(context, getPositionNotificationId(alertId));
    if (alert && alert.type !== 'test') {
      showNotification(context, buildAllClearNotification(context, alert));
    } else {
      removeNotification(context, alertId);
    }
  }

  /** A cached alert may be over: it sounds again once the server confirms it. */
  function suspendAlarm(alert: Alert): void {
    if (store.getState().announcements[alert.id]?.isSounding) {
      changeAnnouncement(alert.id, {
        isSounding: false,
        repeatCount: alert.repeatCount - 1,
      });
      showNotification(context, buildAlertNotification(context, alert, 'none'));
    }
  }

  function markAlertSeen(alertId: string): void {
    const repeatCount =
      selectAlerts(store.getState())[alertId]?.repeatCount ?? 0;
    changeAnnouncement(alertId, {
      isSounding: false,
      isDisplayed: true,
      repeatCount,
    });
    removeNotification(context, alertId);
  }

  context.watchState(selectAlerts, (alerts, previousAlerts) => {
    for (const alertId of Object.keys(store.getState().announcements)) {
      const alert = alerts[alertId];
      if (!alert || !isAlertActive(alert)) {
        closeAnnouncement(alertId, alert);
      }
    }
    Object.values(alerts)
      .filter(
        alert => isAlertActive(alert) && alert !== previousAlerts?.[alert.id],
      )
      .forEach(previousAlerts ? announceAlert : suspendAlarm);
  });
  context.addCleanup(pushGateway.onOpen(markAlertSeen));
  return {markAlertSeen};
}
