import fc from 'fast-check';

import { buildDose } from '../../../../test/builders';
import { buildIntake, buildMedication } from '../../../../test/medicationBuilders';
import { createFakeClock } from '../../../../test/platform/fakeClock';
import { addDays } from '../../date/localDate';
import { buildReminderSchedule, MAX_REMINDER_COUNT } from './buildReminderSchedule';
import { parseReminderId } from './reminderKinds';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

const IOS_PENDING_LIMIT = 60;
const EMPTY_SOURCES = {
  loggedDates: [],
  lastCheckInDate: null,
  logs: [],
  steroid: { doses: [], steps: [], times: ['08:00'] },
};
const TAPER = {
  doses: [buildDose('2027-01-07', 20)],
  steps: [
    { startDate: '2027-01-07', endDate: '2027-01-08', doseMg: 20, alternateDoseMg: null },
    { startDate: '2027-01-09', endDate: '2027-01-12', doseMg: 10, alternateDoseMg: 0 },
  ].map(step => ({ ...step, drug: 'prednisone', courseId: 'course', key: step.startDate, planVersion: 1 })),
  times: ['08:00'],
};
const ALL_ENABLED = { isLogEnabled: true, isCheckInEnabled: true, isDueEnabled: true, isPlanEnabled: true };

function buildSchedule(settings, sources = {}, clock = createFakeClock('2027-01-07T14:32Z', 'Europe/London')) {
  return buildReminderSchedule({ ...DEFAULT_REMINDER_SETTINGS, ...settings }, { ...EMPTY_SOURCES, ...sources }, clock);
}

const listUtcTimes = schedule => schedule.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));
const buildLog = (medication, intakes = []) => ({ medication, intakes });
const buildDaily = (times, overrides = {}) =>
  buildMedication('2026-01-01', { schedule: { kind: 'daily', times }, ...overrides });

test('buildReminderSchedule with the default settings returns nothing', () => {
  expect(buildSchedule({}, { logs: [buildLog(buildDaily(['20:00']))], steroid: TAPER })).toEqual([]);
});

test('buildReminderSchedule omits the daily log of a logged day', () => {
  expect(listUtcTimes(buildSchedule({ isLogEnabled: true }))[0]).toBe('2027-01-07T20:00');
  expect(listUtcTimes(buildSchedule({ isLogEnabled: true }, { loggedDates: ['2027-01-07'] }))[0]).toBe(
    '2027-01-08T20:00',
  );
});

test.each([
  [null, '2027-01-10T18:00'],
  ['2027-01-06', '2027-01-10T18:00'],
  ['2027-01-07', '2027-01-17T18:00'],
])('buildReminderSchedule with the last check-in on %s starts on Sunday %s', (lastCheckInDate, expectedTime) => {
  expect(listUtcTimes(buildSchedule({ isCheckInEnabled: true }, { lastCheckInDate }))[0]).toBe(expectedTime);
});

test('buildReminderSchedule of a plan returns each change without a dose record, and the day after its end', () => {
  expect(buildSchedule({ isPlanEnabled: true, planTime: '15:00' }, { steroid: TAPER }).map(({ id }) => id)).toEqual([
    'plan.2027-01-09T15:00',
    'plan-end.2027-01-13T15:00',
  ]);
});

test('buildReminderSchedule of a steroid returns its dosing days, and after its plan a daily question without actions', () => {
  const schedule = buildSchedule({ isDueEnabled: true }, { steroid: TAPER });
  expect(schedule.slice(0, 6).map(({ id, hasActions }) => [id, hasActions])).toEqual([
    ['due.2027-01-08T08:00', true],
    ['due.2027-01-09T08:00', true],
    ['due.2027-01-11T08:00', true],
    ['plan-end.2027-01-13T07:30', false],
    ['question.2027-01-13T08:00', false],
    ['question.2027-01-14T08:00', false],
  ]);
  expect(schedule.at(-1).title).toBe('Your reminders are paused');
});

test('buildReminderSchedule of two overlapping plans returns a question on each day, and no due reminder', () => {
  const otherStep = { ...TAPER.steps[0], endDate: '2027-01-12', doseMg: 30, courseId: 'other-course' };
  const schedule = buildSchedule({ isDueEnabled: true }, { steroid: { ...TAPER, steps: [otherStep, ...TAPER.steps] } });
  expect(schedule.slice(0, 2).map(({ id }) => id)).toEqual(['question.2027-01-08T08:00', 'question.2027-01-09T08:00']);
  expect(schedule.some(reminder => reminder.hasActions)).toBe(false);
});

test.each([
  ['no dose', [], ['due.2027-01-08T08:00', 'due.2027-01-09T08:00', 'due.2027-01-11T08:00']],
  [
    'a stop before it',
    [buildDose('2026-12-01', 0)],
    ['due.2027-01-08T08:00', 'due.2027-01-09T08:00', 'due.2027-01-11T08:00'],
  ],
  ['a stop during it', [buildDose('2027-01-07', 0)], []],
])(
  'buildReminderSchedule of a plan with %s returns its dosing days unless it was stopped',
  (_description, doses, expectedIds) => {
    const schedule = buildSchedule({ isDueEnabled: true }, { steroid: { ...TAPER, doses } });
    expect(schedule.map(({ id }) => id)).toEqual([...expectedIds, 'plan-end.2027-01-13T07:30']);
  },
);

