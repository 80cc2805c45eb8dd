import { eventRepository } from '../../src/api/care/event/eventRepository';
import { testResultRepository } from '../../src/api/care/testResult/testResultRepository';
import { dayLogRepository } from '../../src/api/logging/dayLog/dayLogRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { listDefaultSections } from '../../src/utils/export/sections';
import { buildDose, buildEntry, buildTime, storeEntries, storeRecords } from '../builders';
import { storeProfile } from '../careBuilders';
import { createTestContext } from '../createTestContext';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { buildPlan, createSteroidJournal } from '../steroidJournal';
import { loadTreatmentJournal, TREATMENT_RANGE } from '../treatmentJournal';
import { createReportHtml, readReportText } from './createReportHtml';

const PULMONOLOGY = {
  visit: { id: 'visit', localDate: '2027-01-13', specialty: 'pulmonology', questions: '', notes: '' },
};

let context;
beforeEach(() => {
  context = createTestContext();
});

const createReportText = async (options?, range = TREATMENT_RANGE) =>
  readReportText(await createReportHtml(context, range, options));

describe('the report of a hospital stay, an infusion, doubled methotrexate and new infliximab', () => {
  beforeEach(() => loadTreatmentJournal(context));

  test('has all four on page 1, with what is taken now', async () => {
    const { firstPage } = await createReportText(PULMONOLOGY);
    expect(firstPage).toMatch(/^Pulmonology visit, 13 January 2027/);
    expect(firstPage).toMatch(/Taking now Prednisone 40 mg.*Infliximab 5 mg\/kg.*In this period/);
    expect(firstPage).toMatch(/Taking now.*Methotrexate 20 mg.*In this period/);
    expect(firstPage).toContain(
      'In this period 24 Dec 1 Hospital stay: two ICD shocks, to 30 Dec 26 Dec Methylprednisolone infusion 1000 mg for 3 days ' +
        '1 Jan Methotrexate changed from 10 mg to 20 mg 4 Jan Infliximab started at 5 mg/kg Over time',
    );
    expect(firstPage).toContain('Prednisone, mg a day 40 first 10 · highest 40, 29 Dec');
  });

  test('has the medians of each prednisone dose, zeros included', async () => {
    const { laterPages } = await createReportText();
    expect(laterPages).toContain(
      'Prednisone Days logged Cough FSS mMRC 10 mg 3 of 10 0 (3) – 1 9 Dec to 18 Dec · 1 day skipped or on another dose ' +
        '5 mg 2 of 10 7.5 (2) 6.00 2.5 19 Dec to 28 Dec · Hospital stay: two ICD shocks · Methylprednisolone infusion 1000 mg for 3 days ' +
        '40 mg 1 of 10 3 (1) – 1 29 Dec to 7 Jan · Hospital stay',
    );
  });

  test('lists the steroid first, and four Thursdays as two taken, one skipped and one unanswered', async () => {
    const { laterPages } = await createReportText();
    expect(laterPages).toContain('Scheduled Taken Skipped Unanswered Prednisone 40 mg 29 Dec 2026 Ongoing');
    expect(laterPages).toContain('Methotrexate 10 mg 1 Mar 2026 31 Dec 2026 4 2 1 1');
  });

  test.each([
    ['dose', /Prednisone|40 mg/],
    ['medications', /Methotrexate|Infliximab|infusion/],
    ['events', /Hospital|ICD/],
    ['symptoms', /Cough/],
    ['fss', /FSS/],
    ['mmrc', /mMRC/],
  ])('omits %s from page 1, the timeline and By dose when it is switched off', async (sectionId, pattern) => {
    const sectionIds = ['symptoms', 'fss', 'mmrc', 'dose', 'medications', 'events', 'byDose'];
    expect(await createReportHtml(context, TREATMENT_RANGE, { sectionIds })).toMatch(pattern);
    expect(
      await createReportHtml(context, TREATMENT_RANGE, { sectionIds: sectionIds.filter(id => id !== sectionId) }),
    ).not.toMatch(pattern);
  });

  test('has the event note only when it is switched on', async () => {
    expect(await createReportHtml(context, TREATMENT_RANGE)).not.toContain('Private event note');
    expect((await createReportText({ sectionIds: [...listDefaultSections(null), 'eventNotes'] })).laterPages).toContain(
      'Private event note',
    );
  });
});

