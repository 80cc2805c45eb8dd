import { shareErrorLog } from '../../api/settings/diagnostics/shareErrorLog';
import { defineMutation, defineQuery, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

export const { useListErrorLogQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    listErrorLog: build.query<string[], void>({
      ...defineQuery(({ errorReporter }) => errorReporter.listEntries()),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const clearErrorLogMutation = defineMutation(({ errorReporter }) => errorReporter.clearEntries());

export function reportError(error: unknown): AppThunk {
  return (_dispatch, _getState, { errorReporter }) => errorReporter.reportError(error);
}

export function runErrorLogShare(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, context) => shareErrorLog(context);
}
