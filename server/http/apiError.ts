import type {AnySchema, InferType} from 'yup';
import type {ErrorBody, ErrorCode, FieldErrors} from '../../domain/api';
import {
  describeFieldError,
  validateInput,
  type ValidationCode,
} from '../../domain/schemas/validation';

interface ErrorDetails {
  fields?: FieldErrors;
  retryAfterMs?: number;
}

/** A failure that is answered with the status of `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(path: string, code: ValidationCode): ApiError {
  return new ApiError('invalid_input', describeFieldError(path, code), {
    fields: {[path]: code},
  });
}

/** Returns `input` normalized by `schema`, or throws `invalid_input`. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    // Express leaves a body of any other type undefined.
    const hint =
      input === undefined ? ', with Content-Type: application/json' : '';
    throw new ApiError('invalid_input', result.message + hint, {
      fields: result.fields,
    });
  }
  return result.value;
}

/**
 * Throws the same `not_found` for a missing row and for one that a policy
 * hides.
 */
export function requireFound<Value>(
  value: Value | undefined,
  resourceName: string,
): Value {
  if (value === undefined) {
    throw new ApiError('not_found', `The ${resourceName} was not found`);
  }
  return value;
}

/** Throws the error that a rule in domain/ returned, if any. */
export function throwIfRefused(error: ErrorBody['error'] | undefined): void {
  if (error) {
    throw new ApiError(error.code, error.message);
  }
}
