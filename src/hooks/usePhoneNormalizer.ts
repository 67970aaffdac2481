import {normalizePhone} from '../../domain/schemas/phone';
import {useRuntime} from './useRuntime';

/** Returns a function that reads a national number with the device's region. */
export function usePhoneNormalizer(): (text: string) => string {
  // Hermes has no Intl.Locale.
  const region = useRuntime()
    .platform.device.getLocale()
    .split('-')
    .find(subtag => /^[A-Z]{2}$/.test(subtag));
  return text => normalizePhone(text, region);
}
