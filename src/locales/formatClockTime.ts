import type {IsoTime} from '../../domain/time';

/** Formats the time of day in `timeZone` on a 24-hour clock: `14:32`. */
export function formatClockTime(
  time: IsoTime,
  language: string,
  timeZone: string,
): string {
  return new Date(time).toLocaleTimeString(language, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
}
