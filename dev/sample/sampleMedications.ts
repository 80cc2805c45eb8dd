import type { SqlExecutor } from '../../src/api/database/Database';
import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { saveMedication } from '../../src/api/treatment/medication/medicationRepository';
import { addDays, getIsoWeekday } from '../../src/utils/date/localDate';
import type { Instant, LocalTime } from '../../src/utils/date/types';
import { NO_END, upsertPeriod } from '../../src/utils/treatment/medication/periods';
import { listSlots } from '../../src/utils/treatment/medication/slots';
import type {
  Medication,
  MedicationIntake,
  MedicationPeriod,
  MedicationSchedule,
} from '../../src/utils/treatment/medication/types';
import type { Timeline } from './timeline';

interface PeriodContent {
  dose: string;
  schedule: MedicationSchedule;
  startDaysAgo: number;
  stop?: [daysAgo: number, reason: string];
}

function createDailySchedule(...times: LocalTime[]): MedicationSchedule {
  return { kind: 'daily', times };
}

/** Seven current medications and three stopped ones. Most changes follow the latest flare. */
function listContents({
  today,
  flarePeaks: [peak = 0],
}: Timeline): Record<string, [PeriodContent, ...PeriodContent[]]> {
  const mornings = createDailySchedule('08:00');
  const weekly: MedicationSchedule = { kind: 'weekdays', isoWeekdays: [getIsoWeekday(today)], times: ['19:00'] };
  const infusions: MedicationSchedule = { kind: 'every-n-weeks', weekCount: 6, time: '10:00' };
  return {
    Methotrexate: [
      { dose: '10 mg', schedule: weekly, startDaysAgo: 420 },
      { dose: '20 mg', schedule: weekly, startDaysAgo: peak - 12 },
    ],
    Infliximab: [{ dose: '5 mg/kg', schedule: infusions, startDaysAgo: peak - 20 }],
    Amiodarone: [{ dose: '200 mg', schedule: mornings, startDaysAgo: peak - 2 }],
    Bisoprolol: [{ dose: '5 mg', schedule: mornings, startDaysAgo: 1750 }],
    'Folic acid': [{ dose: '1 mg', schedule: mornings, startDaysAgo: 420 }],
    Omeprazole: [{ dose: '20 mg', schedule: createDailySchedule('22:00'), startDaysAgo: 900 }],
    'Salbutamol inhaler': [{ dose: '2 puffs', schedule: { kind: 'as-needed' }, startDaysAgo: 600 }],
    'Methylprednisolone infusion': [
      {
        dose: '1000 mg',
        schedule: createDailySchedule('10:00'),
        startDaysAgo: peak + 3,
        stop: [peak + 1, 'Course finished'],
      },
    ],
    Azathioprine: [{ dose: '100 mg', schedule: mornings, startDaysAgo: 2550, stop: [2450, 'Liver tests'] }],
    Hydroxychloroquine: [{ dose: '200 mg', schedule: mornings, startDaysAgo: 2430, stop: [1790, 'Did not help'] }],
  };
}

function createMedications(timeline: Timeline): Medication[] {
  const { today, createId } = timeline;
  function createPeriod({ dose, schedule, startDaysAgo, stop }: PeriodContent): MedicationPeriod {
    const startDate = addDays(today, -startDaysAgo);
    const period = { id: createId(startDate), dose, frequency: '', schedule, startDate, dueDate: null, ...NO_END };
    return stop ? { ...period, endDate: addDays(today, -stop[0]), endKind: 'stopped', endReason: stop[1] } : period;
  }
  return Object.entries(listContents(timeline)).map(([name, [first, ...others]]) =>
    others.reduce<Medication>(
      (medication, content, index) => upsertPeriod(medication, createPeriod(content), index + 1),
      {
        id: createId(addDays(today, -first.startDaysAgo)),
        name,
        periods: [createPeriod(first)],
      },
    ),
  );
}

/** Today's slots are left open. Tablets are sometimes skipped or not recorded, and infusions never. */
function createIntakes(timeline: Timeline, medication: Medication, dayCount: number): MedicationIntake[] {
  const { today, days, random } = timeline;
  const range = { startDate: addDays(today, -Math.min(dayCount, days.length)), endDate: addDays(today, -1) };
  const daysByDate = new Map(days.slice(-dayCount - 1).map(day => [day.localDate, day]));
  const isInfusion = /infusion|Infliximab/.test(medication.name);
  return listSlots({ medication, intakes: [] }, range).flatMap(({ date, time }) => {
    const day = daysByDate.get(date);
    if (!day || (day.kind === 'gap' && !isInfusion)) return [];
    const hour = Number(time.slice(0, 2));
    return {
      ...timeline.createTimedRecord(day, hour, hour + 1),
      medicationId: medication.id,
      status: isInfusion || random.nextBoolean(0.95) ? 'taken' : 'skipped',
      slot: { date, time },
      isExtra: false,
    };
  });
}

export async function insertSampleMedications(
  transaction: SqlExecutor,
  timeline: Timeline,
  now: Instant,
  intakeDayCount: number,
): Promise<void> {
  for (const medication of createMedications(timeline)) {
    await saveMedication(transaction, medication, now);
    await intakeRepository.insertRecords(transaction, createIntakes(timeline, medication, intakeDayCount), now);
  }
}
