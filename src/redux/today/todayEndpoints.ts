import { symptomFreeDayRepository } from '../../api/logging/entry/symptomFreeDayRepository';
import { loadToday, type TodaySummary } from '../../api/today/loadToday';
import type { LocalDate } from '../../utils/date/types';
import type { SymptomFreeDay } from '../../utils/logging/entry/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

const todayApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getToday: build.query<TodaySummary, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => database.runExclusive(executor => loadToday(executor, today))),
      providesTags: ['Entry', 'SymptomFreeDay', 'FatigueRating', 'Fss', 'Dose', 'Symptom', 'Trigger'],
    }),
    saveSymptomFreeDay: build.mutation<void, SymptomFreeDay>({
      queryFn: createTransactionFn(symptomFreeDayRepository.saveRecord),
      invalidatesTags: ['SymptomFreeDay'],
    }),
  }),
});

export const { useGetTodayQuery, useSaveSymptomFreeDayMutation } = todayApi;
