import type { TodaySummary } from '../../api/today/loadToday';
import { useToday } from '../../component/platform/PlatformProvider';
import { useAppSelector } from '../../redux/hooks';
import { selectTodaySummary } from '../../redux/today/todayEndpoints';

/**
 * Returns one part of Today's query, or undefined unless it has loaded. Other parts do not re-render the caller.
 * `TodayEntriesSection` subscribes to the query and shows its failure.
 */
export function useTodayValue<Name extends keyof TodaySummary>(name: Name): TodaySummary[Name] | undefined {
  const today = useToday();
  return useAppSelector(state => selectTodaySummary(state, today)?.[name]);
}
