import type { SqlExecutor } from '../../src/api/database/Database';
import { courseRepository } from '../../src/api/treatment/course/courseRepository';
import { replaceCourseSteps } from '../../src/api/treatment/course/taperStepRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { isInRange } from '../../src/utils/date/dateRange';
import { addDays } from '../../src/utils/date/localDate';
import type { Instant, LocalDate } from '../../src/utils/date/types';
import { DOSE_DEFAULTS } from '../../src/utils/treatment/dose/createDose';
import { getSlotAnswerId } from '../../src/utils/treatment/dose/steroidSlots';
import type { DoseRegimen, SteroidDose, TaperStep } from '../../src/utils/treatment/dose/types';
import { getPlannedRegimen } from '../../src/utils/treatment/taper/plannedDoses';
import type { Timeline } from './timeline';

const DRUG = 'prednisone';
const SLOT_TIME = '08:00';
const SKIP_INTERVAL_DAYS = 47;
const UNREVIEWED_DAY_COUNT = 45;
const STOPPED_REGIMEN: DoseRegimen = { drug: DRUG, doseMg: 0, alternateDoseMg: null };

const TAPER_PLAN: [dayCount: number, doseMg: number, alternateDoseMg: number | null][] = [
  [10, 40, null],
  [10, 30, null],
  [14, 20, null],
  [14, 15, null],
  [14, 15, 10],
  [21, 10, null],
  [28, 7.5, null],
  [28, 5, null],
  [28, 5, 0],
];

function createSteps(firstDate: LocalDate, skippedStepCount: number): TaperStep[] {
  let nextDate = firstDate;
  return TAPER_PLAN.slice(skippedStepCount).map(([dayCount, doseMg, alternateDoseMg]) => {
    const startDate = nextDate;
    nextDate = addDays(startDate, dayCount);
    return { startDate, endDate: addDays(nextDate, -1), drug: DRUG, doseMg, alternateDoseMg };
  });
}

/**
 * Returns a record for each change of step, ticks and rare skips on logged days, and a 0 after each taper. The days
 * between older records are confirmed, as after a review.
 */
function createDoses(timeline: Timeline, steps: readonly TaperStep[]): SteroidDose[] {
  const doses: SteroidDose[] = [];
  let previousStep: TaperStep | undefined;
  let regularDose: SteroidDose | undefined;
  for (const day of timeline.days) {
    const { localDate, daysAgo } = day;
    const step = steps.find(candidate => isInRange(localDate, candidate));
    const regimen = step ? getPlannedRegimen(step, localDate) : STOPPED_REGIMEN;
    const isChange = step !== previousStep;
    previousStep = step;
    const isAnswered = regimen.doseMg > 0 && day.kind === 'logged' && daysAgo > 0;
    if (!isChange && !isAnswered) {
      if (step && regularDose && daysAgo > UNREVIEWED_DAY_COUNT) regularDose.confirmedUntilDate = localDate;
      continue;
    }

    const dose = { ...DOSE_DEFAULTS, ...regimen, ...timeline.createTimedRecord(day, 7, 9) };
    const id = getSlotAnswerId(localDate, SLOT_TIME);
    if (isChange) {
      doses.push((regularDose = dose));
    } else if (daysAgo % SKIP_INTERVAL_DAYS === 0) {
      doses.push({ ...dose, ...STOPPED_REGIMEN, id, isSingleDay: true, slot: { time: SLOT_TIME, status: 'skipped' } });
    } else {
      doses.push(
        (regularDose = { ...dose, id, confirmedFromPrevious: true, slot: { time: SLOT_TIME, status: 'taken' } }),
      );
    }
  }
  return doses;
}

/** Inserts one course with a taper plan for each flare, and the doses taken. The latest taper is still running. */
export async function insertSampleTapers(transaction: SqlExecutor, timeline: Timeline, now: Instant): Promise<void> {
  const allSteps: TaperStep[] = [];
  for (const [index, daysAgo] of timeline.flarePeaks.entries()) {
    const startDate = addDays(timeline.today, -daysAgo);
    const steps = createSteps(startDate, index % 3);
    const course = {
      id: timeline.createId(startDate),
      name: 'Prednisone taper',
      startDate,
      endDate: steps.at(-1)?.endDate ?? null,
      taperNotes: 'Plan from the chest clinic. Taken with breakfast.',
    };
    await courseRepository.insertRecords(transaction, [course], now);
    await replaceCourseSteps(transaction, course.id, steps);
    allSteps.push(...steps);
  }
  await doseRepository.insertRecords(transaction, createDoses(timeline, allSteps), now);
}
