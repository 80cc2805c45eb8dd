import type { LocalDate } from '../date/types';
import type { CatalogItem } from '../record/types';

export type TestMeasure = CatalogItem;

export interface TestResult {
  id: string;
  localDate: LocalDate;
  measureId: string;
  value: number;
  unit: string;
}
