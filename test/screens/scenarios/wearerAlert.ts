import {expect} from '@playwright/test';
import {MINUTE_MS} from '../../../domain/time';
import {createTestWearer} from '../../support/server/testUsers';
import {waitUntil} from '../../support/waitUntil';
import {signInUser} from '../audit/fixtures';
import {createLinkedUsers} from './testData';

/** The buttons, the title and the seconds must be visible without scrolling. */
function auditCountdown(phone, stateName, expectedText, expectedButtonCount) {
  const app = phone.page.locator('#app');
  return phone.auditState(stateName, expectedText, async () => {
    const buttons = app.getByRole('button');
    await expect(buttons).toHaveCount(expectedButtonCount);
    for (const element of [
      ...(await buttons.all()),
      app.getByRole('heading'),
      phone.getText(/^\d+$/),
    ]) {
      await expect(element).toBeInViewport({ratio: 0.99});
    }
  });
}

/** Each audit causes a refresh, which could ask for an alert before its upload. */
async function signInWearer(phone, wearer) {
  const alertPathPattern = /\/alerts\/[\w-]+$/;
  await phone.page.route(alertPathPattern, async route => {
    const [alertPath] = route.request().url().match(alertPathPattern);
    await waitUntil(() => wearer.get(alertPath));
    await route.continue();
  });
  await signInUser(phone, wearer);
}

async function acknowledgeAlert(guardian) {
  const {items} = await guardian.get('/alerts');
  await guardian.post(
    `/alerts/${items.find(({state}) => state === 'sent').id}/ack`,
  );
}

async function visitOnlineStages(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  await signInWearer(phone, wearer);
  await phone.simulateFall();
  await auditCountdown(phone, 'countdown', 'Your guardian will be alerted', 2);
  await phone.pressButtons('Send help now');
  await phone.auditState('alert sent', 'Alert sent');
  await phone.skipTime(2 * MINUTE_MS);
  await phone.auditState('alert unanswered', 'Nobody has answered yet');
  await acknowledgeAlert(guardian);
  await phone.auditState('alert acknowledged', 'Help is on the way');
  await phone.pressButtons('Back');
  await phone.auditState('wearer home alert', 'Your fall alert is open');
  await phone.pressButtons('Open the alert');
  await phone.auditDialog('alert resolve', 'Resolve the alert');
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Resolve the alert', 'Help has arrived');
  await phone.auditState('alert resolving', 'Closing the alert');
  await phone.setAirplaneMode(false);
  await phone.auditState('alert resolved', 'Alert resolved');
}

async function visitOfflineStages(phone, server) {
  await signInUser(phone, (await createLinkedUsers(server)).wearer);
  await phone.expectText('1 active');
  await phone.setAirplaneMode(true);
  await phone.pressButtons('I need help');
  await auditCountdown(phone, 'countdown sos', 'Getting help', 2);
  await phone.auditState('alert unconfirmed', 'Not sent yet');
  await phone.auditDialog('alert cancel', "I'm OK – cancel");
  await phone.pressButtons("I'm OK – cancel", 'Yes, I am OK');
  await phone.auditState('alert cancelling', 'Cancelling the alert');

  await phone.simulateFall();
  await auditCountdown(phone, 'countdown offline', 'Send an SMS', 3);
  await phone.pressButtons("I'm OK – cancel");
  await phone.setAirplaneMode(false);
  await phone.foregroundApp();
  await phone.auditState('alert cancelled', 'Alert cancelled');
  await phone.pressNotification({
    screen: 'WearerAlert',
    alertId: crypto.randomUUID(),
  });
  await phone.auditState('alert missing', 'no longer available');
}

async function visitStagesWithoutGuardian(phone, server) {
  await phone.setStandInState('geolocation', {hasSignal: false});
  await signInWearer(phone, await createTestWearer(server));
  await phone.simulateFall();
  await auditCountdown(
    phone,
    'countdown no guardian',
    'so nobody will be alerted',
    3,
  );
  await phone.pressButtons('Send help now');
  await phone.auditState('alert no guardian', 'Nobody was alerted');
  await phone.stallRequests('/alerts/.*/send');
  await phone.simulateFall();
  await phone.pressButtons('Send help now');
  await phone.auditState('alert sending', 'Sending the alert');
}

async function visitTestStages(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  await signInWearer(phone, wearer);
  await phone.pressButtons(
    'My network',
    'Send a test alert',
    'Yes, send the test',
  );
  await phone.auditState('alert test sent', 'Test sent');
  await acknowledgeAlert(guardian);
  await phone.auditState('alert test acknowledged', 'The test worked');
  await phone.pressButtons('End the test');
  await phone.auditState('alert test ended', 'Test ended');
}

export const wearerAlertScenarios = [
  {
    title: "a wearer's alert",
    routeNames: ['WearerAlert', 'Home'],
    visitStates: visitOnlineStages,
  },
  {
    title: "a wearer's alert while offline",
    routeNames: ['WearerAlert'],
    visitStates: visitOfflineStages,
  },
  {
    title: "a wearer's alert without a guardian",
    routeNames: ['WearerAlert'],
    visitStates: visitStagesWithoutGuardian,
  },
  {
    title: "a wearer's test alert",
    routeNames: ['WearerAlert'],
    visitStates: visitTestStages,
  },
];
