import type { Characteristic } from '../../care/visit/specialties';
import { ORGAN_FILTER_NAMES } from '../../logging/entry/organs';
import { formatCount } from '../../text/format';
import { buildParagraph, type OptionalBlock, stackBlocks } from './blocks';
import { buildFigure } from './figure';
import { type Markup, markup } from './markup';
import { type ReportContext, sortFocusOrgansFirst } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH } from './table';

const CHARACTERISTIC_LABELS: Record<Characteristic, string> = {
  coughCharacter: 'Cough character',
  lesionType: 'Lesion types',
};

function buildCharacteristicLine(
  { characteristics, page }: ReportContext,
  characteristic: Characteristic,
): OptionalBlock {
  const items = characteristics[characteristic].map(
    ({ label, presentDayCount }) => `${label.toLowerCase()} on ${formatCount(presentDayCount, 'day')}`,
  );
  return (
    items.length > 0 && buildParagraph(`${CHARACTERISTIC_LABELS[characteristic]}:`, `${items.join(', ')}.`, page.width)
  );
}

/** One line for each of the specialty's organs, and one for its characteristic. */
export function buildFocusSummary(context: ReportContext): OptionalBlock {
  const { specialty, organs, formatCompactDate, page } = context;
  const organLines = specialty.organIds.map(organId => {
    const summary = organs.find(({ organ }) => organ === organId);
    const text = summary
      ? `symptoms on ${formatCount(summary.presentDayCount, 'day')}, highest severity ${summary.highestSeverity}, last logged ${formatCompactDate(summary.lastDate)}.`
      : 'no entries with this organ in this range.';
    return buildParagraph(`${ORGAN_FILTER_NAMES[organId]}:`, text, page.width);
  });
  return stackBlocks([
    ...organLines,
    specialty.characteristic && buildCharacteristicLine(context, specialty.characteristic),
  ]);
}

export function buildOrganTable(context: ReportContext): Markup | null {
  const { formatMediumDate } = context.dateFormatter;
  const table = buildTable(
    [
      { header: 'Organ', width: 124, getCell: row => ORGAN_FILTER_NAMES[row.organ] },
      { header: 'Symptoms', getCell: row => row.symptomNames.join(', ') },
      { header: 'Days present', width: 80, isRightAligned: true, getCell: row => row.presentDayCount },
      { header: 'Highest', width: 50, isRightAligned: true, getCell: row => row.highestSeverity },
      {
        header: 'First logged',
        width: DATE_COLUMN_WIDTH,
        isRightAligned: true,
        getCell: row => formatMediumDate(row.firstDate),
      },
      {
        header: 'Last logged',
        width: DATE_COLUMN_WIDTH,
        isRightAligned: true,
        getCell: row => formatMediumDate(row.lastDate),
      },
    ],
    sortFocusOrgansFirst(context, context.organs),
  );
  const lines = [buildCharacteristicLine(context, 'coughCharacter'), buildCharacteristicLine(context, 'lesionType')];
  return table && markup`${table}<div class="table-note">${lines}</div>`;
}

export function buildTimeline(context: ReportContext): Markup | null {
  const { chartRenderer, dateFormatter, page } = context;
  const { organTimeline } = context.secondaryChartData;
  if (organTimeline.rows.length === 0) return null;
  const timeline = { ...organTimeline, rows: sortFocusOrgansFirst(context, organTimeline.rows) };
  const chart = chartRenderer.renderOrganTimeline(timeline, { width: page.width, dateFormatter });
  return buildFigure({ ...chart, title: `Highest severity each ${timeline.unit} (0–10)` });
}
