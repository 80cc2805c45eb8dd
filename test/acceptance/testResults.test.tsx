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

test('TestResultFormScreen refuses invalid input, and results in two units get a chart each', async () => {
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

test('TestResultFormScreen stores a custom measure with its first result, which can be renamed and deleted', async () => {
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

test('TestResultFormScreen keeps 3.2 L when FVC changes to FEV1, refuses 970 %, and saves several results at once', async () => {
  const context = await openTestResultForm();
  await pressControl('radio', 'FVC');
  await enterText('Value', '3.2');
  await pressControl('radio', 'L');
  await pressControl('radio', 'FEV1');
  await pressButton('Add another result');

  await pressControl('radio', 'Oxygen saturation');
  await enterText('Value', '970');
  await pressButton('Add another result');
  expect(screen.getByText('Oxygen saturation cannot be 970 %. Check the value and the unit.')).toBeOnTheScreen();
  await enterText('Value', '97');
  await pressButton('Add another result');
  expect(screen.queryByText('Choose a test.')).toBeNull();
  expect(await listStoredResults(context)).toEqual([]);

  await pressButton('Oxygen saturation, 97 %');
  await enterText('Value', '96');
  await pressButton('Add another result');
  await pressButton('Save');
  expect(await listStoredResults(context)).toMatchObject([
    { name: 'FEV1', value: 3.2, unit: 'L' },
    { name: 'Oxygen saturation', value: 96, unit: '%' },
  ]);
});

test('TestResultsScreen shows a result entered with "Less than" as <5, beside the previous one', async () => {
  await openTestResultForm();
  await pressControl('radio', 'ACE');
  await enterText('Value', '104');
  await enterText('Date', '2026-10-20');
  await pressButton('Save');
  await pressButton('Add test result');
  await pressControl('radio', 'ACE');
  await enterText('Value', '5');
  await pressControl('radio', 'Less than');
  await pressButton('Save');
  expect(await screen.findByLabelText('ACE, <5 U/L · 7 Jan 2027, Previous: 104 · 20 Oct 2026')).toBeOnTheScreen();
});
