import {and} from 'drizzle-orm';
import {ROLES, type Role} from '../../domain/user';
import {getIds} from '../collections';
import {IS_LINK_ACTIVE, links} from '../db/schema';
import {isAnyOf} from '../db/statement';
import type {Transaction} from '../db/transaction';
import type {Channels} from '../notifications/channel';
import type {MessageLoader, SocketMessage} from '../realtime/changes';
import {selectLinkRecords, type LinkRecord, type LinkRow} from './queries';
import {serializeLink} from './serializer';

function createLinkMessage(
  record: LinkRecord,
  role: Role,
  channels: Channels,
): SocketMessage {
  return {
    event: 'link:update',
    userIds: [role === 'wearer' ? record.wearerId : record.guardianId],
    payload: serializeLink(record, role, channels),
  };
}

export const loadLinkMessages: MessageLoader = async (db, ids, {channels}) => {
  const records = await selectLinkRecords(db, {ids});
  return records.flatMap(record =>
    ROLES.map(role => createLinkMessage(record, role, channels)),
  );
};

export const loadReachabilityMessages: MessageLoader = async (
  db,
  guardianIds,
  {channels},
) => {
  const activeLinks = await db
    .select({id: links.id})
    .from(links)
    .where(and(isAnyOf(links.guardianId, guardianIds), IS_LINK_ACTIVE));
  const records = await selectLinkRecords(db, {ids: getIds(activeLinks)});
  return records.map(record => createLinkMessage(record, 'wearer', channels));
};

/** `link` is the row before its removal. */
export function publishLinkRemoval(tx: Transaction, link: LinkRow): void {
  const publishTo = (userId: string, wearerId: string): void =>
    tx.publishChange({topic: 'link:removed', id: link.id, userId, wearerId});
  publishTo(link.wearerId, link.wearerId);
  // A pending guardian does not learn even the wearer's id.
  publishTo(link.guardianId, link.status === 'active' ? link.wearerId : '');
}
