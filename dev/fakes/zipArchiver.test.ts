import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { createTestContext } from '../../test/createTestContext';

async function createSourceDirectory() {
  const { archiver, fileStore, database } = createTestContext();
  const sourceDirectory = `${fileStore.cacheDirectory}/source`;
  await fileStore.createDirectory(`${sourceDirectory}/photos`);
  await fileStore.appendBytes(`${sourceDirectory}/photos/a.jpg`, randomBytes(1_500_000));
  await database.exportSnapshot(`${sourceDirectory}/journal.sqlite`);
  const archivePath = `${fileStore.cacheDirectory}/archive.zip`;
  return { archiver, fileStore, sourceDirectory, archivePath, outputDirectory: `${fileStore.cacheDirectory}/output` };
}

test.each([undefined, 'secret'])('zipArchiver round-trips a directory with password %s', async password => {
  const { archiver, fileStore, sourceDirectory, archivePath, outputDirectory } = await createSourceDirectory();
  await archiver.createArchive(sourceDirectory, archivePath, { password });
  await archiver.extractArchive(archivePath, outputDirectory, { password });

  const entries = await archiver.listEntries(archivePath);
  expect(entries.map(entry => entry.path)).toEqual(['journal.sqlite', 'photos/a.jpg']);
  for (const { path, isEncrypted } of entries) {
    expect(isEncrypted).toBe(password !== undefined);
    expect(await fileStore.hashFile(`${outputDirectory}/${path}`)).toBe(
      await fileStore.hashFile(`${sourceDirectory}/${path}`),
    );
  }
});

test('zipArchiver rejects a wrong password and a truncated archive with different codes', async () => {
  const { archiver, sourceDirectory, archivePath, outputDirectory } = await createSourceDirectory();
  await archiver.createArchive(sourceDirectory, archivePath, { password: 'secret' });
  await expect(archiver.extractArchive(archivePath, outputDirectory, { password: 'other' })).rejects.toMatchObject({
    code: 'wrong-password',
  });

  fs.truncateSync(archivePath, 100_000);
  await expect(archiver.listEntries(archivePath)).rejects.toMatchObject({ code: 'unreadable' });
});

test('zipArchiver rejects with AbortError once the signal is aborted', async () => {
  const { archiver, sourceDirectory, archivePath } = await createSourceDirectory();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(archiver.createArchive(sourceDirectory, archivePath, task)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
