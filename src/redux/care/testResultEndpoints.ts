import {
  loadMeasureHistory,
  type MeasureHistory,
  type MeasureHistoryRequest,
} from '../../api/care/testResult/loadMeasureHistory';
import {
  listMeasuresWithUnits,
  listRecentResults,
  saveMeasuredResults,
  testMeasureRepository,
  testResultRepository,
} from '../../api/care/testResult/testResultRepository';
import type { MeasureWithUnits, RecentResults, TestMeasure, TestResult } from '../../utils/care/testResult/types';
import { defineQuery, defineTransaction, journalApi, type Operation } from '../journalApi';

const SPARKLINE_RESULT_COUNT = 12;

export interface TestResultFormData {
  measures: MeasureWithUnits[];
  storedResult: TestResult | null;
}

const testResultApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listRecentTestResults: build.query<RecentResults[], void>(
      defineQuery(({ database }) =>
        database.runExclusive(executor => listRecentResults(executor, SPARKLINE_RESULT_COUNT)),
      ),
    ),
    listTestMeasures: build.query<TestMeasure[], void>(
      defineQuery(({ database }) => testMeasureRepository.listItems(database)),
    ),
    getMeasureHistory: build.query<MeasureHistory, MeasureHistoryRequest>(
      defineQuery(({ database }, request) => database.runExclusive(executor => loadMeasureHistory(executor, request))),
    ),
  }),
});

export const { useListRecentTestResultsQuery, useListTestMeasuresQuery, useGetMeasureHistoryQuery } = testResultApi;

export const loadTestResultFormData: Operation<string | null, TestResultFormData> = async ({ database }, resultId) => ({
  measures: await listMeasuresWithUnits(database),
  storedResult: resultId === null ? null : await testResultRepository.getById(database, resultId),
});

export const saveTestResultsMutation = defineTransaction(saveMeasuredResults);
export const saveTestMeasureMutation = defineTransaction(testMeasureRepository.saveRecord);
