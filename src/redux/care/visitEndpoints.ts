import { listVisits, visitRepository } from '../../api/care/visit/visitRepository';
import type { Visit } from '../../utils/care/visit/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const visitApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listVisits: build.query<Visit[], void>(defineQuery(({ database }) => listVisits(database))),
    getVisit: build.query<Visit | null, string>(
      defineQuery(({ database }, id) => visitRepository.getById(database, id)),
    ),
  }),
});

export const { useListVisitsQuery, useGetVisitQuery } = visitApi;

export const saveVisitMutation = defineTransaction(visitRepository.saveRecord);
