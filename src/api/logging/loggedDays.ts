import type { RecordKind } from '../../utils/record/recordKinds';
import type { SqlExecutor } from '../database/Database';
import { RECORD_TABLES } from '../database/tableRegistry';
import { excludeFutureDated } from '../database/timeColumns';

/** The SQL expression for the severity that a record gives its day, or null if its kind does not make a day logged. */
const DAY_SEVERITIES_BY_KIND: Record<RecordKind, string | null> = {
  'day-log': 'NULL',
  entry: 'severity',
  'symptom-free-day': '0',
  fss: null,
  'fatigue-rating': null,
  dose: null,
  course: null,
  medication: null,
  intake: null,
  visit: null,
  'test-result': null,
  event: null,
};

/** The tables in which a row makes its day a logged day, for Today, Insights, reports and reminders. */
export const LOGGED_DAY_TABLES = RECORD_TABLES.flatMap(({ kind, name }) => {
  const severityExpression = DAY_SEVERITIES_BY_KIND[kind];
  return severityExpression === null ? [] : { name, severityExpression };
});

/** Returns the condition under which an entry overrides the `symptom_free_day` row `alias`. */
export function matchOverriddenMark(executor: SqlExecutor, alias: string): string {
  return `EXISTS (SELECT 1 FROM symptom_entry
    WHERE local_date = ${alias}.local_date AND severity > 0 AND ${excludeFutureDated(executor)})`;
}
