import { isInRange } from '../../date/dateRange';
import { MS_PER_MINUTE } from '../../date/localDate';
import type { LocalDate, RecordTime } from '../../date/types';
import { compareRecords } from '../../record/compareRecords';
import { findDayRecord, getLastConfirmedDate } from './effectiveDoses';
import type { DoseChanges, SteroidDose, SteroidRecords, StoredTaperStep } from './types';

/** Returns `records` with `doses` inserted, each replacing any record that has its id. */
export function upsertDoses(records: SteroidRecords, doses: readonly SteroidDose[]): SteroidRecords {
  const dosesById = new Map([...records.doses, ...doses].map(dose => [dose.id, dose]));
  return { ...records, doses: [...dosesById.values()].sort(compareRecords) };
}

export function removeDose(records: SteroidRecords, id: string | null): SteroidRecords {
  return { ...records, doses: records.doses.filter(dose => dose.id !== id) };
}

/** Returns the writes that turn `before` into `after`, which must derive from it by `upsertDoses` and `removeDose`. */
export function diffDoses(before: SteroidRecords, after: SteroidRecords): DoseChanges {
  const unchangedDoses = new Set(before.doses);
  const remainingIds = new Set(after.doses.map(dose => dose.id));
  return {
    savedDoses: after.doses.filter(dose => !unchangedDoses.has(dose)),
    deletedIds: before.doses.map(dose => dose.id).filter(id => !remainingIds.has(id)),
  };
}

/** Marks `dose` as stated in knowledge of the step of its last confirmed day, which then no longer overrules it. */
export function acknowledgePlan(dose: SteroidDose, steps: readonly StoredTaperStep[]): SteroidDose {
  const confirmedDate = getLastConfirmedDate(dose);
  const step = steps.find(candidate => isInRange(confirmedDate, candidate));
  return { ...dose, acknowledgedStepKey: step?.key ?? null, acknowledgedPlanVersion: step?.planVersion ?? null };
}

/** Returns `dose` with `date` as its last confirmed day. That is not the answer to which dose is taken on a new step. */
export function confirmDoseUntil(dose: SteroidDose, date: LocalDate, steps: readonly StoredTaperStep[]): SteroidDose {
  const confirmedUntilDate = date > dose.time.localDate ? date : null;
  const confirmed = acknowledgePlan({ ...dose, confirmedUntilDate, isContinuationUnknown: false }, steps);
  const isSameStep = confirmed.acknowledgedStepKey === dose.acknowledgedStepKey;
  return { ...confirmed, acknowledgedPlanVersion: isSameStep ? dose.acknowledgedPlanVersion : null };
}

/**
 * Returns `time`, moved just after the last record of its day if that is later by less than `toleranceMs`. A typed
 * time has no seconds, so a new record would otherwise lose to one made earlier in the same minute.
 */
export function orderAfterDayRecord(
  time: RecordTime,
  doses: readonly SteroidDose[],
  toleranceMs = MS_PER_MINUTE,
): RecordTime {
  const lastTime = findDayRecord(doses, time.localDate)?.time;
  if (!lastTime || lastTime.instant < time.instant || lastTime.instant - time.instant >= toleranceMs) return time;
  return { ...lastTime, instant: lastTime.instant + 1 };
}
