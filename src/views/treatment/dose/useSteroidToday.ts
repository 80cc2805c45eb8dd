import { useMemo } from 'react';

import { useToday } from '../../../component/platform/PlatformProvider';
import { getSteroidDay, type SteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';
import { useTodayValue } from '../../today/useTodayValue';

export interface SteroidToday {
  /** Valid for today and every later day. */
  records: SteroidRecords;
  day: SteroidDay;
}

/** Returns null until today's records have loaded. */
export function useSteroidToday(): SteroidToday | null {
  const today = useToday();
  const records = useTodayValue('routine')?.steroid;
  return useMemo(() => (records ? { records, day: getSteroidDay(records, today) } : null), [records, today]);
}
