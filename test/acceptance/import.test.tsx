import { screen } from '@testing-library/react-native';

import { selectEntries } from '../../src/api/logging/entry/entryRepository';
import { FLAREDOWN_CSV } from '../fixtures/importFiles';
import { pressButton, pressControl, renderApp } from '../renderApp';

async function openPreview(content) {
  const context = await renderApp();
  context.documentPicker.enqueueDocument('diary.csv', content);
  await pressControl('tab', 'More');
  await pressButton('Import');
  await pressButton('Choose a CSV file');
  return context;
}

const listEntries = ({ database }) => selectEntries(database, 'ORDER BY local_date, severity');

test('corrections in the preview apply, nothing is stored before Import, and Undo removes it', async () => {
  const context = await openPreview(FLAREDOWN_CSV);
  await screen.findByText('1 entry');
  await pressButton('Jaw ache, Not imported');
  await pressControl('radio', 'Ratings of this symptom');
  await pressButton('Jaw ache, 2 entries · new symptom');
  await pressControl('checkbox', 'Joints');
  await pressButton('Done');
  expect(screen.getByText('Ratings 0, 1, 2, 3, 4 become severity 0, 3, 5, 8, 10.')).toBeOnTheScreen();
  expect(await listEntries(context)).toEqual([]);

  await pressButton('Import');
  await screen.findByText('Imported 3 entries.');
  expect(await listEntries(context)).toMatchObject([
    { symptomName: 'Jaw ache', severity: 3, organIds: ['joints'] },
    { symptomName: 'Headache', severity: 8, organIds: [] },
    { symptomName: 'Jaw ache', severity: 0, organIds: ['joints'] },
  ]);

  await pressButton('Undo import');
  await pressButton('Remove records');
  await screen.findByText('Import undone');
  expect(await listEntries(context)).toEqual([]);
});

test('an ambiguous date order is asked, and a failed write keeps the preview', async () => {
  const context = await openPreview('Date,Cough\n02/03/2026,4');
  await screen.findByText(/can be read in more than one way/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('radio', 'Month first');
  await screen.findByText('3 Feb 2026');

  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Import');
  await screen.findByText(/Could not import/);
  await pressButton('Import');
  await screen.findByText('Imported 1 entry.');
  expect(await listEntries(context)).toMatchObject([{ time: { localDate: '2026-02-03' } }]);
});
