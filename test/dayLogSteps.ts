import { loadDayLogForm } from '../src/api/logging/dayLog/loadDayLogForm';
import { saveDayLog } from '../src/api/logging/dayLog/saveDayLog';
import { changeRows } from '../src/utils/logging/dayLog/dayLogDraft';
import { validateDayLog } from '../src/utils/logging/dayLog/dayLogSubmission';

/** Opens the log of `date`, applies `severities` by symptom id (null unchecks a row) and `answers`, and saves it. */
export async function logDay(context, date, severities = {}, answers = {}) {
  const form = await loadDayLogForm(context.database, date);
  let draft = { ...form.initialDraft, ...answers };
  for (const [symptomId, severity] of Object.entries(severities)) {
    const rows = form.rows.filter(row => row.symptom.id === symptomId);
    draft = changeRows(draft, rows, severity === null ? { isChecked: false } : { isChecked: true, severity });
  }
  const result = validateDayLog(form, draft, context.clock);
  if (!result.isValid) throw new Error(`The log of ${date} is invalid: ${JSON.stringify(result.errors)}`);
  return saveDayLog(context, result.value);
}
