import { createFakeClock } from '../../../../test/platform/fakeClock';
import { getLocalTime } from '../../date/recordTime';
import { createTimeReader } from './createTimeReader';

function readTime(dateCell, timeCell = '', timeZone = 'Europe/London') {
  const { time, sourceDate, sourceTime } = createTimeReader(
    'day-first',
    createFakeClock('2027-01-07T09:30:00Z', timeZone),
  )(dateCell, timeCell).value;
  return { local: `${time.localDate} ${getLocalTime(time)}`, source: `${sourceDate} ${sourceTime}` };
}

test.each([
  ['8:05 PM', '20:05'],
  ['12:10 a.m.', '00:10'],
  ['20.05', '20:05'],
  ['20h05', '20:05'],
  ['0805', '08:05'],
  ['20:05:59', '20:05'],
  ['8pm', '20:00'],
  ['Evening', '21:00'],
])('createTimeReader reads the time %s as %s', (timeCell, expectedTime) => {
  expect(readTime('2026-09-14', timeCell).local).toBe(`2026-09-14 ${expectedTime}`);
});

test.each([
  ['2026-11-10T02:15:00Z', 'America/Chicago', '2026-11-09 20:15'],
  ['2026-11-10 02:15:00+00:00', 'America/Chicago', '2026-11-09 20:15'],
  ['2026-11-10 22:15 UTC', 'Australia/Sydney', '2026-11-11 09:15'],
  ['2026-09-14T23:30:00-07:00', 'Europe/London', '2026-09-14 23:30'],
  ['14. September 2026 um 8:30 Uhr', 'Europe/Berlin', '2026-09-14 08:30'],
])('createTimeReader reads %s in %s as %s', (cell, timeZone, expectedTime) => {
  expect(readTime(cell, '', timeZone).local).toBe(expectedTime);
});

test('createTimeReader gives today’s row without a time the current time before noon, and keeps its source time', () => {
  expect(readTime('2027-01-07')).toEqual({ local: '2027-01-07 09:30', source: '2027-01-07 12:00' });
});
