import { useEffect, useState } from 'react';

import { usePlatform } from '../../component/platform/PlatformProvider';
import { useSaveIntakeMutation } from '../../redux/endpoints/medicationEndpoints';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import { createIntake, type IntakeTarget } from '../../utils/medication/createIntake';
import type { IntakeStatus } from '../../utils/medication/types';
import { useAction } from '../hooks/useAction';
import { useRecordDeletion } from '../hooks/useRecordDeletion';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface IntakeRecorder {
  /** True briefly after a tap, when the second half of a double tap would land on the row that moved up. */
  isThrottled: boolean;
  recordIntake(target: IntakeTarget, status: IntakeStatus): void;
}

/** Records intakes at the current time, each with Undo. */
export function useIntakeRecorder(): IntakeRecorder {
  const { clock } = usePlatform();
  const [saveIntake] = useSaveIntakeMutation();
  const [isThrottled, setIsThrottled] = useState(false);
  const getDeletion = useRecordDeletion();
  const runAction = useAction();

  useEffect(() => {
    if (!isThrottled) return undefined;
    const timeout = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isThrottled]);

  function recordIntake(target: IntakeTarget, status: IntakeStatus): void {
    const intake = createIntake(target, status, getCurrentRecordTime(clock));
    setIsThrottled(true);
    void runAction(() => saveIntake(intake).unwrap(), {
      successMessage: `${target.medication.name} ${status}`,
      undo: getDeletion('intake', intake.id).deleteRecord,
    });
  }

  return { isThrottled, recordIntake };
}
