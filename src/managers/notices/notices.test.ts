import {MINUTE_MS} from '../../../domain/time';
import {createAccount} from '../../../test/support/app/accounts';
import {startScenario} from '../../../test/support/app/scenario';
import {receiveSocketEvent} from '../../core/serverData/serverData.slice';

test.each([
  [false, {cartridge: 'used'}, ['Vest fault for Odile Martin']],
  [true, {cartridge: 'used'}, ['Vest fault for Odile Martin']],
  [false, {batteryPct: 19}, []],
  [true, {batteryPct: 19}, ['Low vest battery for Odile Martin']],
  [false, {batteryPct: 9}, ['Low vest battery for Odile Martin']],
  [true, {batteryPct: 9}, ['Low vest battery for Odile Martin']],
  [true, {armed: false}, []],
])(
  'with canSeeActivity %s, the vest change %j notifies a guardian of %j',
  async (canSeeActivity, changes, expectedTitles) => {
    const {clock, wearer, guardian} = await startScenario({canSeeActivity});
    wearer.phone.vest.state.setState(changes);
    await clock.advanceTime(3 * MINUTE_MS);
    await guardian.restartProcess();
    await clock.advanceTime(MINUTE_MS);
    expect(guardian.listNotifiedTitles()).toEqual(expectedTitles);
  },
);

test('a guardian who muted everything is still alerted to a fall', async () => {
  const {wearer, guardian, simulateFall} = await startScenario({
    canSeeActivity: true,
  });
  await guardian.callApi('PATCH /me', {muteFaults: true, muteLowBattery: true});
  await guardian.getManagers().refreshData();
  wearer.phone.vest.state.setState({cartridge: 'used', batteryPct: 5});
  await simulateFall(30_000);
  expect(guardian.listNotifiedTitles()).toEqual(['Odile Martin fell']);
});

test.each([
  ['guardian', true, ['Alerts cannot get through']],
  ['wearer', true, ['Alerts cannot get through']],
  ['wearer', false, []],
])(
  'after 2 min offline, a %s with armed %s is shown %j',
  async (role, armed, expectedTitles) => {
    const {clock, [role]: app} = await startScenario();
    app.phone.vest.state.setState({armed});
    app.network.setOffline(true);
    await clock.advanceTime(2 * MINUTE_MS - 1);
    expect(app.listNotifiedTitles()).toEqual([]);
    await clock.advanceTime(5 * MINUTE_MS);
    expect(app.listNotifiedTitles()).toEqual(expectedTitles);

    app.network.setOffline(false);
    await clock.advanceTime(0);
    expect(app.listDisplayedNotifications()).toEqual([]);
  },
);

test('a request notifies the wearer, and its approval the guardian', async () => {
  const {clock, network, wearer, startApp} = await startScenario();
  const guardian = await startApp(
    await createAccount(network, 'guardian', {
      displayName: 'Paul <b>{{name}}</b> $t(x)',
    }),
  );
  const getService = () => guardian.phone.activity.getState().backgroundService;
  expect(getService()).toBeNull();

  const link = await guardian.callApi(
    'POST /links',
    await wearer.callApi('GET /codes/current'),
  );
  expect(wearer.listDisplayedNotifications()).toMatchObject([
    {title: 'Paul <b>{{name}}</b> $t(x) asks to be your guardian'},
  ]);

  await wearer.callApi(`PATCH /links/${link.id}`, {status: 'active'});
  await clock.advanceTime(0);
  expect(wearer.listDisplayedNotifications()).toEqual([]);
  expect(guardian.listNotifiedTitles()).toEqual([
    'Odile Martin approved your request',
  ]);
  expect(guardian.getState().serverData.wearers).toMatchObject([
    {status: 'ok'},
  ]);
  expect(getService()).toMatchObject({usesBluetooth: false});
});

test("the operator's answer to a ticket is announced once", async () => {
  const {wearer} = await startScenario();
  const ticket = await wearer.callApi('POST /tickets', {
    subject: 'Strap',
    message: 'It is loose.',
  });
  await wearer.getManagers().refreshData();
  for (const status of ['answered', 'closed']) {
    const payload = {
      ...ticket,
      status,
      answer: 'Tighten it.',
      answeredAt: ticket.createdAt,
    };
    wearer.runtime.store.dispatch(
      receiveSocketEvent({name: 'ticket:update', payload}),
    );
  }
  expect(wearer.listNotifiedTitles()).toEqual(['Support has answered']);
});

test('a wearer is told when their last guardian leaves', async () => {
  const {wearer, guardian, link} = await startScenario();
  await guardian.callApi(`PATCH /links/${link.id}`, {status: 'removed'});
  expect(wearer.listNotifiedTitles()).toEqual(['You have no guardian']);
});
