import { hasValues } from '../../series/chartValues';
import type { ChartDefinition, RenderedChart } from '../../series/types';
import { buildSmallPrint } from './blocks';
import { markup, trustMarkup, type Markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, LEGEND_SWATCH_WIDTH, MAX_LEGEND_ITEM_WIDTH, SMALL_FONT } from './styles';
import { BOLD_WIDTH_FACTOR, countWrappedLines, estimateTextWidth } from './textMetrics';

export function buildFigure({ title, svg, note, legend }: RenderedChart): Markup {
  const legendItems = legend.map(item => markup`<span class="legend">${trustMarkup(item.svg)}${item.label}</span>`);
  const caption = markup`<figcaption><h3>${title}</h3>${legendItems}</figcaption>`;
  return markup`<figure>${caption}${svg && trustMarkup(svg)}${note && markup`<small>${note}</small>`}</figure>`;
}

/** Returns null if `chart` has no values. */
export function buildChartFigure(
  { chartRenderer, dateFormatter, page }: ReportContext,
  chart: ChartDefinition,
  height: number,
  hasTimeAxis = true,
): Markup | null {
  if (!hasValues(chart)) return null;
  return buildFigure(chartRenderer.renderChart(chart, { width: page.width, height, hasTimeAxis, dateFormatter }));
}

/** Returns the height of the figure of `chart` without its graphic. */
export function estimateCaptionHeight({ fullTitle, series, note }: ChartDefinition, width: number): number {
  const legendWidths = series.flatMap(({ label }) =>
    label === null
      ? []
      : Math.min(LEGEND_SWATCH_WIDTH + estimateTextWidth(label, SMALL_FONT.size), MAX_LEGEND_ITEM_WIDTH),
  );
  const titleWidth = estimateTextWidth(fullTitle, BODY_FONT.size * BOLD_WIDTH_FACTOR);
  const noteHeight = note ? buildSmallPrint(note, width).height : 0;
  return countWrappedLines([titleWidth, ...legendWidths], width) * BODY_FONT.lineHeight + noteHeight;
}
