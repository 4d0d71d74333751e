import { SECOND_MS } from '../common/clock.js';
import { STATUS_BY_ERROR_CODE, type ApiErrorBody, type ErrorCode } from './errors.schemas.js';

/** A refusal that reaches the client: as an HTTP response, an acknowledgement or a handshake error. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ApiErrorBody, 'field' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return new ApiError('rate_limited', `rate limit exceeded: retry after ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
