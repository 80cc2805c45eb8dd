import { LIGHT_PALETTE } from '../../tokens/colors';
import { PAGE_MARGIN_POINTS } from '../paper';
import { type Markup, trustMarkup } from './markup';

/** The lengths, in CSS pixels, that the style sheet and the layout of page 1 share. */
export const BODY_FONT = { size: 11.5, lineHeight: 15 };
export const SMALL_FONT = { size: 10, lineHeight: 13 };
export const BLOCK_GAP = 8;
export const TITLE_HEIGHT = 28;
export const HEADING_HEIGHT = 24;
export const COLUMN_GAP = 20;
export const ITEM_SPACING = 2;
export const ROW_LABEL_WIDTH = 196;
export const LATEST_FONT_SIZE = 14;
export const CELL_GAP = 10;

const FONT_FAMILY = 'Arial, Helvetica, Roboto, sans-serif';
const { text, textSecondary, primary, divider, outline } = LIGHT_PALETTE.colors;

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
figure, .unbroken { break-inside: avoid }
.plan + .plan { margin-top: 12px }
.table-note { padding-top: 4px }
.multiline { white-space: pre-line }

.first-page > * + *, footer { margin-top: ${BLOCK_GAP}px }
.later-pages, .appendix { break-before: page }
.later-pages > :first-child h2, .appendix h2 { padding-top: 0 }
.title { display: flex; justify-content: space-between; line-height: ${TITLE_HEIGHT}px }
.title h1 { font-size: 23px }
.title b { font-size: 17px; color: ${primary} }

.ruled { height: ${HEADING_HEIGHT - 3}px; margin-bottom: 3px; padding: 2px 0 0; font-size: 13px; line-height: 16px; border-bottom: 1px solid ${outline} }
.columns { display: flex; gap: ${COLUMN_GAP}px }
.columns > div { flex: 1; min-width: 0 }
.item { display: flex; gap: ${CELL_GAP}px; padding-bottom: ${ITEM_SPACING}px; break-inside: avoid }
.item p { min-width: 0 }
.badge { display: inline-block; min-width: 14px; padding: 0 3px; border-radius: 7px; font-size: 10px; line-height: 14px; text-align: center; vertical-align: top; margin-top: 1px; color: white; background: ${text} }

table { width: 100%; border-spacing: 0; table-layout: fixed }
tr { display: flex; flex-wrap: wrap; gap: 0 ${CELL_GAP}px; padding: 2px 0; border-bottom: 1px solid ${divider}; break-inside: avoid }
thead tr { border-color: ${outline} }
th, td { display: block; flex: 1; min-width: 0; text-align: left }
td.row-note { flex-basis: 100% }
.dose-periods { padding-top: 12px }
.dose-periods th { align-self: flex-end; font-size: ${SMALL_FONT.size}px; line-height: ${SMALL_FONT.lineHeight}px }
.dose-periods th:first-child { font-size: 12.5px; line-height: ${BODY_FONT.lineHeight}px }

table + figure, figure + figure > .timeline { padding-top: 12px }
figcaption { padding-bottom: 4px }
.timeline { display: flex }
.timeline svg { flex: none }
.row-labels { flex: 0 0 ${ROW_LABEL_WIDTH}px; min-width: 0 }
.row-labels p { display: flex }
.row-labels p > :first-child { flex: 1; min-width: 0 }
.row-labels p small { flex: none; line-height: inherit }
.latest, .latest-heading { flex: none; padding: 0 ${CELL_GAP / 2}px; text-align: right }
.latest { font-size: ${LATEST_FONT_SIZE}px }
.swatch { padding: 0 6px; font-size: ${SMALL_FONT.size}px; border: 0.5px solid ${outline} }
.value-grid span { display: inline-block; width: 25%; padding-right: ${CELL_GAP}px; vertical-align: top }
.photo-row { display: flex; gap: 16px; padding-bottom: ${BLOCK_GAP}px; break-inside: avoid }
.photo-row figure { width: calc(50% - 8px) }
.photo-row img { display: block; max-width: 100%; max-height: 360px; margin-bottom: 4px }
`);
}
