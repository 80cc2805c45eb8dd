import { area, curveStepAfter, line } from 'd3-shape';

import type { TimeScale } from './chartLayout';
import { createMarkerPath, type Position } from './markerPaths';
import { downsampleSegment, listPeaks, splitSegments } from './points';
import type { ChartSeries, MarkerShape, SeriesPoint } from './types';

const LINE_BUCKET_WIDTH = 2.5;
const STEP_BUCKET_WIDTH = 1;

/** A series with more points per pixel than this is dense: markers on all of them would hide its line. */
const MAX_MARKERS_PER_PIXEL = 0.45;
const DENSE_MARKER_SPACING = 32;

export interface PlotScales {
  time: TimeScale;
  getY(value: number): number;
}

export interface SeriesPaths {
  line: string;
  lineWidth: number;
  markers?: string;
  area?: string;
}

const createLine = line().digits(2);
const createStepLine = line().curve(curveStepAfter).digits(2);

/** Returns the peak of each stretch of DENSE_MARKER_SPACING, and the peak of each segment too short to be seen. */
function selectDenseMarkers(segments: ChartSeries['segments'], { dayWidth }: TimeScale): SeriesPoint[] {
  const shortSegments = segments.filter(
    segment => ((segment.at(-1)?.dayNumber ?? 0) - (segment[0]?.dayNumber ?? 0)) * dayWidth < 1,
  );
  return [
    ...new Set(
      [segments.flat(), ...shortSegments].flatMap(points => listPeaks(points, DENSE_MARKER_SPACING / dayWidth)),
    ),
  ];
}

function createLinePaths({ segments }: ChartSeries, shape: MarkerShape, { time, getY }: PlotScales): SeriesPaths {
  const getPosition = ({ dayNumber, value }: SeriesPoint): Position => [time.getX(dayNumber), getY(value)];
  const points = segments.flat();
  const plotWidth = (time.lastDay - time.firstDay + 1) * time.dayWidth;
  const isDense = points.length > plotWidth * MAX_MARKERS_PER_PIXEL;
  const bucketDayCount = isDense ? Math.floor(LINE_BUCKET_WIDTH / time.dayWidth) : 1;
  const markedPoints = isDense ? selectDenseMarkers(segments, time) : points;
  return {
    line: segments.map(segment => createLine(downsampleSegment(segment, bucketDayCount).map(getPosition))).join(''),
    lineWidth: isDense ? 1 : 1.4,
    markers: createMarkerPath(shape, points.length > plotWidth / 8 ? 2.4 : 3.2, markedPoints.map(getPosition)),
  };
}

/** Returns the start of each day on which the value changes, followed by the end of the last day. */
function listStepPositions(segment: SeriesPoint[], { time, getY }: PlotScales): Position[] {
  const changes = segment.filter((point, index) => point.value !== segment[index - 1]?.value);
  const endPoints = segment.slice(-1).map(({ dayNumber, value }) => ({ dayNumber: dayNumber + 1, value }));
  // A step holds its value until the next one, so each bucket is downsampled with its own first and last change.
  const getBucketIndex = (point: SeriesPoint): number => Math.floor(time.getX(point.dayNumber) / STEP_BUCKET_WIDTH);
  const keptChanges = splitSegments(changes, (left, right) => getBucketIndex(left) !== getBucketIndex(right)).flatMap(
    bucket => downsampleSegment(bucket, Infinity),
  );
  return [...keptChanges, ...endPoints].map(({ dayNumber, value }) => [time.getX(dayNumber - 0.5), getY(value)]);
}

function createStepPaths({ segments }: ChartSeries, scales: PlotScales): SeriesPaths {
  const positionLists = segments.map(segment => listStepPositions(segment, scales));
  const createArea = area().curve(curveStepAfter).y0(scales.getY(0)).digits(2);
  return {
    line: positionLists.map(createStepLine).join(''),
    lineWidth: 2,
    area: positionLists.map(createArea).join(''),
  };
}

/** Returns the SVG paths of `series`. Their size depends on the chart's width, not on the length of its range. */
export function createSeriesPaths(series: ChartSeries, scales: PlotScales): SeriesPaths {
  const { style } = series;
  return style.kind === 'line' ? createLinePaths(series, style.marker, scales) : createStepPaths(series, scales);
}
