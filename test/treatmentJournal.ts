import { eventRepository } from '../src/api/care/event/eventRepository';
import { symptomFreeDayRepository } from '../src/api/logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../src/api/logging/fss/fssRepository';
import { doseRepository } from '../src/api/treatment/dose/doseRepository';
import { intakeRepository } from '../src/api/treatment/medication/intakeRepository';
import { createSymptomFreeDay } from '../src/utils/logging/entry/createSymptomFreeDay';
import { buildCough, buildDose, buildFssCheckIn, buildTime, storeEntries, storeRecords } from './builders';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from './medicationBuilders';

export const TREATMENT_RANGE = { startDate: '2026-12-09', endDate: '2027-01-07' };

/**
 * Stores 30 days in which prednisone goes from 10 to 5 to 40 mg with one skipped day, the cough flares on 5 mg, the patient
 * is in hospital and has an infusion, methotrexate doubles and infliximab starts.
 */
export async function loadTreatmentJournal(context) {
  await storeEntries(context, [
    buildCough('2026-12-10', 4, 1),
    buildCough('2026-12-11', 0),
    buildCough('2026-12-19T08:00', 2, 2),
    buildCough('2026-12-19T20:00', 6, 2),
    buildCough('2026-12-22', 9, 3),
    buildCough('2027-01-05', 3, 1),
  ]);
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2026-12-12'))]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2026-12-20', 6)]);
  await storeRecords(context, doseRepository, [
    buildDose('2026-12-01', 10),
    buildDose('2026-12-14', 0, { isSingleDay: true }),
    buildDose('2026-12-19', 5),
    buildDose('2026-12-29', 40),
  ]);
  await storeRecords(context, eventRepository, [
    {
      id: 'stay',
      kind: 'hospital-stay',
      title: 'two ICD shocks',
      datePrecision: 'day',
      startDate: '2026-12-24',
      endDate: '2026-12-30',
      note: 'Private event note',
    },
  ]);

  const thursdays = { kind: 'weekdays', isoWeekdays: [4], times: ['09:00'] };
  const methotrexate = appendPeriod(
    buildMedication('2026-03-01', { dose: '10 mg', schedule: thursdays }),
    '2027-01-01',
    { dose: '20 mg' },
  );
  const infliximab = buildMedication('2027-01-04', {
    name: 'Infliximab',
    dose: '5 mg/kg',
    schedule: { kind: 'every-n-weeks', weekCount: 6, time: '10:00' },
  });
  const infusion = buildMedication('2026-12-26', {
    name: 'Methylprednisolone infusion',
    dose: '1000 mg',
    frequency: '',
    endDate: '2026-12-28',
  });
  await storeMedications(context, [methotrexate, infliximab, infusion]);
  await storeRecords(context, intakeRepository, [
    buildIntake(methotrexate, '2026-12-03'),
    buildIntake(methotrexate, '2026-12-10'),
    buildIntake(methotrexate, '2026-12-17'),
    buildIntake(methotrexate, '2026-12-24', { status: 'skipped' }),
    buildIntake(infliximab, '2027-01-04'),
  ]);
}
