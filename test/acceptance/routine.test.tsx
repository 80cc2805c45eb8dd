import { act, screen } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from '../medicationBuilders';
import { flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const buildDaily = (name, ...times) =>
  buildMedication('2026-06-01', { name, dose: '50 mg', schedule: { kind: 'daily', times } });
const buildWeekly = isoWeekday => ({ kind: 'weekdays', isoWeekdays: [isoWeekday], times: ['19:00'] });

const azathioprine = buildDaily('Azathioprine', '08:00', '22:00');
const folicAcid = buildDaily('Folic acid', '08:00');
const methotrexate = buildMedication('2026-06-01', { schedule: buildWeekly(4) });

const loadIntakes = ({ database }) => intakeRepository.selectRecords(database, 'ORDER BY rowid');
const getCheckbox = name => screen.getByRole('checkbox', { name: new RegExp(`^Taken, ${name}`) });

async function renderRoutine(medications, { intakes = [], ...options } = {}) {
  const context = createTestContext(options);
  await storeMedications(context, medications);
  await storeRecords(context, intakeRepository, intakes);
  return renderApp({ context });
}

test('Today records one time of day with All taken, keeps its rows ticked, and Undo removes it all', async () => {
  const context = await renderRoutine([azathioprine, folicAcid, methotrexate]);
  await pressButton('All taken');
  expect(screen.getByText('Azathioprine and Folic acid taken')).toBeOnTheScreen();
  expect(getCheckbox('Folic acid, 08:00, 50 mg, Taken at 14:32')).toBeChecked();
  await pressButton('19:00, Methotrexate 15 mg');
  expect(getCheckbox('Methotrexate, 19:00')).not.toBeChecked();
  expect(await loadIntakes(context)).toHaveLength(2);
  await pressButton('Undo');
  expect(await loadIntakes(context)).toEqual([]);
});

test('Today keeps one intake for a slot that is skipped, ticked, unticked and restored by Undo', async () => {
  const context = await renderRoutine([azathioprine]);
  await pressButton('22:00');
  await pressButton('Skip, Azathioprine, 22:00');
  expect(await loadIntakes(context)).toMatchObject([{ status: 'skipped' }]);
  await pressControl('checkbox', 'Taken, Azathioprine, 22:00');
  await pressControl('checkbox', 'Taken, Azathioprine, 22:00');
  expect(await loadIntakes(context)).toEqual([]);
  await pressButton('Undo');
  expect(await loadIntakes(context)).toMatchObject([{ status: 'taken', slot: { date: '2027-01-07', time: '22:00' } }]);
});

test('Today leaves tonight due after last night’s dose is ticked at 00:15', async () => {
  const { clock, device } = await renderRoutine([buildDaily('Amitriptyline', '22:00')], { now: '2027-01-07T00:15Z' });
  await pressControl('checkbox', 'Taken, Amitriptyline, Last night');
  clock.setNow('2027-01-07T09:00Z');
  act(() => device.setLifecycleState('background'));
  act(() => device.setLifecycleState('active'));
  await flushUpdates();
  expect(getCheckbox('Amitriptyline, 22:00')).not.toBeChecked();
});

test('Today shows a weekly dose moved by a day as taken, and a tap opens that record instead of deleting it', async () => {
  const moved = appendPeriod(methotrexate, '2027-01-08', { schedule: buildWeekly(5) });
  const context = await renderRoutine([moved], {
    now: '2027-01-08T19:00Z',
    intakes: [buildIntake(moved, '2027-01-07')],
  });
  await pressControl('checkbox', 'Taken, Methotrexate, 19:00, 15 mg, Taken on Thursday 7 January');
  expect(await screen.findByText('Medication record')).toBeOnTheScreen();
  expect(await loadIntakes(context)).toHaveLength(1);
});

test('Today names a future-dated intake in the due row of its drug', async () => {
  await renderRoutine([methotrexate], { intakes: [buildIntake(methotrexate, '2027-01-09T19:00')] });
  expect(getCheckbox('Methotrexate, 19:00.*9 January, 19:00 is in the future')).not.toBeChecked();
});
