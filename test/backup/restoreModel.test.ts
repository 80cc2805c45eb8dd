import { createRandom } from '../../dev/sample/random';
import { addDays } from '../../src/utils/date/localDate';
import { createExportBytes } from './archiveFiles';
import { expectLossesNamed } from './lossOracle';
import { ACTIONS } from './restoreActions';
import {
  expectNoOverlap,
  expectNoRepeatedDose,
  expectPickedRegimens,
  expectPreviewedChanges,
  observePhone,
} from './treatmentOracle';
import { createPhone } from './twoPhones';

const FIRST_SEED = Number(process.env.FIRN_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.FIRN_SEED_COUNT ?? 12);
const STEP_COUNT = 70;
const RULES = [expectPreviewedChanges, expectPickedRegimens, expectNoRepeatedDose, expectNoOverlap, expectLossesNamed];

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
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
      if (nextInteger(0, 7) === 0) await ACTIONS.logDay({ phone, pickItem, today });
      if (stepIndex % 10 !== 9) continue;

      backups.push({ bytes: await createExportBytes(phone), ageDays: 0, ...(await observePhone(phone)) });
      const backup = pickItem([backups.at(-1), pickItem(backups)]);
      const target = backup === backups.at(-1) ? phones.find(other => other !== phone) : pickItem(phones);
      const before = await observePhone(target);
      const pickSelection = ({ tables }) => ({
        isAllSelected: pickItem([true, false]),
        // Ids are random, so the time of deletion decides, to keep a seed repeatable.
        toggledIds: tables.tombstone
          .filter(row => Math.floor(row.deleted_at / 60_000) % 3 === stepIndex % 3)
          .map(row => row.id),
      });
      const answers = {};
      const { preview } = await target.restoreTwice(backup.bytes, {
        selections: { phone: pickSelection(before), backup: pickSelection(backup) },
        getAnswer: ({ id, options }) => (answers[id] ??= pickItem(options).value),
      });
      const restore = { before, backup, after: await observePhone(target), preview, answers, today };
      for (const expectRule of RULES) expectRule(restore);
    }
  },
);
