import { type DayLogFormData, loadDayLogForm } from '../../api/logging/dayLog/loadDayLogForm';
import { revertDayLog, saveDayLog } from '../../api/logging/dayLog/saveDayLog';
import type { LocalDate } from '../../utils/date/types';
import { defineMutation, defineTransaction, type Operation } from '../journalApi';

export type OpenDayLog = DayLogFormData & { formId: string };

export const loadDayLogFormData: Operation<{ date: LocalDate; formId: string }, OpenDayLog> = async (
  { database },
  { date, formId },
) => ({ ...(await database.runExclusive(executor => loadDayLogForm(executor, date))), formId });

export const saveDayLogMutation = defineMutation(saveDayLog);
export const revertDayLogMutation = defineTransaction(revertDayLog);
