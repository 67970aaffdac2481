import {eq} from 'drizzle-orm';
import type {SocketPayloads} from '../../domain/socketEvents';
import {isVestOffline} from '../../domain/vest';
import {deriveWearerStatus} from '../../domain/wearer';
import type {Connection} from '../db/pool';
import {users, vests} from '../db/schema';
import {defineStatement, isAnyOf, type IdPlaceholders} from '../db/statement';
import {aggregateGuardianIds} from '../links/queries';
import type {MessageLoader} from '../realtime/changes';
import {wearerStatusColumns} from './queries';

interface OfflineNotice {
  userIds: string[];
  payload: SocketPayloads['wearer:offline'];
}

const selectWearerAudiences = defineStatement(
  'select_wearer_audiences',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({...wearerStatusColumns, userIds: aggregateGuardianIds(users.id)})
      .from(users)
      .leftJoin(vests, eq(vests.wearerId, users.id))
      .where(isAnyOf(users.id, ids)),
);

export const loadVestMessages: MessageLoader = async (db, ids, {clock}) => {
  const rows = await selectWearerAudiences(db, {ids});
  const nowMs = clock.getTime();
  return rows.map(({userIds, contact, vest, hasEmergency}) => ({
    event: 'vest:update',
    userIds,
    payload: {
      wearerId: contact.id,
      status: deriveWearerStatus({vest, hasEmergency, nowMs}),
      vest,
    },
  }));
};

export const loadProfileMessages: MessageLoader = async (db, ids) => {
  const rows = await selectWearerAudiences(db, {ids});
  return rows.map(({userIds, contact}) => ({
    event: 'wearer:update',
    userIds,
    payload: {wearerId: contact.id},
  }));
};

/** Returns a notice for each wearer of `ids` who is still offline. */
export async function loadOfflineNotices(
  db: Connection,
  ids: string[],
  nowMs: number,
): Promise<OfflineNotice[]> {
  const rows = await selectWearerAudiences(db, {ids});
  return rows.flatMap(({userIds, contact, vest}) =>
    vest && isVestOffline(vest, nowMs)
      ? [{userIds, payload: {wearer: contact, lastSeenAt: vest.lastSyncAt}}]
      : [],
  );
}

export const loadOfflineMessages: MessageLoader = async (db, ids, {clock}) => {
  const notices = await loadOfflineNotices(db, ids, clock.getTime());
  return notices.map(notice => ({event: 'wearer:offline', ...notice}));
};
