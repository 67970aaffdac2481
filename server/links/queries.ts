import {
  and,
  eq,
  getTableColumns,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {
  contactColumns,
  IS_LINK_ACTIVE,
  IS_LINK_OPEN,
  links,
  presences,
  users,
} from '../db/schema';
import {
  defineStatement,
  isAnyOf,
  type IdPlaceholders,
  type Placeholders,
} from '../db/statement';

export type LinkRow = typeof links.$inferSelect;

/** The pending and active links of a user in either role. */
export const selectOpenLinks = defineStatement(
  'select_open_links',
  (db, {userId}: Placeholders<{userId: string}>) =>
    db
      .select()
      .from(links)
      .where(
        and(
          or(eq(links.wearerId, userId), eq(links.guardianId, userId)),
          IS_LINK_OPEN,
        ),
      ),
);

const wearers = alias(users, 'wearers');

export const selectLinkRecords = defineStatement(
  'select_link_records',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        ...getTableColumns(links),
        guardian: contactColumns,
        wearer: {
          id: wearers.id,
          displayName: wearers.displayName,
          phone: wearers.phone,
        },
        isEmailConfirmed: users.isEmailConfirmed,
        hasSocket: sql<boolean>`exists (select from ${presences} where ${presences.guardianId} = ${links.guardianId})`,
      })
      .from(links)
      .innerJoin(users, eq(users.id, links.guardianId))
      .leftJoin(wearers, eq(wearers.id, links.wearerId))
      .where(isAnyOf(links.id, ids))
      .orderBy(links.createdAt, links.id),
);
export type LinkRecord = Awaited<ReturnType<typeof selectLinkRecords>>[number];

/**
 * A subquery for the ids of a wearer's active guardians whose link satisfies
 * `condition`.
 */
export function aggregateGuardianIds(
  wearerId: SQLWrapper,
  condition?: SQLWrapper,
): SQL<string[]> {
  return sql`array(select ${links.guardianId} from ${links} where ${and(eq(links.wearerId, wearerId), IS_LINK_ACTIVE, condition)})`;
}
