import { type DoseFormRequest, loadDoseFormValues, loadRecordsForEdit } from '../../api/treatment/dose/doseEditing';
import { saveDoseChanges } from '../../api/treatment/dose/doseRepository';
import { loadDoseTimeline } from '../../api/treatment/dose/loadDoseTimeline';
import { loadSteroidRecords } from '../../api/treatment/dose/loadSteroidRecords';
import { loadSteroidSummary } from '../../api/treatment/dose/loadSteroidSummary';
import { saveSteroidTimes } from '../../api/treatment/dose/steroidTimes';
import { loadDoseSpans } from '../../api/treatment/doseReview/loadDoseSpans';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { TimedRecord } from '../../utils/record/types';
import type { DoseFormValues } from '../../utils/treatment/dose/doseForm';
import type { SteroidSummary } from '../../utils/treatment/dose/steroidSummary';
import type { DailyDose, SteroidRecords } from '../../utils/treatment/dose/types';
import type { DoseSpan } from '../../utils/treatment/doseReview/doseSpans';
import { defineQuery, defineTransaction, journalApi, type Operation } from '../journalApi';
import type { AppThunk } from '../store';

const doseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getSteroidRecords: build.query<SteroidRecords, DateRange>(
      defineQuery(({ database }, range) => database.runExclusive(executor => loadSteroidRecords(executor, range))),
    ),
    getSteroidSummary: build.query<SteroidSummary | null, LocalDate>(
      defineQuery(({ database }, date) => database.runExclusive(executor => loadSteroidSummary(executor, date))),
    ),
    listDailyDoses: build.query<DailyDose[], DateRange>(
      defineQuery(async ({ database }, range) => (await loadDoseTimeline(database, range)).dailyDoses),
    ),
    listDoseSpans: build.query<DoseSpan[], DateRange>(
      defineQuery(({ database }, range) => loadDoseSpans(database, range)),
    ),
  }),
});

export const { useGetSteroidRecordsQuery, useGetSteroidSummaryQuery, useListDailyDosesQuery, useListDoseSpansQuery } =
  doseApi;

export const loadDoseFormData: Operation<DoseFormRequest, DoseFormValues> = ({ database }, request) =>
  loadDoseFormValues(database, request);

/** Resolves to the changes that undo the stored ones. */
export const saveDoseChangesMutation = defineTransaction(saveDoseChanges);
export const saveSteroidTimesMutation = defineTransaction(saveSteroidTimes);

/** The days that a command reads, or the record that it edits. */
export type DoseCommandScope = DateRange | TimedRecord;

/** Reads past the cache, so that a command never acts on records that an earlier tap has changed. */
export function requestSteroidRecords(scope: DoseCommandScope): AppThunk<Promise<SteroidRecords>> {
  return (_dispatch, _getState, { database }) =>
    database.runExclusive(executor =>
      'id' in scope ? loadRecordsForEdit(executor, scope) : loadSteroidRecords(executor, scope),
    );
}
