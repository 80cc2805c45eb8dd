import { fireEvent, screen, within } from '@testing-library/react-native';

import * as textModule from '../../src/component/theme/Text';
import { buildEntry, buildTime } from '../builders';
import { listStoredEntries, renderWithEntries, startEntry } from '../entrySteps';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

const CONDITIONAL_FIELDS = ['Breathlessness (mMRC)', 'Cough character', 'Lesion type'];

const listVisibleFields = () => CONDITIONAL_FIELDS.filter(label => screen.queryByLabelText(label));

function listOrganLabels() {
  return within(screen.getByLabelText('Organs'))
    .getAllByRole('checkbox')
    .map(chip => chip.props.accessibilityLabel);
}

test('the entry form for cough with the lungs shows mMRC and cough character, and requires a grade', async () => {
  const context = await renderApp();
  await startEntry('Cough', 'Lungs');
  expect(listVisibleFields()).toEqual(['Breathlessness (mMRC)', 'Cough character']);

  await pressButton('Save');
  expect(screen.getByText('Choose a breathlessness (mMRC) grade.')).toBeOnTheScreen();
  expect(await listStoredEntries(context)).toEqual([]);

  await pressControl('radio', 'Grade 0');
  expect(screen.queryByText('Choose a breathlessness (mMRC) grade.')).toBeNull();
  await pressControl('radio', 'Dry');
  await pressButton('Increase severity');
  await pressButton('Save');
  expect(await screen.findByLabelText('Cough, severity 6, 14:32, Lungs · dry · mMRC 0')).toBeOnTheScreen();
});

test('the entry form with the lungs replaced by the skin hides mMRC and stores it as null', async () => {
  const context = await renderApp();
  await startEntry('Fatigue', 'Lungs');
  await pressControl('radio', 'Grade 2');
  await pressControl('checkbox', 'Lungs');
  await pressControl('checkbox', 'Skin');
  expect(listVisibleFields()).toEqual(['Lesion type']);

  await pressControl('radio', 'Plaques');
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([
    { organIds: ['skin'], mmrc: null, coughCharacter: null, lesionType: 'plaques' },
  ]);
});

test('the entry form lists the last used organs first, until Settings resets the order', async () => {
  await renderApp();
  for (const organName of ['Eyes', 'Skin']) {
    await startEntry('Fatigue', organName);
    await pressButton('Save');
  }
  await pressButton('Log symptom');
  expect(listOrganLabels().slice(0, 3)).toEqual(['Skin', 'Eyes', 'Heart']);

  await pressButton('Cancel');
  await pressControl('tab', 'More');
  for (const name of ['Settings', 'Reset organ order', 'Reset', 'Back']) await pressButton(name);
  await pressControl('tab', 'Today');
  await pressButton('Log symptom');
  expect(listOrganLabels().slice(0, 3)).toEqual(['Eyes', 'Heart', 'Joints']);
});

test('the entry form keeps its values after a failed write, and a double tap on the retry saves once', async () => {
  const context = await renderApp();
  await startEntry('Joint pain', 'Joints');
  await enterText('Notes', 'Both ankles');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Both ankles');
  expect(await listStoredEntries(context)).toEqual([]);

  await pressButton('Decrease severity');
  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Typed after Save');
  await flushUpdates();
  expect(await listStoredEntries(context)).toMatchObject([{ severity: 4, notes: 'Both ankles' }]);
  expect(await context.database.queryRows('SELECT * FROM entry_draft')).toEqual([]);
});

test('"Save and add another" keeps the time, triggers and sleep, and refuses a future time', async () => {
  const context = await renderApp();
  await startEntry('Joint pain', 'Joints');
  await pressControl('checkbox', 'Stress');
  await pressControl('radio', '2');
  await enterText('Notes', 'First only');
  await pressButton('Today, 14:32');
  await enterText('Time', '21:15');
  await pressButton('Save and add another');
  expect(screen.getByText('The date and time cannot be in the future.')).toBeOnTheScreen();

  await enterText('Date', '2027-01-05');
  await pressButton('Save and add another');
  await pressButton('Save');
  expect(screen.getByText('Choose a symptom.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one organ.')).toBeOnTheScreen();
  await pressControl('radio', 'Fatigue');
  await pressControl('checkbox', 'Whole body / not sure');
  await pressButton('Save');

  const keptValues = { time: buildTime('2027-01-05T21:15'), triggerIds: ['stress'], sleepQuality: 2 };
  expect(await listStoredEntries(context)).toMatchObject([
    { ...keptValues, symptomId: 'joint-pain', organIds: ['joints'], notes: 'First only' },
    { ...keptValues, symptomId: 'fatigue', organIds: ['whole-body'], notes: '' },
  ]);
});

test('"Log again" copies and summarises the clinical values of the last complete entry, and no others', async () => {
  const copiedValues = { symptomId: 'cough', severity: 4, organIds: ['lungs'], coughCharacter: 'dry', mmrc: 1 };
  const context = await renderWithEntries([
    buildEntry('2027-01-05', { ...copiedValues, notes: 'At night', triggerIds: ['stress'], sleepQuality: 2 }),
    buildEntry('2027-01-06', { symptomId: 'cough', severity: 9, organIds: [], source: 'watch' }),
  ]);
  await pressButton('Log again: Cough');
  expect(screen.getByText('Cough · severity 4 · Lungs · dry · mMRC 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Grade 1, Last time/)).toBeChecked();

  await pressButton('Save');
  expect((await listStoredEntries(context))[2]).toMatchObject({
    ...copiedValues,
    time: buildTime('2027-01-07T14:32'),
    notes: '',
    triggerIds: [],
    sleepQuality: null,
    source: 'phone',
  });
});

test.each(['watch', 'import'])('the entry form for an entry from source %s keeps its source and time', async source => {
  const entry = buildEntry('2027-01-07T08:05+09:00', { symptomId: 'headache', organIds: [], sleepQuality: 3, source });
  entry.time.instant += 12_345;
  const context = await renderWithEntries([entry]);
  await pressButton('Headache, severity 5, 08:05');
  await pressControl('checkbox', 'Nervous system');
  await pressControl('radio', '3');
  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([
    { ...entry, organIds: ['nervous-system'], sleepQuality: null },
  ]);
});

test('the entry form re-renders only the tapped chip and its heading, or only the severity, and saves both', async () => {
  // Every field and chip renders a Text, so its calls show what re-rendered.
  const renderText = jest.spyOn(textModule, 'Text');
  const context = await renderApp();
  await startEntry('Fatigue', 'Eyes');
  renderText.mockClear();
  await pressControl('checkbox', 'Heart');
  await pressButton('Increase severity');
  await pressButton('Increase severity');
  expect(renderText.mock.calls.map(([props]) => [props.children].flat()[0])).toEqual(['Organs', 'Heart', 6, 7]);

  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ severity: 7, organIds: ['eyes', 'heart'] }]);
});
