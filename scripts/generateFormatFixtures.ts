/** Writes the journal and backup fixtures of the current format. Those of a released format must never be rewritten. */
import fs from 'node:fs';
import { join } from 'node:path';

import { DATABASE_FILE_NAME, getJournalPath } from '../src/api/files/paths';
import { createJournalContext } from '../src/api/JournalContext';
import { createBackupBytes } from '../test/backup/archiveFiles';
import { fillJournal } from '../test/backup/fillJournal';
import {
  BACKUP_FILE_NAME,
  CURRENT_FORMAT_NAME,
  FORMATS_DIRECTORY,
  STORED_VALUES_FILE_NAME,
} from '../test/fixtures/formats/fixturePaths';
import { createStoredValues } from '../test/fixtures/formats/storedValues';
import { createTestServices } from '../test/platform/createTestServices';

async function generateFixtures(outputDirectory: string): Promise<void> {
  const context = createJournalContext(createTestServices());
  await fillJournal(context);
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(join(outputDirectory, BACKUP_FILE_NAME), await createBackupBytes(context));
  await context.database.close();
  fs.copyFileSync(getJournalPath(context.fileStore, DATABASE_FILE_NAME), join(outputDirectory, DATABASE_FILE_NAME));
  fs.writeFileSync(
    join(outputDirectory, STORED_VALUES_FILE_NAME),
    JSON.stringify(await createStoredValues(context), null, 2),
  );
  await context.database.close();
  fs.rmSync(context.rootDirectory, { recursive: true });
  console.log(`Wrote ${outputDirectory}`);
}

void generateFixtures(join(FORMATS_DIRECTORY, CURRENT_FORMAT_NAME));
