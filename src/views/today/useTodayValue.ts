import type { TodaySummary } from '../../api/today/loadToday';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetTodayQuery } from '../../redux/today/todayEndpoints';

/** Returns one part of Today's query, or undefined until it has loaded. Other parts do not re-render the caller. */
export function useTodayValue<Name extends keyof TodaySummary>(name: Name): TodaySummary[Name] | undefined {
  return useGetTodayQuery(useToday(), { selectFromResult: ({ data }) => ({ value: data?.[name] }) }).value;
}
