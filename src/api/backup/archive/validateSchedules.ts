import * as v from '../../../utils/libraries/valibot';
import { integerSchema, isoWeekdaySchema, localTimeSchema } from '../../../utils/record/valueSchemas';
import { parseJson } from '../../../utils/text/parseJson';
import type { MedicationSchedule } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';

const time = localTimeSchema;
const times = v.array(time);

/** Keyed by kind, so that a new kind of schedule does not compile until it is listed here. */
const SCHEMAS_BY_KIND: { [Schedule in MedicationSchedule as Schedule['kind']]: v.GenericSchema<unknown, Schedule> } = {
  daily: v.object({ kind: v.literal('daily'), times }),
  weekdays: v.object({ kind: v.literal('weekdays'), times, isoWeekdays: v.array(isoWeekdaySchema) }),
  'every-n-weeks': v.object({
    kind: v.literal('every-n-weeks'),
    time,
    weekCount: v.pipe(integerSchema, v.minValue(1), v.maxValue(999)),
  }),
  'as-needed': v.object({ kind: v.literal('as-needed') }),
};

const scheduleSchema = v.union(Object.values(SCHEMAS_BY_KIND));

/** The column's CHECK accepts any JSON, and a schedule of another shape would stop Today from rendering. */
export async function validateSchedules(snapshot: SqlExecutor): Promise<void> {
  const rows = await snapshot.queryRows<{ schedule: string }>(
    'SELECT DISTINCT schedule FROM medication_period WHERE schedule IS NOT NULL',
  );
  const invalidRow = rows.find(row => parseJson(row.schedule, scheduleSchema) === null);
  if (invalidRow) {
    throw new Error(`medication_period.schedule must be a MedicationSchedule, received ${invalidRow.schedule}`);
  }
}
