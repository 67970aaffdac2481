import {desc, eq, sql, type SQL} from 'drizzle-orm';
import {ALERT_TYPES, isAlertType} from '../../domain/alert';
import type {Page} from '../../domain/api';
import type {EventType, WearerEvent} from '../../domain/event';
import type {HistoryQuery} from '../../domain/schemas/query';
import {toIsoTime} from '../../domain/time';
import {alerts, eventPositions, events} from '../db/schema';
import {defineStatement, isAnyOf, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';
import {eventColumns} from '../events/queries';
import {createFieldError} from '../http/apiError';
import {listReadableWearers} from '../links/readableWearers';

/**
 * `<createdAt in ms>_<sequenceNumber>` of the last event of the previous page.
 */
const CURSOR_PATTERN = /^(\d{1,14})_(\d{1,15})$/;

interface SortKey {
  createdAt: string;
  sequenceNumber: number;
}

interface PageValues extends SortKey {
  /** Parallel arrays, one entry per index range. A null type is every type. */
  wearerIds: string[];
  types: (EventType | null)[];
  rowCount: number;
}

function decodeCursor(cursor: string | undefined): SortKey {
  if (!cursor) {
    return {createdAt: 'infinity', sequenceNumber: 0};
  }
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw createFieldError('cursor', 'invalid_value');
  }
  return {
    createdAt: toIsoTime(Number(match[1])),
    sequenceNumber: Number(match[2]),
  };
}

function encodeCursor({createdAt, sequenceNumber}: SortKey): string {
  return `${Date.parse(createdAt)}_${sequenceNumber}`;
}

const NEWEST_FIRST = sql`order by created_at desc, sequence_number desc`;

/** One page from the first `rowsPerRange` events of each range, back to `since`. */
function buildMergeQuery(
  {
    wearerIds,
    types,
    createdAt,
    sequenceNumber,
    rowCount,
  }: Placeholders<PageValues>,
  rowsPerRange: SQL,
  since: SQL,
): SQL {
  const selectRange = (typeCondition: SQL): SQL => sql`(
    select id, created_at, sequence_number from events
    where wearer_id = ranges.wearer_id and ${typeCondition}
      and (created_at, sequence_number) < (${createdAt}, ${sequenceNumber})
      and created_at >= ${since}
    ${NEWEST_FIRST} limit ${rowsPerRange}
  )`;
  return sql`
    select id, created_at
    from unnest(${wearerIds}::uuid[], ${types}::text[]) as ranges (wearer_id, type),
      lateral (
        ${selectRange(sql`ranges.type is null`)}
        union all
        ${selectRange(sql`type = ranges.type`)}
      ) as candidates
    ${NEWEST_FIRST} limit ${rowCount}`;
}

/**
 * Reads at most one page from each index range, so the cost does not grow with
 * the history. If the ranges' newest events fill a page, it reads none older.
 */
function buildPageIdQuery(values: Placeholders<PageValues>): SQL {
  const {rowCount} = values;
  const newestEvents = buildMergeQuery(values, sql`1`, sql`'-infinity'`);
  const since = sql`(
    select case when count(*) = ${rowCount} then min(created_at) else '-infinity' end
    from (${newestEvents}) as newest_events
  )`;
  return sql`array(select id from (${buildMergeQuery(values, rowCount, since)}) as page)`;
}

const selectHistoryPage = defineStatement(
  'select_history_page',
  (db, values: Placeholders<PageValues>) =>
    db
      .select({...eventColumns, sequenceNumber: events.sequenceNumber})
      .from(events)
      .leftJoin(alerts, eq(alerts.id, events.id))
      .leftJoin(eventPositions, eq(eventPositions.eventId, events.id))
      .where(isAnyOf(events.id, buildPageIdQuery(values)))
      .orderBy(desc(events.createdAt), desc(events.sequenceNumber)),
);

/**
 * The policies decide what is visible; this only avoids scanning what they
 * hide.
 */
function listRangeTypes(
  canSeeActivity: boolean,
  type: EventType | undefined,
): readonly (EventType | null)[] {
  if (type) {
    return canSeeActivity || isAlertType(type) ? [type] : [];
  }
  return canSeeActivity ? [null] : ALERT_TYPES;
}

export async function listHistory(
  tx: UserTransaction,
  query: HistoryQuery,
): Promise<Page<WearerEvent>> {
  const {limit} = query;
  const wearers = await listReadableWearers(tx, query.wearerId);
  const ranges = wearers.flatMap(({wearerId, canSeeActivity}) =>
    listRangeTypes(canSeeActivity, query.type).map(type => ({wearerId, type})),
  );
  const rows = await selectHistoryPage(tx.db, {
    ...decodeCursor(query.cursor),
    wearerIds: ranges.map(({wearerId}) => wearerId),
    types: ranges.map(({type}) => type),
    rowCount: limit + 1,
  });
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({sequenceNumber, ...event}) => event),
    nextCursor: lastRow ? encodeCursor(lastRow) : null,
  };
}
