import type {i18n as I18n} from 'i18next';
import {createNanoEvents} from 'nanoevents';
import {persistStore} from 'redux-persist';
import type {Clock} from '../../domain/clock';
import {setPendingTarget} from '../core/navigation.slice';
import {selectPreferredLanguage} from '../core/preferences.slice';
import {
  createEncryptedStorage,
  loadEncryptionKey,
} from '../core/storage/encryptedStorage';
import {createStore, type AppStore} from '../core/store';
import {createI18n, resolveLanguage} from '../locales';
import type {Platform} from '../platform';
import type {NotificationPress} from '../platform/notifications';
import type {Network} from '../services/network';
import {
  createPermissionManager,
  type PermissionManager,
} from './permissionManager';
import {
  createSessionManager,
  type SessionManager,
} from './session/sessionManager';
import type {RuntimeContext} from './support/context';
import {createScope} from './support/scope';
import {retryUntilResolved} from './support/timers';

interface RuntimeOptions {
  platform: Platform;
  network: Network;
  clock: Clock;
}

/** The whole app except its screens. It runs whether or not they are mounted. */
export interface Runtime {
  platform: Platform;
  clock: Clock;
  store: AppStore;
  i18n: I18n;
  sessionManager: SessionManager;
  permissionManager: PermissionManager;
  /** Resolves once stored state is loaded and the session is restored. */
  startup: Promise<void>;
  /** Rechecks whatever can change while the app is in the background. */
  handleForeground: () => void;
  /** Ends all activity as the death of the process would, changing no state. */
  stopRuntime: () => Promise<void>;
}

export function startRuntime({
  platform,
  network,
  clock,
}: RuntimeOptions): Runtime {
  const retryRead = <Value>(readValue: () => Promise<Value>): Promise<Value> =>
    retryUntilResolved(clock, readValue, error =>
      platform.logError('storage read failed', error),
    );

  const storage = createEncryptedStorage(
    platform,
    retryRead(() => loadEncryptionKey(platform.secureStorage)),
  );
  const store = createStore({
    // redux-persist treats a failed read as empty state, and then overwrites it.
    storage: {
      ...storage,
      getItem: key => retryRead(() => storage.getItem(key)),
    },
    transport: {sendRequest: request => sessionManager.sendRequest(request)},
    onWriteError: error => platform.logError('state write failed', error),
  });
  const i18n = createI18n();
  const pressEmitter = createNanoEvents<{
    press: (press: NotificationPress) => void;
  }>();
  const context: RuntimeContext = {
    ...createScope(clock, store),
    platform,
    network,
    store,
    storage,
    i18n,
    onNotificationPress: listener => pressEmitter.on('press', listener),
    logRejection: (operationName, task) =>
      void task.catch((error: unknown) =>
        platform.logError(`${operationName} failed`, error),
      ),
  };
  const sessionManager = createSessionManager(context);
  const permissionManager = createPermissionManager(context);

  const persistor = persistStore(store);
  const startup = new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  ).then(sessionManager.restoreSession);

  async function handlePress(press: NotificationPress): Promise<void> {
    await startup;
    if (!press.actionId && sessionManager.getManagers()) {
      store.dispatch(setPendingTarget(press.target));
    }
    pressEmitter.emit('press', press);
  }

  function refreshDeviceState(): void {
    const language = resolveLanguage(
      selectPreferredLanguage(store.getState()),
      platform.device.getLocale(),
    );
    if (language !== i18n.language) {
      context.logRejection('changeLanguage', i18n.changeLanguage(language));
    }
    context.logRejection(
      'refreshPermissions',
      permissionManager.refreshPermissions(),
    );
  }

  context.logRejection('startup', startup);
  context.addCleanup(
    platform.notifications.onPress(press =>
      context.logRejection('handlePress', handlePress(press)),
    ),
  );
  context.watchState(selectPreferredLanguage, refreshDeviceState);

  return {
    platform,
    clock,
    store,
    i18n,
    sessionManager,
    permissionManager,
    startup,
    handleForeground: () => {
      refreshDeviceState();
      sessionManager.getManagers()?.requestRefresh();
    },
    stopRuntime: async () => {
      persistor.pause();
      context.closeScope();
      await persistor.flush();
    },
  };
}
