import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '@/infrastructure/api/api.errors';

const SECONDS_PER_MINUTE = 60;

/** Returns translated text for any thrown value. It never shows a code or a developer's message. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return getRateLimitMessage(t, error.retryAfterSeconds);
  }
  // A newer server can send a code that this version does not know.
  return t([`errors.${error.code}`, 'errors.unexpected']);
}

function getRateLimitMessage(t: TFunction, retryAfterSeconds: number): string {
  return retryAfterSeconds < SECONDS_PER_MINUTE
    ? t('errors.retryInSeconds', { count: retryAfterSeconds })
    : t('errors.retryInMinutes', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
}
