import {createErrorResponse} from '../../../test/support/app/faultyNetwork';
import {startScenario} from '../../../test/support/app/scenario';

let clock, wearer, guardian, simulateFall;

const countQueuedItems = () => wearer.getManagers().wearer.getQueuedItemCount();
const hasEventType = (config, type) =>
  config.data?.events?.some(event => event.type === type);

async function listStoredEventTypes() {
  const {items} = await wearer.callApi('GET /history');
  return items.map(event => event.type).reverse();
}

function failEventsOfType(type, errorCode) {
  wearer.network.interceptRequests((config, forwardRequest) =>
    hasEventType(config, type)
      ? createErrorResponse(errorCode)
      : forwardRequest(),
  );
}

/** The server commits each upload of events, and the phone gets `createResponse()`. */
function replaceEventResponses(createResponse) {
  wearer.network.interceptRequests(async (config, forwardRequest) => {
    const response = await forwardRequest();
    return config.url === '/events' ? createResponse() : response;
  });
}

const loseResponse = () => Promise.reject(new Error('socket hang up'));

beforeEach(async () => {
  ({clock, wearer, guardian, simulateFall} = await startScenario());
});

test('uploads an offline backlog after a restart, in order and as one batch', async () => {
  wearer.network.setOffline(true);
  wearer.phone.vest.state.setState({batteryPct: 19});
  await simulateFall();
  wearer.phone.vest.state.setState({cartridge: 'used'});
  await clock.advanceTime(40_000);
  await wearer.restartProcess();
  wearer.network.requests.length = 0;
  wearer.network.setOffline(false);
  await clock.advanceTime(1000);

  const uploads = wearer.network.requests
    .filter(({method, url}) => method && /^\/(events|alerts)/.test(url))
    .map(
      ({url, data}) =>
        data.events?.map(event => event.type) ?? url.split('/').at(-1),
    );
  expect(uploads).toEqual([
    ['low_battery', 'fall'],
    'position',
    ['fault'],
    'send',
  ]);
  expect(guardian.countAlarms()).toBe(1);
});

test('an item that always gets 400 is dead-lettered and logged, and the fall behind it arrives', async () => {
  wearer.network.setOffline(true);
  wearer.phone.vest.state.setState({batteryPct: 19});
  await simulateFall();
  failEventsOfType('low_battery', 'invalid_input');
  wearer.network.setOffline(false);
  await clock.advanceTime(2000);

  expect(await listStoredEventTypes()).toEqual(['armed', 'fall']);
  expect(countQueuedItems()).toBe(0);
  expect(wearer.phone.activity.getState().loggedErrors[0]).toMatch(
    /eventQueue item .* rejected/,
  );
  expect(
    Object.keys(wearer.phone.plainStorage.state.getState()),
  ).toContainEqual(expect.stringContaining('deadLetters'));
});

test('an item that keeps getting 500 blocks no fall, and is uploaded when the server recovers', async () => {
  failEventsOfType('low_battery', 'internal_error');
  wearer.phone.vest.state.setState({batteryPct: 19});
  await simulateFall(2000);
  expect(await listStoredEventTypes()).toEqual(['armed', 'fall']);

  wearer.network.interceptRequests();
  await clock.advanceTime(10_000);
  expect(await listStoredEventTypes()).toContain('low_battery');
});

test.each([
  'invalid_input',
  'internal_error',
  'rate_limited',
  'database_unavailable',
])('a fall that gets %s for 2 min is never discarded', async errorCode => {
  failEventsOfType('fall', errorCode);
  await simulateFall(120_000);
  expect(guardian.countAlarms()).toBe(0);
  wearer.network.interceptRequests();
  await clock.advanceTime(10_000);
  expect(guardian.countAlarms()).toBe(1);
  expect(countQueuedItems()).toBe(0);
});

