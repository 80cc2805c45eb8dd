import { fssRepository } from '../../api/logging/fss/fssRepository';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

const fssApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getFssCheckIn: build.query<FssCheckIn | null, string>({
      queryFn: createQueryFn(({ database }, checkInId) => fssRepository.getById(database, checkInId)),
      providesTags: ['Fss'],
    }),
    saveFssCheckIn: build.mutation<void, FssCheckIn>({
      queryFn: createTransactionFn(fssRepository.saveRecord),
      invalidatesTags: ['Fss'],
    }),
  }),
});

export const { useGetFssCheckInQuery, useSaveFssCheckInMutation } = fssApi;
