import { buildDose, buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { fssRepository } from '../../logging/fss/fssRepository';
import { courseRepository } from '../course/courseRepository';
import { doseRepository } from '../dose/doseRepository';
import { loadReminderState } from './loadReminderState';
import { updateReminderSettings } from './reminderSettingsStore';

const TODAY = '2027-01-10';

test.each([
  ['isLogEnabled', '2027-01-11', context => storeEntries(context, [buildEntry(TODAY)])],
  ['isCheckInEnabled', '2027-01-17', context => storeRecords(context, fssRepository, [buildFssCheckIn(TODAY, 4)])],
  ['isPlanEnabled', '2027-01-24', context => storeRecords(context, doseRepository, [buildDose(TODAY, 20)])],
])('loadReminderState with %s and a record of today starts on %s', async (setting, expectedDate, storeRecord) => {
  const context = createTestContext({ now: `${TODAY}T12:30Z` });
  context.notificationScheduler.permission.set('granted');
  await updateReminderSettings(context.keyValueStore, { [setting]: true, planTime: '13:00' });
  await storeRecords(context, courseRepository, [
    { id: 'course', name: 'Taper', startDate: TODAY, endDate: null, taperNotes: '' },
  ]);
  await context.database.execute(
    `INSERT INTO taper_step (course_id, start_date, end_date, drug, dose_mg) VALUES
       ('course', '2027-01-10', '2027-01-23', 'prednisone', 20), ('course', '2027-01-24', '2027-02-06', 'prednisone', 15)`,
  );
  const loadNextDate = async () =>
    new Date((await loadReminderState(context)).schedule[0].deliverAt).toISOString().slice(0, 10);

  expect(await loadNextDate()).toBe(TODAY);
  await storeRecord(context);
  expect(await loadNextDate()).toBe(expectedDate);
});
