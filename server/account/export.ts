import {Readable} from 'node:stream';
import {and, eq, gte, not, sql} from 'drizzle-orm';
import type {Alert} from '../../domain/alert';
import type {Page} from '../../domain/api';
import type {WearerEvent} from '../../domain/event';
import type {Fix} from '../../domain/position';
import {readAlerts} from '../alerts/service';
import {getIds} from '../collections';
import {
  activityIntervals,
  alertReceipts,
  fixes,
  IS_LINK_OPEN,
  links,
  sessions,
  tickets,
  vestColumns,
  vests,
  wearerCodes,
} from '../db/schema';
import {runAsUser, type UserTransaction} from '../db/transaction';
import {listHistory} from '../history/service';
import type {UserRequest} from '../http/route';
import {listLinks} from '../links/service';
import {getRetentionCutoff} from '../retention/purge';
import {getOwnUser} from './service';

const PAGE_SIZE = 500;

type PageReader = (
  tx: UserTransaction,
  cursor?: string,
) => Promise<Page<object>>;

/** Omits the other user, whom an ended link no longer shows. */
function listEndedLinks(tx: UserTransaction): Promise<object[]> {
  const {userId, role} = tx.caller;
  return tx.withOwnerRights(({db}) =>
    db
      .select({id: links.id, status: links.status, createdAt: links.createdAt})
      .from(links)
      .where(and(eq(links[`${role}Id`], userId), not(IS_LINK_OPEN))),
  );
}

/** Reads everything but the wearer's events, alerts and fixes. */
async function readSummary(tx: UserTransaction): Promise<object> {
  const {db, now, caller} = tx;
  const {userId} = caller;
  const [wearerCode] = await db
    .select()
    .from(wearerCodes)
    .where(eq(wearerCodes.wearerId, userId));
  const [vest = null] = await db
    .select(vestColumns)
    .from(vests)
    .where(eq(vests.wearerId, userId));
  return {
    exportedAt: now,
    user: await getOwnUser(tx),
    code: wearerCode?.code ?? null,
    vest,
    links: (await listLinks(tx)).items,
    endedLinks: await listEndedLinks(tx),
    sessions: await db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    tickets: await db.select().from(tickets).where(eq(tickets.userId, userId)),
    alertReceipts: await db
      .select()
      .from(alertReceipts)
      .where(eq(alertReceipts.guardianId, userId)),
    activityIntervals: await db
      .select()
      .from(activityIntervals)
      .where(eq(activityIntervals.wearerId, userId)),
  };
}

function readEventPage(
  tx: UserTransaction,
  cursor?: string,
): Promise<Page<WearerEvent>> {
  return listHistory(tx, {
    wearerId: tx.caller.userId,
    cursor,
    limit: PAGE_SIZE,
  });
}

async function readAlertPage(
  tx: UserTransaction,
  cursor?: string,
): Promise<Page<Alert>> {
  const {items, nextCursor} = await readEventPage(tx, cursor);
  const alertIds = getIds(items.filter(event => event.alertState));
  return {items: await readAlerts(tx, alertIds), nextCursor};
}

async function readFixPage(
  {db, caller, nowMs}: UserTransaction,
  cursor?: string,
): Promise<Page<Fix>> {
  const [lastTime, lastId] = cursor?.split(' ') ?? [];
  const rows = await db
    .select({
      id: fixes.id,
      position: fixes.position,
      recordedAt: fixes.recordedAt,
    })
    .from(fixes)
    .where(
      and(
        eq(fixes.wearerId, caller.userId),
        cursor
          ? sql`(${fixes.recordedAt}, ${fixes.id}) > (${lastTime}, ${lastId})`
          : gte(fixes.recordedAt, getRetentionCutoff(nowMs)),
      ),
    )
    .orderBy(fixes.recordedAt, fixes.id)
    .limit(PAGE_SIZE);
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(({id, position}) => ({id, ...position})),
    nextCursor: lastRow ? `${lastRow.recordedAt} ${lastRow.id}` : null,
  };
}

/** Each page has its own transaction, so a slow client holds no connection. */
async function* generateArrayItems(
  request: UserRequest,
  readPage: PageReader,
): AsyncGenerator<string> {
  let cursor: string | undefined;
  let separator = '';
  do {
    const {items, nextCursor} = await runAsUser(request, tx =>
      readPage(tx, cursor),
    );
    if (items.length > 0) {
      yield separator + JSON.stringify(items).slice(1, -1);
      separator = ',';
    }
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

async function* generateJson(
  request: UserRequest,
  summary: object,
): AsyncGenerator<string> {
  const pageReaders = {
    events: readEventPage,
    alerts: readAlertPage,
    fixes: readFixPage,
  };
  yield JSON.stringify(summary).slice(0, -1);
  for (const [name, readPage] of Object.entries(pageReaders)) {
    yield `,"${name}":[`;
    yield* generateArrayItems(request, readPage);
    yield ']';
  }
  yield '}';
}

/** Streams one JSON object that holds all of the caller's data. */
export async function exportAccount(request: UserRequest): Promise<Readable> {
  const summary = await runAsUser(request, readSummary);
  await request.context.quotas.exports.countUse(request.caller.userId);
  return Readable.from(generateJson(request, summary));
}
