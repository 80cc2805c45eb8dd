import { useNavigation } from '@react-navigation/native';

import type { RoutineChanges } from '../../../api/treatment/routine/saveRoutineChanges';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useMutation } from '../../../redux/hooks';
import { saveRoutineChangesMutation } from '../../../redux/treatment/routineEndpoints';
import { getCurrentRecordTime, getToday } from '../../../utils/date/recordTime';
import { createIntake } from '../../../utils/treatment/medication/intakes';
import type { IntakeStatus, MedicationIntake } from '../../../utils/treatment/medication/types';
import { describeAllTaken, isInfrequentSlot } from '../../../utils/treatment/routine/describeSlot';
import type { MedicationTreatmentSlot, TreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';
import { useAction } from '../../hooks/useAction';
import { useSteroidSlots } from '../dose/useSteroidSlots';
import { useRepeatConfirmation } from '../medication/useRepeatConfirmation';
import { useIntakeTimeQuestion } from './useIntakeTimeQuestion';

export interface RoutineActions {
  /** A null `status` removes the answer. */
  answerSlot(slot: TreatmentSlot, status: IntakeStatus | null): Promise<void>;
  /**
   * Records the open `slots` of one time as taken, in one transaction after any question about the steroid. The toast
   * names `withheldDrug` as not recorded.
   */
  takeSlots(slots: readonly TreatmentSlot[], withheldDrug: string | undefined): Promise<unknown>;
}

export function useRoutineActions(): RoutineActions {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const steroidActions = useSteroidSlots();
  const confirmRepeat = useRepeatConfirmation();
  const requestIntakeTime = useIntakeTimeQuestion();
  const saveChanges = useMutation(saveRoutineChangesMutation);
  const runPreparation = useAction();
  const runWrite = useAction();

  function saveWithUndo(changes: RoutineChanges, successMessage: string): Promise<boolean> {
    return runWrite(() => saveChanges(changes), {
      successMessage,
      undo: saveChanges,
    });
  }

  /** Resolves to no intake if the user declines a question about a weekly or rarer drug. */
  async function prepareAnswer(slot: MedicationTreatmentSlot, status: IntakeStatus): Promise<MedicationIntake[]> {
    const time = status === 'taken' ? await requestIntakeTime(slot) : getCurrentRecordTime(clock);
    if (!time) return [];
    const intake = createIntake(slot.medication.id, slot, status, time);
    return !isInfrequentSlot(slot) || (await confirmRepeat(slot, intake)) ? [intake] : [];
  }

  async function recordAllTaken(slots: readonly TreatmentSlot[], withheldDrug: string | undefined): Promise<void> {
    const steroidSlot = slots.find(slot => slot.kind === 'steroid');
    const tick = steroidSlot && (await steroidActions.prepareTick(steroidSlot));
    const takenSlots: TreatmentSlot[] = steroidSlot && tick?.dose ? [steroidSlot] : [];
    const addedIntakes: MedicationIntake[] = [];
    for (const slot of slots) {
      const intakes = slot.kind === 'medication' ? await prepareAnswer(slot, 'taken') : [];
      if (intakes.length > 0) takenSlots.push(slot);
      addedIntakes.push(...intakes);
    }
    const message = describeAllTaken(takenSlots, tick?.dose ? undefined : (steroidSlot?.drug ?? withheldDrug));
    if (addedIntakes.length > 0 || tick?.changes.savedDoses.length) {
      if (!(await saveWithUndo({ doseChanges: tick?.changes, deletedIntakes: [], addedIntakes }, message))) return;
    } else if (!tick) {
      showToast({ message });
    }
    tick?.openFollowUp();
  }

  return {
    async answerSlot(slot, status) {
      if (slot.kind === 'steroid') return steroidActions.answerSlot(slot, status);
      const { intake, medication } = slot;
      // A dose from another day also answers that day, so one tap must not delete it.
      if (intake && ![slot.date, getToday(clock)].includes(intake.time.localDate)) {
        return navigate('IntakeForm', { intakeId: intake.id });
      }
      const addedIntakes = status ? await prepareAnswer(slot, status) : [];
      if (status && addedIntakes.length === 0) return;
      await saveWithUndo(
        { deletedIntakes: intake ? [intake] : [], addedIntakes },
        { taken: `${medication.name} taken`, skipped: `${medication.name} skipped`, due: 'Record removed' }[
          status ?? 'due'
        ],
      );
    },

    // The write reports its own outcome, whose message is known only after the questions.
    takeSlots: (slots, withheldDrug) => runPreparation(() => recordAllTaken(slots, withheldDrug).then(() => false)),
  };
}
