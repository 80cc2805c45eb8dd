import type { SymptomSummary } from '../types';
import { type Block, buildParagraph } from './blocks';
import type { Markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT } from './styles';
import { buildTable, type TableColumn } from './table';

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
      getCell: row => row.medianSeverity,
    },
    { header: 'Highest', width: 84, isRightAligned: true, getCell: row => row.highestSeverity },
    { header: 'Last logged', width: 110, isRightAligned: true, getCell: row => formatCompactDate(row.lastDate) },
  ];
}

export function buildSymptomTable(context: ReportContext, symptoms: readonly SymptomSummary[]): Markup | null {
  return buildTable(defineColumns(context), symptoms);
}

/** Names as many of `symptoms` as fit in `maxLineCount` lines. */
export function buildInlineSymptomList(
  { page }: ReportContext,
  symptoms: readonly SymptomSummary[],
  maxLineCount: number,
): (Block & { isTruncated: boolean }) | null {
  if (symptoms.length === 0) return null;
  const items: string[] = [];
  const describeRemainder = (): string => `${symptoms.length - items.length} more, continued on page 2`;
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
