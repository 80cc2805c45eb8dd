export const FATIGUE_RATINGS: readonly number[] = [1, 2, 3, 4, 5];
