import { act, screen } from '@testing-library/react-native';

import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { pressButton, pressControl, renderApp } from '../renderApp';

const EMPTY_TEXT = 'No entries yet — log how you feel today.';

test('Today rolls over on return to the foreground, and keeps the last FSS score with its date', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-07T08:00')]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2027-01-05', 4)]);
  await renderApp({ context });
  expect(await screen.findByLabelText('Joint pain, severity 5, 08:00, Joints')).toBeOnTheScreen();

  act(() => context.device.setLifecycleState('background'));
  context.clock.setNow('2027-01-08T00:01:00Z');
  act(() => context.device.setLifecycleState('active'));
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Friday 8 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fatigue (FSS), 4.00 of 7, 5 January')).toBeOnTheScreen();
});

test('"No symptoms today" takes one tap, can be undone, and is in History', async () => {
  await renderApp();
  await pressButton('No symptoms today');
  await pressButton('Undo');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();

  await pressButton('No symptoms today');
  await pressControl('tab', 'History');
  await pressButton('No symptoms, 14:32, For the whole day');
  await pressButton('Delete');
  expect(await screen.findByText('Your history is empty.')).toBeOnTheScreen();
});

test('Undo whose write fails offers Undo again, which then removes the record', async () => {
  const context = await renderApp();
  await pressButton('No symptoms today');
  await screen.findByText('Logged a day without symptoms');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Undo');
  expect(await screen.findByText('Could not undo that. Try again.')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('App after a render error shows a recovery screen that leads back to Today', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function GradientFill() {
    if (shouldThrow) throw new Error('Injected render error');
    return null;
  }
  await renderApp({ components: { GradientFill } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  await pressButton('Back to Today');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

test('Today with a failed query at launch still offers logging, and loads on "Try again"', async () => {
  const context = createTestContext();
  await context.database.execute('ALTER TABLE visit RENAME TO unreadable_visit');
  await renderApp({ context });
  expect(await screen.findByText('This could not be loaded.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log symptom' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log my day' })).toBeOnTheScreen();

  await context.database.execute('ALTER TABLE unreadable_visit RENAME TO visit');
  await pressButton('Try again');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});
