import type { DoseContext } from '../../../utils/treatment/dose/doseContext';
import type { SqlExecutor } from '../../database/Database';
import { listTaperSteps } from '../course/taperStepRepository';
import { type DoseLookup, getDoseInEffect } from './doseRepository';

export async function loadDoseContext(executor: SqlExecutor, lookup: DoseLookup): Promise<DoseContext> {
  const { localDate, instant, excludedId } = lookup;
  const previousDose = await getDoseInEffect(executor, lookup);
  const lastDose = instant === undefined ? previousDose : await getDoseInEffect(executor, { localDate, excludedId });
  const [step = null] = await listTaperSteps(executor, { startDate: localDate, endDate: localDate });
  return { previousDose, laterDose: lastDose?.id === previousDose?.id ? null : lastDose, step };
}
