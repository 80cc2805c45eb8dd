import type { TestMeasure, TestResult } from '../../../utils/testResult/types';
import { createCatalogRepository, fromCatalogRow, toCatalogRow, type CatalogRow } from '../catalogRepository';
import { createRecordRepository } from '../recordRepository';

type TestResultRow = { id: string; local_date: string; measure_id: string; value: number; unit: string };

export const testMeasureRepository = createCatalogRepository<TestMeasure, CatalogRow>({
  table: 'test_measure',
  toRow: toCatalogRow,
  fromRow: fromCatalogRow,
});

export const testResultRepository = createRecordRepository<TestResult, TestResultRow>({
  table: 'test_result',
  toRow: ({ id, localDate, measureId, value, unit }) => ({
    id,
    local_date: localDate,
    measure_id: measureId,
    value,
    unit,
  }),
  fromRow: ({ id, local_date, measure_id, value, unit }) => ({
    id,
    localDate: local_date,
    measureId: measure_id,
    value,
    unit,
  }),
});
