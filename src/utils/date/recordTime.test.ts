import { createFakeClock } from '../../../test/platform/fakeClock';
import { getLocalTime, getToday, isBeyondFutureLimit, resolveRecordTime } from './recordTime';

test.each([
  ['America/New_York', '2026-07-01', '23:50', '2026-07-02T03:50Z', '23:50'],
  ['America/New_York', '2026-11-01', '01:30', '2026-11-01T05:30Z', '01:30'],
  ['America/New_York', '2026-11-01', '23:30', '2026-11-02T04:30Z', '23:30'],
  ['America/New_York', '2026-03-08', '02:30', '2026-03-08T07:30Z', '03:30'],
  ['America/New_York', '2026-03-08', '03:30', '2026-03-08T07:30Z', '03:30'],
  ['Pacific/Auckland', '2026-09-27', '08:00', '2026-09-26T19:00Z', '08:00'],
  ['Asia/Kathmandu', '2026-01-01', '00:10', '2025-12-31T18:25Z', '00:10'],
])(
  'resolveRecordTime in %s maps %s %s to the instant %s, formatted as %s',
  (timeZone, date, time, expectedInstant, expectedTime) => {
    const recordTime = resolveRecordTime(date, time, createFakeClock(0, timeZone));
    expect(recordTime).toMatchObject({ instant: Date.parse(expectedInstant), localDate: date });
    expect(getLocalTime(recordTime)).toBe(expectedTime);
  },
);

test('getToday returns the local date when the UTC date differs', () => {
  expect(getToday(createFakeClock('2026-03-01T02:00:00Z', 'America/Los_Angeles'))).toBe('2026-02-28');
});

test('isBeyondFutureLimit is false at 5 minutes ahead and true 1 ms later', () => {
  expect(isBeyondFutureLimit(300_000, 0)).toBe(false);
  expect(isBeyondFutureLimit(300_001, 0)).toBe(true);
});
