import { getVisitTitle } from '../../care/visit/specialties';
import { countDays } from '../../date/dateRange';
import { FSS_WORDING, MMRC_WORDING } from '../../logging/scales/scaleWording';
import { buildParagraph, buildSmallPrint, type OptionalBlock, stackBlocks } from './blocks';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { TITLE_HEIGHT } from './styles';

export const REPORT_TITLE = 'Sarcoidosis journal report';

function describeCoverage({ range, loggedDayCount, symptomFreeDayCount, isIncluded }: ReportContext): string {
  const dayCount = countDays(range);
  const coverage = `${loggedDayCount} of ${dayCount} ${dayCount === 1 ? 'day' : 'days'} logged`;
  return symptomFreeDayCount > 0 && isIncluded('symptoms')
    ? `${coverage}, ${symptomFreeDayCount} marked “No symptoms”`
    : coverage;
}

export function buildHeader(context: ReportContext): OptionalBlock {
  const { range, visit, patientName, page } = context;
  const { formatFullDate } = context.dateFormatter;
  const dates = [...new Set([range.startDate, range.endDate])].map(formatFullDate).join(' to ');
  return stackBlocks(
    [
      { ...markup`<div class="title"><h1>${REPORT_TITLE}</h1><b>Firn</b></div>`, height: TITLE_HEIGHT },
      patientName !== '' && buildParagraph('Name:', patientName, page.width),
      visit && buildParagraph(`${getVisitTitle(visit.specialty)}:`, formatFullDate(visit.localDate), page.width),
      buildParagraph(dates, `· ${describeCoverage(context)}`, page.width),
    ],
    'header',
  );
}

export function buildFooter({ today, dateFormatter, page, isIncluded }: ReportContext): OptionalBlock {
  const sentences = [
    'All data is patient-reported. Firn is a personal journal, not a medical device. A day with no entry is unknown, not 0.',
    isIncluded('symptoms') &&
      'Days present have a severity above 0; the median is of each such day’s highest severity.',
    isIncluded('fss') && FSS_WORDING.credit,
    isIncluded('mmrc') && MMRC_WORDING.credit,
    `Created ${dateFormatter.formatFullDate(today)}.`,
  ];
  return stackBlocks([buildSmallPrint(sentences.filter(Boolean).join(' '), page.width)], 'footer');
}
