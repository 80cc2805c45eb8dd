import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { createHistoryJournal } from '../historyJournal';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

async function openHistory(context) {
  await renderApp({ context });
  await pressControl('tab', 'History');
}

function expectRows(expectedSymptoms) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/, severity /)
        .map(row => row.props.accessibilityLabel.split(',')[0])
        .sort(),
    ).toEqual(expectedSymptoms),
  );
}

test('History narrows its rows by organ, symptom, dates and search, and clears those filters', async () => {
  const context = createTestContext();
  await storeEntries(context, [
    buildEntry('2027-01-05T08:05', {
      symptomId: 'cough',
      severity: 4,
      organIds: ['lungs'],
      mmrc: 0,
      coughCharacter: 'dry',
    }),
    buildEntry('2026-12-01T23:50', { symptomId: 'rash', organIds: ['skin'], notes: 'After gardening' }),
  ]);
  await openHistory(context);
  expect(await screen.findByLabelText('Cough, severity 4, 08:05, Lungs · dry · mMRC 0')).toBeOnTheScreen();

  await pressButton('Organ');
  await pressControl('radio', 'Skin');
  await expectRows(['Rash']);
  await pressButton('Symptom');
  await pressControl('radio', 'Cough');
  await pressButton('Clear filters');
  await expectRows(['Cough', 'Rash']);

  await enterText('Search notes and names', 'GARDEN');
  await expectRows(['Rash']);
  await pressButton('Clear search');

  await pressButton('Dates');
  await enterText('To', '2026-12-01');
  expect(screen.getByText('The “To” date is before the “From” date.')).toBeOnTheScreen();
  await enterText('From', '2026-12-01');
  await pressButton('Apply');
  await expectRows(['Rash']);
});

test.each([
  [['14', '13'], '13 Jan 2027 to 14 Jan 2027'],
  [['13', '14'], '13 Jan 2027 to 14 Jan 2027'],
  [['14', '14', '20'], '20 Jan 2027'],
])('RangeCalendar turns taps on the days %j into %s', async (days, expectedRange) => {
  await openHistory(createTestContext());
  await pressButton('Dates');
  for (const day of days) fireEvent.press(await screen.findByText(day));
  await pressButton('Apply');
  expect(screen.getByLabelText(`Dates: ${expectedRange}`)).toBeOnTheScreen();
});

test('History shows an entry logged in Tokyo with its own day and time in Los Angeles', async () => {
  const context = createTestContext({ timeZone: 'America/Los_Angeles' });
  await storeEntries(context, [buildEntry('2027-01-05T00:30+09:00')]);
  await openHistory(context);
  expect(await screen.findByText('Tuesday 5 January')).toBeOnTheScreen();
  expect(screen.getByText('00:30')).toBeOnTheScreen();
});

test('History expands a day log, keeps it open across tabs, and deletes an entry by its screen reader action', async () => {
  await openHistory(await createHistoryJournal());
  await expectRows(['Rash']);
  await pressButton('Day log');
  await pressControl('tab', 'More');
  await pressControl('tab', 'History');
  await expectRows(['Cough', 'Fatigue', 'Rash']);

  fireEvent(screen.getByLabelText(/^Fatigue, severity/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressButton('Delete');
  expect(await screen.findByLabelText(/^Day log, highest severity 4, Cough 4 · mMRC 1/)).toBeExpanded();
});

test('History shows a match at the end of a long note, and marks it', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-05', { notes: `${'Sin cambios. '.repeat(100)}Llamé al médico.` })]);
  await openHistory(context);
  await enterText('Search notes and names', 'medico');
  expect(await screen.findByText('médico')).toHaveStyle({ fontFamily: 'AtkinsonHyperlegibleNext-Bold' });
});

test('CalendarDialog names each day’s highest severity, and says so if the chosen day is empty', async () => {
  await openHistory(await createHistoryJournal());
  await pressButton('Calendar');
  expect(await screen.findByLabelText('6 January 2027, highest severity 7')).toBeOnTheScreen();
  await pressButton('Previous year');
  await pressButton('Next month');
  await pressButton('28 February 2026');
  expect(await screen.findByText('Nothing is logged for 28 February 2026.')).toBeOnTheScreen();
});
