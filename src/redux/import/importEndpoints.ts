import { getLatestImport, undoLatestImport } from '../../api/import/importLog';
import type { LatestImport, UndoResult } from '../../utils/import/plan/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const importApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getLatestImport: build.query<LatestImport | null, void>(defineQuery(({ database }) => getLatestImport(database))),
    undoImport: build.mutation<UndoResult, void>(
      defineTransaction((transaction, _argument, now) => undoLatestImport(transaction, now)),
    ),
  }),
});

export const { useGetLatestImportQuery, useUndoImportMutation } = importApi;
