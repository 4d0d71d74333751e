import { ApiError, isSessionEndError } from '@/infrastructure/api/api.errors';
import type { ApiErrorBody } from '@/infrastructure/api/api.generated';

/** Serialises an ApiError that a stub handler threw. Any other error is a fault in the test. */
export function toErrorBody(error: unknown): ApiErrorBody {
  if (!(error instanceof ApiError)) throw error;
  const { code, message, field, retryAfterSeconds } = error;
  return { code, message, field, retryAfterSeconds };
}

/** The app decides by error code, so the stub does not reproduce every status. */
export function getErrorStatus(error: unknown) {
  return isSessionEndError(error) ? 401 : 400;
}
