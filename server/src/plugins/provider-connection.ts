import { once } from 'node:events';
import { SECOND_MS } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import type { Credentials, PluginAddress } from './plugins.schemas.js';

/** Shorter than the app's request timeout, so that the member learns which server is slow. */
const PROVIDER_TIMEOUT_MS = 12 * SECOND_MS;

/** What a provider needs for one operation. */
export interface ProviderConnection {
  address: PluginAddress;
  /** Null in an admin's connection test. */
  credentials: Credentials | null;
  /** Aborts when the operation ends, for any reason. The provider then closes its sockets. */
  signal: AbortSignal;
}

/** Runs an operation that a request waits for. */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const rejectOnTimeout = async (): Promise<never> => {
    await once(AbortSignal.timeout(PROVIDER_TIMEOUT_MS), 'abort', { signal });
    throw new ApiError('plugin_timeout', `provider did not answer within ${PROVIDER_TIMEOUT_MS} ms`);
  };
  try {
    return await Promise.race([operation(signal), rejectOnTimeout()]);
  } finally {
    controller.abort();
  }
}
