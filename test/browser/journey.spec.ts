import { readCsvZip } from '../readCsvFiles';
import { completeFirstLaunch, openApp, reloadApp, setClock } from './support/app';
import { readDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

const NOTE = 'Löfgren, "again"\nsecond line 🫁';

const DAYS = [
  { date: '2027-01-04', severity: 8, mmrc: 3, dose: '20', notes: NOTE },
  { date: '2027-01-05', severity: 6, mmrc: 2, notes: '' },
  { date: '2027-01-07', severity: 3, mmrc: 1, dose: '17,5', notes: '' },
];

test('Insights, the PDF and the CSV files show values typed offline, after a reload', async ({ page, baseURL }) => {
  const externalUrls = [];
  await page.route(
    url => url.origin !== baseURL,
    route => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
  const pressButton = name => page.getByRole('button', { name, exact: true }).click();
  const shareReport = async () => (await readDownload(page, () => pressButton('Create and share'))).bytes;
  await openApp(page, { now: '2027-01-04T08:00:00Z' });
  await completeFirstLaunch(page);

  for (const { date, severity, mmrc, dose, notes } of DAYS) {
    await setClock(page, `${date}T09:00:00Z`);
    await pressButton('Log symptom');
    await page.getByRole('radio', { name: 'Cough' }).click();
    for (let step = 0; step < Math.abs(severity - 5); step++)
      await pressButton(severity > 5 ? 'Increase severity' : 'Decrease severity');
    await page.getByRole('checkbox', { name: 'Lungs' }).click();
    await page.getByRole('radio', { name: `Grade ${mmrc}` }).click();
    await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
    await pressButton(dose ? /^(Add steroid dose|Change)$/ : 'Confirm');
    if (dose) {
      await page.getByRole('textbox', { name: 'Dose' }).fill(dose);
      await pressButton('Save dose');
    }
    await pressButton('Save');
    await expect(page.getByText('Entry saved')).toBeVisible();
  }
  await pressButton('FSS check-in');
  for (const [index, rating] of [...'712345674'].entries())
    await page.getByRole('radiogroup').nth(index).getByRole('radio', { name: rating }).click();
  await pressButton('Save');
  await pressButton('Done');
  await reloadApp(page);

  await test.step('read the charts', async () => {
    await page.getByRole('tab', { name: 'Insights' }).click();
    await page.getByRole('button', { name: 'Show values' }).first().click();
    await expect(page.getByRole('row')).toHaveText(
      [
        '7 Jan 2027 3',
        '5 Jan 2027 6',
        '4 Jan 2027 8',
        '7 Jan 2027 4.33',
        '7 Jan 2027 Grade 1',
        '5 Jan 2027 Grade 2',
        '4 Jan 2027 Grade 3',
        '7 Jan 2027 17.5 mg prednisone-equivalent',
        '4 Jan 2027 to 6 Jan 2027 20 mg prednisone-equivalent',
      ],
      { useInnerText: true },
    );
    await pressButton('Close');
  });

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(/^Export/);
  await page.getByRole('radio', { name: '30 days' }).click();

  await test.step('read the PDF', async () => {
    const [firstPage, secondPage] = await readPdfPages(await shareReport());
    expect(firstPage).toContain('3 of 30 days logged');
    expect(firstPage).toContain('Prednisone, mg a day 17.5 first 20 · highest 20, 4 Jan');
    expect(firstPage).toContain('FSS mean 4.33 first 4.33 · highest 4.33, 7 Jan');
    expect(firstPage).toContain('mMRC grade 1 first 3 · highest 3, 4 Jan');
    expect(firstPage).toContain('Cumulative dose: 77.5 mg on 4 of 30 days, 1 of them carried over');
    expect(firstPage).toContain('Cough 3 3 days · median 6 · highest 8');
    expect(firstPage).toContain('Taking now Prednisone 17.5 mg daily, recorded 7 Jan');
    expect(secondPage).toContain('Lungs Cough 3 8 4 Jan 2027 7 Jan 2027');
    expect(secondPage).toContain('4 Jan 2027 6 Jan 2027 3 Prednisone 20 mg');
  });

  await test.step('read the CSV files', async () => {
    await page.getByRole('combobox', { name: 'Report type' }).selectOption({ label: 'CSV' });
    const files = await readCsvZip(await shareReport());
    expect(files['symptom_entries.csv']).toMatchObject(
      DAYS.map(({ date, severity, mmrc, notes }) => ({
        localDate: date,
        symptomName: 'Cough',
        organNames: 'Lungs',
        severity: String(severity),
        mmrc: String(mmrc),
        notes,
      })),
    );
    expect(files['steroid_doses.csv'].map(dose => [dose.doseMg, dose.confirmedFromPrevious])).toEqual([
      ['20', 'false'],
      ['20', 'true'],
      ['17.5', 'false'],
    ]);
    expect(files['fss_check_ins.csv']).toMatchObject([{ total: '39', mean: '4.33' }]);
  });
  expect(externalUrls).toEqual([]);
});
