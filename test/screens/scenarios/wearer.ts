import {MAX_ACTIVE_GUARDIANS} from '../../../domain/link';
import {VEST_FAULTS} from '../../../domain/vest';
import {
  addTestGuardian,
  createTestGuardian,
  createTestWearer,
  requestTestLink,
} from '../../support/server/testUsers';
import {signInUser} from '../audit/fixtures';
import {
  addHistory,
  confirmEmail,
  createLinkedUsers,
  GUARDIAN_NAME,
} from './testData';

async function visitHomeStates(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  await signInUser(phone, wearer);
  await phone.auditState(
    'wearer home unreachable',
    'No guardian can be reached',
  );
  await confirmEmail(server, guardian);
  await requestTestLink(wearer, await createTestGuardian(server));
  await phone.auditState('wearer home', 'You are protected');
  await phone.pressButtons('You are protected');
  await phone.auditState('checklist complete', 'Worth adding');
  await phone.pressButtons('Back');

  await phone.setStandInState('vest', {
    armed: false,
    batteryPct: 15,
    cartridge: 'used',
  });
  await phone.auditState('wearer home faults', 'The airbag has fired');
  await phone.setStandInState('vest', {cartridge: 'unknown'});
  await phone.setStandInState('vest', {isInRange: false});
  await phone.setAirplaneMode(true);
  await phone.auditState('wearer home offline', 'No connection');
  await phone.getControl('switch', 'Vest armed').click();
  await phone.auditState('wearer home toast', 'The vest did not answer');
}

async function visitVestStates(phone, server) {
  const {wearer} = await createLinkedUsers(server);
  await addHistory(server, wearer);
  await signInUser(phone, wearer);
  const stalledRequests = await phone.stallRequests('/activity');
  await phone.pressButtons('Vest');
  await phone.auditLoadStates('vest', 'Last 7 days', stalledRequests);
  await phone.restoreRequests();
  await phone.auditState('vest', 'A fall on that day');
  await phone.setStandInState('vest', {
    batteryPct: 5,
    cartridge: 'missing',
    faults: VEST_FAULTS,
  });
  await phone.auditState('vest faults', 'Sensor fault');
  await phone.auditDialog('vest forget', 'Forget vest');
  await phone.pressButtons('Forget vest', 'Yes, forget it');
  await phone.auditState('vest empty', 'No vest is paired');
}

async function visitNetworkStates(phone, server) {
  const wearer = await createTestWearer(server);
  const stalledRequests = await phone.stallRequests('/(links|codes)');
  await signInUser(phone, wearer);
  await phone.pressButtons('My network');
  await phone.auditLoadStates('network', 'Your code', stalledRequests);
  await phone.restoreRequests();
  await phone.auditState('network empty', 'No guardians yet');
  await phone.auditDialog('network regenerate', 'Regenerate code');

  await confirmEmail(
    server,
    await addTestGuardian(server, wearer, {
      displayName: GUARDIAN_NAME,
      canSeeLocation: true,
    }),
  );
  await requestTestLink(
    wearer,
    await createTestGuardian(server, {phone: '+33639980004'}),
  );
  await phone.auditState('network', 'Waiting for you');
  await phone.auditDialog('network remove', 'Remove guardian');
  await phone.auditDialog('network test', 'Send a test alert');
  await Promise.all(
    Array.from({length: MAX_ACTIVE_GUARDIANS - 1}, () =>
      addTestGuardian(server, wearer),
    ),
  );
  await phone.auditState('network full', 'You have reached the limit');
  await phone.setAirplaneMode(true);
  await phone.auditState('network offline', 'No connection');
}

async function visitPrivacyStates(phone, server) {
  const {wearer, guardian} = await createLinkedUsers(server);
  const stalledRequests = await phone.stallRequests('/links');
  await signInUser(phone, wearer);
  await phone.auditState('wearer home loading', 'Checking…');
  await phone.page.reload();
  await phone.pressButtons('Settings', 'Privacy');
  await phone.auditLoadStates('privacy', 'Who sees what', stalledRequests);
  await phone.restoreRequests();
  await phone.auditState('privacy', GUARDIAN_NAME);

  await phone.pressButtons('Location sharing');
  await phone.auditState('location off', 'Nobody');
  await phone.setStandInState('permissions', {
    backgroundLocation: 'blockOnRequest',
  });
  await phone.getControl('switch', 'Share my location').click();
  await phone.auditState('location on', 'Within 8 m');
  await guardian.patch(`/links/${guardian.linkId}`, {status: 'removed'});
  await phone.expectText('Nobody');
  await phone.setAirplaneMode(true);
  await phone.auditState('location offline', 'No connection');
  await phone.pressButtons('Back');
  await phone.auditState('privacy empty offline', 'nobody sees anything');
}

export const wearerScenarios = [
  {
    title: "the wearer's Home",
    routeNames: ['Home', 'Checklist'],
    visitStates: visitHomeStates,
  },
  {title: 'Vest', routeNames: ['Vest'], visitStates: visitVestStates},
  {
    title: 'My network',
    routeNames: ['Network'],
    visitStates: visitNetworkStates,
  },
  {
    title: 'Privacy and Location',
    routeNames: ['Home', 'Privacy', 'LocationSharing'],
    visitStates: visitPrivacyStates,
  },
];
