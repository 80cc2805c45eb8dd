import type { HealthEvent } from '../../care/event/types';
import { estimateTextWidth } from '../../text/textMetrics';
import { clipToDaySpan, toDateRange } from '../points';
import type { TimeTick } from '../timeTicks';
import {
  BASELINE_OFFSET,
  type Canvas,
  createRectanglePath,
  createRoundedPath,
  type Drawing,
  type Extent,
  getExtent,
  roundCoordinate,
} from './shapes';

const MIN_BAND_WIDTH = 2.5;
const MARKER_GAP = 1;

interface Band extends Extent {
  eventNumber: number;
}

interface Marker extends Extent {
  firstNumber: number;
  text: string;
}

/** An event that is dated by year alone has no band, since its position on the axis is unknown. */
function listBands(events: readonly HealthEvent[], { time }: Canvas): Band[] {
  const range = toDateRange(time);
  return events.flatMap((event, index) => {
    const span = event.datePrecision !== 'year' && clipToDaySpan(event, range);
    return span ? { ...getExtent(time, span, MIN_BAND_WIDTH), eventNumber: index + 1 } : [];
  });
}

/** Draws the grid lines and event bands that lie behind all rows of a timeline. */
export function drawBackdrop(
  ticks: readonly TimeTick[],
  events: readonly HealthEvent[],
  canvas: Canvas,
  height: number,
): Drawing {
  const { colors } = canvas.palette;
  const grid = ticks.map(({ position }) => `M${roundCoordinate(canvas.time.getX(position))},0V${height}`);
  const bands = listBands(events, canvas).map(band => createRectanglePath(band, 0, height));
  return {
    height,
    paths: [
      { id: 'grid', d: grid.join(''), fill: 'none', stroke: colors.divider, strokeWidth: 0.75 },
      {
        id: 'event-bands',
        d: bands.join(''),
        fill: colors.text,
        fillOpacity: 0.07,
        stroke: colors.text,
        strokeOpacity: 0.2,
        strokeWidth: 0.5,
      },
    ],
    texts: [],
  };
}

/** A marker moves aside by up to its own size. Beyond that it joins the preceding one, which then reads `3–5`. */
function positionMarkers(bands: readonly Band[], { fontSize, width }: Canvas, size: number): Marker[] {
  const getWidth = (text: string): number => Math.max(size, estimateTextWidth(text, fontSize) + fontSize / 2);
  const markers: Marker[] = [];
  for (const band of bands) {
    const previous = markers.at(-1);
    const preferredLeft = Math.min(band.left, (band.left + band.right - size) / 2);
    const left = Math.max(preferredLeft, (previous?.right ?? 0) + MARKER_GAP);
    if (previous && Math.floor(left - preferredLeft) > size + MARKER_GAP) {
      previous.text = `${previous.firstNumber}–${band.eventNumber}`;
      previous.right = previous.left + getWidth(previous.text);
    } else {
      const text = String(band.eventNumber);
      markers.push({ firstNumber: band.eventNumber, text, left, right: left + getWidth(text) });
    }
  }
  let maxRight = width;
  for (const marker of [...markers].reverse()) {
    const overflow = Math.max(0, marker.right - maxRight);
    marker.left -= overflow;
    marker.right -= overflow;
    maxRight = marker.left - MARKER_GAP;
  }
  return markers;
}

/** Draws each event's number above the start of its band. The height is 0 if there is no band. */
export function drawEventMarkers(events: readonly HealthEvent[], canvas: Canvas): Drawing {
  const { fontSize, palette } = canvas;
  const size = Math.round(fontSize * 1.5);
  const markers = positionMarkers(listBands(events, canvas), canvas, size);
  const path = markers.map(marker => createRoundedPath(marker, 0, size, size / 2)).join('');
  return {
    height: markers.length > 0 ? size + MARKER_GAP : 0,
    paths: [{ id: 'event-markers', d: path, fill: palette.colors.text }],
    texts: markers.map(({ left, right, text }) => ({
      text,
      isBold: true,
      x: roundCoordinate((left + right) / 2),
      y: size / 2 + fontSize * BASELINE_OFFSET,
      fill: palette.colors.surface,
      fontSize,
      textAnchor: 'middle',
    })),
  };
}

export function getTimeAxisHeight(fontSize: number): number {
  return Math.round(fontSize * 1.5);
}

/** Returns the positions of the centred labels. The last moves left to stay in the canvas, or is omitted if it cannot. */
export function listLabelledTicks(ticks: readonly TimeTick[], { time, fontSize, width }: Canvas): TimeTick[] {
  const getHalfWidth = ({ label }: TimeTick): number => estimateTextWidth(label, fontSize) / 2;
  return ticks.flatMap((tick, index) => {
    const previous = ticks[index - 1];
    const overflow = Math.max(0, time.getX(tick.position) + getHalfWidth(tick) - width);
    const position = tick.position - overflow / time.dayWidth;
    const isOverlapping =
      previous && (position - previous.position) * time.dayWidth < getHalfWidth(previous) + getHalfWidth(tick);
    return isOverlapping ? [] : { ...tick, position };
  });
}
