import {expect} from '@playwright/test';
import {
  createTestGuardian,
  createTestWearer,
  TEST_PASSWORD,
} from '../../support/server/testUsers';
import {signInUser} from '../audit/fixtures';
import {addHistory} from './testData';

async function visitHistoryStates(phone, server) {
  const wearer = await createTestWearer(server);
  await addHistory(server, wearer);
  await signInUser(phone, wearer);
  const stalledRequests = await phone.stallRequests('/history');
  await phone.pressButtons('History');
  await phone.auditLoadStates('history', 'Type of event', stalledRequests);
  await phone.auditDialog('history type filter', 'Type of event');
  await phone.restoreRequests();
  await phone.auditState('history', 'Low battery');
  await phone.pressButtons('Type of event');
  await phone.getControl('radio', 'Help request').click();
  await phone.auditState('history empty', 'No events match');
  await phone.setAirplaneMode(true);
  await phone.auditState('history offline', 'No connection');
}

async function visitSupportStates(phone, server) {
  const stalledRequests = await phone.stallRequests('/tickets');
  await signInUser(phone, await createTestWearer(server));
  await phone.pressButtons('Support');
  await phone.auditLoadStates('support', 'Your messages', stalledRequests);
  await phone.pressButtons('Contact us');
  await phone.fillFields({Subject: 'Loose strap'});
  await phone.pressButtons('Send message');
  await expect(phone.getField('Message')).toBeFocused();
  await phone.auditState('contact invalid', 'Please fill this in');
  await phone.fillFields({Message: 'The left strap slips.'});
  await phone.pressButtons('Send message');
  await phone.auditState('contact error', 'The service is unavailable');
  await phone.restoreRequests();
  await phone.pressButtons('Send message');
  await phone.auditState('support ticket', /^Open ·/);

  const questions = phone.page
    .locator('#app')
    .getByRole('button', {expanded: false});
  while ((await questions.count()) > 0) {
    await questions.first().click();
  }
  await phone.setAirplaneMode(true);
  await phone.auditState('support answers offline', 'No connection');
}

async function visitWearerSettings(phone, server) {
  await signInUser(phone, await createTestWearer(server));
  await phone.pressButtons('Settings');
  await phone.auditState('settings wearer', 'Emergency note');
  await phone.auditDialog('settings language', 'Language');
  await phone.auditDialog('settings delete', 'Delete account');
  await phone.pressButtons('Profile');
  await phone.auditState('profile', 'Your name');
  await phone.pressButtons('Back', 'Emergency note');
  await phone.auditState('emergency note', 'Your note');
  await phone.pressButtons('Back', 'Change password');
  await phone.fillFields({
    'Current password': 'incorrect',
    'New password': 'another password',
  });
  phone.allowFailures('/me/password');
  await phone.pressButtons('Change password');
  await expect(phone.getField('Current password')).toBeFocused();
  await phone.auditState('password refused', 'not your current password');

  await phone.pressButtons('Back', 'Yes, leave');
  await phone.setAirplaneMode(true);
  await phone.setStandInState('vest', {batteryPct: 15});
  await phone.auditState('settings offline', 'No connection');
  await phone.auditDialog('settings sign-out', 'Sign out');
  await phone.pressButtons('Sign out', 'Yes, sign out');
  await phone.auditState('sign-in after sign-out', 'You have signed out');
}

async function visitGuardianSettings(phone, server) {
  const guardian = await createTestGuardian(server);
  await signInUser(phone, guardian);
  await phone.pressButtons('Support');
  await phone.auditState('support empty', 'Messages that you send us');
  await phone.pressButtons('Back', 'Settings');
  await phone.auditState('settings guardian', 'Confirm e-mail');
  await phone.pressButtons('Confirm e-mail');
  await phone.auditState('e-mail', 'We will send a code');
  await phone.pressButtons('Send me a code');
  await phone.auditState('e-mail code', 'Enter the code');

  phone.allowFailures('/');
  await guardian.post('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: 'another password',
  });
  await phone.auditState('sign-in after expiry', 'You have been signed out');
  await signInUser(phone, await createTestGuardian(server));
  await phone.pressButtons(
    'Settings',
    'Delete account',
    'Yes, delete everything',
  );
  await phone.auditState('sign-in after deletion', 'has been deleted');
}

export const accountScenarios = [
  {title: 'History', routeNames: ['History'], visitStates: visitHistoryStates},
  {
    title: 'Support',
    routeNames: ['Support', 'ContactSupport'],
    visitStates: visitSupportStates,
  },
  {
    title: "a wearer's settings",
    routeNames: [
      'Settings',
      'Profile',
      'EmergencyNote',
      'ChangePassword',
      'SignIn',
    ],
    visitStates: visitWearerSettings,
  },
  {
    title: "a guardian's settings",
    routeNames: ['Support', 'Settings', 'ConfirmEmail', 'SignIn'],
    visitStates: visitGuardianSettings,
  },
];
