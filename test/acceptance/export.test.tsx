import { fireEvent, screen } from '@testing-library/react-native';

import { listVisits, visitRepository } from '../../src/api/care/visit/visitRepository';
import { CSV_DEFINITIONS } from '../../src/api/export/csv/csvDefinitions';
import * as overviewModule from '../../src/api/export/loadExportOverview';
import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { buildDose, buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../builders';
import { buildVisit } from '../careBuilders';
import { createTestContext } from '../createTestContext';
import { openExport, shareFile } from '../exportSteps';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { readCsvZip } from '../readCsvFiles';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';
import { readReportText } from '../report/createReportHtml';

let context;
beforeEach(() => {
  context = createTestContext();
});

async function openVisits() {
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Visits');
}

test('Export of a 90-day CSV shares a zip with one file per entity and only rows of that range', async () => {
  await storeEntries(context, [
    buildEntry('2026-10-09T23:59', { symptomId: 'rash' }),
    buildEntry('2026-10-10T00:00'),
    buildEntry('2027-01-07'),
  ]);
  await storeRecords(context, doseRepository, [buildDose('2026-10-09', 20), buildDose('2027-01-02', 10)]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2026-10-09', 6), buildFssCheckIn('2026-12-01', 4)]);
  await openExport(context);
  await pressControl('radio', '90 days');
  fireEvent(screen.getByLabelText('Report type'), 'valueChange', 'csv');

  const file = await shareFile(context);
  expect(file).toMatchObject({ name: 'firn-csv-2026-10-10-to-2027-01-07.zip', mimeType: 'application/zip' });
  const files = await readCsvZip(file.bytes);
  expect(Object.keys(files)).toEqual(CSV_DEFINITIONS.map(definition => definition.fileName));
  expect(files).toMatchObject({
    'symptom_entries.csv': [{ localDate: '2026-10-10' }, { localDate: '2027-01-07' }],
    'symptoms.csv': [{ name: 'Joint pain' }],
    'steroid_doses.csv': [{ doseMg: '10' }],
    'fss_check_ins.csv': [{ mean: '4.00' }],
    'medications.csv': [],
  });
});

test('Export of a range without data is disabled with a hint, and of a custom range with data is enabled', async () => {
  await storeEntries(context, [buildEntry('2026-06-30T23:50')]);
  await storeMedications(context, [buildMedication('2027-02-01')]);
  await openExport(context);
  const applyRange = async (startDate, endDate) => {
    await pressControl('radio', 'Custom');
    await enterText('From', startDate);
    await enterText('To', endDate);
    await pressButton('Apply');
  };
  expect(screen.getByText(/^No data in this range/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeEnabled();

  await applyRange('2027-02-01', '2027-02-28');
  expect(await screen.findByText(/^No data in this range/)).toBeOnTheScreen();
  await applyRange('2026-06-01', '2026-06-30');
  await screen.findByText('1 Jun 2026 to 30 Jun 2026 · 1 day logged');
  expect((await shareFile(context)).name).toBe('firn-report-2026-06-01-to-2026-06-30.pdf');
});

test('Export after a failed PDF retries with the same choices, and stores the name', async () => {
  await storeEntries(context, [
    buildEntry('2027-01-05', { notes: 'On the stairs' }),
    buildEntry('2027-01-06', { symptomId: 'rash' }),
  ]);
  context.device.setPreferences({ locale: 'en-US' });
  await openExport(context);
  await pressControl('checkbox', 'Rash');
  await pressControl('switch', 'Entry notes');
  await pressButton('Choose sections');
  await pressControl('switch', 'Whole-body timeline');
  await enterText('Name on the report', ' A. Löfgren ');

  context.pdfRenderer.shouldFailNextRender.set(true);
  await pressButton('Create and share');
  expect(await screen.findByText('Could not export the PDF.')).toBeOnTheScreen();
  expect(await shareFile(context, 'Retry')).toMatchObject({
    name: 'firn-report-2026-10-10-to-2027-01-07.pdf',
    mimeType: 'application/pdf',
  });

  const [{ html, pageWidth, pageHeight }] = context.pdfRenderer.requests;
  const { firstPage, laterPages } = readReportText(html);
  expect([pageWidth, pageHeight]).toEqual([612, 792]);
  expect(firstPage).toContain('Name: A. Löfgren October 10, 2026 to January 7, 2027');
  expect(firstPage).toContain('Latest Joint pain 5 1 day · 5 on Jan 5 Other symptoms');
  expect(laterPages).toContain('On the stairs');
  expect(laterPages).not.toContain('Whole-body timeline');

  screen.unmount();
  await openExport(context);
  expect(screen.getByDisplayValue('A. Löfgren')).toBeOnTheScreen();
});

test('Export shares the report when storing its name fails, and logs that failure', async () => {
  await storeEntries(context, [buildEntry('2027-01-05')]);
  await openExport(context);
  await enterText('Name on the report', 'A. Löfgren');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  expect(await shareFile(context)).toMatchObject({ mimeType: 'application/pdf' });
  expect(await context.errorReporter.listEntries()).toHaveLength(1);
});

test('Export offers "Export everything" when its options fail to load', async () => {
  jest.spyOn(overviewModule, 'loadExportOverview').mockRejectedValueOnce(new Error('The read failed'));
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Export');
  expect(await screen.findByText('This could not be loaded.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export everything/ })).toBeEnabled();
});

test('Export of an appendix over its limit is refused beside its switch', async () => {
  await storeEntries(context, [buildEntry('2027-01-05', { notes: 'a'.repeat(300_001) })]);
  await openExport(context);
  await pressControl('switch', 'Entry notes');
  await pressButton('Create and share');
  expect(screen.getByText(/Choose fewer days or switch off “Entry notes”/)).toBeOnTheScreen();
  await pressControl('switch', 'Entry notes');
  await shareFile(context);
  expect(context.pdfRenderer.requests).toHaveLength(1);
});

test('Prepare report on Today starts at the last visit of that specialty', async () => {
  await storeRecords(context, visitRepository, [
    buildVisit('2026-02-01', 'pulmonology'),
    buildVisit('2026-08-15', 'pulmonology'),
    buildVisit('2026-12-01', 'dermatology'),
  ]);
  await storeEntries(context, [
    buildEntry('2026-09-01', { symptomId: 'cough', organIds: ['lungs'], mmrc: 2, coughCharacter: 'dry' }),
    buildEntry('2026-09-02'),
    buildEntry('2026-09-03'),
  ]);
  await openVisits();
  await pressButton('Add visit');
  await enterText('Date', '2027-01-20');
  await enterText('Questions', '1. Is it safe to fly?\n\n2.5 mg next?');
  await pressButton('Save');
  expect(screen.getByText('Choose a specialty.')).toBeOnTheScreen();
  await pressControl('radio', 'Pulmonology');
  await pressButton('Save');
  await pressButton('Back');
  await pressControl('tab', 'Today');

  await pressButton('Prepare report, Pulmonology, Wednesday 20 January');
  await screen.findByText('15 Aug 2026 to 7 Jan 2027 · 3 days logged');
  await shareFile(context);
  const { firstPage } = readReportText(context.pdfRenderer.requests[0].html);
  expect(firstPage).toMatch(/mMRC grade 1 Sept?: 2 first 2/);
  expect(firstPage).toContain('Cough character: dry on 1 day.');
  expect(firstPage).toMatch(/Latest Cough 1 Sept?: 5 .* Joint pain 3 Sept?: 5 2 days/);
  expect(firstPage).toContain('Questions for this visit 1. Is it safe to fly? 2. 2.5 mg next?');
});

test('VisitFormScreen keeps its input after a failed save, stores a time and a clinician, and deletes the visit', async () => {
  await openVisits();
  await pressButton('Add visit');
  await pressControl('radio', 'Primary care');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  await pressButton('Save');

  await pressButton('Primary care');
  await enterText('Notes', 'Bloods taken');
  await enterText('Clinician', ' Practice nurse ');
  await pressButton('Add time');
  await enterText('Time', '16:20');
  await pressButton('Save');
  expect(await listVisits(context.database)).toMatchObject([{ localDate: '2027-01-07', notes: 'Bloods taken' }]);
  expect(screen.getAllByText('Today, 16:20 · Practice nurse').at(-1)).toBeOnTheScreen();

  await pressButton('Primary care');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});
