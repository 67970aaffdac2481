import {useTranslation} from 'react-i18next';
import {PROBLEM_LEVELS, type Problem} from '../../domain/protection';
import type {IconName} from '../components/Icon';
import type {NoticeProps} from '../components/Notice';
import {selectSyncedAt} from '../core/serverData/selectors';
import {useProblemFix} from './useProblemFix';
import {useAppSelector} from './useStore';
import {useTimeFormat} from './useTimeFormat';

const LEVEL_TONES = {
  blocking: 'danger',
  urgent: 'warning',
  minor: 'warning',
  suggestion: 'info',
} as const;

const PROBLEM_ICONS: Record<Problem, IconName> = {
  bluetoothDenied: 'bluetooth-off',
  bluetoothOff: 'bluetooth-off',
  noVest: 'shirt',
  vestDisconnected: 'unplug',
  vestDisarmed: 'shield-off',
  vestFault: 'triangle-alert',
  noGuardian: 'users',
  offline: 'wifi-off',
  guardianAlarmDenied: 'bell-off',
  wearerAlarmDenied: 'bell-off',
  guardiansUnreachable: 'user-x',
  locationDenied: 'map-pin-off',
  backgroundLocationDenied: 'map-pin',
  fullScreenAlarmDenied: 'smartphone',
  batteryRestricted: 'battery-warning',
  emailUnconfirmed: 'mail',
  noEmergencyNote: 'notebook-pen',
  noPhone: 'phone',
};

/** Names `problem`, says why it matters, and gives the button that fixes it. */
export function useProblemNotice(problem: Problem): Required<NoticeProps> {
  const {t} = useTranslation();
  const {formatAge} = useTimeFormat();
  const syncedAt = useAppSelector(selectSyncedAt);
  return {
    tone: LEVEL_TONES[PROBLEM_LEVELS[problem]],
    icon: PROBLEM_ICONS[problem],
    title: t(`checklist.problems.${problem}.title`),
    message:
      problem === 'offline' && syncedAt
        ? t('checklist.offlineSince', {age: formatAge(syncedAt)})
        : t(`checklist.problems.${problem}.message`),
    action: useProblemFix(problem),
  };
}
