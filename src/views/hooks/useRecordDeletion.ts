import { useCallback } from 'react';

import { useDeleteRecordMutation } from '../../redux/endpoints/historyEndpoints';
import { HISTORY_KIND_NAMES } from '../../utils/history/historyKinds';
import type { HistoryKind } from '../../utils/history/types';
import type { Deletion } from './useDeletion';

/** Returns a function that describes the deletion of a record that History lists. Editors and swipes share it. */
export function useRecordDeletion(): (kind: HistoryKind, id: string) => Deletion {
  const [deleteRecord] = useDeleteRecordMutation();
  return useCallback(
    (kind, id) => ({
      recordName: HISTORY_KIND_NAMES[kind].singular,
      message: kind === 'entry' ? 'Its notes and photos are deleted with it. This cannot be undone.' : undefined,
      deleteRecord: () => deleteRecord({ kind, id }).unwrap(),
    }),
    [deleteRecord],
  );
}
