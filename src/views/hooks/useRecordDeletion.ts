import { useCallback } from 'react';

import { useMutation } from '../../redux/hooks';
import { deleteRecordMutation } from '../../redux/record/recordEndpoints';
import type { RecordKind } from '../../utils/record/recordKinds';
import { MEDICATION_DELETION_TEXT } from '../../utils/treatment/medication/deletionTexts';
import type { Deletion } from './useDeletion';

const TEXTS_BY_KIND: Record<RecordKind, Omit<Deletion, 'deleteRecord'>> = {
  'day-log': {
    recordName: 'day log',
    message:
      'Its ratings are deleted with it, with their notes and photos. Entries that you logged separately stay. This cannot be undone.',
  },
  entry: { recordName: 'entry', message: 'Its notes and photos are deleted with it. This cannot be undone.' },
  'symptom-free-day': { recordName: 'symptom-free day' },
  fss: { recordName: 'check-in' },
  'fatigue-rating': { recordName: 'fatigue rating' },
  dose: {
    recordName: 'dose record',
    message:
      'Later confirmations of this dose stay. To correct them too, edit this record instead. This cannot be undone.',
  },
  course: {
    recordName: 'course',
    message: 'Its notes and taper plan are deleted with it. Recorded doses stay. This cannot be undone.',
  },
  medication: MEDICATION_DELETION_TEXT,
  intake: { recordName: 'medication record' },
  visit: { recordName: 'visit' },
  'test-result': { recordName: 'test result' },
  event: { recordName: 'event' },
};

/** Returns a function that describes the deletion of a record. Editors, swipes and Undo share it. */
export function useRecordDeletion(): (kind: RecordKind, id: string) => Deletion {
  const deleteRecord = useMutation(deleteRecordMutation);
  return useCallback(
    (kind, id) => ({ ...TEXTS_BY_KIND[kind], deleteRecord: () => deleteRecord({ kind, id }) }),
    [deleteRecord],
  );
}
