import { saveDoses, type DoseLookup } from '../../api/database/repositories/doseRepository';
import { loadDoseEditReview, loadDoseFormValues, type DoseFormRequest } from '../../api/dose/doseEditing';
import { loadDoseContext } from '../../api/dose/loadDoseContext';
import { loadDoseTimeline } from '../../api/dose/loadDoseTimeline';
import { loadStaleDose, type StaleDose } from '../../api/dose/loadStaleDose';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { DoseContext } from '../../utils/dose/doseContext';
import type { DoseFormValues } from '../../utils/dose/doseForm';
import type { DoseEditReview } from '../../utils/dose/reviewDoseEdit';
import type { DailyDose, SteroidDose, TimedRegimen } from '../../utils/dose/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

const doseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getDoseContext: build.query<DoseContext, DoseLookup>({
      queryFn: createQueryFn(({ database }, lookup) => loadDoseContext(database, lookup)),
      providesTags: ['Dose', 'Course'],
    }),
    getStaleDose: build.query<StaleDose | null, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => loadStaleDose(database, today)),
      providesTags: ['Dose', 'Course'],
    }),
    getDoseFormValues: build.query<DoseFormValues, DoseFormRequest>({
      queryFn: createQueryFn(({ database }, request) => loadDoseFormValues(database, request)),
      providesTags: ['Dose'],
      keepUnusedDataFor: 0,
    }),
    listDailyDoses: build.query<DailyDose[], DateRange>({
      queryFn: createQueryFn(async ({ database }, range) => (await loadDoseTimeline(database, range)).dailyDoses),
      providesTags: ['Dose'],
    }),
    saveDoses: build.mutation<void, SteroidDose[]>({
      queryFn: createTransactionFn(saveDoses),
      invalidatesTags: ['Dose'],
    }),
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
