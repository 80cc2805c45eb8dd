import { describeCumulativeDose } from '../../treatment/dose/cumulativeDose';
import { formatRegimen } from '../../treatment/dose/formatDose';
import { summarizeDoseSeries } from '../seriesSummary';
import { buildParagraph, buildSmallPrint, type OptionalBlock, stackBlocks } from './blocks';
import type { ReportContext } from './reportContext';

/** The latest dose as taken, and the cumulative dose with its qualifications. */
export function buildDoseSummary({
  doseRuns: runs,
  cumulativeDose,
  dateFormatter,
  page,
}: ReportContext): OptionalBlock {
  const latestRun = runs.at(-1);
  if (!latestRun || !cumulativeDose) return null;
  const { total, notes } = describeCumulativeDose(cumulativeDose);
  const incomparableDrugs = summarizeDoseSeries(runs)?.incomparableDrugs ?? [];
  const highestNotes =
    incomparableDrugs.length > 0 ? [`The highest dose leaves out ${incomparableDrugs.join(', ')}.`] : [];
  const latestRecord = `${formatRegimen(latestRun)}, ${dateFormatter.formatMediumDate(latestRun.lastRecordDate)}`;
  return stackBlocks([
    buildParagraph(`Cumulative dose: ${total}.`, `Last recorded: ${latestRecord}.`, page.width),
    buildSmallPrint([...notes, ...highestNotes].join(' '), page.width),
  ]);
}
