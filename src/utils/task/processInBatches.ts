import { reportProgress, type TaskOptions } from './task';

const BATCH_SIZE = 1000;

/** Calls `processBatch` for consecutive slices of `items`, with progress and a cancellation point after each. */
export async function processInBatches<Item>(
  items: readonly Item[],
  task: TaskOptions,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress(task, (offset + batch.length) / items.length);
  }
}
