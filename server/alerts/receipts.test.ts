import {
  createTestNetwork,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestGuardian,
  requestTestLink,
} from '../../test/support/server/testUsers';

const server = useTestServer();

test('checks the caller and the alert of each request in a set of receipts', async () => {
  const {wearer, guardian} = await createTestNetwork(server);
  const signedOutGuardian = await addTestGuardian(server, wearer);
  const pendingGuardian = await createTestGuardian(server);
  const unlinkedGuardian = await createTestGuardian(server);
  await requestTestLink(wearer, pendingGuardian);
  await signedOutGuardian.post('/auth/logout');
  const {id: sentId} = await wearer.sendAlert();
  const countdownId = await wearer.uploadEvent();
  const cases = [
    {user: guardian, alertId: sentId, status: 200},
    {user: guardian, alertId: sentId, status: 200},
    {user: guardian, alertId: countdownId, status: 404},
    {user: signedOutGuardian, alertId: sentId, status: 401},
    {user: pendingGuardian, alertId: sentId, status: 404},
    {user: unlinkedGuardian, alertId: sentId, status: 404},
  ];

  const responses = await Promise.all(
    cases.map(({user, alertId}) =>
      user.sendRequest('POST', `/alerts/${alertId}/receipt`),
    ),
  );

  expect(responses).toMatchObject(cases.map(({status}) => ({status})));
  expect(
    await server.database.queryRows(
      'select alert_id, guardian_id from alert_receipts',
    ),
  ).toEqual([{alert_id: sentId, guardian_id: guardian.id}]);
});
