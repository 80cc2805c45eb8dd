import type { DateOrder } from '../date/dateFormats';
import type { ColumnRole } from './columnRoles';
import type { RatingScale } from './ratingScales';

export type ImportLayout = 'bearable' | 'flaredown' | 'visible' | 'spreadsheet';

export const BLANK_DOSE_MEANINGS = ['not-taken', 'unchanged', 'unknown'] as const;

export type BlankDoseMeaning = (typeof BLANK_DOSE_MEANINGS)[number];

/** The value in `ImportMapping.steroidDrugs` for numbers that are not a steroid's daily mg. */
export const NO_STEROID = 'none';

export interface NameValueColumns {
  nameIndex: number;
  valueIndex: number;
  /** Further columns of small numbers, which are symptoms only if that of `valueIndex` is one. */
  otherRatingIndexes: number[];
}

/** How a table is read. Firn proposes it, and the user corrects it and answers what the file cannot tell. */
export interface ImportMapping {
  layout: ImportLayout;
  /** One role per header. */
  columnRoles: ColumnRole[];
  scale: RatingScale;
  /** Two columns that hold either names and values, or a remark and the ratings of one symptom. */
  ambiguousColumns: (NameValueColumns & { hasNames: boolean | null }) | null;
  /** The order of dates such as 01/02/2026, or null to infer it from the file. */
  dateOrder: DateOrder | null;
  blankDoseMeaning: BlankDoseMeaning | null;
  /** The drug, or NO_STEROID, by the keyword of a column or row name that does not settle it. */
  steroidDrugs: ReadonlyMap<string, string>;
  /** Whether rows are symptoms, by the keyword of their category or, without one, of their name. */
  symptomGroups: ReadonlyMap<string, boolean>;
}
