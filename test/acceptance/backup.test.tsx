import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmRecoveryCode } from '../../src/api/backup/recoveryCodeStore';
import { getJournalPath } from '../../src/api/files/paths';
import { deleteEntry } from '../../src/api/logging/entry/deleteEntry';
import { loadReminderSettings, updateReminderSettings } from '../../src/api/treatment/reminders/reminderSettingsStore';
import { createBackupBytes, createExportBytes, RECOVERY_CODE } from '../backup/archiveFiles';
import { listFiles } from '../backup/journalState';
import { buildEntry, storeEntries } from '../builders';
import { createTestContext, type TestContext } from '../createTestContext';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const CODE_PATTERN = /^([A-Z2-7]{4}-){4}[A-Z2-7]{4}$/;
const OVERDUE_TEXT = /Your recent entries are only on this phone/;
const PREVIOUS_PHONE_TEXT = /Your journal is still on your old phone/;

async function openBackupScreen(context: TestContext) {
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Backup & restore');
}

async function resumeAt({ clock, device }: TestContext, now: string) {
  act(() => device.setLifecycleState('background'));
  clock.setNow(now);
  act(() => device.setLifecycleState('active'));
  await flushUpdates();
}

test('BackupScreen requires a confirmed code for the first backup, and records it only after delivery', async () => {
  const context = createTestContext();
  await openBackupScreen(context);
  await pressButton('Back up now');
  const code = screen.getByText(CODE_PATTERN).props.children;
  await pressButton('Close');
  await pressButton('Back up now');
  await enterText('Check your copy', 'a'.repeat(20));
  expect(screen.getByText('This differs from the code above.')).toBeOnTheScreen();
  await enterText('Check your copy', code.toLowerCase());
  expect(screen.getByText('Your copy is correct.')).toBeOnTheScreen();
  await pressButton('I have kept my code');

  context.documentPicker.outcome.set('cancelled');
  await pressButton('Save file');
  expect((await context.settingsStore.loadSettings()).lastBackupAt).toBeNull();
  await pressButton('Share');
  expect(context.shareSheet.deliveredFiles).toMatchObject([{ name: 'firn-backup-2027-01-07.zip' }]);

  await pressButton('Show recovery code');
  expect(screen.getByText(code)).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Backup & restore, Last backup 7 January' })).toBeOnTheScreen();
});

test('Restore lists a deleted entry separately and restores it when selected, and leaving the preview removes its files', async () => {
  const context = createTestContext();
  const entry = buildEntry('2027-01-07', { symptomId: 'fever' });
  await storeEntries(context, [entry]);
  const bytes = await createExportBytes(context);
  await deleteEntry(context, entry.id);
  await openBackupScreen(context);
  await pressButton('Restore a backup');

  context.documentPicker.enqueueDocument('export.zip', bytes);
  await pressButton('Choose file');
  expect(await screen.findByText(/^7 Jan 2027 · .*severity 5/)).toBeOnTheScreen();
  await pressButton('Back');
  await waitFor(() => expect(listFiles(context.fileStore.cacheDirectory)).toEqual([]));

  context.documentPicker.enqueueDocument('export.zip', bytes);
  await pressButton('Choose file');
  await pressControl('checkbox', 'Bring back, Fever');
  await screen.findByText(/^1 record will be added/);
  await pressButton('Restore');
  expect(await screen.findByText('1 record added.')).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton('Back');
  await pressControl('tab', 'Today');
  expect(await screen.findByLabelText(/^Fever, severity 5/)).toBeOnTheScreen();
  expect(listFiles(context.fileStore.cacheDirectory)).toEqual([]);
});

test('Today suggests a backup 30 days after the first entry that is in no backup, and 30 days after a dismissal', async () => {
  const context = createTestContext();
  await context.settingsStore.updateSettings({ lastBackupAt: Date.parse('2026-10-01T13:00:00Z') });
  await storeEntries(context, [buildEntry('2026-10-01'), buildEntry('2026-12-09')]);
  await renderApp({ context });
  expect(screen.queryByText(OVERDUE_TEXT)).toBeNull();

  await resumeAt(context, '2027-01-08T09:00:00Z');
  expect(await screen.findByText(OVERDUE_TEXT)).toHaveTextContent(/^Last backup 1 October 2026\./);
  await pressButton('Dismiss backup reminder');
  await resumeAt(context, '2027-02-06T09:00:00Z');
  expect(screen.queryByText(OVERDUE_TEXT)).toBeNull();
  await resumeAt(context, '2027-02-07T09:00:00Z');
  expect(await screen.findByText(OVERDUE_TEXT)).toBeOnTheScreen();
});

