import { hasValues } from '../../insights/chartValues';
import { buildFigure, estimateCaptionHeight, renderReportChart } from './figure';
import type { Content } from './markup';
import type { ReportContext } from './reportContext';
import { BLOCK_GAP } from './styles';

const TIME_AXIS_HEIGHT = 15;
/** How many times its minimum height a chart may grow to. */
const MAX_SCALE = 2;

const CHART_SLOTS = [
  { key: 'severity', sectionId: 'symptoms', minHeight: 88 },
  { key: 'fss', sectionId: 'fss', minHeight: 42 },
  { key: 'mmrc', sectionId: 'mmrc', minHeight: 42 },
  { key: 'dose', sectionId: 'dose', minHeight: 50 },
] as const;

interface ChartStack {
  minHeight: number;
  /** The figures are at most `availableHeight` tall, unless that is less than `minHeight`. */
  buildFigures(availableHeight: number): Content;
}

/** The charts of page 1 that are switched on and have values. They share the time axis of the last one. */
export function createChartStack(context: ReportContext): ChartStack {
  const slots = CHART_SLOTS.map(slot => ({ ...slot, chart: context.mainCharts[slot.key] })).filter(
    ({ sectionId, chart }) => context.isIncluded(sectionId) && hasValues(chart),
  );
  const minGraphicsHeight = slots.reduce((total, slot) => total + slot.minHeight, 0);
  // A chart's note is known only once it is rendered, so each is rendered once for measuring.
  const fixedHeight = slots.reduce(
    (total, { chart, minHeight }) =>
      total +
      BLOCK_GAP +
      estimateCaptionHeight(renderReportChart(context, chart, minHeight, false), context.page.width),
    TIME_AXIS_HEIGHT,
  );
  return {
    minHeight: fixedHeight + minGraphicsHeight,
    buildFigures: availableHeight => {
      const scale = Math.min(Math.max(1, (availableHeight - fixedHeight) / minGraphicsHeight), MAX_SCALE);
      return slots.map(({ chart, minHeight }, index) => {
        const hasTimeAxis = index === slots.length - 1;
        const height = Math.floor(minHeight * scale) + (hasTimeAxis ? TIME_AXIS_HEIGHT : 0);
        return buildFigure(renderReportChart(context, chart, height, hasTimeAxis));
      });
    },
  };
}
