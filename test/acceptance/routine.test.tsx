import { act, screen } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { buildDose, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from '../medicationBuilders';
import { flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';
import { buildPlan, createSteroidJournal } from '../steroidJournal';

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

test('Today at 00:15 offers All taken for last night only, and the morning as one line', async () => {
  await renderRoutine([azathioprine], { now: '2027-01-07T00:15Z' });
  expect(screen.getByRole('button', { name: /^All taken/ })).toHaveAccessibleName('All taken, Last night, 22:00');
  expect(screen.getByRole('button', { name: '08:00, Azathioprine 50 mg' })).toBeOnTheScreen();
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

test('Today asks before it ticks a weekly drug of which an extra dose was taken yesterday', async () => {
  const context = await renderRoutine([methotrexate], {
    intakes: [buildIntake(methotrexate, '2027-01-06', { isExtra: true })],
  });
  await pressButton('All taken');
  expect(screen.getByText(/already recorded as taken on Wednesday 6 January/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await loadIntakes(context)).toHaveLength(1);
});

test.each([
  ['Monday 4 January', '2027-01-04'],
  ['Today', '2027-01-07'],
])('Today asks when an overdue infusion was given, and "%s" stores %s', async (answer, expectedDate) => {
  const schedule = { kind: 'every-n-weeks', weekCount: 6, time: '10:00' };
  const context = await renderRoutine([buildMedication('2027-01-04', { name: 'Infliximab', schedule })]);
  await pressButton('All taken');
  expect(await loadIntakes(context)).toEqual([]);
  await pressButton(answer);
  expect(await loadIntakes(context)).toMatchObject([
    { time: { localDate: expectedDate }, slot: { date: '2027-01-04' } },
  ]);
});

test('Today names a future-dated intake in the due row of its drug', async () => {
  await renderRoutine([methotrexate], { intakes: [buildIntake(methotrexate, '2027-01-09T19:00')] });
  expect(getCheckbox('Methotrexate, 19:00.*9 January, 19:00 is in the future')).not.toBeChecked();
});

describe('20 mg of prednisone with azathioprine', () => {
  async function renderSteroid(doseDate, plan = undefined, doseMg = 20) {
    const context = createTestContext();
    const journal = createSteroidJournal('2027-01-07', context);
    await journal.storeDoses([buildDose(doseDate, doseMg), buildDose('2027-03-01', 60)]);
    if (plan) await journal.savePlan(plan);
    await storeMedications(context, [azathioprine]);
    await renderApp({ context });
    return journal;
  }

  test('Today lists the steroid first and names its future-dated record, and one Undo reverts All taken', async () => {
    const journal = await renderSteroid('2027-01-06');
    expect(screen.getAllByRole('checkbox')[0]).toBe(getCheckbox('Prednisone, 08:00, 20 mg.*1 March, 12:00'));
    await pressButton('All taken');
    expect(await screen.findByText('Prednisone and Azathioprine taken')).toBeOnTheScreen();
    expect(getCheckbox('Prednisone')).toBeChecked();
    expect((await journal.loadDay()).record).toMatchObject({ doseMg: 20, confirmedFromPrevious: true });
    await pressButton('Undo');
    expect([(await journal.loadDay()).record, await loadIntakes(journal)]).toEqual([null, []]);
  });

  test('Today asks which dose was taken before All taken stores anything, if the plan says 15 mg', async () => {
    const journal = await renderSteroid('2027-01-06', buildPlan('2027-01-07', [[7, 15]]));
    await pressButton('All taken');
    expect((await journal.loadDay()).record).toBeNull();
    await pressButton(/^Carried over/);
    expect((await journal.loadDay()).record).toMatchObject({ doseMg: 20 });
    expect(await loadIntakes(journal)).toHaveLength(1);
  });

  test('Today leaves the steroid out of All taken after three days without a record, and says so', async () => {
    const journal = await renderSteroid('2027-01-03');
    await pressButton('All taken');
    expect(await screen.findByText(/^Azathioprine taken. Prednisone was not recorded/)).toBeOnTheScreen();
    expect((await journal.loadDay()).record).toBeNull();
  });

  test('Today after a plan’s end asks before it lists the steroid, and All taken names it as not recorded', async () => {
    const journal = await renderSteroid('2027-01-06', buildPlan('2027-01-01', [[6, 20]]));
    await pressButton('All taken');
    expect(await screen.findByText(/^Azathioprine taken. Prednisone was not recorded/)).toBeOnTheScreen();
    await pressControl('tab', 'More');
    act(() => journal.notificationScheduler.tapNotification('question.2027-01-07T08:00'));
    await flushUpdates();
    expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Still taking 20 mg?');
    expect(await journal.loadDay()).toMatchObject({ record: null, slots: [] });
    await pressButton('Yes');
    expect(getCheckbox('Prednisone, 08:00, 20 mg')).not.toBeChecked();
  });

  test('Today lists the first dose of a plan that starts after a stop, and All taken asks before it records it', async () => {
    const journal = await renderSteroid('2026-12-01', buildPlan('2027-01-07', [[7, 40]]), 0);
    expect(getCheckbox('Prednisone, 08:00, 40 mg')).not.toBeChecked();
    await pressButton('All taken');
    expect((await journal.loadDay()).record).toBeNull();
    await pressButton(/^Planned/);
    expect((await journal.loadDay()).record).toMatchObject({ doseMg: 40 });
  });

  test('TreatmentsScreen lists the steroid first, and a reminder’s All taken closes Course and ticks it', async () => {
    const journal = await renderSteroid('2027-01-06', buildPlan('2027-01-06', [[7, 20]], 'Taper'));
    await pressControl('tab', 'More');
    await pressButton('Meds & courses');
    expect(screen.getAllByRole('button', { name: /^(Prednisone|Azathioprine)/ })[0]).toHaveTextContent(
      /Prednisone 20 mg/,
    );
    await pressButton('Taper');
    act(() => journal.notificationScheduler.tapNotification('due.2027-01-07T08:00', 'all-taken'));
    expect(await screen.findByText('Prednisone and Azathioprine taken')).toBeOnTheScreen();
    await flushUpdates();
    expect(getCheckbox('Prednisone')).toBeChecked();
  });
});
