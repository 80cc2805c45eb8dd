import { listRecentSymptoms, symptomRepository } from '../../api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../api/logging/catalog/triggerRepository';
import { RECENT_SYMPTOM_COUNT } from '../../utils/logging/entry/symptomChoices';
import type { Symptom, Trigger } from '../../utils/logging/entry/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const catalogApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listSymptoms: build.query<Symptom[], void>(defineQuery(({ database }) => symptomRepository.listItems(database))),
    listRecentSymptoms: build.query<Symptom[], void>(
      defineQuery(({ database }) => listRecentSymptoms(database, RECENT_SYMPTOM_COUNT)),
    ),
    addSymptom: build.mutation<Symptom, Symptom>(defineTransaction(symptomRepository.addItem)),
    updateSymptom: build.mutation<void, Symptom>(defineTransaction(symptomRepository.saveRecord)),
    listTriggers: build.query<Trigger[], void>(defineQuery(({ database }) => triggerRepository.listItems(database))),
    addTrigger: build.mutation<Trigger, Trigger>(defineTransaction(triggerRepository.addItem)),
    updateTrigger: build.mutation<void, Trigger>(defineTransaction(triggerRepository.saveRecord)),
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
