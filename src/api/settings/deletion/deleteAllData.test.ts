import { RECOVERY_CODE } from '../../../../test/backup/archiveFiles';
import { DISTINCTIVE_TEXT, fillJournal } from '../../../../test/backup/fillJournal';
import { findFilesContaining, listFiles, readJournalState } from '../../../../test/backup/journalState';
import { buildEntry, storeEntries } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { openJournal } from '../../app/openJournal';
import { createFullExport } from '../../backup/createArchives';
import { updateMarkers } from '../../backup/journalMarker';
import { confirmRecoveryCode } from '../../backup/recoveryCodeStore';
import { updateReminderSettings } from '../../treatment/reminders/reminderSettingsStore';
import { deleteAllData } from './deleteAllData';

test('deleteAllData resets every table, except watch receipts and the time of deletion', async () => {
  const context = createTestContext();
  await fillJournal(context);
  await context.database.execute(`INSERT INTO entry_draft (entry_id, content, updated_at) VALUES ('draft', '{}', 1)`);
  const { watch_receipt: receipts } = (await readJournalState(context)).tables;

  await deleteAllData(context);

  expect(receipts).not.toEqual([]);
  expect((await readJournalState(context)).tables).toEqual({
    ...(await readJournalState(createTestContext())).tables,
    watch_receipt: receipts,
    journal_property: [{ key: 'all-data-deleted-at', value: String(context.clock.getNow()) }],
  });
});

test('deleteAllData leaves no byte of the journal in any file while the database is open', async () => {
  const context = createTestContext();
  const { fileStore, rootDirectory } = context;
  await fillJournal(context);
  await createFullExport(context, {});
  await confirmRecoveryCode(fileStore, RECOVERY_CODE);
  await updateMarkers(context);
  await fileStore.writeText(`${fileStore.cacheDirectory}/picker-copy.jpg`, DISTINCTIVE_TEXT);
  expect(findFilesContaining(rootDirectory, DISTINCTIVE_TEXT)).toContain('documents/journal/journal.sqlite-wal');

  await deleteAllData(context);

  expect(findFilesContaining(rootDirectory, DISTINCTIVE_TEXT)).toEqual([]);
  expect(listFiles(rootDirectory).filter(path => !path.startsWith('documents/journal/journal.sqlite'))).toEqual([]);
});

test.each([true, false])(
  'deleteAllData clears settings, reminders and events, and keeps analyticsOptOut %s',
  async optOut => {
    const context = createTestContext();
    const { analytics, clock, keyValueStore, notificationScheduler, settingsStore } = context;
    const defaults = await settingsStore.loadSettings();
    await settingsStore.updateSettings({ analyticsOptOut: optOut, isAppLockEnabled: true, firstLaunchCompletedAt: 1 });
    await updateReminderSettings(keyValueStore, { isLogEnabled: true });
    await notificationScheduler.replaceSchedule([
      { id: 'log', title: 'Firn', body: 'Reminder', deliverAt: clock.getNow() + 1000, repeat: 'daily' },
    ]);
    analytics.enableTracking(defaults.installId);
    analytics.track('home', 'viewed');

    await deleteAllData(context);

    const settings = await settingsStore.loadSettings();
    expect(settings).toEqual({ ...defaults, analyticsOptOut: optOut, installId: expect.any(String) });
    expect(settings.installId).not.toBe(defaults.installId);
    expect(await keyValueStore.getAllKeys()).toEqual(['settings']);
    expect(notificationScheduler.schedule.get()).toEqual([]);
    expect(analytics.events.get()).toEqual([]);
  },
);

test('deleteAllData leaves a journal that enforces foreign keys and persists across a restart', async () => {
  const context = createTestContext();
  await deleteAllData(context);
  await expect(storeEntries(context, [buildEntry('2027-01-07', { symptomId: 'missing' })])).rejects.toThrow(
    'FOREIGN KEY',
  );
  await storeEntries(context, [buildEntry('2027-01-07')]);
  await openJournal(context);
  expect((await readJournalState(context)).tables.symptom_entry).toHaveLength(1);
});
