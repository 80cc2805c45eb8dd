import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { describePeriod } from '../../../utils/treatment/medication/describeSchedule';
import type { MedicationEdit } from '../../../utils/treatment/medication/medicationEdit';
import { findCurrentByName, findNewSteroidDrug } from '../../../utils/treatment/medication/medicationForm';
import { getCurrentPeriod } from '../../../utils/treatment/medication/medicationStatus';
import type { Medication, MedicationLog } from '../../../utils/treatment/medication/types';

export const STEROID_ACTION_LABEL = 'Record as steroid dose';
export const STEROID_MESSAGE =
  'Steroid tablets have their own dose history, which your charts and reports use. ' +
  'Inhalers, creams, drops and infusions belong here.';

const DUPLICATE_MESSAGE = 'Open it to change its dose or schedule. Add a second one only if you take both.';

interface MedicationQuestionOptions {
  edit: MedicationEdit;
  otherLogs: readonly MedicationLog[];
  openDoseEditor(drug: string): void;
  openMedication(medicationId: string): void;
}

/** Returns a function that asks about a duplicate or steroid tablets, and resolves to whether to store the medication. */
export function useMedicationQuestions({
  edit,
  otherLogs,
  openDoseEditor,
  openMedication,
}: MedicationQuestionOptions): (medication: Medication) => Promise<boolean> {
  const { requestChoice } = useFeedback();
  const { formatTime } = useDateFormatter();
  const today = useToday();
  const storedName = edit.log.medication.name;

  async function confirmDuplicate(log: MedicationLog): Promise<boolean> {
    const { id, name } = log.medication;
    const choice = await requestChoice({
      title: `${name} is already on your list`,
      message: [describePeriod(getCurrentPeriod(log, today), formatTime), DUPLICATE_MESSAGE]
        .filter(Boolean)
        .join('\n\n'),
      choices: [
        { value: 'open', label: `Open ${name}` },
        { value: 'add', label: 'Add a second one' },
      ],
    });
    if (choice === 'open') openMedication(id);
    return choice === 'add';
  }

  async function confirmNotTablets(drug: string): Promise<boolean> {
    const choice = await requestChoice({
      title: 'Are these steroid tablets?',
      message: STEROID_MESSAGE,
      choices: [
        { value: 'dose', label: STEROID_ACTION_LABEL },
        { value: 'medication', label: 'Not tablets, save here' },
      ],
    });
    if (choice === 'dose') openDoseEditor(drug);
    return choice === 'medication';
  }

  return async ({ name, periods }) => {
    const duplicate = (name !== storedName || edit.kind === 'restart') && findCurrentByName(otherLogs, name, today);
    if (duplicate) return confirmDuplicate(duplicate);
    const drug = findNewSteroidDrug({ ...(periods[edit.index] ?? periods[0]), name }, storedName);
    return drug ? confirmNotTablets(drug) : true;
  };
}
