import { screen, waitFor } from '@testing-library/react-native';

import { selectEntries } from '../../src/api/logging/entry/entryRepository';
import { createWorkbook } from '../fixtures/createWorkbook';
import { AMBIGUOUS_CSV, FLAREDOWN_CSV } from '../fixtures/importFiles';
import { pressButton, pressControl, renderApp } from '../renderApp';

async function openPreview(content, fileName = 'diary.csv') {
  const context = await renderApp();
  context.documentPicker.enqueueDocument(fileName, content);
  await pressControl('tab', 'More');
  await pressButton('Import');
  await pressButton('Choose a file');
  return context;
}

async function confirmImport() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled());
  await pressButton('Import');
}

const listEntries = ({ database }) => selectEntries(database, 'ORDER BY local_date, severity');

test('ImportScreen stores a corrected Flaredown file only on Import, and Undo says that it kept an edited entry', async () => {
  const context = await openPreview(FLAREDOWN_CSV);
  await screen.findByText('1 entry');
  await pressButton('Jaw ache, Not imported');
  await pressControl('radio', 'Ratings of this symptom');
  await pressButton('Jaw ache, 2 entries · new symptom');
  await pressControl('checkbox', 'Joints');
  await pressButton('Done');
  expect(screen.getByText('Ratings 0, 1, 2, 3, 4 become severity 0, 3, 5, 8, 10.')).toBeOnTheScreen();
  expect(await listEntries(context)).toEqual([]);

  await confirmImport();
  await screen.findByText('Imported 3 entries.');
  expect(await listEntries(context)).toMatchObject([
    { symptomName: 'Jaw ache', severity: 3, organIds: ['joints'] },
    { symptomName: 'Headache', severity: 8, organIds: [] },
    { symptomName: 'Jaw ache', severity: 0, organIds: ['joints'] },
  ]);

  await context.database.execute(`UPDATE symptom_entry SET updated_at = 1 WHERE severity = 3`);
  await pressButton('Undo import');
  await pressButton('Remove records');
  await screen.findByText(/^Removed 2 entries. Kept 1 entry that you edited .*: Jaw ache, Long drive.$/);
  expect(await listEntries(context)).toMatchObject([{ severity: 3 }]);
});

test('ImportScreen asks about an ambiguous date, and keeps the preview after a failed write', async () => {
  const context = await openPreview('Date,Cough\n02/03/2026,4');
  await screen.findByText(/can be read in more than one way/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('radio', /Month first$/);
  await screen.findByText('1 entry');

  context.sqlDatabase.shouldFailNextWrite.set(true);
  await confirmImport();
  await screen.findByText(/Could not import/);
  await confirmImport();
  await screen.findByText('Imported 1 entry.');
  expect(await listEntries(context)).toMatchObject([{ time: { localDate: '2026-02-03' } }]);
});

test('ImportScreen preselects no answer about doses, and Cancel asks before dropping the answers', async () => {
  const { database } = await openPreview(AMBIGUOUS_CSV);
  await screen.findByText('Answer 3 questions first.');
  expect(screen.getByText(/^Columns left out: Weather\./)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('0–10');
  await pressControl('radio', /Day first$/);
  await pressControl('radio', 'Prednisolone');
  await pressButton('Cancel');
  await pressButton('Keep editing');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('radio', /^I took none/);
  await confirmImport();
  await screen.findByText('Imported 3 entries and 3 steroid doses.');
  expect(await database.queryRows('SELECT drug, dose_mg FROM steroid_dose ORDER BY local_date')).toEqual(
    [30, 30, 0].map(doseMg => ({ drug: 'prednisolone', dose_mg: doseMg })),
  );
});

test('ImportScreen imports two sheets in turn, and asks only once which rows are symptoms', async () => {
  const createRows = date => [
    ['Date', 'Item', 'Value'],
    [date, 'Tinnitus', 4],
    [date, 'Coffee', 2],
  ];
  const workbook = createWorkbook({ May: createRows('2026-05-01'), June: createRows('2026-06-01') });
  const context = await openPreview(workbook, 'diary.xlsx');
  await pressButton(/^June, 2 rows/);
  await pressControl('checkbox', 'Tinnitus');
  await confirmImport();
  await pressButton('Import another sheet');
  await pressButton(/^May, 2 rows/);
  await confirmImport();
  await screen.findByText('diary.xlsx · May');
  expect(await listEntries(context)).toMatchObject([{ symptomName: 'Tinnitus' }, { symptomName: 'Tinnitus' }]);
});
