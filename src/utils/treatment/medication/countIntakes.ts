import { clipInterval, isInRange } from '../../date/dateRange';
import { getLocalTime } from '../../date/recordTime';
import type { DateRange, RecordTime } from '../../date/types';
import { getIntakeDate } from './intakes';
import { findActivePeriod } from './periods';
import { listSlots } from './slots';
import type { IntakeCounts, MedicationLog, PeriodCounts } from './types';

/** Counts the slots and doses of `range`. An open slot counts only once it is due at `now`. */
export function countIntakes(log: MedicationLog, range: DateRange, now: RecordTime): IntakeCounts {
  const countsByPeriodId = new Map<string, PeriodCounts>();
  for (const { id } of log.medication.periods.filter(period => clipInterval(period, range))) {
    const zeroCounts = { scheduledCount: 0, takenCount: 0, skippedCount: 0, unansweredCount: 0, unscheduledCount: 0 };
    countsByPeriodId.set(id, { periodId: id, ...zeroCounts });
  }

  const uncountedIntakes = new Set(log.intakes);
  for (const { date, time, period, intake } of listSlots(log, range)) {
    if (!intake && (date > now.localDate || (date === now.localDate && time > getLocalTime(now)))) continue;
    const counts = countsByPeriodId.get(period.id);
    // When a weekly dose moves to another day, one intake answers two slots and is still one dose.
    if (!counts || (intake && !uncountedIntakes.delete(intake))) continue;
    counts.scheduledCount++;
    counts[intake ? (`${intake.status}Count` as const) : 'unansweredCount']++;
  }

  let outsideCount = 0;
  for (const intake of uncountedIntakes) {
    const date = getIntakeDate(intake);
    if (intake.status !== 'taken' || !isInRange(date, range)) continue;
    const period = findActivePeriod(log.medication, date);
    const counts = period && countsByPeriodId.get(period.id);
    if (counts) counts.unscheduledCount++;
    else outsideCount++;
  }
  return { periodCounts: [...countsByPeriodId.values()], outsideCount };
}
