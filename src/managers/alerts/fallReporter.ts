import type {Fall} from '../../core/localAlerts.slice';
import {selectWearerAlert} from '../../core/wearerAlerts';
import {removeNotification} from '../support/notify';
import type {AlertContext} from './alertContext';
import type {AlertOpener} from './alertOpener';

/** Exceeds the number of unacknowledged frames that a vest can hold. */
const MAX_HANDLED_FALL_IDS = 100;

/** Idempotent. Resolves once the fall is in storage and can be acknowledged. */
export type FallReporter = (fall: Fall) => Promise<void>;

export function createFallReporter(
  context: AlertContext,
  openAlert: AlertOpener,
): FallReporter {
  const {store, eventQueue, localAlerts, handledFallIds} = context;
  /** Suppresses the vest's repeats until `handledFallIds` can. */
  const receivedFallIds = new Set<string>();

  return async fall => {
    await context.initialLoad;
    if (context.isClosed()) {
      throw new Error(`session ended before fall ${fall.id} was stored`);
    }
    if (!receivedFallIds.has(fall.id) && !handledFallIds.get(fall.id)) {
      receivedFallIds.add(fall.id);
      openAlert('fall', fall);
    } else if (!selectWearerAlert(store.getState(), fall.id)) {
      // An earlier process can have sounded for this repeat, and died with no record.
      removeNotification(context, fall.id);
    }
    await eventQueue.persistQueue();
    await localAlerts.persistAlerts();
    // Stored last: after a crash, a stored id would suppress an unstored fall.
    handledFallIds.set(fall.id, true);
    handledFallIds.limitSize(MAX_HANDLED_FALL_IDS);
    await handledFallIds.syncStorage();
  };
}
