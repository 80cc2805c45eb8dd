import { LIGHT_PALETTE } from '../../tokens/colors';
import { PAGE_MARGIN_POINTS } from '../paper';
import { type Markup, trustMarkup } from './markup';

/** The lengths, in CSS pixels, that the style sheet and the layout of page 1 share. */
export const BODY_FONT = { size: 12, lineHeight: 16 };
export const SMALL_FONT = { size: 10.5, lineHeight: 14 };
export const BLOCK_GAP = 8;
export const TITLE_HEIGHT = 28;
export const CARD_HEIGHT = 80;
export const CELL_GAP = 10;
export const ROW_SPACING = 5;
export const LIST_INDENT = 28;
export const LEGEND_SWATCH_WIDTH = 28;
export const MAX_LEGEND_ITEM_WIDTH = 345;

const FONT_FAMILY = 'Arial, Helvetica, Roboto, sans-serif';
const { text, textSecondary, primary, header, divider, outline } = LIGHT_PALETTE.colors;

function quoteCssString(value: string): string {
  return `"${value.replace(/["\\<\n\r\f]/g, character => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/**
 * Four rules serve WebKit, which prints the report on iOS:
 * - It lays out 1.25 px per point and shrinks a wider body to fit, so a fixed body width gives Chromium's scale.
 * - It would take a `size` in @page as the area inside the margins, so there is none.
 * - It splits table rows across pages but keeps blocks whole, so each row is a flex container.
 * - It ignores `break-after: avoid`, so a heading reserves space below itself.
 * It neither repeats table headers nor prints margin boxes, so a short section stays on one page, and nothing
 * appears only in `runningFooter`.
 */
export function buildStyleSheet(width: number, runningFooter: string): Markup {
  const marginFont = `font: 9px ${FONT_FAMILY}; color: ${textSecondary}`;
  return trustMarkup(`
@page { margin: ${PAGE_MARGIN_POINTS}pt }
@page {
  @bottom-left { content: ${quoteCssString(runningFooter)}; ${marginFont} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${marginFont} }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { width: ${width}px; font: ${BODY_FONT.size}px/${BODY_FONT.lineHeight}px ${FONT_FAMILY}; color: ${text}; overflow-wrap: anywhere; font-variant-ligatures: none }
small { display: block; font-size: ${SMALL_FONT.size}px; line-height: ${SMALL_FONT.lineHeight}px; color: ${textSecondary} }
h2 { font-size: 15px; line-height: 20px; padding: 20px 0 76px; margin-bottom: -72px; break-inside: avoid }
h3 { font-size: inherit }
ol { padding-left: ${LIST_INDENT}px }
li, figure, .unbroken { break-inside: avoid }
.plan + .plan { margin-top: 12px }
.table-note { padding-top: 4px }
.multiline { white-space: pre-line }

.first-page > * + *, footer { margin-top: ${BLOCK_GAP}px }
.later-pages, .appendix { break-before: page }
.later-pages > :first-child h2, .appendix h2 { padding-top: 0 }
.title { display: flex; justify-content: space-between; line-height: ${TITLE_HEIGHT}px }
.title h1 { font-size: 23px }
.title b { font-size: 17px; color: ${primary} }

.cards { display: flex; gap: ${BLOCK_GAP}px }
.card { flex: 1; min-width: 0; padding: 6px 9px; border: 1px solid ${outline}; border-radius: 8px }
.card.wide { flex: 1.3 }
.card dl { display: flex; gap: 4px; padding-top: 2px }
.card dl > div { flex: 1 1 auto; min-width: 0 }
.card h3, .card dl small, .card b { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.card b { display: block; font-size: 18px; line-height: 20px; font-weight: normal }
.card dl > :last-child b { font-weight: bold; color: ${header} }
.card dl small { font-size: 9.5px }
.card b.long { font-size: 13px }

table { width: 100%; border-spacing: 0; table-layout: fixed }
tr { display: flex; gap: ${CELL_GAP}px; padding: ${(ROW_SPACING - 1) / 2}px 0; border-bottom: 1px solid ${divider}; break-inside: avoid }
thead tr { border-color: ${outline} }
th, td { display: block; flex: 1; min-width: 0; text-align: left }

figure > svg { display: block }
figcaption { display: flex; flex-wrap: wrap }
.later-pages figcaption { padding: 2px 0 4px }
.legend { max-width: ${MAX_LEGEND_ITEM_WIDTH}px; height: ${BODY_FONT.lineHeight}px; padding-right: 10px; font-size: ${SMALL_FONT.size}px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.legend svg { width: 14px; height: 14px; margin: 1px 4px 0 0; vertical-align: top }
.chart-note { line-height: inherit }
figcaption h3 { padding-right: 12px }
.value-grid span { display: inline-block; width: 20%; padding-right: ${CELL_GAP}px; font-size: ${SMALL_FONT.size}px; vertical-align: top }
.value-grid { padding: 2px 0 ${BLOCK_GAP}px }
.photo-row { display: flex; gap: 16px; padding-bottom: ${BLOCK_GAP}px; break-inside: avoid }
.photo-row figure { width: calc(50% - 8px) }
.photo-row img { display: block; max-width: 100%; max-height: 360px; margin-bottom: 4px }
.photo-row figcaption { display: block }
`);
}
