import {isAlertActive} from '../../domain/alert';
import {getCountdownEnd} from '../../domain/alertSchedule';
import {
  acceptsPosition,
  checkResolution,
  hasAckFrom,
} from '../../domain/alertTransitions';
import {
  alertPositionSchema,
  alertResolutionSchema,
} from '../../domain/schemas/upload';
import {isHeightModel} from '../../domain/vestModels';
import {parseInput, throwApiError, throwIfRefused} from './database';

function updateAlert(database, alert, eventName, changes) {
  const wearerId = alert.wearer.id;
  Object.assign(alert, changes);
  const guardianIds = alert.sentAt
    ? database.listActiveLinks(wearerId).map(link => link.guardianId)
    : [];
  for (const userId of [wearerId, ...guardianIds]) {
    database.emitEvent(
      userId,
      eventName,
      database.serializeAlert(alert, userId),
    );
  }
}

function sendAlert({database}, alert) {
  if (alert.state === 'countdown') {
    updateAlert(database, alert, 'alert:sent', {
      state: 'sent',
      sentAt: database.getTime(),
    });
  }
}

function resolveAlert({database, user: {id, displayName}}, alert, outcome) {
  if (isAlertActive(alert)) {
    updateAlert(database, alert, 'alert:update', {
      state: 'resolved',
      outcome,
      resolvedAt: database.getTime(),
      resolvedBy: {id, displayName},
    });
    database.emitVestUpdate(alert.wearer.id);
  }
}

export function openAlert(
  request,
  {id, type, occurredAt, cancelledAt, position = null, dropHeightM = null},
) {
  const {database, user} = request;
  const countdownEndsAt = getCountdownEnd({type, occurredAt});
  const deadlineMs = Date.parse(countdownEndsAt);
  const alert = {
    id,
    type,
    state: cancelledAt ? 'cancelled' : 'countdown',
    wearer: database.getContact(user.id),
    occurredAt,
    countdownEndsAt,
    sentAt: null,
    remindedAt: null,
    resolvedAt: null,
    resolvedBy: null,
    outcome: null,
    position: cancelledAt ? null : position,
    harnessRisk:
      type === 'fall' &&
      (dropHeightM !== null ||
        isHeightModel(database.vests.get(user.id)?.model)),
    dropHeightM,
    repeatCount: 0,
    acks: [],
    receipts: {},
  };
  database.alerts.set(id, alert);
  if (deadlineMs <= database.clock.getTime()) {
    sendAlert(request, alert);
  } else {
    database.clock.scheduleTimeout(
      () => sendAlert(request, alert),
      deadlineMs - database.clock.getTime(),
    );
  }
}

/** Answers with the alert after `applyAction`, or 404 if the caller cannot read it. */
const createAlertRoute = applyAction => request => {
  const {database, user, id} = request;
  const alert = database.alerts.get(id);
  if (!alert || !database.canReadAlert(alert, user.id)) {
    throwApiError('not_found');
  }
  applyAction?.(request, alert);
  return database.serializeAlert(alert, user.id);
};

export const alertRoutes = {
  'GET /alerts': ({database, user}) => ({
    items: [...database.alerts.values()]
      .filter(
        alert =>
          (alert.state === 'countdown' || isAlertActive(alert)) &&
          database.canReadAlert(alert, user.id),
      )
      .map(alert => database.serializeAlert(alert, user.id)),
  }),
  'GET /alerts/:id': createAlertRoute(),
  'POST /alerts/:id/send wearer': createAlertRoute(sendAlert),
  'PUT /alerts/:id/position wearer': createAlertRoute(
    ({database, body}, alert) => {
      const {position} = parseInput(alertPositionSchema, body);
      if (acceptsPosition(alert, position)) {
        updateAlert(database, alert, 'alert:update', {position});
      }
    },
  ),
  'POST /alerts/:id/cancel wearer': createAlertRoute((request, alert) =>
    alert.state === 'countdown'
      ? updateAlert(request.database, alert, 'alert:update', {
          state: 'cancelled',
          position: null,
        })
      : resolveAlert(request, alert, 'false_alarm'),
  ),
  'POST /alerts/:id/ack guardian': createAlertRoute(
    ({database, user}, alert) => {
      if (isAlertActive(alert) && !hasAckFrom(alert, user.id)) {
        alert.receipts[user.id] ??= database.getTime();
        alert.acks.push({
          guardianId: user.id,
          displayName: user.displayName,
          ackAt: database.getTime(),
        });
        updateAlert(database, alert, 'alert:ack', {state: 'acknowledged'});
      }
    },
  ),
  'POST /alerts/:id/receipt guardian': createAlertRoute(
    ({database, user}, alert) =>
      updateAlert(database, alert, 'alert:update', {
        receipts: {[user.id]: database.getTime(), ...alert.receipts},
      }),
  ),
  'POST /alerts/:id/resolve': createAlertRoute((request, alert) => {
    const {outcome} = parseInput(alertResolutionSchema, request.body);
    throwIfRefused(checkResolution(alert, request.user.id));
    resolveAlert(request, alert, outcome);
  }),
};
