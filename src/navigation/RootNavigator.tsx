import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {Role} from '../../domain/user';
import {Gradient} from '../components/Gradient';
import type {RootState} from '../core/rootReducer';
import {selectSession} from '../core/session.slice';
import {useForeground} from '../hooks/useForeground';
import {useRuntime} from '../hooks/useRuntime';
import {useAppSelector} from '../hooks/useStore';
import {GRADIENTS} from '../theme';
import type {RouteParams} from './routes';
import {Stack} from './Stack';
import {useAlertLanding} from './useAlertLanding';
import {usePendingTarget} from './usePendingTarget';

/** A new account starts on its setup screen, with Home below it. */
function getInitialState({
  session,
  vest,
  serverData,
}: RootState): InitialState | undefined {
  const hasStartedSetup = vest.pairedVest || serverData.links?.length;
  if (
    session.status !== 'signedIn' ||
    !session.isNewAccount ||
    hasStartedSetup
  ) {
    return undefined;
  }
  const routeNames: (keyof RouteParams)[] = [
    'Home',
    session.role === 'wearer' ? 'VestPairing' : 'Join',
  ];
  return {routes: routeNames.map(name => ({name}))};
}

function AccountNavigator({role}: {role: Role}): ReactNode {
  const {store} = useRuntime();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const [isReady, setIsReady] = useState(false);
  usePendingTarget(navigationRef, isReady);
  useAlertLanding(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      onReady={() => setIsReady(true)}>
      <Stack name={role} />
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const session = useAppSelector(selectSession);
  useForeground(useRuntime().handleForeground);
  switch (session.status) {
    case 'loading':
      return <Gradient colors={GRADIENTS.standard.dark} />;
    case 'signedOut':
      return (
        <NavigationContainer>
          <Stack name="onboarding" />
        </NavigationContainer>
      );
    case 'signedIn':
      return <AccountNavigator key={session.userId} role={session.role} />;
  }
}
