import {ACTIVITY_DAY_COUNT, type Activity} from './activity';
import {DAY_MS, MINUTE_MS} from './time';

export interface ActivityDay {
  /** The first instant of the local day. */
  startMs: number;
  armedMs: number;
  fallCount: number;
}

/**
 * Returns a function that maps a time to the first instant of its day in
 * `timeZone`. It searches instead of subtracting the time of day, because a
 * daylight-saving change alters a day's length and can skip its midnight.
 */
function createDayStartFinder(timeZone: string): (timeMs: number) => number {
  const dateFormat = new Intl.DateTimeFormat('en', {timeZone});
  return timeMs => {
    const localDate = dateFormat.format(timeMs);
    let lowerMinute = Math.floor((timeMs - 2 * DAY_MS) / MINUTE_MS);
    let upperMinute = Math.floor(timeMs / MINUTE_MS);
    while (upperMinute - lowerMinute > 1) {
      const minute = Math.floor((lowerMinute + upperMinute) / 2);
      if (dateFormat.format(minute * MINUTE_MS) === localDate) {
        upperMinute = minute;
      } else {
        lowerMinute = minute;
      }
    }
    return upperMinute * MINUTE_MS;
  };
}

function summarizeDay(
  {intervals, falls}: Activity,
  startMs: number,
  endMs: number,
): ActivityDay {
  const clampTime = (time: string): number =>
    Math.min(Math.max(Date.parse(time), startMs), endMs);
  return {
    startMs,
    armedMs: intervals.reduce(
      (totalMs, {startedAt, endedAt}) =>
        totalMs + clampTime(endedAt) - clampTime(startedAt),
      0,
    ),
    fallCount: falls
      .map(fall => Date.parse(fall.occurredAt))
      .filter(timeMs => timeMs >= startMs && timeMs < endMs).length,
  };
}

/** Returns the last ACTIVITY_DAY_COUNT days in `timeZone`, oldest first. */
export function summarizeActivity(
  activity: Activity,
  nowMs: number,
  timeZone: string,
): ActivityDay[] {
  const findDayStart = createDayStartFinder(timeZone);
  // Today is open-ended: `activity` is on the server's clock, which can be ahead.
  let startMs = findDayStart(nowMs);
  let endMs = Infinity;
  const days: ActivityDay[] = [];
  while (days.length < ACTIVITY_DAY_COUNT) {
    days.unshift(summarizeDay(activity, startMs, endMs));
    endMs = startMs;
    startMs = findDayStart(endMs - 1);
  }
  return days;
}
