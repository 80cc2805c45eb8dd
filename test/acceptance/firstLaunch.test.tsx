import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../renderApp';

const EMPTY_TEXT = 'No entries yet — log how you feel today.';

test('FirstLaunchScreen requires the disclaimer once, and then opens an empty Today', async () => {
  const context = await renderApp({ isFirstLaunch: true });
  expect(screen.getByText('Firn is not a medical device')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();

  await pressButton('I understand');
  await pressButton('Continue');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(await context.settingsStore.loadSettings()).toMatchObject({
    disclaimerAcceptedAt: context.clock.getNow(),
    doseUnit: 'prednisone-equivalent',
  });

  screen.unmount();
  await renderApp({ context, isFirstLaunch: true });
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('Settings shows the opt-out and the accepted disclaimer of first launch', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('I understand');
  await pressControl('switch', 'Share anonymous usage counts');
  await pressButton('Continue');

  await pressControl('tab', 'More');
  await pressButton('Settings');
  expect(screen.getByRole('switch', { name: 'Share anonymous usage counts' })).not.toBeChecked();
  await pressButton('Disclaimer');
  expect(screen.getByText('You accepted this on 7 January 2027.')).toBeOnTheScreen();
});

test('FirstLaunchScreen opens the privacy policy before usage counts start', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('I understand');
  await pressButton('Privacy policy');
  expect(screen.getByRole('heading', { name: 'Anonymous usage counts' })).toBeOnTheScreen();
});
