import { useMemo } from 'react';

import { capitalizeFirstLetter } from '../../../utils/text/format';
import { answerSlot, tickCurrentSlot } from '../../../utils/treatment/dose/answerSlot';
import type { SteroidSlot } from '../../../utils/treatment/dose/steroidSlots';
import type { SlotAnswer } from '../../../utils/treatment/dose/types';
import { type PreparedDoseCommand, useDoseCommands } from './useDoseCommands';

interface SteroidSlotActions {
  /** Asks any questions, then stores the answer with Undo. A null `status` clears the answer. */
  answerSlot(slot: SteroidSlot, status: SlotAnswer['status'] | null): Promise<void>;
  /** Prepares the tick of "All taken". Resolves to null if the steroid must be left as it is. */
  prepareTick(slot: SteroidSlot): Promise<PreparedDoseCommand | null>;
}

export function useSteroidSlots(): SteroidSlotActions {
  const { prepareCommand, runCommand } = useDoseCommands();
  return useMemo(
    () => ({
      answerSlot: (slot, status) =>
        runCommand(
          { startDate: slot.date, endDate: slot.date },
          (records, context) => answerSlot(records, slot, status, context),
          status === null ? `${capitalizeFirstLetter(slot.drug)} is due again` : undefined,
        ),
      prepareTick: slot =>
        prepareCommand({ startDate: slot.date, endDate: slot.date }, (records, context) =>
          tickCurrentSlot(records, slot, context),
        ),
    }),
    [prepareCommand, runCommand],
  );
}
