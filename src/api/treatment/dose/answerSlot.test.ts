import { createExportBytes, restoreBytes } from '../../../../test/backup/archiveFiles';
import { buildDose } from '../../../../test/builders';
import { buildPlan, createSteroidJournal } from '../../../../test/steroidJournal';
import { tickCurrentSlot } from '../../../utils/treatment/dose/answerSlot';
import { describeDoseRecord } from '../../../utils/treatment/dose/describeDose';
import { loadDoseHistoryItems } from './loadDoseHistoryItems';
import { saveSteroidTimes } from './steroidTimes';

const TODAY = '2026-01-02';

async function createJournal(times = ['08:00']) {
  const journal = createSteroidJournal(TODAY);
  await journal.storeDoses([buildDose('2026-01-01', 20)]);
  await journal.runWrite(saveSteroidTimes, times);
  return journal;
}

async function summarizeDay(journal, date = TODAY) {
  const { due, slots } = await journal.loadDay(date);
  return [due?.doseMg, ...slots.map(slot => slot.status)];
}

test('confirmDose answers no slot, and a tick also confirms', async () => {
  const journal = await createJournal();
  const { undoCommand } = await journal.confirmDose();
  expect(await summarizeDay(journal)).toEqual([20, 'due']);
  await undoCommand();
  await journal.answerSlot('08:00', 'taken');
  expect(await journal.loadDay()).toMatchObject({ status: 'recorded', slots: [{ status: 'taken' }] });
});

test('answerSlot with skipped counts 0 mg for that day only, until it is ticked after all', async () => {
  const journal = await createJournal();
  await journal.answerSlot('08:00', 'skipped');
  expect(await summarizeDay(journal)).toEqual([0, 'skipped']);
  expect((await journal.loadDay()).slots[0].doseMg).toBe(20);
  expect(await summarizeDay(journal, '2026-01-03')).toEqual([20, 'due']);
  await journal.answerSlot('08:00', 'taken');
  expect(await summarizeDay(journal)).toEqual([20, 'taken']);
});

test('answerSlot on both of two times counts 20 mg once, and History calls neither tick replaced', async () => {
  const journal = await createJournal(['08:00', '20:00']);
  const ids = [
    (await journal.answerSlot('20:00', 'taken')).dose.id,
    (await journal.answerSlot('08:00', 'taken')).dose.id,
  ];
  expect((await journal.loadTotal(TODAY)).totalMg).toBe(20);
  expect((await loadDoseHistoryItems(journal.database, JSON.stringify(ids))).map(item => item.isReplaced)).toEqual([
    false,
    false,
  ]);
});

test('answerSlot asks for the total if one of two times is skipped, and restores it when the skip is cleared', async () => {
  const journal = await createJournal(['08:00', '20:00']);
  await journal.answerSlot('08:00', 'skipped', [['askDayTotal', 5]]);
  await journal.answerSlot('20:00', 'taken');
  expect(await summarizeDay(journal)).toEqual([5, 'skipped', 'taken']);
  expect((await journal.loadDay()).slots).toMatchObject([
    { doseMg: 20, isPartial: true },
    { doseMg: 5, isPartial: false },
  ]);
  await journal.answerSlot('08:00', null);
  expect(await summarizeDay(journal)).toEqual([20, 'due', 'taken']);
});

test('answerSlot counts 0 mg once both times are skipped, and offers the first again when its skip is cleared', async () => {
  const journal = await createJournal(['08:00', '20:00']);
  await journal.answerSlot('08:00', 'skipped', [['askDayTotal', 5]]);
  await journal.answerSlot('20:00', 'skipped');
  expect(await summarizeDay(journal)).toEqual([0, 'skipped', 'skipped']);
  await journal.answerSlot('08:00', null, [['askDayTotal', 15]]);
  expect(await summarizeDay(journal)).toEqual([15, 'due', 'skipped']);
});

