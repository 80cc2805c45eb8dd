import fs from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { systemClock } from '../dev/services/systemClock';
import { planImport } from '../src/api/import/planImport';
import { readImportFile } from '../src/api/import/readImportFile';
import { createJournalContext } from '../src/api/JournalContext';
import { getLocalTime } from '../src/utils/date/recordTime';
import { memoizeParser } from '../src/utils/import/cellText';
import { getSymptomMatch } from '../src/utils/import/summarizePlan';
import { createTestServices } from '../test/platform/createTestServices';

/** Returns the default import preview of the file at `path` on a fresh install. */
async function createPreview(path: string): Promise<object> {
  const { size: sizeBytes } = await fs.stat(path);
  const context = createJournalContext({ ...createTestServices(), clock: systemClock });
  try {
    const pickedDocument = {
      name: basename(path),
      sizeBytes,
      copyToPath: (targetPath: string) => fs.copyFile(path, targetPath),
    };
    const { table, proposedMapping, symptoms } = await readImportFile(context, pickedDocument, {});
    const { entries, doses, skippedRows } = await planImport(context, table, proposedMapping, {});
    const getStoredName = memoizeParser(name => {
      const { symptomId } = getSymptomMatch(name, symptoms);
      return symptoms.find(symptom => symptom.id === symptomId)?.name ?? name;
    });
    return {
      entries: entries.map(({ time, symptomName, severity, notes }) => ({
        localDate: time.localDate,
        localTime: getLocalTime(time),
        symptomName: getStoredName(symptomName),
        severity,
        notes,
      })),
      doses: doses.map(({ time, drug, doseMg }) => ({ localDate: time.localDate, drug, doseMg })),
      skippedRows,
    };
  } finally {
    await context.database.close();
    await fs.rm(context.rootDirectory, { recursive: true });
  }
}

async function printPreview(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  console.log(JSON.stringify(await createPreview(resolve(process.env.INIT_CWD ?? '.', path)), null, 2));
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
