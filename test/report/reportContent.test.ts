import fs from 'node:fs';

import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { testMeasureRepository, testResultRepository } from '../../src/api/care/testResult/testResultRepository';
import { loadExportOverview } from '../../src/api/export/loadExportOverview';
import { getJournalPath, getTemporaryRoot } from '../../src/api/files/paths';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../src/api/logging/catalog/triggerRepository';
import { symptomFreeDayRepository } from '../../src/api/logging/entry/symptomFreeDayRepository';
import { courseRepository } from '../../src/api/treatment/course/courseRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { saveSteroidTimes } from '../../src/api/treatment/dose/steroidTimes';
import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { SPECIALTIES } from '../../src/utils/care/visit/specialties';
import { listDates } from '../../src/utils/date/listDates';
import { REPORT_SECTIONS, SECTION_IDS } from '../../src/utils/export/sections';
import { createSymptomFreeDay } from '../../src/utils/logging/entry/createSymptomFreeDay';
import { buildDose, buildEntry, buildTime, storeEntries, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { createSteroidJournal } from '../steroidJournal';
import { createReportHtml, readReportText } from './createReportHtml';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

let context;
beforeEach(() => {
  context = createTestContext();
});

const createReportText = async options => readReportText(await createReportHtml(context, JUNE, options));
const buildVisit = (specialty, questions = '') => ({
  id: 'visit',
  localDate: '2026-07-01',
  specialty,
  questions,
  notes: 'private visit note',
});

async function storePhotos(count, sizeBytes) {
  await context.database.open();
  await context.fileStore.createDirectory(getJournalPath(context.fileStore, 'photos'));
  const entries = Array.from({ length: count }, (_, index) => {
    const photo = { id: `photo-${index}`, relativePath: `photos/${index}.jpg`, width: 4, height: 3, takenAt: 0 };
    fs.writeFileSync(getJournalPath(context.fileStore, photo.relativePath), Buffer.alloc(sizeBytes, index));
    return buildEntry('2026-06-10', { symptomId: 'rash', organIds: ['skin'], lesionType: 'plaques', photos: [photo] });
  });
  await storeEntries(context, entries);
}

test('the report counts a day as present above severity 0, and a symptom-free day as logged unless an entry overrides it', async () => {
  await storeEntries(context, [
    buildEntry('2026-05-31T23:59', { severity: 10 }),
    buildEntry('2026-06-01T08:00', { severity: 1 }),
    buildEntry('2026-06-01T20:00', { severity: 8 }),
    buildEntry('2026-06-02', { severity: 3 }),
    buildEntry('2026-06-30T23:50-07:00', { severity: 0 }),
  ]);
  const symptomFreeDays = ['2026-06-02', '2026-06-03'].map(date => createSymptomFreeDay(buildTime(date)));
  await storeRecords(context, symptomFreeDayRepository, symptomFreeDays);
  const { firstPage, laterPages } = await createReportText();
  expect(firstPage).toContain('4 of 30 days logged, 1 marked “No symptoms”');
  expect(firstPage).toContain('Joint pain 0 2 days · median 5.5 · highest 8');
  expect(laterPages).toContain('Joints Joint pain 2 8 1 Jun 2026 2 Jun 2026');
  expect((await createReportText({ chartedSymptomIds: [] })).firstPage).not.toContain('Over time');
});

test('a rheumatology report leads with a watch entry of joint pain that has no organ', async () => {
  await storeEntries(context, [
    buildEntry('2026-06-10', { organIds: [], source: 'watch', severity: 7 }),
    ...['2026-06-11', '2026-06-12'].map(date => buildEntry(date, { symptomId: 'rash', organIds: ['skin'] })),
  ]);
  const { firstPage, laterPages } = await createReportText({ visit: buildVisit('rheumatology') });
  expect(firstPage).toContain('Latest Joint pain 10 Jun: 7 1 day · 7 on 10 Jun Rash 12 Jun: 5 2 days');
  expect(laterPages).toContain('No organ recorded Joint pain 1 7 10 Jun 2026 10 Jun 2026');
});

test('a report without later sections has a second page only for what page 1 cannot hold', async () => {
  await storeEntries(context, [
    buildEntry('2026-06-10'),
    buildEntry('2026-06-10', { symptomId: 'rash', organIds: ['skin'] }),
  ]);
  const createWithQuestions = count =>
    createReportText({
      visit: buildVisit('dermatology', 'Why?\n'.repeat(count)),
      sectionIds: ['symptoms', 'questions'],
    });
  expect((await createWithQuestions(3)).laterPages).toBe('');
  const { firstPage, laterPages } = await createWithQuestions(80);
  expect(laterPages).toMatch(/^Questions for this visit, continued/);
  expect(`${firstPage} ${laterPages}`.match(/Why\?/g)).toHaveLength(80);
});

test('SPECIALTIES names only built-in symptoms', async () => {
  for (const id of Object.values(SPECIALTIES).flatMap(profile => profile.symptomIds)) {
    expect(await symptomRepository.getById(context.database, id)).toMatchObject({ id });
  }
});

test('a June report has the June medication dose, its start date and its June intakes', async () => {
  context.clock.setTimeZone('America/Los_Angeles');
  const medication = buildMedication('2026-03-01', {
    endDate: '2026-07-14',
    schedule: { kind: 'weekdays', isoWeekdays: [1], times: ['19:00'] },
  });
  await storeMedications(context, [medication, buildMedication('2026-07-15', { dose: '20 mg' })]);
  const intakes = Object.entries({ '05-25': 'taken', '06-01': 'taken', '06-08': 'skipped', '06-15': 'taken' }).map(
    ([date, status]) => ({
      id: date,
      time: buildTime(`2026-${date}`),
      medicationId: medication.id,
      status,
      slot: null,
    }),
  );
  await storeRecords(context, intakeRepository, intakes);
  const { laterPages } = await createReportText();
  expect(laterPages).toContain('Methotrexate 15 mg 1 Mar 2026 14 Jul 2026 5 2 1 2 Mondays at 19:00');
  expect(laterPages).not.toContain('20 mg');
});

test('the report’s medication table calls a stop after today planned, and a past one stopped', async () => {
  await storeMedications(context, [
    buildMedication('2026-03-01', { name: 'Azathioprine', endDate: '2027-03-01', endKind: 'stopped' }),
    buildMedication('2026-03-01', { endDate: '2026-06-20', endKind: 'stopped' }),
  ]);
  const { laterPages } = await createReportText();
  expect(laterPages).toContain('Azathioprine 15 mg 1 Mar 2026 1 Mar 2027 Weekly · Stop planned');
  expect(laterPages).toContain('Methotrexate 15 mg 1 Mar 2026 20 Jun 2026 Weekly · Stopped');
});

describe('the report of steroid doses', () => {
  test('gives thirty days of 10 and 0 mg as one row and 150 mg, with no column of equivalents', async () => {
    await storeRecords(context, doseRepository, [buildDose('2026-06-01', 10, { alternateDoseMg: 0 })]);
    const { firstPage, laterPages } = await createReportText();
    expect(firstPage).toContain('Prednisone, mg a day 1 Jun: 10/0');
    expect(firstPage).toContain('Cumulative dose: 150 mg on 15 of 30 days');
    expect(laterPages).toMatch(
      /Daily dose Note 1 Jun 2026 30 Jun 2026 30 Prednisone 10 and 0 mg on alternate days 14 days carried over/,
    );
  });

  test('finds the highest dose by equivalent in either unit, and gives both amounts', async () => {
    await storeRecords(context, doseRepository, [
      buildDose('2026-06-01', 9),
      buildDose('2026-06-11', 8, { drug: 'methylprednisolone' }),
    ]);
    expect((await createReportText()).firstPage).toContain(
      'Steroid, mg prednisone-equivalent 11 Jun: 10 first 9 · highest 10, 11 Jun',
    );
    await context.settingsStore.updateSettings({ doseUnit: 'as-taken' });
    const { firstPage, laterPages } = await createReportText();
    expect(firstPage).toContain(
      'Steroid, mg as taken 11 Jun: 8 latest is mg of methylprednisolone first 9 prednisone · highest 8 methylprednisolone',
    );
    expect(laterPages).toContain('20 Methylprednisolone 8 mg 10 mg');
  });

  test('shows a drug without a factor as taken, and names it as left out of the highest dose', async () => {
    await storeRecords(context, doseRepository, [
      buildDose('2026-06-01', 5),
      buildDose('2026-06-11', 60, { drug: 'deflazacort' }),
    ]);
    const { firstPage, laterPages } = await createReportText();
    expect(firstPage).toContain('11 Jun: 60 latest is mg of deflazacort first 5 · highest 5, 1 Jun');
    expect(firstPage).toContain('The highest dose leaves out deflazacort.');
    expect(laterPages).toContain('Deflazacort 60 mg No conversion factor');
  });

  test('does not present a dose last recorded months ago as current', async () => {
    await storeRecords(context, doseRepository, [buildDose('2026-01-05', 20)]);
    const { firstPage, laterPages } = await createReportText();
    expect(firstPage).toContain('No confirmed dose in this range.');
    expect(firstPage).toContain('Last recorded: Prednisone 20 mg, 5 Jan 2026.');
    expect(laterPages).toContain('30 Prednisone 20 mg Unconfirmed');
  });

  test('dates a dose by its last confirmed day under both Taking now and Last recorded', async () => {
    await storeRecords(context, doseRepository, [buildDose('2026-01-05', 20, { confirmedUntilDate: '2026-06-28' })]);
    expect((await createReportText()).firstPage).toMatch(/recorded 28 Jun.*Last recorded: Prednisone 20 mg, 28 Jun/);
  });

  test('lists a range in which every day was skipped', async () => {
    const skips = listDates(JUNE).map(date => buildDose(date, 0, { isSingleDay: true }));
    await storeRecords(context, doseRepository, [buildDose('2026-05-31', 20), ...skips]);
    expect((await createReportText()).laterPages).toContain('30 Prednisone 0 mg Skipped');
  });
});

test('the report keeps user text as text in the HTML, the style sheet and the SVG', async () => {
  const text = `</style></svg><script>x</script>"'&lt;\\`;
  const item = { id: 'custom', name: text, isCustom: true, isHidden: false, isRespiratory: false };
  for (const repository of [symptomRepository, triggerRepository, testMeasureRepository])
    await storeRecords(context, repository, [item]);
  await storeEntries(context, [buildEntry('2026-06-10', { symptomId: 'custom', triggerIds: ['custom'], notes: text })]);
  await storeRecords(context, doseRepository, [buildDose('2026-06-01', 5, { drug: text }), buildDose('2026-06-28', 5)]);
  await storeMedications(context, [buildMedication('2026-06-01', { name: text, dose: text, frequency: text })]);
  await storeRecords(context, courseRepository, [{ id: 'course', name: text, ...JUNE, taperNotes: text }]);
  await storeRecords(context, testResultRepository, [
    { id: 'result', localDate: '2026-06-10', measureId: 'custom', value: 1, unit: text },
  ]);
  await context.settingsStore.updateSettings({ doseUnit: 'as-taken' });

  const html = await createReportHtml(context, JUNE, {
    visit: buildVisit('other', text),
    patientName: text,
    sectionIds: SECTION_IDS,
  });
  expect(html).not.toContain('<script');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
  expect(html).toContain(String.raw`content: "\3c /style>\3c /svg>\3c script>x\3c /script>\22 '&lt;\5c  · 1 Jun`);
  expect(html).toMatch(/<text[^>]*>&lt;\/style&gt;/);
  const { firstPage, laterPages } = readReportText(html);
  expect(firstPage).toContain(`Name: ${text}`);
  expect(firstPage).toContain(`Questions for this visit 1. ${text}`);
  expect(laterPages).toContain(`${text} ${text} 1 Jun 2026 Ongoing – – – – ${text}`);
  expect(laterPages).toContain(`10 Jun 2026, 12:00 ${text} 5 ${text}`);
  expect(context.pdfRenderer.requests[0].targetPath).toMatch(/\/firn-report-2026-06-01-to-2026-06-30\.pdf$/);
});

test('loadExportOverview offers the sections that print, each can be switched off, and none passes a verdict', async () => {
  const range = { startDate: '2026-10-10', endDate: '2027-01-07' };
  const visit = buildVisit('pulmonology', 'A question?');
  await loadSampleJournal(context, { entryCount: 300 });
  const { availableSectionIds } = await loadExportOverview(context, range, visit);
  expect(availableSectionIds).toEqual(SECTION_IDS.filter(id => id !== 'photos'));

  const fullHtml = await createReportHtml(context, range, { visit, sectionIds: SECTION_IDS });
  const laterLabels = availableSectionIds
    .map(id => REPORT_SECTIONS[id])
    .flatMap(({ group, label }) => (group === 'firstPage' ? [] : label));
  const headings = fullHtml.match(/(?<=<h2>)[^<]+/g).filter(heading => !heading.endsWith(', continued'));
  expect(headings.sort()).toEqual(['Other symptoms', 'Medications', 'Events', 'Test results', ...laterLabels].sort());
  expect(fullHtml).not.toMatch(/improv|wors|caused by|private visit note/i);

  const { firstPage, laterPages } = readReportText(await createReportHtml(context, range, { visit, sectionIds: [] }));
  expect(firstPage).toContain('All data is patient-reported. Firn is a personal journal, not a medical device.');
  expect(firstPage).not.toMatch(/cough|lungs|FSS|mMRC|prednisone|question/i);
  expect(laterPages).toBe('');
});

describe('the report’s appendices', () => {
  test('for dermatology have lesion types and photos, and mark a missing file', async () => {
    await storePhotos(24, 3);
    fs.rmSync(getJournalPath(context.fileStore, 'photos/0.jpg'));
    expect(await createReportHtml(context, JUNE)).not.toContain('<img');

    const html = await createReportHtml(context, JUNE, { visit: buildVisit('dermatology') });
    expect(html.match(/<img /g)).toHaveLength(23);
    expect(html).toContain('src="data:image/jpeg;base64,AQEB"');
    expect(readReportText(html).firstPage).toContain('Lesion types: plaques on 1 day.');
    expect(readReportText(html).laterPages).toContain('This photo’s file is missing.');
  });

  const storeNotes = (count, length) =>
    storeEntries(
      context,
      Array.from({ length: count }, () => buildEntry('2026-06-10', { notes: 'a'.repeat(length) })),
    );

  test.each([
    ['25 photos, and a report holds up to 24 photos', () => storePhotos(25, 1)],
    ['9.1 MB of photos, and a report holds up to 9 MB', () => storePhotos(2, 4_500_001)],
    ['2,001 notes, and a report holds up to 2,000 notes', () => storeNotes(2001, 1)],
    ['300,002 characters of notes, and a report holds up to 300,000', () => storeNotes(2, 150_001)],
  ])('are refused for %s before any is read', async (message, storeData) => {
    await storeData();
    const readBase64 = jest.spyOn(context.fileStore, 'readBase64');
    await expect(createReportHtml(context, JUNE, { sectionIds: SECTION_IDS })).rejects.toThrow(message);
    expect(readBase64).not.toHaveBeenCalled();
    expect((await createReportText()).firstPage).toContain('1 of 30 days logged');
  });
});

test('createExportFile cancelled while the renderer runs rejects at once and leaves no file', async () => {
  const controller = new AbortController();
  context.pdfRenderer.renderPdf = () => new Promise(() => controller.abort());
  await expect(createReportHtml(context, JUNE, {}, { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await context.fileStore.listDirectory(getTemporaryRoot(context.fileStore))).toEqual([]);
});

describe('the steroid’s row of the medication table', () => {
  const RANGE = { startDate: '2027-01-01', endDate: '2027-01-09' };

  /** Runs each of `actionsByDay` on that day of January, and returns the later pages of the 9th's report. */
  async function readLaterPages(journal, actionsByDay) {
    for (const [day, runAction] of Object.entries(actionsByDay)) {
      journal.setToday(`2027-01-0${day}`);
      await runAction();
    }
    journal.setToday(RANGE.endDate, '07:00');
    return readReportText(await createReportHtml(journal, RANGE)).laterPages;
  }

  test('counts 4 days ticked or confirmed, 1 skipped and 3 without a record, whatever the times of day', async () => {
    const journal = createSteroidJournal('2027-01-01');
    const laterPages = await readLaterPages(journal, {
      1: () => journal.storeDoses([buildDose('2027-01-01T08:00', 20)]),
      2: () => journal.answerSlot('08:00', 'taken'),
      3: () => journal.confirmDose(),
      4: () => journal.answerSlot('08:00', 'skipped'),
      6: () => journal.storeDoses([buildDose('2027-01-06T08:00', 40, { isSingleDay: true })]),
      8: () => journal.runWrite(saveSteroidTimes, ['08:00', '20:00']),
    });
    expect(laterPages).toContain(
      'Prednisone 20 mg 1 Jan 2027 Ongoing 8 4 1 3 Every day · Counted in days · 1 day taken at another dose',
    );
  });

  test('leaves out the 0 mg days of an alternate-day dose', async () => {
    const journal = createSteroidJournal('2027-01-01');
    const laterPages = await readLaterPages(journal, {
      4: () =>
        journal.storeDoses([buildDose('2027-01-01', 10, { alternateDoseMg: 0, confirmedUntilDate: '2027-01-04' })]),
      5: () => journal.answerSlot('08:00', 'skipped'),
      6: () => journal.confirmDose(),
    });
    expect(laterPages).toContain('1 Jan 2027 Ongoing 4 2 1 1 Counted in days');
  });

  test('counts the skipped days with which the range starts', async () => {
    const journal = createSteroidJournal('2026-12-31');
    await journal.storeDoses([buildDose('2026-12-31T08:00', 20)]);
    const skipDose = () => journal.answerSlot('08:00', 'skipped');
    expect(await readLaterPages(journal, { 1: skipDose, 2: skipDose })).toContain('20 mg Earlier Ongoing 8 0 2 6');
  });

  test.each([
    [0, '4 1 1 2 Counted in days · 1 unscheduled dose taken'],
    [5, '8 2 1 5 Counted in days · 1 day taken at another dose'],
  ])('with 10 and %i mg on alternate days, names 10 mg taken a day late', async (alternateDoseMg, expectedText) => {
    const journal = createSteroidJournal('2027-01-01');
    const laterPages = await readLaterPages(journal, {
      1: () => journal.storeDoses([buildDose('2027-01-01T08:00', 10, { alternateDoseMg })]),
      3: () => journal.answerSlot('08:00', 'skipped'),
      4: () => journal.storeDoses([buildDose('2027-01-04T08:00', 10, { isSingleDay: true })]),
    });
    expect(laterPages).toContain(`Ongoing ${expectedText}`);
  });

  test('counts a split dose with one part skipped as taken only if another part is ticked', async () => {
    const journal = createSteroidJournal('2027-01-01');
    await journal.runWrite(saveSteroidTimes, ['08:00', '20:00']);
    const skipPart = () => journal.answerSlot('08:00', 'skipped', [['askDayTotal', 10]]);
    const laterPages = await readLaterPages(journal, {
      6: () => journal.storeDoses([buildDose('2027-01-06T08:00', 20)]),
      7: () => skipPart().then(() => journal.answerSlot('20:00', 'taken')),
      8: skipPart,
    });
    expect(laterPages).toContain('Ongoing 3 2 0 1 Every day · Counted in days · 1 day taken at another dose');
  });
});
