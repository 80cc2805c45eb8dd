import { estimateTextWidth, truncateToWidth } from '../../text/textMetrics';
import type { PeriodPlot } from '../types';
import {
  BASELINE_OFFSET,
  type Canvas,
  createRoundedPath,
  type Drawing,
  type Extent,
  getExtent,
  roundCoordinate,
  type TextShape,
} from './shapes';

const MIN_BAR_WIDTH = 4;
const BAR_RADIUS = 3;
const LABEL_PADDING = 4;
const MAX_MARKER_RADIUS = 3;
const MIN_TRUNCATED_LENGTH = 8;

/** Returns the height of a bar with its markers. */
export function getPeriodPlotHeight(fontSize: number): number {
  return Math.ceil(fontSize * 1.35) + 2 * MAX_MARKER_RADIUS;
}

/** Puts `label` inside `bar`, or else in the free space beside it, which ends at `limits`. Returns null if neither fits. */
function positionLabel(
  label: string,
  bar: Extent,
  limits: Extent,
  fontSize: number,
): (Pick<TextShape, 'text' | 'textAnchor'> & { x: number; right: number }) | null {
  const width = estimateTextWidth(label, fontSize) + LABEL_PADDING;
  const inside = { x: bar.left + LABEL_PADDING, right: bar.right };
  if (width <= bar.right - bar.left) return { ...inside, text: label };
  if (width <= limits.right - bar.right) return { text: label, x: bar.right + LABEL_PADDING, right: bar.right + width };
  if (width <= bar.left - limits.left)
    return { ...inside, text: label, x: bar.left - LABEL_PADDING, textAnchor: 'end' };
  const text = truncateToWidth(label, fontSize, bar.right - bar.left - LABEL_PADDING);
  // A shorter remainder could end inside the amount, and read as another dose.
  return text.length >= MIN_TRUNCATED_LENGTH ? { ...inside, text } : null;
}

/** Draws a labelled bar for each period, from `top` down, and a diamond on its lower edge for each marker. */
export function drawPeriodPlot(id: string, { periods, markers }: PeriodPlot, canvas: Canvas, top: number): Drawing {
  const { time, fontSize } = canvas;
  const { colors } = canvas.palette;
  const height = top + getPeriodPlotHeight(fontSize);
  const barTop = top + 1;
  const barBottom = height - MAX_MARKER_RADIUS;
  const bars = periods.map(period => ({ ...getExtent(time, period, MIN_BAR_WIDTH), label: period.label }));

  const y = (barTop + barBottom) / 2 + fontSize * BASELINE_OFFSET - 0.5;
  let usedRight = time.left;
  const texts = bars.flatMap((bar, index) => {
    const label = positionLabel(
      bar.label,
      bar,
      { left: usedRight, right: bars[index + 1]?.left ?? time.right },
      fontSize,
    );
    usedRight = label?.right ?? bar.right;
    return label ? { text: label.text, x: label.x, textAnchor: label.textAnchor, y, fill: colors.text, fontSize } : [];
  });

  const positions = [...new Set(markers.map(({ dayNumber }) => Math.round(time.getX(dayNumber))))];
  const radius = roundCoordinate(
    Math.min(Math.max((time.right - time.left) / positions.length / 3, 1.5), MAX_MARKER_RADIUS),
  );
  const diamond = `m0,${-radius}l${radius},${radius}l${-radius},${radius}l${-radius},${-radius}z`;
  return {
    height,
    paths: [
      {
        id: `${id}-periods`,
        d: bars.map(bar => createRoundedPath(bar, barTop, barBottom, BAR_RADIUS)).join(''),
        fill: colors.primaryContainer,
        stroke: colors.primary,
        strokeWidth: 1,
      },
      { id: `${id}-markers`, d: positions.map(x => `M${x},${barBottom}${diamond}`).join(''), fill: colors.primary },
    ],
    texts,
  };
}
