import {useTranslation} from 'react-i18next';
import {createTimeFormat, type TimeFormat} from '../locales/timeFormat';
import {useNow} from './useNow';
import {useRuntime} from './useRuntime';

/** Renders again as time passes, so that a formatted age stays current. */
export function useTimeFormat(): TimeFormat {
  const {t, i18n} = useTranslation();
  return createTimeFormat({
    t,
    language: i18n.language,
    timeZone: useRuntime().platform.device.getTimeZone(),
    nowMs: useNow(),
  });
}
