import { fssRepository } from '../../api/logging/fss/fssRepository';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const fssApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getFssCheckIn: build.query<FssCheckIn | null, string>(
      defineQuery(({ database }, checkInId) => fssRepository.getById(database, checkInId)),
    ),
    saveFssCheckIn: build.mutation<void, FssCheckIn>(defineTransaction(fssRepository.saveRecord)),
  }),
});

export const { useGetFssCheckInQuery, useSaveFssCheckInMutation } = fssApi;
