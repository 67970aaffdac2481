import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

const NATIVE_POSITION = {
  coords: {latitude: 48.85661, longitude: 2.35222, accuracy: 8},
  timestamp: Date.parse('2027-03-01T10:00:00.000Z') + 0.25,
};
const EXPECTED_POSITION = {
  lat: 48.85661,
  lng: 2.35222,
  accuracyM: 8,
  recordedAt: '2027-03-01T10:00:00.000Z',
};

let native, emitter, geolocation;

beforeEach(() => {
  native = createNativeModule([
    'getCurrentPosition',
    'startObserving',
    'stopObserving',
  ]);
  emitter = loadReactNative('android', {
    RNFusedLocation: native,
  }).DeviceEventEmitter;
  ({geolocation} = jest.requireActual('./geolocation'));
});

test('requests an uncached fix without a dialog', async () => {
  native.getCurrentPosition.mockImplementation((_, onSuccess) =>
    onSuccess(NATIVE_POSITION),
  );
  expect(await geolocation.getCurrentPosition(10_000)).toEqual(
    EXPECTED_POSITION,
  );
  expect(native.getCurrentPosition.mock.lastCall[0]).toMatchObject({
    timeout: 10_000,
    maximumAge: 0,
    enableHighAccuracy: true,
    showLocationDialog: false,
    forceRequestLocation: true,
  });
});

test.each([
  {code: 1, message: 'Location permission not granted.'},
  {code: 3, message: 'Location request timed out.'},
])('rejects with an Error on "$message"', async error => {
  native.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => onError(error),
  );
  await expect(geolocation.getCurrentPosition(10_000)).rejects.toThrow(
    `code ${error.code}: ${error.message}`,
  );
});

test('watches with no distance filter, through an error, until unsubscribed', () => {
  const [onPosition, onError] = [jest.fn(), jest.fn()];
  const unsubscribe = geolocation.watchPosition(onPosition, onError);
  emitter.emit('geolocationError', {code: 2, message: 'No provider'});
  emitter.emit('geolocationDidChange', NATIVE_POSITION);
  unsubscribe();
  emitter.emit('geolocationDidChange', NATIVE_POSITION);

  expect(native.startObserving.mock.lastCall[0].distanceFilter).toBe(0);
  expect(onError.mock.calls).toEqual([[expect.any(Error)]]);
  expect(onPosition.mock.calls).toEqual([[EXPECTED_POSITION]]);
  expect(native.stopObserving).toHaveBeenCalled();
});
