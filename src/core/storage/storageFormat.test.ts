import {createFakePhone} from '../../../dev/standIns/fakePhone';
import {createFakeServer} from '../../../test/fakeServer/fakeServer';
import storedV1 from '../../../test/fixtures/phoneStorageV1.json';
import {startHeadlessApp} from '../../../test/support/app/headlessApp';
import {createFakeClock} from '../../../test/support/fakeClock';

// The fixture is what a released app stored. Never regenerate it: add one for
// each new format.
test('format 1 of an offline wearer in a countdown opens whole', async () => {
  const clock = createFakeClock();
  const phone = createFakePhone(clock);
  const network = createFakeServer(clock);
  jest
    .spyOn(network.httpClient, 'request')
    .mockRejectedValue(new Error('offline'));
  phone.vest.state.setState({isInRange: false});
  phone.secureStorage.state.setState(storedV1.secureStorage);
  phone.plainStorage.state.setState(storedV1.plainStorage);
  const app = await startHeadlessApp({network, clock, phone});
  await clock.advanceTime(0);

  expect(app.getState()).toMatchObject({
    session: {status: 'signedIn', role: 'wearer'},
    preferences: {language: 'fr'},
    location: {pendingSharing: true, lastFix: {lat: 48.85661}},
    vest: {pairedVest: {serial: 'VL-204817', armed: true, batteryLevel: 'low'}},
    serverData: {
      user: {displayName: 'Odile Martin'},
      links: [{guardian: {phone: '+33639980002'}}],
    },
  });
  expect(app.getWearerAlerts()).toMatchObject([
    {type: 'fall', phase: 'countdown', position: {lng: 2.35222}},
  ]);

  const user = {...app.getState().serverData.user, locationSharing: true};
  app.network.interceptRequests(({url}) => ({
    status: 200,
    data: url === '/me' ? user : '',
  }));
  await clock.advanceTime(2000);
  const findUpload = url =>
    app.network.requests.findLast(request => request.url === url).data;
  expect(findUpload('/events').events).toMatchObject([
    {type: 'low_battery'},
    {type: 'fall'},
  ]);
  expect(findUpload('/fixes').fixes).toMatchObject([{lat: 48.85661}]);
  await app.killProcess();
});
