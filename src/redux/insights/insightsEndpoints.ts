import { loadInsights, type Insights, type InsightsRequest } from '../../api/insights/loadInsights';
import { loadSecondaryChartData } from '../../api/insights/loadSecondaryChartData';
import type { DateRange } from '../../utils/date/types';
import type { SecondaryChartData } from '../../utils/insights/types';
import { createQueryFn, journalApi, RECORD_TAGS } from '../journalApi';

// Immer skips a frozen result. Otherwise it visits every point, which takes half as long as the queries.
const insightsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query<Insights | null, InsightsRequest>({
      queryFn: createQueryFn(({ database }, request) =>
        database.runExclusive(async executor => Object.freeze(await loadInsights(executor, request))),
      ),
      providesTags: [...RECORD_TAGS, 'Symptom', 'Course'],
    }),
    getSecondaryChartData: build.query<SecondaryChartData, DateRange>({
      queryFn: createQueryFn(({ database }, range) =>
        database.runExclusive(async executor => Object.freeze(await loadSecondaryChartData(executor, range))),
      ),
      providesTags: ['Entry', 'SymptomFreeDay', 'FatigueRating', 'TestResult', 'TestMeasure', 'Trigger'],
    }),
  }),
});

export const { useGetInsightsQuery, useGetSecondaryChartDataQuery } = insightsApi;
