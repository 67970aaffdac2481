import type {BackgroundService} from '../backgroundService';
import NativeProtectionAndroid from './specs/NativeProtectionAndroid';

/** False at start-up, when a boot or an update may have started the service. */
let isStopped = false;
let finishTask: (() => void) | undefined;

/**
 * The service's headless task. Android runs JavaScript timers in the background
 * only while one is pending. Each start adds a task, which ends the one before.
 */
export function runServiceTask(): Promise<void> {
  finishTask?.();
  return isStopped
    ? Promise.resolve()
    : new Promise(resolve => {
        finishTask = resolve;
      });
}

/** iOS has no service: Bluetooth and location events wake the app there. */
export const backgroundService: BackgroundService = {
  async startService({title, body, usesBluetooth, usesLocation}) {
    isStopped = false;
    await NativeProtectionAndroid?.startService(
      title,
      body,
      usesBluetooth,
      usesLocation,
    );
  },

  // The service stops itself when its task ends. Stopping it from outside
  // crashes the app if it has not yet called startForeground.
  async stopService() {
    isStopped = true;
    await NativeProtectionAndroid?.disableService();
    if (isStopped) {
      finishTask?.();
    }
  },
};
