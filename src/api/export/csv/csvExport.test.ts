import fs from 'node:fs';

import { loadSampleJournal } from '../../../../dev/sample/loadSampleJournal';
import { buildDose, buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { buildMedication, storeMedications } from '../../../../test/medicationBuilders';
import { exportCsvFiles, exportCsvText, readCsvZip } from '../../../../test/readCsvFiles';
import { fssRepository } from '../../logging/fss/fssRepository';
import { courseRepository } from '../../treatment/course/courseRepository';
import { doseRepository } from '../../treatment/dose/doseRepository';
import { CSV_DEFINITIONS } from './csvDefinitions';
import { CSV_PAGE_SIZE, listNonEmptyTables } from './csvQueries';
import { writeCsvFiles } from './writeCsvFiles';
import { writeCsvZip } from './writeCsvZip';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

async function exportEntries(entries, range = JUNE) {
  const context = createTestContext();
  await storeEntries(context, entries);
  return exportCsvFiles(context, range);
}

const getColumn = (rows, header) => rows.map(row => row[header]);

test('streamCsvFiles for an empty range gives every file a byte-order mark and its header row', async () => {
  const context = createTestContext();
  const textByFileName = await exportCsvText(context, JUNE);
  for (const { fileName, columns } of CSV_DEFINITIONS) {
    expect(textByFileName[fileName]).toBe(`\uFEFF${Object.keys(columns).join(',')}\r\n`);
  }
  expect(await listNonEmptyTables(context.database, JUNE)).toEqual([]);
});

test('streamCsvFiles gives an entry its offset time, and names beside ids', async () => {
  const entry = buildEntry('2026-06-10T08:05-03:30', {
    symptomId: 'cough',
    severity: 0,
    organIds: ['lungs', 'sinuses'],
    mmrc: 0,
    coughCharacter: 'dry',
    triggerIds: ['cold-air', 'stress'],
    photos: [{ id: 'a', relativePath: 'photos/a.jpg', width: 3, height: 4, takenAt: Date.parse('2026-06-10T11:36Z') }],
  });
  const files = await exportEntries([entry]);
  expect(files['symptom_entries.csv']).toEqual([
    {
      id: entry.id,
      dayLogId: '',
      mmrcChosenDate: '',
      occurredAt: '2026-06-10T08:05:00-03:30',
      localDate: '2026-06-10',
      symptomId: 'cough',
      symptomName: 'Cough',
      severity: '0',
      organIds: 'lungs;sinuses',
      organNames: 'Lungs;Sinuses/upper airway',
      mmrc: '0',
      coughCharacter: 'dry',
      lesionType: '',
      sleepQuality: '',
      triggerIds: 'cold-air;stress',
      triggerNames: 'Cold air;Stress',
      notes: '',
      source: 'phone',
      createdAt: '2027-01-07T14:32:00+00:00',
      updatedAt: '2027-01-07T14:32:00+00:00',
    },
  ]);
  expect(files['photos.csv']).toMatchObject([
    { entryId: entry.id, localUri: 'photos/a.jpg', takenAt: '2026-06-10T08:06:00-03:30' },
  ]);
});

test('streamCsvFiles includes both end days by local date, and only the lookups that they refer to', async () => {
  const files = await exportEntries([
    buildEntry('2026-05-31T23:59-08:00', { symptomId: 'rash', organIds: ['skin'], triggerIds: ['sun'] }),
    buildEntry('2026-06-01T00:00+13:00', { triggerIds: ['heat'] }),
    buildEntry('2026-06-30T23:50-08:00'),
    buildEntry('2026-07-01T00:00+13:00', { symptomId: 'dry-eyes', organIds: ['eyes'] }),
  ]);
  expect(getColumn(files['symptom_entries.csv'], 'occurredAt')).toEqual([
    '2026-06-01T00:00:00+13:00',
    '2026-06-30T23:50:00-08:00',
  ]);
  expect(getColumn(files['symptoms.csv'], 'name')).toEqual(['Joint pain']);
  expect(getColumn(files['organs.csv'], 'name')).toEqual(['Joints']);
  expect(getColumn(files['triggers.csv'], 'name')).toEqual(['Heat']);
});

test('streamCsvFiles writes a note with a comma, a quote, line breaks and an emoji as one unchanged cell', async () => {
  const notes = 'Löfgren, "again"\nsecond line\r\nthird 😮‍💨 ';
  const files = await exportEntries([buildEntry('2026-06-10', { notes })]);
  expect(getColumn(files['symptom_entries.csv'], 'notes')).toEqual([notes]);
});

test('streamCsvFiles puts an apostrophe before text that a spreadsheet would evaluate', async () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=A1\nsecond line', '＝1'];
  const files = await exportEntries(formulas.map(notes => buildEntry('2026-06-10', { notes })));
  expect(getColumn(files['symptom_entries.csv'], 'notes')).toEqual(formulas.map(formula => `'${formula}`));
});

test('streamCsvFiles gives a watch entry without an organ empty organ cells', async () => {
  const files = await exportEntries([buildEntry('2026-06-10', { organIds: [], source: 'watch' })]);
  expect(files['symptom_entries.csv']).toMatchObject([{ source: 'watch', organIds: '', organNames: '', mmrc: '' }]);
  expect(files['organs.csv']).toEqual([]);
});

