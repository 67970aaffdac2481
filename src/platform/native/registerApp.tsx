import {AppRegistry} from 'react-native';
import {name as appName} from '../../../app.json';
import type {createApp} from '../../createApp';
import {runServiceTask} from './backgroundService';
import {LockScreenAlarm} from './notifications/LockScreenAlarm';
import {registerPressHandlers} from './notifications/presses';

/**
 * Registers everything that native code calls into, under the names that it
 * uses. Call it while the entry point loads: a headless start mounts nothing.
 */
export function registerApp({
  Root,
  runtime,
}: ReturnType<typeof createApp>): void {
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.registerComponent('LockScreenAlarm', () => () => (
    <LockScreenAlarm openLabel={runtime.i18n.t('notifications.openApp')} />
  ));
  AppRegistry.registerHeadlessTask('ProtectionService', () => runServiceTask);
  registerPressHandlers();
}
