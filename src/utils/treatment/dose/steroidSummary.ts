import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate, LocalTime } from '../../date/types';
import { capitalizeFirstLetter, joinDetails } from '../../text/format';
import { formatAmounts, formatRegimen } from './formatDose';
import type { DoseRegimen } from './types';

/** The steroid as a line in a list of drugs. */
export interface SteroidSummary {
  /** The latest regular dose above 0, with its amounts in the order recorded. */
  regimen: DoseRegimen;
  /** The last day on which the user says that they took it. */
  lastConfirmedDate: LocalDate;
  /** The first day without it, or null if no stop has been recorded since. */
  stopDate: LocalDate | null;
  /** The requested date is an unconfirmed day, so the journal does not say what is taken on it. */
  isUnconfirmed: boolean;
  times: LocalTime[];
}

export function describeSteroidSummary(
  { regimen, lastConfirmedDate, stopDate, isUnconfirmed, times }: SteroidSummary,
  today: LocalDate,
  { formatDate, formatTime }: DateFormatter,
): { title: string; details: string } {
  if (stopDate) {
    const details = joinDetails([`Stopped ${formatDate(stopDate, today)}`, `last dose ${formatAmounts(regimen)}`]);
    return { title: capitalizeFirstLetter(regimen.drug), details };
  }
  const dateText = formatDate(lastConfirmedDate, today);
  const details = isUnconfirmed
    ? `Not confirmed since ${dateText}`
    : joinDetails([times.map(formatTime).join(', '), `last recorded ${dateText}`]);
  return { title: formatRegimen(regimen), details };
}
