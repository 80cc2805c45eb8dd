import { act, screen } from '@testing-library/react-native';

import { createId } from '../../src/utils/record/createId';
import { createTestContext, type TestContext } from '../createTestContext';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const listButtonNames = () => screen.queryAllByRole('button').map(button => button.props.accessibilityLabel);

async function setLifecycleState({ device }: TestContext, state) {
  act(() => device.setLifecycleState(state));
  await flushUpdates();
}

test('Settings starts with the app lock off, and switching it on locks the next launch', async () => {
  const context = await renderApp();
  const { hasPasscode, shouldSucceed, promptTitles } = context.authenticator;
  await setLifecycleState(context, 'background');
  await setLifecycleState(context, 'active');
  await pressControl('tab', 'More');
  await pressButton('Settings');

  hasPasscode.set(false);
  await pressControl('switch', 'App lock');
  expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
  hasPasscode.set(true);
  await pressControl('switch', 'App lock');
  shouldSucceed.set(false);
  await pressControl('switch', 'App lock');
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  expect(promptTitles).toEqual(['Turn on app lock', 'Turn off app lock']);

  screen.unmount();
  let buttonsAtFirstFrame;
  context.device.hideSplashScreen = async () => void (buttonsAtFirstFrame = listButtonNames());
  await renderApp({ context });
  expect(buttonsAtFirstFrame).toEqual(['Unlock']);
  expect(listButtonNames()).toEqual(['Unlock']);
  expect(screen.getByText('Log symptom', { includeHiddenElements: true })).not.toBeVisible();

  shouldSucceed.set(true);
  await pressButton('Unlock');
  expect(screen.getByText('Log symptom')).toBeVisible();
});

test('LockScreen keeps an open form and its dialog, and a watch entry is stored while it shows', async () => {
  const context = createTestContext();
  await context.settingsStore.updateSettings({ isAppLockEnabled: true });
  await renderApp({ context });
  await pressButton('Log symptom');
  await enterText('Notes', 'Half a sentence');
  await pressButton('Cancel');

  await setLifecycleState(context, 'background');
  expect(listButtonNames()).toEqual(['Unlock']);
  // The modal stays presented, because iOS cannot dismiss one that has another above it.
  expect(screen.getByText('Discard changes?', { includeHiddenElements: true })).not.toBeVisible();
  const message = { uuid: createId(), kind: 'fatigue', value: 4, at: '2027-01-07T14:30:00Z' };
  act(() => context.watchTransport.deliverMessages([message]));
  await flushUpdates();
  expect(context.watchTransport.acknowledgements.get()).toEqual([{ ackedUuids: [message.uuid] }]);

  await setLifecycleState(context, 'active');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Half a sentence')).toBeOnTheScreen();
});
