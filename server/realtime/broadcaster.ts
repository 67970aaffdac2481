import {createAlertAnnouncer} from '../alerts/announcer';
import {createAlertMessageLoader} from '../alerts/messages';
import {loadAlertRecords, type AlertRecord} from '../alerts/queries';
import {getIds, groupBy} from '../collections';
import type {Resources} from '../context';
import {withConnection} from '../db/pool';
import {loadEventMessages} from '../events/messages';
import {loadFixMessages} from '../fixes/messages';
import {loadLinkMessages, loadReachabilityMessages} from '../links/messages';
import {createBatcher} from '../scheduling/batcher';
import type {Job} from '../scheduling/job';
import {loadTicketMessages} from '../tickets/service';
import {
  loadOfflineMessages,
  loadProfileMessages,
  loadVestMessages,
} from '../wearers/messages';
import type {Change, LoadedTopic, MessageLoader} from './changes';
import {notifyPeers} from './peers';
import {emitMessages} from './socketServer';
import {createSyncRequester, type SyncRequester} from './syncRequester';

/** No method rejects: the change is committed, and HTTP is authoritative. */
export interface Broadcaster {
  /** Emits committed `changes` to the sockets of every server process. */
  publishChanges: (changes: Change[]) => Promise<void>;
  /** Publishes `alert:sent` from records that are already loaded. */
  publishSentAlerts: (records: AlertRecord[]) => void;
  /** Emits `change` to the sockets of this process only. */
  emitChange: (change: Change) => Promise<void>;
  recoveryJob: Job;
  syncRequester: SyncRequester;
}

type MessageLoaders = Record<LoadedTopic, MessageLoader>;

const MESSAGE_LOADERS: Omit<MessageLoaders, 'alert:sent'> = {
  'alert:ack': createAlertMessageLoader('alert:ack'),
  'alert:update': createAlertMessageLoader('alert:update'),
  'vest:update': loadVestMessages,
  'location:fix': loadFixMessages,
  'event:created': loadEventMessages,
  'link:update': loadLinkMessages,
  'guardian:reachability': loadReachabilityMessages,
  'wearer:update': loadProfileMessages,
  'wearer:offline': loadOfflineMessages,
  'ticket:update': loadTicketMessages,
};

async function emitChanges(
  resources: Resources,
  loaders: MessageLoaders,
  changes: Change[],
): Promise<void> {
  const {io, pools} = resources;
  const loadedChanges: {topic: LoadedTopic; id: string}[] = [];
  for (const change of changes) {
    if (change.topic === 'session:revoked') {
      io.in(change.id).disconnectSockets(true);
    } else if (change.topic === 'sync:required') {
      io.emit(change.topic, {});
    } else if (change.topic === 'link:removed') {
      const payload = {linkId: change.id, wearerId: change.wearerId};
      emitMessages(io, [
        {event: change.topic, userIds: [change.userId], payload},
      ]);
    } else {
      loadedChanges.push(change);
    }
  }
  for (const [topic, topicChanges] of groupBy(
    loadedChanges,
    change => change.topic,
  )) {
    const messages = await withConnection(pools.realtime, db =>
      loaders[topic](db, getIds(topicChanges), resources),
    );
    emitMessages(io, messages);
  }
}

export function createBroadcaster(resources: Resources): Broadcaster {
  const {takeAnnouncements, recoveryJob} = createAlertAnnouncer(resources);
  const loaders: MessageLoaders = {
    ...MESSAGE_LOADERS,
    'alert:sent': async (db, ids) =>
      takeAnnouncements(await loadAlertRecords(db, ids)),
  };
  const syncRequester = createSyncRequester(resources, () =>
    publishChanges([{topic: 'sync:required'}]),
  );
  const emitChange = createBatcher((changes: Change[]) =>
    emitChanges(resources, loaders, changes).catch(handleFailure),
  );
  const forwardChange = createBatcher((changes: Change[]) =>
    notifyPeers(resources, changes).catch(handleFailure),
  );

  function handleFailure(error: unknown): void {
    resources.logger.error({error}, 'Broadcast failed');
    syncRequester.reportLoss();
  }

  async function publishChanges(changes: Change[]): Promise<void> {
    await Promise.all([
      ...changes.map(emitChange),
      ...changes.map(forwardChange),
    ]);
  }

  return {
    emitChange,
    recoveryJob,
    syncRequester,
    publishChanges,
    publishSentAlerts: records => {
      emitMessages(resources.io, takeAnnouncements(records));
      records.forEach(({id}) => void forwardChange({topic: 'alert:sent', id}));
    },
  };
}
