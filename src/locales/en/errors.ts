import type {ApiErrorCode} from '../../services/apiError';

export const errors: Record<ApiErrorCode, string> = {
  unreachable:
    'Vestline could not connect. Check your Wi-Fi or mobile data, then try again.',
  invalid_input:
    'Something you entered was not accepted. Check it and try again.',
  tls_required:
    'The connection is not secure. Tell the organisation that provides Vestline to you.',
  invalid_credentials:
    'The e-mail or password is wrong. Check both and try again.',
  unauthenticated: 'Please sign in again.',
  forbidden: 'Your account cannot do this.',
  not_found: 'This is no longer available.',
  code_not_found: 'No wearer has this code. Ask them for their current one.',
  conflict: 'This has changed in the meantime. Look again before you retry.',
  email_taken: 'This e-mail already has an account. Go back and sign in.',
  link_pending: 'You have already asked this wearer. Wait for their approval.',
  link_active: 'You already follow this wearer.',
  guardian_limit:
    'This safety network is full. The wearer must remove a guardian first.',
  wearer_limit:
    'A guardian cannot follow any more wearers until they stop following one.',
  body_too_large: 'This is too long to send. Please shorten it.',
  rate_limited:
    'There have been too many attempts. Wait a while, then try again.',
  internal_error: 'Something went wrong. Please try again.',
  database_unavailable:
    'The service is unavailable at the moment. Try again shortly.',
  email_unavailable: 'The e-mail could not be sent. Try again later.',
};
