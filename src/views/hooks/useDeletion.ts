import { useCallback } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { capitalizeFirstLetter } from '../../utils/text/format';
import { useAction } from './useAction';

export interface Deletion {
  /** Completes "Delete this …?", as in `entry` or `test result`. */
  recordName: string;
  /** Says what else is deleted with the record. */
  message?: string;
  deleteRecord(): Promise<unknown>;
}

/** Returns a function that asks for confirmation, deletes, and resolves to whether the record was deleted. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const { requestConfirmation } = useFeedback();
  const runAction = useAction();
  return useCallback(
    async ({ recordName, message = 'This cannot be undone.', deleteRecord }) => {
      const question = { title: `Delete this ${recordName}?`, message, confirmLabel: 'Delete', isDestructive: true };
      // The question returns after a failure, because the toast can cover the screen's own Delete button.
      while (await requestConfirmation(question)) {
        const isDeleted = await runAction(deleteRecord, {
          successMessage: `${capitalizeFirstLetter(recordName)} deleted`,
          failureMessage: `Could not delete the ${recordName}. Try again.`,
          event: 'deleted',
        });
        if (isDeleted) return true;
      }
      return false;
    },
    [requestConfirmation, runAction],
  );
}
