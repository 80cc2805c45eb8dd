import type { Visit } from '../../utils/care/visit/types';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { loadProfile } from '../care/profile/profileRepository';
import { getPreviousVisitDate, visitRepository } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import { getJournalRange } from '../database/getJournalRange';
import { RECORD_TABLES } from '../database/tableRegistry';

const FIRST_DATES = RECORD_TABLES.map(({ name, dateColumn }) => `SELECT min(${dateColumn}) AS date FROM ${name}`);

/** What the Export screen derives its initial choices from. */
export interface ExportSetup {
  /** Starts with the first record of any kind, such as a medication that ended before the first entry. */
  recordRange: DateRange | null;
  patientName: string;
  visit: Visit | null;
  previousVisitDate: LocalDate | null;
}

async function getRecordRange(executor: SqlExecutor, today: LocalDate): Promise<DateRange | null> {
  const row = await executor.queryRow<{ startDate: LocalDate | null }>(
    `SELECT min(date) AS startDate FROM (${FIRST_DATES.join(' UNION ALL ')})`,
  );
  if (!row?.startDate) return null;
  return { startDate: row.startDate, endDate: (await getJournalRange(executor))?.endDate ?? today };
}

export async function loadExportSetup(executor: SqlExecutor, today: LocalDate, visitId?: string): Promise<ExportSetup> {
  const visit = visitId ? await visitRepository.getById(executor, visitId) : null;
  return {
    recordRange: await getRecordRange(executor, today),
    patientName: (await loadProfile(executor)).name,
    visit,
    previousVisitDate: visit && (await getPreviousVisitDate(executor, visit, today)),
  };
}
