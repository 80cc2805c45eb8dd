import { type TaskOptions, throwIfAborted } from './task';

/** Runs `operation` on one item at a time. It adds no timer, because awaiting native I/O already yields to the UI. */
export async function forEachWithProgress<Item>(
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  operation: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await operation(item);
    onProgress?.((index + 1) / items.length);
    throwIfAborted(signal);
  }
}
