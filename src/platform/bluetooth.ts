import type {CharacteristicAddress} from '../../domain/vestProtocol/gattProfile';
import type {Unsubscribe} from './unsubscribe';

export interface BluetoothDevice {
  id: string;
  /** The local name in the advertisement. */
  name: string | null;
}

/** A Bluetooth Low Energy central that moves bytes and never reconnects. */
export interface Bluetooth {
  /** Calls `listener` with the current state, then on each change. */
  onPowerChange: (listener: (isPoweredOn: boolean) => void) => Unsubscribe;
  /** Scans until unsubscribed. A device can be reported more than once. */
  scanDevices: (
    serviceUuid: string,
    onDevice: (device: BluetoothDevice) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
  /**
   * Resolves once connected with services discovered. With `autoConnect`, it
   * stays pending until the device is in range; without, it has a timeout.
   */
  connectDevice: (
    deviceId: string,
    options: {autoConnect: boolean},
  ) => Promise<void>;
  /** Closes the connection, or rejects a pending `connectDevice`. */
  disconnectDevice: (deviceId: string) => Promise<void>;
  /** Can also fire for a failed attempt and after `disconnectDevice`. */
  onDisconnect: (deviceId: string, listener: () => void) => Unsubscribe;
  readCharacteristic: (
    deviceId: string,
    address: CharacteristicAddress,
  ) => Promise<Uint8Array>;
  /** Writes with response. */
  writeCharacteristic: (
    deviceId: string,
    address: CharacteristicAddress,
    value: Uint8Array,
  ) => Promise<void>;
  /** A subscription ends with the connection on which it was made. */
  monitorCharacteristic: (
    deviceId: string,
    address: CharacteristicAddress,
    onValue: (value: Uint8Array) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
}
