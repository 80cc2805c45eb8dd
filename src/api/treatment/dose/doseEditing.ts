import type { RecordTime } from '../../../utils/date/types';
import { createDoseFormValues, type DoseFormValues, toDoseFormValues } from '../../../utils/treatment/dose/doseForm';
import { type DoseEditReview, reviewDoseEdit } from '../../../utils/treatment/dose/reviewDoseEdit';
import type { TimedRegimen } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { doseRepository, getDoseInEffect, listLaterConfirmations } from './doseRepository';
import { loadDoseContext } from './loadDoseContext';

export interface DoseFormRequest {
  doseId?: string;
  /** The time of a new record. */
  time: RecordTime;
  drug?: string;
}

export async function loadDoseFormValues(
  executor: SqlExecutor,
  { doseId, time, drug }: DoseFormRequest,
): Promise<DoseFormValues> {
  if (doseId === undefined) return createDoseFormValues(time, await loadDoseContext(executor, time), drug);
  const dose = await doseRepository.getById(executor, doseId);
  if (!dose) throw new Error('doseId must be the id of a stored dose');
  return toDoseFormValues(dose);
}

export async function loadDoseEditReview(executor: SqlExecutor, edit: TimedRegimen): Promise<DoseEditReview> {
  return reviewDoseEdit(edit, {
    original: await doseRepository.getById(executor, edit.id),
    previousDose: await getDoseInEffect(executor, { ...edit.time, excludedId: edit.id }),
    laterConfirmations: await listLaterConfirmations(executor, edit),
  });
}
