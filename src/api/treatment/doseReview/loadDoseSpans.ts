import { getLaterDate } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import { getElapsedRange } from '../../../utils/treatment/dose/steroidDay';
import { type DoseSpan, listDoseSpans } from '../../../utils/treatment/doseReview/doseSpans';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidRecords } from '../dose/loadSteroidRecords';

/** Returns the spans to review in `range`, oldest first. `range` can start before the journal and end after today. */
export async function loadDoseSpans(executor: SqlExecutor, range: DateRange): Promise<DoseSpan[]> {
  const records = await loadSteroidRecords(executor, range);
  const [firstDate] = [records.doses[0]?.time.localDate, records.steps[0]?.startDate].sort();
  const { startDate, endDate } = getElapsedRange(records, range, getToday(executor.clock));
  if (!firstDate || firstDate > endDate) return [];
  return listDoseSpans(records, { startDate: getLaterDate(firstDate, startDate), endDate }).filter(
    span => !span.isDoseFreeDay,
  );
}
