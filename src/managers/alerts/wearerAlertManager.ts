import {v4 as generateUuid} from 'uuid';
import type {AlertOutcome, AlertType} from '../../../domain/alert';
import type {EventInput} from '../../../domain/event';
import {toIsoTime} from '../../../domain/time';
import type {LocalAlert} from '../../core/localAlerts.slice';
import {setPendingTarget} from '../../core/navigation.slice';
import {
  getRemainingCountdownMs,
  selectWearerAlert,
  selectWearerAlerts,
  type WearerAlertPhase,
} from '../../core/wearerAlerts';
import type {PositionSource} from '../location/positionSource';
import type {SessionContext} from '../support/context';
import type {EventQueue} from '../uploads/eventQueue';
import {createLocalAlertStore} from './localAlertStore';

/** Exceeds the number of unacknowledged frames that a vest can hold. */
const MAX_HANDLED_FALL_IDS = 100;

export type Fall = Pick<EventInput, 'id' | 'occurredAt' | 'dropHeightM'>;

/** Every command takes effect on the phone at once, and is queued for upload. */
export interface WearerAlertManager {
  /** Idempotent. Resolves once the fall is in storage and can be acknowledged. */
  reportFall: (fall: Fall) => Promise<void>;
  raiseAlert: (type: 'sos' | 'test') => void;
  cancelAlert: (alertId: string) => void;
  sendAlert: (alertId: string) => void;
  resolveAlert: (alertId: string, outcome: AlertOutcome) => void;
  silenceAlarm: (alertId: string) => void;
}

export function startWearerAlertManager(
  context: SessionContext,
  eventQueue: EventQueue,
  positionSource: PositionSource,
): WearerAlertManager {
  const {store, clock, logRejection} = context;
  const localAlerts = createLocalAlertStore(context);
  const persistedFallIds = context.getDurableMap<true>('handledFallIds');
  const receivedFallIds = new Set<string>();
  const startedAlertIds = new Set<string>();
  const initialLoad = Promise.allSettled([
    eventQueue.persistQueue(),
    localAlerts.persistAlerts(),
    persistedFallIds.syncStorage(),
  ]);

  function hasPhase(alertId: string, ...phases: WearerAlertPhase[]): boolean {
    const alert = selectWearerAlert(store.getState(), alertId);
    return alert !== undefined && phases.includes(alert.phase);
  }

  function recordRequest(
    alertId: string,
    action: NonNullable<LocalAlert['request']>['action'],
  ): void {
    localAlerts.updateAlert(alertId, {
      request: {action, requestedAt: toIsoTime(clock.getTime())},
    });
  }

  function openAlert(type: AlertType, event: Fall): void {
    const alerts = selectWearerAlerts(store.getState());
    // A countdown that expired while the app was suspended is no longer running.
    const existingAlert = alerts.find(
      alert =>
        alert.id === event.id ||
        (alert.phase === 'countdown' &&
          getRemainingCountdownMs(alert, clock.getTime()) > 0),
    );
    if (!existingAlert) {
      const needsPosition = type !== 'test';
      const position = needsPosition ? positionSource.getRecentFix() : null;
      eventQueue.enqueueItem({
        ...event,
        type,
        severity: type === 'test' ? 'info' : 'critical',
        position: position ?? undefined,
      });
      localAlerts.addAlert({
        id: event.id,
        type,
        occurredAt: event.occurredAt,
        position,
        isLocating: needsPosition,
      });
    }
    store.dispatch(
      setPendingTarget({
        screen: 'WearerAlert',
        alertId: existingAlert?.id ?? event.id,
      }),
    );
  }

  async function reportFall(fall: Fall): Promise<void> {
    await initialLoad;
    if (!receivedFallIds.has(fall.id) && !persistedFallIds.get(fall.id)) {
      receivedFallIds.add(fall.id);
      openAlert('fall', fall);
    }
    await eventQueue.persistQueue();
    await localAlerts.persistAlerts();
    // Stored last: a stored id suppresses the vest's repeats of this fall.
    persistedFallIds.set(fall.id, true);
    persistedFallIds.limitSize(MAX_HANDLED_FALL_IDS);
    await persistedFallIds.syncStorage();
  }

  async function attachFreshFix({
    id: alertId,
    position: fallback,
  }: LocalAlert): Promise<void> {
    const position = await positionSource.requestFreshFix();
    if (hasPhase(alertId, 'countdown', 'sending', 'sent', 'acknowledged')) {
      if (position) {
        eventQueue.enqueuePosition(alertId, position);
      }
      localAlerts.updateAlert(alertId, {
        position: position ?? fallback,
        isLocating: false,
      });
    }
  }

  const manager: WearerAlertManager = {
    reportFall,
    raiseAlert: type =>
      openAlert(type, {
        id: generateUuid(),
        occurredAt: toIsoTime(clock.getTime()),
      }),
    cancelAlert: alertId => {
      if (hasPhase(alertId, 'countdown', 'sending', 'sent')) {
        eventQueue.enqueueCancellation(alertId);
        recordRequest(alertId, 'cancel');
      }
    },
    sendAlert: alertId => {
      if (hasPhase(alertId, 'countdown')) {
        eventQueue.enqueueItem({alertId, action: 'send'});
        recordRequest(alertId, 'send');
      }
    },
    resolveAlert: (alertId, outcome) => {
      if (hasPhase(alertId, 'sent', 'acknowledged')) {
        eventQueue.enqueueItem({alertId, action: 'resolve', outcome});
        recordRequest(alertId, 'resolve');
      }
    },
    silenceAlarm: alertId =>
      localAlerts.updateAlert(alertId, {isSilenced: true}),
  };

  // Covers a new alert and one restored after a restart alike.
  context.watchState(selectWearerAlerts, alerts => {
    for (const alert of alerts.filter(({id}) => !startedAlertIds.has(id))) {
      startedAlertIds.add(alert.id);
      clock.scheduleTimeout(
        () => manager.sendAlert(alert.id),
        getRemainingCountdownMs(alert, clock.getTime()),
      );
      if (alert.isLocating) {
        logRejection('attachFreshFix', attachFreshFix(alert));
      }
    }
  });
  context.addCleanup(
    context.onNotificationPress(({target, actionId}) => {
      if (actionId && target.screen === 'WearerAlert') {
        logRejection(
          actionId,
          initialLoad.then(() => manager[actionId](target.alertId)),
        );
      }
    }),
  );
  return manager;
}
