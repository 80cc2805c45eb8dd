import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { createExportBytes, editArchive, restoreBytes } from '../backup/archiveFiles';
import { buildCatalogItem, writePhoto } from '../backup/fillJournal';
import { buildEntry, storeEntries, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { expectAtomic } from './expectAtomic';

test.each(['error', 'crash'] as const)(
  'restore is atomic with fault mode %s at each operation',
  async mode => {
    const template = createTestContext({ now: '2027-01-06T13:00:00Z' });
    const entry = buildEntry('2027-01-06', { photos: [await writePhoto(template)] });
    await storeEntries(template, [entry]);
    await template.database.close();

    const source = createTestContext();
    const symptom = buildCatalogItem('Ear ache');
    await storeRecords(source, symptomRepository, [symptom]);
    await saveEntry(source, { ...entry, severity: 9, photos: [await writePhoto(source)] });
    await saveEntry(source, buildEntry('2027-01-07', { symptomId: symptom.id, photos: [await writePhoto(source)] }));
    // Restore only hashes the CSV files, and extracting them would take most of each run.
    const bytes = await editArchive(await createExportBytes(source), (zip, manifest) => {
      for (const { name } of zip.file(/^csv\//)) delete manifest.files[name];
      zip.remove('csv');
    });

    const outcomes = await expectAtomic({ template, runOperation: context => restoreBytes(context, bytes) }, mode);
    expect(outcomes).toEqual(['fulfilled: after', 'rejected: before']);
  },
  900_000,
);
