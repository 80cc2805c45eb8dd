import { getJournalRange } from '../../api/database/repositories/journalRangeRepository';
import type { DateRange } from '../../utils/date/types';
import { createQueryFn, journalApi, RECORD_TAGS } from '../journalApi';

const journalRangeApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getJournalRange: build.query<DateRange | null, void>({
      queryFn: createQueryFn(({ database }) => getJournalRange(database)),
      providesTags: RECORD_TAGS,
    }),
  }),
});

export const { useGetJournalRangeQuery } = journalRangeApi;
