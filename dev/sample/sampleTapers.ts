import type { SqlExecutor } from '../../src/api/database/Database';
import { insertRows } from '../../src/api/database/insertRows';
import { courseRepository } from '../../src/api/treatment/course/courseRepository';
import { doseRepository, toRegimenColumns } from '../../src/api/treatment/dose/doseRepository';
import { addDays, getDayDifference } from '../../src/utils/date/localDate';
import type { Instant, LocalDate } from '../../src/utils/date/types';
import type { DoseRegimen, SteroidDose, TaperStep } from '../../src/utils/treatment/dose/types';
import type { Timeline } from './timeline';

const DRUG = 'prednisone';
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

/** Returns a record for each change of step, occasional confirmations, and a 0 after each taper. */
function createDoses(timeline: Timeline, steps: readonly TaperStep[]): SteroidDose[] {
  const doses: SteroidDose[] = [];
  let previousStep: TaperStep | undefined;
  for (const day of timeline.days) {
    const step = steps.find(({ startDate, endDate }) => startDate <= day.localDate && day.localDate <= endDate);
    // On an odd day of a step, an alternate-day regimen is on its second dose.
    if (step && getDayDifference(step.startDate, day.localDate) % 2 === 1) continue;
    const isChange = step !== previousStep;
    previousStep = step;
    if (isChange || (step && day.kind === 'logged' && day.daysAgo > 0 && timeline.random.nextBoolean(0.6))) {
      doses.push({
        ...(step ?? STOPPED_REGIMEN),
        ...timeline.createTimedRecord(day, 7, 9),
        confirmedFromPrevious: !isChange,
        source: 'phone',
      });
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
    await insertRows(
      transaction,
      'taper_step',
      steps.map(step => ({
        course_id: course.id,
        start_date: step.startDate,
        end_date: step.endDate,
        ...toRegimenColumns(step),
      })),
    );
    allSteps.push(...steps);
  }
  await doseRepository.insertRecords(transaction, createDoses(timeline, allSteps), now);
}
