import { type Insights, type InsightsRequest, loadInsights } from '../../api/insights/loadInsights';
import { loadSecondaryChartData } from '../../api/insights/loadSecondaryChartData';
import { saveRowSelection } from '../../api/insights/rowSelectionRepository';
import type { SecondaryChartData } from '../../utils/insights/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

export interface InsightsWithSections extends Insights {
  secondaryData: SecondaryChartData;
}

const insightsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query<InsightsWithSections | null, InsightsRequest>(
      defineQuery(({ database }, request) =>
        database.runExclusive(async executor => {
          const insights = await loadInsights(executor, request);
          return insights && { ...insights, secondaryData: await loadSecondaryChartData(executor, insights.range) };
        }),
      ),
    ),
  }),
});

export const { useGetInsightsQuery } = insightsApi;

export const saveRowSelectionMutation = defineTransaction(saveRowSelection);
