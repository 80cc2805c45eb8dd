import { act, screen, waitFor } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { medicationRepository } from '../../src/api/treatment/medication/medicationRepository';
import { buildMedication, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const twiceDaily = buildMedication('2026-06-01', {
  name: 'Azathioprine',
  dose: '50 mg',
  frequency: 'Twice a day',
  schedule: { kind: 'daily', times: ['08:00', '22:00'] },
});

const loadRows = ({ database }) => medicationRepository.selectRecords(database, 'ORDER BY start_date');
const loadIntakes = ({ database }) => intakeRepository.selectRecords(database, 'ORDER BY id');

async function renderWithMedication(options = {}) {
  const context = createTestContext(options);
  await storeRecords(context, medicationRepository, [twiceDaily]);
  return renderApp({ context });
}

async function openNewMedicationForm() {
  await pressControl('tab', 'More');
  await pressButton('Meds & courses');
  await pressButton('Add medication');
}

test('invalid input and a failed write leave the form intact, and the corrected form saves once', async () => {
  const context = await renderApp();
  await openNewMedicationForm();
  await enterText('Name', 'infl');
  await pressButton('Infliximab');
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  await pressControl('radio', 'Every few weeks');
  await enterText('Interval', '0');
  await pressButton('Add stop date');
  await enterText('Stop date', '2027-01-06');
  await pressButton('Save');
  expect(screen.getByText('The interval must be a whole number of weeks from 1 to 52.')).toBeOnTheScreen();
  expect(screen.getByText('The stop date is before the start date, 7 January 2027.')).toBeOnTheScreen();

  await enterText('Interval', '6');
  await pressButton('Remove stop date');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await loadRows(context)).toEqual([]);

  await pressButton('Save');
  await pressButton('Infliximab, Every 6 weeks at 08:00');
  await pressButton('Taken now');
  expect(await screen.findByText('Next: Thursday 18 February, 08:00')).toBeOnTheScreen();
  expect(await loadRows(context)).toHaveLength(1);
});

test('steroid tablets are offered the dose editor, and drops stay a medication', async () => {
  const context = await renderApp();
  await openNewMedicationForm();
  await enterText('Name', 'Prednisolone eye drops');
  await pressButton('Save');

  await pressButton('Add medication');
  await enterText('Name', 'Prednisolone');
  await enterText('Dose', '15 mg');
  await enterText('Start date', '2026-11-01');
  await pressButton('Save');
  expect(screen.getByText('Are these steroid tablets?')).toBeOnTheScreen();
  await pressButton('Record as steroid dose');
  expect(await screen.findByLabelText('Dose, total for the day')).toHaveDisplayValue('15');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2026-11-01');
  expect(await loadRows(context)).toMatchObject([{ name: 'Prednisolone eye drops' }]);
});

test('a medication is changed, given an earlier intake, stopped, restarted and deleted', async () => {
  const context = await renderWithMedication();
  await pressButton('Azathioprine');
  await pressButton('Change dose');
  await enterText('Dose', '75 mg');
  await enterText('Start date', '2026-07-01');
  await pressButton('Save');

  await pressButton('Record earlier');
  await enterText('Date', '2026-06-30');
  await pressButton('Save');
  expect(
    await screen.findByLabelText('50 mg · Twice a day, 1 Jun 2026 to 30 Jun 2026, 1 taken · 0 skipped'),
  ).toBeOnTheScreen();

  await pressButton('Stop');
  await enterText('Stop date', '2026-06-15');
  expect(screen.getByText('The stop date is before the start date, 1 July 2026.')).toBeOnTheScreen();
  await enterText('Stop date', '2027-01-07');
  await pressButton('Stop medication');
  expect(await screen.findByText('Stopped 7 January')).toBeOnTheScreen();

  await pressButton('Start again');
  await enterText('Start date', '2027-02-01');
  await pressButton('Save');
  expect(await screen.findByText('Starts 1 February')).toBeOnTheScreen();
  expect(await loadRows(context)).toMatchObject([
    { dose: '50 mg', stopDate: '2026-06-30' },
    { dose: '75 mg', stopDate: '2027-01-07' },
    { dose: '75 mg', stopDate: null },
  ]);

  await pressButton('Delete');
  await pressButton('Delete');
  expect(await screen.findByLabelText('Log symptom')).toBeOnTheScreen();
  expect([...(await loadRows(context)), ...(await loadIntakes(context))]).toEqual([]);
});

test('Today records an intake in one tap with Undo, and History edits it', async () => {
  const context = await renderWithMedication();
  await pressButton('Taken, Azathioprine, 08:00');
  await pressButton('Undo');
  await pressButton('Taken, Azathioprine, 08:00');
  await pressButton('Skipped, Azathioprine, 22:00');
  await waitFor(() => expect(screen.queryByText('Medications due')).toBeNull());

  await pressControl('tab', 'History');
  await pressButton(/^Azathioprine, 14:32, Skipped/);
  await pressControl('radio', 'Taken');
  await enterText('Date', '2027-01-06');
  await pressButton('Save');
  await pressControl('tab', 'Today');
  expect(await screen.findByLabelText('Taken, Azathioprine, 22:00')).toBeOnTheScreen();
  expect(await loadIntakes(context)).toMatchObject([
    { status: 'taken', scheduledTime: '08:00', time: { localDate: '2027-01-07' } },
    { status: 'taken', scheduledTime: '22:00', time: { localDate: '2027-01-06' } },
  ]);
});

test('a bedtime dose taken after midnight leaves the next one due', async () => {
  const { clock, device } = await renderWithMedication({ now: '2027-01-07T00:15Z' });
  await pressButton('Taken, Azathioprine, last night');
  clock.setNow('2027-01-07T09:00Z');
  act(() => device.setLifecycleState('background'));
  act(() => device.setLifecycleState('active'));
  await flushUpdates();
  expect(await screen.findByLabelText('Taken, Azathioprine, 22:00')).toBeOnTheScreen();
});

test('Today collapses a long list, and deleting in the edit form also closes the detail screen', async () => {
  const context = createTestContext();
  const times = ['08:00', '11:00', '14:00', '17:00', '20:00'];
  await storeRecords(context, medicationRepository, [{ ...twiceDaily, schedule: { kind: 'daily', times } }]);
  await renderApp({ context });
  expect(await screen.findAllByLabelText(/^Taken, /)).toHaveLength(3);
  await pressButton('Show 2 more');
  expect(screen.getAllByLabelText(/^Taken, /)).toHaveLength(5);

  for (const name of ['Azathioprine', 'Edit', 'Delete', 'Delete']) await pressButton(name);
  expect(await screen.findByLabelText('Log symptom')).toBeOnTheScreen();
  expect(screen.queryByText('Medications due')).toBeNull();
});
