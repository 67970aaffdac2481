import {v4 as generateUuid} from 'uuid';
import {SECOND_MS, toIsoTime} from '../../../domain/time';
import {selectWearerAlert} from '../../core/wearerAlerts';
import type {NotificationPress} from '../../platform/notifications';
import type {PositionSource} from '../location/positionSource';
import type {SessionContext} from '../support/context';
import {enforceTimeout} from '../support/timers';
import type {EventQueue} from '../uploads/eventQueue';
import {createAlertCommands, type AlertCommands} from './alertCommands';
import type {AlertContext} from './alertContext';
import {startAlertOpener} from './alertOpener';
import {createFallReporter, type FallReporter} from './fallReporter';
import {createLocalAlertStore} from './localAlertStore';

/** The longest that slow storage can delay a fall. */
const LOAD_TIMEOUT_MS = 2 * SECOND_MS;

export interface WearerAlertManager extends AlertCommands {
  reportFall: FallReporter;
  raiseAlert: (type: 'sos' | 'test') => void;
}

export function startWearerAlertManager(
  context: SessionContext,
  eventQueue: EventQueue,
  positionSource: PositionSource,
): WearerAlertManager {
  const {store, clock, platform} = context;
  const localAlerts = createLocalAlertStore(context);
  const handledFallIds = context.getDurableMap<true>('handledFallIds');
  const storageLoad = Promise.allSettled([
    eventQueue.persistQueue(),
    localAlerts.persistAlerts(),
    handledFallIds.syncStorage(),
  ]);
  const initialLoad = enforceTimeout(clock, storageLoad, LOAD_TIMEOUT_MS).catch(
    (error: unknown) => platform.logError('storageLoad failed', error),
  );
  const alertContext: AlertContext = {
    ...context,
    eventQueue,
    positionSource,
    localAlerts,
    handledFallIds,
    initialLoad,
  };
  const commands = createAlertCommands(alertContext);
  const openAlert = startAlertOpener(alertContext, commands);

  async function handlePress({
    target,
    actionId,
  }: NotificationPress): Promise<void> {
    if (actionId && target.screen === 'WearerAlert') {
      // The press that started the app precedes the restoration of its alert.
      const alert = selectWearerAlert(store.getState(), target.alertId);
      await (alert ? initialLoad : storageLoad);
      commands[actionId](target.alertId);
    }
  }

  context.addCleanup(
    context.onNotificationPress(press =>
      context.logRejection('handlePress', handlePress(press)),
    ),
  );
  return {
    ...commands,
    reportFall: createFallReporter(alertContext, openAlert),
    raiseAlert: type =>
      openAlert(type, {
        id: generateUuid(),
        occurredAt: toIsoTime(clock.getTime()),
      }),
  };
}
