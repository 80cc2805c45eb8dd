import { act, screen } from '@testing-library/react-native';

import { updateReminderSettings } from '../../src/api/treatment/reminders/reminderSettingsStore';
import * as storeModule from '../../src/redux/store';
import { createId } from '../../src/utils/record/createId';
import { DISTINCTIVE_TEXT, fillJournal, writePhoto } from '../backup/fillJournal';
import { findFilesContaining, readJournalState } from '../backup/journalState';
import { buildEntry, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { exportCsvFiles } from '../readCsvFiles';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const FIELD_LABEL = 'Type DELETE to confirm';

async function openDeletionScreen() {
  const context = createTestContext();
  await fillJournal(context, 10);
  await storeEntries(context, [
    buildEntry('2027-01-07', { notes: DISTINCTIVE_TEXT, photos: [await writePhoto(context)] }),
  ]);
  await context.notificationScheduler.requestPermission();
  await updateReminderSettings(context.keyValueStore, { isLogEnabled: true });
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Settings');
  await pressButton('Delete all data');
  return context;
}

async function confirmDeletion() {
  await enterText(FIELD_LABEL, 'DELETE');
  await pressButton('Delete all data');
}

test('"Delete all data" empties every list and leaves a note in no byte of any file', async () => {
  const createStore = jest.spyOn(storeModule, 'createStore');
  const serializeStore = () => JSON.stringify(createStore.mock.results.at(-1).value.getState());
  const context = await openDeletionScreen();
  const { notificationScheduler, rootDirectory, watchTransport } = context;

  await enterText(FIELD_LABEL, 'DELET');
  await pressButton('Delete all data');
  expect(findFilesContaining(rootDirectory, DISTINCTIVE_TEXT)).not.toEqual([]);
  expect(serializeStore()).toContain(DISTINCTIVE_TEXT);
  expect(notificationScheduler.schedule.get()).not.toEqual([]);

  await confirmDeletion();
  await pressButton('I understand');
  await pressButton('Continue');

  expect(await screen.findByText('No entries yet — log how you feel today.')).toBeOnTheScreen();
  await pressControl('tab', 'History');
  expect(screen.queryAllByRole('button', { name: /severity/ })).toEqual([]);
  expect(await exportCsvFiles(context, null)).toEqual(await exportCsvFiles(createTestContext(), null));
  expect((await readJournalState(context)).photoHashes).toEqual({});
  expect(findFilesContaining(rootDirectory, DISTINCTIVE_TEXT)).toEqual([]);
  expect(serializeStore()).not.toContain(DISTINCTIVE_TEXT);
  expect(notificationScheduler.schedule.get()).toEqual([]);

  // Watch and reminder sync still run, and a tap from before the deletion does not return.
  const buildTap = (symptomId, at) => ({ uuid: createId(), kind: 'symptom', symptomId, value: 4, at });
  await updateReminderSettings(context.keyValueStore, { isLogEnabled: true });
  act(() => {
    watchTransport.deliverMessages([
      buildTap('fever', '2027-01-07T14:00:00Z'),
      buildTap('cough', '2027-01-07T14:33:00Z'),
    ]);
    for (const state of ['background', 'active'] as const) context.device.setLifecycleState(state);
  });
  await flushUpdates();
  expect(await screen.findByRole('button', { name: /severity/ })).toHaveAccessibleName(/^Cough/);
  expect(notificationScheduler.schedule.get()).not.toEqual([]);
});

test('"Delete all data" that fails before its marker is written says that nothing changed', async () => {
  const context = await openDeletionScreen();
  const stateBefore = await readJournalState(context);
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await confirmDeletion();
  expect(await screen.findByText(/Could not delete your data. Nothing was changed/)).toBeOnTheScreen();
  expect(await readJournalState(context)).toEqual(stateBefore);
});

test('"Delete all data" that fails half-way blocks the journal until a retry completes', async () => {
  const context = await openDeletionScreen();
  const removePath = jest.spyOn(context.fileStore, 'removePath').mockRejectedValue(new Error('EIO'));
  await confirmDeletion();
  expect(await screen.findByText('Deleting has not finished')).toBeOnTheScreen();

  removePath.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Welcome to Firn')).toBeOnTheScreen();
  expect(findFilesContaining(context.rootDirectory, DISTINCTIVE_TEXT)).toEqual([]);
});
