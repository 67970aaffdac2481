import {v4 as generateUuid} from 'uuid';
import type {AlertOutcome, AlertType} from '../../../domain/alert';
import {SECOND_MS, toIsoTime} from '../../../domain/time';
import type {
  AlertRequest,
  Fall,
  LocalAlert,
} from '../../core/localAlerts.slice';
import {setPendingTarget} from '../../core/navigation.slice';
import {
  findOrphanedFall,
  getRemainingCountdownMs,
  selectWearerAlert,
  selectWearerAlerts,
  type WearerAlertPhase,
} from '../../core/wearerAlerts';
import type {PositionSource} from '../location/positionSource';
import type {SessionContext} from '../support/context';
import {removeNotification} from '../support/notify';
import {enforceTimeout} from '../support/timers';
import type {EventQueue} from '../uploads/eventQueue';
import {createLocalAlertStore} from './localAlertStore';

/** Exceeds the number of unacknowledged frames that a vest can hold. */
const MAX_HANDLED_FALL_IDS = 100;
/** The longest that slow storage can delay a fall. */
const LOAD_TIMEOUT_MS = 2 * SECOND_MS;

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
  const reopenedAlertIds = new Set<string>();
  const enqueuedAlertIds = new Set<string>();
  const storageLoad = Promise.allSettled([
    eventQueue.persistQueue(),
    localAlerts.persistAlerts(),
    persistedFallIds.syncStorage(),
  ]);
  const initialLoad = enforceTimeout(clock, storageLoad, LOAD_TIMEOUT_MS).catch(
    (error: unknown) => context.platform.logError('storageLoad failed', error),
  );

  function hasPhase(alertId: string, ...phases: WearerAlertPhase[]): boolean {
    const alert = selectWearerAlert(store.getState(), alertId);
    return alert !== undefined && phases.includes(alert.phase);
  }

  function recordRequest(alertId: string, request: AlertRequest): void {
    localAlerts.updateAlert(alertId, {
      request: {...request, requestedAt: toIsoTime(clock.getTime())},
    });
  }

  /** A process can die between the writes of the record and the queue; the record prevails. */
  function enqueueAlertOnce(alertId: string): void {
    const alert = selectWearerAlert(store.getState(), alertId);
    if (alert && !enqueuedAlertIds.has(alertId)) {
      enqueuedAlertIds.add(alertId);
      eventQueue.enqueueAlert(alert);
    }
  }

  /** An alert whose record was lost is imported silenced, and can lack its fix. */
  function adoptAlert(alert: LocalAlert): void {
    localAlerts.updateAlert(alert.id, {isSilenced: false});
    if (!alert.position && !alert.isLocating) {
      logRejection('attachFreshFix', attachFreshFix(alert));
    }
  }

  function openAlert(type: AlertType, event: Fall): void {
    const state = store.getState();
    // A countdown that expired while the app was suspended is no longer running.
    const existingAlert =
      selectWearerAlert(state, event.id) ??
      selectWearerAlerts(state).find(
        alert =>
          alert.phase === 'countdown' &&
          getRemainingCountdownMs(alert, clock.getTime()) > 0,
      );
    const alertId = existingAlert?.id ?? event.id;
    if (!existingAlert) {
      const isLocating = type !== 'test';
      const position = isLocating ? positionSource.getRecentFix() : null;
      localAlerts.addAlert({...event, type, position, isLocating});
    } else if (alertId === event.id) {
      adoptAlert(existingAlert);
    } else if (type === 'fall') {
      localAlerts.updateAlert(alertId, {mergedFall: event});
    }
    enqueueAlertOnce(alertId);
    store.dispatch(setPendingTarget({screen: 'WearerAlert', alertId}));
  }

  async function reportFall(fall: Fall): Promise<void> {
    await initialLoad;
    if (context.isClosed()) {
      throw new Error(`session ended before fall ${fall.id} was stored`);
    }
    if (!receivedFallIds.has(fall.id) && !persistedFallIds.get(fall.id)) {
      receivedFallIds.add(fall.id);
      openAlert('fall', fall);
    } else if (!selectWearerAlert(store.getState(), fall.id)) {
      // An earlier process can have sounded for this repeat, and died with no record.
      removeNotification(context, fall.id);
    }
    await eventQueue.persistQueue();
    await localAlerts.persistAlerts();
    // Stored last: a stored id suppresses the vest's repeats of this fall.
    persistedFallIds.set(fall.id, true);
    persistedFallIds.limitSize(MAX_HANDLED_FALL_IDS);
    await persistedFallIds.syncStorage();
  }

  async function reopenFall(alertId: string, fall: Fall): Promise<void> {
    openAlert('fall', fall);
    await localAlerts.persistAlerts();
    localAlerts.updateAlert(alertId, {mergedFall: undefined});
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
        recordRequest(alertId, {action: 'cancel'});
      }
    },
    sendAlert: alertId => {
      if (hasPhase(alertId, 'countdown')) {
        eventQueue.enqueueItem({alertId, action: 'send'});
        recordRequest(alertId, {action: 'send'});
      }
    },
    resolveAlert: (alertId, outcome) => {
      if (hasPhase(alertId, 'sent', 'acknowledged')) {
        eventQueue.enqueueItem({alertId, action: 'resolve', outcome});
        recordRequest(alertId, {action: 'resolve', outcome});
      }
    },
    silenceAlarm: alertId =>
      localAlerts.updateAlert(alertId, {isSilenced: true}),
  };

  // Covers a new alert and one restored after a restart alike.
  context.watchState(selectWearerAlerts, alerts => {
    for (const alert of alerts.filter(({id}) => !startedAlertIds.has(id))) {
      startedAlertIds.add(alert.id);
      logRejection(
        'enqueueAlert',
        initialLoad.then(() => enqueueAlertOnce(alert.id)),
      );
      clock.scheduleTimeout(
        () => manager.sendAlert(alert.id),
        getRemainingCountdownMs(alert, clock.getTime()),
      );
      if (alert.isLocating) {
        logRejection('attachFreshFix', attachFreshFix(alert));
      }
    }
  });
  context.watchState(selectWearerAlerts, alerts => {
    for (const alert of alerts) {
      const fall = findOrphanedFall(alert);
      if (fall && !reopenedAlertIds.has(alert.id)) {
        reopenedAlertIds.add(alert.id);
        logRejection('reopenFall', reopenFall(alert.id, fall));
      }
    }
  });
  context.addCleanup(
    context.onNotificationPress(({target, actionId}) => {
      if (actionId && target.screen === 'WearerAlert') {
        // The press that started the app precedes the restoration of its alert.
        const load = selectWearerAlert(store.getState(), target.alertId)
          ? initialLoad
          : storageLoad;
        logRejection(
          actionId,
          load.then(() => manager[actionId](target.alertId)),
        );
      }
    }),
  );
  return manager;
}
