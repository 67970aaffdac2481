import {Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  canUseFullScreenIntent,
  check,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type NotificationsResponse,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';
import {CHANNEL_IDS} from './notifications/androidNotifications';
import NativeProtectionAndroid from './specs/NativeProtectionAndroid';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;

interface PermissionHandler {
  checkStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

/** `unavailable` is a restriction such as parental controls, or no hardware. */
function combineStatuses(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes('blocked') || statuses.includes('unavailable')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

function createAndroidHandler(group: Permission[]): PermissionHandler {
  return {
    checkStatus: async () =>
      combineStatuses(Object.values(await checkMultiple(group))),
    requestAccess: async () =>
      combineStatuses(Object.values(await requestMultiple(group))),
  };
}

/** For a prompt whose own result is missing or unreliable. */
function createRecheckingHandler(
  checkStatus: () => Promise<PermissionStatus>,
  showPrompt: () => Promise<unknown>,
): PermissionHandler {
  return {checkStatus, requestAccess: () => showPrompt().then(checkStatus)};
}

/** `request` reports Bluetooth as `unavailable` while the radio is off. */
function createIosHandler(permission: Permission): PermissionHandler {
  return createRecheckingHandler(
    async () => combineStatuses([await check(permission)]),
    () => request(permission),
  );
}

/** Notifications count as blocked when the user has muted the alarm alone. */
async function toNotificationStatus({
  status,
  settings,
}: NotificationsResponse): Promise<PermissionStatus> {
  if (status !== 'granted') {
    return combineStatuses([status]);
  }
  const isAlarmMuted =
    settings.sound === false ||
    (await notifee.isChannelBlocked(CHANNEL_IDS.alarm));
  return isAlarmMuted ? 'blocked' : 'granted';
}

const notifications: PermissionHandler = {
  checkStatus: () => checkNotifications().then(toNotificationStatus),
  // iOS ignores criticalAlert in a build without that entitlement.
  requestAccess: () =>
    requestNotifications(['alert', 'sound', 'criticalAlert']).then(
      toNotificationStatus,
    ),
};

const fullScreenAlarm = createRecheckingHandler(
  async () => ((await canUseFullScreenIntent()) ? 'granted' : 'denied'),
  () => openSettings('fullscreen'),
);

const batteryExemption = createRecheckingHandler(
  async () =>
    (await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted',
  // Some vendors add a power manager of their own, whose state is unreadable.
  async () =>
    (await notifee.isBatteryOptimizationEnabled())
      ? NativeProtectionAndroid?.requestBatteryExemption()
      : notifee.openPowerManagerSettings(),
);

function getHandlers(): Partial<Record<PermissionName, PermissionHandler>> {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      bluetooth: createIosHandler(IOS.BLUETOOTH),
      location: createIosHandler(IOS.LOCATION_WHEN_IN_USE),
      backgroundLocation: createIosHandler(IOS.LOCATION_ALWAYS),
      notifications,
    };
  }
  // On earlier versions, this also covers scanning and background fixes.
  const location = createAndroidHandler([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  return {
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? createAndroidHandler([
            ANDROID.BLUETOOTH_SCAN,
            ANDROID.BLUETOOTH_CONNECT,
          ])
        : location,
    location,
    backgroundLocation:
      Platform.Version >= ANDROID_10_API_LEVEL
        ? createAndroidHandler([ANDROID.ACCESS_BACKGROUND_LOCATION])
        : location,
    notifications,
    fullScreenAlarm,
    batteryExemption,
  };
}

export const permissions: Permissions = {
  checkPermission: async name =>
    (await getHandlers()[name]?.checkStatus()) ?? 'notApplicable',
  requestPermission: async name =>
    (await getHandlers()[name]?.requestAccess()) ?? 'notApplicable',
};
