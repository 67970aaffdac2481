import {expect} from '@playwright/test';
import {signIn, signUp} from '../../support/browser/onboarding';

async function visitSignInStates(phone) {
  await phone.auditState('sign-in', 'Create an account');
  await phone.pressButtons('Sign in');
  await expect(phone.getField('E-mail')).toBeFocused();
  await phone.auditState('sign-in invalid', 'Please fill this in');
  phone.allowFailures('/auth/login');
  await signIn(phone, {email: 'odile@example.org', password: 'incorrect'});
  await phone.auditState('sign-in refused', 'password is wrong');

  await phone.pressButtons('Forgot password?');
  await phone.auditState('reset', 'Reset your password');
  await phone.pressButtons('Send me a code');
  await phone.fillFields({Code: '12', 'New password': 'short'});
  await phone.pressButtons('Save and sign in');
  await expect(phone.getField('Code')).toBeFocused();
  await phone.auditState('reset invalid', 'Enter the 6 digits');

  await phone.pressButtons('Back', 'Yes, leave', 'Forgot password?');
  // The response of a server that has no SMTP_URL.
  await phone.page.route('**/reset-code', route =>
    route.fulfill({json: {delivery: 'operator'}}),
  );
  await phone.pressButtons('Send me a code');
  await phone.auditState('reset by operator', 'This service sends no e-mail');
}

async function visitSignUpStates(phone) {
  await phone.pressButtons('Create an account');
  await phone.auditState('sign-up', 'New account');
  await phone.fillFields({'Phone number (optional)': '12', 'E-mail': 'odile'});
  await phone.pressButtons('Create my account');
  await expect(phone.getField('Your name')).toBeFocused();
  await phone.auditState('sign-up invalid', 'Choose wearer or guardian');

  await phone.fillFields({'Your name': 'Odile', 'Phone number (optional)': ''});
  await phone.pressButtons('Create my account');
  await expect(phone.getField('E-mail')).toBeFocused();
  await phone.fillFields({
    'E-mail': 'odile@example.org',
    Password: 'test password',
  });
  await phone.pressButtons('Create my account');
  await expect(phone.getControl('radio', 'Wearer')).toBeFocused();
  await phone.getControl('radio', 'Wearer').click();
  await phone.pressButtons('Create my account');
  await expect(phone.page.getByRole('checkbox')).toBeFocused();

  await phone.auditDialog('sign-up discard', 'Back');
  await phone.pressButtons('Read the terms');
  await phone.auditState('terms', 'Your rights');
}

async function visitPairingStates(phone) {
  await phone.setStandInState('permissions', {bluetooth: 'blockOnRequest'});
  await phone.setStandInState('bluetooth', {isPoweredOn: false});
  await phone.setStandInState('vest', {isInRange: false});
  await phone.page.evaluate(() => {
    window.simulator.phone.device.os = 'ios';
  });
  await signUp(phone, 'Wearer', 'Odile Martin');
  await phone.auditState('pairing', 'Connect your vest');
  await phone.pressButtons('Allow Bluetooth');
  await phone.auditState('pairing denied', 'Vestline needs Bluetooth');
  await phone.setStandInState('permissions', {bluetooth: 'granted'});
  await phone.auditState('pairing powered off', 'Bluetooth is off');
  await phone.setStandInState('bluetooth', {isPoweredOn: true});
  await phone.auditState('pairing scanning', 'Looking for your vest');
  await phone.expectText('No vest found', {timeout: 30_000});
  await phone.auditState('pairing empty', 'No vest found');

  await phone.setStandInState('vest', {isInRange: true});
  await phone.pressButtons('Search again');
  await phone.auditState('pairing found', 'Choose your vest');
  await phone.pressButtons('VL-204817');
  await phone.auditState('pairing paired', 'Your vest is paired');
  await phone.getControl('switch', 'Activate').click();
  await phone.auditState('pairing armed', 'do not swipe Vestline closed');

  await phone.pressButtons('Go to Home');
  await phone.auditState('wearer home new', 'You have no guardian');
  await phone.pressButtons('You are not protected');
  await phone.auditState(
    'checklist new wearer',
    'do not swipe Vestline closed',
  );
}

export const onboardingScenarios = [
  {
    title: 'sign-in and password reset',
    routeNames: ['SignIn', 'ForgotPassword'],
    visitStates: visitSignInStates,
  },
  {
    title: 'sign-up',
    routeNames: ['SignUp', 'Terms'],
    visitStates: visitSignUpStates,
  },
  {
    title: 'pairing on an iPhone',
    routeNames: ['VestPairing', 'Home', 'Checklist'],
    visitStates: visitPairingStates,
  },
];
