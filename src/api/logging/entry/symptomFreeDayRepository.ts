import type { SymptomFreeDay } from '../../../utils/logging/entry/types';
import { createRecordRepository } from '../../database/recordRepository';
import { fromTimeColumns, type TimeColumns, toTimeColumns } from '../../database/timeColumns';

export const symptomFreeDayRepository = createRecordRepository<SymptomFreeDay, TimeColumns & { id: string }>({
  table: 'symptom_free_day',
  toRow: ({ id, time }) => ({ id, ...toTimeColumns(time) }),
  fromRow: row => ({ id: row.id, time: fromTimeColumns(row) }),
});
