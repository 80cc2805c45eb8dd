import type { DoseRegimen, SteroidDose } from '../../../utils/dose/types';
import type { RecordSource } from '../../../utils/record/types';
import { createRecordRepository } from '../recordRepository';
import { fromTimeColumns, toTimeColumns, type TimeColumns } from '../timeColumns';

export type RegimenColumns = { drug: string; dose_mg: number; alternate_dose_mg: number | null };

type DoseRow = TimeColumns & RegimenColumns & { id: string; confirmed_from_previous: number; source: RecordSource };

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
