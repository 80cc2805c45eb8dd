import { OLDEST_FIRST } from '../src/api/database/timeColumns';
import { selectEntries } from '../src/api/logging/entry/entryRepository';
import type { SymptomEntry } from '../src/utils/logging/entry/types';
import { storeEntries } from './builders';
import { createTestContext, type TestContext } from './createTestContext';
import { pressButton, pressControl, renderApp } from './renderApp';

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
