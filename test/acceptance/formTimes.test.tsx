import { fireEvent, screen } from '@testing-library/react-native';

import { fatigueRatingRepository } from '../../src/api/watch/fatigueRatingRepository';
import { buildEntry, buildTime, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredEntries, renderWithEntries, resumeApp, startEntry } from '../entrySteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const MORNING = '2027-01-08T08:00:00Z';
const LOS_ANGELES_NOON = { now: '2027-01-07T12:00:00-08:00', timeZone: 'America/Los_Angeles' };

const createEveningContext = () => createTestContext({ now: '2027-01-07T21:00:00Z' });

test('the entry form opened at 21:00 and filled at 08:00 saves today at 08:00', async () => {
  const context = await renderApp({ context: createEveningContext() });
  await pressButton('Log symptom');
  await resumeApp(context, MORNING);
  expect(screen.getByText('Today, 08:00')).toBeOnTheScreen();
  expect(await context.database.queryRows('SELECT * FROM entry_draft')).toEqual([]);
  await pressControl('radio', 'Fatigue');
  await pressControl('checkbox', 'Muscles');
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ time: buildTime('2027-01-08T08:00') }]);
});

test('"Log again" opened at 21:00 saves at 08:00 even if no timer fired', async () => {
  const context = await renderWithEntries([buildEntry('2027-01-06')], createEveningContext());
  await pressButton('Log again: Joint pain');
  context.clock.setNow(MORNING);
  await pressButton('Save');
  expect((await listStoredEntries(context))[1].time).toEqual(buildTime('2027-01-08T08:00'));
});

test('the entry form keeps a time that the user set through the night', async () => {
  const context = await renderApp({ context: createEveningContext() });
  await startEntry('Fatigue', 'Muscles');
  await pressButton('Today, 21:00');
  await enterText('Time', '20:15');
  await resumeApp(context, MORNING);
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ time: buildTime('2027-01-07T20:15') }]);
});

test('the entry form saves 17:01 in Tokyo, changed to 16:00 in Los Angeles at noon, at +09:00', async () => {
  const context = await renderWithEntries([buildEntry('2027-01-07T17:01+09:00')], createTestContext(LOS_ANGELES_NOON));
  for (const name of ['Joint pain, severity 5', 'Today, 17:01']) await pressButton(name);
  await enterText('Time', '16:00');
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ time: buildTime('2027-01-07T16:00+09:00') }]);
});

test('the fatigue form saves 17:01 in Tokyo, changed to 16:00 in Los Angeles at noon, at +09:00', async () => {
  const context = createTestContext(LOS_ANGELES_NOON);
  const rating = { id: 'rating', time: buildTime('2027-01-07T17:01+09:00'), rating: 3, source: 'watch' };
  await storeRecords(context, fatigueRatingRepository, [rating]);
  await renderApp({ context });
  await pressButton('Fatigue now: 3 of 5');
  await enterText('Time', '16:00');
  await pressButton('Save');
  expect((await fatigueRatingRepository.getById(context.database, 'rating')).time).toEqual(
    buildTime('2027-01-07T16:00+09:00'),
  );
});

test('the event form left open overnight moves an untouched date to today, and keeps one that was set', async () => {
  const context = await renderApp({ context: createEveningContext() });
  await pressControl('tab', 'More');
  for (const name of ['Events', 'Add event']) await pressButton(name);
  await resumeApp(context, MORNING);
  fireEvent.changeText(screen.getAllByDisplayValue('2027-01-08')[0], '2027-01-07');
  await resumeApp(context, '2027-01-09T08:00:00Z');
  expect(screen.getAllByDisplayValue('2027-01-07')[0]).toBeOnTheScreen();
});
