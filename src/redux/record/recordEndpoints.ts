import { deleteRecord } from '../../api/record/deleteRecord';
import { defineMutation } from '../journalApi';

export const deleteRecordMutation = defineMutation(deleteRecord);
