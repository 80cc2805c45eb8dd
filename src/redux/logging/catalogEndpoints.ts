import { listRecentSymptoms, symptomRepository } from '../../api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../api/logging/catalog/triggerRepository';
import { RECENT_SYMPTOM_COUNT } from '../../utils/logging/entry/symptomChoices';
import type { Symptom, Trigger } from '../../utils/logging/entry/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

const catalogApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listSymptoms: build.query<Symptom[], void>({
      queryFn: createQueryFn(({ database }) => symptomRepository.listItems(database)),
      providesTags: ['Symptom'],
    }),
    listRecentSymptoms: build.query<Symptom[], void>({
      queryFn: createQueryFn(({ database }) => listRecentSymptoms(database, RECENT_SYMPTOM_COUNT)),
      providesTags: ['Entry', 'Symptom'],
    }),
    addSymptom: build.mutation<Symptom, Symptom>({
      queryFn: createTransactionFn(symptomRepository.addItem),
      invalidatesTags: ['Symptom'],
    }),
    updateSymptom: build.mutation<void, Symptom>({
      queryFn: createTransactionFn(symptomRepository.saveRecord),
      invalidatesTags: ['Symptom'],
    }),
    listTriggers: build.query<Trigger[], void>({
      queryFn: createQueryFn(({ database }) => triggerRepository.listItems(database)),
      providesTags: ['Trigger'],
    }),
    addTrigger: build.mutation<Trigger, Trigger>({
      queryFn: createTransactionFn(triggerRepository.addItem),
      invalidatesTags: ['Trigger'],
    }),
    updateTrigger: build.mutation<void, Trigger>({
      queryFn: createTransactionFn(triggerRepository.saveRecord),
      invalidatesTags: ['Trigger'],
    }),
  }),
});

export const {
  useListSymptomsQuery,
  useListRecentSymptomsQuery,
  useAddSymptomMutation,
  useUpdateSymptomMutation,
  useListTriggersQuery,
  useAddTriggerMutation,
  useUpdateTriggerMutation,
} = catalogApi;
