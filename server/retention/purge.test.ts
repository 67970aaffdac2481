import {DAY_MS} from '../../domain/time';
import {useTestServer} from '../../test/support/server/jestSupport';
import {
  createTestPosition,
  createTestWearer,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServer();

async function countRows() {
  const tables = [
    'fixes',
    'latest_fixes',
    'event_positions',
    'activity_intervals',
    'events',
  ];
  const [counts] = await server.database.queryRows(
    `select ${tables.map(table => `(select count(*)::int from ${table}) as ${table}`)}`,
  );
  return counts;
}

test('deletes positions and activity after 30 days, in as many batches as needed, and keeps the events', async () => {
  const wearer = await createTestWearer(server);
  const position = createTestPosition(server);
  await wearer.patch('/me', {locationSharing: true});
  await Promise.all(
    [1, 2, 3].map(() => wearer.uploadFixes(Array(500).fill(position))),
  );
  await wearer.uploadVest();
  await wearer.delete('/vests/current');
  await wearer.sendAlert({position});

  await server.advanceTime(30 * DAY_MS);
  expect(await countRows()).toEqual({
    fixes: 1500,
    latest_fixes: 1,
    event_positions: 1,
    activity_intervals: 1,
    events: 1,
  });
  await server.advanceTime(1);

  await waitUntil(async () =>
    expect(await countRows()).toEqual({
      fixes: 0,
      latest_fixes: 0,
      event_positions: 0,
      activity_intervals: 0,
      events: 1,
    }),
  );
});
