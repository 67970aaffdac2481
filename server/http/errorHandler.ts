import type {ErrorRequestHandler} from 'express';
import {ERROR_STATUSES, type ErrorBody} from '../../domain/api';
import {SECOND_MS} from '../../domain/time';
import {isTransientDatabaseError} from '../db/errors';
import {ApiError} from './apiError';
import {MAX_BODY_BYTES} from './router';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(
      'database_unavailable',
      'The database is unavailable; retry the request',
    );
  }
  if (error instanceof URIError) {
    return new ApiError(
      'invalid_input',
      'The id in the path has invalid percent-encoding',
    );
  }
  // body-parser's errors carry a status. Their messages can quote the body.
  const {status = 500} = Object(error) as {status?: number};
  if (status === ERROR_STATUSES.body_too_large) {
    return new ApiError(
      'body_too_large',
      `body must be at most ${MAX_BODY_BYTES} bytes`,
    );
  }
  return status < 500
    ? new ApiError('invalid_input', 'body must be valid JSON in UTF-8')
    : new ApiError('internal_error', 'The server failed to handle the request');
}

export const handleError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  _next,
) => {
  const {code, message, details} = toApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({error}, 'Request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfterMs !== undefined) {
    response.set(
      'Retry-After',
      String(Math.max(1, Math.ceil(details.retryAfterMs / SECOND_MS))),
    );
  }
  const body: ErrorBody = {error: {code, message, fields: details.fields}};
  response.status(status).json(body);
};
