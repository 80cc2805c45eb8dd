import { formatDecimal } from '../../text/format';
import type { SymptomSummary } from '../types';
import { buildParagraph, type Block, type OptionalBlock } from './blocks';
import type { ReportContext } from './reportContext';
import { BODY_FONT, CELL_GAP, ROW_SPACING } from './styles';
import { buildTable, NO_VALUE, type TableColumn } from './table';
import { estimateLineCount } from './textMetrics';

const MAX_BRIEF_LINE_COUNT = 3;

/** Unicode isolates, which keep a right-to-left name from reordering the numbers beside it. */
const [ISOLATE_START, ISOLATE_END] = ['\u2068', '\u2069'];

function defineColumns({ formatCompactDate }: ReportContext): TableColumn<SymptomSummary>[] {
  return [
    { header: 'Symptom', getCell: row => row.name },
    { header: 'Days present', width: 84, isRightAligned: true, getCell: row => row.presentDayCount },
    {
      header: 'Median',
      width: 64,
      isRightAligned: true,
      getCell: row => (row.medianSeverity === null ? NO_VALUE : formatDecimal(row.medianSeverity)),
    },
    { header: 'Highest', width: 64, isRightAligned: true, getCell: row => row.highestSeverity },
    { header: 'Last logged', width: 92, isRightAligned: true, getCell: row => formatCompactDate(row.lastDate) },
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

/** Names as many of `symptoms` as fit in a few lines. Their full rows follow page 1. */
export function buildBriefSymptomList({ page }: ReportContext, symptoms: readonly SymptomSummary[]): OptionalBlock {
  const items: string[] = [];
  let block: OptionalBlock;
  for (const { name, presentDayCount, highestSeverity } of symptoms) {
    items.push(`${ISOLATE_START}${name}${ISOLATE_END}\u00A0${presentDayCount}\u00A0(${highestSeverity})`);
    const remainder =
      items.length < symptoms.length ? `, and ${symptoms.length - items.length} more after this page` : '';
    const candidate = buildParagraph(
      'Other symptoms, days present (highest):',
      `${items.join(', ')}${remainder}.`,
      page.width,
    );
    if (block && candidate.height > MAX_BRIEF_LINE_COUNT * BODY_FONT.lineHeight) break;
    block = candidate;
  }
  return block;
}
