import { listDrafts } from '../../api/logging/entry/draftRepository';
import { resetOrganOrder } from '../../api/logging/catalog/organRepository';
import { loadEntryForm, type EntryFormData, type EntryFormRequest } from '../../api/logging/entry/loadEntryForm';
import { runEntryTransaction } from '../../api/logging/entry/runEntryTransaction';
import { saveEntry } from '../../api/logging/entry/saveEntry';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import type { EntryDraft } from '../../utils/logging/entry/entryDraft';
import type { SymptomEntry } from '../../utils/logging/entry/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

export const entryApi = journalApi.injectEndpoints({
  endpoints: build => ({
    // `formId` gives each form its own result. It has no tags, so that chips never move while the form is open.
    loadEntryForm: build.query<EntryFormData, EntryFormRequest & { formId: string }>({
      queryFn: createQueryFn(({ clock, database }, request) =>
        database.runExclusive(executor => loadEntryForm(executor, request, getCurrentRecordTime(clock))),
      ),
      keepUnusedDataFor: 0,
    }),
    saveEntry: build.mutation<void, SymptomEntry>({
      queryFn: createQueryFn(saveEntry),
      invalidatesTags: ['Entry', 'Draft'],
    }),
    listDrafts: build.query<EntryDraft[], void>({
      queryFn: createQueryFn(({ database }) => listDrafts(database)),
      providesTags: ['Draft', 'Symptom'],
    }),
    discardDraft: build.mutation<void, string>({
      queryFn: createQueryFn((context, entryId) => runEntryTransaction(context, entryId)),
      invalidatesTags: ['Draft'],
    }),
    resetOrganOrder: build.mutation<void, void>({ queryFn: createTransactionFn(resetOrganOrder) }),
  }),
});

export const { useLoadEntryFormQuery, useListDraftsQuery, useDiscardDraftMutation, useResetOrganOrderMutation } =
  entryApi;
