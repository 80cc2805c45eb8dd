import { validateRecordTime } from '../../date/recordTime';
import type { Clock } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { joinDetails } from '../../text/format';
import { createEmptyDetails } from '../entry/createEmptyDetails';
import type { NamedSymptomEntry, Symptom, SymptomEntry } from '../entry/types';
import { clearHiddenFields, type FieldSelection, getMissingFields, getVisibleFields } from '../entry/visibleFields';
import {
  type DayLogBase,
  type DayLogDraft,
  getDayAnswers,
  getDayMmrc,
  getRowValues,
  listVisibleRows,
} from './dayLogDraft';
import { getDayLogEntryId, getDayLogId } from './dayLogIds';
import { getRatingTime } from './dayLogTime';
import { summarizeDayLog } from './summarizeDayLog';
import type { DayLog } from './types';

export type DayLogField = 'rows' | 'mmrc';

export interface DayLogSubmission {
  dayLog: DayLog;
  entries: SymptomEntry[];
  /** The stored ratings whose rows were unchecked. */
  removedEntries: NamedSymptomEntry[];
}

/** A checked row. `values` has an id and a time only if the rating is stored. */
interface Rating {
  values: Omit<SymptomEntry, 'id' | 'time' | 'symptomId'> & { symptom: Symptom };
  stored: (SymptomEntry & FieldSelection) | null;
}

function listRatings(base: DayLogBase, draft: DayLogDraft): Rating[] {
  const dayMmrc = getDayMmrc(base, draft);
  return listVisibleRows(base, draft).flatMap(row => {
    const { isChecked, ...rowValues } = getRowValues(row, draft);
    if (!isChecked) return [];
    const { symptom, storedEntry } = row;
    const stored = storedEntry && { ...storedEntry, symptom };
    const isMmrcKept =
      stored !== null && draft.mmrc === undefined && !getMissingFields({ ...stored, ...rowValues }, stored).mmrc;
    const values = {
      ...(stored ?? { ...createEmptyDetails(), symptom, source: 'phone' as const }),
      ...rowValues,
      ...(!isMmrcKept && dayMmrc),
    };
    return { values: clearHiddenFields(values, stored), stored };
  });
}

function listRemovedEntries({ rows }: DayLogBase, draft: DayLogDraft): NamedSymptomEntry[] {
  return rows.flatMap(row => (row.storedEntry && !getRowValues(row, draft).isChecked ? row.storedEntry : []));
}

export function isMmrcAsked(base: DayLogBase, draft: DayLogDraft): boolean {
  return listRatings(base, draft).some(({ values, stored }) => getVisibleFields(values, stored).mmrc);
}

/** Returns all that saving `draft` would store or remove: `Cough 4 · Fatigue 7 · mMRC 1 · Note`. */
export function summarizeDayLogDraft(base: DayLogBase, draft: DayLogDraft): string {
  const answers = getDayAnswers(base, draft);
  const entries = listRatings(base, draft).map(({ values }) => ({ ...values, symptomName: values.symptom.name }));
  return joinDetails([
    summarizeDayLog(answers, entries),
    answers.notes.trim() && 'Note',
    ...listRemovedEntries(base, draft).map(entry => `Removes ${entry.symptomName}`),
  ]);
}

export function validateDayLog(
  base: DayLogBase,
  draft: DayLogDraft,
  clock: Clock,
): ValidationResult<DayLogSubmission, DayLogField> {
  const { date, storedLog } = base;
  const ratings = listRatings(base, draft);
  const answers = getDayAnswers(base, draft);
  const time = getRatingTime(date, storedLog?.time, clock);
  const dayLog = { id: getDayLogId(date), time: storedLog?.time ?? time, ...answers, notes: answers.notes.trim() };
  const isEmpty = ratings.length === 0 && !dayLog.activityLevel && !dayLog.sleepQuality && !dayLog.notes;
  const isMmrcMissing = ratings.some(({ values, stored }) => getMissingFields(values, stored).mmrc);
  const errors = {
    rows: isEmpty ? 'Tick a symptom, or answer a question below.' : validateRecordTime(time, clock.getNow()),
    mmrc: isMmrcMissing ? 'Choose a breathlessness (mMRC) grade.' : undefined,
  };
  return toValidationResult(errors, () => ({
    dayLog,
    entries: ratings.map(({ values: { symptom, ...values }, stored }) => ({
      ...values,
      id: stored?.id ?? getDayLogEntryId(date, symptom.id),
      time: stored?.time ?? time,
      symptomId: symptom.id,
      sleepQuality: dayLog.sleepQuality,
      dayLogId: dayLog.id,
    })),
    removedEntries: listRemovedEntries(base, draft),
  }));
}
