import type { JournalContext } from '../../src/api/JournalContext';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { dayLogRepository } from '../../src/api/logging/dayLog/dayLogRepository';
import { insertEntries } from '../../src/api/logging/entry/entryRepository';
import { insertSampleCheckIns } from './sampleCheckIns';
import { createSampleDayLogs } from './sampleDayLogs';
import { createSampleEntries } from './sampleEntries';
import { insertSampleEvents } from './sampleEvents';
import { insertSampleMedications } from './sampleMedications';
import { attachSamplePhotos, type CreateSampleImage } from './samplePhotos';
import { insertSampleTapers } from './sampleTapers';
import { insertSampleVisits } from './sampleVisits';
import { BUILT_IN_PROFILE_COUNT, createSymptomProfiles } from './symptomProfiles';
import { createTimeline } from './timeline';

export interface SampleOptions {
  /** The exact number of symptom entries. With 0, no record of any kind is inserted. */
  entryCount: number;
  seed?: number;
  /** The number of symptoms that entries are drawn from. */
  symptomCount?: number;
  /** Gives every entry a note of this many characters. By default, a few entries have a short one. */
  noteLength?: number;
  /** The number of days before today that have medication intakes. */
  intakeDayCount?: number;
  /** Without it, the sample has no photos. */
  createImage?: CreateSampleImage;
  photoCount?: number;
}

const ENTRIES_PER_DAY = 3;
const MAX_DAY_COUNT = 3652;
const NOTE_PADDING = 'Rested for an hour, then walked slowly to the shop and back. ';

async function insertSampleRecords(
  { clock, database, fileStore }: JournalContext,
  {
    entryCount,
    seed = 1,
    symptomCount = BUILT_IN_PROFILE_COUNT,
    noteLength,
    intakeDayCount = 120,
    createImage,
    photoCount = 5,
  }: SampleOptions,
): Promise<void> {
  const now = clock.getNow();
  const timeline = createTimeline(clock, seed, Math.min(MAX_DAY_COUNT, Math.ceil(entryCount / ENTRIES_PER_DAY)));
  const { profiles, customSymptoms } = createSymptomProfiles(timeline, symptomCount);
  const { dayLogs, entries: ratings } = createSampleDayLogs(timeline, profiles, entryCount);
  const firstLogDate = dayLogs[0]?.time.localDate ?? timeline.today;
  const entries = ratings
    .concat(createSampleEntries(timeline, profiles, entryCount - ratings.length, firstLogDate))
    .sort((left, right) => left.time.instant - right.time.instant);
  if (noteLength !== undefined) {
    for (const entry of entries) entry.notes = entry.notes.slice(0, noteLength).padStart(noteLength, NOTE_PADDING);
  }
  if (createImage) await attachSamplePhotos(fileStore, timeline, entries, { photoCount, createImage });

  await database.runTransaction(async transaction => {
    await symptomRepository.insertRecords(transaction, customSymptoms, now);
    await dayLogRepository.insertRecords(transaction, dayLogs, now);
    await insertEntries(transaction, entries, now);
    await transaction.execute(
      'UPDATE organ SET last_used_at = (SELECT max(occurred_at) FROM entry_organ WHERE organ_id = organ.id)',
    );
    await insertSampleCheckIns(transaction, timeline, now);
    await insertSampleTapers(transaction, timeline, now);
    await insertSampleMedications(transaction, timeline, now, intakeDayCount);
    await insertSampleVisits(transaction, timeline, now);
    await insertSampleEvents(transaction, timeline, now);
  });
}

/**
 * Fills an empty journal with invented records up to the clock's today, and completes first launch.
 * The same options and clock give the same records, ids included.
 */
export async function loadSampleJournal(context: JournalContext, options: SampleOptions): Promise<void> {
  // Photo files beside a database that was never opened would count as damage.
  await context.database.open();
  if (options.entryCount > 0) await insertSampleRecords(context, options);
  const now = context.clock.getNow();
  await context.settingsStore.updateSettings({ disclaimerAcceptedAt: now, firstLaunchCompletedAt: now });
}
