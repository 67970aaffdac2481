import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseUnavailableError} from '../db/errors';
import {ApiError} from '../http/apiError';
import {OperatorError} from './operatorError';

/** Says why the server could not start, or an admin command failed. */
export function describeFailure(error: unknown): string {
  if (error instanceof OperatorError || error instanceof ApiError) {
    return error.message;
  }
  if (
    error instanceof DatabaseUnavailableError ||
    error instanceof DrizzleQueryError
  ) {
    // A host with several addresses fails with an AggregateError, whose message
    // is empty.
    const {message, code} = error.cause as NodeJS.ErrnoException;
    return `DATABASE_URL cannot be used: ${message || code}`;
  }
  const {syscall, message, stack} = Object(error) as NodeJS.ErrnoException;
  return syscall === 'listen' || syscall === 'getaddrinfo'
    ? `HOST and PORT cannot be used: ${message}`
    : (stack ?? String(error));
}
