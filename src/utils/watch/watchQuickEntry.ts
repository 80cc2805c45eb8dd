import { MIN_LOCAL_DATE } from '../date/localDate';
import { createRecordTime, isBeyondFutureLimit, parseUtcOffsetMinutes } from '../date/recordTime';
import type { RecordTime } from '../date/types';
import * as v from '../libraries/valibot';
import { MAX_SEVERITY } from '../logging/entry/types';
import { integerSchema, timestampSchema } from '../record/valueSchemas';
import { FATIGUE_RATINGS } from './fatigueRating';

const MAX_UTC_OFFSET_MINUTES = 1080;
const MAX_CLOCK_SKEW_MS = 12 * 60 * 60 * 1000;

/** One tap on the watch. Whatever passes must satisfy the tables' constraints, or it would fail its whole batch. */
export const watchQuickEntrySchema = v.pipe(
  v.object({
    uuid: v.pipe(v.string(), v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i)),
    kind: v.picklist(['symptom', 'fatigue']),
    symptomId: v.nullish(v.string()),
    value: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_SEVERITY)),
    at: timestampSchema,
  }),
  v.check(({ kind, symptomId, value }) => (kind === 'symptom' ? Boolean(symptomId) : FATIGUE_RATINGS.includes(value))),
  v.check(({ at }) => at >= MIN_LOCAL_DATE && Math.abs(parseUtcOffsetMinutes(at)) <= MAX_UTC_OFFSET_MINUTES),
);

export type WatchQuickEntry = v.InferOutput<typeof watchQuickEntrySchema>;

/** UUIDs are case-insensitive, and the journal's ids are lower case. */
export function getWatchRecordId({ uuid }: WatchQuickEntry): string {
  return uuid.toLowerCase();
}

/**
 * Returns the watch's time with the watch's UTC offset, or `receiptTime` if the watch's clock runs fast. Beyond
 * `MAX_CLOCK_SKEW_MS` either date can be the wrong one, so the record is kept as future-dated and Today asks.
 */
export function getWatchRecordTime({ at }: WatchQuickEntry, receiptTime: RecordTime): RecordTime {
  const instant = Date.parse(at);
  return isBeyondFutureLimit(instant, receiptTime.instant) && instant - receiptTime.instant <= MAX_CLOCK_SKEW_MS
    ? receiptTime
    : createRecordTime(instant, parseUtcOffsetMinutes(at));
}

/** Reads one string field from a `message` that may be malformed. */
export function readMessageField(message: unknown, field: 'uuid' | 'at'): string | null {
  const value = (message as Record<string, unknown> | null | undefined)?.[field];
  return typeof value === 'string' ? value : null;
}
