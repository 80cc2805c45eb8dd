import { getLatestImport, undoLatestImport } from '../../api/import/importLog';
import type { LatestImport } from '../../utils/import/types';
import { createQueryFn, createTransactionFn, JOURNAL_TAGS, journalApi } from '../journalApi';

const importApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getLatestImport: build.query<LatestImport | null, void>({
      queryFn: createQueryFn(({ database }) => getLatestImport(database)),
      providesTags: ['Property'],
    }),
    undoImport: build.mutation<void, void>({
      queryFn: createTransactionFn((transaction, _argument, now) => undoLatestImport(transaction, now)),
      invalidatesTags: JOURNAL_TAGS,
    }),
  }),
});

export const { useGetLatestImportQuery, useUndoImportMutation } = importApi;
