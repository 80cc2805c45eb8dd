import type { Characteristic } from '../../care/visit/specialties';
import { drawOrganStrip, getCellColors, SEVERITY_LEGEND } from '../../insights/drawing/organStrip';
import { describeOmittedOrgans } from '../../insights/organTimeline';
import { ORGAN_FILTER_NAMES } from '../../logging/entry/organs';
import { formatCount } from '../../text/format';
import { buildParagraph, type OptionalBlock, stackBlocks } from './blocks';
import { type Markup, markup } from './markup';
import { type ReportContext, sortFocusOrgansFirst } from './reportContext';
import { buildSvg } from './svg';
import { buildTable, DATE_COLUMN_WIDTH } from './table';

const STRIP_HEIGHT = 18;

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

/** Counts the days of the specialty's organs, and those whose symptoms have no organ, which may be the same organs. */
function buildOrganLine({ specialty, organs, page }: ReportContext): OptionalBlock {
  const items = [...specialty.organIds, 'none' as const].flatMap(organ => {
    const dayCount = organs.find(summary => summary.organ === organ)?.presentDayCount;
    return dayCount ? `${ORGAN_FILTER_NAMES[organ].toLowerCase()} on ${formatCount(dayCount, 'day')}` : [];
  });
  return (
    specialty.organIds.length > 0 &&
    items.length > 0 &&
    buildParagraph('Symptoms by organ:', `${items.join(', ')}.`, page.width)
  );
}

/** One line for the specialty's organs, and one for its characteristic. */
export function buildFocusSummary(context: ReportContext): OptionalBlock {
  const { characteristic } = context.specialty;
  return stackBlocks([buildOrganLine(context), characteristic && buildCharacteristicLine(context, characteristic)]);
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

export function buildOrganTimeline(context: ReportContext): Markup | null {
  const { canvas } = context;
  const { organTimeline } = context.secondaryChartData;
  const rows = sortFocusOrgansFirst(context, organTimeline.rows);
  if (rows.length === 0) return null;
  const rowsHeight = rows.length * STRIP_HEIGHT;
  const svg = buildSvg(canvas.width, rowsHeight + canvas.timeAxis.height, [
    ...rows.map(({ cells }, index) => ({
      drawing: drawOrganStrip(cells, canvas, STRIP_HEIGHT),
      top: index * STRIP_HEIGHT,
    })),
    { drawing: canvas.timeAxis, top: rowsHeight },
  ]);
  const labels = rows.map(({ organ }) => markup`<p style="height:${STRIP_HEIGHT}px">${ORGAN_FILTER_NAMES[organ]}</p>`);
  const legend = SEVERITY_LEGEND.map(({ label, severity }) => {
    const { fill, text } = getCellColors(canvas.palette, severity);
    return markup` <span class="swatch" style="background:${fill};color:${text}">${label}</span>`;
  });
  const caption = markup`<figcaption>Highest severity each ${organTimeline.unit}. A dotted line is unknown.${legend}</figcaption>`;
  return markup`<figure>${caption}<div class="timeline"><div class="row-labels">${labels}</div>${svg}</div><small>${describeOmittedOrgans(organTimeline)}</small></figure>`;
}
