import { useCallback } from 'react';

import { useDeleteRecordMutation } from '../../redux/history/historyEndpoints';
import { HISTORY_KIND_NAMES } from '../../utils/history/historyKinds';
import type { HistoryKind } from '../../utils/history/types';
import type { Deletion } from './useDeletion';

const MESSAGES_BY_KIND: Partial<Record<HistoryKind, string>> = {
  entry: 'Its notes and photos are deleted with it. This cannot be undone.',
  dose: 'Later confirmations of this dose stay. To correct them too, edit this record instead. This cannot be undone.',
};

/** Returns a function that describes the deletion of a record that History lists. Editors and swipes share it. */
export function useRecordDeletion(): (kind: HistoryKind, id: string) => Deletion {
  const [deleteRecord] = useDeleteRecordMutation();
  return useCallback(
    (kind, id) => ({
      recordName: HISTORY_KIND_NAMES[kind].singular,
      message: MESSAGES_BY_KIND[kind],
      deleteRecord: () => deleteRecord({ kind, id }).unwrap(),
    }),
    [deleteRecord],
  );
}
