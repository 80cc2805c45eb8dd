import { groupBy } from '../../src/utils/collection/groupBy';
import { createDateFormatter } from '../../src/utils/date/dateFormatter';
import { getMergedId, getRegimen, listDeclinedIds } from './treatmentOracle';

const { formatMediumDate, formatRange } = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

const isNamed = ({ preview }, ...texts) => preview.omissions.some(line => texts.every(text => line.includes(text)));

/** Returns the rows of `table` in `state`, without those that the user chose to be without. */
function listExpectedRows({ preview }, state, table) {
  const declinedIds = listDeclinedIds(preview);
  const isDeclined = row =>
    [row.id, row.medication_id, row.course_id, row.day_log_id].some(id => declinedIds.includes(id));
  return state.tables[table].filter(
    row => !isDeclined(state.tables.symptom_entry.find(({ id }) => id === row.entry_id) ?? row),
  );
}

function listLostRows(restore, table, states = [restore.before, restore.backup]) {
  const getKey = row => row.id ?? JSON.stringify(row);
  const keptKeys = restore.after.tables[table].map(getKey);
  return states
    .flatMap(state => listExpectedRows(restore, state, table))
    .filter(row => !keptKeys.includes(getKey(row)));
}

/** A period is named with its dose and dates, or else an equal one of the other side continues it. */
function isPeriodAccountedFor(
  restore,
  { medication_id: medicationId, dose, schedule, start_date: startDate, end_date: endDate },
) {
  const datesText = endDate ? formatRange({ startDate, endDate }) : `from ${formatMediumDate(startDate)}`;
  const lastDate = endDate ?? [startDate, restore.today].sort()[1];
  const regimen = getRegimen(restore.after, getMergedId(restore.after, medicationId), lastDate);
  return isNamed(restore, dose, datesText, 'left out') || regimen === `${dose} ${schedule}`;
}

function expectPeriodsNamed(restore) {
  const versionLists = [...groupBy(listLostRows(restore, 'medication_period'), row => row.id).values()];
  expect(versionLists.filter(rows => !rows.some(row => isPeriodAccountedFor(restore, row)))).toEqual([]);
}

function expectStepsNamed(restore) {
  for (const [state, sideText] of [
    [restore.before, 'on this phone'],
    [restore.backup, 'in the backup'],
  ]) {
    for (const [courseId, rows] of groupBy(listLostRows(restore, 'taper_step', [state]), row => row.course_id)) {
      expect(restore.preview.omissions.join()).toContain(`${courseId} ${sideText}: ${rows.length} planned step`);
    }
  }
}

function expectIntakesNamed(restore) {
  const { after, preview } = restore;
  const lostRows = listLostRows(restore, 'medication_intake');
  const namedCounts = preview.omissions.map(line => Number(/(\d+) doses? recorded both/.exec(line)?.[1] ?? 0));
  expect(lostRows).toHaveLength(namedCounts.reduce((sum, count) => sum + count, 0));
  for (const { medication_id: id, scheduled_date, status } of lostRows) {
    const expectedIntake = {
      medication_id: getMergedId(after, id),
      scheduled_date,
      ...(status === 'taken' && { status }),
    };
    expect(after.tables.medication_intake).toContainEqual(expect.objectContaining(expectedIntake));
  }
}

function expectPhotosNamed(restore) {
  const unnamedGroups = [...groupBy(listLostRows(restore, 'photo'), row => row.entry_id)].filter(([entryId, rows]) => {
    const entry = restore.after.tables.symptom_entry.find(({ id }) => id === entryId);
    return !isNamed(restore, formatMediumDate(entry.local_date), `${rows.length} photo`);
  });
  expect(unnamedGroups).toEqual([]);
  expect(Object.keys(restore.after.photoHashes)).toEqual(
    restore.after.tables.photo.map(row => row.relative_path).sort(),
  );
}

function expectDayLogsKept(restore) {
  const { before, backup, after } = restore;
  const getDayLog = id => after.tables.day_log.find(row => row.id === id);
  const rows = [before, backup].flatMap(state => listExpectedRows(restore, state, 'day_log'));
  expect(
    rows.filter(({ id, notes }) => !getDayLog(id)?.notes.includes(notes) && !isNamed(restore, `“${notes}”`)),
  ).toEqual([]);
  const ratings = after.tables.symptom_entry.filter(row => row.day_log_id);
  expect(ratings.filter(row => row.sleep_quality !== getDayLog(row.day_log_id).sleep_quality)).toEqual([]);
}

/** Asserts that the preview named each row of either side that the restore dropped. */
export function expectLossesNamed(restore) {
  for (const table of ['symptom_entry', 'steroid_dose']) {
    const isNamedDose = row =>
      isNamed(restore, `${row.dose_mg || 'Stopped'}`, formatMediumDate(row.local_date), 'is deleted');
    expect(listLostRows(restore, table).filter(row => table !== 'steroid_dose' || !isNamedDose(row))).toEqual([]);
  }
  for (const expectNamed of [
    expectPeriodsNamed,
    expectStepsNamed,
    expectIntakesNamed,
    expectPhotosNamed,
    expectDayLogsKept,
  ]) {
    expectNamed(restore);
  }
}
