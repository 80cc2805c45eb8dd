import fc from 'fast-check';

import { buildMedication } from '../../../../test/builders';
import { buildIntake, buildNextRow, buildSeries } from '../../../../test/medicationBuilders';
import { addDays } from '../../date/localDate';
import { listCurrentDueIntakes, listDueIntakes, listUpcomingIntakes } from './dueIntakes';
import type { DueIntake, MedicationSchedule } from './types';

const TODAY = '2027-01-07';

const buildScheduled = (schedule: MedicationSchedule, overrides = {}) =>
  buildMedication('2027-01-01', { schedule, ...overrides });
const formatDue = (dueIntakes: DueIntake[]) => dueIntakes.map(due => `${due.dueDate} ${due.scheduledTime}`);

test.each([
  ['2027-01-06', 0],
  ['2027-01-04', 0],
  ['2027-01-03', 1],
])('a Thursday dose that was last taken on %s is due %i times on Thursday 7 January', (takenDate, expectedCount) => {
  const row = buildScheduled({ kind: 'weekdays', isoWeekdays: [4], times: ['08:00'] });
  expect(listDueIntakes(buildSeries([row], [buildIntake(row, takenDate)]), TODAY)).toHaveLength(expectedCount);
});

describe('times of day', () => {
  const row = buildScheduled({ kind: 'daily', times: ['08:00', '22:00'] }, { stopDate: '2027-01-09' });

  test.each([
    ['2026-12-31', 0],
    ['2027-01-01', 2],
    ['2027-01-09', 2],
    ['2027-01-10', 0],
  ])('on %s, %i intakes are due', (date, expectedCount) => {
    expect(listDueIntakes(buildSeries([row]), date)).toHaveLength(expectedCount);
  });

  test.each([
    ['a late intake closes its scheduled time', '21:50', '08:00', '22:00'],
    ['a manual intake closes the nearest time', '19:00', null, '08:00'],
    ['an intake for a time that was since edited closes the nearest time', '21:50', '09:00', '22:00'],
  ])('%s', (_title, time, scheduledTime, expectedTime) => {
    const series = buildSeries([row], [buildIntake(row, `${TODAY}T${time}`, { scheduledTime })]);
    expect(formatDue(listDueIntakes(series, TODAY))).toEqual([`${TODAY} ${expectedTime}`]);
  });

  test('overnight, the previous evening is listed in place of the next', () => {
    expect(formatDue(listCurrentDueIntakes([buildSeries([row])], TODAY, true))).toEqual([
      '2027-01-06 22:00',
      '2027-01-07 08:00',
    ]);
  });

  test('an evening intake recorded after midnight leaves the next evening open', () => {
    const series = buildSeries([row], [buildIntake(row, `${TODAY}T00:15`, { scheduledTime: '22:00' })]);
    expect(formatDue(listCurrentDueIntakes([series], TODAY, true))).toEqual(['2027-01-07 08:00']);
    expect(formatDue(listCurrentDueIntakes([series], TODAY, false))).toEqual(['2027-01-07 08:00', '2027-01-07 22:00']);
  });
});

test.each([null, { kind: 'as-needed' } as const])('schedule %j is never due', schedule => {
  const series = buildSeries([buildScheduled(schedule)]);
  expect([...listDueIntakes(series, TODAY), ...listUpcomingIntakes(series, TODAY, 5)]).toEqual([]);
});

describe('every 6 weeks', () => {
  const row = buildScheduled({ kind: 'every-n-weeks', weekCount: 6, time: '10:00' });
  const takenIntake = buildIntake(row, '2027-01-04');
  const listNextDates = (series, today) => listUpcomingIntakes(series, today, 2).map(due => due.dueDate);

  test('is due from its start date until it is recorded', () => {
    expect(formatDue(listDueIntakes(buildSeries([row]), TODAY))).toEqual(['2027-01-01 10:00']);
    expect(listNextDates(buildSeries([row]), TODAY)).toEqual(['2027-02-12', '2027-03-26']);
  });

  test('counts from the last intake', () => {
    const series = buildSeries([row], [takenIntake]);
    expect(listDueIntakes(series, '2027-02-14')).toEqual([]);
    expect(formatDue(listDueIntakes(series, '2027-02-15'))).toEqual(['2027-02-15 10:00']);
  });

  test('a late skip closes one due date and does not shift the next', () => {
    const series = buildSeries([row], [takenIntake, buildIntake(row, '2027-02-20', { status: 'skipped' })]);
    expect(listDueIntakes(series, '2027-02-20')).toEqual([]);
    expect(listNextDates(series, '2027-02-20')).toEqual(['2027-03-29', '2027-05-10']);
  });

  test.each([
    [6, ['2027-02-15', '2027-03-29']],
    [4, ['2027-02-01', '2027-03-01']],
    [1, ['2027-01-20', '2027-01-27']],
  ])(
    'after a dose change to every %i weeks, it counts from the intake of the previous row',
    (weekCount, expectedDates) => {
      const nextRow = buildNextRow(row, '2027-01-20', {
        schedule: { kind: 'every-n-weeks', weekCount, time: '10:00' },
      });
      const series = buildSeries([{ ...row, stopDate: '2027-01-19' }, nextRow], [takenIntake]);
      expect(listNextDates(series, TODAY)).toEqual(expectedDates);
    },
  );
});

test('upcoming intakes agree with a day-by-day calculation across a schedule change', () => {
  const times = fc.subarray(['00:00', '08:00', '14:00', '23:59'], { minLength: 1 });
  const schedule = fc.oneof(
    fc.constant(null),
    fc.record({ kind: fc.constant('daily'), times }),
    fc.record({
      kind: fc.constant('weekdays'),
      times,
      isoWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
  );
  const period = fc.record({ schedule, gapDays: fc.nat(20), extraDays: fc.nat(60) });
  fc.assert(
    fc.property(
      fc.array(period, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 60 }),
      (periods, dayCount) => {
        let minDate = addDays(TODAY, -15);
        const rows = periods.map(({ schedule, gapDays, extraDays }) => {
          const row = buildMedication(addDays(minDate, gapDays), {
            schedule,
            stopDate: addDays(minDate, gapDays + extraDays),
          });
          minDate = addDays(row.stopDate, 1);
          return row;
        });
        const expectedDays = [];
        for (let date = TODAY; date < minDate && expectedDays.length < dayCount; date = addDays(date, 1)) {
          const schedule = rows.find(row => row.startDate <= date && date <= row.stopDate)?.schedule;
          if (schedule && (schedule.isoWeekdays?.includes(new Date(date).getUTCDay() || 7) ?? true)) {
            expectedDays.push(schedule.times.map(time => `${date} ${time}`));
          }
        }
        expect(formatDue(listUpcomingIntakes(buildSeries(rows), TODAY, dayCount))).toEqual(expectedDays.flat());
      },
    ),
    { seed: 61, numRuns: 200 },
  );
});
