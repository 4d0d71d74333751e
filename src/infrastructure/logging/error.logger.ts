import { isSessionEndError, NetworkError } from '@/infrastructure/api/api.errors';

/**
 * Logs the failure of work that no screen waits for. A lost connection and an ended session are
 * expected states that the interface already shows, so they are not logged.
 */
export function logBackgroundError(error: unknown): void {
  if (error instanceof NetworkError || isSessionEndError(error)) return;
  console.warn(error);
}
