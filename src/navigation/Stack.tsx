import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {ChecklistScreen} from '../screens/Checklist/ChecklistScreen';
import {GuardianAlertScreen} from '../screens/GuardianAlert/GuardianAlertScreen';
import {GuardianHomeScreen} from '../screens/GuardianHome/GuardianHomeScreen';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {JoinScreen} from '../screens/Join/JoinScreen';
import {LocationSharingScreen} from '../screens/LocationSharing/LocationSharingScreen';
import {NetworkScreen} from '../screens/Network/NetworkScreen';
import {ForgotPasswordScreen} from '../screens/Onboarding/ForgotPasswordScreen';
import {SignInScreen} from '../screens/Onboarding/SignInScreen';
import {SignUpScreen} from '../screens/Onboarding/SignUpScreen';
import {PrivacyScreen} from '../screens/Privacy/PrivacyScreen';
import {TermsScreen} from '../screens/Privacy/TermsScreen';
import {ChangePasswordScreen} from '../screens/Settings/ChangePasswordScreen';
import {ConfirmEmailScreen} from '../screens/Settings/ConfirmEmailScreen';
import {EmergencyNoteScreen} from '../screens/Settings/EmergencyNoteScreen';
import {ProfileScreen} from '../screens/Settings/ProfileScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ContactSupportScreen} from '../screens/Support/ContactSupportScreen';
import {SupportScreen} from '../screens/Support/SupportScreen';
import {VestScreen} from '../screens/Vest/VestScreen';
import {VestPairingScreen} from '../screens/VestPairing/VestPairingScreen';
import {WearerAlertScreen} from '../screens/WearerAlert/WearerAlertScreen';
import {WearerDetailScreen} from '../screens/WearerDetail/WearerDetailScreen';
import {WearerHomeScreen} from '../screens/WearerHome/WearerHomeScreen';
import type {RouteParams} from './routes';

const {Navigator, Screen} = createNativeStackNavigator<RouteParams>();

const onboardingScreens = (
  <>
    <Screen name="SignIn" component={SignInScreen} />
    <Screen name="SignUp" component={SignUpScreen} />
    <Screen name="ForgotPassword" component={ForgotPasswordScreen} />
  </>
);

const accountScreens = (
  <>
    <Screen name="Checklist" component={ChecklistScreen} />
    <Screen name="History" component={HistoryScreen} />
    <Screen name="Support" component={SupportScreen} />
    <Screen name="ContactSupport" component={ContactSupportScreen} />
    <Screen name="Settings" component={SettingsScreen} />
    <Screen name="Profile" component={ProfileScreen} />
    <Screen name="ChangePassword" component={ChangePasswordScreen} />
  </>
);

const wearerScreens = (
  <>
    <Screen name="Home" component={WearerHomeScreen} />
    <Screen name="VestPairing" component={VestPairingScreen} />
    <Screen name="Vest" component={VestScreen} />
    <Screen name="Network" component={NetworkScreen} />
    <Screen name="LocationSharing" component={LocationSharingScreen} />
    <Screen name="Privacy" component={PrivacyScreen} />
    <Screen name="EmergencyNote" component={EmergencyNoteScreen} />
    <Screen
      name="WearerAlert"
      component={WearerAlertScreen}
      options={{animation: 'none', gestureEnabled: false}}
    />
    {accountScreens}
  </>
);

const guardianScreens = (
  <>
    <Screen name="Home" component={GuardianHomeScreen} />
    <Screen name="Join" component={JoinScreen} />
    <Screen name="WearerDetail" component={WearerDetailScreen} />
    <Screen name="GuardianAlert" component={GuardianAlertScreen} />
    <Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    {accountScreens}
  </>
);

const STACK_SCREENS = {
  onboarding: onboardingScreens,
  wearer: wearerScreens,
  guardian: guardianScreens,
};

export function Stack({name}: {name: keyof typeof STACK_SCREENS}): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator screenOptions={{headerShown: false, animation}}>
      {STACK_SCREENS[name]}
      <Screen name="Terms" component={TermsScreen} />
    </Navigator>
  );
}
