import * as z from 'zod/mini';

import { isLocalTime } from '../../../utils/date/recordTime';
import { parseJson } from '../../../utils/text/parseJson';
import type { MedicationSchedule } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';

const time = z.string().check(z.refine(isLocalTime));
const times = z.array(time);

/** Keyed by kind, so that a new kind of schedule does not compile until it is listed here. */
const SCHEMAS_BY_KIND: { [Schedule in MedicationSchedule as Schedule['kind']]: z.ZodMiniType<Schedule> } = {
  daily: z.object({ kind: z.literal('daily'), times }),
  weekdays: z.object({ kind: z.literal('weekdays'), times, isoWeekdays: z.array(z.int().check(z.gte(1), z.lte(7))) }),
  'every-n-weeks': z.object({ kind: z.literal('every-n-weeks'), time, weekCount: z.int().check(z.gte(1), z.lte(999)) }),
  'as-needed': z.object({ kind: z.literal('as-needed') }),
};

const scheduleSchema = z.union(Object.values(SCHEMAS_BY_KIND));

/** The column's CHECK accepts any JSON, and a schedule of another shape would stop Today from rendering. */
export async function validateSchedules(snapshot: SqlExecutor): Promise<void> {
  const rows = await snapshot.queryRows<{ schedule: string }>(
    'SELECT DISTINCT schedule FROM medication_period WHERE schedule IS NOT NULL',
  );
  if (rows.some(row => parseJson(row.schedule, scheduleSchema) === null)) {
    throw new Error('Column medication_period.schedule has a value that is not a MedicationSchedule');
  }
}
