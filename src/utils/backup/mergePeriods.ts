import { addDays, compareDates, getLaterDate, MAX_LOCAL_DATE } from '../date/localDate';
import type { LocalDate } from '../date/types';
import { isSameJson } from '../form/isSameJson';
import { getNameKey } from '../text/names';
import { findOverlap } from '../treatment/findOverlap';
import {
  findActivePeriod,
  getLastPeriod,
  getPeriodForDate,
  updatePeriod,
  upsertPeriod,
} from '../treatment/medication/periods';
import type { Medication, MedicationPeriod, PeriodEnd } from '../treatment/medication/types';

function getRegimen({ dose, frequency, schedule }: MedicationPeriod): unknown[] {
  return [getNameKey(dose).replaceAll(' ', ''), schedule ?? getNameKey(frequency)];
}

function getEnd({ endDate, endKind, endReason }: MedicationPeriod): PeriodEnd {
  return { endDate, endKind, endReason };
}

export function hasSameRegimen(left: MedicationPeriod, right: MedicationPeriod): boolean {
  return isSameJson(getRegimen(left), getRegimen(right));
}

/** Returns whether one period of `medication` has the regimen of `period` on each of its days. */
export function isPeriodCovered(period: MedicationPeriod, medication: Medication): boolean {
  const other = findActivePeriod(medication, period.startDate);
  return (
    other !== undefined &&
    hasSameRegimen(period, other) &&
    (other.endDate ?? MAX_LOCAL_DATE) >= (period.endDate ?? MAX_LOCAL_DATE)
  );
}

export function listRemainingPeriods({ periods }: Medication, today: LocalDate): MedicationPeriod[] {
  return periods.filter(({ endDate }) => (endDate ?? today) >= today);
}

/** Returns a value that is equal for two medications exactly if their doses and schedules are, from `today` on. */
export function getRemainingScheduleKey(medication: Medication, today: LocalDate): unknown[] {
  return listRemainingPeriods(medication, today).map(period => [
    ...getRegimen(period),
    getLaterDate(period.startDate, today),
    period.endDate,
  ]);
}

/** Removes from a re-entered `medication` the days before `firstDate` for which `original` has the real history. */
export function removeCoveredDays(medication: Medication, original: Medication, firstDate: LocalDate): Medication {
  const lastCoveredDate = addDays(firstDate, -1);
  const [first = getLastPeriod(medication), ...others] = medication.periods.flatMap(period => {
    const isOngoing = (period.endDate ?? firstDate) >= firstDate;
    const days = isOngoing ? { ...period, endDate: lastCoveredDate } : period;
    if (period.startDate >= firstDate || !original.periods.some(other => findOverlap([other, days]))) return period;
    return isOngoing ? { ...period, startDate: firstDate } : [];
  });
  return { ...medication, periods: [first, ...others] };
}

interface PeriodMerge {
  /** It decides every day from its period of `today` on. */
  current: Medication;
  other: Medication;
  today: LocalDate;
  /** Returns whether `other` has the later version of a period that both have. */
  isOtherNewer(periodId: string): boolean;
}

/** Returns the earlier periods of both sides, by start date. No end is lost to a version that has none. */
function listEarlierPeriods(
  { current, other, today, isOtherNewer }: PeriodMerge,
  anchor: MedicationPeriod,
): MedicationPeriod[] {
  const ownPeriods = current.periods.slice(0, current.periods.indexOf(anchor)).map(period => {
    const version = other.periods.find(({ id }) => id === period.id && isOtherNewer(id));
    if (!version || (period.endDate ?? today) >= today || version.startDate >= anchor.startDate) return period;
    return version.endKind && period.endKind !== 'stopped' ? version : { ...version, ...getEnd(period) };
  });
  const otherPeriods = other.periods
    .filter(
      ({ id, startDate }) =>
        startDate < anchor.startDate && startDate < today && !current.periods.some(own => own.id === id),
    )
    .filter(({ startDate }) => !ownPeriods.some(own => own.startDate === startDate));
  return [...ownPeriods, ...otherPeriods].sort((left, right) => compareDates(left.startDate, right.startDate));
}

/** Returns `current` with the history of both sides. `coalescedIds` are the periods that continue the one before them. */
export function mergePeriods(merge: PeriodMerge): { medication: Medication; coalescedIds: string[] } {
  const { current, other, today } = merge;
  const anchor = getPeriodForDate(current, today);
  const yesterday = addDays(today, -1);
  const earlierPeriods = listEarlierPeriods(merge, anchor);
  const lastEarlier = earlierPeriods.at(-1);
  if (lastEarlier && anchor.startDate > today) {
    const endDate = lastEarlier.endDate !== null && lastEarlier.endDate < today ? lastEarlier.endDate : yesterday;
    earlierPeriods.splice(-1, 1, { ...lastEarlier, endDate, endKind: 'stopped' });
  }
  const isOnlyIn = (side: Medication, { id }: MedicationPeriod): boolean =>
    !(side === current ? other : current).periods.some(period => period.id === id);

  const [first = anchor, ...laterPeriods] = [
    ...earlierPeriods,
    ...current.periods.slice(current.periods.indexOf(anchor)),
  ];
  let medication: Medication = { ...current, periods: [first] };
  const coalescedIds: string[] = [];
  for (const period of laterPeriods) {
    const previous = getLastPeriod(medication);
    const isEnteredTwice = isOnlyIn(other, previous) && isOnlyIn(current, period) && hasSameRegimen(previous, period);
    if (isEnteredTwice && previous.endKind !== 'stopped' && period.dueDate === null) {
      medication = updatePeriod(medication, previous.id, getEnd(period));
      coalescedIds.push(period.id);
    } else if (period.startDate > previous.startDate) {
      medication = upsertPeriod(medication, period, medication.periods.length);
    }
  }
  return { medication, coalescedIds };
}
