import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { getLocalTime } from '../../../utils/date/recordTime';
import { findRepeatedIntake } from '../../../utils/treatment/medication/intakeForm';
import type { MedicationIntake, MedicationLog } from '../../../utils/treatment/medication/types';

/** Returns a function that asks if `intake` may repeat a dose of `log`, and resolves to whether to store it. */
export function useRepeatConfirmation(): (log: MedicationLog, intake: MedicationIntake) => Promise<boolean> {
  const { requestConfirmation } = useFeedback();
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const today = useToday();

  return async (log, intake) => {
    const time = findRepeatedIntake(log, intake)?.time;
    if (!time) return true;
    const { name } = log.medication;
    const timeText = formatTime(getLocalTime(time));
    return requestConfirmation({
      title: 'Record a second dose?',
      message:
        time.localDate === today
          ? `${name} is already recorded as taken today at ${timeText}.`
          : `${name} is already recorded as taken on ${formatWeekdayDate(time.localDate, today)} at ${timeText}.`,
      confirmLabel: 'Record second dose',
    });
  };
}
