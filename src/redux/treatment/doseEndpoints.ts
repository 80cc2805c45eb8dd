import { type DoseFormRequest, loadDoseEditReview, loadDoseFormValues } from '../../api/treatment/dose/doseEditing';
import { type DoseLookup, saveDoses } from '../../api/treatment/dose/doseRepository';
import { loadDoseContext } from '../../api/treatment/dose/loadDoseContext';
import { loadDoseTimeline } from '../../api/treatment/dose/loadDoseTimeline';
import { loadStaleDose, type StaleDose } from '../../api/treatment/dose/loadStaleDose';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { DoseContext } from '../../utils/treatment/dose/doseContext';
import type { DoseFormValues } from '../../utils/treatment/dose/doseForm';
import type { DoseEditReview } from '../../utils/treatment/dose/reviewDoseEdit';
import type { DailyDose, SteroidDose, TimedRegimen } from '../../utils/treatment/dose/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

const doseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getDoseContext: build.query<DoseContext, DoseLookup>(
      defineQuery(({ database }, lookup) => loadDoseContext(database, lookup)),
    ),
    getStaleDose: build.query<StaleDose | null, LocalDate>(
      defineQuery(({ database }, today) => loadStaleDose(database, today)),
    ),
    getDoseFormValues: build.query<DoseFormValues, DoseFormRequest>({
      ...defineQuery(({ database }, request) => loadDoseFormValues(database, request)),
      keepUnusedDataFor: 0,
    }),
    listDailyDoses: build.query<DailyDose[], DateRange>(
      defineQuery(async ({ database }, range) => (await loadDoseTimeline(database, range)).dailyDoses),
    ),
    saveDoses: build.mutation<void, SteroidDose[]>(defineTransaction(saveDoses)),
  }),
});

export const {
  useGetDoseContextQuery,
  useLazyGetDoseContextQuery,
  useGetStaleDoseQuery,
  useGetDoseFormValuesQuery,
  useListDailyDosesQuery,
  useSaveDosesMutation,
} = doseApi;

export function requestDoseEditReview(edit: TimedRegimen): AppThunk<Promise<DoseEditReview>> {
  return (_dispatch, _getState, { database }) => loadDoseEditReview(database, edit);
}
