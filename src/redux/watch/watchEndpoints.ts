import { getProperty } from '../../api/database/propertyRepository';
import { listRecentSymptoms, symptomRepository } from '../../api/logging/catalog/symptomRepository';
import type { WatchContext, WatchStatus } from '../../api/platform/WatchTransport';
import { countRejectedMessages } from '../../api/watch/watchRepository';
import { toRecordTime } from '../../utils/date/recordTime';
import type { RecordTime } from '../../utils/date/types';
import { selectWatchSymptoms, WATCH_SYMPTOM_COUNT } from '../../utils/watch/selectWatchSymptoms';
import { defineQuery, journalApi } from '../journalApi';

export interface WatchSummary {
  status: WatchStatus;
  lastSyncTime: RecordTime | null;
  rejectedMessageCount: number;
}

export const watchApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getWatchSummary: build.query<WatchSummary, void>(
      defineQuery(async ({ clock, database, watchTransport }) => {
        const lastSyncAt = Number(await getProperty(database, 'watch-last-sync-at'));
        return {
          status: await watchTransport.getStatus(),
          lastSyncTime: lastSyncAt > 0 ? toRecordTime(lastSyncAt, clock) : null,
          rejectedMessageCount: await countRejectedMessages(database),
        };
      }),
    ),
    getWatchContext: build.query<WatchContext, void>(
      defineQuery(async ({ database }) => {
        const symptoms = selectWatchSymptoms(
          await listRecentSymptoms(database, WATCH_SYMPTOM_COUNT),
          await symptomRepository.listItems(database),
        );
        return { recentSymptoms: symptoms.map(({ id, name }) => ({ id, name })) };
      }),
    ),
  }),
});

export const { useGetWatchSummaryQuery } = watchApi;
