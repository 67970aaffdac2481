import {randomUUID} from 'node:crypto';
import {isAlertType} from '../../domain/alert';
import {historyQuerySchema} from '../../domain/schemas/query';
import {
  eventBatchSchema,
  eventInputSchema,
  fixBatchSchema,
  fixSchema,
  vestUploadSchema,
} from '../../domain/schemas/upload';
import {createTimeConverter} from '../../domain/timeConversion';
import {processBatch} from '../../domain/uploadBatch';
import {openAlert} from './alertRoutes';
import {parseInput} from './database';

const toServerTime = ({database, body}, phoneTime) =>
  createTimeConverter(body.clientSentAt, database.clock.getTime()).convertTime(
    phoneTime,
  );

const answerBatch = (items, schema, storeItem) =>
  processBatch(schema, items, async validItems =>
    validItems.map(item => ({id: item.id, status: storeItem(item)})),
  );

function storeEvent(request, input) {
  const {database, user} = request;
  const {id, type, severity, detail = ''} = input;
  if (database.events.has(id)) {
    return 'duplicate';
  }
  const createdAt = toServerTime(request, input.occurredAt);
  const event = {
    id,
    wearerId: user.id,
    type,
    severity,
    detail,
    position: null,
    alertState: null,
    createdAt,
  };
  database.events.set(id, event);
  if (isAlertType(type)) {
    openAlert(request, {...input, occurredAt: createdAt});
  } else {
    const guardianIds = database
      .listActiveLinks(user.id)
      .filter(link => link.canSeeActivity)
      .map(link => link.guardianId);
    [user.id, ...guardianIds].forEach(userId =>
      database.emitEvent(userId, 'event:created', event),
    );
  }
  return 'created';
}

function storeFix(request, {id, ...fix}) {
  const {database, user} = request;
  if (!user.locationSharing) {
    return 'rejected';
  }
  const position = {...fix, recordedAt: toServerTime(request, fix.recordedAt)};
  if (position.recordedAt > (database.fixes.get(user.id)?.recordedAt ?? '')) {
    database.fixes.set(user.id, position);
    database
      .listActiveLinks(user.id)
      .filter(link => link.canSeeLocation)
      .forEach(link =>
        database.emitEvent(link.guardianId, 'location:fix', {
          wearerId: user.id,
          position,
        }),
      );
  }
  return 'created';
}

function listHistory({database, user, query}) {
  const {
    wearerId,
    type,
    cursor = '0',
    limit,
  } = parseInput(historyQuerySchema, query);
  const events = [...database.events.values()]
    .reverse()
    .filter(
      event =>
        event.wearerId === (wearerId ?? event.wearerId) &&
        event.type === (type ?? event.type),
    )
    .filter(
      event =>
        event.wearerId === user.id ||
        database.findActiveLink(event.wearerId, user.id)?.canSeeActivity ||
        (database.alerts.has(event.id) &&
          database.canReadAlert(database.alerts.get(event.id), user.id)),
    )
    .map(event => ({
      ...event,
      alertState: database.alerts.get(event.id)?.state ?? null,
    }))
    .filter(
      event => event.wearerId === user.id || event.alertState !== 'countdown',
    )
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  const endIndex = Number(cursor) + limit;
  return {
    items: events.slice(Number(cursor), endIndex),
    nextCursor: endIndex < events.length ? String(endIndex) : null,
  };
}

export const uploadRoutes = {
  'POST /vests wearer': request => {
    const {database, user, body} = request;
    const {clientSentAt, ...vestState} = parseInput(vestUploadSchema, body);
    const vest = {
      id: randomUUID(),
      ...database.vests.get(user.id),
      ...vestState,
      lastSyncAt: toServerTime(request, vestState.lastSyncAt),
    };
    database.vests.set(user.id, vest);
    database.emitVestUpdate(user.id);
    return vest;
  },
  'DELETE /vests/current wearer': ({database, user}) => {
    database.vests.delete(user.id);
    database.emitVestUpdate(user.id);
  },
  'POST /events wearer': request =>
    answerBatch(
      parseInput(eventBatchSchema, request.body).events,
      eventInputSchema,
      event => storeEvent(request, event),
    ),
  'POST /fixes wearer': request =>
    answerBatch(
      parseInput(fixBatchSchema, request.body).fixes,
      fixSchema,
      fix => storeFix(request, fix),
    ),
  'GET /history': listHistory,
};
