import moment from 'moment';

import { isLocalDate } from '../date/localDate';
import { isLocalTime } from '../date/recordTime';
import * as v from '../libraries/valibot';

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate));
export const localTimeSchema = v.pipe(v.string(), v.check(isLocalTime));
export const isoWeekdaySchema = v.pipe(integerSchema, v.minValue(1), v.maxValue(7));

/** An existing time in the one ISO 8601 form that `Date.parse` reads alike on every engine. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.regex(/T.*\d(Z|[+-]\d\d:\d\d)$/),
  v.check(text => moment.utc(text, moment.ISO_8601, true).isValid()),
);
