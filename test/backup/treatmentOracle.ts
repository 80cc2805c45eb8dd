import { groupBy } from '../../src/utils/collection/groupBy';
import { listDates } from '../../src/utils/date/listDates';
import { addDays } from '../../src/utils/date/localDate';
import { readJournalState } from './journalState';

const HORIZON_DAY_COUNT = 45;

/** Reads day by day what the phone offers from today on, through the same functions as Today. */
export async function observePhone(phone) {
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

export function getMergedId({ tables }, id) {
  return tables.medication.some(row => row.id === id)
    ? id
    : tables.catalog_alias.find(alias => alias.id === id)?.item_id;
}

/** Returns the ids that the preview listed and the user chose to be without. */
export function listDeclinedIds({ deletedRecords, choices }) {
  return ['phone', 'backup'].flatMap(side => {
    const { isAllSelected, toggledIds } = choices.selections[side];
    const isSelected = id => isAllSelected !== toggledIds.includes(id);
    return deletedRecords[side].records.map(record => record.id).filter(id => isSelected(id) === (side === 'backup'));
  });
}

export function getRegimen({ tables }, medicationId, date) {
  const period = tables.medication_period.find(
    row => row.medication_id === medicationId && row.start_date <= date && date <= (row.end_date ?? date),
  );
  return period && `${period.dose} ${period.schedule}`;
}

export function expectPreviewedChanges({ before, backup, after, preview, answers }) {
  const previewedIds = preview.treatmentChanges.map(change => change.id);
  for (const id of Object.keys({ ...before.dueById, ...after.dueById })) {
    if (!previewedIds.includes(id)) expect([id, after.dueById[id]]).toEqual([id, before.dueById[id]]);
  }
  const declinedIds = listDeclinedIds(preview);
  for (const { id } of preview.questions.filter(question => question.id.startsWith('steroid-'))) {
    const { tables } = answers[id] === 'phone' ? before : backup;
    const pickedRows =
      id === 'steroid-plan' ? tables.treatment_course : answers[id] === 'phone' ? tables.steroid_dose : [];
    if (pickedRows.some(row => declinedIds.includes(row.id))) continue;
    const expectedDays = answers[id] === 'phone' ? before.dueById[id] : backup.dueById[id].slice(backup.ageDays);
    expect(after.dueById[id].slice(0, expectedDays.length)).toEqual(expectedDays);
  }
}

/** Each medication follows the picked side day by day, and both sides where the preview asked nothing. */
export function expectPickedRegimens({ before, backup, after, preview, today }) {
  const dates = listDates({ startDate: today, endDate: addDays(today, HORIZON_DAY_COUNT) });
  const listRegimens = (state, id) => dates.map(date => getRegimen(state, id, date));
  const listKeptIds = ({ tables }) =>
    tables.medication.map(row => row.id).filter(id => !listDeclinedIds(preview).includes(id));
  const getAnswer = id => preview.choices.answers[`medication-${id}`];
  const backupIdsByMergedId = groupBy(listKeptIds(backup), id => getMergedId(after, id));
  for (const id of listKeptIds(before)) {
    if (backupIdsByMergedId.get(id)?.some(backupId => getAnswer(backupId) === 'backup')) continue;
    expect(listRegimens(after, id)).toEqual(listRegimens(before, id));
  }
  for (const [mergedId, backupIds] of backupIdsByMergedId) {
    if (backupIds.some(id => getAnswer(id) === 'phone')) continue;
    expect(backupIds.map(id => listRegimens(backup, id))).toContainEqual(listRegimens(after, mergedId));
  }
}

export function expectNoRepeatedDose({ before, backup, after, preview }) {
  const declinedIds = listDeclinedIds(preview);
  const openKeys = after.slots
    .filter(slot => !slot.intake)
    .map(({ medication, date, time }) => `${medication.id} ${date} ${time}`);
  const answeredKeys = [...before.slots, ...backup.slots]
    .filter(({ date, time, intake }) => intake?.slot?.date === date && intake.slot.time === time)
    .filter(({ medication, intake }) => !declinedIds.includes(intake.id) && !declinedIds.includes(medication.id))
    .map(({ medication, date, time }) => `${getMergedId(after, medication.id)} ${date} ${time}`);
  expect(openKeys.filter(key => answeredKeys.includes(key))).toEqual([]);
  expect(after.tables.medication_intake.filter(row => row.is_extra)).toEqual([]);
}

export function expectNoOverlap({ after: { tables } }) {
  for (const rows of [tables.taper_step, ...groupBy(tables.medication_period, row => row.medication_id).values()]) {
    const dates = rows.flatMap(row => listDates({ startDate: row.start_date, endDate: row.end_date ?? '2027-04-30' }));
    expect(new Set(dates).size).toBe(dates.length);
    for (const row of rows.filter(({ end_kind }) => end_kind === 'changed'))
      expect(dates).toContain(addDays(row.end_date, 1));
  }
}
