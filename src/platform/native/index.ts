import {useWindowDimensions} from 'react-native';
import type {Platform} from '..';
import {systemClock} from '../../../domain/clock';
import {createSocketPushGateway} from '../../services/socketPushGateway';
import {backgroundService} from './backgroundService';
import {bluetooth} from './bluetooth';
import {device} from './device';
import {geolocation} from './geolocation';
import {links} from './links';
import {logError} from './logError';
import {createNotifications} from './notifications/notifications';
import {permissions} from './permissions';
import {PositionMap} from './PositionMap';
import {sharing} from './sharing';
import NativeProtectionAndroid from './specs/NativeProtectionAndroid';
import {plainStorage, secureStorage} from './storage';

export function createNativePlatform(): Platform {
  // Google Maps crashes without an API key; Apple Maps needs none.
  const hasMapProvider = NativeProtectionAndroid?.hasMapsApiKey() ?? true;
  return {
    bluetooth,
    geolocation,
    permissions,
    secureStorage,
    plainStorage,
    notifications: createNotifications(systemClock),
    createPushGateway: createSocketPushGateway,
    backgroundService,
    links,
    sharing,
    device,
    PositionMap: hasMapProvider ? PositionMap : null,
    useFontScale: () => useWindowDimensions().fontScale,
    logError,
  };
}
