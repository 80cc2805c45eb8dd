import type { LocalDate } from '../../date/types';
import { isSameJson } from '../../form/isSameJson';
import { copyMmrc, type MmrcChoice, type MmrcValues } from '../scales/mmrc';
import type { DayLogRow, RowValues } from './dayLogRows';
import { getHighestMmrc } from './summarizeDayLog';
import type { DayLog } from './types';

export type DayAnswers = Pick<DayLog, 'activityLevel' | 'sleepQuality' | 'notes'>;

/** What the form of one day shows before the user changes anything. */
export interface DayLogBase {
  date: LocalDate;
  storedLog: DayLog | null;
  rows: DayLogRow[];
  latestMmrc: MmrcChoice | null;
}

export interface RowChanges extends Partial<RowValues> {
  /** The result of `getRowVersion` when the changes were made. */
  version: string;
}

/** Only what the user changed, so that a draft never reverts what was stored after it began. */
export interface DayLogDraft extends Partial<DayAnswers> {
  date: LocalDate;
  changesBySymptomId: Record<string, RowChanges>;
  mmrc?: number;
}

export function createEmptyDayLogDraft(date: LocalDate): DayLogDraft {
  return { date, changesBySymptomId: {} };
}

function getRowVersion({ storedEntry, separateEntry }: DayLogRow): string {
  return storedEntry ? [storedEntry.severity, ...storedEntry.organIds].join() : (separateEntry?.id ?? '');
}

/** An entry that was added or re-rated later, as in the full form, supersedes the changes to its row. */
function getRowChanges(row: DayLogRow, draft: DayLogDraft): RowChanges | undefined {
  const changes = draft.changesBySymptomId[row.symptom.id];
  return changes?.version === getRowVersion(row) ? changes : undefined;
}

export function getRowValues(row: DayLogRow, draft: DayLogDraft): RowValues {
  const { version, ...values } = { ...row.initialValues, ...getRowChanges(row, draft) };
  return values;
}

export function changeRows(draft: DayLogDraft, rows: readonly DayLogRow[], values: Partial<RowValues>): DayLogDraft {
  const changesBySymptomId = { ...draft.changesBySymptomId };
  for (const row of rows) {
    changesBySymptomId[row.symptom.id] = { ...getRowChanges(row, draft), ...values, version: getRowVersion(row) };
  }
  return { ...draft, changesBySymptomId };
}

export function listVisibleRows({ rows }: DayLogBase, draft: DayLogDraft): DayLogRow[] {
  return rows.filter(row => row.isListed || row.symptom.id in draft.changesBySymptomId);
}

export function getDayAnswers({ storedLog }: DayLogBase, draft: DayLogDraft): DayAnswers {
  const { activityLevel = null, sleepQuality = null, notes = '' } = { ...storedLog, ...draft };
  return { activityLevel, sleepQuality, notes };
}

/** Returns the grade that the user chose, else that of the stored log, else a copy of a recent one. */
export function getDayMmrc({ date, rows, latestMmrc }: DayLogBase, draft: DayLogDraft): MmrcValues {
  if (draft.mmrc !== undefined) return { mmrc: draft.mmrc, mmrcChosenDate: null };
  const storedEntries = rows.flatMap(row => row.storedEntry ?? []);
  const mmrc = getHighestMmrc(storedEntries);
  if (mmrc === null) return copyMmrc(latestMmrc, date);
  return { mmrc, mmrcChosenDate: storedEntries.find(entry => entry.mmrc === mmrc)?.mmrcChosenDate ?? null };
}

export function hasDayLogChanges(base: DayLogBase, draft: DayLogDraft): boolean {
  const emptyDraft = createEmptyDayLogDraft(base.date);
  return (
    base.rows.some(row => getRowChanges(row, draft) && !isSameJson(getRowValues(row, draft), row.initialValues)) ||
    !isSameJson(getDayAnswers(base, draft), getDayAnswers(base, emptyDraft)) ||
    getDayMmrc(base, draft).mmrc !== getDayMmrc(base, emptyDraft).mmrc
  );
}
