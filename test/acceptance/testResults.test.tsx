import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

async function openTestResultForm() {
  const context = await renderApp();
  await pressControl('tab', 'More');
  await pressButton('Test results');
  await pressButton('Add test result');
  return context;
}

const listStoredResults = ({ database }) =>
  database.queryRows(
    'SELECT name, value, unit, local_date FROM test_result JOIN test_measure ON test_measure.id = measure_id ORDER BY 4',
  );

test('results in two units are refused until valid, and then have a chart each', async () => {
  const context = await openTestResultForm();
  await pressControl('radio', 'Calcium');
  await enterText('Value', '-2');
  await pressButton('Save');
  expect(screen.getByText('The value cannot be negative.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
  expect(await listStoredResults(context)).toEqual([]);

  await enterText('Value', '2,45');
  await pressControl('radio', 'mmol/L');
  await enterText('Date', '2026-12-20');
  await pressButton('Save');
  await pressButton('Calcium, 2.45 mmol/L · 20 Dec 2026');
  await pressButton('Add result');
  await enterText('Value', '9.8');
  await pressControl('radio', 'mg/dL');
  await pressButton('Save');

  expect(await listStoredResults(context)).toEqual([
    { name: 'Calcium', value: 2.45, unit: 'mmol/L', local_date: '2026-12-20' },
    { name: 'Calcium', value: 9.8, unit: 'mg/dL', local_date: '2027-01-07' },
  ]);
  expect(await screen.findByLabelText(/^Chart: Calcium \(mg\/dL\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Chart: Calcium \(mmol\/L\)/)).toBeOnTheScreen();
});

test('a custom measure is stored with its first result, can be renamed, and its result deleted', async () => {
  const context = await openTestResultForm();
  await pressButton('Other test');
  await enterText('Name', 'Vitamin d');
  await pressButton('Add test');
  await enterText('Value', '31');
  await enterText('Unit', 'ng/mL');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await context.database.queryRows('SELECT id FROM test_measure WHERE is_custom')).toEqual([]);

  await pressButton('Save');
  await pressButton('Vitamin d');
  await pressButton('Rename test');
  await enterText('Name', 'Vitamin D');
  await pressButton('Save');
  expect(await listStoredResults(context)).toEqual([
    { name: 'Vitamin D', value: 31, unit: 'ng/mL', local_date: '2027-01-07' },
  ]);

  await pressButton('31 ng/mL');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(await screen.findByText('This test has no results.')).toBeOnTheScreen();
});
