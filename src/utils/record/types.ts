import type { RecordTime } from '../date/types';

export type RecordSource = 'phone' | 'watch' | 'import';

/** A record of something that happened at one moment. */
export interface TimedRecord {
  id: string;
  time: RecordTime;
}

/** A built-in or user-defined name that records refer to: a symptom, trigger or test measure. */
export interface CatalogItem {
  id: string;
  name: string;
  isCustom: boolean;
  /** A hidden item is absent from pickers and stays on past records. */
  isHidden: boolean;
}
