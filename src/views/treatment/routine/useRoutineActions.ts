import { useNavigation } from '@react-navigation/native';

import type { RoutineChanges } from '../../../api/treatment/routine/saveRoutineChanges';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useSaveRoutineChangesMutation } from '../../../redux/treatment/routineEndpoints';
import { getCurrentRecordTime, getToday } from '../../../utils/date/recordTime';
import { createIntake } from '../../../utils/treatment/medication/intakes';
import type { IntakeStatus, MedicationIntake } from '../../../utils/treatment/medication/types';
import { describeAllTaken } from '../../../utils/treatment/routine/describeSlot';
import type { MedicationTreatmentSlot, TreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';
import { useAction } from '../../hooks/useAction';
import { useSteroidSlots } from '../dose/useSteroidSlots';

export interface RoutineActions {
  /** A null `status` removes the answer. */
  answerSlot(slot: TreatmentSlot, status: IntakeStatus | null): void;
  /** Records the open `slots` of one time as taken, in one transaction after any question about the steroid. */
  takeSlots(slots: readonly TreatmentSlot[]): Promise<unknown>;
}

export function useRoutineActions(): RoutineActions {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const steroidActions = useSteroidSlots();
  const [saveChanges] = useSaveRoutineChangesMutation({ selectFromResult: () => ({}) });
  const runPreparation = useAction();
  const runWrite = useAction();

  function saveWithUndo(changes: RoutineChanges, successMessage: string): Promise<boolean> {
    let inverseChanges: RoutineChanges;
    return runWrite(async () => (inverseChanges = await saveChanges(changes).unwrap()), {
      successMessage,
      undo: () => saveChanges(inverseChanges).unwrap(),
    });
  }

  function createAnswer(slot: MedicationTreatmentSlot, status: IntakeStatus): MedicationIntake {
    return createIntake(slot.medication.id, slot, status, getCurrentRecordTime(clock));
  }

  async function recordAllTaken(slots: readonly TreatmentSlot[]): Promise<void> {
    const steroidSlot = slots.find(slot => slot.kind === 'steroid');
    const tick = steroidSlot && (await steroidActions.prepareTick(steroidSlot));
    const addedIntakes = slots.flatMap(slot => (slot.kind === 'medication' ? createAnswer(slot, 'taken') : []));
    const message = describeAllTaken(slots, tick?.dose ? undefined : steroidSlot);
    if (addedIntakes.length > 0 || tick?.changes.savedDoses.length) {
      if (!(await saveWithUndo({ doseChanges: tick?.changes, deletedIntakes: [], addedIntakes }, message))) return;
    } else if (!tick) {
      showToast({ message });
    }
    tick?.openFollowUp();
  }

  return {
    answerSlot(slot, status) {
      if (slot.kind === 'steroid') return void steroidActions.answerSlot(slot, status);
      const { intake, medication } = slot;
      // A dose from another day also answers that day, so one tap must not delete it.
      if (intake && ![slot.date, getToday(clock)].includes(intake.time.localDate)) {
        return navigate('IntakeForm', { intakeId: intake.id });
      }
      void saveWithUndo(
        { deletedIntakes: intake ? [intake] : [], addedIntakes: status ? [createAnswer(slot, status)] : [] },
        { taken: `${medication.name} taken`, skipped: `${medication.name} skipped`, due: 'Record removed' }[
          status ?? 'due'
        ],
      );
    },

    // The write reports its own outcome, whose message is known only after the questions.
    takeSlots: slots => runPreparation(() => recordAllTaken(slots).then(() => false)),
  };
}
