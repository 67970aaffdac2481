import type {Alert} from '../../domain/alert';
import type {NotificationPress} from './notifications';
import type {Unsubscribe} from './unsubscribe';

/** The transport that brings alerts to a guardian's phone. */
export interface PushGateway {
  register: (token: string, platform: string) => Promise<void>;
  onMessage: (handler: (alert: Alert) => void) => Unsubscribe;
  onOpen: (handler: (alertId: string) => void) => Unsubscribe;
}

/** The parts of the running app from which a PushGateway is built. */
export interface PushGatewayDependencies {
  savePushToken: (token: string, platform: string) => Promise<void>;
  onSocketAlert: (listener: (alert: Alert) => void) => Unsubscribe;
  onNotificationPress: (
    listener: (press: NotificationPress) => void,
  ) => Unsubscribe;
}
