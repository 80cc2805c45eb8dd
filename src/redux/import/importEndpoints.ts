import { getLatestImport, undoLatestImport } from '../../api/import/importLog';
import type { LatestImport } from '../../utils/import/plan/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const importApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getLatestImport: build.query<LatestImport | null, void>(defineQuery(({ database }) => getLatestImport(database))),
  }),
});

export const { useGetLatestImportQuery } = importApi;

export const undoImportMutation = defineTransaction((transaction, _argument: void, now) =>
  undoLatestImport(transaction, now),
);