test('page 1 of Cough 2 with Lungs and three watch days of Breathlessness 9 gives no organ a highest severity', async () => {
  await storeEntries(context, [
    buildEntry('2027-01-03', { symptomId: 'cough', organIds: ['lungs'], severity: 2 }),
    ...['04', '05', '06'].map(day =>
      buildEntry(`2027-01-${day}`, { symptomId: 'breathlessness', organIds: [], source: 'watch', severity: 9 }),
    ),
  ]);
  const { firstPage } = await createReportText(PULMONOLOGY);
  expect(firstPage).toContain('Breathlessness 9 3 days · median 9 · highest 9 Cough 2 1 day · 2 on 3 Jan');
  expect(firstPage).toContain('Symptoms by organ: lungs on 1 day, no organ recorded on 3 days.');
  expect(firstPage).not.toContain('highest severity 2');
});

test('page 1 of mMRC 3 at 08:00 and 1 at 20:00 on the last day has a latest grade of 3', async () => {
  await storeEntries(context, [
    buildEntry('2027-01-02T08:00', { mmrc: 0 }),
    buildEntry('2027-01-02T20:00', { mmrc: 2 }),
    buildEntry('2027-01-06T08:00', { mmrc: 3 }),
    buildEntry('2027-01-06T20:00', { mmrc: 1 }),
  ]);
  expect((await createReportText()).firstPage).toContain('mMRC grade 3 first 2 · highest 3, 6 Jan');
});

test.each(['2026-12-16', '2026-12-17'])(
  'page 1 from %s gives 10/5 mg of 15 December in the order recorded',
  async startDate => {
    await storeRecords(context, doseRepository, [buildDose('2026-12-15', 10, { alternateDoseMg: 5 })]);
    const { firstPage } = await createReportText({}, { startDate, endDate: '2027-01-07' });
    expect(firstPage).toContain('Last recorded: Prednisone 10 and 5 mg on alternate days, 15 Dec 2026.');
    expect(firstPage).not.toContain('5 and 10');
  },
);

test.each([
  ['2026-12-24', 'Joint pain 5 2 days'],
  ['2026-12-23', 'Joint pain 23 Dec: 5 2 days'],
])('page 1 to 7 January gives a latest value of %s as "%s"', async (date, expectedText) => {
  await storeEntries(context, [buildEntry('2026-12-10'), buildEntry(date)]);
  expect((await createReportText()).firstPage).toContain(expectedText);
});

test("page 1 has the specialty's symptom first, then one day of Fainting 10, then the most frequent", async () => {
  const frequentIds = ['fatigue', 'headache', 'rash', 'thirst'];
  await storeEntries(context, [
    buildEntry('2027-01-02', { symptomId: 'wheezing', organIds: ['lungs'], severity: 1 }),
    buildEntry('2027-01-03', { symptomId: 'fainting', organIds: ['heart'], severity: 10 }),
    ...frequentIds.flatMap(symptomId => ['04', '05'].map(day => buildEntry(`2027-01-${day}`, { symptomId }))),
  ]);
  expect((await createReportText(PULMONOLOGY)).firstPage).toMatch(
    /Latest Wheezing 1 .* Fainting 10 1 day · 10 on 3 Jan Fatigue .* Headache .* Other symptoms.*: Rash 2 \(5\), Thirst 2 \(5\)\./,
  );
});

test('page 1 takes a previous test result in the same unit from before the range', async () => {
  const buildResult = (localDate, value, unit, qualifier = null) => ({
    id: localDate,
    localDate,
    measureId: 'ace',
    qualifier,
    value,
    unit,
  });
  await storeRecords(context, testResultRepository, [
    buildResult('2026-03-02', 90, 'U/L'),
    buildResult('2026-06-02', 104, 'U/L'),
    buildResult('2026-07-02', 1.2, 'µkat/L'),
    buildResult('2026-12-15', 5, 'U/L', '<'),
  ]);
  expect((await createReportText()).firstPage).toContain(
    'Test results: previous, latest ACE, U/L 104, 2 Jun 2026 <5, 15 Dec',
  );
});

