import type { DateRange } from '../../../utils/date/types';
import type { DatedRegimen, DoseRegimen, SteroidDose } from '../../../utils/dose/types';
import type { RecordSource } from '../../../utils/record/types';
import type { SqlExecutor } from '../Database';
import { createRecordRepository } from '../recordRepository';
import { fromTimeColumns, OLDEST_FIRST, toTimeColumns, type TimeColumns } from '../timeColumns';

export type RegimenColumns = { drug: string; dose_mg: number; alternate_dose_mg: number | null };

type DoseRow = TimeColumns & RegimenColumns & { id: string; confirmed_from_previous: number; source: RecordSource };

/** The result columns that form a `DoseRegimen`. */
export const REGIMEN_FIELDS = 'drug, dose_mg AS doseMg, alternate_dose_mg AS alternateDoseMg';

export function toRegimenColumns({ drug, doseMg, alternateDoseMg }: DoseRegimen): RegimenColumns {
  return { drug, dose_mg: doseMg, alternate_dose_mg: alternateDoseMg };
}

export function fromRegimenColumns(row: RegimenColumns): DoseRegimen {
  return { drug: row.drug, doseMg: row.dose_mg, alternateDoseMg: row.alternate_dose_mg };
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
    ...fromRegimenColumns(row),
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
