import fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { confirmRecoveryCode } from '../../src/api/backup/recoveryCodeStore';
import { DATABASE_FILE_NAME, getJournalPath } from '../../src/api/files/paths';
import { executeUnchecked, RECOVERY_CODE } from '../backup/archiveFiles';
import { writePhoto } from '../backup/fillJournal';
import { createTestContext } from '../createTestContext';
import { pressButton, renderApp } from '../renderApp';

test.each([
  ['This journal needs a newer Firn', path => executeUnchecked(path, 'PRAGMA user_version = 99')],
  ['Your journal could not be opened', path => executeUnchecked(path, 'PRAGMA user_version = -1')],
])(
  'the "%s" screen shares the unmodified files only after authentication, and opens the journal on a retry',
  async (title, alterFile) => {
    const context = createTestContext();
    const { authenticator, database, fileStore, settingsStore, shareSheet } = context;
    const photo = await writePhoto(context);
    await confirmRecoveryCode(fileStore, RECOVERY_CODE);
    await settingsStore.updateSettings({ isAppLockEnabled: true });
    await database.open();
    await database.close();
    const path = getJournalPath(fileStore, DATABASE_FILE_NAME);
    const validBytes = fs.readFileSync(path);
    alterFile(path);
    const alteredBytes = fs.readFileSync(path);

    await renderApp({ context });
    expect(screen.getByText(title)).toBeOnTheScreen();
    authenticator.shouldSucceed.set(false);
    await pressButton('Share journal file');
    expect(await fileStore.listDirectory(fileStore.cacheDirectory)).toEqual([]);

    authenticator.shouldSucceed.set(true);
    await pressButton('Share journal file');
    await waitFor(() => expect(shareSheet.deliveredFiles).toHaveLength(1));
    const zip = await JSZip.loadAsync(shareSheet.deliveredFiles[0].bytes);
    expect(Object.keys(zip.files)).toEqual([DATABASE_FILE_NAME, photo.relativePath]);
    expect(alteredBytes.equals(await zip.file(DATABASE_FILE_NAME).async('uint8array'))).toBe(true);

    fs.writeFileSync(path, validBytes);
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Log symptom' })).toBeOnTheScreen();
  },
);

test('App with a damaged table that only Today reads shows the damage screen at launch', async () => {
  const context = createTestContext();
  const { offset } = await context.database.queryRow(
    "SELECT (rootpage - 1) * page_size AS offset FROM sqlite_schema, pragma_page_size WHERE name = 'entry_draft'",
  );
  await context.database.close();
  const path = getJournalPath(context.fileStore, DATABASE_FILE_NAME);
  fs.writeFileSync(path, fs.readFileSync(path).fill(0xff, offset, offset + 100));

  await renderApp({ context });
  expect(screen.getByText('Your journal is damaged')).toBeOnTheScreen();
});
