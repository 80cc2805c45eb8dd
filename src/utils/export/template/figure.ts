import type { ChartDefinition, RenderedChart } from '../../insights/types';
import { type Markup, markup, trustMarkup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, LEGEND_SWATCH_WIDTH, MAX_LEGEND_ITEM_WIDTH, SMALL_FONT } from './styles';
import { BOLD_WIDTH_FACTOR, countWrappedLines, estimateTextWidth } from './textMetrics';

export function renderReportChart(
  { chartRenderer, dateFormatter, page }: ReportContext,
  chart: ChartDefinition,
  height: number,
  hasTimeAxis: boolean,
): RenderedChart {
  return chartRenderer.renderChart(chart, { width: page.width, height, hasTimeAxis, dateFormatter });
}

/** Returns null for a chart without values. */
export function buildFigure({ title, svg, note, legend }: RenderedChart): Markup | null {
  if (svg === null) return null;
  const legendItems = legend.map(item => markup`<span class="legend">${trustMarkup(item.svg)}${item.label}</span>`);
  const caption = markup`<h3>${title}</h3>${legendItems}${note && markup`<small class="chart-note">${note}</small>`}`;
  return markup`<figure><figcaption>${caption}</figcaption>${trustMarkup(svg)}</figure>`;
}

export function estimateCaptionHeight({ title, legend, note }: RenderedChart, width: number): number {
  const itemWidths = [
    estimateTextWidth(title, BODY_FONT.size * BOLD_WIDTH_FACTOR),
    ...legend.map(({ label }) =>
      Math.min(LEGEND_SWATCH_WIDTH + estimateTextWidth(label, SMALL_FONT.size), MAX_LEGEND_ITEM_WIDTH),
    ),
    estimateTextWidth(note ?? '', SMALL_FONT.size),
  ];
  return countWrappedLines(itemWidths, width) * BODY_FONT.lineHeight;
}
