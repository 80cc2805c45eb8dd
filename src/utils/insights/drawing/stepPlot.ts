import { BOLD_WIDTH_FACTOR, estimateTextWidth } from '../../text/textMetrics';
import type { TimeScale } from '../chartLayout';
import { downsampleValues, splitSegments } from '../points';
import type { Step, StepPlot } from '../types';
import { drawPeriodPlot, getPeriodPlotHeight } from './periodPlot';
import { type Canvas, type Drawing, type Extent, getExtent, roundCoordinate, type TextShape } from './shapes';
import { drawValueAxis, type ValueAxis } from './valueAxis';

const LABEL_GAP = 3;
const MAX_LABEL_CANDIDATE_COUNT = 30;

/** Returns the outline of `steps` and the area below it. Both break where a day has no step. */
function createStepPaths(steps: readonly Step[], time: TimeScale, { getY }: ValueAxis): { line: string; area: string } {
  const getLeft = (dayNumber: number): number => roundCoordinate(time.getX(dayNumber - 0.5));
  const paths = { line: '', area: '' };
  for (const segment of splitSegments(steps, (previous, next) => next.firstDay !== previous.lastDay + 1)) {
    const keptSteps = downsampleValues(segment, step => Math.floor(time.getX(step.firstDay)));
    const vertices = keptSteps.map(({ firstDay, lastDay, value }, index) => {
      const y = getY(value);
      return `${getLeft(firstDay)},${y}L${getLeft(keptSteps[index + 1]?.firstDay ?? lastDay + 1)},${y}`;
    });
    const line = `M${vertices.join('L')}`;
    paths.line += line;
    paths.area += `${line}V${getY(0)}H${getLeft(segment[0].firstDay)}z`;
  }
  return paths;
}

/** Labels the highest step, the last one and then the longest, wherever the text crosses neither a step nor a label. */
function positionLabels(labels: StepPlot['labels'], canvas: Canvas, { getY }: ValueAxis): TextShape[] {
  const { time, fontSize, width: canvasWidth } = canvas;
  const maxValue = labels.reduce((maximum, { value }) => Math.max(maximum, value), 0);
  const steps = labels.map((step, index) => {
    const { left, right } = getExtent(time, step);
    const rank = step.value === maxValue ? 2 : Number(index === labels.length - 1);
    return { left, right, y: getY(step.value), text: step.label, priority: rank * canvasWidth + right - left };
  });
  const candidates = [...steps]
    .sort((left, right) => right.priority - left.priority)
    .slice(0, MAX_LABEL_CANDIDATE_COUNT);
  const positionedLabels: (Extent & { y: number; text: string })[] = [];
  for (const { left: stepLeft, right: stepRight, y, text, priority } of candidates) {
    const width = estimateTextWidth(text, fontSize * BOLD_WIDTH_FACTOR);
    // A label that is much wider than its step could be read as that of a neighbour.
    if (priority < width / 2) continue;
    const isFree = (left: number): boolean =>
      !steps.some(other => other.y < y - LABEL_GAP && other.left < left + width && other.right > left) &&
      !positionedLabels.some(
        other =>
          Math.abs(other.y - y) < fontSize && other.left < left + width + LABEL_GAP && other.right > left - LABEL_GAP,
      );
    const left = [(stepLeft + stepRight - width) / 2, stepLeft + 1, stepRight - width - 1]
      .map(position => Math.min(Math.max(position, time.left), canvasWidth - width))
      .find(isFree);
    if (left !== undefined) positionedLabels.push({ left, right: left + width, y, text });
  }
  return positionedLabels
    .sort((left, right) => left.left - right.left)
    .map(({ left, right, y, text }) => ({
      text,
      isBold: true,
      x: roundCoordinate((left + right) / 2),
      y: y - LABEL_GAP - 1,
      fill: canvas.seriesColors.magenta,
      fontSize,
      textAnchor: 'middle',
    }));
}

export function drawStepPlot({ bounds, steps, labels, drugSpans }: StepPlot, canvas: Canvas, height: number): Drawing {
  const { time, fontSize, palette } = canvas;
  const plotHeight = height - (drugSpans.length > 0 ? getPeriodPlotHeight(fontSize) : 0);
  const axis = drawValueAxis(canvas, bounds, Math.ceil(fontSize) + LABEL_GAP, plotHeight);
  const drugs = drawPeriodPlot('drug', { kind: 'periods', periods: drugSpans, markers: [] }, canvas, plotHeight);
  const color = canvas.seriesColors.magenta;
  const { line, area } = createStepPaths(steps.dose, time, axis);
  const linePaint = { fill: 'none', stroke: color, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return {
    height,
    paths: [
      ...axis.paths,
      // The area's outline keeps a course visible that is narrower than a pixel.
      { id: 'dose-area', d: area, fill: color, fillOpacity: 0.14, stroke: color, strokeWidth: 0.5 },
      { id: 'dose-line', d: line, ...linePaint },
      {
        id: 'unconfirmed-dose-line',
        d: createStepPaths(steps['unconfirmed-dose'], time, axis).line,
        ...linePaint,
        strokeDasharray: '1.5,3',
      },
      {
        id: 'planned-dose-line',
        d: createStepPaths(steps['planned-dose'], time, axis).line,
        ...linePaint,
        stroke: palette.colors.text,
        strokeWidth: 1.2,
        strokeDasharray: '5,4',
      },
      ...drugs.paths,
    ],
    texts: [...axis.texts, ...positionLabels(labels, canvas, axis), ...drugs.texts],
  };
}
