import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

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

test('organ, symptom, date and search filters narrow History, and can be cleared', async () => {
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
  await renderApp({ context });
  await pressControl('tab', 'History');
  expect(await screen.findByLabelText('Cough, severity 4, 08:05, Lungs · dry · mMRC 0')).toBeOnTheScreen();

  await pressButton('Organ');
  await pressControl('radio', 'Skin');
  await expectRows(['Rash']);
  await pressButton('Symptom');
  await pressControl('radio', 'Cough');
  await pressButton('Clear filters');
  await expectRows(['Cough', 'Rash']);

  await enterText('Search notes', 'GARDEN');
  await expectRows(['Rash']);
  await pressButton('Clear search');

  await pressButton('Dates');
  await enterText('To', '2026-12-01');
  expect(screen.getByText('The “To” date is before the “From” date.')).toBeOnTheScreen();
  await enterText('From', '2026-12-01');
  await pressButton('Apply');
  await expectRows(['Rash']);
});

test('an entry keeps its day and clock time after travel', async () => {
  const context = createTestContext({ timeZone: 'America/Los_Angeles' });
  await storeEntries(context, [buildEntry('2027-01-05T00:30+09:00')]);
  await renderApp({ context });
  await pressControl('tab', 'History');
  expect(await screen.findByText('Tuesday 5 January')).toBeOnTheScreen();
  expect(screen.getByText('00:30')).toBeOnTheScreen();
});
