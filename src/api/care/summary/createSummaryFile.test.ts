import { buildDose, storeRecords } from '../../../../test/builders';
import { buildEvent, buildTestResult, storePlan, storeProfile } from '../../../../test/careBuilders';
import { createTestContext } from '../../../../test/createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from '../../../../test/medicationBuilders';
import { readReportText } from '../../../../test/report/createReportHtml';
import { addDays } from '../../../utils/date/localDate';
import { doseRepository } from '../../treatment/dose/doseRepository';
import { intakeRepository } from '../../treatment/medication/intakeRepository';
import { eventRepository } from '../event/eventRepository';
import { testResultRepository } from '../testResult/testResultRepository';
import { createSummaryFile } from './createSummaryFile';

let context;
beforeEach(() => {
  context = createTestContext();
});

async function createSummaryText() {
  await createSummaryFile(context, {});
  return readReportText(context.pdfRenderer.requests.at(-1).html).firstPage;
}

const SINGLE_DAY = { isSingleDay: true };

test.each([
  ['no dose', [], 'Steroid dose: Not entered'],
  [
    'a current dose',
    [buildDose('2019-03-04', 40), buildDose('2027-01-04', 12.5)],
    'Takes a steroid: prednisone 12.5 mg daily, recorded 4 January 2027. Steroid records begin on 4 March 2019.',
  ],
  [
    'the day off of an alternate-day dose',
    [buildDose('2027-01-06', 10, { alternateDoseMg: 0 })],
    'Takes a steroid: prednisone 10 and 0 mg on alternate days, recorded 6 January 2027.',
  ],
  [
    'a dose skipped today',
    [buildDose('2027-01-06', 8, { drug: 'methylprednisolone' }), buildDose('2027-01-07T08:00', 0, SINGLE_DAY)],
    'Takes a steroid: methylprednisolone 8 mg daily (10 mg prednisone-equivalent), recorded 6 January 2027.',
  ],
  [
    'a stop that was recorded twice',
    [buildDose('2024-05-01', 5), buildDose('2024-05-09', 0), buildDose('2026-01-01', 0)],
    'Last steroid dose: prednisone 5 mg daily, recorded 1 May 2024. Stopped from 9 May 2024.',
  ],
  [
    'a dose last recorded 90 days ago',
    [buildDose('2026-10-09', 40)],
    'Last steroid dose: prednisone 40 mg daily, recorded 9 October 2026. Not confirmed since, and no stop is recorded.',
  ],
  [
    'a single-day dose after a stop',
    [buildDose('2026-05-01', 5), buildDose('2026-05-09', 0), buildDose('2027-01-06', 50, SINGLE_DAY)],
    'Last steroid dose: prednisone 50 mg on 6 January 2027, for that day only. Before that: prednisone 5 mg daily, recorded 1 May 2026. Stopped from 9 May 2026.',
  ],
  [
    'a future-dated stop',
    [buildDose('2027-01-06', 20), buildDose('2028-01-06', 0)],
    'Takes a steroid: prednisone 20 mg daily, recorded 6 January 2027.',
  ],
])('createSummaryFile words the steroid line for %s', async (_, doses, expectedLine) => {
  await storeRecords(context, doseRepository, doses);
  expect(await createSummaryText()).toContain(`${expectedLine} Allergies: Not entered`);
});

test('createSummaryFile names a steroid tablet that was entered as a medication beside the steroid line', async () => {
  const names = ['Hydrocortisone', 'Prednisolone eye drops'];
  await storeMedications(
    context,
    names.map(name => buildMedication('2026-01-01', { name, dose: '10 mg' })),
  );
  expect(await createSummaryText()).toContain('Steroid among current medications: Hydrocortisone 10 mg Allergies:');
});

