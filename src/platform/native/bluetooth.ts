import {base64} from '@scure/base';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Characteristic,
} from 'react-native-ble-plx';
import {SECOND_MS} from '../../../domain/time';
import type {Bluetooth} from '../bluetooth';
import {logError} from './logError';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;

/** How Android and iOS reject the cancellation of a link that is not open. */
const NOT_CONNECTED_CODES = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.OperationCancelled,
];

/**
 * BleManager is a singleton. It is constructed on first use, because that
 * shows the iOS Bluetooth prompt, which a guardian must never get.
 */
function getManager(): BleManager {
  return new BleManager({
    restoreStateIdentifier: 'vestline',
    // connectDevice adopts a restored link, so the callback has no work.
    restoreStateFunction: () => {},
  });
}

function decodeValue({value}: Characteristic): Uint8Array {
  return base64.decode(value ?? '');
}

async function openConnection(
  deviceId: string,
  autoConnect: boolean,
  signal: AbortSignal,
): Promise<void> {
  const manager = getManager();
  // On Android, connectToDevice would first close an open link.
  const isConnected = await manager.isDeviceConnected(deviceId);
  if (signal.aborted) {
    return;
  }
  if (!isConnected) {
    await manager.connectToDevice(
      deviceId,
      autoConnect ? {autoConnect} : {timeout: CONNECT_TIMEOUT_MS},
    );
  }
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
}

async function closeConnection(deviceId: string): Promise<void> {
  try {
    await getManager().cancelDeviceConnection(deviceId);
  } catch (error) {
    const isClosed =
      error instanceof BleError &&
      NOT_CONNECTED_CODES.includes(error.errorCode);
    if (!isClosed) {
      throw error;
    }
  }
}

interface ConnectionAttempt {
  result: Promise<void>;
  controller: AbortController;
}

function startAttempt(
  deviceId: string,
  autoConnect: boolean,
): ConnectionAttempt {
  const controller = new AbortController();
  const {signal} = controller;
  const result = new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error('connectDevice was cancelled by disconnectDevice')),
    );
    openConnection(deviceId, autoConnect, signal).then(resolve, reject);
  });
  return {result, controller};
}

/** By device id. A second native attempt would cancel the first. */
const pendingAttempts = new Map<string, ConnectionAttempt>();

export const bluetooth: Bluetooth = {
  onPowerChange(listener) {
    const subscription = getManager().onStateChange(state => {
      // iOS reports Unknown until Core Bluetooth has started.
      if (state !== State.Unknown) {
        listener(state === State.PoweredOn);
      }
    }, true);
    return () => subscription.remove();
  },

  scanDevices(serviceUuid, onDevice, onError) {
    const manager = getManager();
    const options = {scanMode: ScanMode.LowLatency};
    manager
      .startDeviceScan([serviceUuid], options, (error, device) => {
        if (error) {
          onError(error);
        } else if (device) {
          onDevice({id: device.id, name: device.localName ?? device.name});
        }
      })
      .catch(onError);
    return () => {
      manager
        .stopDeviceScan()
        .catch(error => logError('stopDeviceScan failed', error));
    };
  },

  async connectDevice(deviceId, {autoConnect}) {
    const attempt =
      pendingAttempts.get(deviceId) ?? startAttempt(deviceId, autoConnect);
    pendingAttempts.set(deviceId, attempt);
    try {
      await attempt.result;
    } finally {
      if (pendingAttempts.get(deviceId) === attempt) {
        pendingAttempts.delete(deviceId);
      }
    }
  },

  disconnectDevice(deviceId) {
    pendingAttempts.get(deviceId)?.controller.abort();
    pendingAttempts.delete(deviceId);
    return closeConnection(deviceId);
  },

  onDisconnect(deviceId, listener) {
    const subscription = getManager().onDeviceDisconnected(deviceId, listener);
    return () => subscription.remove();
  },

  readCharacteristic: (deviceId, {serviceUuid, characteristicUuid}) =>
    getManager()
      .readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid)
      .then(decodeValue),

  async writeCharacteristic(deviceId, address, value) {
    await getManager().writeCharacteristicWithResponseForDevice(
      deviceId,
      address.serviceUuid,
      address.characteristicUuid,
      base64.encode(value),
    );
  },

  monitorCharacteristic(deviceId, address, onValue, onError) {
    let isSubscribed = true;
    const subscription = getManager().monitorCharacteristicForDevice(
      deviceId,
      address.serviceUuid,
      address.characteristicUuid,
      (error, characteristic) => {
        // The library reports the removal itself as OperationCancelled.
        if (!isSubscribed) {
          return;
        }
        if (error) {
          onError(error);
        } else if (characteristic) {
          onValue(decodeValue(characteristic));
        }
      },
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