test('Today with the backup marker and no journal shows the old-phone notice until it is dismissed', async () => {
  const oldPhone = await renderApp();
  await storeEntries(oldPhone, [buildEntry('2027-01-07')]);
  await resumeAt(oldPhone, '2027-01-07T15:00:00Z');
  expect(screen.queryByText(PREVIOUS_PHONE_TEXT)).toBeNull();
  screen.unmount();

  const context = createTestContext();
  fs.cpSync(oldPhone.fileStore.documentDirectory, context.fileStore.documentDirectory, { recursive: true });
  fs.rmSync(getJournalPath(context.fileStore, ''), { recursive: true });
  await renderApp({ context, isFirstLaunch: true });
  await pressButton('I understand');
  expect(await screen.findByText(PREVIOUS_PHONE_TEXT)).toBeOnTheScreen();
  await pressButton('Continue');
  await pressButton('Dismiss');
  expect(screen.queryByText(PREVIOUS_PHONE_TEXT)).toBeNull();
});

test.each([
  ['cancelled', 'Yes, it was sent', expect.any(Number)],
  ['completed', 'No, or not sure', null],
])(
  'BackupScreen on Android records a share that reports %s according to the answer "%s"',
  async (outcome, answer, expectedTime) => {
    const context = createTestContext();
    context.device.operatingSystem = 'android';
    context.shareSheet.outcome.set(outcome);
    await confirmRecoveryCode(context.fileStore, RECOVERY_CODE);
    await openBackupScreen(context);
    await pressButton('Back up now');
    await pressButton('Share');
    await pressButton(answer);
    expect((await context.settingsStore.loadSettings()).lastBackupAt).toEqual(expectedTime);
  },
);

test('Restore requires a choice of dose, then offers the lock and reminders and names the second code', async () => {
  const [oldPhone, context] = [createTestContext(), createTestContext()];
  await storeMedications(oldPhone, [buildMedication('2026-10-01', { dose: '15 mg' })]);
  await oldPhone.settingsStore.updateSettings({ isAppLockEnabled: true });
  await updateReminderSettings(oldPhone.keyValueStore, { isLogEnabled: true, logTime: '21:15' });
  await storeMedications(context, [buildMedication('2027-01-06', { dose: '20 mg' })]);
  await updateReminderSettings(context.keyValueStore, { isDueEnabled: true });
  await confirmRecoveryCode(context.fileStore, 'ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ');
  context.documentPicker.enqueueDocument('backup.zip', await createBackupBytes(oldPhone));
  await openBackupScreen(context);
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  await enterText('Recovery code', RECOVERY_CODE);
  await pressButton('Open backup');

  await pressButton('Restore');
  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^In the backup/));
  // The preview of that answer has not loaded yet.
  expect(screen.queryByText('Nothing changes.')).toBeNull();
  expect(await screen.findByText('After restoring')).toBeOnTheScreen();
  await pressButton('Restore');
  expect(await screen.findByText(/^You now have two recovery codes/)).toBeOnTheScreen();
  await pressControl('switch', 'App lock');
  await pressControl('switch', 'Reminders from the backup');
  expect(await context.settingsStore.loadSettings()).toMatchObject({ isAppLockEnabled: true });
  expect(await loadReminderSettings(context.keyValueStore)).toMatchObject({
    isDueEnabled: true,
    isLogEnabled: true,
    logTime: '21:15',
  });
});

test('Restore on a new phone lists the file’s treatment, and asks for the permission that its reminders need', async () => {
  const [oldPhone, context] = [createTestContext(), createTestContext()];
  await storeMedications(oldPhone, [buildMedication('2026-10-01')]);
  await updateReminderSettings(oldPhone.keyValueStore, { isLogEnabled: true });
  context.documentPicker.enqueueDocument('backup.zip', await createExportBytes(oldPhone));
  await openBackupScreen(context);
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  expect(await screen.findByText('15 mg · Weekly')).toBeOnTheScreen();
  await pressButton('Restore');
  await pressButton('Allow reminders');
  expect(await context.notificationScheduler.getPermission()).toBe('granted');
});
