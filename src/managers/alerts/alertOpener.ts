import type {AlertType} from '../../../domain/alert';
import type {Fall, LocalAlert} from '../../core/localAlerts.slice';
import {setPendingTarget} from '../../core/navigation.slice';
import {
  findOrphanedFall,
  getRemainingCountdownMs,
  isWearerAlertRunning,
  selectWearerAlert,
  selectWearerAlerts,
  type WearerAlert,
} from '../../core/wearerAlerts';
import type {AlertCommands} from './alertCommands';
import type {AlertContext} from './alertContext';

/** Opens an alert and its screen. An event during a countdown joins that alert. */
export type AlertOpener = (type: AlertType, event: Fall) => void;

export function startAlertOpener(
  context: AlertContext,
  {sendAlert}: AlertCommands,
): AlertOpener {
  const {store, clock, eventQueue, positionSource, localAlerts, logRejection} =
    context;
  const startedAlertIds = new Set<string>();
  const enqueuedAlertIds = new Set<string>();
  const reopenedAlertIds = new Set<string>();

  /**
   * A process can die between the writes of the alert and of the queue, so each
   * process queues the alert again.
   */
  function enqueueAlertOnce(alertId: string): void {
    const alert = selectWearerAlert(store.getState(), alertId);
    if (alert && !enqueuedAlertIds.has(alertId)) {
      enqueuedAlertIds.add(alertId);
      eventQueue.enqueueAlert(alert);
    }
  }

  async function attachFreshFix({
    id,
    position: fallback,
  }: LocalAlert): Promise<void> {
    const position = await positionSource.requestFreshFix();
    const alert = selectWearerAlert(store.getState(), id);
    if (alert && isWearerAlertRunning(alert)) {
      if (position) {
        eventQueue.enqueuePosition(id, position);
      }
      localAlerts.updateAlert(id, {
        position: position ?? fallback,
        isLocating: false,
      });
    }
  }

  /** Runs for a new alert, and for one restored after a restart. */
  function startAlert(alert: WearerAlert): void {
    logRejection(
      'enqueueAlert',
      context.initialLoad.then(() => enqueueAlertOnce(alert.id)),
    );
    clock.scheduleTimeout(
      () => sendAlert(alert.id),
      getRemainingCountdownMs(alert, clock.getTime()),
    );
    if (alert.isLocating) {
      logRejection('attachFreshFix', attachFreshFix(alert));
    }
  }

  /** An alert whose record was lost is imported, and can lack its fix. */
  function locateImportedAlert(alert: LocalAlert): void {
    if (!alert.position && !alert.isLocating) {
      logRejection('attachFreshFix', attachFreshFix(alert));
    }
  }

  /** Excludes a countdown that expired while the app was suspended. */
  function findRunningCountdown(): WearerAlert | undefined {
    return selectWearerAlerts(store.getState()).find(
      alert =>
        alert.phase === 'countdown' &&
        getRemainingCountdownMs(alert, clock.getTime()) > 0,
    );
  }

  function openAlert(type: AlertType, event: Fall): void {
    const existingAlert =
      selectWearerAlert(store.getState(), event.id) ?? findRunningCountdown();
    const alertId = existingAlert?.id ?? event.id;
    if (!existingAlert) {
      const isLocating = type !== 'test';
      const position = isLocating ? positionSource.getRecentFix() : null;
      localAlerts.addAlert({...event, type, position, isLocating});
    } else if (alertId === event.id) {
      locateImportedAlert(existingAlert);
    } else if (type === 'fall') {
      localAlerts.updateAlert(alertId, {mergedFall: event});
    }
    enqueueAlertOnce(alertId);
    store.dispatch(setPendingTarget({screen: 'WearerAlert', alertId}));
  }

  async function reopenFall(alertId: string, fall: Fall): Promise<void> {
    openAlert('fall', fall);
    await localAlerts.persistAlerts();
    localAlerts.updateAlert(alertId, {mergedFall: undefined});
  }

  context.watchState(selectWearerAlerts, alerts => {
    for (const alert of alerts.filter(({id}) => !startedAlertIds.has(id))) {
      startedAlertIds.add(alert.id);
      startAlert(alert);
    }
    for (const alert of alerts) {
      const fall = findOrphanedFall(alert);
      if (fall && !reopenedAlertIds.has(alert.id)) {
        reopenedAlertIds.add(alert.id);
        logRejection('reopenFall', reopenFall(alert.id, fall));
      }
    }
  });
  return openAlert;
}
