import {
  listLatestResults,
  listMeasuresWithUnits,
  saveMeasuredResult,
  testMeasureRepository,
  testResultRepository,
} from '../../api/care/testResult/testResultRepository';
import {
  loadMeasureHistory,
  type MeasureHistory,
  type MeasureHistoryRequest,
} from '../../api/care/testResult/loadMeasureHistory';
import type { MeasuredResult, MeasureWithUnits, TestMeasure, TestResult } from '../../utils/care/testResult/types';
import { createQueryFn, createTransactionFn, journalApi } from '../journalApi';

export interface TestResultFormData {
  measures: MeasureWithUnits[];
  storedResult: TestResult | null;
}

const testResultApi = journalApi.injectEndpoints({
  endpoints: build => ({
    listLatestTestResults: build.query<MeasuredResult[], void>({
      queryFn: createQueryFn(({ database }) => database.runExclusive(listLatestResults)),
      providesTags: ['TestResult', 'TestMeasure'],
    }),
    listTestMeasures: build.query<TestMeasure[], void>({
      queryFn: createQueryFn(({ database }) => testMeasureRepository.listItems(database)),
      providesTags: ['TestMeasure'],
    }),
    getMeasureHistory: build.query<MeasureHistory, MeasureHistoryRequest>({
      queryFn: createQueryFn(({ database }, request) =>
        database.runExclusive(executor => loadMeasureHistory(executor, request)),
      ),
      providesTags: ['TestResult', 'TestMeasure', 'Dose', 'Course'],
    }),
    getTestResultFormData: build.query<TestResultFormData, string | null>({
      queryFn: createQueryFn(async ({ database }, resultId) => ({
        measures: await listMeasuresWithUnits(database),
        storedResult: resultId === null ? null : await testResultRepository.getById(database, resultId),
      })),
      providesTags: ['TestResult', 'TestMeasure'],
    }),
    saveTestResult: build.mutation<void, MeasuredResult>({
      queryFn: createTransactionFn(saveMeasuredResult),
      invalidatesTags: ['TestResult', 'TestMeasure'],
    }),
    saveTestMeasure: build.mutation<void, TestMeasure>({
      queryFn: createTransactionFn(testMeasureRepository.saveRecord),
      invalidatesTags: ['TestMeasure'],
    }),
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
