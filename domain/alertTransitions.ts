import type {Alert} from './alert';
import type {ErrorBody} from './api';
import type {Position} from './position';
import {MAX_CONVERSION_ERROR_MS} from './timeConversion';

export function hasAckFrom(
  {acks}: Pick<Alert, 'acks'>,
  userId: string,
): boolean {
  return acks.some(({guardianId}) => guardianId === userId);
}

/** Returns why `userId` cannot resolve `alert`. */
export function checkResolution(
  alert: Pick<Alert, 'sentAt' | 'wearer' | 'acks'>,
  userId: string,
): ErrorBody['error'] | undefined {
  if (alert.sentAt === null) {
    return {code: 'conflict', message: 'The alert was never sent'};
  }
  if (alert.wearer.id !== userId && !hasAckFrom(alert, userId)) {
    return {
      code: 'forbidden',
      message: 'A guardian must acknowledge the alert before resolving it',
    };
  }
  return undefined;
}

/** False for a closed alert, an older position, and a repeated upload. */
export function acceptsPosition(
  {state, position}: Pick<Alert, 'state' | 'position'>,
  newPosition: Position,
): boolean {
  if (state === 'cancelled' || state === 'resolved') {
    return false;
  }
  if (!position) {
    return true;
  }
  const elapsedMs =
    Date.parse(newPosition.recordedAt) - Date.parse(position.recordedAt);
  const hasSameCoordinates =
    newPosition.lat === position.lat &&
    newPosition.lng === position.lng &&
    newPosition.accuracyM === position.accuracyM;
  // Converted times that differ by less than the error have no known order.
  return elapsedMs > (hasSameCoordinates ? 1 : -1) * MAX_CONVERSION_ERROR_MS;
}
