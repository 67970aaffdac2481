import {expect} from '@playwright/test';
import {test} from '../support/browser/fixtures';
import {signIn} from '../support/browser/onboarding';

async function waitForCode({mailbox}, {login}) {
  await expect.poll(() => mailbox.findCode(login.email)).toBeDefined();
  return mailbox.findCode(login.email);
}

test('a password reset by e-mailed code signs in, and signs the other phone out', async ({
  server,
  openPhone,
  linkedPhones: {guardian},
}) => {
  const newPhone = await openPhone();
  await newPhone.fillFields({
    'E-mail': guardian.account.login.email.toUpperCase(),
  });
  await newPhone.pressButtons('Forgot password?', 'Send me a code');
  await newPhone.fillFields({
    Code: await waitForCode(server, guardian.account),
    'New password': 'another password',
  });
  await newPhone.pressButtons('Save and sign in');

  await newPhone.expectText('Odile Martin');
  await guardian.expectText('You have been signed out');
  expect(await guardian.listNotifiedTitles()).toEqual(['Protection is off']);
});

test('a changed password works after signing out, which warns an armed wearer', async ({
  linkedPhones: {wearer},
}) => {
  const {email, password} = wearer.account.login;
  await wearer.pressButtons('Settings', 'Change password');
  await wearer.fillFields({
    'Current password': password,
    'New password': 'another password',
  });
  await wearer.pressButtons('Change password', 'Sign out');
  await wearer.expectText('Your vest is armed, but nobody will be alerted');
  await wearer.pressButtons('Yes, sign out');

  await signIn(wearer, {email, password: 'another password'});
  await wearer.expectText('You are protected');
});

test('My network shows how the guardian can be reached', async ({
  server,
  linkedPhones: {wearer, guardian},
}) => {
  await guardian.setAirplaneMode(true);
  await wearer.expectText('No guardian can be reached');
  await guardian.expectText('Last updated just now');
  await wearer.pressButtons('My network');
  await wearer.expectText('Not reachable');

  await guardian.setAirplaneMode(false);
  await wearer.expectText('Alerts on');
  await guardian.pressButtons(
    'Alerts are on',
    'Confirm my e-mail',
    'Send me a code',
  );
  await guardian.fillFields({
    Code: await waitForCode(server, guardian.account),
  });
  await guardian.pressButtons('Confirm');
  await guardian.expectText('Alerts also reach you by e-mail');

  await guardian.page.close();
  await wearer.expectText('E-mail only');
});

test('the export reaches the share sheet as JSON', async ({
  linkedPhones: {wearer},
}) => {
  await wearer.pressButtons('Settings', 'Export all my data');
  await expect
    .poll(() => wearer.getLastSystemCall())
    .toMatchObject({name: 'shareJsonFile'});
  expect(JSON.parse((await wearer.getLastSystemCall()).argument)).toMatchObject(
    {
      user: {email: wearer.account.login.email},
      events: [{type: 'armed'}],
    },
  );
});
