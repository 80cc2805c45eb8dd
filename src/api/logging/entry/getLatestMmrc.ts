import type { RecordTime } from '../../../utils/date/types';
import type { MmrcChoice } from '../../../utils/logging/scales/mmrc';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated } from '../../database/timeColumns';

/** Returns the latest grade of any symptom at `time`, apart from that of the entry `excludedId`. */
export function getLatestMmrc(executor: SqlExecutor, time: RecordTime, excludedId = ''): Promise<MmrcChoice | null> {
  return executor.queryRow<MmrcChoice>(
    `SELECT mmrc AS grade, ifnull(mmrc_chosen_date, local_date) AS chosenDate FROM symptom_entry
     WHERE mmrc IS NOT NULL AND (local_date, occurred_at) <= (?, ?) AND id <> ? AND ${excludeFutureDated(executor)}
     ORDER BY local_date DESC, occurred_at DESC, updated_at DESC, id DESC LIMIT 1`,
    [time.localDate, time.instant, excludedId],
  );
}
