import fs from 'node:fs';

import { createJournalContext } from '../../src/api/JournalContext';
import { deleteRecord } from '../../src/api/record/deleteRecord';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { stopPeriods } from '../../src/utils/treatment/medication/periods';
import { buildDose, buildEntry, storeEntries, storeRecords } from '../builders';
import { storePlan } from '../careBuilders';
import { appendPeriod, buildMedication, storeMedications } from '../medicationBuilders';
import { createTestServices } from '../platform/createTestServices';
import { createExportBytes } from './archiveFiles';

/** Returns two exports of one journal. Between them, a 150 mg typo and an entry were deleted, and a drug was stopped. */
export async function createDivergedExports(): Promise<{ olderBytes: Buffer; newerBytes: Buffer }> {
  const context = createJournalContext(createTestServices({ now: '2027-01-06T18:00:00Z' }));
  const schedule = { kind: 'daily' as const, times: ['08:00'] };
  const medication = appendPeriod(
    buildMedication('2026-10-01', { name: 'Azathioprine', dose: '50 mg', schedule }),
    '2027-01-20',
    { dose: '100 mg' },
  );
  const [mistypedDose, deletedEntry] = [buildDose('2027-01-06', 150), buildEntry('2027-01-03')];
  await storeMedications(context, [medication]);
  await storePlan(context, [
    ['2027-01-01', '2027-01-14', 15],
    ['2027-01-15', '2027-01-28', 10],
  ]);
  await storeRecords(context, doseRepository, [buildDose('2027-01-05', 15), mistypedDose]);
  await storeEntries(context, [
    deletedEntry,
    buildEntry('2027-01-05', { symptomId: 'headache', notes: 'Behind the left eye' }),
  ]);
  const olderBytes = await createExportBytes(context);

  context.clock.advanceTime(60_000);
  await deleteRecord(context, { kind: 'dose', id: mistypedDose.id });
  await deleteRecord(context, { kind: 'entry', id: deletedEntry.id });
  await storeMedications(context, [stopPeriods(medication, '2027-01-06', '')]);
  const newerBytes = await createExportBytes(context);
  await context.database.close();
  fs.rmSync(context.rootDirectory, { recursive: true });
  return { olderBytes, newerBytes };
}
