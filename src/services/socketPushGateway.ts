import type {
  PushGateway,
  PushGatewayDependencies,
} from '../platform/pushGateway';

/** The vendor-free PushGateway: alerts arrive on the app's own socket. */
export function createSocketPushGateway({
  savePushToken,
  onSocketAlert,
  onNotificationPress,
}: PushGatewayDependencies): PushGateway {
  return {
    register: savePushToken,
    onMessage: onSocketAlert,
    onOpen: handler =>
      onNotificationPress(({target}) => {
        if (target.screen === 'GuardianAlert') {
          handler(target.alertId);
        }
      }),
  };
}
