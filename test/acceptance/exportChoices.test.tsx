import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { eventRepository } from '../../src/api/care/event/eventRepository';
import { loadProfile } from '../../src/api/care/profile/profileRepository';
import { visitRepository } from '../../src/api/care/visit/visitRepository';
import * as appendixLimits from '../../src/utils/export/appendixLimits';
import { writePhoto } from '../backup/fillJournal';
import { buildEntry, storeEntries, storeRecords } from '../builders';
import { buildEvent, buildVisit, storePlan, storeProfile } from '../careBuilders';
import { createTestContext } from '../createTestContext';
import { logDay } from '../dayLogSteps';
import { openExport, shareFile, shareReportHtml } from '../exportSteps';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { readCsvZip } from '../readCsvFiles';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

let context;
beforeEach(() => {
  context = createTestContext();
});

async function storePhotoEntries() {
  await storeEntries(context, [
    buildEntry('2027-01-02', { symptomId: 'rash', organIds: ['skin'], photos: [await writePhoto(context)] }),
    buildEntry('2027-01-03', {
      symptomId: 'dry-eyes',
      organIds: ['eyes'],
      notes: 'Private note',
      photos: [await writePhoto(context)],
    }),
  ]);
}

const listPhotoDates = html => [...html.matchAll(/<img .*?<b>([^,]+)/g)].map(match => match[1]);

test('Preview shows the body that the PDF prints, shares nothing itself, and reloads after a failure', async () => {
  await storePhotoEntries();
  await openExport(context);
  await pressControl('switch', 'Photos');
  await pressButton('Preview');
  const { onError } = (await screen.findByLabelText('Report preview')).props;
  act(() => onError(new Error('The content process exited')));
  await pressButton('Try again');
  const { html } = (await screen.findByLabelText('Report preview')).props;
  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
  expect(context.pdfRenderer.requests).toEqual([]);
  expect(listPhotoDates(html)).toEqual(['2 Jan 2027', '3 Jan 2027']);
  expect((await shareReportHtml(context)).split('<body>')[1]).toBe(html.split('<body>')[1]);
});

test('Export re-renders its section switches after a switch, but not after typing a name', async () => {
  await storePhotoEntries();
  await openExport(context);
  await screen.findByLabelText('Name on the report');
  const validateAppendixSizes = jest.spyOn(appendixLimits, 'validateAppendixSizes');
  await enterText('Name on the report', 'A');
  expect(validateAppendixSizes).not.toHaveBeenCalled();
  await pressControl('switch', 'Photos');
  expect(validateAppendixSizes).toHaveBeenCalled();
  validateAppendixSizes.mockRestore();
});

test('Export for dermatology starts with the skin’s photos, and prints those that the user chooses', async () => {
  await storePhotoEntries();
  await storeRecords(context, visitRepository, [buildVisit('2027-01-20', 'dermatology')]);
  await renderApp({ context });
  await pressButton('Prepare report');
  await screen.findByText('1 of 2 photos');
  expect(listPhotoDates(await shareReportHtml(context))).toEqual(['2 Jan 2027']);

  await pressButton('Choose photos');
  await pressControl('checkbox', /Rash · severity/);
  await pressControl('checkbox', /Dry eyes · severity/);
  await pressButton('Done');
  expect(listPhotoDates(await shareReportHtml(context))).toEqual(['3 Jan 2027']);
});

test('Retry after switching photos and notes off shares neither, and ends with the screen', async () => {
  async function failExport() {
    context.pdfRenderer.shouldFailNextRender.set(true);
    await pressButton('Create and share');
    await screen.findByText('Could not export the PDF.');
  }
  await storePhotoEntries();
  await openExport(context);
  for (const name of ['Photos', 'Entry notes']) await pressControl('switch', name);
  await failExport();
  for (const name of ['Photos', 'Entry notes']) await pressControl('switch', name);
  expect(await shareReportHtml(context, 'Retry')).not.toMatch(/<img|Private note/);

  await failExport();
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText('Retry')).toBeNull());
});

test('Export prints event notes only when switched on, and the diagnosis line and name unless removed', async () => {
  await storeRecords(context, eventRepository, [buildEvent('2027-01-02', { title: 'left eye', note: 'Private note' })]);
  await storeProfile(context, { name: 'Test Patient', diagnosis: 'Löfgren syndrome', allergies: ['latex'] });
  await openExport(context);
  const listTexts = html => [...new Set(html.match(/Test Patient|Löfgren syndrome|latex|Private note/g))].sort();
  expect(listTexts(await shareReportHtml(context))).toEqual(['Löfgren syndrome', 'Test Patient', 'latex']);

  await pressControl('switch', 'Event notes');
  await pressControl('switch', 'Diagnosis line');
  await enterText('Name on the report', '');
  expect(listTexts(await shareReportHtml(context))).toEqual(['Private note']);
  expect((await loadProfile(context.database)).name).toBe('Test Patient');
});

test('Export with "Entry notes" prints a day log’s note in date order with those of entries', async () => {
  await storeEntries(context, [
    buildEntry('2027-01-02', { notes: 'First note' }),
    buildEntry('2027-01-07', { notes: 'Third note' }),
  ]);
  await logDay(context, '2027-01-06', { fatigue: 4 }, { notes: 'Second note' });
  await openExport(context);
  await pressControl('switch', 'Entry notes');
  expect(screen.getByText('3 notes, word for word')).toBeOnTheScreen();
  expect((await shareReportHtml(context)).match(/\w+(?= note<)/g)).toEqual(['First', 'Second', 'Third']);
});

test('Export of All has a medication that ended before the first entry, and its CSV what is still to come', async () => {
  await storeEntries(context, [buildEntry('2027-01-05')]);
  await storeMedications(context, [buildMedication('2026-10-01', { name: 'Azathioprine', endDate: '2026-11-30' })]);
  await storeRecords(context, visitRepository, [buildVisit('2027-03-01', 'cardiology', { localTime: '10:30' })]);
  await storeRecords(context, eventRepository, [buildEvent('2026-09-01', { title: 'first attack' })]);
  await storeProfile(context, { allergies: ['latex'] });
  await storePlan(context, [['2027-02-01', '2027-02-14', 10]]);
  await openExport(context);
  await pressControl('radio', 'All');
  const html = await shareReportHtml(context);
  expect(['Azathioprine', 'first attack'].filter(text => !html.includes(text))).toEqual([]);

  fireEvent(screen.getByLabelText('Report type'), 'valueChange', 'csv');
  expect(await readCsvZip((await shareFile(context)).bytes)).toMatchObject({
    'medications.csv': [{ name: 'Azathioprine' }],
    'visits.csv': [{ localDate: '2027-03-01', localTime: '10:30' }],
    'taper_steps.csv': [{ startDate: '2027-02-01' }],
    'events.csv': [{ title: 'first attack' }],
    'profile.csv': [{ field: 'allergies', value: 'latex' }],
  });
  await pressControl('radio', '30 days');
  expect(await readCsvZip((await shareFile(context)).bytes)).toMatchObject({ 'visits.csv': [], 'profile.csv': [] });
});

test('Export for a visit with questions and no other record shares a report', async () => {
  await storeRecords(context, visitRepository, [buildVisit('2027-01-20', 'neurology', { questions: 'May I drive?' })]);
  await renderApp({ context });
  await pressButton('Prepare report');
  await screen.findByText(/0 days logged$/);
  expect(screen.queryByText(/^No data in this range/)).toBeNull();
  expect(await shareReportHtml(context)).toContain('May I drive?');
});
