import {Linking, Platform} from 'react-native';
import type {Links} from '..';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Bluetooth page.
  openBluetoothSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings(),
};
