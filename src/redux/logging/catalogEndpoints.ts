import { symptomRepository } from '../../api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../api/logging/catalog/triggerRepository';
import type { Symptom, Trigger } from '../../utils/logging/entry/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const catalogApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listSymptoms: build.query<Symptom[], void>(defineQuery(({ database }) => symptomRepository.listItems(database))),
    listTriggers: build.query<Trigger[], void>(defineQuery(({ database }) => triggerRepository.listItems(database))),
  }),
});

export const { useListSymptomsQuery, useListTriggersQuery } = catalogApi;

export const addSymptomMutation = defineTransaction(symptomRepository.addItem);
export const updateSymptomMutation = defineTransaction(symptomRepository.saveRecord);
export const addTriggerMutation = defineTransaction(triggerRepository.addItem);
export const updateTriggerMutation = defineTransaction(triggerRepository.saveRecord);
