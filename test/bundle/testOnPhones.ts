import fs from 'node:fs';
import { test } from 'node:test';

import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { getJournalPath } from '../../src/api/files/paths';
import { createJournalContext, type JournalContext } from '../../src/api/JournalContext';
import { createTestServices } from '../platform/createTestServices';
import { assertNoFailures } from './AppDriver';
import { createPhone, disposePhone, type Phone, type PhoneOptions } from './createPhone';
import { PLATFORMS } from './fakes/OperatingSystem';

interface TestOptions extends Partial<PhoneOptions> {
  /** Stores the records that the phone starts with. */
  fillJournal?(context: JournalContext): Promise<unknown>;
}

export function fillSampleJournal(context: JournalContext): Promise<void> {
  return loadSampleJournal(context, {
    entryCount: 500,
    async createImage(index) {
      const path = `${context.fileStore.cacheDirectory}/${index}.jpg`;
      await context.fileStore.writeText(path, `photo ${index}`);
      return { path, width: 1200, height: 1600 };
    },
  });
}

async function installJournal(
  { system, journalDirectory }: Phone,
  fillJournal: Required<TestOptions>['fillJournal'],
): Promise<void> {
  const context = createJournalContext(createTestServices({ now: system.eventLoop.now, timeZone: system.timeZone }));
  await context.database.open();
  await fillJournal(context);
  await context.database.close();
  fs.cpSync(getJournalPath(context.fileStore, ''), journalDirectory, { recursive: true });
  fs.rmSync(context.rootDirectory, { recursive: true });
}

/** Declares a test for `options.platform`, or for both. It also fails for every failure that `runTest` has not taken. */
export function testOnPhones(
  title: string,
  { fillJournal, ...options }: TestOptions,
  runTest: (phone: Phone) => Promise<void>,
): void {
  for (const platform of options.platform ? [options.platform] : PLATFORMS) {
    test(`${platform}: ${title}`, async () => {
      const phone = createPhone({ ...options, platform });
      try {
        if (fillJournal) await installJournal(phone, fillJournal);
        await runTest(phone);
        assertNoFailures(phone, 'During the test');
      } finally {
        disposePhone(phone);
      }
    });
  }
}
