import { resetOrganOrder } from '../../api/logging/catalog/organRepository';
import { type EntryFormData, type EntryFormRequest, loadEntryForm } from '../../api/logging/entry/loadEntryForm';
import { saveEntry } from '../../api/logging/entry/saveEntry';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import { defineMutation, defineStaticQuery, defineTransaction, journalApi } from '../journalApi';

const entryApi = journalApi.injectEndpoints({
  endpoints: build => ({
    // `formId` gives each form its own result. It is static, so that chips never move while the form is open.
    loadEntryForm: build.query<EntryFormData, EntryFormRequest & { formId: string }>({
      ...defineStaticQuery(({ clock, database }, request) =>
        database.runExclusive(executor => loadEntryForm(executor, request, getCurrentRecordTime(clock))),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useLoadEntryFormQuery } = entryApi;

export const saveEntryMutation = defineMutation(saveEntry);
export const resetOrganOrderMutation = defineTransaction(resetOrganOrder);
