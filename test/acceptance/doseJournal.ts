import { OLDEST_FIRST } from '../../src/api/database/timeColumns';
import { saveTaperPlan } from '../../src/api/treatment/course/saveCourse';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import { storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';

/** Renders the app on a journal of `doses` and, optionally, the course and steps of `plan`. */
export async function renderAppWithDoses(doses, { plan = null, ...contextOptions } = {}) {
  const context = createTestContext(contextOptions);
  await storeRecords(context, doseRepository, doses);
  if (plan) await context.database.runTransaction(transaction => saveTaperPlan(transaction, plan, 1));
  return renderApp({ context });
}

export function listStoredDoses({ database }) {
  return doseRepository.selectRecords(database, `ORDER BY ${OLDEST_FIRST}`);
}
