import { loadSampleJournal } from '../../../dev/sample/loadSampleJournal';
import type { JournalContext } from '../../../src/api/JournalContext';
import { NAVIGATION_PATHS } from '../../navigationPaths';
import { assertNoFailures, launchApp } from '../AppDriver';
import { testOnPhones } from '../testOnPhones';

const WINDOWS = {
  'at the default text size': {},
  'at 200% text on 320 dp': { width: 320, height: 640, fontScale: 2 },
};

function fillJournal(context: JournalContext): Promise<void> {
  return loadSampleJournal(context, {
    entryCount: 500,
    async createImage(index) {
      const path = `${context.fileStore.cacheDirectory}/${index}.jpg`;
      await context.fileStore.writeText(path, `photo ${index}`);
      return { path, width: 1200, height: 1600 };
    },
  });
}

for (const [windowName, window] of Object.entries(WINDOWS)) {
  for (const [area, steps] of Object.entries(NAVIGATION_PATHS)) {
    testOnPhones(
      `the ${area} path ${windowName} has no error or collapsed view`,
      { window, fillJournal },
      async phone => {
        const app = await launchApp(phone);
        for (const step of steps) {
          await app.performStep(step);
          assertNoFailures(phone, `After ${step.role} ${step.name}`);
        }
      },
    );
  }
}
