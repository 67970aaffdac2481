import type {TFunction} from 'i18next';
import type {Alert} from '../../../domain/alert';
import {formatAckNames} from '../../managers/alerts/formatAckNames';

export function describeResponse(alert: Alert, t: TFunction): string {
  return alert.acks.length > 0
    ? t('notifications.guardianAlert.responding', {
        names: formatAckNames(alert),
      })
    : t('guardianAlert.noResponse');
}
