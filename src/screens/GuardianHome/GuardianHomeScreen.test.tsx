import {fireEvent, screen} from '@testing-library/react-native';
import {createAccount, linkAccounts} from '../../../test/support/app/accounts';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillFields,
  getLastSystemCall,
  pressButtons,
  pressControl,
  renderApp,
  returnToForeground,
  runAction,
} from '../../../test/support/app/renderApp';
import {startScenario} from '../../../test/support/app/scenario';

let network, wearer, guardian, link, simulateFall;

const removeLink = () =>
  wearer.callApi(`PATCH /links/${link.id}`, {status: 'removed'});
const listRows = () => screen.queryAllByLabelText(/seen/);
const listRowNames = () =>
  listRows().map(({props}) => props.accessibilityLabel.split(',')[0]);

async function addWearers(displayNames) {
  for (const displayName of displayNames) {
    await linkAccounts(
      await createAccount(network, 'wearer', {displayName}),
      guardian,
    );
  }
}

beforeEach(async () => {
  ({network, wearer, guardian, link, simulateFall} = await startScenario({
    canSeeActivity: true,
  }));
  await renderApp(guardian);
});

describe('the wearer list', () => {
  test('shows the status, and a second chip for a disarmed or missing vest', async () => {
    await runAction(() => addWearers(['Anna Roux']));
    await runAction(() =>
      wearer.phone.vest.state.setState({armed: false, batteryPct: 10}),
    );

    expect(listRows().map(({props}) => props.accessibilityLabel)).toEqual([
      'Odile Martin, 10% · seen just now, Vest fault, Not armed',
      'Anna Roux, Not seen yet, OK, No vest',
    ]);
  });

  test('filters by "To check", and by a search that ignores case and accents', async () => {
    const unpairedNames = ['Anna', 'Émile', 'Hélène Roux', 'Paul', 'Zoé'];
    await runAction(() => addWearers(unpairedNames));
    expect(listRowNames()).toEqual([...unpairedNames, 'Odile Martin']);
    expect(screen.getByRole('img', {name: '1 of 6 is OK'})).toBeVisible();

    await pressControl('checkbox', 'To check');
    expect(listRowNames()).toEqual(unpairedNames);
    await fillFields({Search: 'HELENE'});
    expect(listRowNames()).toEqual(['Hélène Roux']);
    await fillFields({Search: 'odile'});
    expectText('Nobody matches');
  });

  test("renders one row of 50, and makes no request, for one wearer's update", async () => {
    await runAction(() =>
      addWearers(Array.from({length: 49}, (_, index) => `Resident ${index}`)),
    );
    // A list mounts rows beyond its first batch only once it has a layout.
    const list = screen.UNSAFE_getByType('RCTScrollView');
    fireEvent(list, 'layout', {
      nativeEvent: {layout: {width: 390, height: 5000}},
    });
    fireEvent(list, 'contentSizeChange', 390, 5000);
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      await advanceTime(100);
    }
    // Each render of a row gives its host element a new props object.
    const previousProps = new Set(listRows().map(({props}) => props));
    expect(previousProps.size).toBe(50);
    guardian.network.requests.length = 0;

    await runAction(() => wearer.phone.vest.state.setState({batteryPct: 81}));

    expect(
      listRows()
        .filter(({props}) => !previousProps.has(props))
        .map(({props}) => props.accessibilityLabel),
    ).toEqual(['Odile Martin, 81% · seen just now, OK']);
    expect(guardian.network.requests).toEqual([]);
  });

  test('drops a wearer on return to the foreground when the removal event was lost', async () => {
    guardian.network.dropSocketEvents();
    await runAction(removeLink);
    expect(listRowNames()).toEqual(['Odile Martin']);

    await returnToForeground();
    expectText('No wearers yet');
  });
});

test('a guardian can leave, ask again, and is told of a refusal', async () => {
  await pressButtons(
    'Odile Martin',
    'Stop following',
    'Yes, stop following',
    'Go to Home',
    'Join by code',
  );
  const {code} = await wearer.callApi('GET /codes/current');
  await fillFields({'Wearer’s code': code});
  await pressButtons('Send request');
  expectText('Request sent, waiting for approval.');

  const [{id}] = (await wearer.callApi('GET /links')).items;
  await runAction(() =>
    wearer.callApi(`PATCH /links/${id}`, {status: 'declined'}),
  );
  expectText('Your request was not approved');
});

