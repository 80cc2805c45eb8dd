import { discardDraft } from '../../api/logging/draft/draftSummaries';
import { symptomFreeDayRepository } from '../../api/logging/entry/symptomFreeDayRepository';
import { loadToday, type TodaySummary } from '../../api/today/loadToday';
import type { LocalDate } from '../../utils/date/types';
import { lruMemoize } from '../../utils/libraries/reduxToolkit';
import { defineMutation, defineQuery, defineTransaction, journalApi } from '../journalApi';
import type { RootState } from '../store';

export const todayApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getToday: build.query<TodaySummary, LocalDate>(defineQuery(loadToday)),
  }),
});

export const { useGetTodayQuery } = todayApi;

export const discardDraftMutation = defineMutation(discardDraft);
export const saveSymptomFreeDayMutation = defineTransaction(symptomFreeDayRepository.saveRecord);

const getQuerySelector = lruMemoize(todayApi.endpoints.getToday.select);

/** Undefined after a failed reload too, because an outdated list of due medications would mislead. */
export function selectTodaySummary(state: RootState, today: LocalDate): TodaySummary | undefined {
  const { data, isError } = getQuerySelector(today)(state);
  return isError ? undefined : data;
}
