import { createDateFormatter } from './dateFormatter';

test('createDateFormatter orders a date by region, and omits the current year', () => {
  const british = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });
  const american = createDateFormatter({ locale: 'en-US', uses24HourClock: true });
  expect(british.formatDate('2027-03-01', '2027-01-07')).toBe('1 March');
  expect(american.formatDate('2026-03-01', '2027-01-07')).toBe('March 1, 2026');
  expect(british.formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('createDateFormatter formats %s as %s on a 12-hour clock', (time, expectedText) => {
  expect(createDateFormatter({ locale: 'en-US', uses24HourClock: false }).formatTime(time)).toBe(expectedText);
});
