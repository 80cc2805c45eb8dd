import { createSummaryFile } from '../../api/care/summary/createSummaryFile';
import { loadMedicalSummary } from '../../api/care/summary/loadMedicalSummary';
import type { OutgoingFile } from '../../api/platform/ShareSheet';
import type { MedicalSummary } from '../../utils/care/summary/types';
import type { LocalDate } from '../../utils/date/types';
import type { TaskOptions } from '../../utils/task/task';
import { defineQuery, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

const summaryApi = journalApi.injectEndpoints({
  endpoints: build => ({
    /** Its argument is today's date, so that it reloads at midnight. */
    getMedicalSummary: build.query<MedicalSummary, LocalDate>({
      ...defineQuery(loadMedicalSummary),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetMedicalSummaryQuery } = summaryApi;

export function runSummaryExport(task: TaskOptions): AppThunk<Promise<OutgoingFile>> {
  return (_dispatch, _getState, context) => createSummaryFile(context, task);
}
