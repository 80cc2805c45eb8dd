import { listDates } from './listDates';
import { addDays } from './localDate';

test.each([
  ['2027-12-31', 800],
  ['2100-02-27', 4],
  ['2027-01-07', 1],
  ['2027-01-07', 0],
  ['2027-01-07', -5],
])('listDates from %s for %d days agrees with addDays', (startDate, dayCount) => {
  expect(listDates({ startDate, endDate: addDays(startDate, dayCount - 1) })).toEqual(
    Array.from({ length: dayCount }, (_, index) => addDays(startDate, index)),
  );
});
