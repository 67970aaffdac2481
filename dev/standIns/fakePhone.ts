import {createStore, useStore, type StoreApi} from 'zustand';
import type {Clock} from '../../domain/clock';
import type {Platform} from '../../src/platform';
import type {BackgroundServiceOptions} from '../../src/platform/backgroundService';
import {createFakeBluetooth, type FakeBluetooth} from './fakeBluetooth';
import {createFakeGeolocation, type FakeGeolocation} from './fakeGeolocation';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import {createFakePermissions, type FakePermissions} from './fakePermissions';
import {createFakePushService, type FakePushService} from './fakePushGateway';
import {createFakeStorage, type FakeStorage} from './fakeStorage';
import {createFakeVest, type FakeVest} from './fakeVest';

interface PhoneSettings {
  locale: string;
  timeZone: string;
  fontScale: number;
}

/** A call that would leave the app on a real phone. */
interface SystemCall {
  name: keyof Platform['links'] | keyof Platform['sharing'];
  argument: string;
}

interface PhoneActivity {
  systemCalls: SystemCall[];
  loggedErrors: string[];
  backgroundService: BackgroundServiceOptions | null;
}

/** A Platform in memory, with the controls that a test or the simulator needs. */
export interface FakePhone extends Platform, FakePushService {
  vest: FakeVest;
  bluetooth: FakeBluetooth;
  geolocation: FakeGeolocation;
  permissions: FakePermissions;
  notifications: FakeNotifications;
  secureStorage: FakeStorage;
  plainStorage: FakeStorage;
  settings: StoreApi<PhoneSettings>;
  activity: StoreApi<PhoneActivity>;
}

export function createFakePhone(clock: Clock): FakePhone {
  const vest = createFakeVest(clock);
  const permissions = createFakePermissions();
  const settings = createStore<PhoneSettings>(() => ({
    locale: 'en-GB',
    timeZone: 'UTC',
    fontScale: 1,
  }));
  const activity = createStore<PhoneActivity>(() => ({
    systemCalls: [],
    loggedErrors: [],
    backgroundService: null,
  }));

  function recordCall(name: SystemCall['name'], argument = ''): Promise<void> {
    activity.setState(({systemCalls}) => ({
      systemCalls: [...systemCalls, {name, argument}],
    }));
    return Promise.resolve();
  }

  return {
    ...createFakePushService(),
    vest,
    settings,
    activity,
    permissions,
    bluetooth: createFakeBluetooth(vest),
    geolocation: createFakeGeolocation(clock, permissions),
    notifications: createFakeNotifications(clock),
    secureStorage: createFakeStorage(),
    plainStorage: createFakeStorage(),
    backgroundService: {
      startService: backgroundService =>
        Promise.resolve(activity.setState({backgroundService})),
      stopService: () =>
        Promise.resolve(activity.setState({backgroundService: null})),
    },
    links: {
      openUrl: url => recordCall('openUrl', url),
      openAppSettings: () => recordCall('openAppSettings'),
      openBluetoothSettings: () => recordCall('openBluetoothSettings'),
    },
    sharing: {
      copyText: text => void recordCall('copyText', text),
      shareText: text => recordCall('shareText', text),
      shareJsonFile: (_fileName, json) => recordCall('shareJsonFile', json),
      deleteSharedFiles: () =>
        Promise.resolve(
          activity.setState(({systemCalls}) => ({
            systemCalls: systemCalls.filter(
              ({name}) => name !== 'shareJsonFile',
            ),
          })),
        ),
    },
    device: {
      os: 'android',
      appVersion: '1.0.0',
      getLocale: () => settings.getState().locale,
      getTimeZone: () => settings.getState().timeZone,
    },
    PositionMap: null,
    useFontScale: () => useStore(settings, state => state.fontScale),
    logError: (message, error) =>
      activity.setState(({loggedErrors}) => ({
        loggedErrors: [
          ...loggedErrors,
          error instanceof Error ? `${message}: ${error.message}` : message,
        ],
      })),
  };
}
