import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { readRoutine } from '../../../redux/treatment/routineEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import type { Slot } from '../../../utils/treatment/medication/types';
import { describeSlot, isInfrequentSlot } from '../../../utils/treatment/routine/describeSlot';
import type { TreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';
import { listRemindableGroups } from '../../../utils/treatment/routine/routineGroups';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useRoutineActions } from '../routine/useRoutineActions';

/** Returns a function that performs a reminder's "All taken", and shows what it recorded. */
export function useReminderRecording(): (reminder: Slot) => Promise<void> {
  const dispatch = useAppDispatch();
  const { clock } = usePlatform();
  const formatter = useDateFormatter();
  const { requestConfirmation, showToast } = useFeedback();
  const { takeSlots } = useRoutineActions();
  const reportError = useErrorReporter();

  async function recordGroup({ date, time }: Slot): Promise<void> {
    const now = getCurrentRecordTime(clock);
    const routine = await dispatch(readRoutine(now.localDate));
    const group = listRemindableGroups(routine, now).find(other => other.date === date && other.time === time);
    if (!group) return showToast({ message: 'That reminder is out of date, so nothing was recorded.' });
    const dueSlots = group.slots.filter(slot => slot.status === 'due');
    if (dueSlots.length === 0) return showToast({ message: 'Those doses were already recorded.' });

    const takenSlots: TreatmentSlot[] = [];
    for (const slot of dueSlots) {
      // The notification names no drug, so the user may not know that a weekly or rarer one is among them.
      const isTaken =
        !isInfrequentSlot(slot) ||
        (await requestConfirmation({
          title: `Did you take ${describeSlot(routine, slot, now.localDate, formatter).title}?`,
          message: `It is not one of your daily medications. It was due at ${formatter.formatTime(time)}.`,
          confirmLabel: 'Yes, taken',
          cancelLabel: 'Not yet',
        }));
      if (isTaken) takenSlots.push(slot);
    }
    await takeSlots(takenSlots, group.withheldDrug);
  }

  return reminder =>
    recordGroup(reminder).catch((error: unknown) => {
      reportError(error);
      showToast({ message: 'Your medications could not be loaded, so nothing was recorded.', isError: true });
    });
}
