import { deleteRecord } from '../../api/record/deleteRecord';
import type { RecordReference } from '../../utils/record/recordKinds';
import { defineMutation, journalApi } from '../journalApi';

export const { useDeleteRecordMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    deleteRecord: build.mutation<void, RecordReference>(defineMutation(deleteRecord)),
  }),
});
