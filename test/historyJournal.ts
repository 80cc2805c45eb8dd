import { eventRepository } from '../src/api/care/event/eventRepository';
import { testResultRepository } from '../src/api/care/testResult/testResultRepository';
import { visitRepository } from '../src/api/care/visit/visitRepository';
import { dayLogRepository } from '../src/api/logging/dayLog/dayLogRepository';
import { fssRepository } from '../src/api/logging/fss/fssRepository';
import { courseRepository } from '../src/api/treatment/course/courseRepository';
import { doseRepository } from '../src/api/treatment/dose/doseRepository';
import { intakeRepository } from '../src/api/treatment/medication/intakeRepository';
import { stopPeriods } from '../src/utils/treatment/medication/periods';
import { buildDose, buildEntry, buildFssCheckIn, buildTime, storeEntries, storeRecords } from './builders';
import { buildEvent, buildTestResult, buildVisit } from './careBuilders';
import { createTestContext, type TestContext } from './createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from './medicationBuilders';

/** Returns a small journal with most kinds of record, on 7 January 2027. */
export async function createHistoryJournal(): Promise<TestContext> {
  const context = createTestContext();
  const dayLogId = 'day-log-2027-01-06';
  await storeRecords(context, dayLogRepository, [
    {
      id: dayLogId,
      time: buildTime('2027-01-06T21:00'),
      activityLevel: 'in-bed',
      sleepQuality: null,
      notes: 'I couldn’t walk',
    },
  ]);
  await storeEntries(context, [
    buildEntry('2027-01-06T21:00', { dayLogId, symptomId: 'cough', severity: 4, organIds: ['lungs'], mmrc: 1 }),
    buildEntry('2027-01-06T21:00', { dayLogId, symptomId: 'fatigue', severity: 7, organIds: ['whole-body'] }),
    buildEntry('2027-01-07T09:00', {
      symptomId: 'rash',
      severity: 2,
      organIds: ['skin'],
      lesionType: 'papules',
      triggerIds: ['cold-air'],
      notes: 'Llamé al médico',
    }),
  ]);
  const changedMedication = appendPeriod(buildMedication('2026-11-02'), '2026-12-07', { dose: '20 mg' });
  const methotrexate = stopPeriods(changedMedication, '2027-01-06', 'Náuseas');
  const folicAcid = buildMedication('2026-11-03', { name: 'Folsäure', dose: '5 mg', frequency: '' });
  await storeMedications(context, [methotrexate, folicAcid]);
  await storeRecords(context, intakeRepository, [
    buildIntake(folicAcid, '2027-01-05T08:00'),
    buildIntake(folicAcid, '2027-01-06T08:00'),
    buildIntake(methotrexate, '2027-01-06T22:00', { status: 'skipped' }),
  ]);
  await storeRecords(context, doseRepository, [buildDose('2027-01-04T08:00', 10)]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2027-01-04T18:00', 4)]);
  await storeRecords(context, courseRepository, [
    {
      id: 'course',
      name: 'Winter taper',
      startDate: '2026-12-01',
      endDate: '2027-03-01',
      taperNotes: 'Según el médico',
    },
  ]);
  await storeRecords(context, visitRepository, [
    buildVisit('2026-12-15', 'rheumatology', { clinician: 'Joint clinic', notes: 'Ordered an MRI' }),
    buildVisit('2027-01-21', 'pulmonology', { questions: 'Is the cough from the inhaler?' }),
  ]);
  await storeRecords(context, testResultRepository, [buildTestResult('2026-12-14', 'oxygen-saturation', 96, '%')]);
  await storeRecords(context, eventRepository, [
    buildEvent('2019-01-01', {
      kind: 'procedure',
      title: 'Biopsy',
      datePrecision: 'year',
      endDate: '2019-12-31',
      note: 'EBUS',
    }),
    buildEvent('2019-01-01', { kind: 'flare', title: '', endDate: '2019-01-01' }),
  ]);
  return context;
}
