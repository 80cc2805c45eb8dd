import { loadHistoryPage } from '../../api/history/loadHistoryPage';
import { listLoggedSymptoms } from '../../api/logging/catalog/symptomRepository';
import { type HistoryFilter, type HistoryPage, type HistoryPageRequest, NEWEST_PAGE } from '../../utils/history/types';
import type { Symptom } from '../../utils/logging/entry/types';
import { defineQuery, journalApi } from '../journalApi';

/** Bounds memory, and the number of pages that one edit reloads. */
const MAX_CACHED_PAGES = 12;

const historyApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryFilter, HistoryPageRequest>({
      ...defineQuery(({ database }, { queryArg, pageParam }) =>
        database.runExclusive(executor => loadHistoryPage(executor, queryArg, pageParam)),
      ),
      infiniteQueryOptions: {
        initialPageParam: NEWEST_PAGE,
        maxPages: MAX_CACHED_PAGES,
        getNextPageParam: page => page.olderPage,
        getPreviousPageParam: page => page.newerPage,
      },
    }),
    listFilterSymptoms: build.query<Symptom[], void>(defineQuery(({ database }) => listLoggedSymptoms(database))),
  }),
});

export const { useListHistoryInfiniteQuery, useListFilterSymptomsQuery } = historyApi;
