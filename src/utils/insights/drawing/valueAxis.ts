import { estimateTextWidth } from '../../text/textMetrics';
import type { ValueBounds } from '../types';
import { BASELINE_OFFSET, type Canvas, type Drawing, roundCoordinate } from './shapes';

const LABEL_PADDING = 4;

export interface ValueAxis extends Pick<Drawing, 'paths' | 'texts'> {
  getY(value: number): number;
}

/** Returns the baseline and the labels of `bounds`, which lie at `bottom` and `top`. */
export function drawValueAxis(
  { time, fontSize, palette: { colors } }: Canvas,
  bounds: ValueBounds,
  top: number,
  bottom: number,
): ValueAxis {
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
