import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../../redux/hooks';
import {
  type DoseCommandScope,
  requestSteroidRecords,
  saveDoseChangesMutation,
} from '../../../redux/treatment/doseEndpoints';
import { describeSavedDose } from '../../../utils/treatment/dose/describeDose';
import { diffDoses } from '../../../utils/treatment/dose/doseChanges';
import type { DoseCommand, DoseFollowUp } from '../../../utils/treatment/dose/doseQuestions';
import type { DoseChanges, SteroidDose } from '../../../utils/treatment/dose/types';
import { useAction } from '../../hooks/useAction';
import { useDoseQuestions } from './useDoseQuestions';

export interface PreparedDoseCommand {
  changes: DoseChanges;
  dose: SteroidDose | undefined;
  /** Opens the form that an answer leads to, if any. Call it once `changes` are stored. */
  openFollowUp(): void;
}

interface DoseCommands {
  /** Asks the questions of `command` and stores nothing. Resolves to null if the user cancels. */
  prepareCommand(scope: DoseCommandScope, command: DoseCommand): Promise<PreparedDoseCommand | null>;
  /** Also stores the result, with Undo. `successMessage` defaults to a description of the record made. */
  runCommand(scope: DoseCommandScope, command: DoseCommand, successMessage?: string): Promise<void>;
}

export function useDoseCommands(): DoseCommands {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const questions = useDoseQuestions();
  const runPreparation = useAction();
  const runWrite = useAction();

  return useMemo(() => {
    function openForm(followUp: DoseFollowUp | undefined): void {
      switch (followUp?.kind) {
        case 'earlier-doses':
          return navigate('EarlierDoses', { range: followUp.range, drug: followUp.drug });
        case 'replace-plan':
          return navigate('TaperPlan', { courseId: followUp.courseId, replaceFromDate: followUp.date });
        case 'other-dose':
          return navigate('DoseEditor', { time: followUp.time, slotTime: followUp.slotTime });
        case undefined:
      }
    }

    const prepareCommand: DoseCommands['prepareCommand'] = async (scope, command) => {
      const records = await dispatch(requestSteroidRecords(scope));
      const update = await command(records, { clock, questions });
      if (!update) return null;
      return {
        changes: diffDoses(records, update.records),
        dose: update.dose,
        openFollowUp: () => openForm(update.followUp),
      };
    };

    async function storeResult(
      { changes, dose, openFollowUp }: PreparedDoseCommand,
      successMessage?: string,
    ): Promise<void> {
      if (changes.savedDoses.length + changes.deletedIds.length === 0) return openFollowUp();
      const storeChanges = (writes: DoseChanges): Promise<DoseChanges> => dispatch(saveDoseChangesMutation(writes));
      const isStored = await runWrite(() => storeChanges(changes), {
        successMessage: successMessage ?? (dose && describeSavedDose(dose)),
        undo: storeChanges,
      });
      if (isStored) openFollowUp();
    }

    const runCommand: DoseCommands['runCommand'] = async (scope, command, successMessage) => {
      await runPreparation(async () => {
        const prepared = await prepareCommand(scope, command);
        if (prepared) await storeResult(prepared, successMessage);
        // The write reports its own outcome, whose message is known only after the questions.
        return false;
      });
    };

    return { prepareCommand, runCommand };
  }, [clock, dispatch, navigate, questions, runPreparation, runWrite]);
}
