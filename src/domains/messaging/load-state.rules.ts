export interface LoadState {
  status: 'loading' | 'ready' | 'error';
  error: Error | null;
}

/** Data from the cache is ready, even when refreshing it failed. */
export function getLoadState(hasData: boolean, error: Error | null): LoadState {
  if (hasData) return { status: 'ready', error: null };
  return { status: error ? 'error' : 'loading', error };
}
