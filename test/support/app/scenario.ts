import {createFakeServer} from '../../fakeServer/fakeServer';
import {createFakeClock} from '../fakeClock';
import {createAccount, linkAccounts} from './accounts';
import {startHeadlessApp} from './headlessApp';

const runningApps = [];

afterEach(() =>
  Promise.all(runningApps.splice(0).map(app => app.killProcess())),
);

/** Starts an armed wearer and their guardian on the fake server and a fake clock. */
export async function startScenario(permissions = {}) {
  const clock = createFakeClock();
  const network = createFakeServer(clock);

  async function startApp(account) {
    const app = await startHeadlessApp({network, clock, account});
    runningApps.push(app);
    await clock.advanceTime(0);
    return app;
  }

  const wearerAccount = await createAccount(network, 'wearer', {
    phone: '+33639980001',
  });
  const guardianAccount = await createAccount(network, 'guardian', {
    phone: '+33639980002',
  });
  const link = await linkAccounts(wearerAccount, guardianAccount, permissions);
  const wearer = await startApp(wearerAccount);
  const guardian = await startApp(guardianAccount);

  /** Resolves the id of the wearer's newest alert, `elapsedMs` after the fall. */
  async function simulateFall(elapsedMs = 0) {
    wearer.phone.vest.simulateFall();
    await clock.advanceTime(elapsedMs);
    return wearer.getWearerAlerts()[0]?.id;
  }

  return {clock, network, link, wearer, guardian, startApp, simulateFall};
}
