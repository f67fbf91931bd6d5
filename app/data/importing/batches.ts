const BATCH_SIZE = 1500;

export type ProgressListener = (fraction: number) => void;

/** Lets touches and rendering run; an awaited promise alone would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that processes lists in batches and reports progress out of `totalCount`. */
export function createBatchRunner(totalCount: number, onProgress: ProgressListener) {
  let processedCount = 0;
  return async <Item>(items: readonly Item[], processBatch: (batch: Item[]) => Promise<void>) => {
    for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
      const batch = items.slice(offset, offset + BATCH_SIZE);
      await processBatch(batch);
      processedCount += batch.length;
      onProgress(processedCount / totalCount);
      await yieldToEventLoop();
    }
  };
}
