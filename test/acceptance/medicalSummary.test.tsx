import { screen } from '@testing-library/react-native';

import { shareFile } from '../exportSteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

test('Medical summary opens from Today, reads "Not entered" until the profile is typed, and shares a PDF', async () => {
  const context = await renderApp();
  await pressButton('Medical summary');
  expect(await screen.findByText('Allergies: Not entered')).toBeOnTheScreen();
  expect(screen.queryByText(/None/)).toBeNull();

  await pressButton('Edit profile');
  await enterText('Name', 'Test Patient');
  await enterText('Year of birth', '1948');
  await enterText('Allergies', 'penicillin\nlatex');
  await pressControl('checkbox', 'Heart');
  await pressButton('Save');
  expect(screen.getByText('Enter the day, the month and the year.')).toBeOnTheScreen();
  await enterText('Day of birth', '3');
  await enterText('Month of birth', '2');
  await pressButton('Save');
  for (const text of [
    'Birth date: 3 February 1948',
    'Allergies: penicillin; latex',
    'Organs: heart',
    'Devices: Not entered',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  expect((await shareFile(context, 'Share PDF')).name).toBe('firn-summary-2027-01-07.pdf');
  expect(context.pdfRenderer.requests[0].html).toContain('penicillin; latex');
});
