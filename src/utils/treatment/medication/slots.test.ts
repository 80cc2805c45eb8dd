import { appendPeriod, buildIntake, buildMedication } from '../../../../test/medicationBuilders';
import { getSlotKey } from './intakes';
import { findOverdueSlot, listOpenSlots, listSlots, listUpcomingSlots } from './slots';

/** A Thursday. */
const TODAY = '2027-01-07';

const buildWeekly = (isoWeekday, times = ['08:00']) => ({ kind: 'weekdays', isoWeekdays: [isoWeekday], times });
const buildInterval = weekCount => ({ kind: 'every-n-weeks', weekCount, time: '10:00' });
const listNextDates = (medication, intakes, today = TODAY) =>
  listUpcomingSlots({ medication, intakes }, today, 2).map(slot => slot.date);

describe('listOpenSlots at 08:00 and 22:00 until 9 January', () => {
  const medication = buildMedication('2027-01-01', {
    schedule: { kind: 'daily', times: ['08:00', '22:00'] },
    endDate: '2027-01-09',
  });

  test.each([
    ['2026-12-31', 0],
    ['2027-01-01', 2],
    ['2027-01-09', 2],
    ['2027-01-10', 0],
  ])('on %s returns %i slots', (date, expectedCount) => {
    expect(listOpenSlots({ medication, intakes: [] }, date)).toHaveLength(expectedCount);
  });

  test.each([
    ['a late intake for 08:00', '21:50', { slot: { date: TODAY, time: '08:00' } }, ['22:00']],
    ['an intake without a slot at 19:00', '19:00', {}, ['08:00']],
    ['an intake for a time since edited', '21:50', { slot: { date: TODAY, time: '09:00' } }, ['22:00']],
    ['an intake for last night', '00:30', { slot: { date: '2027-01-06', time: '22:00' } }, ['08:00', '22:00']],
    ['an extra dose', '15:00', { isExtra: true }, ['08:00', '22:00']],
  ])('after %s (%s, %j) returns %j', (_title, time, overrides, expectedTimes) => {
    const intakes = [buildIntake(medication, `${TODAY}T${time}`, overrides)];
    expect(listOpenSlots({ medication, intakes }, TODAY).map(slot => slot.time)).toEqual(expectedTimes);
  });
});

test.each([null, { kind: 'as-needed' }])('listUpcomingSlots returns nothing for schedule %j', schedule => {
  expect(listNextDates(buildMedication('2027-01-01', { schedule }), [])).toEqual([]);
});

describe('weekly schedules', () => {
  const thursdays = buildMedication('2026-12-01', { schedule: buildWeekly(4) });
  const slot = { date: TODAY, time: '08:00' };

  test.each([
    ['2027-01-06', '2027-01-14'],
    ['2027-01-04', '2027-01-14'],
    ['2027-01-03', TODAY],
  ])('listUpcomingSlots of a Thursday drug taken on %s starts on %s', (takenDate, expectedDate) => {
    expect(listNextDates(thursdays, [buildIntake(thursdays, takenDate)])[0]).toBe(expectedDate);
  });

  test('listSlots shows Friday as taken on Thursday after a move from Thursdays to Fridays', () => {
    const medication = appendPeriod(thursdays, '2027-01-08', { schedule: buildWeekly(5) });
    const intake = buildIntake(medication, TODAY, { slot });
    expect(listSlots({ medication, intakes: [intake] }, { startDate: TODAY, endDate: '2027-01-15' })).toMatchObject([
      { date: TODAY, intake },
      { date: '2027-01-08', intake },
      { date: '2027-01-15', intake: null },
    ]);
  });

  test.each([
    ['daily and taken', { kind: 'daily', times: ['08:00'] }, 'taken'],
    ['weekly and skipped', buildWeekly(4), 'skipped'],
  ])(
    'listUpcomingSlots of a drug that was %s on Thursday and moves to Fridays starts on Friday',
    (_title, schedule, status) => {
      const medication = appendPeriod(buildMedication('2026-12-01', { schedule }), '2027-01-08', {
        schedule: buildWeekly(5),
      });
      expect(listNextDates(medication, [buildIntake(medication, TODAY, { slot, status })])[0]).toBe('2027-01-08');
    },
  );

  test('listOpenSlots keeps the evening half of a split dose after the morning half', () => {
    const medication = buildMedication('2026-12-01', { schedule: buildWeekly(4, ['08:00', '20:00']) });
    const intakes = [buildIntake(medication, TODAY, { slot })];
    expect(listOpenSlots({ medication, intakes }, TODAY).map(getSlotKey)).toEqual([`${TODAY}T20:00`]);
  });
});

