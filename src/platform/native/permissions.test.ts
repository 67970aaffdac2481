import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

function loadPermissions(os, apiLevel) {
  const native = createNativeModule(['requestBatteryExemption']);
  loadReactNative(os, {ProtectionAndroid: native}, apiLevel);
  return {
    ...jest.requireActual('./permissions').permissions,
    native,
    library: jest.requireMock('react-native-permissions'),
    notifee: jest.requireMock('react-native-notify-kit').default,
  };
}

describe('on Android', () => {
  const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];

  test.each([
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['bluetooth', 30, LOCATION],
    ['location', 36, LOCATION],
    ['backgroundLocation', 29, ['ACCESS_BACKGROUND_LOCATION']],
    ['backgroundLocation', 28, LOCATION],
  ])(
    '%s on API level %i requests %j',
    async (name, apiLevel, expectedNames) => {
      const {requestPermission, library} = loadPermissions('android', apiLevel);
      expect(await requestPermission(name)).toBe('granted');
      expect(library.requestMultiple).toHaveBeenCalledWith(
        expectedNames.map(suffix => `android.permission.${suffix}`),
      );
    },
  );

  test('reports the worst status of a group, and never prompts on a check', async () => {
    const {checkPermission, requestPermission, library} =
      loadPermissions('android');
    library.checkMultiple.mockResolvedValue({
      fine: 'denied',
      coarse: 'granted',
    });
    library.requestMultiple.mockResolvedValue({
      fine: 'blocked',
      coarse: 'denied',
    });
    expect(await checkPermission('location')).toBe('denied');
    expect(library.requestMultiple).not.toHaveBeenCalled();
    expect(await requestPermission('location')).toBe('blocked');
  });

  test('reports notifications as blocked when only the alarm channel is', async () => {
    const {checkPermission, notifee} = loadPermissions('android');
    notifee.isChannelBlocked
      .mockResolvedValueOnce(false)
      .mockResolvedValueOnce(true);
    expect(await checkPermission('notifications')).toBe('granted');
    expect(await checkPermission('notifications')).toBe('blocked');
  });

  test('opens the settings page for the full-screen alarm', async () => {
    const {requestPermission, library} = loadPermissions('android');
    library.canUseFullScreenIntent.mockResolvedValue(false);
    expect(await requestPermission('fullScreenAlarm')).toBe('denied');
    expect(library.openSettings).toHaveBeenCalledWith('fullscreen');
  });

  test("prompts for the battery exemption, then opens the vendor's page", async () => {
    const {requestPermission, notifee, native} = loadPermissions('android');
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await requestPermission('batteryExemption')).toBe('denied');
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(false);
    expect(await requestPermission('batteryExemption')).toBe('granted');
    expect(native.requestBatteryExemption).toHaveBeenCalledTimes(1);
    expect(notifee.openPowerManagerSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test.each(['fullScreenAlarm', 'batteryExemption'])(
    '%s is not applicable',
    async name => {
      const {checkPermission, requestPermission} = loadPermissions('ios');
      expect(await checkPermission(name)).toBe('notApplicable');
      expect(await requestPermission(name)).toBe('notApplicable');
    },
  );

  test.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps %s to %s', async (libraryStatus, expectedStatus) => {
    const {checkPermission, library} = loadPermissions('ios');
    library.check.mockResolvedValue(libraryStatus);
    expect(await checkPermission('backgroundLocation')).toBe(expectedStatus);
    expect(library.check).toHaveBeenCalledWith(
      'ios.permission.LOCATION_ALWAYS',
    );
  });

  test('reports Bluetooth as granted while the radio is off', async () => {
    const {requestPermission, library} = loadPermissions('ios');
    library.request.mockResolvedValue('unavailable');
    expect(await requestPermission('bluetooth')).toBe('granted');
  });

  test('reports notifications without sound as blocked', async () => {
    const {checkPermission, library} = loadPermissions('ios');
    library.checkNotifications.mockResolvedValue({
      status: 'granted',
      settings: {sound: false},
    });
    expect(await checkPermission('notifications')).toBe('blocked');
  });
});
