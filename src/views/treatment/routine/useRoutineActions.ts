import { useNavigation } from '@react-navigation/native';

import type { RoutineChanges } from '../../../api/treatment/routine/saveRoutineChanges';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useSaveRoutineChangesMutation } from '../../../redux/treatment/routineEndpoints';
import { getCurrentRecordTime, getToday } from '../../../utils/date/recordTime';
import { formatList } from '../../../utils/treatment/medication/describeSchedule';
import { createIntake } from '../../../utils/treatment/medication/intakes';
import type { IntakeStatus, MedicationIntake } from '../../../utils/treatment/medication/types';
import { getSlotName } from '../../../utils/treatment/routine/describeSlot';
import type { MedicationTreatmentSlot, TreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';
import { useAction } from '../../hooks/useAction';

export interface RoutineActions {
  /** A null `status` removes the answer. */
  answerSlot(slot: TreatmentSlot, status: IntakeStatus | null): void;
  /** Records the open `slots` as taken in one transaction, and names each drug in the result. */
  takeSlots(slots: readonly TreatmentSlot[]): Promise<void>;
}

export function useRoutineActions(): RoutineActions {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const [saveChanges] = useSaveRoutineChangesMutation();
  const runAction = useAction();

  function saveWithUndo(changes: RoutineChanges, successMessage: string): Promise<boolean> {
    let inverseChanges: RoutineChanges;
    return runAction(async () => (inverseChanges = await saveChanges(changes).unwrap()), {
      successMessage,
      undo: () => saveChanges(inverseChanges).unwrap(),
    });
  }

  function createAnswer(slot: MedicationTreatmentSlot, status: IntakeStatus): MedicationIntake {
    return createIntake(slot.medication.id, slot, status, getCurrentRecordTime(clock));
  }

  return {
    answerSlot(slot, status) {
      const { intake, medication } = slot;
      // A dose from another day also answers that day, so one tap must not delete it.
      if (intake && ![slot.date, getToday(clock)].includes(intake.time.localDate)) {
        return navigate('IntakeForm', { intakeId: intake.id });
      }
      void saveWithUndo(
        { deletedIntakes: intake ? [intake] : [], addedIntakes: status ? [createAnswer(slot, status)] : [] },
        status ? `${medication.name} ${status}` : `${medication.name} is due again`,
      );
    },

    async takeSlots(slots) {
      if (slots.length === 0) return;
      const addedIntakes = slots.map(slot => createAnswer(slot, 'taken'));
      await saveWithUndo({ deletedIntakes: [], addedIntakes }, `${formatList(slots.map(getSlotName))} taken`);
    },
  };
}
