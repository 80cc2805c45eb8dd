import type { LocalDate } from '../../date/types';
import type { CatalogItem } from '../../record/types';

export type TestMeasure = CatalogItem;

/** Marks a value as a laboratory's limit, as in `<5`. */
export type ValueQualifier = '<' | '<=' | '>' | '>=';

export interface TestResult {
  id: string;
  localDate: LocalDate;
  measureId: string;
  qualifier: ValueQualifier | null;
  value: number;
  /** Empty for a measure that has no unit, such as a ratio. */
  unit: string;
}

export interface MeasureWithUnits extends TestMeasure {
  /** The units of its results, most recently used first. */
  usedUnits: string[];
}

export interface RecentResults {
  measure: TestMeasure;
  /** Newest first. */
  results: [TestResult, ...TestResult[]];
}

/** A result with its measure, which can be a custom one that is not stored yet. */
export interface MeasuredResult {
  measure: TestMeasure;
  result: TestResult;
}
