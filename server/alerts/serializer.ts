import type {Alert, AlertAck} from '../../domain/alert';
import {getCountdownEnd} from '../../domain/alertSchedule';
import {canSeeEventPosition} from '../../domain/positionAccess';
import type {AlertRecord} from './queries';

interface AlertView {
  userIds: string[];
  payload: Alert;
}

function listAcks({guardians}: AlertRecord): AlertAck[] {
  return guardians
    .flatMap(({guardianId, displayName, ackAt}) =>
      ackAt ? [{guardianId, displayName, ackAt}] : [],
    )
    .sort(
      (first, second) => Date.parse(first.ackAt) - Date.parse(second.ackAt),
    );
}

function findResolver({
  resolvedById: id,
  wearer,
  guardians,
}: AlertRecord): Alert['resolvedBy'] {
  const resolver =
    id === wearer.id
      ? wearer
      : guardians.find(({guardianId}) => guardianId === id);
  return id && resolver ? {id, displayName: resolver.displayName} : null;
}

function serializeAlert(record: AlertRecord): Alert {
  return {
    id: record.id,
    type: record.type,
    state: record.state,
    wearer: record.wearer,
    occurredAt: record.occurredAt,
    countdownEndsAt: getCountdownEnd(record),
    sentAt: record.sentAt,
    remindedAt: record.remindedAt,
    resolvedAt: record.resolvedAt,
    resolvedBy: findResolver(record),
    outcome: record.outcome,
    position: record.position,
    emergencyNote: record.emergencyNote,
    harnessRisk: record.harnessRisk,
    dropHeightM: record.dropHeightM,
    repeatCount: record.repeatCount,
    acks: listAcks(record),
    deliveries: record.guardians
      .filter(({isRecipient}) => isRecipient)
      .map(({guardianId, displayName, deliveredAt}) => ({
        guardianId,
        displayName,
        deliveredAt,
      })),
  };
}

/** Returns the alert with its position and without, and who may read each. */
export function listAlertViews(record: AlertRecord): AlertView[] {
  const alert = serializeAlert(record);
  const fullView: AlertView = {userIds: [record.wearerId], payload: alert};
  const limitedView: AlertView = {
    userIds: [],
    payload: {...alert, position: null},
  };
  for (const guardian of record.guardians) {
    if (guardian.isRecipient) {
      const view = canSeeEventPosition(record, guardian)
        ? fullView
        : limitedView;
      view.userIds.push(guardian.guardianId);
    }
  }
  return [fullView, limitedView];
}

export function findAlertView(
  record: AlertRecord,
  userId: string,
): Alert | undefined {
  return listAlertViews(record).find(({userIds}) => userIds.includes(userId))
    ?.payload;
}
