import { buildTime } from '../../../../test/builders';
import { buildMedication } from '../../../../test/medicationBuilders';
import { findRepeatedIntake, NO_SLOT_KEY, proposeIntake, toIntake } from './intakeForm';
import { getSlotKey } from './intakes';
import { listOpenSlots } from './slots';

const SCHEDULES = {
  nightly: { kind: 'daily', times: ['22:00'] },
  'twice-daily': { kind: 'daily', times: ['08:00', '22:00'] },
  Thursday: { kind: 'weekdays', isoWeekdays: [4], times: ['19:00'] },
  'split Thursday': { kind: 'weekdays', isoWeekdays: [4], times: ['08:00', '20:00'] },
  '6-weekly': { kind: 'every-n-weeks', weekCount: 6, time: '10:00' },
  'as-needed': { kind: 'as-needed' },
  unscheduled: null,
};

test.each([
  ['nightly', '2027-01-07T00:30', '2027-01-06T22:00'],
  ['nightly', '2027-01-07T04:00', '2027-01-07T22:00'],
  ['twice-daily', '2027-01-07T14:00', '2027-01-07T08:00'],
  ['twice-daily', '2027-01-07T19:00', '2027-01-07T22:00'],
  ['Thursday', '2027-01-10T09:00', '2027-01-07T19:00'],
  ['Thursday', '2027-01-11T09:00', '2027-01-14T19:00'],
  ['6-weekly', '2027-01-30T09:00', '2027-01-01T10:00'],
  ['6-weekly', '2026-11-25T09:00', null],
  ['as-needed', '2027-01-07T09:00', null],
])('proposeIntake of a %s drug at %s answers %s', (scheduleName, time, expectedKey) => {
  const medication = buildMedication('2027-01-01', { schedule: SCHEDULES[scheduleName] });
  const { slot } = proposeIntake({ medication, intakes: [] }, 'taken', buildTime(time));
  expect(slot && getSlotKey(slot)).toBe(expectedKey);
});

test.each([
  ['2027-01-01', '00:30', null],
  ['2027-01-07', '00:30', null],
  ['2027-01-01', '15:00', NO_SLOT_KEY],
])(
  'toIntake of a nightly drug started on %s, at %s with slotKey %s, leaves tonight open',
  (startDate, time, slotKey) => {
    const medication = buildMedication(startDate, { schedule: SCHEDULES.nightly });
    const intake = toIntake(
      { status: 'taken', time: buildTime(`2027-01-07T${time}`), slotKey },
      { medication, intakes: [] },
      null,
    );
    expect(listOpenSlots({ medication, intakes: [intake] }, '2027-01-07')).toHaveLength(1);
  },
);

test.each([
  ['Thursday', '2027-01-07T08:00', true],
  ['Thursday', '2027-01-10T08:00', true],
  ['Thursday', '2027-01-11T08:00', false],
  ['split Thursday', '2027-01-07T20:00', false],
  ['6-weekly', '2027-01-27T08:00', true],
  ['6-weekly', '2027-01-28T08:00', false],
  ['twice-daily', '2027-01-07T08:01', true],
  ['twice-daily', '2027-01-07T22:00', false],
  ['nightly', '2027-01-07T22:00', true],
  ['as-needed', '2027-01-07T12:00', false],
  ['unscheduled', '2027-01-07T08:00', true],
])(
  'findRepeatedIntake of a %s drug taken on 7 January at 08:00 and at %s finds it: %s',
  (scheduleName, time, isExpected) => {
    const medication = buildMedication('2027-01-07', { schedule: SCHEDULES[scheduleName] });
    const firstIntake = proposeIntake({ medication, intakes: [] }, 'taken', buildTime('2027-01-07T08:00'));
    const log = { medication, intakes: [firstIntake] };
    expect(findRepeatedIntake(log, proposeIntake(log, 'taken', buildTime(time)))).toBe(
      isExpected ? firstIntake : undefined,
    );
  },
);
