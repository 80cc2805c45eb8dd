import { NAVIGATION_PATHS } from '../../navigationPaths';
import { assertNoFailures, launchApp } from '../AppDriver';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';

const WINDOWS = {
  'at the default text size': {},
  'at 200% text on 320 dp': { width: 320, height: 640, fontScale: 2 },
};

for (const [windowName, window] of Object.entries(WINDOWS)) {
  for (const [area, steps] of Object.entries(NAVIGATION_PATHS)) {
    testOnPhones(
      `the ${area} path ${windowName} has no error or collapsed view`,
      { window, fillJournal: fillSampleJournal },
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
