import type {ComponentType} from 'react';
import type {Position} from '../../domain/position';
import type {BackgroundService} from './backgroundService';
import type {Bluetooth} from './bluetooth';
import type {Geolocation} from './geolocation';
import type {Notifications} from './notifications';
import type {Permissions} from './permissions';
import type {PushGateway, PushGatewayDependencies} from './pushGateway';
import type {KeyValueStorage} from './storage';

export interface Links {
  /** Rejects when no installed application handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  openBluetoothSettings: () => Promise<void>;
}

export interface Sharing {
  copyText: (text: string) => void;
  /** Both resolve when the user dismisses the share sheet without sharing. */
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Deletes the unencrypted files that `shareJsonFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
}

export interface Device {
  os: 'android' | 'ios';
  appVersion: string;
  /** Returns a BCP 47 tag, such as `fr-BE`. */
  getLocale: () => string;
  /** Returns an IANA time zone. */
  getTimeZone: () => string;
}

export interface PositionMapProps {
  position: Position;
  markerColor: string;
  accessibilityLabel: string;
}

/** Every capability of the phone. An entry point builds it for `createApp`. */
export interface Platform {
  bluetooth: Bluetooth;
  geolocation: Geolocation;
  permissions: Permissions;
  /** The keychain or keystore. */
  secureStorage: KeyValueStorage;
  /** Unencrypted storage; the app encrypts what it writes here. */
  plainStorage: KeyValueStorage;
  notifications: Notifications;
  createPushGateway: (dependencies: PushGatewayDependencies) => PushGateway;
  backgroundService: BackgroundService;
  links: Links;
  sharing: Sharing;
  device: Device;
  /** Fills its parent. Null when the build has no map provider. */
  PositionMap: ComponentType<PositionMapProps> | null;
  /** Returns the system's text size multiplier. */
  useFontScale: () => number;
  /** `message` must contain no personal data. */
  logError: (message: string, error?: unknown) => void;
}
