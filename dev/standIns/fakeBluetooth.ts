import {createNanoEvents} from 'nanoevents';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Bluetooth} from '../../src/platform/bluetooth';
import type {Unsubscribe} from '../../src/platform/unsubscribe';
import type {FakeVest} from './fakeVest';

export const FAKE_VEST_DEVICE_ID = 'C4:7E:57:20:48:17';

export interface FakeBluetooth extends Bluetooth {
  state: StoreApi<{isPoweredOn: boolean}>;
  countMonitors: () => number;
}

/** A Bluetooth adapter whose only device is `vest`. */
export function createFakeBluetooth(vest: FakeVest): FakeBluetooth {
  const state = createStore(() => ({isPoweredOn: true}));
  const emitter = createNanoEvents<{
    reachable: () => void;
    disconnect: () => void;
    cancel: () => void;
  }>();
  const monitors = new Set<Unsubscribe>();
  let isConnected = false;

  const isReachable = (): boolean =>
    state.getState().isPoweredOn && vest.state.getState().isInRange;

  function closeConnection(): void {
    if (isConnected) {
      isConnected = false;
      monitors.forEach(stopMonitor => stopMonitor());
      emitter.emit('disconnect');
    }
  }

  function updateConnection(): void {
    if (isReachable()) {
      emitter.emit('reachable');
    } else {
      closeConnection();
    }
  }

  function requestVest<Value>(runRequest: () => Value): Promise<Value> {
    return new Promise((resolve, reject) => {
      if (!isConnected) {
        reject(new Error('device is not connected'));
      } else if (!vest.state.getState().isUnresponsive) {
        resolve(runRequest());
      }
    });
  }

  function connectDevice(
    _deviceId: string,
    {autoConnect}: {autoConnect: boolean},
  ): Promise<void> {
    if (!autoConnect && !isReachable()) {
      return Promise.reject(new Error('device is out of range'));
    }
    return new Promise((resolve, reject) => {
      const subscriptions = [
        emitter.on('reachable', () => {
          subscriptions.forEach(unsubscribe => unsubscribe());
          isConnected = true;
          resolve();
        }),
        emitter.on('cancel', () => {
          subscriptions.forEach(unsubscribe => unsubscribe());
          reject(new Error('connection attempt was cancelled'));
        }),
      ];
      updateConnection();
    });
  }

  state.subscribe(updateConnection);
  vest.state.subscribe(updateConnection);

  return {
    state,
    countMonitors: () => monitors.size,
    onPowerChange: listener => {
      listener(state.getState().isPoweredOn);
      return state.subscribe(({isPoweredOn}) => listener(isPoweredOn));
    },
    scanDevices: (_serviceUuid, onDevice) => {
      const stopScan = emitter.on('reachable', () => {
        const {model, serial} = vest.state.getState();
        onDevice({id: FAKE_VEST_DEVICE_ID, name: `${model}|${serial}`});
      });
      updateConnection();
      return stopScan;
    },
    connectDevice,
    disconnectDevice: () => {
      emitter.emit('cancel');
      closeConnection();
      return Promise.resolve();
    },
    onDisconnect: (_deviceId, listener) => emitter.on('disconnect', listener),
    readCharacteristic: (_deviceId, address) =>
      requestVest(() => vest.readValue(address)),
    writeCharacteristic: (_deviceId, _address, value) =>
      requestVest(() => vest.writeCommand(value)),
    monitorCharacteristic: (_deviceId, address, onValue) => {
      const stopMonitor = vest.subscribeToValue(address, value => {
        if (isConnected && !vest.state.getState().isUnresponsive) {
          onValue(value);
        }
      });
      monitors.add(stopMonitor);
      return () => {
        stopMonitor();
        monitors.delete(stopMonitor);
      };
    },
  };
}