test.each([
  ['follows its step', '2027-01-01', 20, 'daily, recorded 4 Jan. Planned: 15 mg from 15 Jan'],
  [
    'precedes a new step',
    '2027-01-06',
    17.5,
    'daily, recorded 4 Jan and not confirmed since. Planned: 17.5 mg from 6 Jan',
  ],
])(
  'createSummaryFile gives the recorded dose and then the plan, for a record that %s',
  async (_, startDate, doseMg, expectedText) => {
    await storeRecords(context, doseRepository, [buildDose('2027-01-04', 20)]);
    await storePlan(context, [
      [startDate, '2027-01-14', doseMg],
      ['2027-01-15', '2027-01-31', 15],
    ]);
    expect(await createSummaryText()).toContain(`Taking now Prednisone 20 mg ${expectedText} Care team`);
  },
);

test('createSummaryFile lists current and former medications, events without notes, and the latest results', async () => {
  const infliximab = buildMedication('2026-10-20', {
    name: 'Infliximab',
    dose: '5 mg/kg',
    schedule: { kind: 'every-n-weeks', weekCount: 6, time: '09:00' },
  });
  const azathioprine = buildMedication('2020-01-10', { name: 'Azathioprine', dose: '50 mg' });
  const amiodarone = buildMedication('2026-10-01', {
    name: 'Amiodarone',
    dose: '200 mg',
    schedule: { kind: 'daily', times: ['08:00'] },
  });
  await storeMedications(context, [
    infliximab,
    appendPeriod(amiodarone, '2027-02-01', { dose: '100 mg' }),
    appendPeriod(azathioprine, '2020-02-01', { dose: '100 mg', endDate: '2020-04-02', endReason: 'liver tests' }),
    buildMedication('2027-03-01', { name: 'Leflunomide' }),
  ]);
  await storeRecords(context, intakeRepository, [buildIntake(infliximab, '2026-12-01')]);
  await storeRecords(context, eventRepository, [
    buildEvent('2026-08-01', { kind: 'infection', endDate: null }),
    buildEvent('2026-11-29', { title: '<left> eye', note: 'Private note' }),
  ]);
  await storeRecords(context, testResultRepository, [
    buildTestResult('2026-06-02', 'ace', 104, 'U/L'),
    { ...buildTestResult('2026-11-15', 'ace', 5, 'U/L'), qualifier: '<' },
    buildTestResult('2026-12-01', 'eye-pressure', 32, 'mmHg'),
    buildTestResult('2026-12-01', 'eye-pressure', 14, 'mmHg'),
  ]);
  expect(await createSummaryText()).toContain(
    [
      'Taking now Infliximab 5 mg/kg every 6 weeks, last recorded 1 Dec 2026',
      'Amiodarone 200 mg daily. Planned: 100 mg daily from 1 Feb',
      'Taken before Azathioprine 100 mg 10 Jan 2020 to 2 Apr 2020 Stopped: liver tests',
      'Events Infection Ongoing since 1 Aug 2026 Flare: <left> eye 29 Nov 2026',
      'Latest test results Eye pressure 32 mmHg, 14 mmHg 1 Dec 2026 ACE <5 U/L 15 Nov 2026 Care team',
    ].join(' '),
  );
});

test('createSummaryFile with 300 events keeps every drug, allergy and contact, and counts the events left out', async () => {
  const listNames = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}-${index}`);
  await storeProfile(context, { allergies: listNames('allergy', 10), emergencyContacts: listNames('contact', 3) });
  await storeMedications(
    context,
    listNames('drug', 15).map(name => buildMedication('2026-01-01', { name })),
  );
  await storeRecords(
    context,
    eventRepository,
    listNames('event', 300).map((title, index) => buildEvent(addDays('2027-01-01', -index), { title })),
  );
  const text = await createSummaryText();
  expect(['allergy', 'contact', 'drug'].map(prefix => text.split(`${prefix}-`).length - 1)).toEqual([10, 3, 15]);
  const shownEvents = text.match(/event-\d+/g);
  expect(shownEvents).toEqual(listNames('event', shownEvents.length));
  expect(text).toContain(`Left out for space: ${300 - shownEvents.length} earlier events.`);
});
