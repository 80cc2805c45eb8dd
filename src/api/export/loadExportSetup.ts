import type { Visit } from '../../utils/care/visit/types';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { loadProfile } from '../care/profile/profileRepository';
import { getPreviousVisitDate, visitRepository } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import { getJournalRange } from '../database/getJournalRange';

/** What the Export screen derives its initial choices from. */
export interface ExportSetup {
  journalRange: DateRange | null;
  patientName: string;
  visit: Visit | null;
  previousVisitDate: LocalDate | null;
}

export async function loadExportSetup(executor: SqlExecutor, today: LocalDate, visitId?: string): Promise<ExportSetup> {
  const visit = visitId ? await visitRepository.getById(executor, visitId) : null;
  return {
    journalRange: await getJournalRange(executor),
    patientName: (await loadProfile(executor)).name,
    visit,
    previousVisitDate: visit && (await getPreviousVisitDate(executor, visit, today)),
  };
}
