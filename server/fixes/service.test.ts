import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '../../domain/time';
import {
  createTestNetwork,
  flushGuardianSocket,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {createTestPosition} from '../../test/support/server/testUsers';

const server = useTestServer();

async function createSharingNetwork(canSeeLocation) {
  const network = await createTestNetwork(server, {canSeeLocation});
  await network.wearer.patch('/me', {locationSharing: true});
  const getVisiblePosition = async () =>
    (await network.guardian.get(`/wearers/${network.wearer.id}`)).position;
  return {...network, getVisiblePosition};
}

test('keeps the newest fix when an older one arrives later', async () => {
  const {wearer, guardian, guardianSocket, getVisiblePosition} =
    await createSharingNetwork(true);
  const position = createTestPosition(server);
  const olderPosition = createTestPosition(server, {
    lat: 1,
    ageMs: 5 * MINUTE_MS,
  });

  await wearer.uploadFixes([position, olderPosition]);
  await wearer.uploadFixes([olderPosition]);

  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(guardianSocket.listPayloads('location:fix')).toEqual([
    {wearerId: wearer.id, position},
  ]);
  expect(await getVisiblePosition()).toEqual(position);
});

test('gives no fix to a guardian without canSeeLocation', async () => {
  const {wearer, guardian, guardianSocket, getVisiblePosition} =
    await createSharingNetwork(false);

  await wearer.uploadFixes([createTestPosition(server)]);

  await flushGuardianSocket(server, guardian, guardianSocket);
  expect(guardianSocket.listPayloads('location:fix')).toEqual([]);
  expect(await getVisiblePosition()).toBeNull();
});

test('hides the latest fix and rejects new ones while sharing is off', async () => {
  const {wearer, getVisiblePosition} = await createSharingNetwork(true);
  await wearer.uploadFixes([createTestPosition(server)]);

  await wearer.patch('/me', {locationSharing: false});

  expect(await getVisiblePosition()).toBeNull();
  expect(
    (await wearer.uploadFixes([createTestPosition(server)])).results,
  ).toMatchObject([{status: 'rejected', message: 'locationSharing is off'}]);
});

test('answers each fix of a batch', async () => {
  const {wearer} = await createSharingNetwork(true);
  const storedFix = createTestPosition(server, {id: randomUUID()});
  await wearer.uploadFixes([storedFix]);

  const {results} = await wearer.uploadFixes([
    storedFix,
    createTestPosition(server, {lat: 91}),
    createTestPosition(server),
  ]);

  expect(results.map(({status}) => status)).toEqual([
    'duplicate',
    'rejected',
    'created',
  ]);
});
