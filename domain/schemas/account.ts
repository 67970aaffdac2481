import type {InferType} from 'yup';
import {
  LANGUAGES,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMERGENCY_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  ROLES,
  VERIFICATION_CODE_LENGTH,
} from '../user';
import {phoneSchema} from './phone';
import {
  allowEmpty,
  booleanSchema,
  countCharacters,
  createEnumSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  limitLength,
} from './primitives';
import {
  createVisibleTextSchema,
  normalizeCode,
  normalizeIdentifier,
} from './typedInput';

/** RFC 5321's limit on a path, without its angle brackets. */
const MAX_EMAIL_LENGTH = 254;

/** Any script, but no character that delimits addresses in a mail header. */
const EMAIL_PATTERN =
  /^[^\p{C}\s@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

function isTimeZone(timeZone: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** Smart punctuation replaces the apostrophe of a name such as O'Neil. */
function normalizeEmail(text: string): string {
  return normalizeIdentifier(text)
    .toLowerCase()
    .replace(/\u2019/g, "'");
}

const emailSchema = limitLength(
  createStringSchema(normalizeEmail),
  MAX_EMAIL_LENGTH,
)
  .required('required')
  .matches(EMAIL_PATTERN, {message: 'email_invalid', excludeEmptyString: true});

const passwordSchema = limitLength(
  createStringSchema(),
  MAX_PASSWORD_LENGTH,
).required('required');

const newPasswordSchema = passwordSchema.test({
  name: 'minLength',
  message: 'password_too_short',
  params: {min: MIN_PASSWORD_LENGTH},
  test: password =>
    !password || countCharacters(password) >= MIN_PASSWORD_LENGTH,
});

const verificationCodeSchema = createStringSchema(normalizeCode)
  .required('required')
  .matches(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), {
    message: 'verification_code_format',
    excludeEmptyString: true,
  });

const displayNameSchema = createVisibleTextSchema(MAX_DISPLAY_NAME_LENGTH);

const localeFields = {
  language: createEnumSchema(LANGUAGES),
  timeZone: createTextSchema(64).test('timeZone', 'invalid_value', isTimeZone),
};

export const signUpSchema = createObjectSchema({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.required('required'),
  phone: phoneSchema,
  role: createEnumSchema(ROLES).required('required'),
  consent: booleanSchema
    .required('consent_required')
    .oneOf([true], 'consent_required'),
  ...localeFields,
});
export type SignUpInput = InferType<typeof signUpSchema>;

export const signInSchema = createObjectSchema({
  email: emailSchema,
  password: passwordSchema,
});
export type SignInInput = InferType<typeof signInSchema>;

export const userUpdateSchema = createObjectSchema({
  displayName: displayNameSchema.min(1, 'required'),
  phone: phoneSchema,
  locationSharing: booleanSchema,
  muteFaults: booleanSchema,
  muteLowBattery: booleanSchema,
  emergencyNote: allowEmpty(createVisibleTextSchema(MAX_EMERGENCY_NOTE_LENGTH)),
  ...localeFields,
});
export type UserUpdate = InferType<typeof userUpdateSchema>;

export const passwordChangeSchema = createObjectSchema({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export const resetCodeRequestSchema = createObjectSchema({email: emailSchema});
export type ResetCodeRequest = InferType<typeof resetCodeRequestSchema>;

export const passwordResetSchema = createObjectSchema({
  email: emailSchema,
  code: verificationCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = InferType<typeof passwordResetSchema>;

export const emailConfirmationSchema = createObjectSchema({
  code: verificationCodeSchema,
});
export type EmailConfirmation = InferType<typeof emailConfirmationSchema>;

export const pushTokenSchema = createObjectSchema({
  token: createTextSchema(4096).required('required'),
  platform: createTextSchema(32).required('required'),
  appVersion: createTextSchema(32).required('required'),
});
export type PushTokenInput = InferType<typeof pushTokenSchema>;
