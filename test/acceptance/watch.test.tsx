import { act, screen, waitFor } from '@testing-library/react-native';

import { createSimulatedWatch } from '../../dev/fakes/simulatedWatch';
import { fatigueRatingRepository } from '../../src/api/watch/fatigueRatingRepository';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

async function renderAppWithWatch() {
  const context = await renderApp();
  return { ...context, watch: createSimulatedWatch(context.watchTransport, context.clock) };
}

const listEntryNames = () =>
  screen
    .queryAllByRole('button', { name: /^[\w ]+, severity \d/ })
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);

test('Today and History list each of two watch taps, made while the phone is unreachable, once', async () => {
  const { watch, watchTransport, clock, database } = await renderAppWithWatch();
  watch.isPhoneReachable.set(false);
  watch.logSymptom('cough', 5);
  clock.advanceTime(60_000);
  watch.logSymptom('cough', 7);
  await flushUpdates();
  expect(listEntryNames()).toEqual([]);

  const expectedNames = [
    'Cough, severity 7, 14:33, From watch, Add details',
    'Cough, severity 5, 14:32, From watch, Add details',
  ];
  watch.isPhoneReachable.set(true);
  await waitFor(() => expect(listEntryNames()).toEqual(expectedNames));
  expect(watch.outbox.get()).toEqual([]);

  watch.replayHistory();
  await waitFor(() =>
    expect(watchTransport.acknowledgements.get().flatMap(({ ackedUuids }) => ackedUuids)).toHaveLength(4),
  );
  await pressControl('tab', 'History');
  await waitFor(() => expect(listEntryNames()).toEqual(expectedNames));
  expect(await database.queryRows('SELECT id FROM symptom_entry')).toHaveLength(2);
});

test('"Add details" completes an entry whose symptom was unknown, and keeps its time and severity', async () => {
  const { watch, clock } = await renderAppWithWatch();
  watch.logSymptom('absent-id', 6);
  await screen.findByText('Unknown symptom');
  clock.advanceTime(600_000);
  await pressButton('Unknown symptom');
  await pressControl('radio', 'Joint pain');
  await pressControl('checkbox', 'Joints');
  await pressButton('Save');
  await waitFor(() => expect(listEntryNames()).toEqual(['Joint pain, severity 6, 14:32, Joints']));
});

test('History edits and deletes a fatigue rating, and a repeated delivery does not restore it', async () => {
  const { watch, watchTransport, database, sqlDatabase } = await renderAppWithWatch();
  const listRatings = () => fatigueRatingRepository.selectRecords(database, '');
  watch.logFatigue(4);
  await pressButton('Fatigue now: 4 of 5');
  await pressControl('radio', '2');

  await enterText('Time', '14:38');
  await pressButton('Save');
  expect(screen.getByText('The date and time cannot be in the future.')).toBeOnTheScreen();

  await enterText('Time', '09:15');
  sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(await listRatings()).toMatchObject([{ rating: 4 }]);

  await pressButton('Save');
  expect(await listRatings()).toMatchObject([{ rating: 2, time: { instant: Date.parse('2027-01-07T09:15Z') } }]);

  await pressButton('Fatigue now: 2 of 5');
  await pressButton('Delete');
  await pressButton('Delete');
  watch.replayHistory();
  await waitFor(() => expect(watchTransport.acknowledgements.get()).toHaveLength(2));
  expect(await listRatings()).toEqual([]);
});

test('Settings follows the pairing status, the last sync and unreadable messages', async () => {
  const { watchTransport } = await renderAppWithWatch();
  await pressControl('tab', 'More');
  await pressButton('Settings');
  expect(await screen.findByText('Nothing received yet')).toBeOnTheScreen();

  watchTransport.deliverMessages([{ kind: 'sleep' }]);
  expect(await screen.findByText('Today at 14:32')).toBeOnTheScreen();
  expect(screen.getByText(/^1 entry from your watch could not be read/)).toBeOnTheScreen();

  act(() => watchTransport.status.set('unsupported'));
  expect(await screen.findByText('The watch app needs an iPhone.')).toBeOnTheScreen();
});
