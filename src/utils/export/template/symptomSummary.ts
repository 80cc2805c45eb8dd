import { formatDecimal } from '../../text/format';
import type { SymptomSummary } from '../types';
import { type Block, buildParagraph } from './blocks';
import type { ReportContext } from './reportContext';
import { BODY_FONT, CELL_GAP, ROW_SPACING } from './styles';
import { buildTable, NO_VALUE, type TableColumn } from './table';
import { estimateLineCount } from './textMetrics';

/** Unicode isolates, which keep a right-to-left name from reordering the numbers beside it. */
const [ISOLATE_START, ISOLATE_END] = ['\u2068', '\u2069'];

function defineColumns({ formatCompactDate }: ReportContext): TableColumn<SymptomSummary>[] {
  return [
    { header: 'Symptom', getCell: row => row.name },
    { header: 'Days present', width: 84, isRightAligned: true, getCell: row => row.presentDayCount },
    {
      header: 'Median',
      width: 84,
      isRightAligned: true,
      getCell: row => (row.medianSeverity === null ? NO_VALUE : formatDecimal(row.medianSeverity)),
    },
    { header: 'Highest', width: 84, isRightAligned: true, getCell: row => row.highestSeverity },
    { header: 'Last logged', width: 110, isRightAligned: true, getCell: row => formatCompactDate(row.lastDate) },
  ];
}

export function buildSymptomTable(context: ReportContext, symptoms: readonly SymptomSummary[]): Block | null {
  const columns = defineColumns(context);
  const table = buildTable(columns, symptoms);
  const nameWidth = columns.reduce(
    (remainder, { width }) => remainder - (width ? width + CELL_GAP : 0),
    context.page.width,
  );
  const lineCount = symptoms.reduce((total, { name }) => total + estimateLineCount(name, BODY_FONT.size, nameWidth), 1);
  return table && { ...table, height: lineCount * BODY_FONT.lineHeight + (symptoms.length + 1) * ROW_SPACING };
}

/** Names as many of `symptoms` as fit in `maxLineCount` lines. */
export function buildBriefSymptomList(
  { page }: ReportContext,
  symptoms: readonly SymptomSummary[],
  maxLineCount: number,
): (Block & { isTruncated: boolean }) | null {
  if (symptoms.length === 0) return null;
  const items: string[] = [];
  const describeRemainder = (): string => `${symptoms.length - items.length} more after this page`;
  let block = buildParagraph('Other symptoms:', `${describeRemainder()}.`, page.width);
  for (const { name, presentDayCount, highestSeverity } of symptoms) {
    items.push(`${ISOLATE_START}${name}${ISOLATE_END}\u00A0${presentDayCount}\u00A0(${highestSeverity})`);
    const text = items.join(', ') + (items.length < symptoms.length ? `, and ${describeRemainder()}.` : '.');
    const candidate = buildParagraph('Other symptoms, days present (highest):', text, page.width);
    if (candidate.height > maxLineCount * BODY_FONT.lineHeight) return { ...block, isTruncated: true };
    block = candidate;
  }
  return { ...block, isTruncated: false };
}
