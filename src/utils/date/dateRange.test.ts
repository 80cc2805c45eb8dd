import { countDays, resolveRangePreset, validateDateRange } from './dateRange';

test.each([
  ['30-days', '2026-12-09', 30],
  ['90-days', '2026-10-10', 90],
  ['1-year', '2026-01-08', 365],
  ['all', '2027-01-07', 1],
])('resolveRangePreset for %s starts on %s and spans %i days', (preset, startDate, dayCount) => {
  const range = resolveRangePreset(preset, '2027-01-07', null);
  expect(range).toEqual({ startDate, endDate: '2027-01-07' });
  expect(countDays(range)).toBe(dayCount);
});

test('resolveRangePreset extends the range to a record dated after today', () => {
  const journalRange = { startDate: '2020-02-29', endDate: '2027-01-08' };
  expect(resolveRangePreset('30-days', '2027-01-07', journalRange)).toEqual({
    startDate: '2026-12-09',
    endDate: '2027-01-08',
  });
  expect(resolveRangePreset('all', '2027-01-07', journalRange)).toEqual(journalRange);
});

test('validateDateRange returns a message for a reversed range, and none for a single day', () => {
  expect(validateDateRange({ startDate: '2027-01-02', endDate: '2027-01-01' })).toBe(
    'The “To” date is before the “From” date.',
  );
  expect(validateDateRange({ startDate: '2027-01-01', endDate: '2027-01-01' })).toBeUndefined();
});
