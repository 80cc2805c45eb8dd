import fs from 'node:fs';

import { eventRepository } from '../../src/api/care/event/eventRepository';
import { createSummaryFile } from '../../src/api/care/summary/createSummaryFile';
import { createJournalContext } from '../../src/api/JournalContext';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { PROFILE_LIST_FIELDS } from '../../src/utils/care/profile/types';
import { addDays } from '../../src/utils/date/localDate';
import { ORGAN_IDS } from '../../src/utils/logging/entry/organs';
import { buildDose, storeRecords } from '../builders';
import { buildEvent, storeProfile } from '../careBuilders';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { createTestServices } from '../platform/createTestServices';
import { openApp } from './support/app';
import { readDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

const ITEM_COUNT = 40;

/** Returns the PDF request for a journal with ITEM_COUNT items of every kind, each padded with `filler`. */
async function createFullSummary(locale: string, filler: string) {
  const context = createJournalContext(createTestServices());
  const listNames = (prefix, length) =>
    Array.from({ length: ITEM_COUNT }, (_, index) => `${prefix}${index} `.padEnd(length, filler).trim());
  try {
    context.device.setPreferences({ locale });
    const [name, diagnosis] = [80, 160].map(length => 'A'.padEnd(length, filler));
    const lists = Object.fromEntries(PROFILE_LIST_FIELDS.map(field => [field, listNames(field, 160)]));
    await storeProfile(context, { name, diagnosis, diagnosisBasis: diagnosis, organIds: ORGAN_IDS, ...lists });
    await storeRecords(context, doseRepository, [buildDose('2026-01-01', 5), buildDose('2026-02-01', 0)]);
    await storeMedications(context, [
      ...listNames('current', 60).map(drugName => buildMedication('2026-01-01', { name: drugName })),
      ...listNames('former', 60).map(drugName =>
        buildMedication('2025-09-20', { name: drugName, endDate: '2026-09-28', endReason: name }),
      ),
    ]);
    const events = listNames('event', 80).map((title, index) => buildEvent(addDays('2026-01-01', index), { title }));
    await storeRecords(context, eventRepository, events);
    await createSummaryFile(context, {});
    return context.pdfRenderer.requests[0];
  } finally {
    await context.database.close();
    fs.rmSync(context.rootDirectory, { recursive: true });
  }
}

for (const filler of ['', 'some everyday words ', 'W', '漢']) {
  test(`the medical summary of a full journal padded with "${filler}" is one page that counts what it omits`, async ({
    page,
  }) => {
    for (const locale of ['en-GB', 'en-US']) {
      const { html, pageWidth, pageHeight } = await createFullSummary(locale, filler);
      await page.setContent(html);
      const pages = await readPdfPages(
        await page.pdf({ width: `${pageWidth / 72}in`, height: `${pageHeight / 72}in` }),
      );
      expect(pages).toHaveLength(1);
      const [text] = pages;
      expect(text).toContain('prednisone 5 mg daily');
      const nounsByPrefix = {
        allergies: 'more allerg',
        current: 'more medication',
        former: 'earlier medication',
        event: 'earlier event',
      };
      for (const [prefix, noun] of Object.entries(nounsByPrefix)) {
        const shownCount = text.split(new RegExp(`${prefix}\\d`)).length - 1;
        const omittedCount = Number(new RegExp(`Left out for space: (\\d+) ${noun}`).exec(text)?.[1] ?? 0);
        expect({ prefix, count: shownCount + omittedCount }).toEqual({ prefix, count: ITEM_COUNT });
      }
    }
  });
}

test('the sample journal’s medical summary is one page and omits nothing', async ({ page }) => {
  await openApp(page, { sample: 1000 });
  await page.getByRole('button', { name: 'Medical summary' }).click();
  const { bytes } = await readDownload(page, () => page.getByRole('button', { name: 'Share PDF' }).click());
  const pages = await readPdfPages(bytes);
  expect(pages).toEqual([expect.stringMatching(/Takes a steroid: prednisone.*penicillin.*Hospital stay.*Care team/)]);
  expect(pages[0]).not.toContain('Left out');
});

test('Preview fits the report to the screen in a sandboxed frame', async ({ page }) => {
  await openApp(page, { sample: 300 });
  await page.getByRole('button', { name: /^Prepare report/ }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  const frame = page.getByTitle('Report preview');
  await expect(frame).toHaveAttribute('sandbox', '');
  await expect(frame.contentFrame().getByText('When is the next breathing test?')).toBeVisible();
  expect((await frame.boundingBox()).width).toBeCloseTo(390, 0);
});
