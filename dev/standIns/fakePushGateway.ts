import {createNanoEvents} from 'nanoevents';
import type {Alert} from '../../domain/alert';
import type {Platform} from '../../src/platform';
import {createSocketPushGateway} from '../../src/services/socketPushGateway';

export interface FakePushService extends Pick<Platform, 'createPushGateway'> {
  /** Delivers `alert` as a push vendor would, without the socket. */
  deliverPush: (alert: Alert) => void;
}

/** Its gateways forward socket alerts, and also deliver a payload on demand. */
export function createFakePushService(): FakePushService {
  const emitter = createNanoEvents<{push: (alert: Alert) => void}>();
  return {
    deliverPush: alert => emitter.emit('push', alert),
    createPushGateway: dependencies => {
      const socketGateway = createSocketPushGateway(dependencies);
      return {
        ...socketGateway,
        onMessage: handler => {
          const subscriptions = [
            socketGateway.onMessage(handler),
            emitter.on('push', handler),
          ];
          return () => subscriptions.forEach(unsubscribe => unsubscribe());
        },
      };
    },
  };
}
