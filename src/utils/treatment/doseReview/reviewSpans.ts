import type { Clock, DateRange } from '../../date/types';
import { diffDoses, upsertDoses } from '../dose/doseChanges';
import type { DoseCommandContext, DoseUpdate } from '../dose/doseQuestions';
import type { SteroidRecords } from '../dose/types';
import { answerSpan, confirmSpan } from './answerSpan';
import { type DoseSpan, hasActiveDose, listDoseSpans, type SpanAnswer } from './doseSpans';

export type BulkAnswer = Extract<SpanAnswer, 'every-day' | 'as-planned'>;

/** Returns the `spans` that one answer for all applies to. It never overrules an earlier "Not sure". */
export function listBulkSpans(spans: readonly DoseSpan[], answer: BulkAnswer): DoseSpan[] {
  return spans.filter(
    span =>
      !span.dose?.isContinuationUnknown && (answer === 'as-planned' ? span.steps.length > 0 : hasActiveDose(span)),
  );
}

/** Gives `answer` for each of `spans`, which are oldest first, that it applies to. */
export function confirmAllSpans(
  records: SteroidRecords,
  spans: readonly DoseSpan[],
  answer: BulkAnswer,
  clock: Clock,
): SteroidRecords {
  const { doses } = records;
  let endIndex = 0;
  // Each span sees only the doses since the previous span, which keeps years of history linear.
  const savedDoses = listBulkSpans(spans, answer).flatMap(span => {
    const startIndex = endIndex;
    while (endIndex < doses.length && (doses[endIndex]?.time.localDate ?? '') <= span.endDate) endIndex++;
    const spanRecords = { ...records, doses: doses.slice(startIndex, endIndex) };
    return diffDoses(spanRecords, confirmSpan(spanRecords, span, answer, clock)).savedDoses;
  });
  return upsertDoses(records, savedDoses);
}

/** Gives `answer` for the span of `range`. Resolves to null if an earlier tap has already changed that span. */
export async function reviewSpan(
  records: SteroidRecords,
  range: DateRange,
  answer: SpanAnswer,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const span = listDoseSpans(records, range).find(
    ({ startDate, endDate }) => startDate === range.startDate && endDate === range.endDate,
  );
  return span ? answerSpan(records, span, answer, context) : null;
}
