import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { listDrafts } from '../../src/api/logging/entry/draftRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import * as textModule from '../../src/component/theme/Text';
import { buildDose, buildEntry, buildTime, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredEntries, renderWithEntries, restartApp, startEntry } from '../entrySteps';
import { enterText, pressButton, renderApp } from '../renderApp';

test('the entry form keeps a draft through a restart and another entry, and deletes it on Save', async () => {
  const context = await renderApp();
  await startEntry('Joint pain', 'Joints');
  await enterText('Notes', 'Löfgren, "again"\n🙂');
  await restartApp(context);
  const [draft] = await listDrafts(context.database);

  await startEntry('Fatigue', 'Muscles');
  await pressButton('Save');
  expect(await screen.findByText('You have an unsaved draft. Joint pain · Today, 14:32')).toBeOnTheScreen();
  await pressButton('Resume draft');
  await pressButton('Save');

  expect(await listStoredEntries(context)).toMatchObject([
    { id: draft.id, time: buildTime('2027-01-07T14:32'), organIds: ['joints'], notes: 'Löfgren, "again"\n🙂' },
    { symptomId: 'fatigue' },
  ]);
  expect(await listDrafts(context.database)).toEqual([]);
});

test('Cancel asks only if the form has changes, and Discard removes the draft', async () => {
  const context = await renderApp();
  for (const name of ['Log symptom', 'Increase severity', 'Decrease severity', 'Cancel']) await pressButton(name);
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(await listDrafts(context.database)).toEqual([]);

  for (const name of ['Log symptom', 'Increase severity', 'Cancel', 'Keep editing']) await pressButton(name);
  expect(await listDrafts(context.database)).toMatchObject([{ severity: 6 }]);
  for (const name of ['Cancel', 'Discard']) await pressButton(name);
  expect(await listDrafts(context.database)).toEqual([]);
});

test('Cancel on a resumed draft offers "Keep for later", which leaves it on Today', async () => {
  const context = await renderApp();
  await startEntry('Joint pain', 'Joints');
  for (const name of ['Cancel', 'Keep for later', 'Resume draft', 'Cancel', 'Keep for later']) await pressButton(name);
  expect(await screen.findByText('You have an unsaved draft. Joint pain · Today, 14:32')).toBeOnTheScreen();
  expect(await listDrafts(context.database)).toMatchObject([{ organIds: ['joints'] }]);
});

test('Cancel after confirming a dose in the form says that the dose stays, and Discard keeps it', async () => {
  const context = createTestContext();
  await storeRecords(context, doseRepository, [buildDose('2027-01-06', 10)]);
  await renderApp({ context });
  await startEntry('Joint pain', 'Joints');
  await pressButton('Cancel');
  expect(screen.getByText('What you entered here has not been saved.')).toBeOnTheScreen();

  for (const name of ['Keep editing', 'Confirm', 'Cancel']) await pressButton(name);
  expect(screen.getByText(/The steroid dose that you recorded stays/)).toBeOnTheScreen();
  await pressButton('Discard');
  expect(await doseRepository.selectRecords(context.database, '')).toHaveLength(2);
});

test('the entry form resumes an edit after a restart, and deleting the draft leaves the entry unchanged', async () => {
  const entry = buildEntry('2027-01-07', { notes: 'Saved' });
  const context = await renderWithEntries([entry]);
  await pressButton('Joint pain');
  await enterText('Notes', 'Unsaved');
  await restartApp(context);
  await pressButton('Joint pain');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');

  await restartApp(context);
  await pressButton('Delete draft');
  await pressButton('Delete');
  expect(screen.queryByLabelText('Resume draft')).toBeNull();
  expect(await listStoredEntries(context)).toMatchObject([entry]);
});

test('the entry form after a keystroke in Notes re-renders only that field', async () => {
  // Every field, button and row renders a Text, so its calls show what re-rendered.
  const renderText = jest.spyOn(textModule, 'Text');
  await renderWithEntries([buildEntry('2026-12-01', { symptomId: 'cough', organIds: ['lungs'] })]);
  await pressButton('Log again: Cough');
  await pressButton('Save');
  expect(screen.getByText('Choose a breathlessness (mMRC) grade.')).toBeOnTheScreen();

  for (const notes of ['A', 'At']) {
    renderText.mockClear();
    await enterText('Notes', notes);
    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['Notes', 'Optional']);
  }
});

test('the entry form hides the line above Save while the keyboard is open', async () => {
  await renderWithEntries([buildEntry('2027-01-06')]);
  await pressButton('Log again: Joint pain');
  const summary = screen.getByText('Joint pain · severity 5 · Joints');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }));
  expect(summary).not.toBeOnTheScreen();
});
