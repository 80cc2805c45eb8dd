import type { TimeScale } from '../chartLayout';
import { downsampleValues } from '../points';
import type { PointPlot, SeriesPoint, Step } from '../types';
import {
  BASELINE_OFFSET,
  type Canvas,
  createRectanglePath,
  type Drawing,
  getExtent,
  type PathShape,
  roundCoordinate,
} from './shapes';
import { drawValueAxis } from './valueAxis';

const MIN_BAR_WIDTH = 1.25;
/** A bar with no neighbour is widened to this, so that a lone day stays visible. */
const MIN_ISOLATED_BAR_WIDTH = 2.5;
const MIN_DAY_WIDTH_FOR_GAPS = 5;
const MAX_BAR_WIDTH = 24;
const ZERO_MARK_HEIGHT = 3;
const LINE_BUCKET_WIDTH = 3;

type ValueScale = (value: number) => number;

/** Returns the number of days whose highest value one bar shows. */
export function countDaysPerBar({ dayWidth }: TimeScale): number {
  return Math.ceil(MIN_BAR_WIDTH / dayWidth);
}

function listBars(points: readonly SeriesPoint[], time: TimeScale): Step[] {
  const dayCount = countDaysPerBar(time);
  const bars: Step[] = [];
  let bar: Step | undefined;
  for (const { dayNumber, value } of points) {
    if (bar && dayNumber <= bar.lastDay) {
      if (value > bar.value) bar.value = value;
    } else {
      const firstDay = dayNumber - ((dayNumber - time.firstDay) % dayCount);
      bars.push((bar = { firstDay, lastDay: Math.min(firstDay + dayCount - 1, time.lastDay), value }));
    }
  }
  return bars;
}

/** A logged 0 is a mark below the baseline, which tells it from a day without an entry. */
function createBarPaths(id: string, plot: PointPlot, canvas: Canvas, getY: ValueScale): PathShape[] {
  const { time, palette, seriesColors } = canvas;
  const baseline = getY(0);
  const inset = time.dayWidth >= MIN_DAY_WIDTH_FOR_GAPS ? Math.max(0.75, (time.dayWidth - MAX_BAR_WIDTH) / 2) : 0;
  const bars = listBars(plot.points, time);
  let barPath = '';
  let zeroPath = '';
  bars.forEach((bar, index) => {
    const [previous, next] = [bars[index - 1], bars[index + 1]];
    const hasAdjacentBar =
      (previous?.lastDay === bar.firstDay - 1 && previous.value > 0) ||
      (next?.firstDay === bar.lastDay + 1 && next.value > 0);
    const { left, right } = getExtent(time, bar, hasAdjacentBar ? MIN_BAR_WIDTH : MIN_ISOLATED_BAR_WIDTH);
    const extent = { left: roundCoordinate(left + inset), right: roundCoordinate(right - inset) };
    if (bar.value > 0) barPath += createRectanglePath(extent, getY(bar.value), baseline);
    else zeroPath += createRectanglePath(extent, baseline + 1, baseline + ZERO_MARK_HEIGHT);
  });
  return [
    { id: `${id}-bars`, d: barPath, fill: seriesColors[plot.color], fillOpacity: 0.85 },
    { id: `${id}-zeros`, d: zeroPath, fill: palette.colors.outline },
  ];
}

function createLinePaths(id: string, plot: PointPlot, { time, seriesColors }: Canvas, getY: ValueScale): PathShape[] {
  const positions = downsampleValues(plot.points, point =>
    Math.floor(time.getX(point.dayNumber) / LINE_BUCKET_WIDTH),
  ).map(({ dayNumber, value }) => `${roundCoordinate(time.getX(dayNumber))},${getY(value)}`);
  const spacing = (time.right - time.left) / positions.length;
  const radius = roundCoordinate(Math.min(Math.max(spacing / 4, 1), 3));
  const marker = `m${-radius},0a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0z`;
  const color = seriesColors[plot.color];
  const strokeWidth = Math.min(radius, 1.4);
  return [
    {
      id: `${id}-line`,
      d: `M${positions.join('L')}`,
      fill: 'none',
      stroke: color,
      strokeWidth,
      strokeLinejoin: 'round',
    },
    { id: `${id}-markers`, d: positions.map(position => `M${position}${marker}`).join(''), fill: color },
  ];
}

/** The size of the paths depends on the canvas's width, not on the length of its range. */
export function drawPointPlot(id: string, plot: PointPlot, canvas: Canvas, height: number): Drawing {
  // The upper label is centred on `top`, and its line box extends one font size above its baseline.
  const top = Math.floor(canvas.fontSize * (1 - BASELINE_OFFSET));
  const { getY, paths, texts } = drawValueAxis(canvas, plot.bounds, top, height);
  const createPaths = plot.kind === 'bars' ? createBarPaths : createLinePaths;
  return { height, paths: [...paths, ...createPaths(id, plot, canvas, getY)], texts };
}
