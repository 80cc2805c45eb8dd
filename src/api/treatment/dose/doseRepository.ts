import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { DateRange, Instant, LocalDate } from '../../../utils/date/types';
import type { RecordSource, TimedRecord } from '../../../utils/record/types';
import type { DatedRegimen, DoseRegimen, SteroidDose } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import {
  fromTimeColumns,
  NEWEST_FIRST,
  OLDEST_FIRST,
  type TimeColumns,
  toTimeColumns,
} from '../../database/timeColumns';

type RegimenColumns = { drug: string; dose_mg: number; alternate_dose_mg: number | null };

type DoseRow = TimeColumns & RegimenColumns & { id: string; confirmed_from_previous: number; source: RecordSource };

/** The result columns that form a `DoseRegimen`. */
export const REGIMEN_FIELDS = 'drug, dose_mg AS doseMg, alternate_dose_mg AS alternateDoseMg';

export function toRegimenColumns({ drug, doseMg, alternateDoseMg }: DoseRegimen): RegimenColumns {
  return { drug, dose_mg: doseMg, alternate_dose_mg: alternateDoseMg };
}

export const doseRepository = createRecordRepository<SteroidDose, DoseRow>({
  table: 'steroid_dose',
  toRow: dose => ({
    id: dose.id,
    ...toTimeColumns(dose.time),
    ...toRegimenColumns(dose),
    confirmed_from_previous: Number(dose.confirmedFromPrevious),
    source: dose.source,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    drug: row.drug,
    doseMg: row.dose_mg,
    alternateDoseMg: row.alternate_dose_mg,
    confirmedFromPrevious: row.confirmed_from_previous === 1,
    source: row.source,
  }),
});

/** Returns the records in `range` and on the nearest recorded day on each side of it, oldest first. */
export function listRegimensAround(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<DatedRegimen[]> {
  return executor.queryRows(
    `SELECT local_date AS localDate, ${REGIMEN_FIELDS} FROM steroid_dose
    WHERE local_date BETWEEN coalesce((SELECT max(local_date) FROM steroid_dose WHERE local_date < ?), ?)
      AND coalesce((SELECT min(local_date) FROM steroid_dose WHERE local_date > ?), ?)
    ORDER BY ${OLDEST_FIRST}`,
    [startDate, startDate, endDate, endDate],
  );
}

export interface DoseLookup {
  localDate: LocalDate;
  /** Defaults to the end of `localDate`. */
  instant?: Instant;
  /** The id of a record to ignore, because it is being edited. It also breaks a tie on `instant`. */
  excludedId?: string;
}

export async function getDoseInEffect(executor: SqlExecutor, lookup: DoseLookup): Promise<SteroidDose | null> {
  const { localDate, instant = Number.MAX_SAFE_INTEGER, excludedId } = lookup;
  const [condition, parameters] = excludedId
    ? ['(local_date, occurred_at, id) < (?, ?, ?) AND id <> ?', [localDate, instant, excludedId, excludedId]]
    : ['(local_date, occurred_at) <= (?, ?)', [localDate, instant]];
  const clauses = `WHERE ${condition} ORDER BY ${NEWEST_FIRST} LIMIT 1`;
  return (await doseRepository.selectRecords(executor, clauses, parameters))[0] ?? null;
}

/** Returns the confirmations between `record` and the next dose that is not a confirmation, oldest first. */
export async function listLaterConfirmations(executor: SqlExecutor, { id, time }: TimedRecord): Promise<SteroidDose[]> {
  const isLater = '(local_date, occurred_at, id) > (?, ?, ?) AND id <> ?';
  const position = [time.localDate, time.instant, id, id];
  const doses = await doseRepository.selectRecords(
    executor,
    `WHERE ${isLater} AND local_date <= coalesce(
      (SELECT min(local_date) FROM steroid_dose WHERE ${isLater} AND NOT confirmed_from_previous), ?)
    ORDER BY ${OLDEST_FIRST}`,
    [...position, ...position, MAX_LOCAL_DATE],
  );
  const changeIndex = doses.findIndex(dose => !dose.confirmedFromPrevious);
  return changeIndex < 0 ? doses : doses.slice(0, changeIndex);
}

export async function saveDoses(transaction: SqlExecutor, doses: readonly SteroidDose[], now: Instant): Promise<void> {
  for (const dose of doses) await doseRepository.saveRecord(transaction, dose, now);
}

export function getLatestDose(executor: SqlExecutor): Promise<SteroidDose | null> {
  return getDoseInEffect(executor, { localDate: MAX_LOCAL_DATE });
}
