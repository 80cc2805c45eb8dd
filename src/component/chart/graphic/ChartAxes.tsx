import type { ReactNode } from 'react';

import type { DateFormatter } from '../../../utils/date/dateFormatter';
import type { DateRange } from '../../../utils/date/types';
import {
  type ChartLayout,
  createTimeScale,
  estimateTextWidth,
  getPlotPadding,
} from '../../../utils/insights/chartLayout';
import { listTimeTicks } from '../../../utils/insights/timeTicks';
import type { ValueTicks } from '../../../utils/insights/types';
import type { ChartRenderer } from './ChartRenderer';

const VALUE_LABEL_PADDING = 6;
const TIME_TICK_SIZE = 4;
const HIDDEN_STYLE = { stroke: 'none' };

interface AxisProps {
  renderer: ChartRenderer;
  layout: ChartLayout;
}

/** Victory's default transparent stroke would put each label into a PDF's text twice. */
function getLabelStyle({ palette, fontFamily }: ChartRenderer): Record<string, string> {
  return { fill: palette.colors.textSecondary, stroke: 'none', fontFamily };
}

export function ValueAxis({ renderer, layout, ticks }: AxisProps & { ticks: ValueTicks }): ReactNode {
  const { Axis, palette } = renderer;
  const padding = getPlotPadding(layout);
  const labelLength = Math.max(...ticks.map(tick => String(tick).length));
  const fontSize = Math.min(layout.fontSize, (padding.left - VALUE_LABEL_PADDING) / estimateTextWidth(labelLength, 1));
  return (
    <Axis
      dependentAxis
      standalone={false}
      width={layout.width}
      height={layout.height}
      padding={padding}
      domain={[ticks[0], ticks[2]]}
      tickValues={[...ticks]}
      tickFormat={ticks.map(String)}
      style={{
        axis: HIDDEN_STYLE,
        ticks: { ...HIDDEN_STYLE, size: 0 },
        grid: { stroke: palette.colors.divider, strokeWidth: 1 },
        tickLabels: { ...getLabelStyle(renderer), fontSize, padding: VALUE_LABEL_PADDING },
      }}
    />
  );
}

export function TimeAxis({
  renderer,
  layout,
  range,
  dateFormatter,
}: AxisProps & { range: DateRange; dateFormatter: DateFormatter }): ReactNode {
  const { Axis, palette } = renderer;
  const { firstDay, lastDay } = createTimeScale(range, layout);
  const ticks = listTimeTicks(range, layout, dateFormatter);
  // Given no tick values, Victory would generate numeric ones.
  if (ticks.length === 0) return null;
  return (
    <Axis
      standalone={false}
      width={layout.width}
      height={layout.height}
      padding={getPlotPadding(layout)}
      domain={[firstDay - 0.5, lastDay + 0.5]}
      tickValues={ticks.map(tick => tick.dayNumber)}
      tickFormat={ticks.map(tick => tick.label)}
      style={{
        axis: HIDDEN_STYLE,
        grid: HIDDEN_STYLE,
        ticks: { stroke: palette.colors.outline, size: TIME_TICK_SIZE },
        tickLabels: { ...getLabelStyle(renderer), fontSize: layout.fontSize, padding: 3 },
      }}
    />
  );
}
