/** Writes to the journal in the directory `process.argv[2]` until it is killed, and prints each committed step. */
import fs from 'node:fs';

import { createJournalContext } from '../../src/api/JournalContext';
import { deleteEntry } from '../../src/api/logging/entry/deleteEntry';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { storePhotos } from '../../src/api/logging/photo/storePhotos';
import { buildEntry } from '../builders';
import { createTestServices } from '../platform/createTestServices';
import { getWriteStep } from './writeSteps';

async function runWriter(rootDirectory: string, firstStepIndex: number): Promise<never> {
  const context = createJournalContext(createTestServices({ rootDirectory }));
  await context.database.open();
  for (let stepIndex = firstStepIndex; ; stepIndex++) {
    const { id, fields } = getWriteStep(stepIndex);
    if (fields) {
      const images = [0, 1].map(index => ({
        path: `${context.fileStore.cacheDirectory}/${index}`,
        width: 4,
        height: 3,
      }));
      for (const { path } of images) fs.writeFileSync(path, fields.notes);
      await saveEntry(context, buildEntry('2027-01-07', { id, ...fields, photos: await storePhotos(context, images) }));
    } else {
      await deleteEntry(context, id);
    }
    // This throws if the parent process has exited, which ends the loop.
    fs.writeSync(1, `${stepIndex}\n`);
  }
}

void runWriter(process.argv[2], Number(process.argv[3]));
