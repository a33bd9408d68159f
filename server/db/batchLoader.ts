import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;
const BUSY_DELAY_MS = 20;

/**
 * Merges concurrent reads into one call of `loadBatch`, so that thousands of reconnecting clients
 * do not exhaust the pool. A read starts at once unless a batch is running, and otherwise within
 * `BUSY_DELAY_MS`. `loadBatch` returns one value for each key, in order. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
) {
  let runningCount = 0;

  function runBatch(keys: readonly Key[]) {
    runningCount += 1;
    return loadBatch(keys).finally(() => (runningCount -= 1));
  }

  function scheduleBatch(dispatch: () => void) {
    if (runningCount === 0) setImmediate(dispatch);
    else setTimeout(dispatch, BUSY_DELAY_MS);
  }

  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: scheduleBatch,
  });
  return (key: Key) => loader.load(key);
}
