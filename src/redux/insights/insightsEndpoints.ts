import { type Insights, type InsightsRequest, loadInsights } from '../../api/insights/loadInsights';
import { loadSecondaryChartData } from '../../api/insights/loadSecondaryChartData';
import { saveRowSelection } from '../../api/insights/rowSelectionRepository';
import type { DateRange } from '../../utils/date/types';
import type { SecondaryChartData } from '../../utils/insights/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const insightsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query<Insights | null, InsightsRequest>(
      defineQuery(({ database }, request) => database.runExclusive(executor => loadInsights(executor, request))),
    ),
    getSecondaryChartData: build.query<SecondaryChartData, DateRange>(
      defineQuery(({ database }, range) => database.runExclusive(executor => loadSecondaryChartData(executor, range))),
    ),
  }),
});

export const { useGetInsightsQuery, useGetSecondaryChartDataQuery } = insightsApi;

export const saveRowSelectionMutation = defineTransaction(saveRowSelection);
