import { getFssTotal } from '../../../utils/scales/fss';
import type { FssCheckIn } from '../../../utils/scales/types';
import { createRecordRepository } from '../recordRepository';
import { fromTimeColumns, toTimeColumns, type TimeColumns } from '../timeColumns';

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
