import { createRandom } from '../../dev/sample/random';
import { groupBy } from '../../src/utils/collection/groupBy';
import { listDates } from '../../src/utils/date/listDates';
import { addDays } from '../../src/utils/date/localDate';
import { createExportBytes } from './archiveFiles';
import { readJournalState } from './journalState';
import { ACTIONS } from './restoreActions';
import { createPhone } from './twoPhones';

const SEED_COUNT = Number(process.env.FIRN_SEED_COUNT ?? 12);
const STEP_COUNT = 70;
const HORIZON_DAY_COUNT = 45;

/** Reads day by day what the phone offers from today on, through the same functions as Today. */
async function observePhone(phone) {
  const slots = await phone.listComingSlots(HORIZON_DAY_COUNT);
  const steroidDays = await phone.listSteroidDays(HORIZON_DAY_COUNT);
  const dueById = {
    'steroid-dose': steroidDays.map(day => day.carried?.doseMg),
    'steroid-plan': steroidDays.map(day => day.planned?.doseMg),
  };
  for (const { medication, date, time, period, intake } of slots) {
    if (!intake) (dueById[medication.id] ??= []).push(`${date} ${time} ${period.dose}`);
  }
  return { slots, dueById, ...(await readJournalState(phone)) };
}

function expectPreviewedChanges({ before, backup, after, preview, answers }) {
  const previewedIds = preview.treatmentChanges.map(change => change.id);
  for (const id of Object.keys({ ...before.dueById, ...after.dueById })) {
    if (!previewedIds.includes(id)) expect([id, after.dueById[id]]).toEqual([id, before.dueById[id]]);
  }
  for (const { id } of preview.questions.filter(question => question.id.startsWith('steroid-'))) {
    if (preview.counts.deletedCount > 0 && answers[id] === 'phone') continue;
    const expectedDays = answers[id] === 'phone' ? before.dueById[id] : backup.dueById[id].slice(backup.ageDays);
    expect(after.dueById[id].slice(0, expectedDays.length)).toEqual(expectedDays);
  }
}

function expectNoRepeatedDose({ before, backup, after, preview }) {
  const getMergedId = id =>
    after.tables.medication.some(row => row.id === id)
      ? id
      : after.tables.catalog_alias.find(alias => alias.id === id)?.item_id;
  const deletedIds = Object.values(preview.deletedRecords).flatMap(({ records }) => records.map(record => record.id));
  const openKeys = after.slots
    .filter(slot => !slot.intake)
    .map(({ medication, date, time }) => [medication.id, date, time]);
  for (const { medication, date, time, intake } of [...before.slots, ...backup.slots]) {
    if (
      intake?.slot?.date !== date ||
      intake.slot.time !== time ||
      deletedIds.includes(intake.id) ||
      deletedIds.includes(medication.id)
    )
      continue;
    expect(openKeys).not.toContainEqual([getMergedId(medication.id), date, time]);
  }
  expect(after.tables.medication_intake.filter(row => row.is_extra)).toEqual([]);
}

function expectNoOverlap({ after: { tables } }) {
  for (const rows of [tables.taper_step, ...groupBy(tables.medication_period, row => row.medication_id).values()]) {
    const dates = rows.flatMap(row => listDates({ startDate: row.start_date, endDate: row.end_date ?? '2027-12-31' }));
    expect(new Set(dates).size).toBe(dates.length);
    for (const row of rows.filter(({ end_kind }) => end_kind === 'changed'))
      expect(dates).toContain(addDays(row.end_date, 1));
  }
}

function expectLossesNamed({ before, backup, after, preview }) {
  const deletedIds = Object.values(preview.deletedRecords).flatMap(({ records }) => records.map(record => record.id));
  const omissionPatterns = {
    symptom_entry: /^$/,
    steroid_dose: /^$/,
    photo: /photo/,
    medication_intake: /will count once/,
    medication_period: /is left out|becomes? one/,
    taper_step: /planned step/,
  };
  for (const [table, pattern] of Object.entries(omissionPatterns)) {
    const getKey = row => row.id ?? JSON.stringify(row);
    const keptKeys = after.tables[table].map(getKey);
    const unnamedRows = [...before.tables[table], ...backup.tables[table]].filter(
      row =>
        !keptKeys.includes(getKey(row)) &&
        ![row.id, row.entry_id, row.medication_id, row.course_id].some(id => deletedIds.includes(id)) &&
        !preview.omissions.some(omission => pattern.test(omission) && omission.includes(row.course_id ?? '')),
    );
    expect([table, unnamedRows]).toEqual([table, []]);
  }
  expect(Object.keys(after.photoHashes)).toEqual(after.tables.photo.map(row => row.relative_path).sort());
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'restore keeps its five rules through random use of two phones, with seed %d',
  async seed => {
    const { nextInteger } = createRandom(seed);
    const pickItem = items => items[nextInteger(0, items.length - 1)];
    let today = '2027-01-07';
    const phones = [createPhone(today), createPhone(today)];
    const backups = [];

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const elapsedDays = pickItem([0, 0, 0, 0, 1]);
      today = addDays(today, elapsedDays);
      for (const backup of backups) backup.ageDays += elapsedDays;
      for (const { clock } of phones) clock.setNow(Date.parse(`${today}T09:00Z`) + stepIndex * 60_000);
      const phone = pickItem(phones);
      const date = addDays(today, nextInteger(-9, 5));
      await (stepIndex < 4 ? ACTIONS.addMedication : pickItem(Object.values(ACTIONS)))({
        phone,
        pickItem,
        today,
        date,
      });
      if (pickItem([true, false, false])) await phone.answerDueSlots();
      if (stepIndex % 10 !== 9) continue;

      backups.push({ bytes: await createExportBytes(phone), ageDays: 0, ...(await observePhone(phone)) });
      const backup = pickItem([backups.at(-1), pickItem(backups)]);
      const target = backup === backups.at(-1) ? phones.find(other => other !== phone) : pickItem(phones);
      const pickSelection = () => ({ isAllSelected: pickItem([true, false]), toggledIds: [] });
      const answers = {};
      const before = await observePhone(target);
      const { preview } = await target.restoreTwice(backup.bytes, {
        selections: { phone: pickSelection(), backup: pickSelection() },
        getAnswer: ({ id, options }) => (answers[id] ??= pickItem(options).value),
      });
      const restore = { before, backup, after: await observePhone(target), preview, answers };
      for (const expectRule of [expectPreviewedChanges, expectNoRepeatedDose, expectNoOverlap, expectLossesNamed])
        expectRule(restore);
    }
  },
);
