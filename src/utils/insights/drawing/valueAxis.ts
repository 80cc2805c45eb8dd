import { estimateTextWidth } from '../../text/textMetrics';
import type { ValueBounds } from '../types';
import { BASELINE_OFFSET, type Canvas, type Drawing, roundCoordinate } from './shapes';

const LABEL_PADDING = 4;

/** Holds the lower half of the lowest label, in multiples of the font size. */
const BOTTOM_PADDING = 0.6;

export interface ValueAxis extends Pick<Drawing, 'paths' | 'texts'> {
  getY(value: number): number;
}

/** Returns the baseline and the labels of `bounds`, for a plot whose maximum lies at `top`. */
export function drawValueAxis(
  { time, fontSize, palette: { colors } }: Canvas,
  bounds: ValueBounds,
  top: number,
  height: number,
): ValueAxis {
  const bottom = height - Math.ceil(fontSize * BOTTOM_PADDING);
  const [minValue, maxValue] = bounds;
  const unitHeight = (bottom - top) / (maxValue - minValue);
  const getY = (value: number): number => roundCoordinate(bottom - (value - minValue) * unitHeight);
  const x = time.left - LABEL_PADDING;
  const fittedSize = Math.min(fontSize, ...bounds.map(bound => x / estimateTextWidth(String(bound), 1)));
  return {
    getY,
    paths: [
      {
        id: 'baseline',
        d: `M${time.left},${bottom}H${time.right}`,
        fill: 'none',
        stroke: colors.outline,
        strokeWidth: 0.5,
      },
    ],
    texts: bounds.map(bound => ({
      text: String(bound),
      x,
      y: getY(bound) + fittedSize * BASELINE_OFFSET,
      fill: colors.textSecondary,
      fontSize: fittedSize,
      textAnchor: 'end',
    })),
  };
}
