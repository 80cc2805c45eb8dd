import { buildTime } from '../../../test/builders';
import { createFakeClock } from '../../../test/platform/fakeClock';
import { moveRecordTime } from './recordTime';

test.each([
  ['2027-01-07T17:01+09:00', '2027-01-06', '16:00', '2027-01-06T16:00+09:00'],
  ['2027-01-07T12:00+00:00', '2026-07-01', '12:00', '2026-07-01T12:00+01:00'],
  ['2026-10-25T01:30+00:00', '2026-10-25', '01:45', '2026-10-25T01:45+00:00'],
])('moveRecordTime in London moves %s to %s %s as %s', (original, date, time, expected) => {
  const clock = createFakeClock('2027-01-07T14:32:00Z', 'Europe/London');
  expect(moveRecordTime(buildTime(original), date, time, clock)).toEqual(buildTime(expected));
});
