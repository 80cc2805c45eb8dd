import type { ValueBounds } from './types';

const STEP_MULTIPLIERS = [1, 2, 3, 4, 5];

/** Returns two different round values that enclose [`minValue`, `maxValue`]. Both must be finite. */
export function getValueBounds(minValue: number, maxValue: number): ValueBounds {
  // An axis spans at least a tenth of `maxValue`, so that a small change does not fill the chart.
  const minStep = Math.max(maxValue - minValue, maxValue / 10) / 2 || 1;
  for (let exponent = Math.floor(Math.log10(minStep)); ; exponent++) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = multiplier * 10 ** exponent;
      const getBound = (index: number): number =>
        Number(((Math.floor(minValue / step) + index) * step).toPrecision(12));
      if (step >= minStep && getBound(2) >= maxValue) return [getBound(0), getBound(2)];
    }
  }
}
