import { screen } from '@testing-library/react-native';

import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { listRepeatSymptoms } from '../../src/api/today/listRepeatSymptoms';
import * as textModule from '../../src/component/theme/Text';
import { writePhoto } from '../backup/fillJournal';
import { buildEntry, buildTime, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { logDay } from '../dayLogSteps';
import { listStoredEntries, restartApp, resumeApp } from '../entrySteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

async function renderAfterLog(date = '2027-01-06', context = createTestContext()) {
  await logDay(context, date, { cough: 4, fatigue: 6 }, { mmrc: 1 });
  return renderApp({ context });
}

const listRatings = async (context, date = '2027-01-07') =>
  (await listStoredEntries(context))
    .filter(entry => entry.time.localDate === date)
    .map(entry => `${entry.symptomName} ${entry.severity}`)
    .sort();

test('Log my day saves yesterday’s values, Today shows them, and Undo removes them', async () => {
  const context = await renderAfterLog();
  await pressButton('Log my day');
  await pressButton('Save');
  expect(await listRatings(context)).toEqual(['Cough 4', 'Fatigue 6']);
  expect(await screen.findByLabelText('Thursday 7 January, highest severity 6')).toBeOnTheScreen();
  expect(screen.getByText('Cough 4 · Fatigue 6 · mMRC 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('No symptoms today')).toBeNull();

  await pressButton('Undo');
  expect(await listRatings(context)).toEqual([]);
  expect(await screen.findByLabelText('Thursday 7 January, not logged')).toBeOnTheScreen();
});

test('Log my day after a 10-day gap refuses an empty save, and "Same as last time" asks for the grade', async () => {
  const context = await renderAfterLog('2026-12-28');
  for (const name of ['Log my day', 'Save']) await pressButton(name);
  expect(screen.getByText('Tick a symptom, or answer a question below.')).toBeOnTheScreen();
  for (const name of ['Same as last time', 'Save']) await pressButton(name);
  expect(screen.getByText('Choose a breathlessness (mMRC) grade.')).toBeOnTheScreen();
  await pressControl('radio', 'Grade 2');
  await pressButton('Save');
  expect(await listRatings(context)).toEqual(['Cough 4', 'Fatigue 6']);
});

test('Log my day keeps a draft through a failed save and a restart on the next day, and saves it to its own day', async () => {
  const context = await renderAfterLog();
  for (const name of ['Log my day', 'Increase severity, Fatigue']) await pressButton(name);
  await pressControl('radio', 'Mostly in bed');
  await enterText('Notes', 'Slept until noon');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  await restartApp(context, '2027-01-08T09:00:00Z');
  expect(await screen.findByText('You have an unsaved draft. Day log · Yesterday')).toBeOnTheScreen();
  await pressButton('Resume draft');
  expect(screen.getByText('Cough 4 · Fatigue 7 · mMRC 1 · Mostly in bed · Note')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await listRatings(context)).toEqual(['Cough 4', 'Fatigue 7']);
  expect(await context.database.queryRows('SELECT * FROM form_draft')).toEqual([]);
});

test.each([
  ['03:59', 'Yesterday'],
  ['04:00', 'Today'],
])('Log my day at %s opens %s', async (time, expectedDay) => {
  await renderApp({ context: createTestContext({ now: `2027-01-07T${time}:00Z` }) });
  await pressButton('Log my day');
  expect(screen.getByRole('radio', { name: expectedDay })).toBeChecked();
});

test.each([
  [[], '2027-01-08T08:00'],
  [['Increase severity, Cough'], '2027-01-07T23:59'],
])('Log my day left open overnight after taps %j saves at %s', async (taps, expectedTime) => {
  const context = await renderAfterLog();
  for (const name of ['Log my day', ...taps]) await pressButton(name);
  await resumeApp(context, '2027-01-08T08:00:00Z');
  await pressButton('Save');
  expect((await listStoredEntries(context)).at(-1).time).toEqual(buildTime(expectedTime));
});

test('"Yesterday" edits that day’s log without doubling it, and today’s changes stay as a draft', async () => {
  const context = await renderAfterLog();
  for (const name of ['Log my day', 'Decrease severity, Cough']) await pressButton(name);
  await pressControl('radio', 'Yesterday');
  await pressButton('Increase severity, Cough');
  await pressControl('checkbox', 'Fatigue');
  expect(screen.getByText('Cough 5 · mMRC 1 · Removes Fatigue')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ severity: 5, time: { localDate: '2027-01-06' } }]);
  expect(await screen.findByText('You have an unsaved draft. Day log · Today')).toBeOnTheScreen();
});

test('Today opens the day of a tapped cell, where a custom symptom can be added and given an organ', async () => {
  const context = await renderApp();
  for (const name of ['Sunday 3 January', 'Add symptoms']) await pressButton(name);
  await pressControl('checkbox', 'Nausea');
  await pressButton('Add custom symptom');
  await enterText('Name', 'Ear ache');
  for (const name of ['Add symptom', 'Done', 'Ear ache, Whole body / not sure']) await pressButton(name);
  for (const name of ['Whole body / not sure', 'Nervous system']) await pressControl('checkbox', name);
  for (const name of ['Done', 'Save']) await pressButton(name);
  expect(await listRatings(context, '2027-01-03')).toEqual(['Ear ache 5', 'Nausea 5']);
  expect((await listStoredEntries(context)).flatMap(entry => entry.organIds).sort()).toEqual([
    'nervous-system',
    'whole-body',
  ]);
});

test('Log my day shows an entry made earlier that day in an unchecked row', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-07T08:10', { symptomId: 'fatigue', severity: 9 })]);
  await renderAfterLog('2027-01-06', context);
  await pressButton('Log my day');
  expect(screen.getByRole('checkbox', { name: 'Fatigue' })).not.toBeChecked();
  expect(screen.getByText('Already logged: 9 at 08:10')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await listRatings(context)).toEqual(['Cough 4', 'Fatigue 9']);
});