test('page 1 of 70 new medications keeps the event, counts the overflow and continues it on page 2', async () => {
  await storeMedications(
    context,
    Array.from({ length: 70 }, (_, index) => buildMedication('2026-12-20', { name: `Drug${index}` })),
  );
  await storeRecords(context, eventRepository, [
    { id: 'flare', kind: 'flare', title: '', datePrecision: 'day', startDate: '2026-11-20', endDate: null, note: '' },
  ]);
  const { firstPage, laterPages } = await createReportText();
  const countStarts = text => text.match(/started at/g).length;
  expect(firstPage).toContain('In this period 20 Nov 2026 1 Flare, ongoing');
  expect(firstPage).toContain(`${70 - countStarts(firstPage)} more, continued on page 2.`);
  expect(countStarts(firstPage) + countStarts(laterPages)).toBe(70);
  expect(laterPages).toMatch(/^Taking now, continued .* In this period, continued/);
});

test('page 1 of 40 long allergies shortens the diagnosis line, and page 2 has all of them', async () => {
  const allergies = Array.from({ length: 40 }, (_, index) => `Allergen${index} ${'with a rash '.repeat(10)}`.trim());
  await storeProfile(context, { allergies });
  const { firstPage, laterPages } = await createReportText();
  expect(firstPage).toMatch(/Allergies: Allergen0 .{300,600}… All devices and allergies are on page 2\./);
  expect(laterPages.match(/Allergen\d+/g)).toHaveLength(40);
});

test('the report counts what the user could do on page 1 and by month', async () => {
  const levels = {
    '2026-12-30': 'in-bed',
    '2026-12-31': 'usual',
    '2027-01-01': 'missed-plans',
    '2027-01-02': 'in-bed',
  };
  const logs = Object.entries(levels).map(([date, activityLevel]) => ({
    id: `day-log-${date}`,
    time: buildTime(date),
    activityLevel,
    sleepQuality: null,
    notes: '',
  }));
  await storeRecords(context, dayLogRepository, logs);
  const { firstPage, laterPages } = await createReportText();
  expect(firstPage).toContain('4 of 30 days logged · 1 day of missed work or plans · 2 days mostly in bed');
  expect(laterPages).toContain('Mostly in bed Dec 2026 2 1 0 0 1 Jan 2027 2 0 0 1 1');
});

test('the report of one entry has no empty block', async () => {
  await storeEntries(context, [buildEntry('2027-01-03')]);
  const { firstPage, laterPages } = await createReportText(PULMONOLOGY);
  expect(firstPage + laterPages).not.toMatch(
    /Taking|In this period|Test results|Questions|FSS|mMRC|dose|Steroid|Events|Medications/,
  );
});

test('the report from 2018 of a journal begun in December 2026 counts days from its first record', async () => {
  await storeEntries(context, [buildEntry('2026-12-29')]);
  const { firstPage } = await createReportText({}, { startDate: '2018-01-01', endDate: '2027-01-07' });
  expect(firstPage).toContain('Journal kept since 29 Dec 2026 · 1 of 10 days logged');
});

test('the report of a medication that starts on the day of the first entry says "first recorded" and has no By dose table', async () => {
  await storeEntries(context, [buildEntry('2026-12-20'), buildEntry('2026-12-27')]);
  await storeMedications(context, [buildMedication('2026-12-20')]);
  const { firstPage, laterPages } = await createReportText();
  expect(firstPage).toContain('In this period 20 Dec Methotrexate 15 mg first recorded');
  expect(laterPages).not.toContain('By dose');
});

test('the report of a course without taper notes has no such column', async () => {
  await createSteroidJournal('2027-01-07', context).savePlan(buildPlan('2027-01-01', [[7, 20]]));
  expect((await createReportText()).laterPages).toMatch(/Treatment courses Course From To (?!Taper notes)/);
});

test('the report from the day after a record of 10 and 5 mg lists that order among the medications', async () => {
  await storeRecords(context, doseRepository, [buildDose('2026-12-15', 10, { alternateDoseMg: 5 })]);
  const { laterPages } = await createReportText({}, { startDate: '2026-12-16', endDate: '2027-01-07' });
  expect(laterPages).toContain('Prednisone 10 and 5 mg on alternate days Earlier');
});
