import { discardDraft, type DraftSummary } from '../../api/logging/draft/draftSummaries';
import { symptomFreeDayRepository } from '../../api/logging/entry/symptomFreeDayRepository';
import { loadToday, type TodaySummary } from '../../api/today/loadToday';
import type { LocalDate } from '../../utils/date/types';
import type { SymptomFreeDay } from '../../utils/logging/entry/types';
import { defineMutation, defineQuery, defineTransaction, journalApi } from '../journalApi';

const todayApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getToday: build.query<TodaySummary, LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => loadToday(executor, today))),
    ),
    discardDraft: build.mutation<void, DraftSummary>(defineMutation(discardDraft)),
    saveSymptomFreeDay: build.mutation<void, SymptomFreeDay>(defineTransaction(symptomFreeDayRepository.saveRecord)),
  }),
});

export const { useGetTodayQuery, useDiscardDraftMutation, useSaveSymptomFreeDayMutation } = todayApi;
