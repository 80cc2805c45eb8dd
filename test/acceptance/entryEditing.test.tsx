import { screen } from '@testing-library/react-native';

import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { createExportBytes, restoreBytes } from '../backup/archiveFiles';
import { buildCatalogItem, writePhoto } from '../backup/fillJournal';
import { buildEntry, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredEntries, renderWithEntries, restartApp } from '../entrySteps';
import { enterText, pressButton } from '../renderApp';

const GRADED_ENTRIES = [
  buildEntry('2027-01-02', { symptomId: 'cough', organIds: ['lungs'], mmrc: 0 }),
  buildEntry('2027-01-06', { symptomId: 'breathlessness', organIds: ['lungs'], mmrc: 3 }),
];

async function editNote(rowName) {
  await pressButton(rowName);
  await enterText('Notes', 'On the stairs');
  await pressButton('Save');
}

test('"Log again: Cough" after a later Breathlessness of grade 3 saves grade 3', async () => {
  const context = await renderWithEntries(GRADED_ENTRIES);
  for (const name of ['Log again: Cough', 'Save']) await pressButton(name);
  expect((await listStoredEntries(context))[2]).toMatchObject({ mmrc: 3, mmrcChosenDate: '2027-01-06' });
});

test('"Log again: Cough" back-dated to before that Breathlessness copies grade 0', async () => {
  await renderWithEntries(GRADED_ENTRIES);
  for (const name of ['Log again: Cough', 'Today, 14:32']) await pressButton(name);
  await enterText('Date', '2027-01-04');
  expect(screen.getByText('Cough · severity 5 · Lungs · mMRC 0')).toBeOnTheScreen();
});

test.each([
  [false, 2],
  [true, null],
])(
  'the entry form with an edited note, after "Affects breathing" became %s, keeps grade %s',
  async (isRespiratory, mmrc) => {
    const context = createTestContext();
    const symptom = { ...buildCatalogItem('Air hunger'), isRespiratory };
    await storeRecords(context, symptomRepository, [symptom]);
    await renderWithEntries(
      [buildEntry('2027-01-07', { symptomId: symptom.id, organIds: ['whole-body'], mmrc })],
      context,
    );
    await editNote('Air hunger, severity 5');
    expect(await listStoredEntries(context)).toMatchObject([{ mmrc, notes: 'On the stairs' }]);
  },
);

test('the entry form saves a watch entry of cough with only a note added, without an organ or grade', async () => {
  const entry = buildEntry('2027-01-07', { symptomId: 'cough', organIds: [], source: 'watch' });
  const context = await renderWithEntries([entry]);
  await editNote('Cough, severity 5');
  expect(await listStoredEntries(context)).toMatchObject([{ ...entry, notes: 'On the stairs' }]);
});

test('the entry form with an edit draft older than a restored version saves only the drafted note, and keeps the photo', async () => {
  const entry = buildEntry('2027-01-07');
  const context = await renderWithEntries([entry]);
  await pressButton('Joint pain, severity 5');
  await enterText('Notes', 'Drafted');

  const otherPhone = createTestContext({ now: '2027-01-07T16:00:00Z' });
  const newerEntry = { ...entry, severity: 8, triggerIds: ['stress'], photos: [await writePhoto(otherPhone)] };
  await saveEntry(otherPhone, newerEntry);
  context.clock.setNow('2027-01-07T17:00:00Z');
  await restoreBytes(context, await createExportBytes(otherPhone));
  await restartApp(context, '2027-01-07T18:00:00Z');
  for (const name of ['Resume draft', 'Save']) await pressButton(name);
  expect(await listStoredEntries(context)).toMatchObject([{ ...newerEntry, notes: 'Drafted' }]);
});
