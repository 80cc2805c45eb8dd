import type { ValueTicks } from './types';

const STEP_MULTIPLIERS = [1, 2, 3, 4, 5];

/** Returns three evenly spaced round values that enclose [`minValue`, `maxValue`]. Both must be finite. */
export function getValueTicks(minValue: number, maxValue: number): ValueTicks {
  // An axis spans at least a tenth of `maxValue`, so that a small change does not fill the chart.
  const minStep = Math.max(maxValue - minValue, maxValue / 10) / 2 || 1;
  for (let exponent = Math.floor(Math.log10(minStep)); ; exponent++) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = multiplier * 10 ** exponent;
      const getTick = (index: number): number => Number(((Math.floor(minValue / step) + index) * step).toPrecision(12));
      if (step >= minStep && getTick(2) >= maxValue) return [getTick(0), getTick(1), getTick(2)];
    }
  }
}
