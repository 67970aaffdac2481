import {createAccount, linkAccounts} from '../../../test/support/app/accounts';
import {
  expectNoText,
  expectText,
  getLastSystemCall,
  pressButtons,
  pressControl,
  renderApp,
  returnToForeground,
  runAction,
} from '../../../test/support/app/renderApp';
import {startScenario} from '../../../test/support/app/scenario';

let network, wearer, simulateFall;

const fetchCode = () => wearer.callApi('GET /codes/current');
const createGuardian = displayName =>
  createAccount(network, 'guardian', {displayName});

async function createPendingGuardian(displayName) {
  const guardian = await createGuardian(displayName);
  await runAction(async () =>
    guardian.callApi('POST /links', await fetchCode()),
  );
  return guardian;
}

beforeEach(async () => {
  ({network, wearer, simulateFall} = await startScenario());
  await renderApp(wearer);
});

describe('My network', () => {
  beforeEach(() => pressButtons('My network'));

  test('copies and shares the new code after a regeneration', async () => {
    const {code: previousCode} = await fetchCode();
    await pressButtons(
      'Regenerate code',
      'Yes, make a new code',
      'Copy',
      'Share',
    );

    const {code} = await fetchCode();
    const expectedText = `${code.slice(0, 4)} ${code.slice(4)}`;
    expect(code).not.toBe(previousCode);
    expect(wearer.phone.activity.getState().systemCalls).toEqual([
      {name: 'copyText', argument: expectedText},
      {name: 'shareText', argument: expect.stringContaining(expectedText)},
    ]);
  });

  test('approves one request with only the chosen permission, and declines another', async () => {
    const approvedGuardian = await createPendingGuardian('Paul');
    const declinedGuardian = await createPendingGuardian('Eve');
    await pressControl('switch', 'Can see activity, Paul');
    await pressButtons('Decline, Eve', 'Approve, Paul');

    expect((await approvedGuardian.callApi('GET /links')).items).toMatchObject([
      {status: 'active', canSeeActivity: true, canSeeLocation: false},
    ]);
    expect((await declinedGuardian.callApi('GET /links')).items).toEqual([]);
    expectText('Guardians (2 of 10)');
    expectNoText('Eve');
  });

  test('offers no approval at the limit of 10, until a guardian is removed', async () => {
    await runAction(async () => {
      for (let index = 1; index < 10; index += 1) {
        await linkAccounts(wearer, await createGuardian(`Guardian ${index}`));
      }
    });
    await createPendingGuardian('Paul');
    expectText('You have reached the limit of 10 guardians');
    expectNoText('Approve');

    await pressButtons('Remove guardian, Claire Martin', 'Yes, remove');
    expectText('Approve');
  });
});

test('Location sharing warns while location is allowed only while using the app', async () => {
  const {permissions} = wearer.phone;
  permissions.state.setState({backgroundLocation: 'blockOnRequest'});
  await pressButtons('Location');
  await pressControl('switch', 'Share my location');
  ['Alerts may lack a position', '10:00', 'Within 8 m'].forEach(expectText);

  await pressButtons('Open settings');
  expect(getLastSystemCall(wearer).name).toBe('openAppSettings');
  permissions.grantAllPermissions();
  await returnToForeground();
  expectNoText('Alerts may lack a position');
});

describe('Privacy', () => {
  test('shows the location as visible only with the permission and sharing on', async () => {
    await pressButtons('Settings', 'Privacy', 'Change what a guardian sees');
    await pressControl('switch', 'Can see location');
    await pressButtons('Back');
    expectText('Sees where your past alerts happened');
    expectText('Does not see where you are');

    await pressButtons('Location sharing');
    await pressControl('switch', 'Share my location');
    await pressButtons('Back');
    expectText('Sees where you are');
    expectText('Does not see your activity or cancelled falls');
    expectText('Does not see your emergency note');
  });

  test('shows what an open alert reveals to a guardian with no permission', async () => {
    await runAction(simulateFall, 30_000);
    await pressButtons('Back', 'Settings', 'Privacy');

    expectText('Sees where you are');
    expectText('Sees your emergency note, because an alert is open');
  });
});
