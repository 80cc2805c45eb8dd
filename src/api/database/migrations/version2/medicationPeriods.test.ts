import { createTestContext } from '../../../../../test/createTestContext';
import { getSlotKey } from '../../../../utils/treatment/medication/intakes';
import { listUpcomingSlots } from '../../../../utils/treatment/medication/slots';
import { forEachCsvPage } from '../../../export/csv/csvQueries';
import { MEDICATION_DEFINITIONS } from '../../../export/csv/definitions/medicationDefinitions';
import { loadCurrentLogs } from '../../../treatment/medication/loadMedicationLogs';
import { listMedications, saveMedication } from '../../../treatment/medication/medicationRepository';
import { insertRows } from '../../insertRows';
import { listTableNames } from '../../schemaInfo';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

const TODAY = '2027-01-07';
const NIGHTLY = { kind: 'daily', times: ['22:00'] };

function buildRow(id, startDate, stopDate, schedule = NIGHTLY) {
  const text = { name: 'Azathioprine', dose: `dose ${id}`, frequency: 'At night', schedule: JSON.stringify(schedule) };
  return { id, updated_at: 1000, series_id: 'a', ...text, start_date: startDate, stop_date: stopDate };
}

function buildIntakeRow(medicationId, time, scheduledTime, status = 'taken') {
  const timeColumns = {
    occurred_at: Date.parse(`${time}-05:00`),
    utc_offset_minutes: -300,
    local_date: time.slice(0, 10),
  };
  return {
    id: time,
    updated_at: 1000,
    ...timeColumns,
    medication_id: medicationId,
    status,
    scheduled_time: scheduledTime,
  };
}

async function migrateRows(rowsByTable, migrations = MIGRATIONS) {
  const { database } = createTestContext({ now: `${TODAY}T18:00Z` });
  await database.runExclusive(async executor => {
    await executor.execute('PRAGMA foreign_keys = OFF');
    for (const table of await listTableNames(executor)) await executor.execute(`DROP TABLE ${table}`);
    await executor.execute('PRAGMA user_version = 0');
    await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
    for (const [table, rows] of Object.entries(rowsByTable)) await insertRows(executor, table, rows);
    await migrateDatabase(executor, migrations);
  });
  return database;
}

async function readCsvRows(database, fileName) {
  const rows = [];
  const definition = MEDICATION_DEFINITIONS.find(other => other.fileName === fileName);
  await forEachCsvPage(database, definition, null, async page => void rows.push(...page));
  return rows;
}

const SERIES = [
  buildRow('a', '2026-03-01', '2026-06-30'),
  buildRow('b', '2026-07-01', '2026-09-30'),
  buildRow('c', '2026-11-01', null),
];

test('migrateDatabase turns a series into one medication, with adjoining rows as changed', async () => {
  expect(await listMedications(await migrateRows({ medication: SERIES }))).toMatchObject([
    {
      id: 'a',
      name: 'Azathioprine',
      periods: [
        { id: 'a', endDate: '2026-06-30', endKind: 'changed', frequency: 'At night' },
        { id: 'b', endDate: '2026-09-30', endKind: 'stopped' },
        { id: 'c', endDate: null, endKind: null },
      ],
    },
  ]);
});

test('migrateDatabase keeps the CSV values of doubled intakes and of intakes outside every row', async () => {
  const intakeRows = [
    buildIntakeRow('a', '2026-02-01T22:00', null),
    buildIntakeRow('b', '2026-10-10T22:00', '22:00'),
    buildIntakeRow('c', '2026-12-01T22:00', '22:00', 'skipped'),
    buildIntakeRow('c', '2026-12-01T22:01', '22:00'),
  ];
  const database = await migrateRows({ medication: SERIES, medication_intake: intakeRows });
  const csvRows = await readCsvRows(database, 'medication_intakes.csv');
  expect(csvRows).toMatchObject(
    intakeRows.map(row => ({ id: row.id, medicationId: row.medication_id, scheduledTime: row.scheduled_time })),
  );
  expect(csvRows.map(row => row.scheduledDate)).toEqual([null, '2026-10-10', null, '2026-12-01']);
  expect(await readCsvRows(database, 'medications.csv')).toMatchObject(
    SERIES.map(({ id, name, frequency, stop_date: stopDate }) => ({ id, seriesId: 'a', name, frequency, stopDate })),
  );
});

test.each([
  [
    'last night’s dose recorded twice after midnight',
    NIGHTLY,
    [`${TODAY}T00:15`, `${TODAY}T00:16`],
    '22:00',
    `${TODAY}T22:00`,
  ],
  ['tonight’s dose taken early by hand', NIGHTLY, [`${TODAY}T12:00`], null, '2027-01-08T22:00'],
  [
    'a Friday dose taken on Wednesday',
    { kind: 'weekdays', isoWeekdays: [5], times: ['08:00'] },
    ['2027-01-06T09:00'],
    null,
    '2027-01-15T08:00',
  ],
  [
    'an infusion given late',
    { kind: 'every-n-weeks', weekCount: 6, time: '10:00' },
    ['2026-11-01T10:00', '2026-12-17T10:00'],
    '10:00',
    '2027-01-28T10:00',
  ],
])('migrateDatabase with %s keeps the next due dose', async (_title, schedule, times, scheduledTime, expectedKey) => {
  const database = await migrateRows({
    medication: [buildRow('a', '2026-11-01', null, schedule)],
    medication_intake: times.map(time => buildIntakeRow('a', time, scheduledTime)),
  });
  const [log] = await loadCurrentLogs(database, TODAY);
  expect(listUpcomingSlots(log, TODAY, 1).map(getSlotKey)).toEqual([expectedKey]);
});

test('saveMedication of a series whose first row was deleted keeps the tombstone of that row', async () => {
  const database = await migrateRows({ medication: SERIES.slice(1), tombstone: [{ id: 'a', deleted_at: 2000 }] });
  await saveMedication(database, { ...(await listMedications(database))[0], name: 'Imuran' }, 3000);
  expect(await listMedications(database)).toMatchObject([{ id: 'a', periods: [{ id: 'b' }, { id: 'c' }] }]);
  expect(await database.queryRows('SELECT id FROM tombstone')).toEqual([{ id: 'a' }]);
});

test('migrateDatabase rejects a migration that leaves fewer periods than there were medication rows', async () => {
  const migrations = [MIGRATIONS[0], [...MIGRATIONS[1], `DELETE FROM medication_period WHERE id = 'b'`]];
  await expect(migrateRows({ medication: SERIES }, migrations)).rejects.toThrow('medication from 3 to 2 rows');
});
