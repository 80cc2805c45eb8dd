import { screen } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { listMedications } from '../../src/api/treatment/medication/medicationRepository';
import { storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from '../medicationBuilders';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const twiceDaily = buildMedication('2026-06-01', {
  name: 'Azathioprine',
  dose: '50 mg',
  frequency: 'Twice a day',
  schedule: { kind: 'daily', times: ['08:00', '22:00'] },
});

const loadMedications = ({ database }) => listMedications(database);
const loadIntakes = ({ database }) => intakeRepository.selectRecords(database, 'ORDER BY id');

async function openMedication(medication, intakes = []) {
  const context = createTestContext();
  await storeMedications(context, [medication]);
  await storeRecords(context, intakeRepository, intakes);
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Meds & courses');
  await pressButton(medication.name);
  return context;
}

async function openNewMedicationForm() {
  await pressControl('tab', 'More');
  await pressButton('Meds & courses');
  await pressButton('Add medication');
}

test('MedicationForm keeps its input after invalid values and a failed write, and then saves once', async () => {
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
  expect(await loadMedications(context)).toEqual([]);

  await pressButton('Save');
  await pressButton('Infliximab, Every 6 weeks at 08:00');
  await pressButton('Taken now');
  expect(await screen.findByText('Next: Thursday 18 February, 08:00')).toBeOnTheScreen();
  expect(await loadMedications(context)).toHaveLength(1);
});

test('MedicationForm offers the dose editor for steroid tablets, and stores drops as a medication', async () => {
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
  expect(await loadMedications(context)).toMatchObject([{ name: 'Prednisolone eye drops' }]);
});

test('MedicationScreen stores a dose change, an earlier intake, a stop and a restart, and Delete removes them', async () => {
  const context = await openMedication(twiceDaily);
  await pressButton('Change dose');
  await enterText('Dose', '75 mg');
  await enterText('Start date', '2026-07-01');
  await pressButton('Save');

  await pressButton('Record earlier');
  await enterText('Date', '2026-06-30');
  await pressButton('Save');
  expect(await screen.findByLabelText(/^50 mg.*1 Jun 2026 to 30 Jun 2026, 1 taken · 0 skipped/)).toBeOnTheScreen();

  await pressButton('Stop');
  await enterText('Stop date', '2026-05-15');
  expect(screen.getByText('The stop date is before the start date, 1 June 2026.')).toBeOnTheScreen();
  await enterText('Stop date', '2027-01-07');
  await pressButton('Side effects');
  await pressButton('Stop medication');
  expect(await screen.findByText('Stopped 7 January · Side effects')).toBeOnTheScreen();

  await pressButton('Start again');
  await enterText('Start date', '2027-02-01');
  await pressButton('Save');
  expect(await screen.findByText('Starts again 1 February')).toBeOnTheScreen();
  expect((await loadMedications(context))[0].periods).toMatchObject([
    { dose: '50 mg', endDate: '2026-06-30', endKind: 'changed' },
    { dose: '75 mg', endDate: '2027-01-07', endKind: 'stopped' },
    { dose: '75 mg', endDate: null },
  ]);

  await pressButton('Delete');
  await pressButton('Delete');
  expect(await screen.findByLabelText('Add medication')).toBeOnTheScreen();
  expect([...(await loadMedications(context)), ...(await loadIntakes(context))]).toEqual([]);
});

test('StopMedicationDialog names the later dose change and the later intakes', async () => {
  const medication = appendPeriod(twiceDaily, '2027-02-01', { dose: '75 mg' });
  const context = await openMedication(
    medication,
    ['2027-01-05', '2027-01-06'].map(date => buildIntake(medication, date)),
  );
  await pressButton('Stop');
  await enterText('Stop date', '2027-01-04');
  expect(screen.getByText('The change to 75 mg from 1 February 2027 will be deleted.')).toBeOnTheScreen();
  expect(await screen.findByText(/^2 doses are recorded as taken after this date. They stay/)).toBeOnTheScreen();
  await pressButton('Stop medication');
  expect(await screen.findByText('Outside these dates: 2 taken · 0 skipped')).toBeOnTheScreen();
  expect(await loadIntakes(context)).toHaveLength(2);
});

test('IntakeForm at 00:30 proposes last night’s slot, and History changes it to another', async () => {
  const context = await openMedication(twiceDaily);
  await pressButton('Record earlier');
  await enterText('Time', '00:30');
  expect(screen.getByRole('radio', { name: 'Yesterday, 22:00' })).toBeChecked();
  await pressButton('Save');
  expect(await loadIntakes(context)).toMatchObject([{ slot: { date: '2027-01-06', time: '22:00' } }]);

  for (const name of ['Back', 'Back']) await pressButton(name);
  await pressControl('tab', 'History');
  await pressButton(/^Azathioprine.*00:30/);
  await pressControl('radio', 'Today, 08:00');
  await pressButton('Save');
  expect(await loadIntakes(context)).toMatchObject([{ slot: { date: '2027-01-07', time: '08:00' } }]);
});

test('IntakeForm stores the last dose of a new infusion, from which the next one counts', async () => {
  await renderApp();
  await openNewMedicationForm();
  await enterText('Name', 'Infliximab');
  await pressControl('radio', 'Every few weeks');
  await enterText('Interval', '6');
  expect(screen.getByLabelText('Next due date')).toHaveDisplayValue('2027-01-07');
  for (const name of ['Save', 'Infliximab', 'Record earlier']) await pressButton(name);
  await enterText('Date', '2026-12-10');
  await pressButton('Save');
  expect(await screen.findByText('Next: Thursday 21 January, 08:00')).toBeOnTheScreen();
});

test('MedicationForm asks before a second Methotrexate, and Taken now asks before a second dose', async () => {
  const context = await openMedication(
    buildMedication('2026-06-01', { schedule: { kind: 'weekdays', isoWeekdays: [4], times: ['19:00'] } }),
  );
  await pressButton('Back');
  await pressButton('Add medication');
  await enterText('Name', ' methotrexate');
  await pressButton('Save');
  await pressButton('Open Methotrexate');
  await pressButton('Taken now');
  await pressButton('Taken now');
  expect(await screen.findByText('Methotrexate is already recorded as taken today at 14:32.')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await loadMedications(context)).toHaveLength(1);
  expect(await loadIntakes(context)).toHaveLength(1);
});

test('MedicationForm closes the detail screen too when it deletes the only dose', async () => {
  await openMedication(twiceDaily);
  for (const name of ['Edit', 'Delete', 'Delete']) await pressButton(name);
  expect(await screen.findByText(/^No current medications/)).toBeOnTheScreen();
});

test('MedicationForm restarts a 6-weekly infusion 39 days after its last dose, and after a skip it is due 6 weeks later', async () => {
  const schedule = { kind: 'every-n-weeks', weekCount: 6, time: '10:00' };
  const infusion = buildMedication('2026-11-29', { name: 'Infliximab', schedule, endDate: '2026-11-30' });
  await openMedication(infusion, [buildIntake(infusion, '2026-11-29T10:00')]);
  for (const name of ['Start again', 'Save', 'Back', 'Back']) await pressButton(name);
  await pressControl('tab', 'Today');
  await pressButton('Skip, Infliximab');
  await pressControl('tab', 'More');
  for (const name of ['Meds & courses', 'Infliximab']) await pressButton(name);
  expect(await screen.findByText(/Next: Thursday 18 February/)).toBeOnTheScreen();
});
