import { hasValues } from '../../series/chartValues';
import { buildChartFigure, estimateCaptionHeight } from './figure';
import type { Content } from './markup';
import type { ReportContext } from './reportContext';
import { BLOCK_GAP } from './styles';

const TIME_AXIS_HEIGHT = 14;
/** How many times its minimum height a chart may grow to. */
const MAX_SCALE = 2.2;

const CHART_SLOTS = [
  { key: 'severity', sectionId: 'symptoms', minHeight: 76 },
  { key: 'fss', sectionId: 'fss', minHeight: 44 },
  { key: 'mmrc', sectionId: 'mmrc', minHeight: 44 },
  { key: 'dose', sectionId: 'dose', minHeight: 48 },
] as const;

interface ChartStack {
  minHeight: number;
  /** The figures are at most `extraHeight` taller than `minHeight` in total. */
  buildFigures(extraHeight: number): Content;
}

/** The charts of page 1 that are switched on and have values. They share the time axis of the last one. */
export function createChartStack(context: ReportContext): ChartStack {
  const slots = CHART_SLOTS.map(slot => ({ ...slot, chart: context.mainCharts[slot.key] })).filter(
    ({ sectionId, chart }) => context.isIncluded(sectionId) && hasValues(chart),
  );
  const graphicsHeight = slots.reduce((total, slot) => total + slot.minHeight, 0);
  const captionsHeight = slots.reduce(
    (total, { chart }) => total + BLOCK_GAP + estimateCaptionHeight(chart, context.page.width),
    0,
  );
  return {
    minHeight: graphicsHeight + captionsHeight + TIME_AXIS_HEIGHT,
    buildFigures: extraHeight =>
      slots.map(({ chart, minHeight }, index) => {
        const height = Math.floor(minHeight * Math.min(1 + extraHeight / graphicsHeight, MAX_SCALE));
        const isLast = index === slots.length - 1;
        return buildChartFigure(context, chart, isLast ? height + TIME_AXIS_HEIGHT : height, isLast);
      }),
  };
}
