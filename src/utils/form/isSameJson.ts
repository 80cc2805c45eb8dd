/** Compares two form values. Objects must list their keys in the same order, as a value and its edited copy do. */
export function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
