import type { ErrorCode } from './generated/schema';

/** `network` also covers a response that does not match the schema, such as a captive portal's. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

/** Returns null for an `error` that did not come from a request. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}
