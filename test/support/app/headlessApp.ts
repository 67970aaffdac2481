import {setTimeout as sleep} from 'node:timers/promises';
import {signInTestAccount} from '../../../dev/signInTestAccount';
import {createFakePhone} from '../../../dev/standIns/fakePhone';
import {selectWearerAlerts} from '../../../src/core/wearerAlerts';
import {startRuntime} from '../../../src/managers/runtime';
import {alertsApi} from '../../../src/services/alerts.api';
import {createFaultyNetwork} from './faultyNetwork';

/** Returns a view of `target` whose methods do nothing once `signal` is aborted. */
function revokeOnAbort(target, signal) {
  return Object.fromEntries(
    Object.keys(target).map(name => [
      name,
      (...args) =>
        signal.aborted ? new Promise(() => {}) : target[name](...args),
    ]),
  );
}

/** Starts a runtime that can write, send and display nothing after `signal` is aborted. */
function startRevocableRuntime({phone, network, clock}, signal) {
  return startRuntime({
    platform: {
      ...phone,
      backgroundService: revokeOnAbort(phone.backgroundService, signal),
      bluetooth: revokeOnAbort(phone.bluetooth, signal),
      notifications: revokeOnAbort(phone.notifications, signal),
      plainStorage: revokeOnAbort(phone.plainStorage, signal),
      secureStorage: revokeOnAbort(phone.secureStorage, signal),
    },
    network: {
      ...network,
      httpClient: revokeOnAbort(network.httpClient, signal),
    },
    clock,
  });
}

/** Runs the real managers on a fake phone, with no component rendered. */
export async function startHeadlessApp({
  network: serverNetwork,
  clock,
  account,
  phone = createFakePhone(clock),
}) {
  const network = createFaultyNetwork(serverNetwork);
  let processController;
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
    acknowledgeAlert: alertId =>
      app.runtime.store.dispatch(
        alertsApi.endpoints.submitAlertAction.initiate({
          alertId,
          action: 'ack',
        }),
      ),
    signIn: (login = account.login) =>
      signInTestAccount(app.runtime, phone, login),
    startProcess: () => {
      processController = new AbortController();
      app.runtime = startRevocableRuntime(
        {phone, network, clock},
        processController.signal,
      );
      return app.runtime.startup;
    },
    /** Ends the process once its pending writes are stored. */
    killProcess: async () => {
      await app.runtime.stopRuntime();
      await sleep();
      processController.abort();
    },
    /** Ends the process at once: its pending writes are lost. */
    crashProcess: () => {
      processController.abort();
      void app.runtime.stopRuntime();
      void phone.bluetooth.disconnectDevice();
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
