import {createFakeGeolocation} from '../../dev/standIns/fakeGeolocation';
import {createFakeNotifications} from '../../dev/standIns/fakeNotifications';
import {createFakePhone} from '../../dev/standIns/fakePhone';
import {startHeadlessApp} from '../support/app/headlessApp';
import {createFaultyStorage} from './faultyStorage';
import {isAlertRequest} from './simulatedServer';

/** Signs in once, and returns the storage from which each schedule's phone starts. */
export async function createPhoneSnapshot(server, clock, account) {
  const app = await startHeadlessApp({network: server.network, clock, account});
  await server.waitUntilIdle();
  await app.killProcess();
  return {
    plainItems: app.phone.plainStorage.state.getState(),
    secureItems: app.phone.secureStorage.state.getState(),
    pairingId: app.getState().vest.pairedVest?.pairingId,
  };
}

/** The vest keeps true time; the rest of the phone uses `phoneClock`. */
function restorePhone({plainItems, secureItems}, clock, phoneClock) {
  const phone = createFakePhone(clock);
  phone.plainStorage.state.setState(plainItems);
  phone.secureStorage.state.setState(secureItems);
  phone.permissions.grantAllPermissions();
  phone.vest.state.setState({armed: true});
  return {
    ...phone,
    geolocation: createFakeGeolocation(phoneClock, phone.permissions),
    notifications: createFakeNotifications(phoneClock),
  };
}

/** Runs the real managers on a phone whose clock, storage, network and process can fail. */
export async function startSimulatedPhone({
  server,
  clock,
  snapshot,
  clockOffsetMs,
  recordEntry,
  mutation: {
    mutateRequest = config => config,
    mutateStorage = storage => storage,
  },
}) {
  const state = {
    clockOffsetMs,
    connectivity: 'online',
    isServerUp: true,
    isRunning: true,
    pendingLosses: [],
  };
  const phoneClock = {
    ...clock,
    getTime: () => clock.getTime() + state.clockOffsetMs,
  };
  const phone = restorePhone(snapshot, clock, phoneClock);
  const storage = createFaultyStorage(
    mutateStorage(phone.plainStorage),
    clock,
    () => {
      recordEntry({type: 'interruptedWrite'});
      crashApp(0);
    },
  );
  const app = await startHeadlessApp({
    network: server.network,
    clock: phoneClock,
    phone: {...phone, plainStorage: storage},
  });
  let cancelRestart;

  function startApp() {
    cancelRestart?.();
    if (!state.isRunning) {
      state.isRunning = true;
      void app.startProcess();
    }
  }

  function crashApp(downtimeMs) {
    if (state.isRunning) {
      state.isRunning = false;
      app.crashProcess();
      storage.discardPendingOperations();
      recordEntry({type: 'crash'});
      cancelRestart = clock.scheduleTimeout(startApp, downtimeMs);
    }
  }

  function updateState(changes) {
    Object.assign(state, changes);
    app.network.setHttpDown(
      !state.isServerUp || state.connectivity === 'offline',
    );
    app.network.setSocketDown(
      !state.isServerUp || state.connectivity !== 'online',
    );
  }

  app.network.interceptRequests(async config => {
    const {loss = 'none', timeoutMs} =
      (isAlertRequest(config) && state.pendingLosses.shift()) || {};
    if (loss !== 'request') {
      recordEntry({type: 'request', url: config.url, data: config.data});
      const response = await server.network.httpClient.request(
        mutateRequest(config),
      );
      if (loss === 'none') {
        return response;
      }
    }
    recordEntry({type: loss === 'request' ? 'lostRequest' : 'lostResponse'});
    await new Promise(resolve => clock.scheduleTimeout(resolve, timeoutMs));
    throw new Error(`${loss} was lost`);
  });

  return {
    app,
    state,
    storageFaults: storage.faults,
    updateState,
    startApp,
    crashApp,
  };
}
