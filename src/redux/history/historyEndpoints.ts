import { deleteRows } from '../../api/database/recordRepository';
import { deleteEntry } from '../../api/logging/entry/deleteEntry';
import { HISTORY_TABLES } from '../../api/history/listHistoryKeys';
import { loadHistoryPage } from '../../api/history/loadHistoryPage';
import { listLoggedSymptoms } from '../../api/logging/catalog/symptomRepository';
import type { Symptom } from '../../utils/logging/entry/types';
import {
  NEWEST_PAGE,
  type HistoryFilter,
  type HistoryKind,
  type HistoryPage,
  type HistoryPageRequest,
} from '../../utils/history/types';
import { createQueryFn, journalApi, RECORD_TAGS } from '../journalApi';

/** Bounds memory, and the number of pages that one edit reloads. */
const MAX_CACHED_PAGES = 12;

const TAGS_BY_KIND: Record<HistoryKind, (typeof RECORD_TAGS)[number]> = {
  entry: 'Entry',
  'symptom-free-day': 'SymptomFreeDay',
  fss: 'Fss',
  'fatigue-rating': 'FatigueRating',
  dose: 'Dose',
  intake: 'Intake',
  'test-result': 'TestResult',
};

const historyApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<HistoryPage, HistoryFilter, HistoryPageRequest>({
      infiniteQueryOptions: {
        initialPageParam: NEWEST_PAGE,
        maxPages: MAX_CACHED_PAGES,
        getNextPageParam: page => page.olderPage,
        getPreviousPageParam: page => page.newerPage,
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        database.runExclusive(executor => loadHistoryPage(executor, queryArg, pageParam)),
      ),
      providesTags: [...RECORD_TAGS, 'Symptom', 'Trigger', 'Medication', 'TestMeasure'],
    }),
    listFilterSymptoms: build.query<Symptom[], void>({
      queryFn: createQueryFn(({ database }) => listLoggedSymptoms(database)),
      providesTags: ['Entry', 'Symptom'],
    }),
    deleteRecord: build.mutation<void, { kind: HistoryKind; id: string }>({
      queryFn: createQueryFn((context, { kind, id }) =>
        kind === 'entry'
          ? deleteEntry(context, id)
          : context.database.runTransaction(transaction =>
              deleteRows(transaction, HISTORY_TABLES[kind], 'id = ?', [id], context.clock.getNow()),
            ),
      ),
      invalidatesTags: (_result, _error, { kind }) => (kind === 'entry' ? ['Entry', 'Draft'] : [TAGS_BY_KIND[kind]]),
    }),
  }),
});

export const { useListHistoryInfiniteQuery, useListFilterSymptomsQuery, useDeleteRecordMutation } = historyApi;
