import { getEventName } from '../care/event/describeEvent';
import type { HealthEvent } from '../care/event/types';
import { countDays } from '../date/dateRange';
import { compareDates } from '../date/localDate';
import type { LocalDate } from '../date/types';
import { capitalizeFirstLetter, formatCount } from '../text/format';
import { formatAmounts, formatRegimen } from '../treatment/dose/formatDose';
import { isStopped } from '../treatment/dose/regimen';
import type { DoseRegimen } from '../treatment/dose/types';
import { listMedicationChanges, type MedicationChange } from '../treatment/medication/medicationChanges';
import { formatPeriodDose } from './medicationChart';
import { hasEqualAmounts, listSteroidPeriods, STEROID_DRUG_ID } from './steroidPeriods';
import type { TimelineData } from './types';

/** A medication that lasted at most this long is one change, not a start and a stop. */
const MAX_SHORT_COURSE_DAYS = 14;

/** An event, or the start, change or stop of a drug. */
export type JournalChange = { date: LocalDate; text: string } & (
  | { kind: 'event'; event: HealthEvent; eventNumber: number }
  | { kind: 'dose-change' | 'start-or-stop'; drugId: string; drugName: string }
);

function describeMedicationChange(
  { kind, medication, period, previousPeriod }: MedicationChange,
  firstEntryDate: LocalDate | null,
): string {
  const { name } = medication;
  const dose = formatPeriodDose(medication, period);
  switch (kind) {
    case 'started':
      // The start date defaults to today, so on the journal's first day it need not be the start of the treatment.
      if (period.startDate === firstEntryDate) {
        return period.dose ? `${name} ${dose} first recorded` : `${name} first recorded`;
      }
      return period.dose ? `${name} started at ${dose}` : `${name} started`;
    case 'restarted':
      return period.dose ? `${name} restarted at ${dose}` : `${name} restarted`;
    case 'changed': {
      const previousDose = previousPeriod && formatPeriodDose(medication, previousPeriod);
      return previousDose === dose ? `${name} schedule changed` : `${name} changed from ${previousDose} to ${dose}`;
    }
    case 'stopped':
      return period.endReason ? `${name} stopped: ${period.endReason}` : `${name} stopped`;
  }
}

function countCourseDays({ period, date }: MedicationChange): number {
  return countDays({ startDate: period.startDate, endDate: date });
}

function isEndOfShortCourse(change: MedicationChange): boolean {
  const { kind, previousPeriod } = change;
  return (
    kind === 'stopped' && previousPeriod?.endKind !== 'changed' && countCourseDays(change) <= MAX_SHORT_COURSE_DAYS
  );
}

function describeShortCourse(change: MedicationChange): string {
  const { dose, endReason } = change.period;
  const drug = `${change.medication.name} ${dose}`.trim();
  const days = formatCount(countCourseDays(change), 'day');
  return endReason ? `${drug} for ${days} (${endReason})` : `${drug} for ${days}`;
}

function listMedicationItems({ medications, range, firstEntryDate }: TimelineData): JournalChange[] {
  const changes = listMedicationChanges(
    medications.map(item => item.medication),
    range,
  );
  const shortCourses = new Set(changes.filter(isEndOfShortCourse).map(change => change.period));
  return changes.flatMap((change): JournalChange | [] => {
    const { kind, date, medication, period } = change;
    const drug = { drugId: medication.id, drugName: medication.name };
    if (shortCourses.has(period)) {
      return kind === 'stopped'
        ? { ...drug, kind: 'start-or-stop', date: period.startDate, text: describeShortCourse(change) }
        : [];
    }
    return {
      ...drug,
      kind: kind === 'changed' ? 'dose-change' : 'start-or-stop',
      date,
      text: describeMedicationChange(change, firstEntryDate),
    };
  });
}

function describeSteroidChange(previous: DoseRegimen | null, next: DoseRegimen): string {
  const name = capitalizeFirstLetter(next.drug);
  if (!previous) return `${formatRegimen(next)} first recorded`;
  if (isStopped(next)) return `${capitalizeFirstLetter(previous.drug)} stopped`;
  if (isStopped(previous)) return `${name} started at ${formatAmounts(next)}`;
  return previous.drug === next.drug
    ? `${name} changed from ${formatAmounts(previous)} to ${formatAmounts(next)}`
    : `${formatRegimen(previous)} changed to ${next.drug} ${formatAmounts(next)}`;
}

function listSteroidItems(data: TimelineData): JournalChange[] {
  return listSteroidPeriods(data).flatMap((period, index, periods): JournalChange | [] => {
    const previous = periods[index - 1] ?? data.previousRegimen;
    const isUnchanged = previous ? hasEqualAmounts(previous, period) : isStopped(period);
    if (period.isUnconfirmed || isUnchanged) return [];
    const isDoseChange = previous?.drug === period.drug && !isStopped(previous) && !isStopped(period);
    return {
      kind: isDoseChange ? 'dose-change' : 'start-or-stop',
      date: period.startDate,
      drugId: STEROID_DRUG_ID,
      drugName: capitalizeFirstLetter(period.drug),
      // After unconfirmed days, neither the previous dose nor the day of the change is known.
      text:
        periods[index - 1]?.isUnconfirmed && !isStopped(period)
          ? `${formatRegimen(period)} recorded after unconfirmed days`
          : describeSteroidChange(previous, period),
    };
  });
}

/** Returns the events of `data` and the changes of its drugs, by date. An event can start before the range. */
export function listJournalChanges(data: TimelineData): JournalChange[] {
  const events = data.events.map((event, index): JournalChange => ({
    kind: 'event',
    date: event.startDate,
    text: getEventName(event),
    event,
    eventNumber: index + 1,
  }));
  return [...events, ...listSteroidItems(data), ...listMedicationItems(data)].sort((left, right) =>
    compareDates(left.date, right.date),
  );
}
