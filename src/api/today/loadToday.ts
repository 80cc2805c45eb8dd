import { MAX_LOCAL_DATE } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import type { SteroidDose } from '../../utils/treatment/dose/types';
import { NEWEST_PAGE, type HistoryPage } from '../../utils/history/types';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import type { SqlExecutor } from '../database/Database';
import { getLatestDose } from '../treatment/dose/doseRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { NEWEST_FIRST } from '../database/timeColumns';
import { loadHistoryPage } from '../history/loadHistoryPage';

export interface TodaySummary {
  entryPage: HistoryPage;
  latestFss: FssCheckIn | undefined;
  latestDose: SteroidDose | null;
}

export async function loadToday(executor: SqlExecutor, today: LocalDate): Promise<TodaySummary> {
  const [latestFss] = await fssRepository.selectRecords(executor, `ORDER BY ${NEWEST_FIRST} LIMIT 1`);
  const latestDose = await getLatestDose(executor);
  // After westward travel, an entry can be dated later than today.
  const range = { startDate: today, endDate: MAX_LOCAL_DATE };
  const entryPage = await loadHistoryPage(
    executor,
    { range, kinds: ['entry', 'symptom-free-day', 'fatigue-rating'] },
    NEWEST_PAGE,
  );
  return { entryPage, latestFss, latestDose };
}
