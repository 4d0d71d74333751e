import DataLoader from 'dataloader';

/**
 * Returns a loader whose calls in one event loop iteration share one call of `loadBatch`. Batches grow with
 * the load, so thousands of reconnecting clients cause few queries. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: DataLoader.BatchLoadFn<Key, Value>,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) });
}
