import { screen } from '@testing-library/react-native';

import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../src/api/logging/catalog/triggerRepository';
import { createCustomItem } from '../../src/utils/record/catalogNames';
import { buildEntry, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredEntries, renderWithEntries } from '../entrySteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

test('EntryForm asks for mMRC for a custom symptom that affects breathing, and adds a repeated trigger name once', async () => {
  const context = await renderApp();
  await pressButton('Log symptom');
  await pressButton('All symptoms');
  await enterText('Search', ' Hiccup  bouts ');
  expect(screen.getByText('No symptom has that name.')).toBeOnTheScreen();
  await pressButton('Add custom symptom');
  await pressControl('switch', 'Affects breathing');
  await pressButton('Add symptom');
  expect(screen.getByLabelText('Hiccup bouts')).toBeChecked();

  await pressButton('New trigger');
  await pressButton('Add trigger');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await enterText('Name', 'Föhn');
  await pressButton('Add trigger');
  await pressButton('New trigger');
  await enterText('Name', ' FO\u0308HN');
  await pressButton('Add trigger');

  await pressControl('checkbox', 'Heart');
  await pressControl('radio', 'Grade 3');
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([
    { symptomName: 'Hiccup bouts', mmrc: 3, triggerNames: ['Föhn'] },
  ]);
});

test('CustomListsScreen keeps past entries of a renamed or hidden item, and refuses a name in use', async () => {
  const context = createTestContext();
  const symptom = { ...createCustomItem('Hicups'), isRespiratory: false };
  const trigger = createCustomItem('Polen');
  await storeRecords(context, symptomRepository, [symptom]);
  await storeRecords(context, triggerRepository, [trigger]);
  await renderWithEntries([buildEntry('2027-01-07', { symptomId: symptom.id, triggerIds: [trigger.id] })], context);

  await pressControl('tab', 'More');
  for (const name of ['Settings', 'Custom symptoms and triggers', 'Rename Hicups']) await pressButton(name);
  await enterText('Name', 'cough');
  await pressButton('Save');
  expect(screen.getByText('“Cough” is already in the list. Choose another name.')).toBeOnTheScreen();
  await enterText('Name', 'Hiccups');
  for (const name of ['Save', 'Hide Hiccups', 'Rename Polen']) await pressButton(name);
  await enterText('Name', 'Pollen');
  for (const name of ['Save', 'Hide Pollen', 'Back', 'Back']) await pressButton(name);

  await pressControl('tab', 'Today');
  expect(await screen.findByLabelText('Hiccups, severity 5, 12:00, Joints · Pollen')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Log again: Hiccups')).toBeNull();
  await pressButton('Log symptom');
  expect(screen.queryByLabelText('Pollen')).toBeNull();
  await pressButton('All symptoms');
  expect(screen.getByLabelText('Heartburn')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Hiccups')).toBeNull();
});
