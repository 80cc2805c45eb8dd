import { createDateFormatter } from '../../date/dateFormatter';
import { formatEventDates, getEventName } from './describeEvent';
import { createEventDraft, validateEvent } from './eventForm';

const TODAY = '2027-01-07';
const dateFormatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

const validateDraft = overrides =>
  validateEvent({ ...createEventDraft(null, TODAY), kind: 'flare', ...overrides }, TODAY);

test.each([
  [{}, TODAY, null, 'Ongoing since 7 Jan 2027'],
  [{ kind: 'procedure' }, TODAY, TODAY, '7 Jan 2027'],
  [{ startDate: '2026-03-05' }, '2026-03-05', '2026-03-05', '5 Mar 2026'],
  [{ startDate: '2026-11-29', endDate: '2026-12-06' }, '2026-11-29', '2026-12-06', '29 Nov to 6 Dec 2026'],
  [{ startDate: '2026-11-29', endDate: TODAY }, '2026-11-29', TODAY, '29 Nov 2026 to 7 Jan 2027'],
  [{ datePrecision: 'month', startDate: '2024-02-10' }, '2024-02-01', '2024-02-29', 'Feb 2024'],
  [{ datePrecision: 'month' }, '2027-01-01', TODAY, 'Jan 2027'],
  [{ datePrecision: 'year', startDate: '2018-06-01' }, '2018-01-01', '2018-12-31', '2018'],
  [{ datePrecision: 'year', startDate: '2018-06-01', endDate: '2027-06-01' }, '2018-01-01', TODAY, '2018 to 2027'],
])('validateEvent stores %j from %s to %s, which reads %j', (overrides, startDate, endDate, expectedText) => {
  const { value: event } = validateDraft(overrides);
  expect(event).toMatchObject({ startDate, endDate });
  expect(formatEventDates(event, dateFormatter)).toBe(expectedText);
  expect(validateEvent(createEventDraft(event, TODAY), TODAY).value).toEqual(event);
});

test.each([
  [{ kind: null }, { kind: 'Choose what happened.' }],
  [{ kind: 'other', title: ' ' }, { title: 'Enter a title.' }],
  [{ title: 'a'.repeat(81) }, { title: 'Shorten the title to 80 characters or fewer.' }],
  [{ startDate: '2027-01-08' }, { startDate: 'The start cannot be in the future.' }],
  [{ datePrecision: 'month', startDate: '2027-02-01' }, { startDate: 'The start cannot be in the future.' }],
  [{ isOngoing: false, endDate: '2027-01-06' }, { endDate: 'The end is before the start.' }],
  [{ isOngoing: false, endDate: '2027-01-08' }, { endDate: 'The end cannot be in the future.' }],
])('validateEvent refuses %j with %j', (overrides, expectedErrors) => {
  expect(validateDraft(overrides)).toEqual({ isValid: false, errors: expectedErrors });
});

test.each([
  ['flare', '', 'Flare'],
  ['flare', 'flare', 'Flare'],
  ['hospital-stay', 'two ICD shocks', 'Hospital stay: two ICD shocks'],
  ['other', 'Moved house', 'Moved house'],
])('getEventName for %s titled %j returns %j', (kind, title, expectedName) => {
  expect(getEventName({ kind, title })).toBe(expectedName);
});
