import {useTranslation} from 'react-i18next';
import type {Wearer, WearerStatus} from '../../domain/wearer';
import {getVestWarning} from '../../domain/wearerList';
import type {ChipAppearance, ChipProps} from '../components/Chip';

const STATUS_CHIPS: Record<WearerStatus, ChipAppearance> = {
  alert: {tone: 'danger', icon: 'siren'},
  offline: {tone: 'neutral', icon: 'wifi-off'},
  vest_fault: {tone: 'warning', icon: 'triangle-alert'},
  ok: {tone: 'success', icon: 'check'},
};

export function useWearerChips(wearer: Wearer): ChipProps[] {
  const {t} = useTranslation();
  const warning = getVestWarning(wearer);
  const statusChip = {
    ...STATUS_CHIPS[wearer.status],
    label: t(`wearers.statuses.${wearer.status}`),
  };
  return warning
    ? [
        statusChip,
        {tone: 'warning', icon: 'shield-off', label: t(`wearers.${warning}`)},
      ]
    : [statusChip];
}
