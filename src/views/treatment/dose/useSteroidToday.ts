import { useMemo } from 'react';

import { useToday } from '../../../component/platform/PlatformProvider';
import { useGetSteroidRecordsQuery } from '../../../redux/treatment/doseEndpoints';
import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getSteroidDay, type SteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';

export interface SteroidToday {
  /** Valid for today and every later day. */
  records: SteroidRecords;
  day: SteroidDay;
}

/** Returns null until today's records have loaded. Every caller shares one query. */
export function useSteroidToday(): SteroidToday | null {
  const today = useToday();
  const { records } = useGetSteroidRecordsQuery(
    { startDate: today, endDate: MAX_LOCAL_DATE },
    { selectFromResult: ({ currentData }) => ({ records: currentData }) },
  );
  return useMemo(() => (records ? { records, day: getSteroidDay(records, today) } : null), [records, today]);
}
