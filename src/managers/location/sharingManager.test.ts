import {MINUTE_MS} from '../../../domain/time';
import {startScenario} from '../../../test/support/app/scenario';
import {setLocationSharing} from '../../core/location.slice';
import {receiveSocketEvent} from '../../core/serverData/serverData.slice';

let clock, wearer, guardian, link, simulateFall;

const listUploadedFixes = () =>
  wearer.network.requests.flatMap(({data}) => data?.fixes ?? []);
const getGuardianPosition = () =>
  guardian.getState().serverData.wearers[0].position;

async function setSharing(isSharing, elapsedMs = 0) {
  wearer.runtime.store.dispatch(setLocationSharing(isSharing));
  await clock.advanceTime(elapsedMs);
}

beforeEach(async () => {
  ({clock, wearer, guardian, link, simulateFall} = await startScenario({
    canSeeLocation: true,
  }));
});

test('records nothing by default', async () => {
  await clock.advanceTime(11 * MINUTE_MS);
  expect(listUploadedFixes()).toEqual([]);
});

test('records every 10 min when still and every 60 s when moving', async () => {
  await setSharing(true, 10 * MINUTE_MS);
  for (const lat of [48.86, 48.87]) {
    wearer.phone.geolocation.state.setState({lat});
    await clock.advanceTime(MINUTE_MS);
  }
  expect(listUploadedFixes().map(fix => fix.recordedAt.slice(11, 19))).toEqual([
    '10:00:00',
    '10:10:00',
    '10:11:00',
    '10:12:00',
  ]);
  expect(getGuardianPosition().lat).toBe(48.87);
});

test('turned on offline, it uploads the setting before the fixes', async () => {
  wearer.network.setOffline(true);
  await setSharing(true);
  await wearer.restartProcess();
  wearer.network.setOffline(false);
  await clock.advanceTime(1000);
  expect(getGuardianPosition()).toMatchObject({lat: 48.85661});
});

test('turned off offline, it stops recording and clears the queued fixes', async () => {
  await setSharing(true);
  wearer.network.setOffline(true);
  await clock.advanceTime(10 * MINUTE_MS);
  await setSharing(false, 10 * MINUTE_MS);
  await wearer.restartProcess();
  wearer.network.setOffline(false);
  await clock.advanceTime(1000);
  expect((await wearer.callApi('GET /me')).locationSharing).toBe(false);

  await setSharing(true);
  expect(listUploadedFixes().map(fix => fix.recordedAt.slice(11, 19))).toEqual([
    '10:00:00',
    '10:20:01',
  ]);
});

test('a hanging upload of fixes delays no fall', async () => {
  wearer.network.interceptRequests((config, forwardRequest) =>
    config.url === '/fixes' ? new Promise(() => undefined) : forwardRequest(),
  );
  await setSharing(true);
  await simulateFall(30_000);
  expect(guardian.countAlarms()).toBe(1);
});

test("an older fix does not move the guardian's map, and a revoked permission clears it", async () => {
  await setSharing(true);
  const position = {
    lat: 1,
    lng: 1,
    accuracyM: 5,
    recordedAt: '2027-03-01T09:55:00.000Z',
  };
  guardian.runtime.store.dispatch(
    receiveSocketEvent({
      name: 'location:fix',
      payload: {wearerId: wearer.user.id, position},
    }),
  );
  expect(getGuardianPosition().lat).toBe(48.85661);

  await wearer.callApi(`PATCH /links/${link.id}`, {canSeeLocation: false});
  expect(getGuardianPosition()).toBeNull();
});
