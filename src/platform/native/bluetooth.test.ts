import {
  CHARACTERISTICS,
  VEST_SERVICE_UUID,
} from '../../../domain/vestProtocol/gattProfile';
import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

const DEVICE_ID = 'AA:BB:CC:DD:EE:FF';
const OPERATION_CANCELLED = 2;
const UNAUTHORIZED = 101;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;

const createBleError = errorCode => new Error(JSON.stringify({errorCode}));
const createPendingPromise = () => new Promise(() => {});
const flushPromises = () => new Promise(setImmediate);

let native, emitter, bluetooth;

beforeEach(() => {
  const resolveDevice = () => jest.fn(async () => ({id: DEVICE_ID}));
  native = {
    ...createNativeModule([
      'createClient',
      'state',
      'startDeviceScan',
      'stopDeviceScan',
      'isDeviceConnected',
      'servicesForDevice',
      'readCharacteristicForDevice',
      'writeCharacteristicForDevice',
      'monitorCharacteristicForDevice',
      'cancelTransaction',
    ]),
    connectToDevice: resolveDevice(),
    cancelDeviceConnection: resolveDevice(),
    discoverAllServicesAndCharacteristicsForDevice: resolveDevice(),
    RestoreStateEvent: 'restore',
    StateChangeEvent: 'state',
    ScanEvent: 'scan',
    ReadEvent: 'read',
    DisconnectionEvent: 'disconnection',
  };
  emitter = loadReactNative('android', {BlePlx: native}).DeviceEventEmitter;
  ({bluetooth} = jest.requireActual('./bluetooth'));
});

const connectDevice = (autoConnect = true) =>
  bluetooth.connectDevice(DEVICE_ID, {autoConnect});

test('creates one restorable client, and only on first use', async () => {
  expect(native.createClient).not.toHaveBeenCalled();
  await connectDevice();
  await bluetooth.disconnectDevice(DEVICE_ID);
  expect(native.createClient.mock.calls).toEqual([['vestline']]);
});

