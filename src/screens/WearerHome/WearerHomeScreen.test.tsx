import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  getLastSystemCall,
  pressButtons,
  pressControl,
  renderApp,
  returnToForeground,
  runAction,
} from '../../../test/support/app/renderApp';
import {startScenario} from '../../../test/support/app/scenario';

let wearer, link;

const updateVest = changes => wearer.phone.vest.state.setState(changes);
const forgetVest = () => wearer.getManagers().wearer.vestManager.forgetVest();

function setPermission(name, setting) {
  wearer.phone.permissions.state.setState({[name]: setting});
  return returnToForeground();
}

function expectUnprotected(cause) {
  expectText('You are not protected');
  expectText(cause);
}

beforeEach(async () => {
  ({wearer, link} = await startScenario());
  await renderApp(wearer);
});

describe('"You are protected" is replaced by the cause and its fix', () => {
  test('without the Bluetooth permission, which is rechecked in the foreground', async () => {
    await setPermission('bluetooth', 'blockOnRequest');
    expectUnprotected('Bluetooth is not allowed');

    await pressButtons('Allow Bluetooth', 'Open settings');
    expect(getLastSystemCall(wearer).name).toBe('openAppSettings');
    await setPermission('bluetooth', 'granted');
    expectText('You are protected');
  });

  test('with Bluetooth off', async () => {
    await runAction(() =>
      wearer.phone.bluetooth.state.setState({isPoweredOn: false}),
    );
    expectUnprotected('Bluetooth is off');

    await pressButtons('Turn on Bluetooth');
    expect(getLastSystemCall(wearer).name).toBe('openBluetoothSettings');
  });

  test('with no vest, whose pairing can be put off', async () => {
    await runAction(forgetVest);
    await pressButtons('Pair a vest');
    expectText('Choose your vest');

    await pressButtons('Not now');
    expectUnprotected('No vest is paired');
  });

  test('with a disconnected vest', async () => {
    await runAction(() => updateVest({isUnresponsive: true}), 100_000);
    await runAction(() => updateVest({isUnresponsive: false}));
    expectUnprotected('Your vest is not connected');

    await pressButtons('Reconnect');
    expectText('You are protected');
  });

  test('with a disarmed vest', async () => {
    await pressControl('switch', 'Vest armed');
    expectUnprotected('Your vest is not armed');

    await pressButtons('Arm my vest');
    expectText('You are protected');
  });

  test.each([
    [{cartridge: 'missing'}, /has no cartridge/, 'Cartridge missing'],
    [{faults: ['sensor']}, /a fall may be missed/, 'Sensor fault'],
    [{batteryPct: 10}, /Charge the vest now/, 'Battery almost empty'],
  ])(
    'with the critical fault %j',
    async (changes, expectedAdvice, expectedFault) => {
      await runAction(() => updateVest(changes));
      expectUnprotected(expectedAdvice);

      await pressButtons('You are not protected', 'See what to do');
      expectText(expectedFault);
    },
  );

  test('with no guardian', async () => {
    await runAction(() =>
      wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'}),
    );
    expectUnprotected('You have no guardian');

    await pressButtons('Add a guardian');
    expectText('Your code');
  });

  test('with no connection, along with the age of the data', async () => {
    await runAction(() => wearer.network.setOffline(true), 180_000);
    expectUnprotected(/Last updated 3 min ago/);

    wearer.network.setHttpDown(false);
    await pressButtons('Check the connection');
    expectText('You are protected');
  });
});

test.each([
  ['notifications', 'Allow notifications'],
  ['location', 'Allow location'],
  ['fullScreenAlarm', 'Allow full-screen alerts'],
  ['batteryExemption', 'Allow background use'],
])(
  'the checklist requests the permission %s with one button',
  async (name, fixLabel) => {
    await setPermission(name, 'grantOnRequest');
    await pressButtons('You are protected, 1 thing to fix', fixLabel);

    expectText('Nothing needs fixing');
  },
);

test('a muted fault gives no notification and keeps its banner', async () => {
  await pressButtons('Settings');
  await pressControl('switch', 'Vest faults');
  await pressButtons('Back');
  await runAction(() => updateVest({cartridge: 'used', batteryPct: 19}));

  expectText('The airbag has fired. Replace the cartridge.');
  expect(wearer.listNotifiedTitles()).toEqual(['Your vest needs charging']);
});

test('the arm switch does not move when the vest does not answer', async () => {
  await pressControl('switch', 'Vest armed');
  updateVest({isUnresponsive: true});
  await pressControl('switch', 'Vest armed');
  expect(screen.getByRole('switch', {busy: true})).not.toBeChecked();

  await advanceTime(9999);
  await advanceTime(1);
  expectText(/The vest did not answer/);
  expect(screen.getByRole('switch', {busy: false})).not.toBeChecked();
});

test('pairing shows "No vest found" after 20 s, and a retry pairs and activates the vest', async () => {
  await runAction(forgetVest);
  updateVest({isInRange: false, armed: false});
  await pressButtons('Pair a vest');
  await advanceTime(19_999);
  expectText('Looking for your vest');
  await advanceTime(1);
  expectText('No vest found');

  updateVest({isInRange: true});
  await pressButtons('Search again', 'VL-204817, Everyday');
  expectText('1.4.2');
  await pressControl('switch', 'Activate');
  await pressButtons('Go to Home');
  expectText('You are protected');
});

describe('the Vest screen', () => {
  test('shows the details, and forgets the vest only after a confirmation', async () => {
    await pressButtons('Vest', 'Forget vest', 'Cancel');
    ['VL-204817', 'Everyday', '1.4.2', '10:00', '82%', 'Ready'].forEach(
      expectText,
    );

    await pressButtons('Forget vest', 'Yes, forget it');
    expectText('No vest is paired');
  });

  test("describes the activity chart in text, in the viewer's time zone", async () => {
    const activity = {
      intervals: [
        {startedAt: '2027-02-28T21:00:00Z', endedAt: '2027-03-01T00:30:00Z'},
      ],
      falls: [{id: 'fall', occurredAt: '2027-02-28T23:30:00Z'}],
    };
    wearer.phone.settings.setState({timeZone: 'Europe/Paris'});
    wearer.network.interceptRequests(({url}, forwardRequest) =>
      url === '/activity' ? {status: 200, data: activity} : forwardRequest(),
    );
    await pressButtons('Vest');

    expect(
      screen.getByRole('img', {
        name: /28 February: armed for 2 h\. Today: armed for 1\.5 h, 1 fall\.$/,
      }),
    ).toBeVisible();
  });
});