test('getSteroidDay keeps a tick as the answer after its time is edited', async () => {
  const journal = await createJournal();
  await journal.answerSlot('08:00', 'taken');
  await journal.runWrite(saveSteroidTimes, ['19:00', '10:00']);
  expect(await summarizeDay(journal)).toEqual([20, 'taken', 'due']);
});

test('answerSlot on two phones leaves one answer after a restore', async () => {
  const journals = [await createJournal(), await createJournal()];
  for (const journal of journals) await journal.answerSlot('08:00', 'taken');
  await restoreBytes(journals[0], await createExportBytes(journals[1]));
  expect((await journals[0].loadRecords()).doses.filter(dose => dose.slot)).toHaveLength(1);
  expect(await summarizeDay(journals[0])).toEqual([20, 'taken']);
});

test('answerSlot at 00:30 for last night at 22:00 leaves tonight due', async () => {
  const journal = await createJournal(['22:00']);
  journal.setToday('2026-01-03', '00:30');
  await journal.answerSlot('22:00', 'taken', [], TODAY);
  expect(await summarizeDay(journal)).toEqual([20, 'taken']);
  expect(await summarizeDay(journal, '2026-01-03')).toEqual([20, 'due']);
});

test.each([
  ['2026-01-04', 'taken'],
  ['2026-01-05', 'due'],
])('tickCurrentSlot on %s, after a record of 1 January, leaves the slot %s', async (date, expectedStatus) => {
  const journal = await createJournal();
  journal.setToday(date);
  await journal.runCommand(await journal.loadDayRecords(), (records, context) =>
    tickCurrentSlot(records, { date, time: '08:00' }, context),
  );
  expect(await summarizeDay(journal, date)).toEqual([20, expectedStatus]);
});

test('getSteroidDay offers no slot after a stop, even when the plan reaches a new step', async () => {
  const journal = await createJournal();
  await journal.savePlan(
    buildPlan('2026-01-01', [
      [5, 20],
      [5, 10],
    ]),
  );
  await journal.editDose(buildDose(`${TODAY}T08:00`, 0));
  expect((await journal.loadDay('2026-01-06')).slots).toEqual([]);
});

test('answerSlot with null keeps a new dose that the tick had stated', async () => {
  const journal = await createJournal();
  await journal.editDose(buildDose(`${TODAY}T08:30`, 15), [], '08:00');
  expect(await summarizeDay(journal)).toEqual([15, 'taken']);
  await journal.answerSlot('08:00', null);
  expect(await summarizeDay(journal)).toEqual([15, 'due']);
});

test('loadDoseHistoryItems calls neither a Confirm nor the tick that follows it replaced', async () => {
  const journal = await createJournal();
  const ids = [(await journal.confirmDose()).dose.id, (await journal.answerSlot('08:00', 'taken')).dose.id];
  const items = await loadDoseHistoryItems(journal.database, JSON.stringify(ids));
  expect(items.map(item => item.isReplaced)).toEqual([false, false]);
});

test('loadDoseSpans omits the 0 mg day between 10 and 0 mg and 5 and 0 mg', async () => {
  const journal = createSteroidJournal('2026-01-04');
  const alternation = { alternateDoseMg: 0 };
  await journal.storeDoses([buildDose('2026-01-01', 10, alternation), buildDose('2026-01-03', 5, alternation)]);
  expect(await journal.loadSpans()).toEqual([]);
});

test('describeDoseRecord titles each of two ticks of a day as a part of 20 mg', async () => {
  const journal = await createJournal(['08:00', '20:00']);
  const ids = [
    (await journal.answerSlot('08:00', 'taken')).dose.id,
    (await journal.answerSlot('20:00', 'taken')).dose.id,
  ];
  const items = await loadDoseHistoryItems(journal.database, JSON.stringify(ids));
  expect(items.map(item => describeDoseRecord(item.record, item).title)).toEqual(
    Array(2).fill('Prednisone, part of 20 mg'),
  );
});
