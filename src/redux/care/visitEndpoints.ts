import { listVisits, visitRepository } from '../../api/care/visit/visitRepository';
import type { Visit } from '../../utils/care/visit/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const visitApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listVisits: build.query<Visit[], void>(defineQuery(({ database }) => listVisits(database))),
    getVisit: build.query<Visit | null, string>(
      defineQuery(({ database }, id) => visitRepository.getById(database, id)),
    ),
    saveVisit: build.mutation<void, Visit>(defineTransaction(visitRepository.saveRecord)),
  }),
});

export const { useListVisitsQuery, useGetVisitQuery, useSaveVisitMutation } = visitApi;
