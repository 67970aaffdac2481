import {expect} from '@playwright/test';
import {createAccount, linkAccounts} from '../support/app/accounts';
import {test} from '../support/browser/fixtures';

const ALERT_TIMEOUT = {timeout: 35_000};

for (const isServerRestarted of [false, true]) {
  test(`the guardian is alerted when the wearer's phone dies at second 5${isServerRestarted ? ' and the server restarts' : ''}`, async ({
    server,
    linkedPhones: {wearer, guardian},
  }) => {
    await wearer.simulateFall();
    await wearer.page.waitForTimeout(5000);
    await wearer.page.close();
    if (isServerRestarted) {
      await server.restartServer();
    }

    await guardian.getBanner('Odile Martin fell').click(ALERT_TIMEOUT);
    await guardian.expectText('48.85661, 2.35222');
    expect(await guardian.listNotifiedTitles()).toEqual(['Odile Martin fell']);
  });
}

test('"I need help" shows the position and the emergency note until the guardian resolves it', async ({
  linkedPhones: {wearer, guardian},
}) => {
  await wearer.pressButtons('Settings', 'Emergency note');
  await wearer.fillFields({'Your note': 'Door code <b>4471</b>'});
  await wearer.pressButtons('Save');
  await wearer.expectText('Your account');
  await wearer.pressButtons('Back', 'I need help');

  await guardian.getBanner('Odile Martin needs help').click();
  await guardian.expectText('Door code <b>4471</b>');
  await guardian.pressButtons('Call wearer');
  expect((await guardian.getLastSystemCall()).argument).toBe(
    'tel:+33639980001',
  );

  await guardian.pressButtons('Acknowledge', 'Resolve the alert');
  await guardian.expectText('hides the position');
  await guardian.pressButtons('Help has arrived');
  await wearer.expectText('Alert resolved');
  await expect(guardian.getText(/4471|48\.85661/)).toHaveCount(0);
});

test('a test alert is labelled as a test and leaves the status OK', async ({
  linkedPhones: {wearer, guardian},
}) => {
  await wearer.pressButtons(
    'My network',
    'Send a test alert',
    'Yes, send the test',
  );
  await wearer.expectText('Delivered');
  await expect(guardian.getControl('button', 'Odile Martin')).toContainText(
    'OK',
  );

  await guardian.getBanner('Test alert from Odile Martin').click();
  await guardian.expectText('This is only a test');
  await guardian.pressButtons('Acknowledge');
  await wearer.expectText('The test worked');
});

test('a second alert does not replace the one that the guardian is handling', async ({
  server,
  openPhone,
  linkedPhones: {wearer, guardian},
}) => {
  const rooferAccount = await createAccount(server, 'wearer', {
    displayName: 'Marek Nowak',
  });
  await linkAccounts(rooferAccount, guardian.account);
  const roofer = await openPhone(rooferAccount);
  await roofer.setStandInState('vest', {model: 'Height Pro'});
  await roofer.simulateFall();
  await roofer.pressButtons('Send help now');
  await guardian.getBanner('Marek Nowak fell').click();

  await wearer.simulateFall();
  await wearer.pressButtons('Send help now');
  await guardian.expectText('Odile Martin fell');
  await guardian.expectText('hanging in a harness');
  await guardian.expectText('a drop of 3.2 m');
});

test('a cold start lands on the Alert screen of both phones, each in its own time zone', async ({
  openPhone,
  linkedPhones: {wearer, guardian},
}) => {
  await wearer.simulateFall();
  await wearer.expectText('Location found');
  await wearer.page.reload();
  await wearer.pressButtons('Send help now');
  await wearer.expectText('Alert sent');

  const distantGuardian = await openPhone(guardian.account, {
    timezoneId: 'America/Montreal',
  });
  await guardian.page.reload();
  const [{occurredAt}] = (await wearer.account.callApi('GET /alerts')).items;
  for (const [phone, timeZone] of [
    [guardian, 'Europe/Paris'],
    [distantGuardian, 'America/Montreal'],
  ]) {
    const expectedTime = new Date(occurredAt).toLocaleTimeString('en-GB', {
      timeStyle: 'short',
      timeZone,
    });
    await expect(phone.getControl('button', 'Acknowledge')).toContainText(
      'I am getting help to them',
    );
    await phone.expectText(`${expectedTime} · just now`);
  }
});
