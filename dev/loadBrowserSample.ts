import { getJournalRange } from '../src/api/database/getJournalRange';
import { createJournalContext } from '../src/api/JournalContext';
import type { PlatformServices } from '../src/api/platform/PlatformServices';
import type { TemporaryImage } from '../src/utils/logging/photo/types';
import { drawTestScene } from './components/drawTestScene';
import { loadSampleJournal } from './sample/loadSampleJournal';
import { writeTemporaryImage } from './services/writeTemporaryImage';

const LOAD_CACHE_KIB = 131_072;
const SELECT_ANY_PLAN = 'SELECT 1 FROM medication UNION SELECT 1 FROM treatment_course UNION SELECT 1 FROM visit';

function createImage(index: number): Promise<TemporaryImage> {
  const canvas = document.createElement('canvas');
  drawTestScene(canvas, index);
  return writeTemporaryImage(canvas);
}

/** Loads the sample with drawn photos. Resolves to false, and changes nothing, if the journal has records. */
export async function loadBrowserSample(services: PlatformServices, entryCount: number): Promise<boolean> {
  const context = createJournalContext(services);
  const { database } = context;
  try {
    if ((await getJournalRange(database)) || (await database.queryRow(SELECT_ANY_PLAN))) return false;
    // WAL writes each new page twice, and OPFS writes dominate the load. The app's connection restores WAL.
    await database.execute('PRAGMA journal_mode = DELETE');
    await database.execute(`PRAGMA cache_size = -${LOAD_CACHE_KIB}`);
    await loadSampleJournal(context, { entryCount, createImage });
    return true;
  } finally {
    await database.close();
  }
}
