import {COUNTDOWN_MS} from '../../domain/alert';
import {
  createTestNetwork,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {waitUntil} from '../../test/support/waitUntil';

const REQUEST_POOL_SIZE = 10;

const server = useTestServer();

test('stores and delivers a fall while other requests hold every connection', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(server);

  await server.database.withClient(async client => {
    await client.query('begin; lock table tickets');
    const blockedRequests = Array.from({length: REQUEST_POOL_SIZE}, () =>
      wearer.get('/tickets'),
    );
    await waitUntil(async () => {
      const {rowCount} = await client.query(
        "select from pg_locks where relation = 'tickets'::regclass and not granted",
      );
      expect(rowCount).toBe(REQUEST_POOL_SIZE);
    });

    const id = await wearer.uploadEvent({ageMs: COUNTDOWN_MS.fall});

    expect(await guardianSocket.waitForEvent('alert:sent')).toMatchObject({id});
    await client.query('commit');
    await Promise.all(blockedRequests);
  });
});
