import {useAppNavigation} from '../navigation/routes';
import {useGuardianManager} from './useRuntime';

/** Returns the handler for a guardian's press on an alert. */
export function useAlertOpener(): (alertId: string) => void {
  const navigation = useAppNavigation();
  const {markAlertSeen} = useGuardianManager();
  return alertId => {
    markAlertSeen(alertId);
    navigation.push('GuardianAlert', {alertId});
  };
}
