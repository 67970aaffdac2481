import {setTimeout as sleep} from 'node:timers/promises';
import {signInTestAccount} from '../../../dev/signInTestAccount';
import {createFakePhone} from '../../../dev/standIns/fakePhone';
import {selectWearerAlerts} from '../../../src/core/wearerAlerts';
import {startRuntime} from '../../../src/managers/runtime';
import {createFaultyNetwork} from './faultyNetwork';

/** Runs the real managers on a fake phone, with no component rendered. */
export async function startHeadlessApp({
  network: serverNetwork,
  clock,
  account,
  phone = createFakePhone(clock),
}) {
  const network = createFaultyNetwork(serverNetwork);
  const app = {
    ...account,
    phone,
    network,
    runtime: undefined,
    getState: () => app.runtime.store.getState(),
    getManagers: () => app.runtime.sessionManager.getManagers(),
    getWearerAlerts: () => selectWearerAlerts(app.getState()),
    listDisplayedNotifications: () =>
      phone.notifications.state.getState().displayed,
    listNotificationHistory: () => phone.notifications.state.getState().history,
    listNotifiedTitles: () =>
      app.listNotificationHistory().map(({title}) => title),
    countAlarms: () =>
      app.listNotificationHistory().filter(({sound}) => sound === 'alarm')
        .length,
    isAlarmSounding: () =>
      app.listDisplayedNotifications().some(({sound}) => sound === 'alarm'),
    signIn: (login = account.login) =>
      signInTestAccount(app.runtime, phone, login),
    startProcess: () => {
      app.runtime = startRuntime({platform: phone, network, clock});
      return app.runtime.startup;
    },
    killProcess: async () => {
      await app.runtime.stopRuntime();
      await sleep();
    },
    restartProcess: async () => {
      await app.killProcess();
      await app.startProcess();
    },
  };
  await app.startProcess();
  if (account) {
    await app.signIn();
  }
  return app;
}
