import { selectEntries } from '../../src/api/logging/entry/entryRepository';
import { createTestContext } from '../../test/createTestContext';
import type { TestServicesOptions } from '../../test/platform/createTestServices';
import { loadSampleJournal, type SampleOptions } from './loadSampleJournal';

async function loadSample(options: SampleOptions, servicesOptions?: TestServicesOptions) {
  const context = createTestContext(servicesOptions);
  await loadSampleJournal(context, options);
  return { ...context, entries: await selectEntries(context.database, 'ORDER BY id') };
}

test('loadSampleJournal gives equal records for equal seeds only', async () => {
  const { entries } = await loadSample({ entryCount: 200, seed: 4 });
  expect(entries).toHaveLength(200);
  expect((await loadSample({ entryCount: 200, seed: 4 })).entries).toEqual(entries);
  expect((await loadSample({ entryCount: 200, seed: 5 })).entries).not.toEqual(entries);
});

test('loadSampleJournal with 500 entries inserts every other kind of record', async () => {
  const { database } = await loadSample({ entryCount: 500 });
  const sources = [
    `symptom_entry WHERE source = 'watch'`,
    'steroid_dose WHERE alternate_dose_mg IS NOT NULL',
    'taper_step',
    `day_log WHERE activity_level = 'in-bed'`,
    'symptom_entry WHERE day_log_id IS NOT NULL GROUP BY day_log_id HAVING count(*) = 6',
    'fss_check_in',
    'fatigue_rating',
    'symptom_free_day',
    'medication_intake',
    `visit WHERE local_date > '2027-01-07'`,
    'test_result',
  ];
  for (const source of sources) {
    expect([source, await database.queryRow(`SELECT 1 AS found FROM ${source}`)]).toEqual([source, { found: 1 }]);
  }
});

test('loadSampleJournal just after midnight ends today, with no future entry', async () => {
  const now = '2027-03-01T00:03:00+13:00';
  const { entries } = await loadSample({ entryCount: 90 }, { now, timeZone: 'Pacific/Auckland' });
  expect(entries.at(-1)?.time.localDate).toBe('2027-03-01');
  expect(entries.filter(entry => entry.time.instant > Date.parse(now))).toEqual([]);
});

test('loadSampleJournal applies symptomCount and noteLength to the entries', async () => {
  const { entries } = await loadSample({ entryCount: 2000, symptomCount: 30, noteLength: 400 });
  expect(new Set(entries.map(entry => entry.symptomId)).size).toBe(30);
  expect(new Set(entries.map(entry => entry.notes.length))).toEqual(new Set([400]));
});
