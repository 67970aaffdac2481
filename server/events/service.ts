import {and, eq} from 'drizzle-orm';
import type {BatchItemResult, BatchResult} from '../../domain/api';
import type {EventInput} from '../../domain/event';
import type {Position} from '../../domain/position';
import {eventInputSchema} from '../../domain/schemas/upload';
import type {IsoTime} from '../../domain/time';
import {
  createTimeConverter,
  type TimeConverter,
} from '../../domain/timeConversion';
import {processBatch} from '../../domain/uploadBatch';
import {cancelAlert} from '../alerts/actions';
import {handleEarlyDeadline, isAlertEvent, openAlert} from '../alerts/open';
import {applyAlertAction} from '../alerts/service';
import {getIds} from '../collections';
import type {PoolName} from '../db/pool';
import {events} from '../db/schema';
import {defineStatement, isAnyOf, type Placeholders} from '../db/statement';
import {runAsUser, type UserTransaction} from '../db/transaction';
import {findFixNear} from '../fixes/service';
import type {UserRequest} from '../http/route';
import {saveEventPosition} from './queries';

function convertEvent(
  event: EventInput,
  {convertTime, convertPosition}: TimeConverter,
): EventInput {
  return {
    ...event,
    occurredAt: convertTime(event.occurredAt),
    position: event.position && convertPosition(event.position),
  };
}

async function findEventPosition(
  tx: UserTransaction,
  {type, position, occurredAt, cancelledAt}: EventInput,
): Promise<Position | undefined> {
  if (cancelledAt) {
    return undefined;
  }
  const needsFallback = !position && (type === 'fall' || type === 'sos');
  return needsFallback ? findFixNear(tx, occurredAt) : position;
}

/** Stores what belongs to an event whose row was just inserted. */
async function completeEvent(
  tx: UserTransaction,
  event: EventInput,
): Promise<void> {
  const position = await findEventPosition(tx, event);
  if (position) {
    await saveEventPosition(tx, event, position);
  }
  if (isAlertEvent(event)) {
    await openAlert(tx, event);
  } else {
    tx.publishChange({topic: 'event:created', id: event.id});
  }
}

const insertEvent = defineStatement(
  'insert_event',
  (db, row: Placeholders<Omit<typeof events.$inferSelect, 'sequenceNumber'>>) =>
    db.insert(events).values(row).onConflictDoNothing(),
);

/**
 * Stores each event whose id is new, with its position and alert, and returns
 * those.
 */
async function insertNewEvents(
  tx: UserTransaction,
  batch: EventInput[],
): Promise<EventInput[]> {
  const wearerId = tx.caller.userId;
  const results = await Promise.all(
    batch.map(({id, type, severity, detail = '', occurredAt: createdAt}) =>
      insertEvent(tx.db, {id, wearerId, type, severity, detail, createdAt}),
    ),
  );
  const newEvents = batch.filter((_, index) => results[index]?.rowCount);
  for (const event of newEvents) {
    await completeEvent(tx, event);
  }
  return newEvents;
}

/**
 * Applies a `cancelledAt` that the first upload lacked. Returns the events
 * that are no duplicates, because a different event has their id.
 */
async function reconcileDuplicates(
  tx: UserTransaction,
  duplicates: EventInput[],
): Promise<EventInput[]> {
  if (duplicates.length === 0) {
    return [];
  }
  const storedEvents = await tx.db
    .select({id: events.id, type: events.type})
    .from(events)
    .where(
      and(
        isAnyOf(events.id, getIds(duplicates)),
        eq(events.wearerId, tx.caller.userId),
      ),
    );
  const storedTypes = new Map(storedEvents.map(({id, type}) => [id, type]));
  const conflictingEvents: EventInput[] = [];
  for (const event of duplicates) {
    if (storedTypes.get(event.id) !== event.type) {
      conflictingEvents.push(event);
    } else if (event.cancelledAt && isAlertEvent(event)) {
      await applyAlertAction(tx, event.id, cancelAlert);
    }
  }
  return conflictingEvents;
}

export async function uploadEvents(
  request: UserRequest,
  upload: {events: unknown[]; clientSentAt: IsoTime},
  poolName: PoolName,
): Promise<BatchResult> {
  let newEvents: EventInput[] = [];
  const storeBatch = (tx: UserTransaction): Promise<BatchResult> =>
    processBatch<EventInput>(eventInputSchema, upload.events, async inputs => {
      const converter = createTimeConverter(upload.clientSentAt, tx.nowMs);
      const batch = inputs.map(input => convertEvent(input, converter));
      newEvents = await insertNewEvents(tx, batch);
      const conflictingEvents = await reconcileDuplicates(
        tx,
        batch.filter(event => !newEvents.includes(event)),
      );
      return [
        ...newEvents.map(({id}): BatchItemResult => ({id, status: 'created'})),
        ...conflictingEvents.map(({id}): BatchItemResult => ({
          id,
          status: 'rejected',
          message: 'id belongs to a different event',
        })),
      ];
    });
  const batchResult = await runAsUser(request, storeBatch, poolName);
  await Promise.all(
    newEvents
      .filter(isAlertEvent)
      .map(event => handleEarlyDeadline(request, event)),
  );
  return batchResult;
}
