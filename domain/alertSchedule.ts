import {COUNTDOWN_MS, type Alert} from './alert';
import {DAY_MS, MINUTE_MS, toIsoTime, type IsoTime} from './time';

// Measured from `sentAt`.
export const FAST_REPEAT_INTERVAL_MS = MINUTE_MS;
const FAST_REPEAT_DURATION_MS = 10 * MINUTE_MS;
const SLOW_REPEAT_INTERVAL_MS = 5 * MINUTE_MS;
const REPEAT_DURATION_MS = FAST_REPEAT_DURATION_MS + DAY_MS;
export const UNANSWERED_EMAIL_DELAY_MS = 5 * MINUTE_MS;
export const TEST_ALERT_DURATION_MS = 10 * MINUTE_MS;

// Measured from the first acknowledgement.
export const REMINDER_DELAY_MS = 15 * MINUTE_MS;
export const LOCATION_OVERRIDE_DURATION_MS = DAY_MS;

export type ScheduledStep =
  'send' | 'repeat' | 'remind' | 'endOverride' | 'closeTest';

/** Returns what happens to an open alert at its next deadline. */
export function getScheduledStep({
  type,
  state,
  remindedAt,
}: Pick<Alert, 'type' | 'state' | 'remindedAt'>): ScheduledStep {
  if (state === 'countdown') {
    return 'send';
  }
  if (type === 'test') {
    return 'closeTest';
  }
  if (state === 'sent') {
    return 'repeat';
  }
  return remindedAt ? 'endOverride' : 'remind';
}

export function getCountdownEnd({
  type,
  occurredAt,
}: Pick<Alert, 'type' | 'occurredAt'>): IsoTime {
  return toIsoTime(Date.parse(occurredAt) + COUNTDOWN_MS[type]);
}

/**
 * Returns the first repeat after `nowMs`, so missed repeats are not made up.
 */
export function getNextRepeatTime(
  sentAt: IsoTime,
  nowMs: number,
): IsoTime | null {
  const sentAtMs = Date.parse(sentAt);
  const elapsedMs = nowMs - sentAtMs;
  const intervalMs =
    elapsedMs < FAST_REPEAT_DURATION_MS
      ? FAST_REPEAT_INTERVAL_MS
      : SLOW_REPEAT_INTERVAL_MS;
  const offsetMs = (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
  return offsetMs > REPEAT_DURATION_MS ? null : toIsoTime(sentAtMs + offsetMs);
}
