import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp } from '../renderApp';

function takeAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.splice(0).map(([message]) => message);
}

test('announceMessage speaks a toast once, and the errors of a form or dialog on each refused submit', async () => {
  await renderApp();
  await pressButton('No symptoms today');
  await screen.findByText('Logged a day without symptoms');
  expect(takeAnnouncements()).toEqual(['Logged a day without symptoms']);

  await pressButton('Log symptom');
  expect(screen.queryByText('Logged a day without symptoms')).toBeNull();
  for (let attempt = 0; attempt < 2; attempt++) {
    await pressButton('Save');
    expect(takeAnnouncements()).toEqual(['Choose a symptom.', 'Choose at least one organ.']);
  }

  await pressButton('New trigger');
  await pressButton('Add trigger');
  expect(takeAnnouncements()).toEqual(['Enter a name.']);
});
