import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate } from '../../date/types';
import { joinDetails } from '../../text/format';
import { getLastPeriod } from './periods';
import { listOpenSlots } from './slots';
import type { MedicationLog, MedicationPeriod, PeriodEnd } from './types';

/** On its last day, a stopped period counts as ended once nothing is due. */
function hasPeriodEnded(log: MedicationLog, { endDate, endKind }: MedicationPeriod, today: LocalDate): boolean {
  if (endDate !== today) return endDate !== null && endDate < today;
  return endKind === 'stopped' && listOpenSlots(log, today).length === 0;
}

export function isMedicationStopped(log: MedicationLog, today: LocalDate): boolean {
  return hasPeriodEnded(log, getLastPeriod(log.medication), today);
}

/** Returns the period that represents the medication: the first that has not ended, or else the last. */
export function getCurrentPeriod(log: MedicationLog, today: LocalDate): MedicationPeriod {
  return log.medication.periods.find(period => !hasPeriodEnded(log, period, today)) ?? getLastPeriod(log.medication);
}

/** Returns text such as `Since 1 March · 15 mg from 9 January` or `Stopped 18 December · Side effects`. */
export function describeMedicationStatus(
  log: MedicationLog,
  today: LocalDate,
  formatDate: DateFormatter['formatDate'],
): string {
  const { periods } = log.medication;
  const period = getCurrentPeriod(log, today);
  if (period.endDate && isMedicationStopped(log, today)) {
    return joinDetails([`Stopped ${formatDate(period.endDate, today)}`, period.endReason]);
  }
  const index = periods.indexOf(period);
  const nextPeriod = period.endKind === 'changed' ? periods[index + 1] : undefined;
  const startText = formatDate(period.startDate, today);
  const futureStart = index === 0 ? `Starts ${startText}` : `Starts again ${startText}`;
  return joinDetails([
    period.startDate > today ? futureStart : `Since ${startText}`,
    nextPeriod
      ? `${nextPeriod.dose || 'changes'} from ${formatDate(nextPeriod.startDate, today)}`
      : period.endDate && `until ${formatDate(period.endDate, today)}`,
  ]);
}

/** Returns text such as `Stopped: Side effects`. It is empty for a period that continues or changed without a reason. */
export function describePeriodEnd({ endDate, endKind, endReason }: PeriodEnd, today: LocalDate): string {
  if (endKind !== 'stopped') return endReason && `Changed: ${endReason}`;
  const label = endDate !== null && endDate > today ? 'Stop planned' : 'Stopped';
  return endReason ? `${label}: ${endReason}` : label;
}