test('Log my day does not store a row again after it was saved in the full form', async () => {
  const context = await renderAfterLog();
  await pressButton('Log my day');
  for (const name of ['Increase severity, Cough', 'Increase severity, Fatigue']) await pressButton(name);
  for (const name of ['Cough, Lungs', 'Open the full form']) await pressButton(name);
  expect(screen.getByText('Cough · severity 5 · Lungs · mMRC 1')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await screen.findByText('Already logged: 5 at 14:32')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await listRatings(context)).toEqual(['Cough 5', 'Fatigue 7']);
});

test('Log my day asks before removing a rating that has a photo, and "Keep editing" deletes nothing', async () => {
  const context = createTestContext();
  await logDay(context, '2027-01-07', { rash: 4 }, { notes: 'Kept' });
  await saveEntry(context, { ...(await listStoredEntries(context))[0], photos: [await writePhoto(context)] });
  await renderApp({ context });
  await pressButton('Log my day');
  await pressControl('checkbox', 'Rash');
  await pressButton('Save');
  expect(screen.getByText('Delete the photos too?')).toBeOnTheScreen();
  await pressButton('Keep editing');
  expect(await listRatings(context)).toEqual(['Rash 4']);
});

test('Log my day after a change of severity re-renders only its row and the line above Save', async () => {
  // Every field, button and row renders a Text, so its calls show what re-rendered.
  const renderText = jest.spyOn(textModule, 'Text');
  await renderAfterLog();
  await pressButton('Log my day');
  for (const severity of [7, 8]) {
    renderText.mockClear();
    await pressButton('Increase severity, Fatigue');
    const texts = renderText.mock.calls.map(([props]) => props.children).filter(children => !Array.isArray(children));
    expect(texts).toEqual([
      'Fatigue',
      'Whole body / not sure',
      severity,
      expect.stringMatching(`Fatigue\\s${severity}`),
    ]);
  }
});

test('"Log again" chips keep their order after one is used and after a day log', async () => {
  const context = createTestContext();
  await logDay(context, '2027-01-06', { rash: 1, fever: 2, headache: 3, fatigue: 4, thirst: 5, nausea: 6 });
  await renderApp({ context });
  const listChips = () => screen.getAllByLabelText(/^Log again: /).map(chip => chip.props.accessibilityLabel.slice(11));
  for (const opener of ['Log again: Headache', 'Log my day']) {
    context.clock.advanceTime(60_000);
    for (const name of [opener, 'Save']) await pressButton(name);
    expect(listChips()).toEqual(['Fatigue', 'Fever', 'Headache', 'Nausea']);
  }
});

test('"Log again" puts a new symptom at the index of the chip that it replaces', async () => {
  const context = createTestContext();
  await logDay(context, '2027-01-06', { fatigue: 4, fever: 2, headache: 3, nausea: 6, rash: 1, thirst: 5 });
  const listNames = async () => (await listRepeatSymptoms(context.database, '2027-01-07')).map(({ name }) => name);
  await logDay(context, '2027-01-07', { fatigue: 0 });
  expect(await listNames()).toEqual(['Rash', 'Fever', 'Headache', 'Nausea']);
  await saveEntry(context, buildEntry('2027-01-07T14:32', { symptomId: 'cough' }));
  expect(await listNames()).toEqual(['Cough', 'Fever', 'Headache', 'Nausea']);
});

test('"Discard" in Log my day deletes the draft, and "Delete" deletes the log with its ratings', async () => {
  const context = await renderAfterLog('2027-01-07');
  for (const name of ['Log my day', 'Increase severity, Cough', 'Cancel', 'Discard']) await pressButton(name);
  expect(screen.queryByLabelText('Resume draft')).toBeNull();
  expect(await listRatings(context)).toEqual(['Cough 4', 'Fatigue 6']);

  for (const name of ['Log my day', 'Increase severity, Cough', 'Delete', 'Delete']) await pressButton(name);
  expect(await screen.findByLabelText('Thursday 7 January, not logged')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Resume draft')).toBeNull();
});
