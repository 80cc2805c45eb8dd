import { resetOrganOrder } from '../../api/logging/catalog/organRepository';
import { type EntryFormData, type EntryFormRequest, loadEntryForm } from '../../api/logging/entry/loadEntryForm';
import { saveEntry } from '../../api/logging/entry/saveEntry';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import { defineMutation, defineTransaction, type Operation } from '../journalApi';

export const loadEntryFormData: Operation<EntryFormRequest, EntryFormData> = ({ clock, database }, request) =>
  database.runExclusive(executor => loadEntryForm(executor, request, getCurrentRecordTime(clock)));

export const saveEntryMutation = defineMutation(saveEntry);
export const resetOrganOrderMutation = defineTransaction(resetOrganOrder);
