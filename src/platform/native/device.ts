import {Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {Device} from '..';

export const device: Device = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
