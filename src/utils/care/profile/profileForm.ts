import moment from 'moment';

import type { LocalDate } from '../../date/types';
import { type FieldErrors, toValidationResult, type ValidationResult } from '../../form/validation';
import { getNameKey, normalizeName } from '../../text/names';
import { parseInteger } from '../../text/parseDecimal';
import { type Profile, PROFILE_LIST_FIELDS, type ProfileField, type ProfileListField } from './types';

export const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 160;
const MAX_ITEM_COUNT = 40;

/** A birth can precede MIN_LOCAL_DATE, which bounds the journal's records. */
const MIN_YEAR = 1900;

/** Typed in three parts, because a calendar takes many taps to go back decades. */
export type BirthDateParts = Record<'day' | 'month' | 'year', string>;

/** A list is text with one item per line. */
export type ProfileDraft = Omit<Profile, 'birthDate' | ProfileListField> &
  Record<ProfileListField, string> & { birthDate: BirthDateParts };

function mapListFields<Value>(getValue: (field: ProfileListField) => Value): Record<ProfileListField, Value> {
  return Object.fromEntries(PROFILE_LIST_FIELDS.map(field => [field, getValue(field)])) as Record<
    ProfileListField,
    Value
  >;
}

export function toProfileDraft(profile: Profile): ProfileDraft {
  const [year = '', month = '', day = ''] = profile.birthDate.split('-');
  return { ...profile, ...mapListFields(field => profile[field].join('\n')), birthDate: { day, month, year } };
}

/** Returns the distinct non-blank lines of `text`. */
function splitItems(text: string): string[] {
  const items = text
    .split(/[\r\n]+/)
    .map(normalizeName)
    .filter(Boolean);
  return [...new Map(items.map(item => [getNameKey(item), item])).values()];
}

function validateLength(text: string, maxLength: number): string | undefined {
  return normalizeName(text).length > maxLength ? `Shorten this to ${maxLength} characters or fewer.` : undefined;
}

function validateItems(items: readonly string[]): string | undefined {
  if (items.length > MAX_ITEM_COUNT) return `Use up to ${MAX_ITEM_COUNT} lines.`;
  return items.some(item => item.length > MAX_TEXT_LENGTH)
    ? `Shorten each line to ${MAX_TEXT_LENGTH} characters or fewer.`
    : undefined;
}

/** `value` is empty for blank input. */
type ParseResult = { value: string; error?: string };

function parseYear(text: string, today: LocalDate): ParseResult {
  if (text.trim() === '') return { value: '' };
  const year = parseInteger(text);
  if (year === null || year < MIN_YEAR)
    return { value: '', error: `Enter the year with four digits, from ${MIN_YEAR}.` };
  return { value: String(year), error: year > parseInt(today, 10) ? 'The year cannot be in the future.' : undefined };
}

function parseBirthDate({ day, month, year }: BirthDateParts, today: LocalDate): ParseResult {
  const blankCount = [day, month, year].filter(part => part.trim() === '').length;
  if (blankCount > 0)
    return { value: '', error: blankCount < 3 ? 'Enter the day, the month and the year.' : undefined };
  const parsedYear = parseYear(year, today);
  if (parsedYear.error) return parsedYear;
  const date = moment.utc(
    `${parsedYear.value}-${parseInteger(month) ?? month.trim()}-${parseInteger(day)}`,
    ['YYYY-M-D', 'YYYY-MMM-D', 'YYYY-MMMM-D'],
    true,
  );
  if (!date.isValid()) return { value: '', error: 'There is no such date. Check the day and the month.' };
  const value = date.format('YYYY-MM-DD');
  return { value, error: value > today ? 'The birth date cannot be in the future.' : undefined };
}

export function validateProfile(draft: ProfileDraft, today: LocalDate): ValidationResult<Profile, ProfileField> {
  const birthDate = parseBirthDate(draft.birthDate, today);
  const diagnosisYear = parseYear(draft.diagnosisYear, today);
  const isDiagnosisBeforeBirth =
    diagnosisYear.value !== '' && !birthDate.error && diagnosisYear.value < birthDate.value.slice(0, 4);
  const lists = mapListFields(field => splitItems(draft[field]));
  const errors: FieldErrors<ProfileField> = {
    name: validateLength(draft.name, MAX_NAME_LENGTH),
    birthDate: birthDate.error,
    diagnosis: validateLength(draft.diagnosis, MAX_TEXT_LENGTH),
    diagnosisYear: isDiagnosisBeforeBirth ? 'This year is before your birth date.' : diagnosisYear.error,
    diagnosisBasis: validateLength(draft.diagnosisBasis, MAX_TEXT_LENGTH),
    ...mapListFields(field => validateItems(lists[field])),
  };
  return toValidationResult(errors, () => ({
    name: normalizeName(draft.name),
    birthDate: birthDate.value,
    diagnosis: normalizeName(draft.diagnosis),
    diagnosisYear: diagnosisYear.value,
    diagnosisBasis: normalizeName(draft.diagnosisBasis),
    organIds: draft.organIds,
    ...lists,
  }));
}
