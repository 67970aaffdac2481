import type {i18n as I18n} from 'i18next';
import type {Account} from '../../core/session.slice';
import type {DurableMap} from '../../core/storage/DurableMap';
import type {AppStore} from '../../core/store';
import type {Platform} from '../../platform';
import type {Notifications} from '../../platform/notifications';
import type {KeyValueStorage} from '../../platform/storage';
import type {Network} from '../../services/network';
import type {Scope} from './scope';

/** The dependencies of a manager that runs for as long as the process. */
export interface RuntimeContext extends Scope {
  platform: Platform;
  network: Network;
  store: AppStore;
  /** Encrypted. */
  storage: KeyValueStorage;
  i18n: I18n;
  /** Withholds the press that started the app until the session is restored. */
  onNotificationPress: Notifications['onPress'];
  /** Logs a rejection of `task`, which the caller does not await. */
  logRejection: (operationName: string, task: Promise<unknown>) => void;
}

/** The dependencies of a manager that runs from sign-in to sign-out. */
export interface SessionContext extends RuntimeContext {
  account: Account;
  getToken: () => string;
  /** Returns the account's map of this name, which outlives the session. */
  getDurableMap: <Value>(name: string) => DurableMap<Value>;
}
