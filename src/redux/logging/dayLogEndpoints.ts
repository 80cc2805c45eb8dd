import { type DayLogFormData, loadDayLogForm } from '../../api/logging/dayLog/loadDayLogForm';
import { revertDayLog, saveDayLog } from '../../api/logging/dayLog/saveDayLog';
import type { LocalDate } from '../../utils/date/types';
import { defineMutation, defineStaticQuery, defineTransaction, journalApi } from '../journalApi';

export type OpenDayLog = DayLogFormData & { formId: string };

const dayLogApi = journalApi.injectEndpoints({
  endpoints: build => ({
    // `formId` gives each form its own result. It is static, so that no row changes under the user's finger.
    loadDayLogForm: build.query<OpenDayLog, { date: LocalDate; formId: string }>({
      ...defineStaticQuery(async ({ database }, { date, formId }) => ({
        ...(await database.runExclusive(executor => loadDayLogForm(executor, date))),
        formId,
      })),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useLoadDayLogFormQuery } = dayLogApi;

export const saveDayLogMutation = defineMutation(saveDayLog);
export const revertDayLogMutation = defineTransaction(revertDayLog);
