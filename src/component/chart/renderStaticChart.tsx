import { Fragment, type ReactNode } from 'react';
// The default server entry needs MessageChannel, which Hermes lacks.
import { renderToStaticMarkup } from 'react-dom/server.edge';
import { VictoryAxis } from 'victory-axis';

import type { DateFormatter } from '../../utils/date/dateFormatter';
import { type ChartLayout, createTimeScale, getPlotPadding } from '../../utils/insights/chartLayout';
import { hasValues } from '../../utils/insights/chartValues';
import { describeOmittedOrgans, type OrganTimeline } from '../../utils/insights/organTimeline';
import type { ChartDefinition, RenderedChart } from '../../utils/insights/types';
import { ORGAN_FILTER_NAMES } from '../../utils/logging/entry/organs';
import { LIGHT_CHART_COLORS } from '../../utils/tokens/chartColors';
import { LIGHT_PALETTE } from '../../utils/tokens/colors';
import { TimeAxis } from './graphic/ChartAxes';
import { ChartGraphic } from './graphic/ChartGraphic';
import type { ChartRenderer } from './graphic/ChartRenderer';
import { SeriesSwatch, SWATCH_SIZE } from './graphic/SeriesGraphic';
import { TIMELINE_LEGEND, TimelineRowGraphic, TimelineSwatch } from './graphic/TimelineGraphic';

const FONT_SIZE = 11;
const TIMELINE_ROW_HEIGHT = 18;
const TIMELINE_CELL_HEIGHT = 15;
const TIMELINE_LABEL_WIDTH = 104;

const renderer: ChartRenderer = {
  Axis: VictoryAxis,
  Path: ({ testID, ...props }) => <path {...props} />,
  Text: props => <text {...props} />,
  palette: LIGHT_PALETTE,
  seriesColors: LIGHT_CHART_COLORS,
  // In greyscale, small filled shapes alone are hard to tell apart.
  hollowMarkers: ['square', 'diamond', 'inverted-triangle'],
  fontFamily: 'inherit',
};

interface RenderOptions extends Omit<ChartLayout, 'fontSize'> {
  dateFormatter: DateFormatter;
}

function renderSvg(width: number, height: number, content: ReactNode): string {
  return renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" width={width} height={height} viewBox={`0 0 ${width} ${height}`}>
      {content}
    </svg>,
  );
}

function renderLegendItem(label: string, swatch: ReactNode): RenderedChart['legend'][number] {
  return { label, svg: renderSvg(SWATCH_SIZE, SWATCH_SIZE, swatch) };
}

export function renderChart(chart: ChartDefinition, { dateFormatter, ...size }: RenderOptions): RenderedChart {
  const title = chart.fullTitle;
  if (!hasValues(chart)) return { title, svg: null, note: chart.emptyMessage, legend: [] };
  const layout = { ...size, fontSize: FONT_SIZE };
  const graphic = <ChartGraphic renderer={renderer} chart={chart} layout={layout} dateFormatter={dateFormatter} />;
  return {
    title,
    svg: renderSvg(size.width, size.height, graphic),
    note: chart.note,
    legend: chart.series.flatMap(({ label, style }) =>
      label === null ? [] : renderLegendItem(label, <SeriesSwatch renderer={renderer} style={style} />),
    ),
  };
}

/** The height is TIMELINE_ROW_HEIGHT for each row and once more for the time axis. */
export function renderOrganTimeline(
  timeline: OrganTimeline,
  { width, dateFormatter }: Pick<RenderOptions, 'width' | 'dateFormatter'>,
): RenderedChart {
  const { range, unit, rows } = timeline;
  const title = `Whole-body timeline, highest severity each ${unit} (0–10)`;
  const note = describeOmittedOrgans(timeline);
  if (rows.length === 0) return { title, svg: null, note, legend: [] };

  const rowsHeight = rows.length * TIMELINE_ROW_HEIGHT;
  const stripLayout = { width: width - TIMELINE_LABEL_WIDTH, fontSize: FONT_SIZE, hasTimeAxis: true };
  const axisLayout = { ...stripLayout, height: rowsHeight - 3 + getPlotPadding(stripLayout).bottom };
  const graphic = (
    <g transform={`translate(${TIMELINE_LABEL_WIDTH} 0.5)`}>
      {rows.map(({ organ, cells }, index) => (
        <Fragment key={organ}>
          <text x={-TIMELINE_LABEL_WIDTH} y={index * TIMELINE_ROW_HEIGHT + FONT_SIZE} fontSize={FONT_SIZE}>
            {ORGAN_FILTER_NAMES[organ]}
          </text>
          <TimelineRowGraphic
            renderer={renderer}
            cells={cells}
            time={createTimeScale(range, stripLayout)}
            top={index * TIMELINE_ROW_HEIGHT}
            height={TIMELINE_CELL_HEIGHT}
            fontSize={FONT_SIZE - 1}
          />
        </Fragment>
      ))}
      <TimeAxis renderer={renderer} layout={axisLayout} range={range} dateFormatter={dateFormatter} />
    </g>
  );
  return {
    title,
    svg: renderSvg(width, rowsHeight + TIMELINE_ROW_HEIGHT, graphic),
    note,
    legend: TIMELINE_LEGEND.map(({ label, severity }) =>
      renderLegendItem(label, <TimelineSwatch renderer={renderer} severity={severity} />),
    ),
  };
}
