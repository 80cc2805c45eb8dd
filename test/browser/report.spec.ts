import fs from 'node:fs';

import { createFullExport } from '../../src/api/backup/createArchives';
import { createJournalContext } from '../../src/api/JournalContext';
import { createTestServices } from '../platform/createTestServices';
import { readCsvZip } from '../readCsvFiles';
import { EXTREME_NAME, EXTREME_QUESTIONS, EXTREME_RANGE, loadExtremeJournal } from '../report/extremeJournal';
import { recomputeFirstPage } from '../report/recomputeFirstPage';
import { expectAccessible } from './support/accessibility';
import { openApp } from './support/app';
import { chooseFiles, readDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

const PAPER_WIDTHS = { A4: 595, Letter: 612 };

const clickButton = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).click();
const createFile = async page => (await readDownload(page, () => clickButton(page, 'Create and share'))).bytes;

/** Returns the text of each page, for each paper size, and checks that page 1 ends with its footer. */
async function createReports(page): Promise<string[][]> {
  const reports = [];
  for (const [name, width] of Object.entries(PAPER_WIDTHS)) {
    await page.getByRole('radio', { name }).click();
    const bytes = await createFile(page);
    expect(Number(/MediaBox \[0 0 ([\d.]+)/.exec(bytes.toString('latin1'))[1])).toBeCloseTo(width, -0.5);
    const pages = (await readPdfPages(bytes)).map(text => text.replace(/[\u2068\u2069]/g, ''));
    expect(pages[0]).toContain('Created 7 January 2027.');
    reports.push(pages);
  }
  return reports;
}

async function exportAllCsvFiles(page) {
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('combobox', { name: 'Report type' }).selectOption('CSV');
  return readCsvZip(await createFile(page));
}

function expectNumbersFromCsv(pages, files, range): void {
  const { phrases, symptoms } = recomputeFirstPage(files, range, { isPulmonology: true });
  expect(phrases.filter(phrase => !pages[0].includes(phrase))).toEqual([]);
  expect(
    symptoms.filter(
      ({ timelineRow, tableRow }) => !pages.some(text => text.includes(timelineRow) || text.includes(tableRow)),
    ),
  ).toEqual([]);
}

async function createExtremeArchive(): Promise<Buffer> {
  const context = createJournalContext(createTestServices());
  try {
    await loadExtremeJournal(context);
    return fs.readFileSync((await createFullExport(context, {})).path);
  } finally {
    await context.database.close();
    fs.rmSync(context.rootDirectory, { recursive: true });
  }
}

test('the sample journal’s visit report has one page 1, whose numbers follow from the CSV files', async ({ page }) => {
  await openApp(page, { sample: 2000 });
  await clickButton(page, 'Prepare report');
  const reports = await createReports(page);
  const files = await exportAllCsvFiles(page);
  for (const pages of reports) {
    expectNumbersFromCsv(pages, files, { startDate: '2026-07-10', endDate: '2027-01-07' });
    expect(pages[0]).toMatch(
      /Taking now.*In this period.*Over time.*mMRC grade.*FSS mean.*Prednisone, mg a day.*Methotrexate/,
    );
    expect(pages[0]).toContain('3. When is the next breathing test?');
  }
});

test('the report of an extreme journal keeps page 1 to one page and drops no symptom, question, event or dose', async ({
  page,
}) => {
  await openApp(page, { sample: 0 });
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Backup & restore');
  await clickButton(page, 'Restore a backup');
  const archive = { name: 'journal.zip', mimeType: 'application/zip', buffer: await createExtremeArchive() };
  await chooseFiles(page, () => clickButton(page, 'Choose file'), archive);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Done');
  await page.goto('/');
  await clickButton(page, 'Prepare report');
  await page.getByRole('textbox', { name: 'Name on the report' }).fill(EXTREME_NAME);

  const reports = await createReports(page);
  const files = await exportAllCsvFiles(page);
  const doseRowPatterns = files['steroid_doses.csv'].map(({ localDate, drug, doseMg }) => {
    const startDate = new Date(localDate).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
    const dose = `${doseMg} (mg|and \\S+ mg on alternate days)`;
    return new RegExp(`${startDate} \\d+ \\w+ \\d+ \\d+ ${drug} ${dose} ([\\d.and ]+ mg|No conversion factor)`, 'i');
  });
  expect(doseRowPatterns).toHaveLength(300);
  expect(files['symptoms.csv'].filter(symptom => symptom.isCustom === 'true')).toHaveLength(40);
  for (const pages of reports) {
    expectNumbersFromCsv(pages, files, EXTREME_RANGE);
    expect(pages[0]).toContain(EXTREME_QUESTIONS[0]);
    expect(new Set(pages.join().match(/Hospital stay: E\d+/g)).size).toBe(40);
    expect(EXTREME_QUESTIONS.filter((question, index) => !pages.join().includes(`${index + 1}. ${question}`))).toEqual(
      [],
    );
    expect(doseRowPatterns.filter(pattern => !pages.some(text => pattern.test(text)))).toEqual([]);
  }
});

test('the visit and export screens meet WCAG 2.2 AA in light and dark', async ({ page }) => {
  async function expectAccessibleSchemes(): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  }
  await openApp(page, { sample: 100 });
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Visits');
  await expectAccessibleSchemes();
  await clickButton(page, 'Add visit');
  await clickButton(page, 'Save');
  await expectAccessibleSchemes();
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Prepare report');
  await expect(page.getByRole('switch', { name: 'Questions' })).toBeChecked();
  await expectAccessibleSchemes();
});