test('streamCsvFiles keeps the calendar dates of medications and courses that overlap the range', async () => {
  const context = createTestContext();
  context.clock.setTimeZone('America/Los_Angeles');
  await storeMedications(context, [
    buildMedication('2026-01-01', { dose: '10 mg', endDate: '2026-02-28' }),
    buildMedication('2026-03-01', { dose: '15 mg', endDate: '2026-06-30' }),
    buildMedication('2026-07-01', { dose: '20 mg' }),
  ]);
  await storeRecords(context, courseRepository, [
    { id: 'ended', name: 'Ended', startDate: '2026-01-01', endDate: '2026-05-31', taperNotes: '' },
    { id: 'open', name: 'Open', startDate: '2026-06-30', endDate: null, taperNotes: '' },
  ]);
  const files = await exportCsvFiles(context, JUNE);
  expect(files['medications.csv']).toMatchObject([{ dose: '15 mg', startDate: '2026-03-01', stopDate: '2026-06-30' }]);
  expect(files['treatment_courses.csv']).toMatchObject([{ name: 'Open', endDate: '' }]);
  expect(await listNonEmptyTables(context.database, JUNE)).toEqual(['treatment_course', 'medication_period']);
});

test('streamCsvFiles omits doses and check-ins outside the range', async () => {
  const context = createTestContext();
  await storeRecords(context, doseRepository, [
    buildDose('2026-05-31', 20),
    buildDose('2026-06-15', 7.5, { alternateDoseMg: 0, confirmedFromPrevious: true }),
  ]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2026-06-02', 4), buildFssCheckIn('2026-07-01', 5)]);
  const files = await exportCsvFiles(context, JUNE);
  expect(files['steroid_doses.csv']).toMatchObject([
    { drug: 'prednisone', doseMg: '7.5', alternateDoseMg: '0', confirmedFromPrevious: 'true' },
  ]);
  expect(files['fss_check_ins.csv']).toMatchObject([{ items: '4;4;4;4;4;4;4;4;4', total: '36', mean: '4.00' }]);
});

test.each([CSV_PAGE_SIZE, 2 * CSV_PAGE_SIZE + 1])(
  'streamCsvFiles writes %i entries of one instant once each',
  async count => {
    const entries = Array.from({ length: count }, () => buildEntry('2026-06-10'));
    const files = await exportEntries(entries);
    expect(getColumn(files['symptom_entries.csv'], 'id')).toEqual(getColumn(entries, 'id').sort());
  },
);

test('forEachCsvPage seeks to the key of a dated table and needs no sort', async () => {
  const { database } = createTestContext();
  const queryRows = jest.fn(database.queryRows);
  await exportCsvText({ database: { ...database, queryRows } }, JUNE);
  const pageQueries = queryRows.mock.calls.filter(([sql]) => sql.includes('ORDER BY local_date, occurred_at'));
  expect(pageQueries).toHaveLength(7);
  for (const [sql, parameters] of pageQueries) {
    const plan = getColumn(await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters), 'detail').join('\n');
    expect(plan).toContain('(local_date,occurred_at,id)>(?,?,?)');
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  }
});

describe('CSV export of the sample journal', () => {
  const range = { startDate: '2020-01-01', endDate: '2027-01-07' };
  let context;
  let zipPath;

  beforeEach(async () => {
    context = createTestContext();
    zipPath = `${context.rootDirectory}/export.zip`;
    await loadSampleJournal(context, { entryCount: 2000 });
  });

  test('writeCsvZip writes the same files as writeCsvFiles, with increasing progress', async () => {
    const fractions = [];
    await writeCsvZip(context, range, zipPath, { onProgress: fraction => fractions.push(fraction) });
    expect(await readCsvZip(fs.readFileSync(zipPath))).toEqual(await exportCsvFiles(context, range));
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));

    const directory = `${context.rootDirectory}/csv`;
    await writeCsvFiles(context.database, context.fileStore, directory, range, {});
    for (const [fileName, text] of Object.entries(await exportCsvText(context, range))) {
      expect(fs.readFileSync(`${directory}/${fileName}`, 'utf8')).toBe(text);
    }
  });

  test('writeCsvFiles without a range writes every row of each table', async () => {
    const files = await exportCsvFiles(context, null);
    for (const { fileName, table } of CSV_DEFINITIONS) {
      const { rowCount } = await context.database.queryRow(`SELECT count(*) AS rowCount FROM ${table}`);
      expect([fileName, files[fileName].length]).toEqual([fileName, rowCount]);
    }
  });

  test.each([0, 0.7, 0.85])('writeCsvZip cancelled after progress %d rejects with AbortError', async cancelFraction => {
    const controller = new AbortController();
    const onProgress = fraction => fraction > cancelFraction && controller.abort();
    await expect(writeCsvZip(context, range, zipPath, { signal: controller.signal, onProgress })).rejects.toMatchObject(
      {
        name: 'AbortError',
      },
    );
  });
});
