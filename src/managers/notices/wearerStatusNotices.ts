import type {EventType} from '../../../domain/event';
import type {Contact} from '../../../domain/user';
import {hasCriticalFault} from '../../../domain/vest';
import type {Wearer} from '../../../domain/wearer';
import {selectWearers} from '../../core/serverData/selectors';
import {formatClockTime} from '../../locales/formatClockTime';
import type {SessionContext} from '../support/context';
import {removeNotification, showNotification} from '../support/notify';
import type {SyncManager} from '../sync/syncManager';
import {shouldNotifyEvent} from './shouldNotifyEvent';

type Topic = 'offline' | 'stillOffline' | 'fault' | 'battery';

const getNotificationId = (wearerId: string): string => `wearer/${wearerId}`;

/** Tells a guardian when a wearer goes offline or their vest needs attention. */
export function startWearerStatusNotices(
  context: SessionContext,
  {onSocketEvent}: SyncManager,
): void {
  const {store, i18n, platform} = context;
  /** A fault arrives both as a status and as an event, and is announced once. */
  const notifiedTopics = new Map<string, Topic>();

  function notifyTopic(
    {id, displayName}: Contact,
    topic: Topic,
    time?: string,
  ): void {
    if (notifiedTopics.get(id) !== topic) {
      notifiedTopics.set(id, topic);
      showNotification(context, {
        id: getNotificationId(id),
        title: i18n.t(`notifications.wearer.${topic}Title`, {
          name: displayName,
        }),
        body: i18n.t(`notifications.wearer.${topic}`, {time}),
        target: {screen: 'WearerDetail', wearerId: id},
      });
    }
  }

  function notifyVestProblem(wearer: Contact, type: EventType): void {
    if (shouldNotifyEvent(store.getState(), type)) {
      notifyTopic(wearer, type === 'fault' ? 'fault' : 'battery');
    }
  }

  /** `wearer` is undefined once the link is removed. */
  function handleStatusChange(
    wearerId: string,
    wearer: Wearer | undefined,
  ): void {
    if (wearer?.status === 'offline') {
      notifyTopic(wearer, 'offline');
    } else if (wearer?.status === 'vest_fault' && wearer.vest) {
      const isBatteryOnly = !hasCriticalFault({
        ...wearer.vest,
        batteryPct: null,
      });
      notifyVestProblem(wearer, isBatteryOnly ? 'low_battery' : 'fault');
    } else {
      notifiedTopics.delete(wearerId);
      removeNotification(context, getNotificationId(wearerId));
    }
  }

  context.watchState(selectWearers, (wearers, previousWearers) => {
    for (const {id, status} of previousWearers ?? []) {
      const wearer = wearers?.find(candidate => candidate.id === id);
      if (wearer?.status !== status) {
        handleStatusChange(id, wearer);
      }
    }
  });
  onSocketEvent(({name, payload}) => {
    if (name === 'wearer:offline') {
      const time = formatClockTime(
        payload.lastSeenAt,
        i18n.language,
        platform.device.getTimeZone(),
      );
      notifyTopic(payload.wearer, 'stillOffline', time);
    } else if (name === 'event:created') {
      const wearer = selectWearers(store.getState())?.find(
        ({id}) => id === payload.wearerId,
      );
      if (wearer) {
        notifyVestProblem(wearer, payload.type);
      }
      if (payload.type === 'low_battery' && payload.severity === 'warning') {
        // A warning changes no status, so no status change would reset it.
        notifiedTopics.delete(payload.wearerId);
      }
    }
  });
}
