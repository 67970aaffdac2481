import {and, eq, sql} from 'drizzle-orm';
import type {List} from '../../domain/api';
import {deriveWearerStatus, type Wearer} from '../../domain/wearer';
import {IS_LINK_ACTIVE, latestFixes, links, users, vests} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';
import {wearerStatusColumns} from './queries';

const selectWearers = defineStatement(
  'select_wearers',
  (
    db,
    {
      guardianId,
      wearerId,
    }: Placeholders<{guardianId: string; wearerId: string | null}>,
  ) =>
    db
      .select({
        ...wearerStatusColumns,
        linkId: links.id,
        canSeeLocation: links.canSeeLocation,
        canSeeActivity: links.canSeeActivity,
        locationSharing: users.locationSharing,
        position: latestFixes.position,
      })
      .from(links)
      .innerJoin(users, eq(users.id, links.wearerId))
      .leftJoin(vests, eq(vests.wearerId, links.wearerId))
      .leftJoin(latestFixes, eq(latestFixes.wearerId, links.wearerId))
      .where(
        and(
          eq(links.guardianId, guardianId),
          IS_LINK_ACTIVE,
          sql`(${links.wearerId} = ${wearerId}) is not false`,
        ),
      )
      .orderBy(links.createdAt, links.id),
);

/** Lists every wearer that the caller follows, or only `wearerId`. */
export async function listWearers(
  {db, caller, nowMs}: UserTransaction,
  wearerId: string | null,
): Promise<List<Wearer>> {
  const rows = await selectWearers(db, {guardianId: caller.userId, wearerId});
  const items = rows.map(({contact, hasEmergency, ...row}) => ({
    ...contact,
    ...row,
    status: deriveWearerStatus({vest: row.vest, hasEmergency, nowMs}),
    lastSeenAt: row.vest?.lastSyncAt ?? null,
  }));
  return {items};
}

export async function getWearer(
  tx: UserTransaction,
  wearerId: string,
): Promise<Wearer> {
  const {items} = await listWearers(tx, wearerId);
  return requireFound(items[0], 'wearer');
}
