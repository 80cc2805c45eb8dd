import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { createTestContext } from './createTestContext';
import { testComponents } from './testComponents';

configure({ asyncUtilTimeout: 60_000 });

/** Lets pending queries, effects and re-renders finish. */
export async function flushUpdates() {
  for (let pass = 0; pass < 3; pass++) await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

/**
 * Renders the whole app on real SQLite and returns its context. Pass a `context` to seed data first, or to restart
 * the app after `screen.unmount()`.
 */
export async function renderApp({ context = createTestContext(), isFirstLaunch = false, components = {} } = {}) {
  if (!isFirstLaunch)
    await context.settingsStore.updateSettings({ disclaimerAcceptedAt: 1, firstLaunchCompletedAt: 1 });
  render(<App services={context} components={{ ...testComponents, ...components }} />);
  await screen.findAllByRole('button');
  await flushUpdates();
  return context;
}

/** Presses the control with `role` whose accessible name is `name`, or else starts with `name` and a comma. */
export async function pressControl(role, name) {
  const matcher = typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`) : name;
  const control = await waitFor(() => {
    const controls = screen.getAllByLabelText(matcher).filter(element => element.props.role === role);
    if (controls.length === 0) throw new Error(`No control has role ${role} and name ${name}`);
    // A dialog is rendered after the screen that it covers.
    return controls.at(-1);
  });
  fireEvent.press(control);
  await flushUpdates();
}

export const pressButton = name => pressControl('button', name);

/** Sets the text, date or time input labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(
    (await screen.findAllByLabelText(label)).findLast(element => element.type === 'TextInput'),
    text,
  );
  await flushUpdates();
}
