import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useSaveIntakeMutation } from '../../../redux/treatment/medicationEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createIntake, type IntakeTarget } from '../../../utils/treatment/medication/createIntake';
import type { IntakeStatus } from '../../../utils/treatment/medication/types';
import { useAction } from '../../hooks/useAction';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';

export type IntakeRecorder = (target: IntakeTarget, status: IntakeStatus) => void;

/** Records intakes at the current time, each with Undo. */
export function useIntakeRecorder(): IntakeRecorder {
  const { clock } = usePlatform();
  const [saveIntake] = useSaveIntakeMutation();
  const getDeletion = useRecordDeletion();
  const runAction = useAction();

  return (target, status) => {
    const intake = createIntake(target, status, getCurrentRecordTime(clock));
    void runAction(() => saveIntake(intake).unwrap(), {
      successMessage: `${target.medication.name} ${status}`,
      undo: getDeletion('intake', intake.id).deleteRecord,
    });
  };
}
