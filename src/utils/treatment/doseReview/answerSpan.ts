import { isInRange } from '../../date/dateRange';
import { addDays } from '../../date/localDate';
import type { Clock, DateRange, LocalDate } from '../../date/types';
import { createStop } from '../dose/createDose';
import { acknowledgePlan, confirmDoseUntil, orderAfterDayRecord, upsertDoses } from '../dose/doseChanges';
import type { DoseCommandContext, DoseUpdate } from '../dose/doseQuestions';
import { findRegularDose, getLastConfirmedDate } from '../dose/effectiveDoses';
import { isStopped } from '../dose/regimen';
import type { SteroidDose, SteroidRecords } from '../dose/types';
import { listPlanEndDates } from '../taper/plannedDoses';
import { type DoseSpan, listDoseSpans, type SpanAnswer } from './doseSpans';
import { recordPeriod } from './recordPeriod';

/** Asks on which day up to `endDate` the user stopped `dose`, and returns the record of that stop. */
export async function askForStop(
  { doses, steps }: SteroidRecords,
  dose: SteroidDose,
  endDate: LocalDate,
  { clock, questions }: DoseCommandContext,
): Promise<SteroidDose | null> {
  const range = { startDate: addDays(getLastConfirmedDate(dose), 1), endDate };
  const plannedStopDate = listPlanEndDates(steps.filter(step => !isStopped(step)))
    .map(date => addDays(date, 1))
    .find(date => isInRange(date, range));
  const date = await questions.askStopDate({
    ...range,
    drug: dose.drug,
    initialDate: plannedStopDate ?? range.startDate,
  });
  if (date === null) return null;
  const stop = createStop(dose.drug, date, clock);
  return acknowledgePlan({ ...stop, time: orderAfterDayRecord(stop.time, doses, Infinity) }, steps);
}

/** Applies an answer that needs no further input. */
export function confirmSpan(
  records: SteroidRecords,
  span: DoseSpan,
  answer: 'every-day' | 'as-planned',
  clock: Clock,
): SteroidRecords {
  if (answer === 'as-planned') return span.steps.reduce((result, step) => recordPeriod(result, step, clock), records);
  const dose = span.dose ?? createStop(span.drug, span.startDate, clock);
  return upsertDoses(records, [confirmDoseUntil(dose, span.endDate, records.steps)]);
}

/** Asks about each span of `range` that has unconfirmed days, until all are answered or an answer opens a form. */
async function askAboutUnconfirmedDays(
  records: SteroidRecords,
  range: DateRange,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const span = listDoseSpans(records, range).find(
    ({ dose, unconfirmedDayCount }) => unconfirmedDayCount > 0 && !dose?.isContinuationUnknown,
  );
  if (!span) return { records };
  const answer = await context.questions.askAboutSpan(span);
  const update = answer && (await answerSpan(records, span, answer, context));
  return update && !update.followUp ? askAboutUnconfirmedDays(update.records, range, context) : update;
}

/** Applies `answer` to `span`. Days that a stop or the plan leaves unconfirmed get the same question. */
export async function answerSpan(
  records: SteroidRecords,
  span: DoseSpan,
  answer: SpanAnswer,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const { dose, drug, startDate, endDate } = span;
  switch (answer) {
    case 'every-day':
    case 'as-planned':
      return askAboutUnconfirmedDays(confirmSpan(records, span, answer, context.clock), span, context);
    case 'changed':
      return { records, followUp: { kind: 'earlier-doses', range: { startDate, endDate }, drug } };
    case 'stopped': {
      const stop = dose && (await askForStop(records, dose, endDate, context));
      return stop && askAboutUnconfirmedDays(upsertDoses(records, [stop]), span, context);
    }
    case 'not-sure':
      return { records: upsertDoses(records, dose ? [{ ...dose, isContinuationUnknown: true }] : []) };
  }
}

/** Asks about the days between `date` and the regular dose before it, if any of them is unconfirmed. */
export async function askAboutGap(
  records: SteroidRecords,
  date: LocalDate,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const endDate = addDays(date, -1);
  const startDate = findRegularDose(records.doses, endDate)?.time.localDate;
  return startDate ? askAboutUnconfirmedDays(records, { startDate, endDate }, context) : { records };
}
