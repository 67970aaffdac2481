import type {TFunction} from 'i18next';
import {EMERGENCY_NUMBER} from '../../../domain/alert';
import {selectLinks} from '../../core/serverData/selectors';
import {
  isAlarmSounding,
  selectWearerAlerts,
  type WearerAlert,
} from '../../core/wearerAlerts';
import type {
  LocalNotification,
  NotificationActionId,
} from '../../platform/notifications';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import {formatAckNames} from './formatAckNames';

/** Returns null for an alert that needs no notification. */
function buildNotification(
  alert: WearerAlert,
  hasNoGuardian: boolean,
  t: TFunction,
): LocalNotification | null {
  const {id, type, phase, serverAlert} = alert;
  const target = {screen: 'WearerAlert', alertId: id} as const;
  if (type === 'test') {
    return null;
  }
  if (phase === 'acknowledged' && serverAlert) {
    return {
      id,
      target,
      title: t('notifications.wearerAlert.acknowledgedTitle'),
      body: t('notifications.wearerAlert.acknowledged', {
        names: formatAckNames(serverAlert),
      }),
      sound: 'chime',
    };
  }
  if (phase !== 'countdown' && phase !== 'sending' && phase !== 'sent') {
    return null;
  }
  const isSounding = isAlarmSounding(alert);
  const silenceActionIds: NotificationActionId[] = isSounding
    ? ['silenceAlarm']
    : [];
  const actionIds: NotificationActionId[] =
    phase === 'countdown' ? ['cancelAlert', 'sendAlert'] : silenceActionIds;
  return {
    id,
    target,
    title: t(`notifications.wearerAlert.${type}`),
    body: t(
      `notifications.wearerAlert.${hasNoGuardian ? 'noGuardian' : phase}`,
      {number: EMERGENCY_NUMBER},
    ),
    sound: isSounding ? 'alarm' : 'none',
    actions: actionIds.map(actionId => ({
      id: actionId,
      title: t(`notifications.wearerAlert.${actionId}`),
    })),
  };
}

/** Keeps one notification, and with it the alarm, in step with each alert. */
export function startWearerAlarm(context: SessionContext): void {
  const displayedJsonById = new Map<string, string>();
  context.watchState(selectWearerAlerts, alerts => {
    const links = selectLinks(context.store.getState());
    const hasNoGuardian =
      links?.every(link => link.status !== 'active') ?? false;
    for (const alert of alerts) {
      const notification = buildNotification(
        alert,
        hasNoGuardian,
        context.i18n.t,
      );
      const json = JSON.stringify(notification);
      if (json === displayedJsonById.get(alert.id)) {
        continue;
      }
      displayedJsonById.set(alert.id, json);
      if (notification) {
        showNotification(context, notification);
      } else {
        removeNotification(context, alert.id);
      }
    }
  });
}
