import {useTestServer} from '../../test/support/server/jestSupport';
import {createTestWearer} from '../../test/support/server/testUsers';

const server = useTestServer();

test("a vest can be passed on, and its serial gives no access to the previous wearer's record", async () => {
  const previousWearer = await createTestWearer(server);
  const nextWearer = await createTestWearer(server);
  const previousVest = await previousWearer.uploadVest({
    serial: 'VL-7',
    armed: false,
  });

  const nextVest = await nextWearer.uploadVest({serial: 'VL-7'});
  expect(await previousWearer.get('/vests/current')).toEqual(previousVest);

  await previousWearer.delete('/vests/current');
  expect(await nextWearer.get('/vests/current')).toEqual(nextVest);
});
