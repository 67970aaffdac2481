import {startScenario} from '../../../test/support/app/scenario';
import {setLocationSharing} from '../../core/location.slice';

let clock, wearer, guardian;

beforeEach(async () => {
  ({clock, wearer, guardian} = await startScenario());
});

test('location sharing alone keeps the background service running', async () => {
  const {vest, activity} = wearer.phone;
  vest.state.setState({armed: false});

  for (const isSharing of [true, false]) {
    wearer.runtime.store.dispatch(setLocationSharing(isSharing));
    await clock.advanceTime(0);
    expect(activity.getState().backgroundService !== null).toBe(isSharing);
  }
});

test('each installation registers one push token, with its platform and version', async () => {
  const listRegistrations = app =>
    app.network.requests
      .filter(({url}) => url === '/me/push-token')
      .map(({data}) => data);
  await guardian.restartProcess();
  await clock.advanceTime(0);

  const [{token}] = listRegistrations(guardian);
  expect(listRegistrations(guardian)).toEqual(
    Array(2).fill({token, platform: 'android', appVersion: '1.0.0'}),
  );
  expect(listRegistrations(wearer)[0].token).not.toBe(token);
});

test("the device's language and time zone are uploaded for e-mail", async () => {
  guardian.phone.settings.setState({
    locale: 'de-AT',
    timeZone: 'Europe/Vienna',
  });
  guardian.runtime.handleForeground();
  await clock.advanceTime(0);

  expect(await guardian.callApi('GET /me')).toMatchObject({
    language: 'de',
    timeZone: 'Europe/Vienna',
  });
});

test("the server's 15 min offline notice gives the guardian the local last seen time", () => {
  guardian.phone.settings.setState({timeZone: 'Europe/Paris'});
  guardian.network.emitSocketEvent({
    name: 'wearer:offline',
    payload: {wearer: wearer.user, lastSeenAt: '2027-03-01T09:45:00.000Z'},
  });

  expect(guardian.listDisplayedNotifications()).toMatchObject([
    {
      title: 'Odile Martin is still offline',
      body: expect.stringContaining('10:45'),
    },
  ]);
});
