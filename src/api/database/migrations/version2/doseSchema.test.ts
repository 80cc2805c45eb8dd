import { buildTime } from '../../../../../test/builders';
import { createTestContext } from '../../../../../test/createTestContext';
import { createSteroidJournal } from '../../../../../test/steroidJournal';
import { createExecutor } from '../../Database';
import { insertRows } from '../../insertRows';
import { toTimeColumns } from '../../timeColumns';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

/** Returns a schema 1 journal with 20 mg on 2 January, saved at instant 5, and a plan of 15 mg for each of `courseVersions`. */
async function createSchema1Journal(courseVersions) {
  const context = createTestContext();
  const connection = await context.sqlDatabase.openJournal();
  const executor = createExecutor(connection, context.clock);
  await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
  const dose = {
    id: 'dose',
    updated_at: 5,
    drug: 'prednisone',
    dose_mg: 20,
    confirmed_from_previous: 0,
    source: 'phone',
  };
  await insertRows(executor, 'steroid_dose', [{ ...dose, ...toTimeColumns(buildTime('2026-01-02')) }]);
  for (const version of courseVersions) {
    const [id, dates] = [`course-${version}`, { start_date: '2026-01-01', end_date: '2026-01-31' }];
    await insertRows(executor, 'treatment_course', [{ id, updated_at: version, name: id, taper_notes: '', ...dates }]);
    await insertRows(executor, 'taper_step', [{ course_id: id, drug: 'prednisone', dose_mg: 15, ...dates }]);
  }
  await connection.close();
  return createSteroidJournal('2026-01-04', context);
}

test.each([
  ['after', 1, { status: 'carried-over', isPlanUnanswered: false }],
  ['before', 9, { status: 'unconfirmed', isPlanUnanswered: true }],
])('migration 2 reads a dose saved %s a differing plan of version %d as %j', async (_order, version, expectedDay) => {
  expect(await (await createSchema1Journal([version])).loadDay()).toMatchObject({
    ...expectedDay,
    carried: { doseMg: 20 },
  });
});

test('migration 2 keeps both of two overlapping plans, and neither applies', async () => {
  const { planOverlap, planned } = await (await createSchema1Journal([1, 2])).loadDay();
  expect(planOverlap.steps.map(step => step.courseId)).toEqual(['course-1', 'course-2']);
  expect(planned).toBeNull();
});
