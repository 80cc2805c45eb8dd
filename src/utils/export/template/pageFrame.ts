import { getVisitTitle } from '../../care/visit/specialties';
import { describeCoverage } from '../../insights/statistics';
import { FSS_WORDING, MMRC_WORDING } from '../../logging/scales/scaleWording';
import { joinDetails } from '../../text/format';
import { truncateToWidth } from '../../text/textMetrics';
import { describeLimitedDays } from './activitySection';
import { buildParagraph, buildSmallPrint, type OptionalBlock, stackBlocks } from './blocks';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, TITLE_HEIGHT } from './styles';

export const REPORT_TITLE = 'Sarcoidosis journal report';

const MAX_DIAGNOSIS_LINE_COUNT = 4;

function describeLogging(context: ReportContext): string {
  const { range, chartRange, timeline, symptomFreeDayCount, dateFormatter, isIncluded } = context;
  const coverage = describeCoverage(timeline.loggedDays.length, chartRange);
  return joinDetails([
    chartRange.startDate !== range.startDate &&
      `Journal kept since ${dateFormatter.formatMediumDate(chartRange.startDate)}`,
    symptomFreeDayCount > 0 && isIncluded('symptoms')
      ? `${coverage}, ${symptomFreeDayCount} marked “No symptoms”`
      : coverage,
    isIncluded('activity') && describeLimitedDays(context.monthlyActivity),
  ]);
}

/** Returns null if the diagnosis line fits on page 1. Otherwise page 2 must have all of it. */
export function shortenDiagnosisLine({ diagnosisLine, page }: ReportContext): string | null {
  const text = truncateToWidth(diagnosisLine, BODY_FONT.size, MAX_DIAGNOSIS_LINE_COUNT * page.width);
  return text === diagnosisLine ? null : `${text} All devices and allergies are on page 2.`;
}

export function buildHeader(context: ReportContext): OptionalBlock {
  const { range, visit, patientName, diagnosisLine, page } = context;
  const { formatFullDate } = context.dateFormatter;
  const dates = [...new Set([range.startDate, range.endDate])].map(formatFullDate).join(' to ');
  const title = visit ? `${getVisitTitle(visit.specialty)}, ${formatFullDate(visit.localDate)}` : REPORT_TITLE;
  return stackBlocks(
    [
      { ...markup`<div class="title"><h1>${title}</h1><b>Firn</b></div>`, height: TITLE_HEIGHT },
      patientName !== '' && buildParagraph('Name:', patientName, page.width),
      diagnosisLine !== '' && buildParagraph('', shortenDiagnosisLine(context) ?? diagnosisLine, page.width),
      buildParagraph(dates, `· ${describeLogging(context)}`, page.width),
    ],
    'header',
  );
}

export function buildFooter({ today, dateFormatter, page, symptoms, timeline }: ReportContext): OptionalBlock {
  const sentences = [
    'All data is patient-reported. Firn is a personal journal, not a medical device. A day with no entry is unknown, not 0.',
    symptoms.length > 0 &&
      'On this page, a symptom’s days and median count the days on which it was above 0, at each day’s highest.',
    timeline.fssSeries.points.length > 0 && FSS_WORDING.credit,
    timeline.mmrcPoints.length > 0 && MMRC_WORDING.credit,
    `Created ${dateFormatter.formatFullDate(today)}.`,
  ];
  return stackBlocks([buildSmallPrint(sentences.filter(Boolean).join(' '), page.width)], 'footer');
}
