import type { DateFormatter } from '../../date/dateFormatter';
import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { formatCount, joinDetails } from '../../text/format';
import { getLastConfirmedDate } from '../dose/effectiveDoses';
import { formatAmounts } from '../dose/formatDose';
import { getCarriedRegimen } from '../dose/regimen';
import { type DoseSpan, hasActiveDose, type SpanAnswer } from './doseSpans';

const MAX_LISTED_STEPS = 5;

/** Returns the answers that `span` offers. */
export function listSpanChoices(span: DoseSpan): { value: SpanAnswer; label: string }[] {
  const planChoices = span.steps.length > 0 ? [{ value: 'as-planned', label: 'As planned' } as const] : [];
  if (!hasActiveDose(span)) {
    return [...planChoices, { value: 'changed', label: 'It changed' }, { value: 'every-day', label: 'I took none' }];
  }
  return [
    { value: 'every-day', label: span.startDate === span.endDate ? 'Yes' : 'Yes, every day' },
    ...planChoices,
    { value: 'changed', label: 'It changed' },
    { value: 'stopped', label: 'No, I stopped' },
    { value: 'not-sure', label: 'Not sure' },
  ];
}

export function getSpanQuestion(span: DoseSpan, today: LocalDate, { formatDate }: DateFormatter): string {
  const [start, end] = [formatDate(span.startDate, today), formatDate(span.endDate, today)];
  const isOneDay = span.startDate === span.endDate;
  if (!hasActiveDose(span)) {
    return isOneDay ? `Did you take ${span.drug} on ${start}?` : `Did you take ${span.drug} from ${start} to ${end}?`;
  }
  if (isOneDay) {
    const regimen = { ...getCarriedRegimen(span.dose, span.startDate), alternateDoseMg: null };
    return regimen.doseMg > 0
      ? `Did you take ${formatAmounts(regimen)} on ${start}?`
      : `Was ${start} your day off ${span.drug}?`;
  }
  const amounts =
    span.dose.alternateDoseMg === null ? `${formatAmounts(span.dose)} every day` : formatAmounts(span.dose);
  return addDays(span.endDate, 1) >= today
    ? `Did you take ${amounts} since ${formatDate(getLastConfirmedDate(span.dose), today)}?`
    : `Did you take ${amounts} from ${start} to ${end}?`;
}

/** Returns `30 days carried over · 238 days unconfirmed` for all of `spans`. */
export function describeSpanDays(spans: readonly DoseSpan[]): string {
  const describeCount = (field: `${'carried' | 'unconfirmed' | 'planned'}DayCount`, label: string): string | false => {
    const dayCount = spans.reduce((count, span) => count + span[field], 0);
    return dayCount > 0 && `${formatCount(dayCount, 'day')} ${label}`;
  };
  return joinDetails([
    describeCount('carriedDayCount', 'carried over'),
    describeCount('unconfirmedDayCount', 'unconfirmed'),
    describeCount('plannedDayCount', 'planned but not recorded'),
  ]);
}

/** Returns what "As planned" would record, or null if `span` has no plan. */
export function describeSpanPlan({ steps }: DoseSpan): string | null {
  const amounts = steps.map(formatAmounts);
  if (amounts.length === 0) return null;
  return amounts.length > MAX_LISTED_STEPS
    ? `Planned: ${formatCount(amounts.length, 'step')}, from ${amounts[0]} to ${amounts.at(-1)}.`
    : `Planned: ${amounts.join(', then ')}.`;
}
