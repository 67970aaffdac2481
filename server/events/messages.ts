import {eq} from 'drizzle-orm';
import {canSeeEventPosition} from '../../domain/positionAccess';
import {alerts, eventPositions, events, links, users} from '../db/schema';
import {defineStatement, isAnyOf, type IdPlaceholders} from '../db/statement';
import {aggregateGuardianIds} from '../links/queries';
import type {MessageLoader, SocketMessage} from '../realtime/changes';
import {eventColumns} from './queries';

const selectEventAudiences = defineStatement(
  'select_event_audiences',
  (db, {ids}: IdPlaceholders) =>
    db
      .select({
        ...eventColumns,
        locationSharing: users.locationSharing,
        guardianIds: aggregateGuardianIds(
          events.wearerId,
          links.canSeeActivity,
        ),
        locationGuardianIds: aggregateGuardianIds(
          events.wearerId,
          links.canSeeLocation,
        ),
      })
      .from(events)
      .innerJoin(users, eq(users.id, events.wearerId))
      .leftJoin(alerts, eq(alerts.id, events.id))
      .leftJoin(eventPositions, eq(eventPositions.eventId, events.id))
      .where(isAnyOf(events.id, ids))
      .orderBy(events.sequenceNumber),
);

export const loadEventMessages: MessageLoader = async (db, ids) => {
  const rows = await selectEventAudiences(db, {ids});
  return rows.flatMap((row): SocketMessage[] => {
    const {locationSharing, guardianIds, locationGuardianIds, ...payload} = row;
    const canSeePosition = (guardianId: string): boolean =>
      canSeeEventPosition(row, {
        canSeeLocation: locationGuardianIds.includes(guardianId),
      });
    return [
      {
        event: 'event:created',
        userIds: [payload.wearerId, ...guardianIds.filter(canSeePosition)],
        payload,
      },
      {
        event: 'event:created',
        userIds: guardianIds.filter(id => !canSeePosition(id)),
        payload: {...payload, position: null},
      },
    ];
  });
};