test('an open Wearer screen follows a revoked permission and a removed link', async () => {
  await pressButtons('Odile Martin');
  ['Last 7 days', 'Armed'].forEach(expectText);

  await runAction(() =>
    wearer.callApi(`PATCH /links/${link.id}`, {canSeeActivity: false}),
  );
  expectText(/Activity hidden by wearer/);
  ['Last 7 days', 'Armed'].forEach(expectNoText);

  await runAction(removeLink);
  expectText('You no longer follow this wearer');
  expectNoText(/Odile|VL-204817/);
});

test('History filters by wearer', async () => {
  await runAction(() => addWearers(['Anna Roux']));
  await pressButtons('History');
  ['Armed', 'Odile Martin'].forEach(expectText);

  await pressButtons('Wearer');
  await pressControl('radio', 'Anna Roux');
  expectText('No events match');
});

describe('an open Alert screen', () => {
  beforeEach(async () => {
    await runAction(simulateFall, 30_000);
    await returnToForeground();
  });

  test('keeps sounding until the guardian acts, because it opened by itself', async () => {
    expect(guardian.isAlarmSounding()).toBe(true);

    await pressButtons('Stop the sound');
    expect(guardian.isAlarmSounding()).toBe(false);
    expectText('Nobody has responded yet');
  });

  test('shows coordinates to copy on a phone with no map', async () => {
    expect(guardian.phone.PositionMap).toBeNull();
    expectText('48.85661, 2.35222');

    await pressButtons('Copy the coordinates');
    expect(getLastSystemCall(guardian)).toEqual({
      name: 'copyText',
      argument: '48.85661, 2.35222',
    });
  });

  test('names another responder, and offers the resolution only after an own acknowledgement', async () => {
    const responder = await createAccount(network, 'guardian', {
      displayName: 'Paul',
    });
    await linkAccounts(wearer, responder);
    await runAction(() =>
      responder.callApi(`POST /alerts/${wearer.getWearerAlerts()[0].id}/ack`),
    );
    expectText('Paul');
    expectNoText('Resolve the alert');

    await pressButtons('Acknowledge');
    expectText('Resolve the alert');
  });

  test('reports an acknowledgement that failed, and keeps the button', async () => {
    guardian.network.setHttpDown(true);
    await pressButtons('Acknowledge');
    expectText(/could not connect/);
    expectText('Nobody has responded yet');

    guardian.network.setHttpDown(false);
    await pressButtons('Acknowledge');
    expectText(/You have said that you are getting help/);
  });

  test('drops the alert and the wearer when an action gets 404 on a removed link', async () => {
    guardian.network.dropSocketEvents();
    await runAction(removeLink);
    await pressButtons('Acknowledge');
    expectText('This alert is no longer available');

    await pressButtons('Go to Home');
    expectText('No wearers yet');
  });

  test('hides the alert when the link is removed', async () => {
    await runAction(removeLink);

    expectText('This alert is no longer available');
    expectNoText(/Odile|48\.85661/);
  });
});

test('a resolved alert loses its position when canSeeLocation is revoked', async () => {
  const setPermission = canSeeLocation =>
    runAction(() =>
      wearer.callApi(`PATCH /links/${link.id}`, {canSeeLocation}),
    );
  await setPermission(true);
  await runAction(async () =>
    wearer.callApi(`POST /alerts/${await simulateFall(30_000)}/cancel`),
  );
  await pressButtons('History', 'Fall');
  expectText('48.85661, 2.35222');

  await pressButtons('Back');
  await setPermission(false);
  await pressButtons('Fall');
  expectText('All clear: it was a false alarm');
  expectNoText('48.85661, 2.35222');
});

test('an alert says "Location unavailable" until the position arrives', async () => {
  wearer.phone.geolocation.state.setState({hasSignal: false});
  await runAction(simulateFall, 30_000);
  await pressButtons('Odile Martin fell');
  expectText('Location unavailable');

  const [{id, occurredAt}] = wearer.getWearerAlerts();
  await runAction(() =>
    wearer.callApi(`PUT /alerts/${id}/position`, {
      position: {lat: -33.5, lng: 151, accuracyM: 5, recordedAt: occurredAt},
      clientSentAt: occurredAt,
    }),
  );
  expectText('-33.50000, 151.00000');
});
