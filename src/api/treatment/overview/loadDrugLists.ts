import type { LocalDate } from '../../../utils/date/types';
import type { SteroidSummary } from '../../../utils/treatment/dose/steroidSummary';
import { isMedicationStopped } from '../../../utils/treatment/medication/medicationStatus';
import type { MedicationLog } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidSummary } from '../dose/loadSteroidSummary';
import { loadCurrentLogs } from '../medication/loadMedicationLogs';

export type ListedDrug = SteroidSummary | MedicationLog;

/** The steroid comes first in its list. */
export interface DrugLists {
  currentDrugs: ListedDrug[];
  stoppedDrugs: ListedDrug[];
  hasSteroid: boolean;
}

export async function loadDrugLists(executor: SqlExecutor, today: LocalDate): Promise<DrugLists> {
  const steroid = await loadSteroidSummary(executor, today);
  const drugs = [...(steroid ? [steroid] : []), ...(await loadCurrentLogs(executor, today))];
  const isStopped = (drug: ListedDrug): boolean =>
    'medication' in drug ? isMedicationStopped(drug, today) : drug.stopDate !== null;
  return {
    currentDrugs: drugs.filter(drug => !isStopped(drug)),
    stoppedDrugs: drugs.filter(isStopped),
    hasSteroid: steroid !== null,
  };
}
