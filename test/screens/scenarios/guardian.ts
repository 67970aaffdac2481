import {expect} from '@playwright/test';
import {MINUTE_MS, toIsoTime} from '../../../domain/time';
import {signUp} from '../../support/browser/onboarding';
import {
  createTestPosition,
  createTestWearer,
  linkTestUsers,
} from '../../support/server/testUsers';
import {signInUser} from '../audit/fixtures';
import {addHistory, createLinkedUsers, WEARER_NAME} from './testData';

async function submitCode(phone, {code}) {
  await phone.fillFields({'Wearer’s code': code});
  await phone.pressButtons('Send request');
}

async function answerRequest(wearer, status) {
  const {items} = await wearer.get('/links');
  await wearer.patch(`/links/${items[0].id}`, {status});
}

async function visitJoinStates(phone, server) {
  const wearer = await createTestWearer(server, {displayName: WEARER_NAME});
  const wearerCode = await wearer.get('/codes/current');
  await signUp(phone, 'Guardian', 'Claire Martin');
  await phone.auditState('join', 'Follow a wearer');
  await submitCode(phone, {code: 'K7Q'});
  await expect(phone.getField('Wearer’s code')).toBeFocused();
  await phone.auditState('join invalid', 'A code has 8');
  await submitCode(phone, wearerCode);
  await phone.auditState('join pending', 'Request sent');
  await phone.pressButtons('Go to Home');
  await phone.auditState('guardian home empty', 'No wearers yet');
  await phone.pressButtons('You may miss alerts');
  await phone.auditState('checklist new guardian', 'To do');
  await phone.pressButtons('Back', 'Withdraw', 'Join');

  await submitCode(phone, wearerCode);
  await phone.expectText('Request sent');
  await answerRequest(wearer, 'declined');
  await phone.auditState('join declined', 'was not approved');
  await phone.pressButtons('Enter another code');
  await submitCode(phone, wearerCode);
  await phone.expectText('Request sent');
  await answerRequest(wearer, 'active');
  await phone.auditState('join approved', 'You now follow');
}

async function addResidents(server, guardian) {
  const vestsByName = {
    'Jan de Vries': {cartridge: 'expired'},
    'Marek Nowak': {lastSyncAt: toIsoTime(Date.now() - 12 * MINUTE_MS)},
    'Greta Lind': {armed: false},
    'Luca Bianchi': {batteryPct: 100},
    'Søren Müller': null,
  };
  for (const [displayName, vest] of Object.entries(vestsByName)) {
    const resident = await createTestWearer(server, {displayName});
    await linkTestUsers(resident, guardian);
    if (vest) {
      await resident.uploadVest(vest);
    }
  }
}

async function visitListStates(phone, server) {
  const {guardian} = await createLinkedUsers(server);
  await addResidents(server, guardian);
  const stalledRequests = await phone.stallRequests('/wearers');
  await signInUser(phone, guardian);
  await phone.auditLoadStates('guardian home', 'Home', stalledRequests);
  await phone.restoreRequests();
  await phone.auditState('guardian home', 'Marek Nowak');
  await phone.fillFields({Search: 'zz'});
  await phone.auditState('guardian home no match', 'Nobody matches');
  await phone.pressButtons('Clear the search', 'Marek Nowak');
  await phone.auditState('detail hidden', 'Location hidden by wearer');
  await phone.pressButtons('Back', WEARER_NAME);
  await phone.auditState('detail empty', 'No events yet');
  await phone.setAirplaneMode(true);
  await phone.auditState('detail offline', 'No connection');
  await phone.pressButtons('Back');
  await phone.auditState('guardian home offline', 'No connection');
}

async function visitDetailStates(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  await addHistory(server, wearer);
  await wearer.patch('/me', {locationSharing: true});
  await wearer.uploadVest();
  await wearer.uploadFixes([createTestPosition(server)]);
  await signInUser(phone, guardian);
  const stalledRequests = await phone.stallRequests('/(history|activity)');
  await phone.pressButtons(WEARER_NAME);
  await phone.auditLoadStates('detail', 'Recent activity', stalledRequests);
  await phone.restoreRequests();
  await phone.auditState('detail', 'A fall on that day');
  await phone.auditDialog('detail leave', 'Stop following');
  await phone.pressButtons('See the full history');
  await phone.auditState('history guardian', 'Low battery');
  await phone.auditDialog('history wearer filter', 'Wearer');
  await phone.pressButtons('Back', 'Stop following', 'Yes, stop following');
  await phone.auditState('detail removed', 'You no longer follow');
}

export const guardianScenarios = [
  {
    title: 'joining a wearer',
    routeNames: ['Join', 'Home', 'Checklist'],
    visitStates: visitJoinStates,
  },
  {
    title: "a carer's list",
    routeNames: ['Home', 'WearerDetail'],
    visitStates: visitListStates,
  },
  {
    title: "a wearer's details",
    routeNames: ['WearerDetail', 'History'],
    visitStates: visitDetailStates,
  },
];
