import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The parameters of every route. A stack registers only its own routes. */
export type RouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};

  Home: undefined;
  Checklist: undefined;
  History: {wearerId: string} | undefined;
  Support: undefined;
  ContactSupport: undefined;
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Terms: undefined;

  VestPairing: undefined;
  Vest: undefined;
  Network: undefined;
  LocationSharing: undefined;
  Privacy: undefined;
  EmergencyNote: undefined;
  WearerAlert: {alertId: string};

  Join: undefined;
  WearerDetail: {wearerId: string};
  GuardianAlert: {alertId: string};
  ConfirmEmail: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
