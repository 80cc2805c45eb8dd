import { buildMedication, buildTime } from '../../../../test/builders';
import { buildIntake, buildNextRow, buildSeries } from '../../../../test/medicationBuilders';
import { completeMedicationName } from './completeMedicationName';
import { describeSchedule } from './describeSchedule';
import { validateIntake } from './intakeForm';
import { createNextRow, findNewSteroidDrug, toMedicationValues, validateMedication } from './medicationForm';

const TODAY = '2027-01-07';
const firstRow = buildMedication('2026-03-01', { stopDate: '2026-06-30' });
const secondRow = buildNextRow(firstRow, '2026-07-01');

const validateEdit = (row, changes) =>
  validateMedication({ ...toMedicationValues(row), ...changes }, [firstRow, secondRow], date => date);

test.each([
  [{ kind: 'daily', times: ['08:00', '14:00', '20:00'] }, 'Every day at 08:00, 14:00 and 20:00'],
  [{ kind: 'weekdays', isoWeekdays: [1, 7], times: ['19:00'] }, 'Mondays and Sundays at 19:00'],
  [{ kind: 'every-n-weeks', weekCount: 1, time: '10:00' }, 'Every week at 10:00'],
  [{ kind: 'every-n-weeks', weekCount: 6, time: '10:00' }, 'Every 6 weeks at 10:00'],
  [{ kind: 'as-needed' }, 'As needed'],
])('schedule %j round-trips through the form and reads "%s"', (schedule, expectedText) => {
  const row = { ...secondRow, schedule };
  expect(validateEdit(row, {})).toEqual({ isValid: true, value: row });
  expect(describeSchedule(schedule, time => time)).toBe(expectedText);
});

test.each(
  [
    [secondRow, { name: '  ' }, 'name', 'Enter the name'],
    [secondRow, { stopDate: '2026-06-30' }, 'stopDate', 'before the start date, 2026-07-01'],
    [secondRow, { startDate: '2026-03-01' }, 'startDate', 'after 2026-03-01'],
    [firstRow, { stopDate: '2026-07-01' }, 'stopDate', 'when the next dose starts'],
    [firstRow, { stopDate: null }, 'stopDate', 'when the next dose starts'],
    [secondRow, { scheduleKind: 'weekdays' }, 'isoWeekdays', 'at least one day'],
    [secondRow, { scheduleKind: 'daily', times: ['08:00', '08:00'] }, 'times', 'the same'],
    ...['', '0', '-1', '1.5', '1e1', '53'].map(weekCountText => [
      secondRow,
      { scheduleKind: 'every-n-weeks', weekCountText },
      'weekCountText',
      'interval must be',
    ]),
  ].map(([row, ...rest]) => [...rest, row]),
)('%j is refused at %s', (changes, field, expectedMessage, row) => {
  expect(validateEdit(row, changes).errors).toEqual({ [field]: expect.stringContaining(expectedMessage) });
});

test.each([
  ['today', {}, [], { startDate: TODAY, stopDate: null }],
  ['tomorrow after an intake today', {}, [buildIntake(secondRow, TODAY)], { startDate: '2027-01-08' }],
  ['tomorrow if the last row starts today', { startDate: TODAY }, [], { startDate: '2027-01-08' }],
  ['with the planned stop date', { stopDate: '2027-02-01' }, [], { startDate: TODAY, stopDate: '2027-02-01' }],
  ['open-ended after a stop', { stopDate: TODAY }, [], { startDate: '2027-01-08', stopDate: null }],
])('the next row starts %s', (_title, overrides, intakes, expected) => {
  expect(createNextRow(buildSeries([{ ...secondRow, ...overrides }], intakes), 'next', TODAY)).toMatchObject(expected);
});

test.each([
  ['Prednisolone', '5 mg', '', 'prednisolone'],
  ['Prednisolone', '1 drop', '', null],
  ['Hydrocortisone cream', '', '', null],
  ['Methylprednisolone', '500 mg', 'Monthly infusion', null],
  ['Omeprazole', '20 mg', 'With prednisolone', null],
])('%s, %s, %s names the oral steroid %s', (name, dose, frequency, expectedDrug) => {
  expect(findNewSteroidDrug({ name, dose, frequency }, undefined)).toBe(expectedDrug);
});

test.each([
  ['m', []],
  [' METHO', ['Methotrexate']],
  ['Methotrexate', []],
])('"%s" completes to %j', (text, expectedNames) => {
  expect(completeMedicationName(text)).toEqual(expectedNames);
});

describe('validateIntake', () => {
  const series = buildSeries([firstRow, secondRow]);
  const now = buildTime(TODAY).instant;

  test('assigns the row in effect on the date', () => {
    expect(validateIntake(buildIntake(secondRow, '2026-06-30'), null, series, now).value.medicationId).toBe(
      firstRow.id,
    );
  });

  test.each([
    [`${TODAY}T12:06`, 'future'],
    ['2026-02-28', 'outside the start and stop dates'],
  ])('refuses %s', (time, expectedMessage) => {
    expect(validateIntake(buildIntake(firstRow, time), null, series, now).errors.time).toContain(expectedMessage);
  });

  test('accepts a stored date that the medication no longer covers', () => {
    const intake = buildIntake(firstRow, '2026-02-28');
    expect(validateIntake({ ...intake, status: 'skipped' }, intake, series, now).isValid).toBe(true);
  });
});
