import { act, screen } from '@testing-library/react-native';

import { OLDEST_FIRST } from '../src/api/database/timeColumns';
import { selectEntries } from '../src/api/logging/entry/entryRepository';
import type { SymptomEntry } from '../src/utils/logging/entry/types';
import { storeEntries } from './builders';
import { createTestContext, type TestContext } from './createTestContext';
import { flushUpdates, pressButton, pressControl, renderApp } from './renderApp';

export async function renderWithEntries(entries: SymptomEntry[], context = createTestContext()) {
  await storeEntries(context, entries);
  return renderApp({ context });
}

/** Opens the entry form from Today, and selects a suggested symptom and an organ. */
export async function startEntry(symptomName: string, organName: string) {
  await pressButton('Log symptom');
  await pressControl('radio', symptomName);
  await pressControl('checkbox', organName);
}

export function listStoredEntries({ database }: TestContext) {
  return selectEntries(database, `ORDER BY ${OLDEST_FIRST}`);
}

export async function restartApp(context: TestContext, now = '2027-01-07T18:00:00Z') {
  screen.unmount();
  context.clock.setNow(now);
  await renderApp({ context });
}

/** Sends the app to the background, and returns it to the foreground at `now`. */
export async function resumeApp({ clock, device }: TestContext, now: string) {
  act(() => device.setLifecycleState('background'));
  clock.setNow(now);
  act(() => device.setLifecycleState('active'));
  await flushUpdates();
}
