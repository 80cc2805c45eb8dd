import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const WIDTH = 76;
const HEIGHT = 36;
const MARKER_RADIUS = 3.5;

/** The vertical axis spans at least this fraction of the highest value, so that a tiny change does not look steep. */
const MIN_SPAN_FRACTION = 0.2;

function createScale(values: number[], minSpan: number, size: number): (value: number) => number {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(maximum - minimum, minSpan) || 1;
  return value => size / 2 + ((value - (minimum + maximum) / 2) / span) * (size - 2 * MARKER_RADIUS);
}

/** A line without axes, with a marker on the first of `points`. The text beside it must give the values. */
export function Sparkline({ points }: { points: readonly { x: number; y: number }[] }): ReactNode {
  const color = useTheme().colors.primary;
  const yValues = points.map(point => point.y);
  const scaleX = createScale(
    points.map(point => point.x),
    0,
    WIDTH,
  );
  const scaleY = createScale(yValues, Math.max(...yValues) * MIN_SPAN_FRACTION, HEIGHT);
  const positions = points.map(({ x, y }) => [scaleX(x).toFixed(1), (HEIGHT - scaleY(y)).toFixed(1)]);
  const [markerX, markerY] = positions[0] ?? [];
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={`M${positions.join('L')}`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={markerX} cy={markerY} r={MARKER_RADIUS} fill={color} />
    </Svg>
  );
}
