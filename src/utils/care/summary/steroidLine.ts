import type { DateFormatter } from '../../date/dateFormatter';
import { formatAmounts } from '../../treatment/dose/formatDose';
import { findSteroidDrug } from '../../treatment/dose/steroidDrugs';
import type { SteroidSummary } from '../../treatment/dose/steroidSummary';
import { getPeriodForDate } from '../../treatment/medication/periods';
import { NOT_ENTERED } from './summaryParts';
import { describeSteroidFrequency } from './takingNow';
import type { MedicalSummary, SummaryRow, TakingNow } from './types';

/** Gives the last non-zero dose however long ago it was, because an earlier course can matter in an emergency. */
export function describeSteroidLine(
  { takingNow: { steroid }, singleDayDose, firstSteroidDate, doseUnit }: MedicalSummary,
  { formatFullDate }: DateFormatter,
): SummaryRow {
  function describeRegularDose({ regimen, lastConfirmedDate, stopDate, isUnconfirmed }: SteroidSummary): string {
    const dose = `${regimen.drug} ${formatAmounts(regimen)} ${describeSteroidFrequency(regimen, doseUnit)}`.trim();
    const sentences = [
      `${dose}, recorded ${formatFullDate(lastConfirmedDate)}.`,
      stopDate
        ? `Stopped from ${formatFullDate(stopDate)}.`
        : isUnconfirmed && 'Not confirmed since, and no stop is recorded.',
      firstSteroidDate &&
        firstSteroidDate < lastConfirmedDate &&
        `Steroid records begin on ${formatFullDate(firstSteroidDate)}.`,
    ];
    return sentences.filter(Boolean).join(' ');
  }

  const regularText = steroid && describeRegularDose(steroid);
  const singleDayText =
    singleDayDose &&
    `${singleDayDose.drug} ${formatAmounts(singleDayDose)} on ${formatFullDate(singleDayDose.time.localDate)}, for that day only.`;
  const [boldPrefix, text, additionalText] =
    steroid && !steroid.stopDate && !steroid.isUnconfirmed
      ? ['Takes a steroid:', regularText, singleDayText && `Last recorded dose: ${singleDayText}`]
      : [
          'Last steroid dose:',
          singleDayText ?? regularText,
          singleDayText && regularText && `Before that: ${regularText}`,
        ];
  return text
    ? { boldPrefix, text: [text, additionalText].filter(Boolean).join(' ') }
    : { boldPrefix: 'Steroid dose:', text: NOT_ENTERED };
}

/** An oral steroid can be entered as a medication, and the steroid line alone would then suggest that none is taken. */
export function listSteroidMedicationRows({ date, medications }: TakingNow): SummaryRow[] {
  return medications
    .filter(({ medication }) => findSteroidDrug(medication.name))
    .map(({ medication }) => ({
      boldPrefix: 'Steroid among current medications:',
      text: `${medication.name} ${getPeriodForDate(medication, date).dose}`.trim(),
    }));
}
