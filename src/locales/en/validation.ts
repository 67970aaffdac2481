import type {ValidationCode} from '../../../domain/schemas/validation';

const invalid = 'Check what you have entered here.';

export const validation: Record<ValidationCode, string> = {
  required: 'Please fill this in.',
  wrong_type: invalid,
  invalid_value: invalid,
  invalid_id: invalid,
  invalid_time: invalid,
  out_of_range: invalid,
  too_many_items: invalid,
  invalid_character:
    'This contains a character that cannot be saved. Type it again.',
  too_long: 'This is too long. Please shorten it.',
  email_invalid: 'Enter an e-mail address in full, with its @ sign.',
  password_too_short: 'This password is too short.',
  password_incorrect: 'This is not your current password.',
  phone_invalid: 'Enter a complete phone number, or leave this empty.',
  phone_country_code:
    'Enter the whole number with its country code, such as +44.',
  wearer_code_format:
    'A code has {{wearerCodeLength}} letters and digits. Check it and try again.',
  verification_code_format:
    'Enter the {{verificationCodeLength}} digits of the code.',
  verification_code_incorrect:
    'This code is wrong or has expired. Check it, or get a new one.',
  consent_required: 'You need to agree to the terms to use Vestline.',
};
