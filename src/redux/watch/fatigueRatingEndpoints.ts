import { fatigueRatingRepository } from '../../api/watch/fatigueRatingRepository';
import type { FatigueRating } from '../../utils/logging/scales/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

export const { useGetFatigueRatingQuery, useSaveFatigueRatingMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    getFatigueRating: build.query<FatigueRating, string>({
      queryFn: createQueryFn(async ({ database }, id) => {
        const rating = await fatigueRatingRepository.getById(database, id);
        if (!rating) throw new Error(`fatigue_rating has no row with id ${id}`);
        return rating;
      }),
      providesTags: ['FatigueRating'],
    }),
    saveFatigueRating: build.mutation<void, FatigueRating>({
      queryFn: createTransactionFn(fatigueRatingRepository.saveRecord),
      invalidatesTags: ['FatigueRating'],
    }),
  }),
});
