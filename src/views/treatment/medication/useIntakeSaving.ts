import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import {
  useAddIntakeMutation,
  useLazyGetNearbyLogQuery,
  useUpdateIntakeMutation,
} from '../../../redux/treatment/medicationEndpoints';
import { getLocalTime } from '../../../utils/date/recordTime';
import { findRepeatedIntake, type IntakeValues, toIntake } from '../../../utils/treatment/medication/intakeForm';
import type { Medication, MedicationIntake } from '../../../utils/treatment/medication/types';

/** Resolves to the id of the intake, or to false if the user backed out. */
type IntakeSaver = (
  medication: Medication,
  values: IntakeValues,
  storedIntake: MedicationIntake | null,
) => Promise<string | false>;

/** Saves an intake against the journal as it is at that moment, and asks first if it may repeat a dose. */
export function useIntakeSaving(): IntakeSaver {
  const { requestConfirmation } = useFeedback();
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  const [loadNearbyLog] = useLazyGetNearbyLogQuery();
  const [addIntake] = useAddIntakeMutation();
  const [updateIntake] = useUpdateIntakeMutation();

  function confirmRepeat({ name }: Medication, { time }: MedicationIntake): Promise<boolean> {
    const timeText = formatTime(getLocalTime(time));
    return requestConfirmation({
      title: 'Record a second dose?',
      message:
        time.localDate === today
          ? `${name} is already recorded as taken today at ${timeText}.`
          : `${name} is already recorded as taken on ${formatWeekdayDate(time.localDate, today)} at ${timeText}.`,
      confirmLabel: 'Record second dose',
    });
  }

  return async (medication, values, storedIntake) => {
    const date = values.time.localDate;
    const log = await loadNearbyLog({ medication, date, excludedIntakeId: storedIntake?.id }).unwrap();
    const intake = toIntake(values, log, storedIntake);
    const isSameDose = storedIntake?.status === values.status && storedIntake.time.localDate === date;
    const repeatedIntake = isSameDose ? undefined : findRepeatedIntake(log, intake);
    if (repeatedIntake && !(await confirmRepeat(medication, repeatedIntake))) return false;
    return (storedIntake ? updateIntake : addIntake)(intake).unwrap();
  };
}
