import { ApiError, isRetryableError, isSessionEndError } from '@/infrastructure/api/api.errors';

const MAX_RETRY_DELAY_MS = 60_000;

/** Returns the delay after `failureCount` consecutive failures: 2 s, doubling up to MAX_RETRY_DELAY_MS. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * 1000, MAX_RETRY_DELAY_MS);
}

/** An ended session is not permanent: the outbox survives an expired token and is sent after the next sign-in. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isRetryableError(error) && !isSessionEndError(error);
}
