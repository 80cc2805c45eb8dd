import type { DateFormatter } from '../../date/dateFormatter';
import type { DateRange } from '../../date/types';
import { createTimeScale } from '../../insights/chartLayout';
import { getTimeAxisHeight, listLabelledTicks } from '../../insights/drawing/backdrop';
import type { Canvas, Drawing } from '../../insights/drawing/shapes';
import { listTimeTicks, type TimeTick } from '../../insights/timeTicks';
import { LIGHT_CHART_COLORS } from '../../tokens/chartColors';
import { LIGHT_PALETTE } from '../../tokens/colors';
import { type Markup, markup } from './markup';

const FONT_SIZE = 10;

/** A canvas of the report, with its time axis. */
export interface PrintCanvas extends Canvas {
  ticks: TimeTick[];
  timeAxis: Drawing;
}

export interface Layer {
  drawing: Drawing;
  top: number;
}

export function createPrintCanvas(range: DateRange, width: number, dateFormatter: DateFormatter): PrintCanvas {
  const layout = { width, fontSize: FONT_SIZE };
  const time = createTimeScale(range, layout);
  const canvas = { ...layout, time, palette: LIGHT_PALETTE, seriesColors: LIGHT_CHART_COLORS };
  const ticks = listTimeTicks(time, FONT_SIZE, dateFormatter);
  const timeAxis: Drawing = {
    height: getTimeAxisHeight(FONT_SIZE),
    paths: [],
    texts: listLabelledTicks(ticks, canvas).map(({ position, label }) => ({
      text: label,
      x: Math.round(time.getX(position)),
      y: FONT_SIZE + 1,
      fill: LIGHT_PALETTE.colors.textSecondary,
      fontSize: FONT_SIZE,
      textAnchor: 'middle',
    })),
  };
  return { ...canvas, ticks, timeAxis };
}

function buildAttributes(attributes: Record<string, string | number | undefined>): Markup[] {
  return Object.entries(attributes).flatMap(([name, value]) =>
    value === undefined ? [] : markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
}

function buildLayer({ drawing, top }: Layer): Markup {
  const paths = drawing.paths.map(({ id, ...path }) => path.d !== '' && markup`<path${buildAttributes(path)}/>`);
  const texts = drawing.texts.map(
    ({ text, isBold, ...attributes }) =>
      markup`<text${buildAttributes({ ...attributes, fontWeight: isBold ? 'bold' : undefined })}>${text}</text>`,
  );
  return markup`<g transform="translate(0 ${top})">${paths}${texts}</g>`;
}

export function buildSvg(width: number, height: number, layers: readonly Layer[]): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${layers.map(buildLayer)}</svg>`;
}
