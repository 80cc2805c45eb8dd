import type { FatigueRating } from '../../utils/logging/scales/types';
import type { RecordSource } from '../../utils/record/types';
import { createRecordRepository } from '../database/recordRepository';
import { fromTimeColumns, type TimeColumns, toTimeColumns } from '../database/timeColumns';

type FatigueRatingRow = TimeColumns & { id: string; rating: number; source: RecordSource };

export const fatigueRatingRepository = createRecordRepository<FatigueRating, FatigueRatingRow>({
  table: 'fatigue_rating',
  toRow: ({ id, time, rating, source }) => ({ id, ...toTimeColumns(time), rating, source }),
  fromRow: row => ({ id: row.id, time: fromTimeColumns(row), rating: row.rating, source: row.source }),
});
