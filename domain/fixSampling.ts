import type {Position} from './position';
import {MINUTE_MS} from './time';

const MOVING_INTERVAL_MS = MINUTE_MS;
const STATIONARY_INTERVAL_MS = 10 * MINUTE_MS;
const MIN_MOVEMENT_M = 15;
const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation, which is sufficient near the threshold. */
function measureDistanceM(from: Position, to: Position): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return (
    METERS_PER_DEGREE *
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale)
  );
}

/** A displacement within the two accuracy circles is jitter, not movement. */
function hasMoved(from: Position, to: Position): boolean {
  const thresholdM = Math.max(MIN_MOVEMENT_M, from.accuracyM + to.accuracyM);
  return measureDistanceM(from, to) > thresholdM;
}

export function shouldRecordFix(
  lastRecorded: Position | null,
  candidate: Position,
): boolean {
  if (!lastRecorded) {
    return true;
  }
  // Absolute, so that setting the clock back does not suspend recording.
  const elapsedMs = Math.abs(
    Date.parse(candidate.recordedAt) - Date.parse(lastRecorded.recordedAt),
  );
  return (
    elapsedMs >=
    (hasMoved(lastRecorded, candidate)
      ? MOVING_INTERVAL_MS
      : STATIONARY_INTERVAL_MS)
  );
}
