import {v4 as generateUuid} from 'uuid';
import type {
  PushGateway,
  PushGatewayDependencies,
} from '../../platform/pushGateway';
import {UNTRACKED_MUTATION} from '../../services/api';
import {userApi} from '../../services/user.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

const INSTALLATION_ID_KEY = 'installationId';

/** Builds the platform's PushGateway, and registers this installation with it. */
export function openPushGateway(
  context: SessionContext,
  onSocketAlert: PushGatewayDependencies['onSocketAlert'],
): PushGateway {
  const {store, storage, onNotificationPress} = context;
  const {createPushGateway, device} = context.platform;

  const pushGateway = createPushGateway({
    onSocketAlert,
    onNotificationPress,
    savePushToken: async (token, platform) => {
      const input = {token, platform, appVersion: device.appVersion};
      await store
        .dispatch(
          userApi.endpoints.savePushToken.initiate(input, UNTRACKED_MUTATION),
        )
        .unwrap();
    },
  });
  const requestRegistration = createRetryingTask(context, {
    name: 'push registration',
    runAttempt: async () => {
      const installationId =
        (await storage.getItem(INSTALLATION_ID_KEY)) ?? generateUuid();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      await pushGateway.register(installationId, device.os);
    },
  });
  requestRegistration();
  return pushGateway;
}
