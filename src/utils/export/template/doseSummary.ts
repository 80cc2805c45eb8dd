import { describeCumulativeDose } from '../../treatment/dose/cumulativeDose';
import { getLastConfirmedDate } from '../../treatment/dose/effectiveDoses';
import { formatRegimen } from '../../treatment/dose/formatDose';
import { isStopped } from '../../treatment/dose/regimen';
import { summarizeDoseSeries } from '../doseSeriesSummary';
import { buildParagraph, type OptionalBlock } from './blocks';
import type { ReportContext } from './reportContext';

/** The cumulative dose with its qualifications, and the last dose as it was recorded. Null without a steroid. */
export function buildDoseSummary({
  timeline,
  lastDose,
  cumulativeDose,
  dateFormatter,
  page,
}: ReportContext): OptionalBlock {
  const { runs } = timeline.doseTimeline;
  if (!cumulativeDose || runs.every(isStopped)) return null;
  const { total, notes } = describeCumulativeDose(cumulativeDose);
  const incomparableDrugs = summarizeDoseSeries(runs)?.incomparableDrugs ?? [];
  const sentences = [
    total,
    ...notes,
    incomparableDrugs.length > 0 && `The highest dose leaves out ${incomparableDrugs.join(', ')}.`,
    lastDose &&
      `Last recorded: ${formatRegimen(lastDose)}, ${dateFormatter.formatMediumDate(getLastConfirmedDate(lastDose))}.`,
  ];
  return buildParagraph('Cumulative dose:', sentences.filter(Boolean).join(' '), page.width);
}
