import { fssDraftStore } from '../../api/logging/fss/fssDraftStore';
import { fssRepository } from '../../api/logging/fss/fssRepository';
import { type FssFormData, loadFssForm } from '../../api/logging/fss/loadFssForm';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { defineTransaction, type Operation } from '../journalApi';

export const loadFssFormData: Operation<string | null, FssFormData> = ({ database }, checkInId) =>
  loadFssForm(database, checkInId);

export const saveFssCheckInMutation = defineTransaction(async (transaction, checkIn: FssCheckIn, now) => {
  await fssRepository.saveRecord(transaction, checkIn, now);
  await fssDraftStore.setDraft(transaction, checkIn.id, null);
});
