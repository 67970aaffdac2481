import {DAY_MS} from '../../../domain/time';
import {createAccount} from '../../../test/support/app/accounts';
import {createErrorResponse} from '../../../test/support/app/faultyNetwork';
import {startScenario} from '../../../test/support/app/scenario';
import {setLocationSharing} from '../../core/location.slice';

let clock, network, wearer, guardian, simulateFall;

const listFalls = async account =>
  (await account.callApi('GET /history', {type: 'fall'})).items;
const listRequests = (app, url) =>
  app.network.requests.filter(request => request.url === url);
const readPlainStorage = () => wearer.phone.plainStorage.state.getState();

beforeEach(async () => {
  ({clock, network, wearer, guardian, simulateFall} = await startScenario());
});

test.each(['secureStorage', 'plainStorage'])(
  'stays signed in and paired when a %s read throws at start-up',
  async storageName => {
    const storage = wearer.phone[storageName];
    const {getItem} = storage;
    const failedKeys = new Set();
    await wearer.killProcess();
    storage.getItem = key => {
      const isFirstRead = !failedKeys.has(key);
      failedKeys.add(key);
      return isFirstRead
        ? Promise.reject(new Error('read failed'))
        : getItem(key);
    };
    wearer.startProcess();
    await clock.advanceTime(2000);
    expect(wearer.getState()).toMatchObject({
      session: {status: 'signedIn'},
      bluetooth: {isVestConnected: true},
    });
  },
);

test("starts with no network, with the guardians' numbers cached", async () => {
  wearer.network.setOffline(true);
  await wearer.restartProcess();
  await clock.advanceTime(0);
  expect(wearer.getState()).toMatchObject({
    session: {status: 'signedIn', role: 'wearer'},
    connection: {isServerReachable: false},
    serverData: {links: [{guardian: {phone: '+33639980002'}}]},
  });
});

test('starts signed out, and keeps the unreadable data, when the storage key is lost', async () => {
  await wearer.killProcess();
  const storedState = readPlainStorage()['v1:persist:state'];
  wearer.phone.secureStorage.state.setState({}, true);
  await wearer.startProcess();
  expect(wearer.getState().session.status).toBe('signedOut');
  expect(readPlainStorage()['v1:quarantine:persist:state']).toBe(storedState);
});

test('renews the token daily', async () => {
  await wearer.killProcess();
  await clock.advanceTime(3 * DAY_MS);
  const tokens = listRequests(guardian, '/auth/refresh').map(
    ({headers}) => headers.Authorization,
  );
  expect(new Set(tokens).size).toBe(3);
});

test('a 401 signs out with a notification, and the queue waits for the same account', async () => {
  wearer.network.interceptRequests(() =>
    createErrorResponse('unauthenticated'),
  );
  wearer.getManagers().wearer.alertManager.reportFall({
    id: crypto.randomUUID(),
    occurredAt: '2027-03-01T10:00:00.000Z',
  });
  await clock.advanceTime(1000);
  expect(wearer.getState().session).toEqual({
    status: 'signedOut',
    reason: 'expired',
  });
  expect(wearer.listDisplayedNotifications()).toMatchObject([
    {title: 'Protection is off'},
  ]);

  wearer.network.interceptRequests();
  await wearer.restartProcess();
  const otherWearer = await createAccount(network, 'wearer');
  await wearer.signIn(otherWearer.login);
  await clock.advanceTime(40_000);
  expect([
    await listFalls(otherWearer),
    await listFalls(wearer),
    wearer.getWearerAlerts(),
  ]).toEqual([[], [], []]);

  await wearer.signIn();
  await clock.advanceTime(0);
  expect(await listFalls(wearer)).toMatchObject([{alertState: 'sent'}]);
});

test('a 503 does not sign out', async () => {
  wearer.network.interceptRequests(() =>
    createErrorResponse('database_unavailable'),
  );
  await clock.advanceTime(60_000);
  expect(wearer.getState()).toMatchObject({
    session: {status: 'signedIn'},
    connection: {isServerReachable: false},
  });
});

test('a guardian who signed out offline receives nothing, and the login session ends later', async () => {
  guardian.network.setOffline(true);
  guardian.runtime.sessionManager.signOut();
  await clock.advanceTime(0);
  await guardian.restartProcess();
  guardian.network.setOffline(false);
  await simulateFall(40_000);
  expect(guardian.listNotifiedTitles()).toEqual([]);
  expect(guardian.getState().serverData.wearers).toBeNull();
  expect(listRequests(guardian, '/auth/logout')).toHaveLength(1);
});

test('signing in again resumes protection with the same pairing', async () => {
  const {pairingId} = wearer.getState().vest.pairedVest;
  await wearer.signIn();
  await simulateFall(30_000);
  expect(wearer.getState().vest.pairedVest.pairingId).toBe(pairingId);
  expect(guardian.countAlarms()).toBe(1);
});

test.each([
  ['a restart', () => wearer.restartProcess()],
  ['a sign-out', () => wearer.runtime.sessionManager.signOut()],
  ['deleting the account', () => wearer.runtime.sessionManager.deleteAccount()],
])('%s deletes a shared export', async (_name, runAction) => {
  const {sharing, activity} = wearer.phone;
  await sharing.shareJsonFile('export.json', '{}');
  expect(activity.getState().systemCalls).toHaveLength(1);
  await runAction();
  expect(activity.getState().systemCalls).toEqual([]);
});

describe('with queued data', () => {
  beforeEach(async () => {
    await wearer.callApi('PATCH /me', {emergencyNote: 'Door code 4471'});
    await wearer.callApi('POST /tickets', {
      subject: 'Loose strap',
      message: 'It slips.',
    });
    await wearer.getManagers().refreshData();
    wearer.network.interceptRequests((config, forwardRequest) =>
      config.method === 'DELETE'
        ? forwardRequest()
        : createErrorResponse('internal_error'),
    );
    wearer.runtime.store.dispatch(setLocationSharing(true));
    await simulateFall(1000);
  });

  test('plain storage holds no personal data', async () => {
    await wearer.killProcess();
    const storedText = Object.entries(readPlainStorage())
      .flatMap(([key, value]) => [
        key,
        value,
        Buffer.from(value, 'base64').toString(),
      ])
      .join('\n');
    expect(storedText).toMatch(/eventQueue/);
    expect(storedText).not.toMatch(
      /example\.org|Martin|3363998|48\.856|2\.352|Door code|Loose strap|It slips/,
    );
  });

  test('deleting the account clears the phone', async () => {
    await wearer.runtime.sessionManager.deleteAccount();
    await wearer.restartProcess();
    expect(Object.keys(readPlainStorage()).sort()).toEqual([
      'v1:installationId',
      'v1:persist:state',
    ]);
    expect(Object.keys(wearer.phone.secureStorage.state.getState())).toEqual([
      'storageKey',
    ]);
    expect(JSON.stringify(wearer.getState())).not.toMatch(
      new RegExp(`${wearer.user.id}|Martin|VL-204817|48\\.856`),
    );
    expect(wearer.listDisplayedNotifications()).toEqual([]);
  });
});
