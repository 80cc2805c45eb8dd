import { listCalendarDays } from '../../api/history/listCalendarDays';
import { loadHistoryPage } from '../../api/history/loadHistoryPage';
import { listLoggedSymptoms } from '../../api/logging/catalog/symptomRepository';
import type { DateRange } from '../../utils/date/types';
import {
  type CalendarDay,
  type HistoryFilter,
  type HistoryPage,
  type HistoryPageRequest,
  NEWEST_PAGE,
} from '../../utils/history/types';
import type { Symptom } from '../../utils/logging/entry/types';
import { defineQuery, journalApi } from '../journalApi';

/** Bounds memory, and the number of pages that one edit reloads. */
const MAX_CACHED_PAGES = 12;

/** `listId` gives each mounted list its own pages, which start where that list does. */
type HistoryQuery = { filter: HistoryFilter; listId: string };

const historyApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryQuery, HistoryPageRequest>({
      ...defineQuery(({ database }, { queryArg, pageParam }) =>
        database.runExclusive(executor => loadHistoryPage(executor, queryArg.filter, pageParam)),
      ),
      keepUnusedDataFor: 0,
      infiniteQueryOptions: {
        initialPageParam: NEWEST_PAGE,
        maxPages: MAX_CACHED_PAGES,
        getNextPageParam: page => page.olderPage,
        getPreviousPageParam: page => page.newerPage,
      },
    }),
    getCalendarMonth: build.query<{ month: DateRange; days: CalendarDay[] }, HistoryFilter & { range: DateRange }>(
      defineQuery(async ({ database }, filter) => ({
        month: filter.range,
        days: await listCalendarDays(database, filter),
      })),
    ),
    listFilterSymptoms: build.query<Symptom[], void>(defineQuery(({ database }) => listLoggedSymptoms(database))),
  }),
});

export const { useListHistoryInfiniteQuery, useGetCalendarMonthQuery, useListFilterSymptomsQuery } = historyApi;
