import type { RecordSource, TimedRecord } from '../../record/types';

export interface FssCheckIn extends TimedRecord {
  /** Nine integers in [1, 7]. */
  items: number[];
}

/** The watch's quick rating. It is never combined with FSS scores. */
export interface FatigueRating extends TimedRecord {
  /** Integer in [1, 5]. */
  rating: number;
  source: RecordSource;
}