test('reports power once it is known, and a denied permission as off', async () => {
  native.state.mockResolvedValue('Unknown');
  const listener = jest.fn();
  const unsubscribe = bluetooth.onPowerChange(listener);
  await flushPromises();
  emitter.emit('state', 'PoweredOn');
  emitter.emit('state', 'Unauthorized');
  unsubscribe();
  emitter.emit('state', 'PoweredOn');
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

describe('scanDevices', () => {
  test('prefers the advertised name to the cached one, until unsubscribed', () => {
    const onDevice = jest.fn();
    const device = {id: DEVICE_ID, name: 'cached', localName: 'Model|123'};
    const unsubscribe = bluetooth.scanDevices(VEST_SERVICE_UUID, onDevice);
    emitter.emit('scan', [null, device]);
    unsubscribe();
    emitter.emit('scan', [null, device]);
    expect(onDevice.mock.calls).toEqual([[{id: DEVICE_ID, name: 'Model|123'}]]);
    expect(native.stopDeviceScan).toHaveBeenCalled();
  });

  test('reports a rejected start and an error event', async () => {
    const error = createBleError(UNAUTHORIZED);
    native.startDeviceScan.mockRejectedValue(error);
    const onError = jest.fn();
    bluetooth.scanDevices(VEST_SERVICE_UUID, jest.fn(), onError);
    emitter.emit('scan', [error.message, null]);
    await flushPromises();
    expect(onError.mock.calls.map(([{errorCode}]) => errorCode)).toEqual([
      UNAUTHORIZED,
      UNAUTHORIZED,
    ]);
  });
});

describe('connectDevice', () => {
  test.each([
    [true, {autoConnect: true}],
    [false, {timeout: 15_000}],
  ])(
    'with autoConnect %s passes %j, then discovers',
    async (autoConnect, expectedOptions) => {
      await connectDevice(autoConnect);
      expect(native.connectToDevice).toHaveBeenCalledWith(
        DEVICE_ID,
        expectedOptions,
      );
      expect(
        native.discoverAllServicesAndCharacteristicsForDevice,
      ).toHaveBeenCalled();
    },
  );

  test('adopts an open or restored link without closing it', async () => {
    native.isDeviceConnected.mockResolvedValue(true);
    await connectDevice();
    expect(native.cancelDeviceConnection).not.toHaveBeenCalled();
    expect(
      native.discoverAllServicesAndCharacteristicsForDevice,
    ).toHaveBeenCalled();
  });

  test('shares one attempt between concurrent calls', async () => {
    await Promise.all([connectDevice(), connectDevice()]);
    expect(native.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('rejects a timeout reported as a cancellation, and can retry', async () => {
    native.connectToDevice.mockRejectedValueOnce(
      createBleError(OPERATION_CANCELLED),
    );
    await expect(connectDevice(false)).rejects.toMatchObject({
      errorCode: OPERATION_CANCELLED,
    });
    await expect(connectDevice()).resolves.toBeUndefined();
  });
});

describe('disconnectDevice', () => {
  test('rejects a pending attempt, and allows a new one at once', async () => {
    native.connectToDevice.mockImplementationOnce(createPendingPromise);
    const firstAttempt = connectDevice();
    await flushPromises();
    const results = await Promise.allSettled([
      firstAttempt,
      bluetooth.disconnectDevice(DEVICE_ID),
      connectDevice(),
    ]);
    expect(results.map(({status}) => status)).toEqual([
      'rejected',
      'fulfilled',
      'fulfilled',
    ]);
  });

  test('stops an attempt that has not yet reached the radio', async () => {
    await Promise.allSettled([
      connectDevice(),
      bluetooth.disconnectDevice(DEVICE_ID),
    ]);
    await flushPromises();
    expect(native.connectToDevice).not.toHaveBeenCalled();
  });

  test.each([NOT_CONNECTED, OPERATION_CANCELLED])(
    'treats error %i as already closed',
    async errorCode => {
      native.cancelDeviceConnection.mockRejectedValue(
        createBleError(errorCode),
      );
      await expect(
        bluetooth.disconnectDevice(DEVICE_ID),
      ).resolves.toBeUndefined();
    },
  );

  test('rejects on any other error', async () => {
    native.cancelDeviceConnection.mockRejectedValue(
      createBleError(UNAUTHORIZED),
    );
    await expect(bluetooth.disconnectDevice(DEVICE_ID)).rejects.toMatchObject({
      errorCode: UNAUTHORIZED,
    });
  });
});

test('reports the disconnection of its own device only', () => {
  const listener = jest.fn();
  bluetooth.onDisconnect(DEVICE_ID, listener);
  emitter.emit('disconnection', [null, {id: 'other'}]);
  emitter.emit('disconnection', [null, {id: DEVICE_ID}]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('converts values to and from base64', async () => {
  const bytes = Uint8Array.of(1, 0, 255);
  native.readCharacteristicForDevice.mockResolvedValue({value: 'AQD/'});
  native.writeCharacteristicForDevice.mockResolvedValue({});
  expect(
    await bluetooth.readCharacteristic(DEVICE_ID, CHARACTERISTICS.status),
  ).toEqual(bytes);
  await bluetooth.writeCharacteristic(
    DEVICE_ID,
    CHARACTERISTICS.command,
    bytes,
  );
  const [value, hasResponse] =
    native.writeCharacteristicForDevice.mock.lastCall.slice(3);
  expect({value, hasResponse}).toEqual({value: 'AQD/', hasResponse: true});
});

describe('monitorCharacteristic', () => {
  function startMonitor(onValue, onError) {
    let rejectMonitor;
    native.monitorCharacteristicForDevice.mockReturnValue(
      new Promise((_, reject) => (rejectMonitor = reject)),
    );
    const unsubscribe = bluetooth.monitorCharacteristic(
      DEVICE_ID,
      CHARACTERISTICS.event,
      onValue,
      onError,
    );
    return {unsubscribe, rejectMonitor};
  }

  test('delivers a frame once, with no error, after five resubscriptions', async () => {
    const [onValue, onError] = [jest.fn(), jest.fn()];
    for (let index = 0; index < 5; index += 1) {
      const monitor = startMonitor(onValue, onError);
      monitor.unsubscribe();
      monitor.rejectMonitor(createBleError(OPERATION_CANCELLED));
    }
    startMonitor(onValue, onError);
    for (const [, , , transactionId] of native.monitorCharacteristicForDevice
      .mock.calls) {
      emitter.emit('read', [null, {value: 'Bw=='}, transactionId]);
    }
    await flushPromises();
    expect(onValue.mock.calls).toEqual([[Uint8Array.of(7)]]);
    expect(onError).not.toHaveBeenCalled();
  });

  test('reports a lost link', async () => {
    const onError = jest.fn();
    startMonitor(jest.fn(), onError).rejectMonitor(
      createBleError(DISCONNECTED),
    );
    await flushPromises();
    expect(onError.mock.lastCall[0].errorCode).toBe(DISCONNECTED);
  });
});
