import type { ReactNode } from 'react';

import type { DateFormatter } from '../../../utils/date/dateFormatter';
import { positionAnnotations } from '../../../utils/insights/annotationLayout';
import {
  type ChartLayout,
  createTimeScale,
  createValueScale,
  getPlotPadding,
} from '../../../utils/insights/chartLayout';
import { isStepChart } from '../../../utils/insights/chartValues';
import { createSeriesPaths } from '../../../utils/insights/seriesPaths';
import type { ChartDefinition } from '../../../utils/insights/types';
import { TimeAxis, ValueAxis } from './ChartAxes';
import type { ChartRenderer } from './ChartRenderer';
import { SeriesGraphic } from './SeriesGraphic';

interface ChartGraphicProps {
  renderer: ChartRenderer;
  chart: ChartDefinition;
  layout: ChartLayout;
  dateFormatter: DateFormatter;
}

function Annotations({ renderer, chart, layout }: Omit<ChartGraphicProps, 'dateFormatter'>): ReactNode {
  const { Path, Text, palette, fontFamily } = renderer;
  const time = createTimeScale(chart.range, layout);
  const { top, bottom } = getPlotPadding(layout);
  const rules = chart.annotations.map(
    ({ dayNumber }) => `M${time.getX(dayNumber - 0.5)},${top}V${layout.height - bottom}`,
  );
  return (
    <>
      <Path d={rules.join('')} fill="none" stroke={palette.colors.outline} strokeWidth={0.75} />
      {positionAnnotations(chart.annotations, time, layout).map(({ dayNumber, text, x, y }) => (
        <Text key={dayNumber} x={x} y={y} fill={palette.colors.text} fontFamily={fontFamily} fontSize={layout.fontSize}>
          {text}
        </Text>
      ))}
    </>
  );
}

/** The content of a chart's `svg` element. */
export function ChartGraphic({ renderer, chart, layout, dateFormatter }: ChartGraphicProps): ReactNode {
  const { range, valueTicks } = chart;
  const scales = { time: createTimeScale(range, layout), getY: createValueScale(valueTicks, layout) };
  // The first line has the most compact marker. Drawn last, it leaves the corners of an equal point visible.
  const orderedSeries = isStepChart(chart) ? chart.series : [...chart.series].reverse();
  return (
    <>
      <ValueAxis renderer={renderer} layout={layout} ticks={valueTicks} />
      {layout.hasTimeAxis && (
        <TimeAxis renderer={renderer} layout={layout} range={range} dateFormatter={dateFormatter} />
      )}
      {orderedSeries.map(series => (
        <SeriesGraphic
          key={series.id}
          renderer={renderer}
          seriesId={series.id}
          style={series.style}
          paths={createSeriesPaths(series, scales)}
        />
      ))}
      {chart.annotations.length > 0 && <Annotations renderer={renderer} chart={chart} layout={layout} />}
    </>
  );
}
