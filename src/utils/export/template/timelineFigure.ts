import type { HealthEvent } from '../../care/event/types';
import { splitEvenly } from '../../collection/splitEvenly';
import { drawBackdrop, drawEventMarkers } from '../../insights/drawing/backdrop';
import { describeMarks, drawChart, getChartHeight } from '../../insights/drawing/drawChart';
import { BOLD_WIDTH_FACTOR, estimateLineCount, estimateTextWidth } from '../../text/textMetrics';
import { buildSmallPrint, type OptionalBlock, sumHeights } from './blocks';
import { joinMarkup, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, CELL_GAP, LATEST_FONT_SIZE, ROW_LABEL_WIDTH, SMALL_FONT } from './styles';
import { buildSvg, type Layer } from './svg';
import type { ReportRow } from './timelineRows';

/** The height of a row of bars. Page 1 shrinks its rows towards the minimum before it moves one to page 2. */
export const MIN_UNIT_HEIGHT = 31;
export const MAX_UNIT_HEIGHT = 48;

const ROW_GAP = 2;

/** A figure cannot break across pages, so more rows than this are divided among several. */
const MAX_FIGURE_ROW_COUNT = 9;

function getRowHeight(
  { chart, title, captions, latestText, latestDateText }: ReportRow,
  context: ReportContext,
  unitHeight: number,
): number {
  const titleWidth =
    ROW_LABEL_WIDTH -
    CELL_GAP -
    estimateTextWidth(latestText, LATEST_FONT_SIZE) -
    estimateTextWidth(latestDateText ?? '', SMALL_FONT.size);
  const labelHeight = captions.reduce(
    (height, caption) => height + estimateLineCount(caption, SMALL_FONT.size, ROW_LABEL_WIDTH) * SMALL_FONT.lineHeight,
    estimateLineCount(title, BODY_FONT.size * BOLD_WIDTH_FACTOR, titleWidth) * BODY_FONT.lineHeight,
  );
  return Math.max(labelHeight, getChartHeight(chart, context.canvas, unitHeight)) + ROW_GAP;
}

export interface TimelineFigure {
  getHeight(unitHeight: number): number;
  buildMarkup(unitHeight: number): Markup | null;
}

/** Lays out `rows` on one time axis, with a label beside each and the numbered bands of `events` across all. */
export function createTimelineFigure(
  context: ReportContext,
  rows: readonly ReportRow[],
  events: readonly HealthEvent[],
): TimelineFigure {
  if (rows.length === 0) return { getHeight: () => 0, buildMarkup: () => null };
  const { canvas, page } = context;
  const markers = drawEventMarkers(events, canvas);
  const rowsTop = markers.height + canvas.timeAxis.height;
  const noteText = describeMarks(
    rows.map(row => row.chart),
    canvas,
  );
  const note: OptionalBlock = noteText !== '' && buildSmallPrint(noteText, page.width);

  function buildMarkup(unitHeight: number): Markup {
    const layers: Layer[] = [];
    let top = rowsTop;
    const labels = rows.map(row => {
      const height = getRowHeight(row, context, unitHeight);
      layers.push({ drawing: drawChart(row.chart, canvas, unitHeight), top });
      top += height;
      const captions = row.captions.map(caption => markup`<small>${caption}</small>`);
      return markup`<div style="height:${height}px"><p><b>${row.title}</b>${row.latestDateText && markup`<small>${row.latestDateText}</small>`}<b class="latest">${row.latestText}</b></p>${captions}</div>`;
    });
    const svg = buildSvg(canvas.width, top + canvas.timeAxis.height, [
      { drawing: markers, top: 0 },
      { drawing: canvas.timeAxis, top: markers.height },
      { drawing: drawBackdrop(canvas.ticks, events, canvas, top - rowsTop), top: rowsTop },
      ...layers,
      ...(rows.length > 1 ? [{ drawing: canvas.timeAxis, top }] : []),
    ]);
    const heading = markup`<small class="latest-heading" style="height:${rowsTop}px;padding-top:${markers.height}px">${rows.some(row => row.latestText) && 'Latest'}</small>`;
    return markup`<figure><div class="timeline"><div class="row-labels">${heading}${labels}</div>${svg}</div>${note}</figure>`;
  }

  return {
    getHeight: unitHeight =>
      rows.reduce(
        (height, row) => height + getRowHeight(row, context, unitHeight),
        rowsTop + canvas.timeAxis.height + sumHeights([note]),
      ),
    buildMarkup,
  };
}

/** Returns `rows` at full height for a later page, or null if there are none. */
export function buildTimelineFigures(
  context: ReportContext,
  rows: readonly ReportRow[],
  events: readonly HealthEvent[],
): Markup | null {
  return joinMarkup(
    splitEvenly(rows, MAX_FIGURE_ROW_COUNT).flatMap(
      group => createTimelineFigure(context, group, events).buildMarkup(MAX_UNIT_HEIGHT) ?? [],
    ),
  );
}
