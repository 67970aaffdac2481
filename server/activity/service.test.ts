import {DAY_MS, MINUTE_MS, toIsoTime} from '../../domain/time';
import {
  createTestNetwork,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestWearer,
} from '../../test/support/server/testUsers';

const server = useTestServer();
const NO_ACTIVITY = {intervals: [], falls: []};

test('extends an interval by each heartbeat, and ends it at a disarm, a disconnection or a long gap', async () => {
  const wearer = await createTestWearer(server);
  const startMs = server.clock.getTime();
  const getMinuteTime = minute => startMs + minute * MINUTE_MS;
  const heartbeats = [
    [0],
    [1],
    [2, {armed: false}],
    [3],
    [4, {connection: 'disconnected'}],
    [5],
    [10],
    [16],
    [17],
  ];

  for (const [minute, vestFields] of heartbeats) {
    await server.advanceTime(getMinuteTime(minute) - server.clock.getTime());
    await wearer.uploadVest(vestFields);
  }

  expect((await wearer.get('/activity')).intervals).toEqual(
    [
      [0, 2],
      [3, 4],
      [5, 10],
      [16, 17],
    ].map(([start, end]) => ({
      startedAt: toIsoTime(getMinuteTime(start)),
      endedAt: toIsoTime(getMinuteTime(end)),
    })),
  );
});

test('shows the last 8 days to a guardian with canSeeActivity only, without countdowns', async () => {
  const {wearer, guardian} = await createTestNetwork(server, {
    canSeeActivity: true,
  });
  const limitedGuardian = await addTestGuardian(server, wearer);
  const path = `/activity?wearerId=${wearer.id}`;
  await wearer.uploadVest();
  await server.advanceTime(MINUTE_MS);
  await wearer.uploadVest();
  const {id, occurredAt} = await wearer.sendAlert();
  await wearer.uploadEvent();

  expect(await guardian.get(path)).toEqual({
    intervals: [expect.anything()],
    falls: [{id, occurredAt}],
  });
  expect(await limitedGuardian.get(path)).toEqual(NO_ACTIVITY);
  expect(await guardian.get('/activity')).toEqual(NO_ACTIVITY);
  await server.advanceTime(8 * DAY_MS);
  expect(await guardian.get(path)).toEqual(NO_ACTIVITY);
});
