import {isAlertActive} from '../../../domain/alert';
import {toIsoTime} from '../../../domain/time';
import {storeLocalAlert, type LocalAlert} from '../../core/localAlerts.slice';
import {selectAlerts} from '../../core/serverData/selectors';
import {
  findOrphanedFall,
  isWearerAlertClosed,
  selectWearerAlerts,
} from '../../core/wearerAlerts';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

type NewAlert = Pick<LocalAlert, 'id' | 'type' | 'occurredAt'> &
  Partial<LocalAlert>;

export interface LocalAlertStore {
  addAlert: (alert: NewAlert) => void;
  updateAlert: (alertId: string, changes: Partial<LocalAlert>) => void;
  /** Resolves once stored alerts are restored and every change is stored. */
  persistAlerts: () => Promise<void>;
}

/** Keeps the wearer's open alerts in Redux and in storage. */
export function createLocalAlertStore(
  context: SessionContext,
): LocalAlertStore {
  const {store, clock, watchState, isClosed} = context;
  const storedAlerts = context.getDurableMap<LocalAlert>('openAlerts');
  const getAlert = (alertId: string): LocalAlert | undefined =>
    store.getState().localAlerts[alertId];

  function restoreAlerts(): void {
    for (const [alertId, alert] of storedAlerts.entries()) {
      if (!getAlert(alertId) && !isClosed()) {
        store.dispatch(storeLocalAlert(alert));
      }
    }
  }

  /** The stored alerts can be readable although a write fails. */
  function persistAlerts(): Promise<void> {
    return storedAlerts.syncStorage().finally(restoreAlerts);
  }

  const requestWrite = createRetryingTask(context, {
    name: 'openAlerts storage',
    runAttempt: persistAlerts,
  });

  function saveAlert(alert: LocalAlert): void {
    storedAlerts.set(alert.id, alert);
    store.dispatch(storeLocalAlert(alert));
  }

  function addAlert(alert: NewAlert): void {
    saveAlert({
      openedAt: toIsoTime(clock.getTime()),
      position: null,
      isLocating: false,
      request: null,
      isSilenced: false,
      ...alert,
    });
  }

  /** Adds each open alert whose record is lost, or is on another phone. */
  function importServerAlerts(): void {
    // An imported alert would replace its unread record.
    if (!storedAlerts.isLoaded || isClosed()) {
      return;
    }
    const alerts = Object.values(selectAlerts(store.getState()));
    for (const {id, type, state, occurredAt} of alerts) {
      if (getAlert(id)) {
        continue;
      }
      if (state === 'countdown') {
        // The server's occurredAt is on another clock, and could end it early.
        addAlert({id, type, occurredAt: toIsoTime(clock.getTime())});
      } else if (isAlertActive({state})) {
        addAlert({id, type, occurredAt});
      }
    }
  }

  watchState(
    selectAlerts,
    createRetryingTask(context, {
      name: 'openAlerts import',
      runAttempt: () => persistAlerts().finally(importServerAlerts),
    }),
  );
  watchState(selectWearerAlerts, alerts => {
    alerts
      .filter(alert => isWearerAlertClosed(alert) && !findOrphanedFall(alert))
      .forEach(({id}) => storedAlerts.delete(id));
    requestWrite();
  });

  return {
    addAlert,
    updateAlert: (alertId, changes) => {
      const alert = getAlert(alertId);
      if (alert) {
        saveAlert({...alert, ...changes});
      }
    },
    persistAlerts,
  };
}
