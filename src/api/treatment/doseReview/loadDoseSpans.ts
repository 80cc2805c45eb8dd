import { getLaterDate } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import { getElapsedRange } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';
import { type DoseSpan, listDoseSpans } from '../../../utils/treatment/doseReview/doseSpans';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidRecords } from '../dose/loadSteroidRecords';

/** Returns the spans to review in `range`, oldest first. `range` can start before the journal and end after today. */
export function listReviewSpans(records: SteroidRecords, range: DateRange, today: LocalDate): DoseSpan[] {
  const [firstDate] = [records.doses[0]?.time.localDate, records.steps[0]?.startDate].sort();
  const { startDate, endDate } = getElapsedRange(records, range, today);
  if (!firstDate || firstDate > endDate) return [];
  return listDoseSpans(records, { startDate: getLaterDate(firstDate, startDate), endDate }).filter(
    span => !span.isDoseFreeDay,
  );
}

export async function loadDoseSpans(executor: SqlExecutor, range: DateRange): Promise<DoseSpan[]> {
  return listReviewSpans(await loadSteroidRecords(executor, range), range, getToday(executor.clock));
}
