import type {Position} from './position';
import {SECOND_MS, toIsoTime, type IsoTime} from './time';

/**
 * The same phone time converts differently on each attempt, by up to the
 * request timeout.
 */
export const MAX_CONVERSION_ERROR_MS = 10 * SECOND_MS;

export interface TimeConverter {
  convertTime: (phoneTime: IsoTime) => IsoTime;
  convertPosition: (position: Position) => Position;
}

/**
 * Converts phone times to the server's clock, clamped from the epoch to
 * `nowMs`.
 */
export function createTimeConverter(
  clientSentAt: IsoTime,
  nowMs: number,
): TimeConverter {
  const offsetMs = nowMs - Date.parse(clientSentAt);
  const convertTime = (phoneTime: IsoTime): IsoTime =>
    toIsoTime(Math.max(0, Math.min(nowMs, Date.parse(phoneTime) + offsetMs)));
  return {
    convertTime,
    convertPosition: ({lat, lng, accuracyM, recordedAt}) => ({
      lat,
      lng,
      accuracyM,
      recordedAt: convertTime(recordedAt),
    }),
  };
}
