import {expect} from '@playwright/test';
import {
  createTestPosition,
  createTestWearer,
  linkTestUsers,
} from '../../support/server/testUsers';
import {signInUser} from '../audit/fixtures';
import {createLinkedUsers, WEARER_NAME} from './testData';

async function visitFallStates(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  const roofer = await createTestWearer(server, {displayName: 'Marek Nowak'});
  await linkTestUsers(roofer, guardian);
  await roofer.uploadVest({model: 'Height Pro'});
  await wearer.uploadVest();
  await wearer.patch('/me', {
    emergencyNote: '12 rue des Lilas. Door code 4471.',
  });
  await signInUser(phone, guardian);
  await phone.pressButtons(WEARER_NAME);

  await wearer.sendAlert({position: createTestPosition(server)});
  await phone.auditState('detail alert', 'Tap to respond');
  await phone.pressButtons('Open the alert');
  await phone.auditState('guardian alert', 'Door code 4471');
  const {id: alertId} = await roofer.sendAlert({dropHeightM: 3.2});
  await phone.auditState('guardian alert second', 'Marek Nowak fell');
  for (const label of ['Acknowledge', 'Call wearer', 'Call 112']) {
    await expect(phone.getControl('button', label)).toBeInViewport({ratio: 1});
  }
  await phone.pressNotification({screen: 'Home'});
  await phone.auditState('guardian home alerts', 'And 1 more alert');
  await phone.pressNotification({screen: 'GuardianAlert', alertId});
  await phone.auditState('guardian alert harness', 'hanging in a harness');

  await phone.pressButtons('Acknowledge', `${WEARER_NAME} fell`, 'Acknowledge');
  await phone.auditState('guardian alert acknowledged', 'You have said');
  await phone.auditDialog('guardian alert resolve', 'Resolve the alert');
  await phone.pressButtons('Resolve the alert', 'It was a false alarm');
  await phone.auditState('guardian alert resolved', 'All clear');
}

async function visitOtherStates(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  await signInUser(phone, guardian);
  const stalledRequests = await phone.stallRequests('/alerts/');
  await phone.pressNotification({
    screen: 'GuardianAlert',
    alertId: crypto.randomUUID(),
  });
  await phone.auditLoadStates('guardian alert', 'Go to Home', stalledRequests);
  await phone.restoreRequests();
  await phone.pressButtons('Go to Home');
  await phone.pressNotification({
    screen: 'GuardianAlert',
    alertId: crypto.randomUUID(),
  });
  await phone.auditState('guardian alert missing', 'no longer available');

  await wearer.uploadEvent({type: 'test', severity: 'info'});
  await phone.pressButtons('Go to Home', 'Open the alert');
  await phone.auditState('guardian alert test', 'This is only a test');
  await phone.pressButtons('Acknowledge', 'End the test');
  await phone.expectText('The test has ended');

  await wearer.sendAlert({type: 'sos'});
  await phone.page.reload();
  await phone.auditState(
    'guardian alert sounding',
    'I am getting help to them',
  );
  await phone.setAirplaneMode(true);
  await phone.expectText('No connection');
  await phone.pressButtons('Acknowledge');
  await phone.auditState('guardian alert offline', 'could not connect');
}

export const guardianAlertScenarios = [
  {
    title: 'two falls at once',
    routeNames: ['WearerDetail', 'GuardianAlert', 'Home'],
    visitStates: visitFallStates,
  },
  {
    title: "a guardian's other alerts",
    routeNames: ['GuardianAlert'],
    visitStates: visitOtherStates,
  },
];
