import type {AlertOutcome} from '../../../domain/alert';
import {toIsoTime} from '../../../domain/time';
import type {AlertRequest} from '../../core/localAlerts.slice';
import {
  selectWearerAlert,
  type WearerAlertPhase,
} from '../../core/wearerAlerts';
import type {AlertContext} from './alertContext';

/** The phases in which each action applies. In any other it does nothing. */
const PHASES_BY_ACTION: Record<AlertRequest['action'], WearerAlertPhase[]> = {
  cancel: ['countdown', 'sending', 'sent'],
  send: ['countdown'],
  resolve: ['sent', 'acknowledged'],
};

/** Each command takes effect on the phone at once, also offline. */
export interface AlertCommands {
  cancelAlert: (alertId: string) => void;
  sendAlert: (alertId: string) => void;
  resolveAlert: (alertId: string, outcome: AlertOutcome) => void;
  silenceAlarm: (alertId: string) => void;
}

export function createAlertCommands({
  store,
  clock,
  eventQueue,
  localAlerts,
}: AlertContext): AlertCommands {
  function submitRequest(alertId: string, request: AlertRequest): void {
    const alert = selectWearerAlert(store.getState(), alertId);
    if (!alert || !PHASES_BY_ACTION[request.action].includes(alert.phase)) {
      return;
    }
    if (request.action === 'cancel') {
      eventQueue.enqueueCancellation(alertId);
    } else {
      eventQueue.enqueueItem({alertId, ...request});
    }
    localAlerts.updateAlert(alertId, {
      request: {...request, requestedAt: toIsoTime(clock.getTime())},
    });
  }

  return {
    cancelAlert: alertId => submitRequest(alertId, {action: 'cancel'}),
    sendAlert: alertId => submitRequest(alertId, {action: 'send'}),
    resolveAlert: (alertId, outcome) =>
      submitRequest(alertId, {action: 'resolve', outcome}),
    silenceAlarm: alertId =>
      localAlerts.updateAlert(alertId, {isSilenced: true}),
  };
}
