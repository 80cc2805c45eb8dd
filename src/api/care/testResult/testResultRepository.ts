import type {
  MeasuredResult,
  MeasureWithUnits,
  RecentResults,
  TestMeasure,
  TestResult,
} from '../../../utils/care/testResult/types';
import type { Instant } from '../../../utils/date/types';
import {
  type CatalogRow,
  createCatalogRepository,
  fromCatalogRow,
  toCatalogRow,
} from '../../database/catalogRepository';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import { excludeFutureLocalDates } from '../../database/timeColumns';

const NEWEST_FIRST = 'local_date DESC, id DESC';

type TestResultRow = {
  id: string;
  local_date: string;
  measure_id: string;
  qualifier: TestResult['qualifier'];
  value: number;
  unit: string;
};

export const testMeasureRepository = createCatalogRepository<TestMeasure, CatalogRow>({
  table: 'test_measure',
  toRow: toCatalogRow,
  fromRow: fromCatalogRow,
});

export const testResultRepository = createRecordRepository<TestResult, TestResultRow>({
  table: 'test_result',
  toRow: ({ id, localDate, measureId, qualifier, value, unit }) => ({
    id,
    local_date: localDate,
    measure_id: measureId,
    qualifier,
    value,
    unit,
  }),
  fromRow: ({ id, local_date, measure_id, qualifier, value, unit }) => ({
    id,
    localDate: local_date,
    measureId: measure_id,
    qualifier,
    value,
    unit,
  }),
});

export async function listMeasuresWithUnits(executor: SqlExecutor): Promise<MeasureWithUnits[]> {
  const unitRows = await executor.queryRows<{ measure_id: string; unit: string }>(
    'SELECT measure_id, unit FROM test_result GROUP BY measure_id, unit ORDER BY max(local_date || id) DESC',
  );
  return (await testMeasureRepository.listItems(executor)).map(measure => ({
    ...measure,
    usedUnits: unitRows.filter(row => row.measure_id === measure.id).map(row => row.unit),
  }));
}

/** Returns the last `resultCount` results of each measure that has one, in alphabetical order of the measures. */
export async function listRecentResults(executor: SqlExecutor, resultCount: number): Promise<RecentResults[]> {
  const results = await testResultRepository.selectRecords(
    executor,
    `WHERE id IN (
       SELECT recent.id FROM test_measure CROSS JOIN test_result AS recent
       ON recent.id IN (SELECT id FROM test_result WHERE measure_id = test_measure.id AND ${excludeFutureLocalDates(executor)}
         ORDER BY ${NEWEST_FIRST} LIMIT ?))
     ORDER BY ${NEWEST_FIRST}`,
    [resultCount],
  );
  return (await testMeasureRepository.listItems(executor)).flatMap((measure): RecentResults[] => {
    const [latest, ...earlier] = results.filter(result => result.measureId === measure.id);
    return latest ? [{ measure, results: [latest, ...earlier] }] : [];
  });
}

/** Returns the results of `measureId`, newest first. */
export function listMeasureResults(executor: SqlExecutor, measureId: string): Promise<TestResult[]> {
  return testResultRepository.selectRecords(executor, `WHERE measure_id = ? ORDER BY ${NEWEST_FIRST}`, [measureId]);
}

/** Inserts or updates each result, and inserts its measure if that is new. */
export async function saveMeasuredResults(
  transaction: SqlExecutor,
  measuredResults: readonly MeasuredResult[],
  now: Instant,
): Promise<void> {
  for (const { measure, result } of measuredResults) {
    if (!(await testMeasureRepository.getById(transaction, measure.id))) {
      await testMeasureRepository.saveRecord(transaction, measure, now);
    }
    await testResultRepository.saveRecord(transaction, result, now);
  }
}
