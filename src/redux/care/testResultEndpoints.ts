import {
  loadMeasureHistory,
  type MeasureHistory,
  type MeasureHistoryRequest,
} from '../../api/care/testResult/loadMeasureHistory';
import {
  listLatestResults,
  listMeasuresWithUnits,
  saveMeasuredResult,
  testMeasureRepository,
  testResultRepository,
} from '../../api/care/testResult/testResultRepository';
import type { MeasuredResult, MeasureWithUnits, TestMeasure, TestResult } from '../../utils/care/testResult/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

export interface TestResultFormData {
  measures: MeasureWithUnits[];
  storedResult: TestResult | null;
}

const testResultApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listLatestTestResults: build.query<MeasuredResult[], void>(
      defineQuery(({ database }) => database.runExclusive(listLatestResults)),
    ),
    listTestMeasures: build.query<TestMeasure[], void>(
      defineQuery(({ database }) => testMeasureRepository.listItems(database)),
    ),
    getMeasureHistory: build.query<MeasureHistory, MeasureHistoryRequest>(
      defineQuery(({ database }, request) => database.runExclusive(executor => loadMeasureHistory(executor, request))),
    ),
    getTestResultFormData: build.query<TestResultFormData, string | null>(
      defineQuery(async ({ database }, resultId) => ({
        measures: await listMeasuresWithUnits(database),
        storedResult: resultId === null ? null : await testResultRepository.getById(database, resultId),
      })),
    ),
    saveTestResult: build.mutation<void, MeasuredResult>(defineTransaction(saveMeasuredResult)),
    saveTestMeasure: build.mutation<void, TestMeasure>(defineTransaction(testMeasureRepository.saveRecord)),
  }),
});

export const {
  useListLatestTestResultsQuery,
  useListTestMeasuresQuery,
  useGetMeasureHistoryQuery,
  useGetTestResultFormDataQuery,
  useSaveTestResultMutation,
  useSaveTestMeasureMutation,
} = testResultApi;
