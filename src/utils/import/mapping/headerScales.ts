import type { ColumnRole } from './columnRoles';
import { RATING_SCALE_IDS, type RatingScale } from './ratingScales';

/** Matches a scale at the end of a header: `(1-5)`, `0 to 4`, `/5` or `(out of 5)`. */
export const HEADER_SCALE_PATTERN = /[([]? ?(?:(\d{1,4}) ?(?:[-–]|to)|\/|out of) ?(\d{1,4}) ?[)\]]?$/i;

export function getHeaderScale(header: string): RatingScale | undefined {
  const [, min = '0', max] = HEADER_SCALE_PATTERN.exec(header) ?? [];
  return max === '10' ? '0-10' : RATING_SCALE_IDS.find(scale => scale === `${min}-${max}`);
}

/** Returns the scale that the header of every column of ratings states, if they all state the same one. */
export function getSharedScale(
  headers: readonly string[],
  columnRoles: readonly ColumnRole[],
): RatingScale | undefined {
  const scales = headers
    .filter((_header, index) => columnRoles[index] === 'rating' || columnRoles[index] === 'severity')
    .map(getHeaderScale);
  return new Set(scales).size === 1 ? scales[0] : undefined;
}
