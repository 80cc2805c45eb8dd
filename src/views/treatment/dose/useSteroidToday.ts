import { useToday } from '../../../component/platform/PlatformProvider';
import { useAppSelector } from '../../../redux/hooks';
import { selectTodaySummary } from '../../../redux/today/todayEndpoints';
import type { LocalDate } from '../../../utils/date/types';
import { lruMemoize } from '../../../utils/libraries/reduxToolkit';
import { getSteroidDay, type SteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';

export interface SteroidToday {
  /** Valid for today and every later day. */
  records: SteroidRecords;
  day: SteroidDay;
}

/** Every caller shares one result, which a change to another medication keeps. */
const getSteroidToday = lruMemoize((records: SteroidRecords | undefined, today: LocalDate): SteroidToday | null =>
  records ? { records, day: getSteroidDay(records, today) } : null,
);

/** Returns null until today's records have loaded. */
export function useSteroidToday(): SteroidToday | null {
  const today = useToday();
  const records = useAppSelector(state => selectTodaySummary(state, today)?.routine.steroid);
  return getSteroidToday(records, today);
}
