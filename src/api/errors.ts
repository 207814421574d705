import type { ErrorCode, Problem } from './types';

/** The API answered with problem JSON. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(readonly problem: Problem) {
    super(`API error ${problem.status} ${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
  }
}

/** `unexpected_response` is a reply from something other than the API, such as a Wi-Fi portal. */
export type ConnectionFailure = 'unreachable' | 'timeout' | 'unexpected_response';

/** No reply from the API arrived. The server may or may not have applied the request. */
export class ConnectionError extends Error {
  constructor(
    readonly failure: ConnectionFailure,
    options?: ErrorOptions,
  ) {
    super(`API request failed: ${failure}`, options);
    this.name = 'ConnectionError';
  }
}

/** The phone could not store an action, so it was not saved anywhere. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Writing to device storage failed', { cause });
    this.name = 'StorageError';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** True if the API refused the request itself, so that repeating it unchanged would be refused too. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}
