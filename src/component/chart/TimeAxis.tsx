import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { Text, TSpan } from 'react-native-svg';

import { getTimeAxisHeight, listLabelledTicks } from '../../utils/insights/drawing/backdrop';
import type { Canvas } from '../../utils/insights/drawing/shapes';
import type { TimeTick } from '../../utils/insights/timeTicks';
import { VictoryAxis } from '../../utils/libraries/victory';
import { FONT_FAMILIES } from '../../utils/tokens/metrics';
import { DrawingSurface } from './DrawingSurface';

const HIDDEN_STYLE = { stroke: 'none' };

/** Replaces Victory's groups and its axis line, each of which would be a native view. */
function Children({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** Victory supplies `x` and `text`. */
function TickLabel({ x, text }: { x?: number; text?: string }): ReactNode {
  return <TSpan x={x}>{text}</TSpan>;
}

interface TimeAxisProps {
  canvas: Canvas;
  ticks: readonly TimeTick[];
}

export const TimeAxis = memo(function TimeAxis({ canvas, ticks }: TimeAxisProps): ReactNode {
  const { width, fontSize, time } = canvas;
  const height = getTimeAxisHeight(fontSize);
  const labelledTicks = listLabelledTicks(ticks, canvas);
  // Given no tick values, Victory would generate numeric ones.
  if (labelledTicks.length === 0) return null;
  return (
    <DrawingSurface aria-hidden width={width} height={height}>
      <Text
        y={fontSize * 1.1}
        textAnchor="middle"
        fill={canvas.palette.colors.textSecondary}
        fontFamily={FONT_FAMILIES.regular}
        fontSize={fontSize}
      >
        <VictoryAxis
          standalone={false}
          width={width}
          height={height}
          padding={{ left: time.left, right: width - time.right }}
          domain={[time.firstDay - 0.5, time.lastDay + 0.5]}
          tickValues={labelledTicks.map(tick => tick.position)}
          tickFormat={labelledTicks.map(tick => tick.label)}
          groupComponent={<Children />}
          axisComponent={<Children />}
          tickLabelComponent={<TickLabel />}
          style={{ grid: HIDDEN_STYLE, ticks: HIDDEN_STYLE }}
        />
      </Text>
    </DrawingSurface>
  );
});
