import { symptomRepository } from '../../api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../api/logging/catalog/triggerRepository';
import type { Symptom, Trigger } from '../../utils/logging/entry/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const catalogApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listSymptoms: build.query<Symptom[], void>(defineQuery(({ database }) => symptomRepository.listItems(database))),
    addSymptom: build.mutation<Symptom, Symptom>(defineTransaction(symptomRepository.addItem)),
    updateSymptom: build.mutation<void, Symptom>(defineTransaction(symptomRepository.saveRecord)),
    listTriggers: build.query<Trigger[], void>(defineQuery(({ database }) => triggerRepository.listItems(database))),
    addTrigger: build.mutation<Trigger, Trigger>(defineTransaction(triggerRepository.addItem)),
    updateTrigger: build.mutation<void, Trigger>(defineTransaction(triggerRepository.saveRecord)),
  }),
});

export const {
  useListSymptomsQuery,
  useAddSymptomMutation,
  useUpdateSymptomMutation,
  useListTriggersQuery,
  useAddTriggerMutation,
  useUpdateTriggerMutation,
} = catalogApi;
