import { hasErrorCode, isRetryableError } from '@/infrastructure/api/api.errors';

/** Returns the error that must replace a list. Loaded rows stay through a temporary failure. */
export function findBlockingError({ error, items }: { error: Error | null; items: unknown[] }): Error | null {
  const isTemporary =
    isRetryableError(error) ||
    hasErrorCode(error, 'plugin_timeout') ||
    hasErrorCode(error, 'plugin_unreachable');
  return isTemporary && items.length > 0 ? null : error;
}
