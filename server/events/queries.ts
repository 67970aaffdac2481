import {alerts, eventPositions, events} from '../db/schema';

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
