import type {LocalNotification} from '../../platform/notifications';
import type {RuntimeContext} from './context';

type Notice = Omit<LocalNotification, 'sound'> &
  Partial<Pick<LocalNotification, 'sound'>>;

/** Displays `notice`, with a chime unless it names another sound. */
export function showNotification(
  {platform, logRejection}: RuntimeContext,
  notice: Notice,
): void {
  logRejection(
    'displayNotification',
    platform.notifications.displayNotification({sound: 'chime', ...notice}),
  );
}

export function removeNotification(
  {platform, logRejection}: RuntimeContext,
  id: string,
): void {
  logRejection(
    'cancelNotification',
    platform.notifications.cancelNotification(id),
  );
}
