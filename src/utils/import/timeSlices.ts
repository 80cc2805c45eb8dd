import { reportProgress, type TaskOptions } from '../task/task';

const SLICE_DURATION_MS = 20;

export interface TimeSlicer {
  isExpired(): boolean;
  /** Reports `fraction`, yields to the UI and starts the next slice. */
  yieldSlice(fraction: number): Promise<void>;
}

/** Divides a loop by elapsed time, because the cost of a row varies a thousandfold between files. */
export function createTimeSlicer(task: TaskOptions): TimeSlicer {
  let startTime = Date.now();
  return {
    isExpired: () => Math.abs(Date.now() - startTime) >= SLICE_DURATION_MS,
    async yieldSlice(fraction) {
      await reportProgress(task, fraction);
      startTime = Date.now();
    },
  };
}

/** Like `items.map(mapItem)`, but yields to the UI whenever a slice expires. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  task: TaskOptions,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const { isExpired, yieldSlice } = createTimeSlicer(task);
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (isExpired()) await yieldSlice(results.length / items.length);
  }
  return results;
}
