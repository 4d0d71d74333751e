import type { ApiErrorBody, ErrorCode } from './api.generated';

const RETRYABLE_CODES: readonly ErrorCode[] = ['rate_limited', 'internal_error', 'service_unavailable'];
const SESSION_END_CODES: readonly ErrorCode[] = ['token_invalid', 'token_expired', 'account_deactivated'];

/** The server received the request or socket event and rejected it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(body: ApiErrorBody) {
    super(body.message);
    this.code = body.code;
    this.field = body.field;
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

/** No response from the server arrived, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function isApiErrorBody(value: unknown): value is ApiErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    'message' in value
  );
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && RETRYABLE_CODES.includes(error.code));
}

/** Returns whether `error` means that the server no longer accepts the access token. */
export function isSessionEndError(error: unknown): boolean {
  return error instanceof ApiError && SESSION_END_CODES.includes(error.code);
}
