import {setTimeout as sleep} from 'node:timers/promises';
import {startScenario} from '../../../test/support/app/scenario';

test('both alarms stop within 20 s of an acknowledgement that the sockets missed', async () => {
  const {clock, wearer, guardian, simulateFall} = await startScenario();
  const alertId = await simulateFall(30_000);
  wearer.network.dropSocketEvents();
  guardian.network.dropSocketEvents();
  await guardian.callApi(`POST /alerts/${alertId}/ack`);
  await clock.advanceTime(20_000);
  expect([wearer.isAlarmSounding(), guardian.isAlarmSounding()]).toEqual([
    false,
    false,
  ]);

  guardian.network.requests.length = 0;
  await clock.advanceTime(60_000);
  expect(guardian.network.requests).toEqual([]);
});

test('a refresh backs off when one route fails before the others succeed', async () => {
  const {clock, guardian} = await startScenario();
  let attemptCount = 0;
  guardian.network.interceptRequests(async ({url}, forwardRequest) => {
    if (url === '/tickets') {
      attemptCount += 1;
      return {status: 502, data: '<html>Bad gateway</html>'};
    }
    await new Promise(resolve => clock.scheduleTimeout(resolve, 10));
    return forwardRequest();
  });
  guardian.runtime.handleForeground();
  await clock.advanceTime(400);
  expect(attemptCount).toBe(2);
});

test.each(['wearer', 'guardian'])(
  'a %s refetches on sync:required',
  async role => {
    const {clock, [role]: app} = await startScenario();
    await app.callApi('PATCH /me', {displayName: 'Camille Martin'});
    app.network.emitSocketEvent({name: 'sync:required', payload: {}});
    await clock.advanceTime(0);
    expect(app.getState().serverData.user.displayName).toBe('Camille Martin');
  },
);

test('a refresh that directly follows another is not aborted', async () => {
  const {guardian} = await startScenario();
  guardian.network.interceptRequests((_config, forwardRequest) =>
    sleep(20).then(forwardRequest),
  );
  const {refreshData} = guardian.getManagers();
  await expect(refreshData().then(refreshData)).resolves.toBeUndefined();
});
