import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillFields,
  getLastSystemCall,
  pressButtons,
  pressHardwareBack,
  renderApp,
  returnToForeground,
  runAction,
} from '../../../test/support/app/renderApp';
import {startScenario} from '../../../test/support/app/scenario';

const CANCEL_LABEL = "I'm OK – cancel";

let wearer, guardian, link, simulateFall;

beforeEach(async () => {
  ({wearer, guardian, link, simulateFall} = await startScenario());
  await renderApp(wearer);
});

describe('the countdown', () => {
  test('is announced every 10 s', async () => {
    await runAction(simulateFall);
    for (let second = 0; second < 25; second += 1) {
      await advanceTime(1000);
    }

    const {calls} = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
    expect(calls.map(([text]) => text)).toEqual([
      'Fall detected',
      '30 seconds left to cancel.',
      '20 seconds left to cancel.',
      '10 seconds left to cancel.',
    ]);
    expect(screen.getByRole('img', {name: '5 seconds'})).toBeVisible();
  });

  test('ignores the hardware Back button until it is cancelled', async () => {
    await runAction(simulateFall);
    await pressHardwareBack();
    expectText('Fall detected');

    await pressButtons(CANCEL_LABEL);
    await pressHardwareBack();
    expectText('You are protected');
  });

  test('stays on screen when another notification is opened', async () => {
    const {vest, notifications} = wearer.phone;
    await runAction(() => vest.state.setState({cartridge: 'used'}));
    const [cartridgeNotification] = wearer.listDisplayedNotifications();
    await runAction(simulateFall);
    await runAction(() =>
      notifications.pressNotification(cartridgeNotification),
    );

    expectText('Fall detected');
  });

  test('closes an open dialog, which would cover it', async () => {
    await pressButtons('Settings', 'Sign out');
    const question = screen.getByText('Sign out of Vestline?');
    await runAction(simulateFall);

    expect(question).not.toBeOnTheScreen();
    expectText('Fall detected');
  });

  test('returns to the form that it interrupted, with the text kept', async () => {
    await pressButtons('Settings', 'Emergency note');
    await fillFields({'Your note': 'Door code 44'});
    await runAction(simulateFall);
    await pressButtons(CANCEL_LABEL, 'Go to Home');

    expect(screen.getByDisplayValue('Door code 44')).toBeVisible();
  });

  test('says "Location unavailable" after 10 s without a fix', async () => {
    wearer.phone.geolocation.state.setState({hasSignal: false});
    await runAction(simulateFall, 9999);
    expectText('Finding your location…');

    await advanceTime(1);
    expectText('Location unavailable');
  });
});

describe('with no connection', () => {
  beforeEach(async () => {
    await runAction(() => wearer.network.setOffline(true));
    await runAction(simulateFall);
  });

  test('a cancel warns that guardians may be alerted until it is confirmed', async () => {
    await pressButtons(CANCEL_LABEL);
    expectText(/your guardians may still be alerted/);

    await runAction(() => wearer.network.setOffline(false), 1000);
    expectText('Alert cancelled');
  });

  test('the alert is not shown as sent until the server confirms it', async () => {
    await pressButtons('Send help now');
    expectText('Sending the alert');
    await advanceTime(5000);
    expectText('Not sent yet');

    await runAction(() => wearer.network.setOffline(false), 1000);
    expectText('Alert sent');
  });

  test.each([
    ['android', 'sms:+33639980002?body='],
    ['ios', 'sms:/open?addresses=+33639980002&body='],
  ])(
    'the SMS is offered after 5 s, in the link form of %s',
    async (os, expectedPrefix) => {
      wearer.phone.device.os = os;
      await advanceTime(4750);
      expectNoText('Send an SMS');
      await advanceTime(250);
      await pressButtons('Send an SMS');

      expect(getLastSystemCall(wearer).argument).toBe(
        expectedPrefix +
          encodeURIComponent(
            'Vestline: Odile Martin fell and needs help. Time: 10:00. Location: 48.85661, 2.35222',
          ),
      );
    },
  );

  test('the SMS from a phone in German has decimal points', async () => {
    wearer.phone.settings.setState({
      locale: 'de-DE',
      timeZone: 'Europe/Berlin',
    });
    await returnToForeground();
    await advanceTime(5000);
    await pressButtons('SMS senden');

    expect(decodeURIComponent(getLastSystemCall(wearer).argument)).toMatch(
      /Odile Martin ist gestürzt.*11:00.*48\.85661, 2\.35222/,
    );
  });

  test('a phone with no SMS app says to call instead', async () => {
    jest
      .spyOn(wearer.phone.links, 'openUrl')
      .mockRejectedValue(new Error('no activity handles the URL'));
    await advanceTime(5000);
    await pressButtons('Send an SMS');

    expectText('This device cannot send an SMS. Call for help instead.');
  });
});

test('with no guardian, says that nobody is alerted and offers "Call 112"', async () => {
  await runAction(() =>
    wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'}),
  );
  expectText('Nobody will be alerted if you fall.');

  await runAction(simulateFall);
  expectText('You have no guardian, so nobody will be alerted.');
  expectText('Call 112');

  await advanceTime(30_000);
  expectText('Nobody was alerted');
  await pressButtons('Call 112');
  expect(getLastSystemCall(wearer).argument).toBe('tel:112');
});

test('with no guardian and no connection, still says that there is no guardian', async () => {
  await runAction(() =>
    wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'}),
  );
  await runAction(() => wearer.network.setOffline(true));
  await runAction(simulateFall, 40_000);

  expectText(/You have no guardian/);
});

test("shows the guardian's receipt, then the acknowledgement", async () => {
  guardian.network.setOffline(true);
  await runAction(simulateFall, 30_000);
  expectText('Sending');

  await runAction(() => guardian.network.setOffline(false));
  expectText('Delivered');

  await runAction(() =>
    guardian.acknowledgeAlert(wearer.getWearerAlerts()[0].id),
  );
  expectText('Acknowledged');
});

test('after 2 min with no answer, says so and puts the calls and the SMS first', async () => {
  const listSections = () =>
    screen
      .getAllByText(/^(Call .*|Send an SMS|Your guardians)$/)
      .map(({props}) => props.children);
  await runAction(simulateFall);
  await pressButtons('Send help now');
  await advanceTime(119_000);
  expect(listSections()).toEqual(['Your guardians', 'Call 112']);

  await advanceTime(1000);
  expectText('Nobody has answered yet');
  expect(listSections()).toEqual([
    'Call 112',
    'Send an SMS',
    'Call Claire Martin',
    'Your guardians',
  ]);
});

test('Home does not say that help is coming after an acknowledged test', async () => {
  await runAction(() =>
    wearer.getManagers().wearer.alertManager.raiseAlert('test'),
  );
  await runAction(() =>
    guardian.acknowledgeAlert(wearer.getWearerAlerts()[0].id),
  );
  await pressButtons('Back');

  ['A test alert is open', 'The test worked'].forEach(expectText);
});

test('a silenced alert stays open, and can be reopened from Home and resolved', async () => {
  await runAction(simulateFall, 30_000);
  await pressButtons('Stop the sound', 'Back');
  expect([wearer.isAlarmSounding(), guardian.isAlarmSounding()]).toEqual([
    false,
    true,
  ]);

  await pressButtons(
    'Open the alert',
    'Resolve the alert',
    'It was a false alarm',
  );
  expect(guardian.listDisplayedNotifications()).toMatchObject([
    {title: 'All clear for Odile Martin', body: 'It was a false alarm.'},
  ]);
});
