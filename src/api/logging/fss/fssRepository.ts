import { getFssTotal } from '../../../utils/logging/scales/fss';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { createRecordRepository } from '../../database/recordRepository';
import { fromTimeColumns, type TimeColumns, toTimeColumns } from '../../database/timeColumns';

type FssRow = TimeColumns & { id: string; items: string; total: number };

export const fssRepository = createRecordRepository<FssCheckIn, FssRow>({
  table: 'fss_check_in',
  toRow: ({ id, time, items }) => ({
    id,
    ...toTimeColumns(time),
    items: JSON.stringify(items),
    total: getFssTotal(items),
  }),
  fromRow: row => ({ id: row.id, time: fromTimeColumns(row), items: JSON.parse(row.items) as number[] }),
});
