import { fatigueRatingRepository } from '../../api/database/repositories/fatigueRatingRepository';
import type { FatigueRating } from '../../utils/scales/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

export const { useGetFatigueRatingQuery, useSaveFatigueRatingMutation, useDeleteFatigueRatingMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      getFatigueRating: build.query<FatigueRating | null, string>({
        queryFn: createQueryFn(({ database }, id) => fatigueRatingRepository.getById(database, id)),
        providesTags: ['FatigueRating'],
      }),
      saveFatigueRating: build.mutation<void, FatigueRating>({
        queryFn: createTransactionFn(fatigueRatingRepository.saveRecord),
        invalidatesTags: ['FatigueRating'],
      }),
      deleteFatigueRating: build.mutation<void, string>({
        queryFn: createTransactionFn(fatigueRatingRepository.deleteById),
        invalidatesTags: ['FatigueRating'],
      }),
    }),
  });
