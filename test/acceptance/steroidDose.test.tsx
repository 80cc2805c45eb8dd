import { fireEvent, screen } from '@testing-library/react-native';

import { insertRows } from '../../src/api/database/insertRows';
import { courseRepository } from '../../src/api/treatment/course/courseRepository';
import { buildDose, storeRecords } from '../builders';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';
import { listStoredDoses, renderAppWithDoses } from './doseJournal';

const DOSE_LABEL = 'Dose, total for the day';

async function selectOption(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await flushUpdates();
}

test('SteroidRow’s Confirm in a new entry stores the last dose again, as a confirmation', async () => {
  const context = await renderAppWithDoses([buildDose('2027-01-05', 10)]);
  await pressButton('Log symptom');
  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Confirmed' })).toBeDisabled();
  expect(await listStoredDoses(context)).toMatchObject([
    { doseMg: 10, confirmedFromPrevious: false },
    { doseMg: 10, drug: 'prednisone', confirmedFromPrevious: true, time: { instant: context.clock.getNow() } },
  ]);
});

test('DoseEditorScreen stores a typed first dose, and nothing after bad input or a failed write', async () => {
  const context = await renderAppWithDoses([]);
  await pressButton('Confirm steroid dose');
  await pressButton('Save dose');
  expect(screen.getByText('The dose is missing.')).toBeOnTheScreen();
  await enterText(DOSE_LABEL, '201');
  await pressButton('Save dose');
  expect(screen.getByText('The dose cannot be more than 200 mg.')).toBeOnTheScreen();

  await enterText(DOSE_LABEL, '7,5');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save dose');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await listStoredDoses(context)).toEqual([]);

  await pressButton('Save dose');
  expect(await screen.findByLabelText('Prednisone, 7.5 mg, Recorded 14:32')).toBeOnTheScreen();
  expect(await listStoredDoses(context)).toMatchObject([{ doseMg: 7.5, confirmedFromPrevious: false }]);
});

test('SteroidRow offers a back-dated entry the dose of its own day, and stores none for a future one', async () => {
  const doses = [buildDose('2026-06-01', 20), buildDose('2026-07-01', 10)];
  const context = await renderAppWithDoses(doses, { now: '2026-07-10T12:00:00Z' });
  await pressButton('Log symptom');
  await pressButton(/change date and time$/);
  await enterText('Date', '2026-07-11');
  await pressButton('Confirm');
  expect(await listStoredDoses(context)).toHaveLength(2);

  await enterText('Date', '2026-06-15');
  expect(await screen.findByText('Prednisone 20 mg')).toBeOnTheScreen();
  await pressButton('Confirm');
  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Prednisone, 10 mg, Recorded 1 July')).toBeOnTheScreen();
  expect((await listStoredDoses(context))[1]).toMatchObject({ doseMg: 20, time: { localDate: '2026-06-15' } });
});

test('DoseCard follows a change of dose unit, which changes no record', async () => {
  const doses = [buildDose('2027-01-06', 8, { drug: 'methylprednisolone' })];
  const context = await renderAppWithDoses(doses);
  const equivalentLabel = /^Methylprednisolone 8 mg, 10 mg prednisone-equivalent,/;
  expect(await screen.findByLabelText(equivalentLabel)).toBeOnTheScreen();

  for (const [doseUnit, expectedLabel] of [
    ['as-taken', /^Methylprednisolone, 8 mg,/],
    ['prednisone-equivalent', equivalentLabel],
  ]) {
    await pressControl('tab', 'More');
    await pressButton('Settings');
    await selectOption('Steroid dose unit', doseUnit);
    await pressButton('Back');
    await pressControl('tab', 'Today');
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  }
  expect(await listStoredDoses(context)).toEqual(doses);
});

test('Today’s Confirm on the second day of an alternate-day regimen keeps its phase, and Undo reverts a double tap', async () => {
  const context = await renderAppWithDoses([buildDose('2027-01-06', 10, { alternateDoseMg: 0 })]);
  await pressButton('Confirm steroid dose');
  await pressButton('Confirm steroid dose');
  expect(await screen.findByLabelText(/^Prednisone, 0 mg today, 10 mg tomorrow\sConfirmed/)).toBeOnTheScreen();
  expect(await listStoredDoses(context)).toMatchObject([{}, { doseMg: 0, alternateDoseMg: 10 }]);

  await pressButton('Undo');
  expect(await listStoredDoses(context)).toHaveLength(1);
});

test('SteroidRow’s Change after Confirm asks about a fourfold change, and then wins the day', async () => {
  const context = await renderAppWithDoses([buildDose('2027-01-05', 5)]);
  await pressButton('Log symptom');
  await pressButton('Confirm');
  await pressButton('Change');
  await enterText(DOSE_LABEL, '50');
  await pressButton('Save dose');
  expect(await screen.findByText('5 mg to 50 mg?')).toBeOnTheScreen();
  await pressButton('Keep editing');
  expect(await listStoredDoses(context)).toHaveLength(2);

  await pressButton('Save dose');
  await pressButton('Yes');
  expect(await screen.findByText('Prednisone 50 mg')).toBeOnTheScreen();
  expect((await listStoredDoses(context)).map(dose => dose.doseMg)).toEqual([5, 5, 50]);
});

