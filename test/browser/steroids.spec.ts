import type { Locator, Page } from '@playwright/test';

import { readCsvZip } from '../readCsvFiles';
import { expectAccessible } from './support/accessibility';
import { openApp, reloadApp, setClock } from './support/app';
import { readDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

const TOTAL_TEXT = '2135 mg on 161 of 182 days (prednisone-equivalent, tablets only).';

const getButton = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name });

async function fillPhase(page: Page, number: number, fields: Record<string, string>): Promise<void> {
  const phase = page.getByRole('group', { name: `Phase ${number}` });
  for (const [name, text] of Object.entries(fields)) await phase.getByRole('textbox', { name, exact: true }).fill(text);
}

async function openTodayAt(page: Page, now: string): Promise<void> {
  await setClock(page, now);
  await reloadApp(page);
}

test('Today’s Confirm stores the last dose in 1 tap, with Undo', async ({ page }) => {
  await openApp(page, { sample: 0 });
  await getButton(page, 'Confirm steroid dose').click();
  await page.getByRole('textbox', { name: 'Dose' }).fill('10');
  await expectAccessible(page);
  await getButton(page, 'Save dose').click();
  await expect(getButton(page, 'Prednisone, 10 mg, Recorded')).toBeVisible();

  await openTodayAt(page, '2027-01-08T08:00:00Z');
  await getButton(page, 'Confirm steroid dose').click();
  await expect(getButton(page, 'Prednisone, 10 mg, Confirmed 08:')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Prednisone, 10 mg, Recorded 7 January')).toBeVisible();
});

test('Today, Insights, the PDF and the CSV agree on a six-month taper that is reviewed as planned', async ({
  page,
}) => {
  await openApp(page, { sample: 0, now: '2027-01-07T09:00:00Z' });

  await test.step('enter three phases, one of them on alternate days', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(page, 'Meds & courses').click();
    await getButton(page, 'Add course').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Lung taper');
    await getButton(page, 'Save').click();
    await getButton(page, 'Add taper plan').click();

    await fillPhase(page, 1, { From: '40', 'Down by': '10', Every: '14', To: '10' });
    await getButton(page, 'Add phase').click();
    await getButton(page, 'Add phase').click();
    await page.getByRole('radio', { name: 'One step' }).nth(1).click();
    await page.getByRole('switch', { name: 'Alternate days' }).nth(1).click();
    await fillPhase(page, 2, { 'Daily dose': '10', For: '42', 'On the days between': '5' });
    await fillPhase(page, 3, { From: '5', 'Down by': '2,5', Every: '28', To: '0' });
    await expectAccessible(page);

    await getButton(page, 'Preview plan').click();
    await expect(page.getByText('4 Mar 2027 to 14 Apr 2027 · 42 days')).toBeVisible();
    await expect(page.getByText('10 Jun 2027 to 7 Jul 2027 · 28 days')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Save plan').click();
    await expect(getButton(page, 'Hold this step')).toBeVisible();
  });

  await test.step('record the first two steps and hold the second for a week', async () => {
    await reloadApp(page);
    await getButton(page, 'Record planned dose: Prednisone 40 mg').click();
    await expect(getButton(page, 'Prednisone, 40 mg')).toBeVisible();

    await openTodayAt(page, '2027-01-21T09:00:00Z');
    await expect(getButton(page, 'Record carried-over dose: Prednisone 40 mg')).toBeVisible();
    await getButton(page, 'Record planned dose: Prednisone 30 mg').click();
    await getButton(page, /^Next change: Thursday,? 4 February, Prednisone 20 mg/).click();
    await getButton(page, 'Hold this step').click();
    await page.getByRole('textbox', { name: 'Extra days' }).fill('7');
    await getButton(page, 'Save').click();
    await expect(page.getByText('21 Jan 2027 to 10 Feb 2027 · 21 days')).toBeVisible();
    await expectAccessible(page);

    await openTodayAt(page, '2027-02-04T09:00:00Z');
    await expect(page.getByRole('checkbox', { name: 'Taken, Prednisone, 08:00, 30 mg' })).toBeVisible();
    await expect(getButton(page, /^Next change: Thursday,? 11 February, Prednisone 20 mg/)).toBeVisible();
  });

  await test.step('alternate across the night on which the clocks go forward', async () => {
    await openTodayAt(page, '2027-03-28T00:30:00Z');
    await expect(getButton(page, 'Record planned dose: Prednisone 5 mg (10 mg the next day)')).toBeVisible();
    await page.clock.fastForward('23:00:00');
    await getButton(page, 'Record planned dose: Prednisone 10 mg (5 mg the next day)').click();
    await expectAccessible(page);
    await getButton(page, 'Not sure').click();
    await expect(getButton(page, 'Prednisone, 10 mg today, 5 mg tomorrow')).toBeVisible();
  });

  await test.step('the plan counts for nothing until its days are recorded', async () => {
    await page.getByRole('tab', { name: 'Insights' }).click();
    await page.getByRole('radio', { name: 'All' }).click();
    // 14 days of 40 mg, one of 30 mg, and 10 mg today.
    await expect(
      page.getByText('600 mg on 16 of 82 days, 13 of them carried over, with 66 unconfirmed days'),
    ).toBeVisible();
    await getButton(page, 'Review days with no record').click();
    await getButton(page, /^22 Jan 2027 to 28 Mar 2027/).click();
    await expectAccessible(page);
    await getButton(page, /^As planned/).click();
    await expect(page.getByText('Answer saved')).toBeVisible();

    await openTodayAt(page, '2027-07-07T09:00:00+01:00');
    await page.getByRole('tab', { name: 'Insights' }).click();
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText(/mg on \d+ of 182 days/)).toBeVisible();
    await getButton(page, 'Review days with no record').click();
    await getButton(page, 'All as planned').click();
    await getButton(page, 'Confirm 2 periods').click();
    await getButton(page, 'Done').click();
    // 14 × 40 + 21 × 30 + 14 × 20 + 14 × 10 + 21 × (10 + 5) + 28 × 5 + 28 × 2.5
    await expect(page.getByText(TOTAL_TEXT)).toBeVisible();
  });

  await test.step('read the PDF and the CSV files', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(page, /^Export/).click();
    await page.getByRole('radio', { name: 'All' }).click();
    const createExport = (): Promise<void> => getButton(page, 'Create and share').click();
    const pdfPages = await readPdfPages((await readDownload(page, createExport)).bytes);
    expect(pdfPages.join(' ')).toContain(TOTAL_TEXT);
    expect(pdfPages.join(' ')).toContain(
      [
        '7 Jan 2027 20 Jan 2027 14 Prednisone 40 mg –',
        '21 Jan 2027 10 Feb 2027 21 Prednisone 30 mg –',
        '11 Feb 2027 24 Feb 2027 14 Prednisone 20 mg –',
        '25 Feb 2027 10 Mar 2027 14 Prednisone 10 mg –',
        '11 Mar 2027 21 Apr 2027 42 Prednisone 10 and 5 mg on alternate days –',
        '22 Apr 2027 19 May 2027 28 Prednisone 5 mg –',
        '20 May 2027 16 Jun 2027 28 Prednisone 2.5 mg –',
        '17 Jun 2027 7 Jul 2027 21 Prednisone 0 mg Stopped',
      ].join(' '),
    );

    await page.getByRole('combobox', { name: 'Report type' }).selectOption('CSV');
    const csvFiles = await readCsvZip((await readDownload(page, createExport)).bytes);
    const doseRows = csvFiles['steroid_doses.csv'];
    expect(
      doseRows.map(row => `${row.localDate} ${row.confirmedUntilDate} ${row.doseMg}/${row.alternateDoseMg}`),
    ).toEqual([
      '2027-01-07 2027-01-20 40/',
      '2027-01-21 2027-02-10 30/',
      '2027-02-11 2027-02-24 20/',
      '2027-02-25 2027-03-10 10/',
      '2027-03-11 2027-03-28 10/5',
      '2027-03-29 2027-04-21 10/5',
      '2027-04-22 2027-05-19 5/',
      '2027-05-20 2027-06-16 2.5/',
      '2027-06-17 2027-07-07 0/',
    ]);
    expect(csvFiles['taper_steps.csv'].map(row => `${row.endDate} ${row.doseMg}/${row.alternateDoseMg}`)).toEqual([
      '2027-01-20 40/',
      '2027-02-10 30/',
      '2027-02-24 20/',
      '2027-03-10 10/',
      '2027-04-21 10/5',
      '2027-05-19 5/',
      '2027-06-16 2.5/',
      '2027-07-14 0/',
    ]);
  });
});
