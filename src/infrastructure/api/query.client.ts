import { QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './api.errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  // With the default network mode an offline request is paused, so its screen would load forever.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // Mutation variables can hold passwords, so they are dropped as soon as no screen observes them.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
