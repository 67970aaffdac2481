import type {EventInput} from '../../domain/event';
import type {Position} from '../../domain/position';
import type {IsoTime} from '../../domain/time';
import {encryptValue} from '../crypto/keyring';
import {alerts, eventPositions, events} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {UserTransaction} from '../db/transaction';

/**
 * The selection that gives a `WearerEvent`, with `alerts` and `eventPositions`
 * joined.
 */
export const eventColumns = {
  id: events.id,
  wearerId: events.wearerId,
  type: events.type,
  severity: events.severity,
  detail: events.detail,
  position: eventPositions.position,
  alertState: alerts.state,
  createdAt: events.createdAt,
};

interface PositionRow {
  eventId: string;
  wearerId: string;
  position: Buffer;
  occurredAt: IsoTime;
}

const upsertPosition = defineStatement(
  'upsert_event_position',
  (db, row: Placeholders<PositionRow>) =>
    db
      .insert(eventPositions)
      .values(row)
      .onConflictDoUpdate({
        target: eventPositions.eventId,
        set: {position: row.position},
      }),
);

export async function saveEventPosition(
  {db, caller}: UserTransaction,
  {id, occurredAt}: Pick<EventInput, 'id' | 'occurredAt'>,
  position: Position,
): Promise<void> {
  await upsertPosition(db, {
    eventId: id,
    wearerId: caller.userId,
    position: encryptValue(position),
    occurredAt,
  });
}
