import type { ErrorMessages } from '@/api/error-messages';

const codes: ErrorMessages = {
  forbidden: 'Not permitted',
  internal: 'Something went wrong on the server. Try again.',
  malformed_request: 'The server could not read this. Update the app and try again.',
  not_found: 'This record no longer exists.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  too_large: 'This is too large to send.',
  unauthenticated: 'You have been signed out. Sign in again.',
  unavailable: 'The server is unavailable right now. Try again in a moment.',
  validation_failed: 'Some details were not accepted. Check them and try again.',
};

export const errors = {
  codes,
  offline: 'You are offline. This needs a connection.',
  connection: {
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    timeout: 'The server is taking too long. Try again.',
    unexpected_response: 'This network is not reaching the server. If it is Wi-Fi, it may need you to sign in.',
  },
  invalidField: 'This value was not accepted',
  unknown: 'Something went wrong. Try again.',
  storage: 'Could not save on this phone. Free up some storage and try again.',
};
