import { useRef } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useSaveDosesMutation } from '../../../redux/treatment/doseEndpoints';
import type { Instant } from '../../../utils/date/types';
import { formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import { useAction } from '../../hooks/useAction';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';

const DOUBLE_TAP_MS = 1000;

/** Returns a function that stores a dose at once, with Undo, and resolves to whether it was stored. */
export function useDoseRecording(): (dose: SteroidDose) => Promise<boolean> {
  const { clock } = usePlatform();
  const [saveDoses] = useSaveDosesMutation();
  const getDeletion = useRecordDeletion();
  const runAction = useAction();
  const lastTapRef = useRef<{ id: string; localDate: string; instant: Instant }>(null);

  return dose => {
    // A write can finish between the taps of a double tap. Both then share one id, so that Undo leaves no record.
    const { localDate } = dose.time;
    const lastTap = lastTapRef.current;
    const instant = clock.getNow();
    const isDoubleTap = lastTap?.localDate === localDate && Math.abs(instant - lastTap.instant) < DOUBLE_TAP_MS;
    const id = isDoubleTap ? lastTap.id : dose.id;
    lastTapRef.current = { id, localDate, instant };

    return runAction(() => saveDoses([{ ...dose, id }]).unwrap(), {
      successMessage: `${formatDayRegimen(dose)} ${dose.confirmedFromPrevious ? 'confirmed' : 'recorded'}`,
      undo: getDeletion('dose', id).deleteRecord,
    });
  };
}
