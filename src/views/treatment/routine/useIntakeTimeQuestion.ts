import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { getCurrentRecordTime, resolveRecordTime } from '../../../utils/date/recordTime';
import type { RecordTime } from '../../../utils/date/types';
import type { MedicationTreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';
import { isIntervalSlot } from '../../../utils/treatment/routine/routineGroups';

/**
 * Returns a function that resolves to the time at which a ticked `slot` was taken, or to null if nothing is to be stored.
 * It asks about an overdue every-N-weeks slot, because the later due dates count from that time.
 */
export function useIntakeTimeQuestion(): (slot: MedicationTreatmentSlot) => Promise<RecordTime | null> {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { requestChoice } = useFeedback();
  const { formatWeekdayDate } = useDateFormatter();

  return async slot => {
    const now = getCurrentRecordTime(clock);
    if (!isIntervalSlot(slot) || slot.date >= now.localDate) return now;
    const choice = await requestChoice<'due-date' | 'today' | 'other-date'>({
      title: `When did you have ${slot.medication.name}?`,
      message: 'The next dose is counted from that day.',
      isNeutral: true,
      choices: [
        { value: 'due-date', label: formatWeekdayDate(slot.date, now.localDate) },
        { value: 'today', label: 'Today' },
        { value: 'other-date', label: 'Another day' },
      ],
    });
    if (choice === 'other-date') navigate('IntakeForm', { medicationId: slot.medication.id });
    if (choice === 'due-date') return resolveRecordTime(slot.date, slot.time, clock);
    return choice === 'today' ? now : null;
  };
}
