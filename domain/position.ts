import {DAY_MS, MINUTE_MS, type IsoTime} from './time';

/** Maximum age of a fix that can be used as the position of a fall. */
export const MAX_FALL_FIX_AGE_MS = 5 * MINUTE_MS;
export const POSITION_RETENTION_MS = 30 * DAY_MS;
export const MAX_FIXES_PER_BATCH = 500;

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
  recordedAt: IsoTime;
}

export interface Fix extends Position {
  id: string;
}

/** Formats with a decimal point in every locale, as map applications expect. */
export function formatCoordinates({lat, lng}: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
