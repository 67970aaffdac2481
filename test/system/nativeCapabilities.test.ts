import {XMLParser} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';
import plist from 'plist';

const readPlist = fileName =>
  plist.parse(readFileSync(`ios/Vestline/${fileName}`, 'utf8'));

describe('on Android', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const {application, 'uses-permission': permissions} = parser.parse(
    readFileSync('android/app/src/main/AndroidManifest.xml'),
  ).manifest;

  test('the restart receiver is registered for a boot and an update', () => {
    expect(application.receiver['intent-filter'].action).toEqual([
      {'android:name': 'android.intent.action.BOOT_COMPLETED'},
      {'android:name': 'android.intent.action.MY_PACKAGE_REPLACED'},
    ]);
  });

  test.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_FULL_SCREEN_INTENT',
    'WAKE_LOCK',
  ])('%s is declared with no maxSdkVersion', name => {
    expect(permissions).toContainEqual({
      'android:name': `android.permission.${name}`,
    });
  });

  test('backups are off, and the build type decides on cleartext traffic', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': '${usesCleartextTraffic}',
    });
  });
});

test('iOS has the background modes, the scene delegate and time-sensitive notifications', () => {
  const info = readPlist('Info.plist');

  expect(info.UIBackgroundModes).toEqual(['bluetooth-central', 'location']);
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
  expect(readPlist('Vestline.entitlements')).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});
