import {expect} from '@playwright/test';
import {createAccount} from '../support/app/accounts';
import {test} from '../support/browser/fixtures';
import {
  onboardWearerAndGuardian,
  readWearerCode,
  signIn,
  signUp,
} from '../support/browser/onboarding';

/** The 30 s countdown, and the 10 s within which the alert must then arrive. */
const ALERT_TIMEOUT = {timeout: 40_000};

test('1. a new wearer lands on Vest pairing, and denying Bluetooth shows the explainer with a settings link', async ({
  openPhone,
}) => {
  const wearer = await openPhone();
  await wearer.setStandInState('permissions', {bluetooth: 'blockOnRequest'});
  await signUp(wearer, 'Wearer', 'Odile Martin');
  await wearer.expectText('Vest pairing');

  await wearer.pressButtons('Allow Bluetooth');
  await wearer.expectText('Vestline needs Bluetooth');
  await wearer.pressButtons('Open settings');
  expect(await wearer.getLastSystemCall()).toMatchObject({
    name: 'openAppSettings',
  });
});

test('2. battery 19% shows on Home with one notification, and 18% gives no second one', async ({
  linkedPhones: {wearer},
}) => {
  for (const batteryPct of [19, 18]) {
    await wearer.setStandInState('vest', {batteryPct});
    await wearer.expectText(`${batteryPct}%`);
    expect(await wearer.listNotifiedTitles()).toEqual([
      'Your vest needs charging',
    ]);
  }
});

test('3. a used cartridge shows a red banner and a critical fault in History', async ({
  linkedPhones: {wearer},
}) => {
  await wearer.setStandInState('vest', {cartridge: 'used'});
  const bannerText = 'The airbag has fired. Replace the cartridge.';
  await wearer.expectText(bannerText);
  const backgroundColors = await wearer
    .getText(bannerText)
    .locator('xpath=ancestor::*')
    .evaluateAll(elements =>
      elements.map(element => getComputedStyle(element).backgroundColor),
    );
  expect(backgroundColors).toContain('rgb(180, 3, 12)');

  await wearer.pressButtons('History');
  await wearer.expectText('Critical');
  await wearer.expectText('Cartridge used');
});

test('4. a malformed code gives an inline error and no request, and a valid one a pending request', async ({
  server,
  openPhone,
}) => {
  const wearer = await openPhone(await createAccount(server, 'wearer'));
  const guardian = await openPhone();
  const submittedCodes = [];
  await signUp(guardian, 'Guardian', 'Claire Martin');
  await guardian.expectText('Join by code');
  guardian.page.on(
    'request',
    request =>
      request.method() === 'POST' &&
      submittedCodes.push(request.postDataJSON().code),
  );

  await guardian.fillFields({'Wearer’s code': 'K7Q'});
  await guardian.pressButtons('Send request');
  await guardian.expectText('A code has 8 letters and digits');

  const code = await readWearerCode(wearer);
  await guardian.fillFields({'Wearer’s code': code.toLowerCase()});
  await guardian.pressButtons('Send request');
  await wearer.expectText('Waiting for you');
  await wearer.expectText('Claire Martin');
  expect(submittedCodes).toEqual([code.replace(/\s/, '')]);
});

test('5. after approval, the guardian Home lists the wearer with status OK', async ({
  openPhone,
}) => {
  const {guardian} = await onboardWearerAndGuardian(openPhone);
  await expect(guardian.getControl('button', 'Odile Martin')).toContainText(
    'OK',
  );
});

test('6. with sharing on and canSeeLocation off, the map says "Location hidden by wearer"', async ({
  linkedPhones: {wearer, guardian},
}) => {
  await wearer.pressButtons('Location');
  await wearer.getControl('switch', 'Share my location').click();
  await wearer.expectText('Within 8 m');
  await guardian.pressButtons('Odile Martin');
  await guardian.expectText('Location hidden by wearer');

  await wearer.pressButtons('Back', 'My network');
  await wearer.getControl('switch', 'Can see location').click();
  await guardian.expectText('48.85661, 2.35222');
  await wearer.getControl('switch', 'Can see location').click();
  await guardian.expectText('Location hidden by wearer');
  await expect(guardian.getText('48.85661')).toHaveCount(0);
});

