import type { DateFormatter } from '../../date/dateFormatter';
import { getPrintableArea, type PaperSize } from '../../export/paper';
import { type Block, buildSmallPrint, sumHeights } from '../../export/template/blocks';
import { buildDocument } from '../../export/template/buildDocument';
import { markup, trustMarkup } from '../../export/template/markup';
import { buildStyleSheet, CELL_GAP, TITLE_HEIGHT } from '../../export/template/styles';
import { joinDetails } from '../../text/format';
import { estimateLineCount } from '../../text/textMetrics';
import { LIGHT_PALETTE } from '../../tokens/colors';
import { describeSummary, SUMMARY_DISCLAIMER } from './describeSummary';
import { fitParts } from './fitParts';
import type { MedicalSummary, SummaryRow, SummarySection } from './types';

const TITLE = 'Medical summary';

/** Lengths in CSS pixels. */
const ROW_FONT = { size: 12, lineHeight: 17 };
const BOX_FONT = { size: 14, lineHeight: 20 };
const SECTION_GAP = 10;
const HEADING_HEIGHT = 24;
const BOX_INSET = 12;

/** The fractions of the width that the columns of a row with cells take. */
const COLUMN_FRACTIONS = [0.42, 0.28, 0.3];

const SUMMARY_STYLES = `
.summary { font-size: ${ROW_FONT.size}px; line-height: ${ROW_FONT.lineHeight}px }
.summary section, .summary footer { margin-top: ${SECTION_GAP}px }
.summary h2 { height: ${HEADING_HEIGHT - 4}px; margin: 0 0 4px; padding: 0; font-size: 13px; line-height: 18px; border-bottom: 1px solid ${LIGHT_PALETTE.colors.outline} }
.summary .box, .summary .identity { font-size: ${BOX_FONT.size}px; line-height: ${BOX_FONT.lineHeight}px }
.summary .box { padding: ${BOX_INSET - 2}px; border: 2px solid; border-radius: 8px }
.summary .cells { display: flex }
.summary .cells > * { padding-right: ${CELL_GAP}px }
`;

function buildRow({ boldPrefix = '', text, cells }: SummaryRow, font: typeof ROW_FONT, width: number): Block {
  const content = markup`${boldPrefix && markup`<b><bdi>${boldPrefix}</bdi></b> `}<bdi>${text}</bdi>`;
  if (!cells) {
    return {
      ...markup`<p>${content}</p>`,
      height: estimateLineCount(`${boldPrefix} ${text}`, font.size, width, boldPrefix.length) * font.lineHeight,
    };
  }
  const getWidth = (index: number): number => Math.floor(width * (COLUMN_FRACTIONS[index] ?? 0));
  const lineCounts = [`${boldPrefix} ${text}`, ...cells].map((cell, index) =>
    estimateLineCount(cell, font.size, getWidth(index) - CELL_GAP, index === 0 ? boldPrefix.length : 0),
  );
  const columns = [content, ...cells].map((cell, index) => markup`<p style="width:${getWidth(index)}px">${cell}</p>`);
  return { ...markup`<div class="cells">${columns}</div>`, height: Math.max(...lineCounts) * font.lineHeight };
}

/** Returns a document of one page. What does not fit is counted where it would have been. */
export function buildSummaryHtml(summary: MedicalSummary, dateFormatter: DateFormatter, paperSize: PaperSize): string {
  const { identityRows, editedText, sections } = describeSummary(summary, dateFormatter);
  const { width, height } = getPrintableArea(paperSize);
  const identityBlocks = identityRows.map(row => buildRow(row, BOX_FONT, width));
  const dateBlock = buildSmallPrint(
    joinDetails([`Created ${dateFormatter.formatFullDate(summary.today)}`, editedText]),
    width,
  );
  const footerBlock = buildSmallPrint(SUMMARY_DISCLAIMER, width);
  const frameHeight = sections.reduce(
    (total, { title }) => total + SECTION_GAP + (title ? HEADING_HEIGHT : 2 * BOX_INSET),
    TITLE_HEIGHT + SECTION_GAP + sumHeights([...identityBlocks, dateBlock, footerBlock]),
  );

  const buildSectionRow = ({ title }: SummarySection, row: SummaryRow): Block =>
    title ? buildRow(row, ROW_FONT, width) : buildRow(row, BOX_FONT, width - 2 * BOX_INSET);
  const sectionMarkup = fitParts(sections, buildSectionRow, height - frameHeight).map(({ title, blocks }) =>
    title ? markup`<section><h2>${title}</h2>${blocks}</section>` : markup`<section class="box">${blocks}</section>`,
  );
  const header = markup`<header><div class="title"><h1>${TITLE}</h1><b>Firn</b></div><div class="identity">${identityBlocks}</div>${dateBlock}</header>`;
  return buildDocument(
    TITLE,
    markup`${buildStyleSheet(width, '')}${trustMarkup(SUMMARY_STYLES)}`,
    markup`<main class="summary">${header}${sectionMarkup}<footer>${footerBlock}</footer></main>`,
  );
}
