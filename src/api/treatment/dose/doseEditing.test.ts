import { buildDose, buildTime } from '../../../../test/builders';
import { createSteroidJournal } from '../../../../test/steroidJournal';

const buildConfirmation = (time, doseMg) => buildDose(time, doseMg, { confirmedFromPrevious: true });
const ACCEPT_CORRECTIONS = ['chooseCorrections', (_dose, copies) => copies];

async function applyEdit(storedDoses, edit, answers) {
  const journal = createSteroidJournal('2026-06-20');
  await journal.storeDoses(storedDoses);
  const { dose } = await journal.editDose(edit, answers);
  const { doses } = await journal.loadRecords('2026-01-01');
  return { dose, doses, amounts: doses.map(({ doseMg }) => doseMg) };
}

test('editDose corrects the copied confirmations across a skip, up to the next change', async () => {
  const mistyped = buildDose('2026-06-02', 50);
  const { amounts } = await applyEdit(
    [
      buildDose('2026-06-01', 7.5),
      mistyped,
      buildConfirmation('2026-06-03', 50),
      buildDose('2026-06-04', 0, { isSingleDay: true }),
      buildConfirmation('2026-06-05T08:00', 50),
      buildDose('2026-06-05T09:00', 50),
      buildConfirmation('2026-06-05T10:00', 50),
    ],
    { ...mistyped, doseMg: 5 },
    [ACCEPT_CORRECTIONS],
  );
  expect(amounts).toEqual([7.5, 5, 5, 0, 5, 50, 50]);
});

test('editDose to alternate days gives each confirmation the amount of its own day', async () => {
  const first = buildDose('2026-06-01', 10);
  const doses = [first, buildConfirmation('2026-06-02', 10), buildConfirmation('2026-06-05', 10)];
  expect((await applyEdit(doses, { ...first, alternateDoseMg: 0 }, [ACCEPT_CORRECTIONS])).amounts).toEqual([10, 0, 10]);
});

test('editDose to an earlier day offers the confirmations of the old dose in between', async () => {
  const change = buildDose('2026-06-10', 15);
  const doses = [
    buildDose('2026-06-01', 20),
    buildConfirmation('2026-06-08', 20),
    change,
    buildConfirmation('2026-06-11', 15),
  ];
  expect((await applyEdit(doses, { ...change, time: buildTime('2026-06-07') }, [ACCEPT_CORRECTIONS])).amounts).toEqual([
    20, 15, 15, 15,
  ]);
});

test('editDose of only the time of day asks nothing and keeps the source', async () => {
  const exception = buildDose('2026-06-02', 50, { source: 'import' });
  const doses = [buildDose('2026-06-01', 5), exception, buildConfirmation('2026-06-03', 5)];
  expect((await applyEdit(doses, { ...exception, time: buildTime('2026-06-02T07:00') })).dose.source).toBe('import');
});

test('editDose of a confirmation to another amount clears confirmedFromPrevious', async () => {
  const confirmation = buildConfirmation('2026-06-02', 10);
  const { dose } = await applyEdit([buildDose('2026-06-01', 10), confirmation], { ...confirmation, doseMg: 7.5 });
  expect(dose.confirmedFromPrevious).toBe(false);
});

test('editDose of a back-dated "Only today" dose leaves the later confirmations unasked', async () => {
  const doses = [buildDose('2026-06-01', 10), buildConfirmation('2026-06-03', 10)];
  expect((await applyEdit(doses, buildDose('2026-06-02', 20, { isSingleDay: true }))).amounts).toEqual([10, 20, 10]);
});

test('editDose of 5 and 0 mg on the day after a 10 mg day offers to start with 0 mg', async () => {
  const { amounts } = await applyEdit(
    [buildDose('2026-06-01', 10, { alternateDoseMg: 0 })],
    buildDose('2026-06-08', 5, { alternateDoseMg: 0 }),
    [['chooseParity', (_entered, aligned) => aligned]],
  );
  expect(amounts).toEqual([10, 0]);
});

test('editDose of a future-dated tick to a past day moves it and frees its slot', async () => {
  const tick = buildDose('2027-06-19T08:00', 10, {
    id: 'dose-2027-06-19T08:00',
    slot: { time: '08:00', status: 'taken' },
  });
  const journal = createSteroidJournal('2026-06-20');
  await journal.storeDoses([tick]);
  await journal.editDose({ ...tick, time: buildTime('2026-06-19T08:00') });
  expect(await journal.database.queryRows('SELECT local_date, slot_time FROM steroid_dose')).toEqual([
    { local_date: '2026-06-19', slot_time: null },
  ]);
});