test('buildReminderSchedule of an alternate-day steroid without a plan ends in the paused notice', () => {
  const steroid = { ...EMPTY_SOURCES.steroid, doses: [buildDose('2027-01-07', 10, { alternateDoseMg: 0 })] };
  expect(buildSchedule({ isDueEnabled: true }, { steroid }).at(-1).title).toBe('Your reminders are paused');
});

test('buildReminderSchedule merges medications by time, and omits answered slots and those after a stop', () => {
  const twiceDaily = buildDaily(['08:00', '20:00'], { endDate: '2027-01-08' });
  const logs = [
    buildLog(twiceDaily, [
      buildIntake(twiceDaily, '2027-01-07', { slot: { date: '2027-01-07', time: '20:00' }, status: 'skipped' }),
    ]),
    buildLog(buildDaily(['08:00'], { endDate: '2027-01-09' })),
  ];
  expect(listUtcTimes(buildSchedule({ isDueEnabled: true }, { logs }))).toEqual([
    '2027-01-08T08:00',
    '2027-01-08T20:00',
    '2027-01-09T08:00',
  ]);
});

test.each([
  ['skipped', '2027-03-13T00:00-05:00', '02:30', ['2027-03-13T07:30', '2027-03-14T07:30', '2027-03-15T06:30']],
  ['repeated', '2027-11-06T00:00-04:00', '01:30', ['2027-11-06T05:30', '2027-11-07T05:30', '2027-11-08T06:30']],
])(
  'buildReminderSchedule delivers a time that is %s by daylight saving once',
  (_title, now, logTime, expectedTimes) => {
    const schedule = buildSchedule({ isLogEnabled: true, logTime }, {}, createFakeClock(now, 'America/New_York'));
    expect(listUtcTimes(schedule).slice(0, 3)).toEqual(expectedTimes);
  },
);

test('buildReminderSchedule of an open-ended schedule prompts for renewal, then ends in a weekly notice', () => {
  const schedule = buildSchedule({ isLogEnabled: true });
  expect(schedule[0].body).not.toContain('Open Firn');
  expect(schedule.at(-2)).toMatchObject({
    title: 'Daily log',
    body: expect.stringContaining('Open Firn'),
    repeat: 'none',
  });
  expect(schedule.at(-1)).toMatchObject({ title: 'Your reminders are paused', repeat: 'weekly' });
});

test('buildReminderSchedule names no drug, dose or symptom in an id or text', () => {
  const sources = { logs: [buildLog(buildDaily(['08:00']))], steroid: TAPER };
  const schedule = buildSchedule(ALL_ENABLED, sources);
  expect(new Set(schedule.map(({ id }) => parseReminderId(id).kind)).size).toBe(7);
  expect(JSON.stringify(schedule)).not.toMatch(
    /methotrexate|prednisone|\bmg\b|steroid|taper|fatigue|fss|symptom|sarcoid/i,
  );
  expect(JSON.stringify(schedule)).not.toContain(sources.logs[0].medication.id);
});

test('buildReminderSchedule in any time zone returns the start of a day-by-day list of wall-clock times, within the iOS limit', () => {
  // No time here lies in a daylight-saving transition of these zones.
  const times = ['04:00', '08:00', '12:30', '20:00', '22:45'];
  const scenario = fc.record({
    timeZone: fc.constantFrom(
      'Europe/London',
      'America/Los_Angeles',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
    ),
    now: fc.noBias(fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2027-12-31') })),
    logTime: fc.option(fc.constantFrom(...times), { freq: 2 }),
    dueTimes: fc.subarray(times, { minLength: 1 }),
    remainingDays: fc.nat(70),
  });
  fc.assert(
    fc.property(scenario, ({ timeZone, now, logTime, dueTimes, remainingDays }) => {
      const wallClockFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
      const wallClockNow = wallClockFormat.format(now);
      const today = wallClockNow.slice(0, 10);
      const allTimes = Array.from({ length: 80 }, (_, dayOffset) =>
        [logTime, ...(dayOffset <= remainingDays ? dueTimes : [])]
          .filter(Boolean)
          .map(time => `${addDays(today, dayOffset)} ${time}`),
      );
      const expectedTimes = allTimes
        .flat()
        .filter(time => time > wallClockNow)
        .sort();

      const schedule = buildSchedule(
        { isLogEnabled: logTime !== null, logTime, isDueEnabled: true },
        { logs: [buildLog(buildDaily(dueTimes, { endDate: addDays(today, remainingDays) }))] },
        createFakeClock(now, timeZone),
      );

      expect(schedule.map(({ deliverAt }) => wallClockFormat.format(deliverAt))).toEqual(
        expectedTimes.slice(0, MAX_REMINDER_COUNT + 1),
      );
      expect(schedule.some(({ id }) => parseReminderId(id).kind === 'paused')).toBe(
        expectedTimes.length > MAX_REMINDER_COUNT,
      );
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
      expect(schedule.length).toBeLessThan(IOS_PENDING_LIMIT);
    }),
    { seed: 63, numRuns: 150 },
  );
});
