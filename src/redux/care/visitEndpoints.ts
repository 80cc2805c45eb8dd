import { getNextVisit, listVisits, visitRepository } from '../../api/care/visit/visitRepository';
import type { LocalDate } from '../../utils/date/types';
import type { Visit } from '../../utils/care/visit/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

const visitApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listVisits: build.query<Visit[], void>({
      queryFn: createQueryFn(({ database }) => listVisits(database)),
      providesTags: ['Visit'],
    }),
    getVisit: build.query<Visit | null, string>({
      queryFn: createQueryFn(({ database }, id) => visitRepository.getById(database, id)),
      providesTags: ['Visit'],
    }),
    getNextVisit: build.query<Visit | null, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => getNextVisit(database, today)),
      providesTags: ['Visit'],
    }),
    saveVisit: build.mutation<void, Visit>({
      queryFn: createTransactionFn(visitRepository.saveRecord),
      invalidatesTags: ['Visit'],
    }),
    deleteVisit: build.mutation<void, string>({
      queryFn: createTransactionFn(visitRepository.deleteById),
      invalidatesTags: ['Visit'],
    }),
  }),
});

export const {
  useListVisitsQuery,
  useGetVisitQuery,
  useGetNextVisitQuery,
  useSaveVisitMutation,
  useDeleteVisitMutation,
} = visitApi;
