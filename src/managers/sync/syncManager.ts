import {createNanoEvents} from 'nanoevents';
import type {Alert} from '../../../domain/alert';
import type {SocketEventName} from '../../../domain/socketEvents';
import {SECOND_MS, toIsoTime} from '../../../domain/time';
import type {Role} from '../../../domain/user';
import {selectIsServerReachable} from '../../core/connection.slice';
import {selectAlerts} from '../../core/serverData/selectors';
import {
  receiveSocketEvent,
  setSyncedAt,
} from '../../core/serverData/serverData.slice';
import type {PushGateway} from '../../platform/pushGateway';
import {api} from '../../services/api';
import type {SocketEvent} from '../../services/network';
import {fetchServerData} from './fetchServerData';
import {openPushGateway} from './pushRegistration';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {createTimer} from '../support/timers';

const RECOVERY_DELAY_MS = 2 * SECOND_MS;

/** Each of these reports a change that its payload does not hold. */
const REFRESH_EVENT_NAMES: Record<Role, SocketEventName[]> = {
  wearer: ['sync:required'],
  guardian: ['sync:required', 'link:update', 'wearer:update'],
};

export interface SyncManager {
  pushGateway: PushGateway;
  /** Refetches in the background, with retries. */
  requestRefresh: () => void;
  onSocketEvent: (listener: (event: SocketEvent) => void) => void;
}

/**
 * Keeps the serverData slice current. Socket events update it; HTTP replaces it
 * after each reconnection, and is polled for as long as the socket is down.
 */
export function startSyncManager(context: SessionContext): SyncManager {
  const {store, clock, network, account, addCleanup} = context;
  const recoveryTimer = createTimer(clock);
  const emitter = createNanoEvents<{
    event: (event: SocketEvent) => void;
    alert: (alert: Alert) => void;
  }>();
  const pushGateway = openPushGateway(context, listener =>
    emitter.on('alert', listener),
  );

  function applyEvent(event: SocketEvent): void {
    store.dispatch(receiveSocketEvent(event));
    emitter.emit('event', event);
    if (/^(alert|event|link):/.test(event.name)) {
      store.dispatch(api.util.invalidateTags(['History']));
    }
    if (REFRESH_EVENT_NAMES[account.role].includes(event.name)) {
      requestRefresh();
    }
  }

  const socket = network.openSocket({
    getToken: context.getToken,
    onEvent: event =>
      event.name === 'alert:sent'
        ? emitter.emit('alert', event.payload)
        : applyEvent(event),
    onConnectionChange: () => {
      if (!socket.isConnected()) {
        store.dispatch(setSyncedAt(toIsoTime(clock.getTime())));
      }
      requestRefresh();
    },
  });
  const requestRefresh = createRetryingTask(context, {
    name: 'refresh',
    runAttempt: async () => {
      socket.resumeConnecting();
      // RTK Query would join a running request, which can predate the reconnection.
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      await fetchServerData(context);
      return socket.isConnected();
    },
  });

  addCleanup(socket.closeSocket);
  addCleanup(
    pushGateway.onMessage(payload => applyEvent({name: 'alert:sent', payload})),
  );
  // A request can fail while the socket stays connected.
  context.watchState(selectIsServerReachable, isReachable => {
    if (isReachable === false) {
      recoveryTimer.startTimer(requestRefresh, RECOVERY_DELAY_MS);
    }
  });
  // A 404 removes an alert, and can be the first sign that its link has ended.
  context.watchState(selectAlerts, (alerts, previousAlerts = {}) => {
    if (Object.keys(previousAlerts).some(alertId => !alerts[alertId])) {
      requestRefresh();
    }
  });
  requestRefresh();

  return {
    pushGateway,
    requestRefresh,
    onSocketEvent: listener => void emitter.on('event', listener),
  };
}
