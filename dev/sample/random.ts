export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat(): number;
  /** Returns an integer in [minimum, maximum]. */
  nextInteger(minimum: number, maximum: number): number;
  /** Returns an integer near `mean`, clamped to [minimum, maximum]. */
  nextScore(mean: number, minimum: number, maximum: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  function nextFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const nextInteger: Random['nextInteger'] = (minimum, maximum) =>
    minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  return {
    nextFloat,
    nextInteger,
    nextScore: (mean, minimum, maximum) =>
      Math.min(maximum, Math.max(minimum, Math.round(mean + nextFloat() - nextFloat()))),
    nextBoolean: probability => nextFloat() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
