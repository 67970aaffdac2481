import type {ErrorCode, FieldErrors} from '../../domain/api';

/**
 * `unreachable`: no response, a timeout, or a response that is not the API's.
 * The request may still have taken effect.
 */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** True when the server did not process the request, whatever its content. */
export function isOutage(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === 'unreachable' || code === 'database_unavailable';
}
