import {v5 as deriveUuid} from 'uuid';
import {VEST_FAULTS} from '../../domain/vest';

/** Covers a request timeout or the longest backoff, then a whole countdown. */
const RECOVERY_DURATION_MS = 45_000;

/** Returns the alert that the wearer's screen shows, if it is in one of `phases`. */
function findVisibleAlert({app, state}, phases) {
  return state.isRunning
    ? app.getWearerAlerts().find(({phase}) => phases.includes(phase))
    : undefined;
}

export const STEP_HANDLERS = {
  detectFall: ({wearer, pairingId, recordEntry}) => {
    const {vest, bluetooth} = wearer.app.phone;
    const {bootCount, lastSequenceNumber} = vest.state.getState();
    const sequenceNumber = lastSequenceNumber + 1;
    recordEntry({
      type: 'fall',
      id: deriveUuid(`${bootCount}:${sequenceNumber}`, pairingId),
      sequenceNumber,
      isReceived: bluetooth.countMonitors() > 0,
    });
    vest.simulateFall();
  },

  detectVestFault: ({wearer, recordEntry}) => {
    const {vest, bluetooth} = wearer.app.phone;
    const {faults} = vest.state.getState();
    const fault = VEST_FAULTS[faults.length];
    if (fault) {
      const isReceived = bluetooth.countMonitors() > 0;
      recordEntry({type: 'vestFault', id: `fault_${fault}`, isReceived});
      vest.state.setState({faults: [...faults, fault]});
    }
  },

  cancelAlert: async ({wearer, recordEntry, advanceTime}) => {
    const alert = findVisibleAlert(wearer, ['countdown', 'sending', 'sent']);
    if (!alert) {
      return;
    }
    const {runtime} = wearer.app;
    recordEntry({type: 'cancel', id: alert.id});
    wearer.app.getManagers().wearer.alertManager.cancelAlert(alert.id);
    await advanceTime(0);
    if (wearer.state.isRunning && wearer.app.runtime === runtime) {
      recordEntry({type: 'cancelCompletion', id: alert.id});
    }
  },

  sendAlert: ({wearer, recordEntry}) => {
    const alert = findVisibleAlert(wearer, ['countdown']);
    if (alert) {
      recordEntry({type: 'send', id: alert.id});
      wearer.app.getManagers().wearer.alertManager.sendAlert(alert.id);
    }
  },

  acknowledgeAlert: ({guardian, recordEntry}) => {
    const alarm = guardian.app
      .listDisplayedNotifications()
      .find(({sound}) => sound === 'alarm');
    if (alarm && guardian.state.isRunning) {
      recordEntry({type: 'acknowledgement', id: alarm.id});
      guardian.app.acknowledgeAlert(alarm.id);
    }
  },

  setConnectivity: (environment, {phoneName, mode}) => {
    environment.recordEntry({type: mode, phoneName});
    environment[phoneName].updateState({connectivity: mode});
  },

  loseMessages: (environment, {phoneName, losses, timeoutMs}) =>
    environment[phoneName].updateState({
      pendingLosses: losses.map(loss => ({loss, timeoutMs})),
    }),

  /** The vest repeats every fall so far, as if no acknowledgement had arrived. */
  duplicateFrames: ({wearer, trace, recordEntry}) => {
    const unacknowledgedFalls = trace
      .filter(({type}) => type === 'fall')
      .map(({sequenceNumber, timeMs}) => ({
        sequenceNumber,
        detectedAtMs: timeMs,
      }));
    unacknowledgedFalls.forEach(() => recordEntry({type: 'duplicateFrame'}));
    wearer.app.phone.vest.state.setState({unacknowledgedFalls});
  },

  toggleBluetoothRange: ({wearer, recordEntry}) => {
    const {state} = wearer.app.phone.vest;
    const isInRange = !state.getState().isInRange;
    if (!isInRange) {
      recordEntry({type: 'bluetoothDrop'});
    }
    state.setState({isInRange});
  },

  crashApp: (environment, {phoneName, downtimeMs}) =>
    environment[phoneName].crashApp(downtimeMs),

  crashAppAtWrite: ({wearer}, {writeIndex}) => {
    wearer.storageFaults.crashWriteIndex = writeIndex;
  },

  setStorageMode: ({wearer, recordEntry}, {mode}) => {
    if (mode !== 'healthy') {
      recordEntry({type: 'storageFault', mode});
    }
    wearer.storageFaults.mode = mode;
  },

  stepClock: (environment, {phoneName, clockOffsetMs}) => {
    environment.recordEntry({type: 'clockStep', phoneName});
    environment[phoneName].updateState({clockOffsetMs});
  },

  restartServer: (environment, {downtimeMs}) =>
    environment.stopServer(downtimeMs),
};

/** Ends every fault, then lets time pass with no action by a user. */
export async function recoverFromFaults(environment) {
  await environment.startServer();
  for (const phone of [environment.wearer, environment.guardian]) {
    Object.assign(phone.storageFaults, {
      mode: 'healthy',
      crashWriteIndex: Infinity,
    });
    phone.updateState({connectivity: 'online', pendingLosses: []});
    phone.app.phone.vest.state.setState({isInRange: true});
    phone.startApp();
  }
  await environment.advanceTime(RECOVERY_DURATION_MS);
}
