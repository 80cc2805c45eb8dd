import moment from 'moment';

import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import { normalizeName } from '../../text/names';
import type { EventKind, HealthEvent } from './types';

const MAX_TITLE_LENGTH = 80;

/** A new event of these kinds starts as ongoing if it began within ONGOING_DEFAULT_DAYS. */
const MULTI_DAY_KINDS: readonly (EventKind | null)[] = ['flare', 'hospital-stay', 'infection'];
const ONGOING_DEFAULT_DAYS = 14;

export interface EventDraft extends Omit<HealthEvent, 'kind' | 'endDate'> {
  kind: EventKind | null;
  /** Null until the user sets it. */
  isOngoing: boolean | null;
  /** Null while it follows `startDate`. */
  endDate: LocalDate | null;
}

/** Returns `today`, or the stored date that is later than it after westward travel. */
export function getMaxEventDate(event: HealthEvent | null | undefined, today: LocalDate): LocalDate {
  const storedDate = event?.endDate ?? event?.startDate;
  return storedDate && storedDate > today ? storedDate : today;
}

export function createEventDraft(event: HealthEvent | null | undefined, today: LocalDate): EventDraft {
  if (!event) {
    const dates = { datePrecision: 'day', startDate: today, isOngoing: null, endDate: null } as const;
    return { id: createId(), kind: null, title: '', ...dates, note: '' };
  }
  if (event.endDate === null) return { ...event, isOngoing: true, endDate: today };
  return { ...event, isOngoing: false, endDate: event.endDate === event.startDate ? null : event.endDate };
}

export function isDraftOngoing({ isOngoing, kind, datePrecision, startDate }: EventDraft, today: LocalDate): boolean {
  const isRecent = datePrecision === 'day' && getDayDifference(startDate, today) <= ONGOING_DEFAULT_DAYS;
  return isOngoing ?? (isRecent && MULTI_DAY_KINDS.includes(kind));
}

/** A date after `maxDate` is refused as being in the future. */
export function validateEvent(
  draft: EventDraft,
  maxDate: LocalDate,
): ValidationResult<HealthEvent, 'kind' | 'title' | 'startDate' | 'endDate'> {
  const { id, kind, datePrecision } = draft;
  const getBoundary = (date: LocalDate, side: 'startOf' | 'endOf'): LocalDate =>
    moment.utc(date)[side](datePrecision).format('YYYY-MM-DD');
  const title = normalizeName(draft.title);
  const startDate = getBoundary(draft.startDate, 'startOf');
  const chosenEndDate = isDraftOngoing(draft, maxDate) ? null : (draft.endDate ?? startDate);
  const lastDate = chosenEndDate && getBoundary(chosenEndDate, 'endOf');

  function validateTitle(): string | undefined {
    if (kind === 'other' && title === '') return 'Enter a title.';
    return title.length > MAX_TITLE_LENGTH
      ? `Shorten the title to ${MAX_TITLE_LENGTH} characters or fewer.`
      : undefined;
  }

  function validateEndDate(): string | undefined {
    if (!chosenEndDate || !lastDate || startDate > maxDate) return undefined;
    if (lastDate < startDate) return 'The end is before the start.';
    return getBoundary(chosenEndDate, 'startOf') > maxDate ? 'The end cannot be in the future.' : undefined;
  }

  const errors = {
    kind: kind ? undefined : 'Choose what happened.',
    title: validateTitle(),
    startDate: startDate > maxDate ? 'The start cannot be in the future.' : undefined,
    endDate: validateEndDate(),
  };
  if (!kind || Object.values(errors).some(Boolean)) return { isValid: false, errors };
  const endDate = lastDate && lastDate > maxDate ? maxDate : lastDate;
  return { isValid: true, value: { id, kind, title, datePrecision, startDate, endDate, note: draft.note.trim() } };
}
