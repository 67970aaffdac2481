import {ValidationError, type AnySchema, type InferType} from 'yup';

/**
 * Every schema reports a failure as one of these codes. The app translates the
 * code; the API appends the description to the field's path.
 */
const VALIDATION_DESCRIPTIONS = {
  required: 'is required',
  wrong_type: 'has the wrong type',
  invalid_value: 'is not a valid value',
  invalid_id: 'must be a UUID',
  invalid_time: 'must be an ISO 8601 time with an offset',
  invalid_character: 'must not contain a NUL character',
  out_of_range: 'is out of range',
  too_long: 'is too long',
  too_many_items: 'has too many items',
  email_invalid: 'must be an e-mail address',
  password_too_short: 'is too short',
  password_incorrect: 'is not the current password',
  phone_invalid: 'must be a valid phone number',
  phone_country_code: 'must start with a country code, such as +33',
  wearer_code_format: 'must be 8 characters from A-Z and 2-9',
  verification_code_format: 'must be 6 digits',
  verification_code_incorrect: 'is incorrect, expired or already used',
  consent_required: 'must be true',
} as const;
export type ValidationCode = keyof typeof VALIDATION_DESCRIPTIONS;

interface ValidationFailure {
  /** Names each invalid field and its constraint. Never contains the input. */
  message: string;
  fields: Record<string, ValidationCode>;
}

type ValidationResult<Value> =
  {isValid: true; value: Value} | ({isValid: false} & ValidationFailure);

function isValidationCode(code: string): code is ValidationCode {
  return code in VALIDATION_DESCRIPTIONS;
}

export function describeFieldError(path: string, code: ValidationCode): string {
  return `${path} ${VALIDATION_DESCRIPTIONS[code]}`;
}

/** Lists the yup parameters that describe the constraint, such as `max: 60`. */
function describeConstraint({params = {}}: ValidationError): string {
  const constraints = ['type', 'values', 'min', 'max']
    .filter(name => name in params)
    .map(name => `${name}: ${String(params[name])}`);
  return constraints.length > 0 ? ` (expected ${constraints.join(', ')})` : '';
}

function toValidationFailure(error: ValidationError): ValidationFailure {
  const fields: ValidationFailure['fields'] = {};
  const messages: string[] = [];
  for (const issue of error.inner) {
    const path = issue.path || 'body';
    if (!(path in fields)) {
      const code = isValidationCode(issue.message)
        ? issue.message
        : 'wrong_type';
      fields[path] = code;
      messages.push(describeFieldError(path, code) + describeConstraint(issue));
    }
  }
  return {message: messages.join('; '), fields};
}

/** Normalizes `input` with `schema`, or reports every invalid field. */
export function validateInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): ValidationResult<InferType<Schema>> {
  try {
    const value: unknown = schema.validateSync(input, {
      abortEarly: false,
      disableStackTrace: true,
    });
    return {isValid: true, value};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return {isValid: false, ...toValidationFailure(error)};
  }
}
