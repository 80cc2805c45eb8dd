import { saveDoses, type DoseLookup } from '../../api/treatment/dose/doseRepository';
import { loadDoseEditReview, loadDoseFormValues, type DoseFormRequest } from '../../api/treatment/dose/doseEditing';
import { loadDoseContext } from '../../api/treatment/dose/loadDoseContext';
import { loadDoseTimeline } from '../../api/treatment/dose/loadDoseTimeline';
import { loadStaleDose, type StaleDose } from '../../api/treatment/dose/loadStaleDose';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { DoseContext } from '../../utils/treatment/dose/doseContext';
import type { DoseFormValues } from '../../utils/treatment/dose/doseForm';
import type { DoseEditReview } from '../../utils/treatment/dose/reviewDoseEdit';
import type { DailyDose, SteroidDose, TimedRegimen } from '../../utils/treatment/dose/types';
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