test.each([
  ['is lost', loseResponse],
  ['is a 500', () => createErrorResponse('internal_error')],
])(
  'a committed fall whose response %s gives one event and one alert',
  async (_name, createResponse) => {
    replaceEventResponses(createResponse);
    await simulateFall(5000);
    wearer.network.interceptRequests();
    await clock.advanceTime(30_000);
    expect(await listStoredEventTypes()).toEqual(['armed', 'fall']);
    expect(guardian.countAlarms()).toBe(1);
    expect(countQueuedItems()).toBe(0);
  },
);

test('a committed fall whose response is lost can be cancelled at 10 s', async () => {
  replaceEventResponses(loseResponse);
  const alertId = await simulateFall(10_000);
  wearer.network.interceptRequests();
  wearer.getManagers().wearer.alertManager.cancelAlert(alertId);
  await clock.advanceTime(30_000);
  expect((await wearer.callApi(`GET /alerts/${alertId}`)).state).toBe(
    'cancelled',
  );
  expect(guardian.countAlarms()).toBe(0);
});

test('drains by itself after name resolution failed for an hour', async () => {
  wearer.network.interceptRequests(() =>
    Promise.reject(new Error('getaddrinfo ENOTFOUND')),
  );
  wearer.phone.vest.state.setState({batteryPct: 19});
  await clock.advanceTime(3_600_000);
  wearer.network.interceptRequests();
  await clock.advanceTime(10_000);
  expect(await listStoredEventTypes()).toEqual(['armed', 'low_battery']);
});

test.each([
  [200, '<html>Sign in to the Wi-Fi</html>'],
  [200, {success: true}],
  [200, {results: []}],
  [401, '<html>Proxy login</html>'],
  [404, ''],
])(
  "a %i response with a body that is not the API's, %j, leaves the fall queued",
  async (status, data) => {
    wearer.network.interceptRequests(() => ({status, data}));
    await simulateFall(40_000);
    expect(wearer.getWearerAlerts()[0].phase).toBe('sending');
    wearer.network.interceptRequests();
    await clock.advanceTime(10_000);
    expect(guardian.countAlarms()).toBe(1);
  },
);

test('a queue that cannot be read at start-up is not overwritten, and delays no new fall', async () => {
  const {plainStorage, vest} = wearer.phone;
  wearer.network.setOffline(true);
  vest.state.setState({batteryPct: 19});
  await clock.advanceTime(1000);
  const {getItem} = plainStorage;
  plainStorage.getItem = key =>
    key.includes('eventQueue')
      ? Promise.reject(new Error('read failed'))
      : getItem(key);
  await wearer.restartProcess();
  wearer.network.setOffline(false);
  await simulateFall(1000);
  expect(await listStoredEventTypes()).toEqual(['armed', 'fall']);

  plainStorage.getItem = getItem;
  await clock.advanceTime(10_000);
  expect(await listStoredEventTypes()).toEqual([
    'armed',
    'low_battery',
    'fall',
  ]);
});

test('a position that a proxy always refuses blocks neither "Send help now" nor a later fall', async () => {
  wearer.network.interceptRequests((config, forwardRequest) =>
    config.method === 'PUT'
      ? {status: 405, data: '<html>Not allowed</html>'}
      : forwardRequest(),
  );
  wearer.getManagers().wearer.alertManager.sendAlert(await simulateFall());
  await clock.advanceTime(5000);
  expect(guardian.countAlarms()).toBe(1);
  await simulateFall(30_000);
  expect(guardian.countAlarms()).toBe(2);
});

test('a cancel is retried without backoff, so it arrives in the last second', async () => {
  const alertId = await simulateFall();
  wearer.network.setHttpDown(true);
  wearer.getManagers().wearer.alertManager.cancelAlert(alertId);
  await clock.advanceTime(29_000);
  wearer.network.setHttpDown(false);
  await clock.advanceTime(10_000);
  expect(wearer.getWearerAlerts()[0].phase).toBe('cancelled');
});
