import type {Alert} from '../../../domain/alert';
import {formatClockTime} from '../../locales/formatClockTime';
import type {LocalNotification} from '../../platform/notifications';
import type {RuntimeContext} from '../support/context';
import {formatAckNames} from './formatAckNames';

export const getPositionNotificationId = (alertId: string): string =>
  `${alertId}/position`;

function describeAlert({i18n, platform}: RuntimeContext, alert: Alert): string {
  const {t, language} = i18n;
  if (alert.state === 'acknowledged') {
    return alert.remindedAt
      ? t('notifications.guardianAlert.reminder')
      : t('notifications.guardianAlert.responding', {
          names: formatAckNames(alert),
        });
  }
  if (alert.type === 'test') {
    return t('notifications.guardianAlert.testBody');
  }
  const summary = t(
    `notifications.guardianAlert.${alert.position ? 'withPosition' : 'withoutPosition'}`,
    {
      time: formatClockTime(
        alert.occurredAt,
        language,
        platform.device.getTimeZone(),
      ),
    },
  );
  return alert.harnessRisk
    ? `${t('notifications.guardianAlert.harness')} ${summary}`
    : summary;
}

export function buildAlertNotification(
  context: RuntimeContext,
  alert: Alert,
  sound: LocalNotification['sound'],
): LocalNotification {
  return {
    id: alert.id,
    target: {screen: 'GuardianAlert', alertId: alert.id},
    title: context.i18n.t(`notifications.guardianAlert.${alert.type}`, {
      name: alert.wearer.displayName,
    }),
    body: describeAlert(context, alert),
    sound,
  };
}

export function buildPositionNotification(
  {i18n: {t}}: RuntimeContext,
  alert: Alert,
): LocalNotification {
  return {
    id: getPositionNotificationId(alert.id),
    target: {screen: 'GuardianAlert', alertId: alert.id},
    title: t('notifications.guardianAlert.positionTitle', {
      name: alert.wearer.displayName,
    }),
    body: t('notifications.guardianAlert.positionBody'),
    sound: 'chime',
  };
}

export function buildAllClearNotification(
  {i18n: {t}}: RuntimeContext,
  alert: Alert,
): LocalNotification {
  return {
    id: alert.id,
    target: {screen: 'GuardianAlert', alertId: alert.id},
    title: t('notifications.guardianAlert.allClearTitle', {
      name: alert.wearer.displayName,
    }),
    body: t(`notifications.guardianAlert.${alert.outcome ?? 'helped'}`),
    sound: 'chime',
  };
}
