import { MAX_SEVERITY } from '../../logging/entry/types';

export const RATING_SCALES = {
  '0-10': { min: 0, max: 10 },
  '0-3': { min: 0, max: 3 },
  '0-4': { min: 0, max: 4 },
  '0-5': { min: 0, max: 5 },
  '1-4': { min: 1, max: 4 },
  '1-5': { min: 1, max: 5 },
  '0-100': { min: 0, max: 100 },
} as const;

export type RatingScale = keyof typeof RATING_SCALES;

export const RATING_SCALE_IDS = Object.keys(RATING_SCALES) as RatingScale[];

export function formatScale(scale: RatingScale): string {
  return scale.replace('-', '–');
}

/** Maps `rating` linearly to the nearest severity, or returns null if it lies outside `scale`. */
export function toSeverity(rating: number, scale: RatingScale): number | null {
  const { min, max } = RATING_SCALES[scale];
  return rating < min || rating > max ? null : Math.round(((rating - min) * MAX_SEVERITY) / (max - min));
}

export function describeScaleMapping(scale: RatingScale): string {
  const { min, max } = RATING_SCALES[scale];
  if (max === MAX_SEVERITY) return 'Ratings stay as they are, rounded to a whole number.';
  if (max > MAX_SEVERITY) return `Ratings are divided by ${max / MAX_SEVERITY} and rounded to a whole number.`;
  const ratings = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return `Ratings ${ratings.join(', ')} become severity ${ratings.map(rating => toSeverity(rating, scale)).join(', ')}.`;
}