test('7. a fall cancelled at 10 s gives the guardian no push', async ({
  openPhone,
}) => {
  const {wearer, guardian} = await onboardWearerAndGuardian(openPhone);
  await wearer.simulateFall();
  await wearer.page.waitForTimeout(10_000);
  await wearer.pressButtons("I'm OK – cancel");
  await wearer.expectText('Alert cancelled');

  await guardian.page.waitForTimeout(22_000);
  expect(await guardian.listNotifiedTitles()).toEqual([
    'Odile Martin approved your request',
  ]);
});

test('8. after 30 s the push opens Alert with a map pin, and the wearer sees who acknowledged', async ({
  openPhone,
}) => {
  const {wearer, guardian} = await onboardWearerAndGuardian(openPhone);
  await wearer.simulateFall();
  await wearer.expectText(/^[1-5]$/, ALERT_TIMEOUT);
  expect(await guardian.listNotifiedTitles()).not.toContain(
    'Odile Martin fell',
  );

  await guardian.getBanner('Odile Martin fell').click();
  await expect(
    guardian.page.getByRole('img', {
      name: 'Map showing the location of Odile Martin',
    }),
  ).toBeVisible();
  await guardian.expectText('48.85661, 2.35222');
  await guardian.pressButtons('Acknowledge');
  await wearer.expectText('Acknowledged by Claire Martin');
});

test('9. a removed guardian loses the wearer, and their queries return nothing', async ({
  linkedPhones: {wearer, guardian},
}) => {
  const listRoutes = ['GET /wearers', 'GET /links', 'GET /history'];
  const countItems = () =>
    Promise.all(
      listRoutes.map(
        async route => (await guardian.account.callApi(route)).items.length,
      ),
    );
  await wearer.pressButtons('My network');
  await wearer.getControl('switch', 'Can see activity').click();
  await expect.poll(countItems).toEqual([1, 1, 1]);

  await wearer.pressButtons('Remove guardian', 'Yes, remove');
  await guardian.expectText('No wearers yet');
  expect(await countItems()).toEqual([0, 0, 0]);
});

test('10. a fall in airplane mode is queued, offers the SMS, and arrives once on reconnection', async ({
  linkedPhones: {wearer, guardian},
}) => {
  const listFalls = async () =>
    (await wearer.account.callApi('GET /history', {type: 'fall'})).items;
  await wearer.setAirplaneMode(true);
  await wearer.simulateFall();
  await wearer.pressButtons('Send help now', 'Send an SMS');
  expect(
    decodeURIComponent((await wearer.getLastSystemCall()).argument),
  ).toMatch(
    /^sms:\+33639980002\?body=.*Odile Martin.*\d\d:\d\d.*48\.85661, 2\.35222/,
  );

  await wearer.page.reload();
  await wearer.expectText('Not sent yet');
  expect(await listFalls()).toEqual([]);

  await wearer.setAirplaneMode(false);
  await wearer.expectText('Delivered');
  expect(await listFalls()).toMatchObject([{alertState: 'sent'}]);
  expect(await guardian.listNotifiedTitles()).toEqual(['Odile Martin fell']);
});

test('11. an empty support message is blocked, and a valid one is listed as open', async ({
  linkedPhones: {wearer},
}) => {
  await wearer.pressButtons('Support', 'Contact us');
  await wearer.fillFields({Subject: 'Loose strap', Message: '  '});
  await wearer.pressButtons('Send message');
  await wearer.expectText('Please fill this in.');
  expect(await wearer.account.callApi('GET /tickets')).toEqual({items: []});

  await wearer.fillFields({Message: 'The left strap slips.'});
  await wearer.pressButtons('Send message');
  await wearer.expectText(/^Open ·/);
  await wearer.expectText('Loose strap');
});

test('12. after account deletion, sign-in fails and the link vanishes for guardians', async ({
  linkedPhones: {wearer, guardian},
}) => {
  await wearer.pressButtons(
    'Settings',
    'Delete account',
    'Yes, delete everything',
  );
  await wearer.expectText('Your account has been deleted');
  await guardian.expectText('No wearers yet');

  await signIn(wearer, wearer.account.login);
  await wearer.expectText('The e-mail or password is wrong');
});
