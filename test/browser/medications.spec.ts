import { readCsvZip } from '../readCsvFiles';
import { expectAccessible } from './support/accessibility';
import { openApp, reloadApp, setClock } from './support/app';
import { runInDevPanel } from './support/devPanel';
import { readDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

test('Export of June keeps the start date and the June dose of a medication that changed in July', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  const getInput = (label: string) => page.getByLabel(label, { exact: true }).last();
  const shareReport = () => readDownload(page, () => getButton('Create and share').click());
  await openApp(page, { sample: 0, now: '2026-06-29T18:30:00-07:00' });

  await test.step('add a weekly medication that starts on 1 March', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(/^Meds & courses/).click();
    await getButton('Add medication').click();
    await getInput('Name').fill('metho');
    await getButton('Methotrexate').click();
    await getInput('Dose').fill('10 mg');
    await page.getByRole('radio', { name: 'Certain days' }).click();
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await getInput('Time').fill('19:00');
    await getInput('Start date').fill('2026-03-01');
    await expectAccessible(page);
    await getButton('Save').click();
    await getButton('Methotrexate, 10 mg · Mondays at 19:00, Since 1 March').click();
    await getButton('Edit').click();
    await expect(getInput('Start date')).toHaveValue('2026-03-01');
    await getButton('Cancel').click();
  });

  await test.step('its reminder opens Today, where one tap records it', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await getButton('Reminders, Off').click();
    await page.getByRole('switch', { name: 'Medications due' }).click();
    await expect(page.getByText('Reminders are set until')).toBeVisible();
    await expectAccessible(page);
    await runInDevPanel(page, panel =>
      panel.getByRole('button', { name: /^Medication reminder.*29 Jun 2026, 19:00/ }).click(),
    );
    const checkbox = page.getByRole('checkbox', { name: 'Taken, Methotrexate, 19:00' });
    await expect(checkbox).toBeVisible();
    await expectAccessible(page);
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  });

  await test.step('change the dose in July', async () => {
    await setClock(page, '2026-07-06T18:30:00-07:00');
    await reloadApp(page);
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(/^Meds & courses/).click();
    await getButton(/^Methotrexate, 10 mg/).click();
    await getButton('Change dose').click();
    await getInput('Dose').fill('15 mg');
    await getButton('Save').click();
    await expect(getButton(/^10 mg.*1 Mar 2026 to 5 Jul 2026, 1 taken/)).toBeVisible();
    await expectAccessible(page);
    await reloadApp(page);
  });

  await test.step('export June', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(/^Export/).click();
    await page.getByRole('radio', { name: 'Custom' }).click();
    await getInput('From').fill('2026-06-01');
    await getInput('To').fill('2026-06-30');
    await getButton('Apply').click();
    const reportText = (await readPdfPages((await shareReport()).bytes)).join(' ');
    expect(reportText).toMatch(/Methotrexate 10 mg .*1 Mar 2026/);
    expect(reportText).toContain('Taking on 30 Jun 2026 Methotrexate 10 mg');
    expect(reportText.replace('Planned: 15 mg on Mondays from 6 Jul', '')).not.toContain('15 mg');

    await page.getByRole('combobox', { name: 'Report type' }).selectOption({ label: 'CSV' });
    const csvFiles = await readCsvZip((await shareReport()).bytes);
    expect(csvFiles['medications.csv']).toMatchObject([
      { dose: '10 mg', startDate: '2026-03-01', stopDate: '2026-07-05' },
    ]);
    expect(csvFiles['medication_intakes.csv']).toMatchObject([{ localDate: '2026-06-29', status: 'taken' }]);
  });
});

test('a reminder tapped on Export scrolls Today to the doses of its time', async ({ page }) => {
  await openApp(page, { sample: 100, now: '2027-01-07T18:50:00-08:00' });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reminders' }).click();
  await page.getByRole('switch', { name: 'Medications due' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await runInDevPanel(page, async panel => {
    await panel.getByRole('button', { name: /^Medication reminder.*\D7 Jan 2027, 22:00/ }).click();
    await expect(page.getByRole('button', { name: /^22:00, Omeprazole/ })).toBeInViewport({ ratio: 1 });
  });
});
