import type { SymptomFreeDay } from '../../../utils/entry/types';
import { createRecordRepository } from '../recordRepository';
import { fromTimeColumns, toTimeColumns, type TimeColumns } from '../timeColumns';

export const symptomFreeDayRepository = createRecordRepository<SymptomFreeDay, TimeColumns & { id: string }>({
  table: 'symptom_free_day',
  toRow: ({ id, time }) => ({ id, ...toTimeColumns(time) }),
  fromRow: row => ({ id: row.id, time: fromTimeColumns(row) }),
});
