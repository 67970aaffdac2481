import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listProblems,
  PROBLEM_LEVELS,
  type Problem,
} from '../../../domain/protection';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {selectChecklist, selectProtection} from '../../core/protection';
import {selectSyncedAt} from '../../core/serverData/selectors';
import {useProblemFix} from '../../hooks/useProblemFix';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';

const LEVEL_TONES = {
  blocking: 'danger',
  urgent: 'warning',
  minor: 'warning',
  suggestion: 'info',
} as const;

const PROBLEM_ICONS: Partial<Record<Problem, IconName>> = {
  bluetoothDenied: 'bluetooth-off',
  bluetoothOff: 'bluetooth-off',
  noVest: 'shirt',
  vestDisconnected: 'unplug',
  vestDisarmed: 'shield-off',
  noGuardian: 'users',
  offline: 'wifi-off',
  guardianAlarmDenied: 'bell-off',
  wearerAlarmDenied: 'bell-off',
  locationDenied: 'map-pin-off',
  emailUnconfirmed: 'mail',
  noEmergencyNote: 'notebook-pen',
  noPhone: 'phone',
};

/** Names a problem, says why it matters, and has the button that fixes it. */
export function ProblemNotice({problem}: {problem: Problem}): ReactNode {
  const {t} = useTranslation();
  const {formatAge} = useTimeFormat();
  const syncedAt = useAppSelector(selectSyncedAt);
  return (
    <Notice
      tone={LEVEL_TONES[PROBLEM_LEVELS[problem]]}
      icon={PROBLEM_ICONS[problem]}
      title={t(`checklist.problems.${problem}.title`)}
      message={
        problem === 'offline' && syncedAt
          ? t('checklist.offlineSince', {age: formatAge(syncedAt)})
          : t(`checklist.problems.${problem}.message`)
      }
      action={useProblemFix(problem)}
    />
  );
}

/** Omits `vestFault`, for which VestProblemNotices names each fault. */
export function UrgentProblemNotices(): ReactNode {
  return useAppSelector(selectProtection)
    .urgentProblems.filter(problem => problem !== 'vestFault')
    .map(problem => <ProblemNotice key={problem} problem={problem} />);
}

/** Shows those of `problems` that the checklist currently reports. */
export function ProblemNotices({problems}: {problems: Problem[]}): ReactNode {
  return listProblems(useAppSelector(selectChecklist))
    .filter(problem => problems.includes(problem))
    .map(problem => <ProblemNotice key={problem} problem={problem} />);
}
