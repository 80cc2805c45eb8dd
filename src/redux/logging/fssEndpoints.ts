import { fssDraftStore } from '../../api/logging/fss/fssDraftStore';
import { fssRepository } from '../../api/logging/fss/fssRepository';
import { type FssFormData, loadFssForm } from '../../api/logging/fss/loadFssForm';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { defineStaticQuery, defineTransaction, journalApi } from '../journalApi';

const fssApi = journalApi.injectEndpoints({
  endpoints: build => ({
    loadFssForm: build.query<FssFormData, string | null>({
      ...defineStaticQuery(({ database }, checkInId) => loadFssForm(database, checkInId)),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useLoadFssFormQuery } = fssApi;

export const saveFssCheckInMutation = defineTransaction(async (transaction, checkIn: FssCheckIn, now) => {
  await fssRepository.saveRecord(transaction, checkIn, now);
  await fssDraftStore.setDraft(transaction, checkIn.id, null);
});
