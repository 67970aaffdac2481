import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {setPendingTarget} from '../core/navigation.slice';
import type {RootState} from '../core/rootReducer';
import {selectAlerts} from '../core/serverData/selectors';
import {
  selectUrgentGuardianAlertId,
  selectUrgentWearerAlertId,
} from '../core/urgentAlerts';
import {useForeground} from '../hooks/useForeground';
import {useAccountManagers, useRuntime} from '../hooks/useRuntime';
import {useAppSelector} from '../hooks/useStore';
import type {RouteParams} from './routes';

type Navigation = NavigationContainerRef<RouteParams>;

function isHandlingAlert(navigation: Navigation, state: RootState): boolean {
  const route = navigation.getCurrentRoute();
  return (
    route?.name === 'GuardianAlert' &&
    selectAlerts(state)[route.params.alertId]?.state !== 'resolved'
  );
}

/** Opens the alert that needs attention, at launch and on each foregrounding. */
export function useAlertLanding(
  navigation: Navigation,
  isReady: boolean,
): void {
  const {store} = useRuntime();
  const {guardian, refreshData} = useAccountManagers();
  // A wearer's stored alerts can finish loading after the navigator is ready.
  const wearerAlertId = useAppSelector(selectUrgentWearerAlertId);

  function requestScreen(
    screen: 'WearerAlert' | 'GuardianAlert',
    alertId: string | undefined,
  ): void {
    // The target of a pressed notification has priority.
    if (alertId && !store.getState().navigation.pendingTarget) {
      store.dispatch(setPendingTarget({screen, alertId}));
    }
  }

  function openGuardianAlert(): void {
    const state = store.getState();
    if (!isHandlingAlert(navigation, state)) {
      requestScreen('GuardianAlert', selectUrgentGuardianAlertId(state));
    }
  }

  /** Covers an alert that was sent while the app was closed or suspended. */
  async function openFetchedGuardianAlert(): Promise<void> {
    const routeKey = navigation.getCurrentRoute()?.key;
    await Promise.allSettled([refreshData()]);
    if (
      navigation.isReady() &&
      navigation.getCurrentRoute()?.key === routeKey
    ) {
      openGuardianAlert();
    }
  }

  function openUrgentAlert(): void {
    if (!isReady) {
      return;
    }
    if (guardian) {
      openGuardianAlert();
      void openFetchedGuardianAlert();
    } else {
      requestScreen('WearerAlert', wearerAlertId);
    }
  }

  const handleLaunch = useEffectEvent(openUrgentAlert);
  useEffect(() => handleLaunch(), [isReady, wearerAlertId]);
  useForeground(openUrgentAlert);
}
