import type {TFunction} from 'i18next';
import type {WearerAlert} from '../../core/wearerAlerts';

export function describePosition(
  {position, isLocating}: WearerAlert,
  t: TFunction,
): string {
  return position
    ? t('location.found', {accuracyM: Math.ceil(position.accuracyM)})
    : t(isLocating ? 'location.locating' : 'location.unavailable');
}
