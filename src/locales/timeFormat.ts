import type {TFunction} from 'i18next';
import {DAY_MS, HOUR_MS, MINUTE_MS, type IsoTime} from '../../domain/time';
import {formatClockTime} from './formatClockTime';

export interface TimeFormat {
  /** `14:32` */
  formatTime: (time: IsoTime) => string;
  /** `12 min ago` */
  formatAge: (time: IsoTime) => string;
  /** `Today` or `Monday, January 4` */
  formatDay: (time: IsoTime) => string;
  /** `Mon` */
  formatWeekday: (time: IsoTime) => string;
  /** `14:32` for a time today, otherwise `Jan 4, 14:32` */
  formatDateTime: (time: IsoTime) => string;
}

interface TimeFormatOptions {
  t: TFunction;
  locale: string;
  timeZone: string;
  nowMs: number;
}

const AGE_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** A date older than this is ambiguous without its year. */
const MAX_AGE_WITHOUT_YEAR_MS = 180 * DAY_MS;

export function createTimeFormat({
  t,
  locale,
  timeZone,
  nowMs,
}: TimeFormatOptions): TimeFormat {
  const getAgeMs = (time: IsoTime): number => nowMs - Date.parse(time);
  const formatTime = (time: IsoTime): string =>
    formatClockTime(time, locale, timeZone);
  const getLocalDate = (time: IsoTime | number): string =>
    new Date(time).toLocaleDateString('en', {timeZone});
  const isToday = (time: IsoTime): boolean =>
    getLocalDate(time) === getLocalDate(nowMs);
  const formatDate = (
    time: IsoTime,
    options: Intl.DateTimeFormatOptions,
  ): string =>
    new Date(time).toLocaleDateString(locale, {
      ...options,
      year: getAgeMs(time) > MAX_AGE_WITHOUT_YEAR_MS ? 'numeric' : undefined,
      timeZone,
    });

  return {
    formatTime,
    // Hermes has no Intl.RelativeTimeFormat.
    formatAge: time => {
      const ageMs = getAgeMs(time);
      const unit = AGE_UNITS.find(([, unitMs]) => ageMs >= unitMs);
      return unit
        ? t(`common.age.${unit[0]}`, {count: Math.floor(ageMs / unit[1])})
        : t('common.age.now');
    },
    formatDay: time =>
      isToday(time)
        ? t('common.today')
        : formatDate(time, {weekday: 'long', day: 'numeric', month: 'long'}),
    formatWeekday: time => formatDate(time, {weekday: 'short'}),
    formatDateTime: time =>
      isToday(time)
        ? formatTime(time)
        : t('common.dateTime', {
            date: formatDate(time, {day: 'numeric', month: 'short'}),
            time: formatTime(time),
          }),
  };
}
