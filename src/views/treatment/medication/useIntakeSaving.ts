import { useMutation } from '../../../redux/hooks';
import {
  addIntakeMutation,
  updateIntakeMutation,
  useLazyGetLogForDateQuery,
} from '../../../redux/treatment/medicationEndpoints';
import { type IntakeValues, toIntake } from '../../../utils/treatment/medication/intakeForm';
import type { Medication, MedicationIntake } from '../../../utils/treatment/medication/types';
import { useRepeatConfirmation } from './useRepeatConfirmation';

/** Resolves to the id of the intake, or to false if the user backed out. */
type IntakeSaver = (
  medication: Medication,
  values: IntakeValues,
  storedIntake: MedicationIntake | null,
) => Promise<string | false>;

/** Saves an intake against the journal as it is at that moment, and asks first if it may repeat a dose. */
export function useIntakeSaving(): IntakeSaver {
  const confirmRepeat = useRepeatConfirmation();
  const [loadLogForDate] = useLazyGetLogForDateQuery();
  const addIntake = useMutation(addIntakeMutation);
  const updateIntake = useMutation(updateIntakeMutation);

  return async (medication, values, storedIntake) => {
    const date = values.time.localDate;
    const log = await loadLogForDate({ medication, date, excludedIntakeId: storedIntake?.id }).unwrap();
    const intake = toIntake(values, log, storedIntake);
    const isSameDose = storedIntake?.status === values.status && storedIntake.time.localDate === date;
    if (!isSameDose && !(await confirmRepeat(log, intake))) return false;
    return (storedIntake ? updateIntake : addIntake)(intake);
  };
}
