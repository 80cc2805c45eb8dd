import { fatigueRatingRepository } from '../../api/watch/fatigueRatingRepository';
import type { FatigueRating } from '../../utils/logging/scales/types';
import { defineTransaction, type Operation } from '../journalApi';

export const loadFatigueRating: Operation<string, FatigueRating> = async ({ database }, id) => {
  const rating = await fatigueRatingRepository.getById(database, id);
  if (!rating) throw new Error(`id must identify a fatigue rating, received ${id}`);
  return rating;
};

export const saveFatigueRatingMutation = defineTransaction(fatigueRatingRepository.saveRecord);