describe('every 6 weeks from 1 January', () => {
  const medication = buildMedication('2027-01-01', { schedule: buildInterval(6) });
  const takenIntake = buildIntake(medication, '2027-01-04', { slot: { date: '2027-01-01', time: '10:00' } });

  test.each([
    [TODAY, '2027-01-01'],
    ['2027-02-11', '2027-01-01'],
    ['2027-02-12', undefined],
    ['2027-02-13', '2027-02-12'],
  ])('findOverdueSlot without an intake on %s returns %s', (date, expectedDate) => {
    expect(findOverdueSlot({ medication, intakes: [] }, date)?.date).toBe(expectedDate);
  });

  test('listUpcomingSlots counts from a dose taken on 4 January', () => {
    expect(findOverdueSlot({ medication, intakes: [takenIntake] }, '2027-02-14')).toBeUndefined();
    expect(listNextDates(medication, [takenIntake])).toEqual(['2027-02-15', '2027-03-29']);
  });

  test.each([null, { date: '2027-02-15', time: '10:00' }])(
    'listUpcomingSlots is not shifted by a late skip for slot %j',
    slot => {
      const intakes = [takenIntake, buildIntake(medication, '2027-02-20', { status: 'skipped', slot })];
      expect(findOverdueSlot({ medication, intakes }, '2027-02-20')).toBeUndefined();
      expect(listNextDates(medication, intakes, '2027-02-20')).toEqual(['2027-03-29', '2027-05-10']);
    },
  );

  test.each([
    [6, ['2027-02-15', '2027-03-29']],
    [4, ['2027-02-01', '2027-03-01']],
    [1, ['2027-01-20', '2027-01-27']],
  ])('listUpcomingSlots after a change to every %i weeks returns %j', (weekCount, expectedDates) => {
    const changed = appendPeriod(medication, '2027-01-20', { schedule: buildInterval(weekCount) });
    expect(listNextDates(changed, [takenIntake])).toEqual(expectedDates);
  });

  test('listUpcomingSlots keeps a due date moved to 22 February against the earlier dose', () => {
    const moved = { ...medication, periods: [{ ...medication.periods[0], dueDate: '2027-02-22' }] };
    expect(listNextDates(moved, [takenIntake])).toEqual(['2027-02-22', '2027-04-05']);
  });

  test('listUpcomingSlots counts from a last dose on 10 December, before the start', () => {
    expect(listNextDates(medication, [buildIntake(medication, '2026-12-10')])).toEqual(['2027-01-21', '2027-03-04']);
  });

  test.each([null, '2027-03-08'])(
    'listUpcomingSlots after a skipped restart on 8 March with dueDate %s starts on 19 April',
    dueDate => {
      const stopped = buildMedication('2026-11-05', { schedule: buildInterval(6), endDate: TODAY });
      const restarted = appendPeriod(stopped, '2027-03-08', { dueDate });
      const intakes = [
        buildIntake(restarted, '2026-12-17'),
        buildIntake(restarted, '2027-03-08', { status: 'skipped', slot: { date: '2027-03-08', time: '10:00' } }),
      ];
      expect(listNextDates(restarted, intakes, '2027-03-08')[0]).toBe('2027-04-19');
    },
  );
});
