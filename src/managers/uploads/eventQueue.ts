import {isAlertType} from '../../../domain/alert';
import {MAX_EVENTS_PER_BATCH, type EventInput} from '../../../domain/event';
import type {Position} from '../../../domain/position';
import {toIsoTime} from '../../../domain/time';
import type {WearerAlert} from '../../core/wearerAlerts';
import {alertsApi, type AlertAction} from '../../services/alerts.api';
import {UNTRACKED_MUTATION} from '../../services/api';
import {eventsApi} from '../../services/events.api';
import type {SessionContext} from '../support/context';
import {
  createUploadQueue,
  readBatchOutcomes,
  type UploadQueue,
} from './uploadQueue';

const MAX_DEAD_LETTERS = 50;

type QueueItem = EventInput | AlertAction;

export interface EventQueue extends Pick<
  UploadQueue<QueueItem>,
  'enqueueItem' | 'getItemCount' | 'persistQueue'
> {
  /** Makes the queued items of `alert` match its record. Idempotent. */
  enqueueAlert: (alert: WearerAlert) => void;
  enqueuePosition: (alertId: string, position: Position) => void;
  enqueueCancellation: (alertId: string) => void;
}

const isAction = (item: QueueItem): item is AlertAction => 'action' in item;
const isEvent = (item: QueueItem): item is EventInput => !isAction(item);
const getEventId = (item: QueueItem): string =>
  isAction(item) ? item.alertId : item.id;
const getKey = (item: QueueItem): string =>
  isAction(item) ? `${item.alertId}/${item.action}` : item.id;
const opensAlert = (item: QueueItem): boolean =>
  isEvent(item) && isAlertType(item.type);

/** The items of one alert keep their order, but none waits for its position. */
function dependsOn(item: QueueItem, earlierItem: QueueItem): boolean {
  return (
    getEventId(item) === getEventId(earlierItem) &&
    (isEvent(earlierItem) || earlierItem.action !== 'position')
  );
}

function buildAlertEvent(alert: WearerAlert): EventInput {
  const {id, type, occurredAt, dropHeightM, position, request} = alert;
  return {
    id,
    type,
    occurredAt,
    dropHeightM,
    severity: type === 'test' ? 'info' : 'critical',
    ...(request?.action === 'cancel'
      ? {cancelledAt: request.requestedAt}
      : {position: position ?? undefined}),
  };
}

/** Lists what the server may still lack of `alert`. */
function listAlertItems(alert: WearerAlert): QueueItem[] {
  const {id: alertId, position, isLocating, request, serverAlert} = alert;
  const items: QueueItem[] = serverAlert ? [] : [buildAlertEvent(alert)];
  const isPositionFinal = !isLocating && request?.action !== 'cancel';
  if (isPositionFinal && position && position !== serverAlert?.position) {
    items.push({alertId, action: 'position', position});
  }
  if (request) {
    const {requestedAt, ...action} = request;
    items.push({alertId, ...action});
  }
  return items;
}

/** Calls `onAlertUploaded` after the server answers a batch that opens an alert. */
export function createEventQueue(
  context: SessionContext,
  onAlertUploaded: () => void,
): EventQueue {
  const {store, clock, getDurableMap, logRejection} = context;
  const {submitAlertAction} = alertsApi.endpoints;
  const {uploadEvents} = eventsApi.endpoints;
  const deadLetters = getDurableMap<QueueItem>('deadLetters');

  const queue = createUploadQueue<QueueItem>(context, {
    name: 'eventQueue',
    maxBatchSize: MAX_EVENTS_PER_BATCH,
    getKey,
    isBatchable: isEvent,
    isEssential: opensAlert,
    isUrgent: item =>
      isAction(item) ? item.action !== 'position' : opensAlert(item),
    dependsOn,
    uploadBatch: async items => {
      const action = items.find(isAction);
      if (action) {
        await store
          .dispatch(submitAlertAction.initiate(action, UNTRACKED_MUTATION))
          .unwrap();
        return ['accepted'];
      }
      const result = await store
        .dispatch(
          uploadEvents.initiate(items.filter(isEvent), UNTRACKED_MUTATION),
        )
        .unwrap();
      if (items.some(opensAlert)) {
        onAlertUploaded();
      }
      return readBatchOutcomes(result);
    },
    onDiscard: item => {
      deadLetters.set(getKey(item), item);
      deadLetters.limitSize(MAX_DEAD_LETTERS);
      logRejection('deadLetters storage', deadLetters.syncStorage());
    },
  });

  /** Its callers also queue an action: an earlier attempt may have been stored. */
  function amendQueuedEvent(
    eventId: string,
    changes: Partial<EventInput>,
  ): void {
    const queuedEvent = queue.getItem(eventId);
    if (queuedEvent && isEvent(queuedEvent)) {
      queue.enqueueItem({...queuedEvent, ...changes});
    }
  }

  return {
    ...queue,
    enqueueAlert: alert => {
      const items = listAlertItems(alert);
      const keys = items.map(getKey);
      queue.removeItems(
        item => getEventId(item) === alert.id && !keys.includes(getKey(item)),
      );
      items.forEach(queue.enqueueItem);
    },
    enqueuePosition: (alertId, position) => {
      amendQueuedEvent(alertId, {position});
      queue.enqueueItem({alertId, action: 'position', position});
    },
    enqueueCancellation: alertId => {
      queue.removeItems(item => isAction(item) && item.alertId === alertId);
      amendQueuedEvent(alertId, {
        position: undefined,
        cancelledAt: toIsoTime(clock.getTime()),
      });
      queue.enqueueItem({alertId, action: 'cancel'});
    },
  };
}
