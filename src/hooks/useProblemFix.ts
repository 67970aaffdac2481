import {useTranslation} from 'react-i18next';
import type {Problem} from '../../domain/protection';
import type {ButtonProps} from '../components/Button';
import {showToast} from '../components/ToastHost';
import {selectPermissions} from '../core/permissions.slice';
import {useAppNavigation} from '../navigation/routes';
import type {PermissionName} from '../platform/permissions';
import {useAction} from './useAction';
import {useAccountManagers, useRuntime} from './useRuntime';
import {useAppSelector} from './useStore';

const MISSING_PERMISSIONS = {
  bluetoothDenied: 'bluetooth',
  guardianAlarmDenied: 'notifications',
  wearerAlarmDenied: 'notifications',
  locationDenied: 'location',
  backgroundLocationDenied: 'backgroundLocation',
  fullScreenAlarmDenied: 'fullScreenAlarm',
  batteryRestricted: 'batteryExemption',
} satisfies Partial<Record<Problem, PermissionName>>;
type PermissionProblem = keyof typeof MISSING_PERMISSIONS;

function isPermissionProblem(problem: Problem): problem is PermissionProblem {
  return problem in MISSING_PERMISSIONS;
}

/** Returns the one button that fixes `problem`. */
export function useProblemFix(problem: Problem): ButtonProps {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {platform, permissionManager} = useRuntime();
  const {wearer, refreshData} = useAccountManagers();
  const permissions = useAppSelector(selectPermissions);
  const isBlocked =
    isPermissionProblem(problem) &&
    permissions[MISSING_PERMISSIONS[problem]] === 'blocked';

  const fixes: Record<Exclude<Problem, PermissionProblem>, () => unknown> = {
    bluetoothOff: platform.links.openBluetoothSettings,
    noVest: () => navigation.navigate('VestPairing'),
    vestDisconnected: () => {
      wearer?.vestManager.reconnectVest();
      showToast('info', t('vest.reconnecting'));
    },
    vestDisarmed: () => wearer?.vestManager.setVestArmed(true),
    vestFault: () => navigation.navigate('Vest'),
    noGuardian: () => navigation.navigate('Network'),
    guardiansUnreachable: () => navigation.navigate('Network'),
    offline: refreshData,
    emailUnconfirmed: () => navigation.navigate('ConfirmEmail'),
    noEmergencyNote: () => navigation.navigate('EmergencyNote'),
    noPhone: () => navigation.navigate('Profile'),
  };

  async function fixProblem(): Promise<void> {
    if (isBlocked) {
      await platform.links.openAppSettings();
    } else if (isPermissionProblem(problem)) {
      await permissionManager.requestPermission(MISSING_PERMISSIONS[problem]);
    } else {
      await fixes[problem]();
    }
  }

  const [onPress, isBusy] = useAction(
    fixProblem,
    problem === 'vestDisarmed' ? t('vest.commandFailed') : undefined,
  );
  const label = t(
    isBlocked ? 'common.openSettings' : `checklist.problems.${problem}.fix`,
  );
  return {label, onPress, isBusy};
}
