import {randomUUID} from 'node:crypto';
import {and, eq, not} from 'drizzle-orm';
import type {List} from '../../domain/api';
import type {Link} from '../../domain/link';
import {checkLinkLimits, checkLinkUpdate} from '../../domain/linkTransitions';
import type {LinkRequest, LinkUpdate} from '../../domain/schemas/link';
import type {Role} from '../../domain/user';
import {publishActiveAlerts} from '../alerts/messages';
import {findWearerIdByCode} from '../codes/service';
import {getIds} from '../collections';
import {IS_LINK_ACTIVE, IS_LINK_OPEN, links, users} from '../db/schema';
import {isAnyOf} from '../db/statement';
import {
  runAsUser,
  type Transaction,
  type UserTransaction,
} from '../db/transaction';
import {ApiError, requireFound, throwIfRefused} from '../http/apiError';
import type {UserRequest} from '../http/route';
import {publishLinkRemoval} from './messages';
import {selectLinkRecords, selectOpenLinks, type LinkRow} from './queries';
import {serializeLink} from './serializer';

async function readLinks(
  {db, caller, context}: UserTransaction,
  ids: string[],
): Promise<Link[]> {
  const records = await selectLinkRecords(db, {ids});
  return records.map(record =>
    serializeLink(record, caller.role, context.channels),
  );
}

export async function listLinks(tx: UserTransaction): Promise<List<Link>> {
  const openLinks = await selectOpenLinks(tx.db, tx.caller);
  return {items: await readLinks(tx, getIds(openLinks))};
}

async function insertPendingLink(
  tx: Transaction,
  wearerId: string,
  guardianId: string,
): Promise<string> {
  const id = randomUUID();
  const isSamePair = and(
    eq(links.wearerId, wearerId),
    eq(links.guardianId, guardianId),
  );
  await tx.db.delete(links).where(and(isSamePair, not(IS_LINK_OPEN)));
  const {rowCount} = await tx.db
    .insert(links)
    .values({id, wearerId, guardianId, status: 'pending', createdAt: tx.now})
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw (await tx.db.$count(links, and(isSamePair, IS_LINK_ACTIVE))) > 0
      ? new ApiError('link_active', 'The caller already follows this wearer')
      : new ApiError(
          'link_pending',
          'A request to this wearer is already pending',
        );
  }
  tx.publishChange({topic: 'link:update', id});
  return id;
}

export async function requestLink(
  request: UserRequest,
  {code}: LinkRequest,
): Promise<Link> {
  const {userId} = request.caller;
  const wearerId = await request.context.quotas.wrongWearerCodes.limitFailures(
    userId,
    () => runAsUser(request, tx => findWearerIdByCode(tx, code)),
  );
  if (!wearerId) {
    throw new ApiError('code_not_found', 'No wearer has this code');
  }
  return runAsUser(request, async tx => {
    const id = await tx.withOwnerRights(ownerTx =>
      insertPendingLink(ownerTx, wearerId, userId),
    );
    const [link] = await readLinks(tx, [id]);
    return requireFound(link, 'link');
  });
}

/**
 * Locks both users, in id order, so that concurrent approvals count one at a
 * time.
 */
async function assertLinkLimits(
  {db}: Transaction,
  {wearerId, guardianId}: LinkRow,
): Promise<void> {
  await db
    .select({id: users.id})
    .from(users)
    .where(isAnyOf(users.id, [wearerId, guardianId]))
    .orderBy(users.id)
    .for('no key update');
  throwIfRefused(
    checkLinkLimits({
      guardianCount: await db.$count(
        links,
        and(eq(links.wearerId, wearerId), IS_LINK_ACTIVE),
      ),
      wearerCount: await db.$count(
        links,
        and(eq(links.guardianId, guardianId), IS_LINK_ACTIVE),
      ),
    }),
  );
}

async function applyLinkUpdate(
  tx: Transaction,
  id: string,
  update: LinkUpdate,
  callerRole: Role,
): Promise<LinkRow> {
  const [lockedLink] = await tx.db
    .select()
    .from(links)
    .where(and(eq(links.id, id), IS_LINK_OPEN))
    .for('no key update');
  const link = requireFound(lockedLink, 'link');
  throwIfRefused(checkLinkUpdate(link, update, callerRole));
  const status = update.status ?? link.status;
  if (link.status === 'pending' && status === 'active') {
    await tx.withOwnerRights(ownerTx => assertLinkLimits(ownerTx, link));
  }
  await tx.db
    .update(links)
    .set({...update, status})
    .where(eq(links.id, id));
  if (status === 'removed') {
    publishLinkRemoval(tx, link);
  } else {
    tx.publishChange({topic: 'link:update', id});
  }
  await publishActiveAlerts(tx, [link.wearerId]);
  return {...link, ...update, status};
}

export async function updateLink(
  tx: UserTransaction,
  id: string,
  update: LinkUpdate,
): Promise<Link> {
  const {role} = tx.caller;
  // Read first: once the link has ended, the policies hide the other user.
  const [visibleRecord] = await selectLinkRecords(tx.db, {ids: [id]});
  const record = requireFound(visibleRecord, 'link');
  const applyUpdate = (writerTx: Transaction): Promise<LinkRow> =>
    applyLinkUpdate(writerTx, id, update, role);
  // A guardian has no write policy, so leaving uses the owner's rights.
  const link = await (role === 'wearer'
    ? applyUpdate(tx)
    : tx.withOwnerRights(applyUpdate));
  return serializeLink({...record, ...link}, role, tx.context.channels);
}
