import {and, eq} from 'drizzle-orm';
import {latestFixes, links, users} from '../db/schema';
import {defineStatement, isAnyOf, type IdPlaceholders} from '../db/statement';
import {aggregateGuardianIds} from '../links/queries';
import type {MessageLoader} from '../realtime/changes';

const selectSharedFixes = defineStatement(
  'select_shared_fixes',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        wearerId: users.id,
        position: latestFixes.position,
        userIds: aggregateGuardianIds(users.id, links.canSeeLocation),
      })
      .from(users)
      .innerJoin(latestFixes, eq(latestFixes.wearerId, users.id))
      .where(and(isAnyOf(users.id, ids), users.locationSharing)),
);

export const loadFixMessages: MessageLoader = async (db, ids) => {
  const rows = await selectSharedFixes(db, {ids});
  return rows.map(({userIds, ...payload}) => ({
    event: 'location:fix',
    userIds,
    payload,
  }));
};
