import type {IsoTime} from './time';

export const ACTIVITY_DAY_COUNT = 7;

/** A period during which the vest was armed and connected. */
export interface ActivityInterval {
  startedAt: IsoTime;
  endedAt: IsoTime;
}

/** Covers at least the last ACTIVITY_DAY_COUNT local days of any time zone. */
export interface Activity {
  /** Oldest first; they do not overlap. */
  intervals: ActivityInterval[];
  falls: {id: string; occurredAt: IsoTime}[];
}
