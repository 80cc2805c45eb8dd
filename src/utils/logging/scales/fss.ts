export const FSS_ITEM_COUNT = 9;
export const MAX_FSS_RATING = 7;

const REFERENCE_MEAN = 4;

export function getFssTotal(items: readonly number[]): number {
  return items.reduce((total, item) => total + item, 0);
}

/** Returns `total` ÷ 9, rounded to two decimals. */
export function getFssMean(total: number): number {
  return Math.round((total * 100) / FSS_ITEM_COUNT) / 100;
}

/** Returns the mean for `total` with exactly two decimals: `4.00` for 36. */
export function formatFssMean(total: number): string {
  return getFssMean(total).toFixed(2);
}

/** Returns whether the mean for `total` is at or above the reference value of published studies. */
export function isAtFssReference(total: number): boolean {
  return total >= REFERENCE_MEAN * FSS_ITEM_COUNT;
}
