import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.3'}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../../createApp', () => ({createApp: jest.fn(() => ({}))}));

function loadEntryPoint(os, nativeModules) {
  const {AppRegistry} = loadReactNative(os, {
    NotifeeApiModule: createNativeModule([]),
    ...nativeModules,
  });
  jest.requireActual('../../../index');
  const [{platform}] =
    jest.requireMock('../../createApp').createApp.mock.lastCall;
  return {AppRegistry, platform};
}

test('registers the components and the task that Android starts', () => {
  const consoleWarn = jest.spyOn(console, 'warn');
  const {AppRegistry} = loadEntryPoint('android');
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(['Vestline', 'LockScreenAlarm']),
  );
  // AppRegistry warns of an unregistered task.
  AppRegistry.startHeadlessTask(1, 'ProtectionService', {});
  expect(consoleWarn).not.toHaveBeenCalled();
});

test.each([true, false])('has a map on Android only with a key: %s', hasKey => {
  const {platform} = loadEntryPoint('android', {
    ProtectionAndroid: {hasMapsApiKey: () => hasKey},
  });
  expect(platform.PositionMap !== null).toBe(hasKey);
});

test('starts on iOS with a map and no Bluetooth prompt', () => {
  const BlePlx = createNativeModule(['createClient']);
  const {platform} = loadEntryPoint('ios', {BlePlx});
  expect(platform.device).toMatchObject({os: 'ios', appVersion: '1.2.3'});
  expect(platform.PositionMap).not.toBeNull();
  expect(BlePlx.createClient).not.toHaveBeenCalled();
});
