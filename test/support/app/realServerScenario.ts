import {createNetwork} from '../../../src/services/network';
import {waitUntil} from '../waitUntil';
import {createAccount, linkAccounts} from './accounts';
import {startHeadlessApp} from './headlessApp';

/** Signs up on a real server, and resolves once the app's socket is connected. */
async function startConnectedApp({url, clock}, role, profile) {
  const network = createNetwork(url);
  const account = await createAccount(network, role, profile);
  const app = await startHeadlessApp({network, clock, account});
  await waitUntil(() => expect(app.network.isSocketConnected()).toBe(true));
  return app;
}

export function startWearerApp(server) {
  return startConnectedApp(server, 'wearer', {});
}

export async function startGuardianApp(server, wearer, profile = {}) {
  const guardian = await startConnectedApp(server, 'guardian', profile);
  await linkAccounts(wearer, guardian);
  return guardian;
}

/** Resolves the wearer's newest alert once the server has confirmed `expectedState`. */
export function waitForAlertState(wearer, expectedState) {
  return waitUntil(() => {
    const [alert] = wearer.getWearerAlerts();
    expect(alert?.serverAlert?.state).toBe(expectedState);
    return alert;
  });
}

export function waitForAlarmCount(app, expectedCount, timeoutMs = undefined) {
  return waitUntil(
    () => expect(app.countAlarms()).toBe(expectedCount),
    timeoutMs,
  );
}
