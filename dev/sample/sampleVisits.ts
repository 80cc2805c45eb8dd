import { testResultRepository } from '../../src/api/care/testResult/testResultRepository';
import { visitRepository } from '../../src/api/care/visit/visitRepository';
import type { SqlExecutor } from '../../src/api/database/Database';
import type { TestResult } from '../../src/utils/care/testResult/types';
import type { Visit } from '../../src/utils/care/visit/types';
import { addDays } from '../../src/utils/date/localDate';
import type { Instant } from '../../src/utils/date/types';
import type { SampleDay, Timeline } from './timeline';

type VisitContent = Omit<Visit, 'id' | 'localDate'>;

const NEXT_VISIT_IN_DAYS = 6;
const NEXT_VISIT: VisitContent = {
  localTime: '10:30',
  specialty: 'pulmonology',
  clinician: 'Sarcoidosis clinic',
  questions: 'How long do I stay on 10 mg?\nCould the ankle pain be part of this?\nWhen is the next breathing test?',
  notes: '',
};

const RECURRING_VISITS: (VisitContent & { latestDaysAgo: number; intervalDays: number })[] = [
  {
    specialty: 'pulmonology',
    localTime: '09:15',
    clinician: 'Sarcoidosis clinic',
    latestDaysAgo: 181,
    intervalDays: 182,
    questions: 'What did the scan show?\nIs it safe to fly?',
    notes: 'Breathing tests and bloods done. Letter to follow.',
  },
  {
    specialty: 'ophthalmology',
    localTime: null,
    clinician: 'Eye clinic',
    latestDaysAgo: 37,
    intervalDays: 364,
    questions: 'Which drops can I use every day?',
    notes: 'Yearly check, with slit lamp and eye pressures.',
  },
];

const TEST_INTERVAL_DAYS = 56;
const LATEST_TEST_DAYS_AGO = 13;

const MEASURES = [
  { measureId: 'fvc', unit: '% predicted', remissionValue: 92, peakValue: 74, fractionDigits: 0 },
  { measureId: 'dlco', unit: '% predicted', remissionValue: 81, peakValue: 63, fractionDigits: 0 },
  { measureId: 'ace', unit: 'U/L', remissionValue: 44, peakValue: 108, fractionDigits: 0 },
  { measureId: 'calcium', unit: 'mmol/L', remissionValue: 2.33, peakValue: 2.58, fractionDigits: 2 },
];

/** Tests that are done less often. */
const OCCASIONAL_RESULTS: (Omit<TestResult, 'id' | 'localDate'> & { daysAgo: number })[] = [
  { daysAgo: 300, measureId: 'ejection-fraction', qualifier: null, value: 46, unit: '%' },
  { daysAgo: 70, measureId: 'ejection-fraction', qualifier: null, value: 38, unit: '%' },
  { daysAgo: 69, measureId: 'fev1', qualifier: null, value: 2.4, unit: 'L' },
  { daysAgo: 13, measureId: 'fev1', qualifier: null, value: 2.7, unit: 'L' },
  { daysAgo: 41, measureId: 'alt', qualifier: null, value: 24, unit: 'U/L' },
  { daysAgo: 13, measureId: 'alt', qualifier: '<', value: 10, unit: 'U/L' },
  { daysAgo: 37, measureId: 'eye-pressure', qualifier: null, value: 19, unit: 'mmHg' },
];

function createTestResults({ random, createId }: Timeline, { localDate, activity }: SampleDay): TestResult[] {
  return MEASURES.map(({ measureId, unit, remissionValue, peakValue, fractionDigits }) => {
    const value = remissionValue + (peakValue - remissionValue) * (activity + 0.15 * random.nextFloat());
    return {
      id: createId(localDate),
      localDate,
      measureId,
      unit,
      qualifier: null,
      value: Number(value.toFixed(fractionDigits)),
    };
  });
}

/** Inserts past visits, one upcoming visit and test results. */
export async function insertSampleVisits(transaction: SqlExecutor, timeline: Timeline, now: Instant): Promise<void> {
  const { days, today, createId } = timeline;
  const pastVisits = RECURRING_VISITS.flatMap(({ latestDaysAgo, intervalDays, ...content }) =>
    days
      .filter(day => day.daysAgo % intervalDays === latestDaysAgo)
      .map(({ localDate }) => ({ ...content, id: createId(localDate), localDate })),
  );
  const nextVisit = { ...NEXT_VISIT, id: createId(today), localDate: addDays(today, NEXT_VISIT_IN_DAYS) };
  const testResults = days
    .filter(day => day.daysAgo % TEST_INTERVAL_DAYS === LATEST_TEST_DAYS_AGO)
    .flatMap(day => createTestResults(timeline, day));
  for (const { daysAgo, ...content } of OCCASIONAL_RESULTS) {
    const localDate = addDays(today, -daysAgo);
    if (daysAgo < days.length) testResults.push({ ...content, id: createId(localDate), localDate });
  }

  await visitRepository.insertRecords(transaction, [...pastVisits, nextVisit], now);
  await testResultRepository.insertRecords(transaction, testResults, now);
}
