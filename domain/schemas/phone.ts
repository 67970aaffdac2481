import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import {allowEmpty, createStringSchema} from './primitives';
import {normalizeDigits} from './typedInput';

function parsePhone(text: string, region = ''): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  // E.164 has no extension, and dropping it would dial a different line.
  return phoneNumber?.isPossible() && !phoneNumber.ext
    ? phoneNumber.number
    : undefined;
}

/**
 * Returns `text` in E.164 form. A national number needs `region`, an ISO 3166
 * code. Text that cannot be parsed is returned for `phoneSchema` to reject.
 */
export function normalizePhone(text: string, region?: string): string {
  const candidate = normalizeDigits(text).replace(/^(\(?)\s*(?:\+|00)/, '+$1');
  return parsePhone(candidate, region) ?? candidate;
}

export const phoneSchema = allowEmpty(createStringSchema(normalizePhone)).test({
  name: 'phone',
  test: (phone, context) =>
    !phone ||
    parsePhone(phone) !== undefined ||
    context.createError({
      message: /^[\d(]/.test(phone) ? 'phone_country_code' : 'phone_invalid',
    }),
});
