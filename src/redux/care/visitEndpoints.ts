import { getNextVisit, listVisits, visitRepository } from '../../api/care/visit/visitRepository';
import type { Visit } from '../../utils/care/visit/types';
import type { LocalDate } from '../../utils/date/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const visitApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listVisits: build.query<Visit[], void>(defineQuery(({ database }) => listVisits(database))),
    getVisit: build.query<Visit | null, string>(
      defineQuery(({ database }, id) => visitRepository.getById(database, id)),
    ),
    getNextVisit: build.query<Visit | null, LocalDate>(
      defineQuery(({ database }, today) => getNextVisit(database, today)),
    ),
    saveVisit: build.mutation<void, Visit>(defineTransaction(visitRepository.saveRecord)),
  }),
});

export const { useListVisitsQuery, useGetVisitQuery, useGetNextVisitQuery, useSaveVisitMutation } = visitApi;
