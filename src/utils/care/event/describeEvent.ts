import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate } from '../../date/types';
import { getNameKey } from '../../text/names';
import type { DatePrecision, EventKind, HealthEvent } from './types';

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  flare: 'Flare',
  'hospital-stay': 'Hospital stay',
  'emergency-visit': 'Emergency visit',
  infection: 'Infection',
  procedure: 'Procedure or scan',
  other: 'Other',
};

/** Returns `Flare: left eye`, `Flare` without a title, or the title alone for the kind `other`. */
export function getEventName({ kind, title }: Pick<HealthEvent, 'kind' | 'title'>): string {
  const label = EVENT_KIND_LABELS[kind];
  if (title === '' || getNameKey(title) === getNameKey(label)) return label;
  if (kind === 'other') return title;
  return kind === 'procedure' ? `Procedure: ${title}` : `${label}: ${title}`;
}

/** Returns `7 Jan 2027`, `Jan 2027` or `2027`, by `precision`. */
export function formatEventDate(date: LocalDate, precision: DatePrecision, dateFormatter: DateFormatter): string {
  if (precision === 'year') return date.slice(0, 4);
  return precision === 'month' ? dateFormatter.formatMonth(date) : dateFormatter.formatMediumDate(date);
}

/** Returns `29 Nov to 6 Dec 2026`, `Mar 2022`, `2018 to 2019` or `Ongoing since 3 Jan 2027`. */
export function formatEventDates(
  { startDate, endDate, datePrecision }: HealthEvent,
  dateFormatter: DateFormatter,
): string {
  const startText = formatEventDate(startDate, datePrecision, dateFormatter);
  if (endDate === null) return `Ongoing since ${startText}`;
  const endText = formatEventDate(endDate, datePrecision, dateFormatter);
  if (startText === endText) return startText;
  const isYearShared = datePrecision === 'day' && startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isYearShared ? dateFormatter.formatShortDate(startDate) : startText} to ${endText}`;
}
