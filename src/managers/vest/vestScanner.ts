import {SECOND_MS} from '../../../domain/time';
import {
  parseAdvertisedName,
  VEST_SERVICE_UUID,
} from '../../../domain/vestProtocol/gattProfile';
import {addDiscoveredVest, setScanStatus} from '../../core/bluetooth.slice';
import type {BluetoothDevice} from '../../platform/bluetooth';
import type {Unsubscribe} from '../../platform/unsubscribe';
import type {SessionContext} from '../support/context';
import {createTimer} from '../support/timers';

const SCAN_TIMEOUT_MS = 20 * SECOND_MS;

export interface VestScanner {
  /** Reports its progress and results in the bluetooth slice. */
  startScan: () => void;
  stopScan: () => void;
}

export function createVestScanner({
  platform,
  clock,
  store,
  addCleanup,
}: SessionContext): VestScanner {
  const scanTimer = createTimer(clock);
  let unsubscribe: Unsubscribe | undefined;

  function releaseScan(): void {
    scanTimer.cancelTimer();
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function endScan(status: 'finished' | 'failed'): void {
    releaseScan();
    store.dispatch(setScanStatus(status));
  }

  function handleDevice({id, name}: BluetoothDevice): void {
    const identity = parseAdvertisedName(name);
    if (identity) {
      store.dispatch(addDiscoveredVest({deviceId: id, ...identity}));
    }
  }

  addCleanup(releaseScan);
  return {
    startScan: () => {
      releaseScan();
      store.dispatch(setScanStatus('scanning'));
      scanTimer.startTimer(() => endScan('finished'), SCAN_TIMEOUT_MS);
      unsubscribe = platform.bluetooth.scanDevices(
        VEST_SERVICE_UUID,
        handleDevice,
        error => {
          platform.logError('scanDevices failed', error);
          endScan('failed');
        },
      );
    },
    stopScan: () => {
      releaseScan();
      store.dispatch(setScanStatus('idle'));
    },
  };
}
