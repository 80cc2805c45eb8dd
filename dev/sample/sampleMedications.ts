import type { SqlExecutor } from '../../src/api/database/Database';
import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { medicationRepository } from '../../src/api/treatment/medication/medicationRepository';
import { addDays, getIsoWeekday } from '../../src/utils/date/localDate';
import type { Instant, LocalDate, LocalTime } from '../../src/utils/date/types';
import type { Medication, MedicationIntake, MedicationSchedule } from '../../src/utils/treatment/medication/types';
import type { Timeline } from './timeline';

const INTAKE_DAY_COUNT = 120;

function createMedications({ today, createId }: Timeline): Medication[] {
  function createMedication(
    name: string,
    dose: string,
    frequency: string,
    startDaysAgo: number,
    schedule: MedicationSchedule | null,
  ): Medication {
    const startDate = addDays(today, -startDaysAgo);
    const id = createId(startDate);
    return { id, seriesId: id, name, dose, frequency, schedule, startDate, stopDate: null };
  }

  const mondays: MedicationSchedule = { kind: 'weekdays', isoWeekdays: [1], times: ['19:00'] };
  const initialMethotrexate = createMedication('Methotrexate', '10 mg', 'Once a week', 61, mondays);
  return [
    { ...initialMethotrexate, stopDate: addDays(today, -34) },
    { ...createMedication('Methotrexate', '15 mg', 'Once a week', 33, mondays), seriesId: initialMethotrexate.id },
    createMedication('Folic acid', '5 mg', 'Once a week', 61, { kind: 'weekdays', isoWeekdays: [4], times: ['08:00'] }),
    createMedication('Hydroxychloroquine', '200 mg', 'Once a day', 420, { kind: 'daily', times: ['08:00'] }),
    createMedication('Salbutamol inhaler', '2 puffs', 'As needed', 300, { kind: 'as-needed' }),
    { ...createMedication('Omeprazole', '20 mg', 'Once a day', 68, null), stopDate: addDays(today, -20) },
  ];
}

function getScheduledTimes({ schedule, startDate, stopDate }: Medication, date: LocalDate): LocalTime[] {
  if (date < startDate || date > (stopDate ?? date)) return [];
  if (schedule?.kind === 'weekdays') return schedule.isoWeekdays.includes(getIsoWeekday(date)) ? schedule.times : [];
  return schedule?.kind === 'daily' ? schedule.times : [];
}

/** Today's intakes are left open. */
function createIntakes(timeline: Timeline, medication: Medication): MedicationIntake[] {
  return timeline.days
    .filter(day => day.kind !== 'gap' && day.daysAgo > 0 && day.daysAgo <= INTAKE_DAY_COUNT)
    .flatMap(day =>
      getScheduledTimes(medication, day.localDate).map(scheduledTime => {
        const hour = Number(scheduledTime.slice(0, 2));
        return {
          ...timeline.createTimedRecord(day, hour, hour + 1),
          medicationId: medication.id,
          status: timeline.random.nextBoolean(0.95) ? 'taken' : 'skipped',
          scheduledTime,
        };
      }),
    );
}

export async function insertSampleMedications(
  transaction: SqlExecutor,
  timeline: Timeline,
  now: Instant,
): Promise<void> {
  const medications = createMedications(timeline);
  const intakes = medications.flatMap(medication => createIntakes(timeline, medication));
  await medicationRepository.insertRecords(transaction, medications, now);
  await intakeRepository.insertRecords(transaction, intakes, now);
}
