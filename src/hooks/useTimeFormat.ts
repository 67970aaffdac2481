import {useTranslation} from 'react-i18next';
import {createTimeFormat, type TimeFormat} from '../locales/timeFormat';
import {useNow} from './useNow';
import {useRuntime} from './useRuntime';

/** Renders again as time passes, so that a formatted age stays current. */
export function useTimeFormat(): TimeFormat {
  const {t, i18n} = useTranslation();
  const {device} = useRuntime().platform;
  const deviceLocale = device.getLocale();
  return createTimeFormat({
    t,
    // The region decides the order of day and month.
    locale: deviceLocale.startsWith(`${i18n.language}-`)
      ? deviceLocale
      : i18n.language,
    timeZone: device.getTimeZone(),
    nowMs: useNow(),
  });
}