test.each([
  ['Correct 1 later confirmation', [15, 15]],
  ['Only this record', [15, 25]],
])('DoseEditorScreen with a correction and "%s" stores %j', async (choice, expectedAmounts) => {
  const context = await renderAppWithDoses([
    buildDose('2027-01-04', 25),
    buildDose('2027-01-05', 25, { confirmedFromPrevious: true }),
  ]);
  await pressControl('tab', 'History');
  await pressButton(/^Prednisone 25 mg, .*Recorded/);
  await enterText(DOSE_LABEL, '15');
  await pressButton('Save dose');
  await pressButton(choice);
  await screen.findByText('Dose saved');
  expect((await listStoredDoses(context)).map(dose => dose.doseMg)).toEqual(expectedAmounts);
});

test('Export asks about a record that is 15 days old, and stores the answer', async () => {
  const context = await renderAppWithDoses([buildDose('2026-12-23', 5)]);
  await pressControl('tab', 'More');
  await pressButton('Export');
  expect(await screen.findByText('Still taking 5 mg?')).toBeOnTheScreen();
  await pressButton('Yes');
  expect((await listStoredDoses(context))[1]).toMatchObject({ doseMg: 5, confirmedFromPrevious: true });
  await pressButton('Undo');

  await pressButton('Stopped');
  await enterText('First day without prednisone', '2026-12-23');
  expect(screen.getByText('Choose a day after your last dose record.')).toBeOnTheScreen();
  await enterText('First day without prednisone', '2026-12-24');
  await pressButton('Save');
  expect(await listStoredDoses(context)).toMatchObject([{}, { doseMg: 0, time: { localDate: '2026-12-24' } }]);
  expect(screen.queryByText(/^Still taking/)).toBeNull();
});

test('Today shows when a plan ends, and afterwards asks whether its last dose is still taken', async () => {
  const context = await renderAppWithDoses([buildDose('2027-01-06', 10)]);
  await storeRecords(context, courseRepository, [
    { id: 'course', name: 'Taper', startDate: '2027-01-06', endDate: null, taperNotes: '' },
  ]);
  await insertRows(context.database, 'taper_step', [
    { course_id: 'course', start_date: '2027-01-06', end_date: '2027-01-10', drug: 'prednisone', dose_mg: 10 },
  ]);
  screen.unmount();
  await renderApp({ context });
  expect(await screen.findByText('Plan ends: Sunday 10 January')).toBeOnTheScreen();
  expect(screen.queryByText('Still taking 10 mg?')).toBeNull();

  screen.unmount();
  context.clock.setNow('2027-01-14T09:00:00Z');
  await renderApp({ context });
  await pressButton('Stopped');
  await pressButton('Save');
  expect((await listStoredDoses(context)).at(-1)).toMatchObject({ doseMg: 0, time: { localDate: '2027-01-11' } });
});

test.each([
  ['Today’s Confirm', () => pressButton('Confirm steroid dose')],
  ['SteroidRow', () => pressButton('Log symptom').then(() => pressButton('Confirm'))],
  ['DoseEditorScreen', () => pressButton('Prednisone, 40 mg').then(() => pressButton('Save dose'))],
])(
  '%s nine months after 40 mg asks about the gap, and stores the stop with the dose',
  async (_name, startRecording) => {
    const context = await renderAppWithDoses([buildDose('2026-01-05', 40)], { now: '2026-10-01T09:00:00Z' });
    await startRecording();
    expect(await screen.findByText('Did you take 40 mg every day since 5 January?')).toBeOnTheScreen();
    await pressButton('No, I stopped');
    await pressButton('Save');
    expect((await listStoredDoses(context)).map(dose => [dose.time.localDate, dose.doseMg])).toEqual([
      ['2026-01-05', 40],
      ['2026-01-06', 0],
      ['2026-10-01', 40],
    ]);
  },
);

test('DoseEditorScreen keeps the parity when an alternate-day dose is back-dated by a day', async () => {
  const context = await renderAppWithDoses([buildDose('2027-01-05', 10, { alternateDoseMg: 0 })]);
  await pressButton('Prednisone, 10 mg today');
  await enterText('Date', '2027-01-06');
  await pressButton('Save dose');
  expect(
    await screen.findByLabelText(/^Prednisone, 10 mg today, 0 mg tomorrow\sConfirmed 6 January/),
  ).toBeOnTheScreen();
  expect((await listStoredDoses(context))[1]).toMatchObject({ doseMg: 0, alternateDoseMg: 10 });
});

test('DoseEditorScreen with "Only today" leaves tomorrow at the usual dose', async () => {
  await renderAppWithDoses([buildDose('2027-01-06', 10)]);
  await pressButton('Prednisone, 10 mg');
  await enterText(DOSE_LABEL, '20');
  await pressControl('switch', 'Only today');
  await pressButton('Save dose');
  expect(await screen.findByLabelText(/^Prednisone, 20 mg today, 10 mg tomorrow/)).toBeOnTheScreen();
});
