import { fireEvent, screen, within } from '@testing-library/react-native';

import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { FSS_WORDING } from '../../src/utils/logging/scales/scaleWording';
import { buildFssCheckIn, buildTime, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { restartApp, resumeApp } from '../entrySteps';
import { flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

function rateStatement(index, rating) {
  const group = screen.getByLabelText(`${index + 1}. ${FSS_WORDING.statements[index]}`);
  fireEvent.press(within(group).getByLabelText(String(rating)));
}

test('the FSS form scores nine answers of 4 as 36 and 4.00, and disables Save with eight', async () => {
  const { database } = await renderApp();
  await pressButton('FSS check-in');
  for (const index of [0, 1, 2, 3, 5, 6, 7, 8]) rateStatement(index, 4);
  expect(screen.getByLabelText('Save')).toBeDisabled();
  expect(screen.getByText('8 of 9 rated')).toBeOnTheScreen();

  rateStatement(4, 4);
  await pressButton('Save');
  for (const text of ['4.00 of 7', 'Total 36 of 63', FSS_WORDING.referenceNote]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await pressButton('Done');
  expect(await screen.findByLabelText('Fatigue (FSS), 4.00 of 7, 7 January')).toBeOnTheScreen();
  expect(await database.queryRows('SELECT total FROM fss_check_in')).toEqual([{ total: 36 }]);
});

test('the FSS form keeps a stored time through a failed write, and shows no note for a mean of 3.89', async () => {
  const context = createTestContext();
  const checkIn = buildFssCheckIn('2027-01-05T20:10-05:00', 4);
  await storeRecords(context, fssRepository, [checkIn]);
  await renderApp({ context });
  await pressControl('tab', 'History');
  await pressButton('FSS check-in, 20:10');
  rateStatement(0, 3);
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(screen.getByText('3.89 of 7')).toBeOnTheScreen();
  expect(screen.queryByText(FSS_WORDING.referenceNote)).toBeNull();
  expect(await fssRepository.selectRecords(context.database, '')).toEqual([
    { ...checkIn, items: [3, 4, 4, 4, 4, 4, 4, 4, 4] },
  ]);
});

test.each(['FSS check-in', 'Resume draft'])(
  '"%s" after a restart has the eight statements that were rated',
  async opener => {
    const context = await renderApp();
    await pressButton('FSS check-in');
    for (let index = 0; index < 8; index++) rateStatement(index, 5);
    await flushUpdates();
    await restartApp(context);
    await pressButton(opener);
    expect(screen.getByText('8 of 9 rated')).toBeOnTheScreen();

    rateStatement(8, 2);
    await pressButton('Save');
    expect(screen.getByText('Total 42 of 63')).toBeOnTheScreen();
    expect(await context.database.queryRows('SELECT * FROM form_draft')).toEqual([]);
  },
);

test('the FSS form opened at 14:32 and filled the next day at 08:00 saves at 08:00', async () => {
  const context = await renderApp();
  await pressButton('FSS check-in');
  await resumeApp(context, '2027-01-08T08:00:00Z');
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('08:00');
  for (let index = 0; index < 9; index++) rateStatement(index, 5);
  await pressButton('Save');
  expect(await fssRepository.selectRecords(context.database, '')).toMatchObject([
    { time: buildTime('2027-01-08T08:00') },
  ]);
});
