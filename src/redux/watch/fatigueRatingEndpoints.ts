import { fatigueRatingRepository } from '../../api/watch/fatigueRatingRepository';
import type { FatigueRating } from '../../utils/logging/scales/types';
import { defineStaticQuery, defineTransaction, journalApi } from '../journalApi';

export const { useGetFatigueRatingQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    getFatigueRating: build.query<FatigueRating, string>({
      ...defineStaticQuery(async ({ database }, id) => {
        const rating = await fatigueRatingRepository.getById(database, id);
        if (!rating) throw new Error(`id must identify a fatigue rating, received ${id}`);
        return rating;
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const saveFatigueRatingMutation = defineTransaction(fatigueRatingRepository.saveRecord);
