import type {ValidationCode} from './schemas/validation';

/** The HTTP status of each `error.code`. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  tls_required: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  code_not_found: 404,
  conflict: 409,
  email_taken: 409,
  link_pending: 409,
  link_active: 409,
  guardian_limit: 409,
  wearer_limit: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  email_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Maps the path of each invalid field to the reason. */
export type FieldErrors = Record<string, ValidationCode>;

export interface ErrorBody {
  error: {code: ErrorCode; message: string; fields?: FieldErrors};
}

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export interface BatchItemResult {
  id: string;
  status: 'created' | 'duplicate' | 'rejected';
  message?: string;
}

export interface BatchResult {
  /** One entry per item, in request order. */
  results: BatchItemResult[];
}
