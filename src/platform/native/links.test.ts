import {loadReactNative} from '../../../test/support/nativeModules';

function loadLinks(os) {
  const {Linking} = loadReactNative(os);
  return {Linking, links: jest.requireActual('./links').links};
}

test('rejects when no application handles the URL', async () => {
  const {Linking, links} = loadLinks('android');
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(links.openUrl('tel:112')).rejects.toThrow('No Activity found');
});

test('opens the Bluetooth page on Android', async () => {
  const {Linking, links} = loadLinks('android');
  await links.openBluetoothSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test("opens the app's settings for Bluetooth on iOS", async () => {
  const {Linking, links} = loadLinks('ios');
  await links.openBluetoothSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
