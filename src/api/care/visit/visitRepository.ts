import type { Specialty, Visit } from '../../../utils/care/visit/types';
import type { LocalDate } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';

type VisitRow = {
  id: string;
  local_date: string;
  local_time: string | null;
  specialty: Specialty;
  clinician: string;
  questions: string;
  notes: string;
};

export const visitRepository = createRecordRepository<Visit, VisitRow>({
  table: 'visit',
  toRow: ({ id, localDate, localTime, specialty, clinician, questions, notes }) => ({
    id,
    local_date: localDate,
    local_time: localTime,
    specialty,
    clinician,
    questions,
    notes,
  }),
  fromRow: ({ id, local_date, local_time, specialty, clinician, questions, notes }) => ({
    id,
    localDate: local_date,
    localTime: local_time,
    specialty,
    clinician,
    questions,
    notes,
  }),
});

/** Returns every visit, earliest first. */
export function listVisits(executor: SqlExecutor): Promise<Visit[]> {
  return visitRepository.selectRecords(executor, 'ORDER BY local_date, local_time, id');
}

/** Returns the earliest visit on or after `today`. */
export async function getNextVisit(executor: SqlExecutor, today: LocalDate): Promise<Visit | null> {
  const clauses = 'WHERE local_date >= ? ORDER BY local_date, local_time, id LIMIT 1';
  return (await visitRepository.selectRecords(executor, clauses, [today]))[0] ?? null;
}

/** Returns the date of the last visit of the same specialty that precedes `visit` and is not later than `today`. */
export async function getPreviousVisitDate(
  executor: SqlExecutor,
  visit: Visit,
  today: LocalDate,
): Promise<LocalDate | null> {
  const row = await executor.queryRow<{ localDate: LocalDate | null }>(
    'SELECT max(local_date) AS localDate FROM visit WHERE specialty = ? AND local_date < ? AND local_date <= ?',
    [visit.specialty, visit.localDate, today],
  );
  return row?.localDate ?? null;
}
