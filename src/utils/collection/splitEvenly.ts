/** Splits `items` into the fewest groups of at most `maxSize`, whose sizes differ by at most 1. */
export function splitEvenly<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const groupCount = Math.ceil(items.length / maxSize);
  const getStartIndex = (groupIndex: number): number => Math.ceil((groupIndex * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) => items.slice(getStartIndex(index), getStartIndex(index + 1)));
}
