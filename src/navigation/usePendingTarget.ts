import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationContainerRef,
  type Route,
} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
import {hideToast} from '../components/ToastHost';
import {selectPendingTarget, setPendingTarget} from '../core/navigation.slice';
import {selectCountdownAlertId} from '../core/urgentAlerts';
import {useRuntime} from '../hooks/useRuntime';
import {useAppSelector} from '../hooks/useStore';
import type {NotificationTarget} from '../platform/notifications';
import type {RouteParams} from './routes';

function createNavigationAction(
  {screen, ...params}: NotificationTarget,
  currentRoute: Route<string> | undefined,
): NavigationAction {
  if (screen === 'Home') {
    return StackActions.popTo(screen);
  }
  // `navigate` would replace the alert that the guardian is handling.
  return screen === 'GuardianAlert' &&
    !shallowEqual(params, currentRoute?.params)
    ? StackActions.push(screen, params)
    : CommonActions.navigate(screen, params);
}

/** Opens the screen that a manager or a notification press has requested. */
export function usePendingTarget(
  navigation: NavigationContainerRef<RouteParams>,
  isReady: boolean,
): void {
  const {store} = useRuntime();
  const pendingTarget = useAppSelector(selectPendingTarget);

  useLayoutEffect(() => {
    if (!pendingTarget || !isReady) {
      return;
    }
    // A fired airbag also raises a notification, which must not hide the countdown.
    const alertId = selectCountdownAlertId(store.getState());
    const target: NotificationTarget = alertId
      ? {screen: 'WearerAlert', alertId}
      : pendingTarget;
    Keyboard.dismiss();
    hideToast();
    navigation.dispatch(
      createNavigationAction(target, navigation.getCurrentRoute()),
    );
    store.dispatch(setPendingTarget(null));
  }, [pendingTarget, isReady, navigation, store]);
}
