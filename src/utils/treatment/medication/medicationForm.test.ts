import { appendPeriod, buildIntake, buildMedication } from '../../../../test/medicationBuilders';
import { completeMedicationName } from './completeMedicationName';
import { startNewMedication, startNextPeriod, startPeriodEdit } from './medicationEdit';
import { findNewSteroidDrug, getNextDueDate, toMedicationValues, validateMedication } from './medicationForm';
import { removePeriod, stopPeriods } from './periods';
import { findNextSlot, listOpenSlots } from './slots';
import { describeStopEffects, validateStopDate } from './stopForm';

const TODAY = '2027-01-07';
const MONDAYS = { kind: 'weekdays', isoWeekdays: [1], times: ['19:00'] };

const toLog = (medication, intakes = []) => ({ medication, intakes });
const submitForm = (edit, changes = {}) =>
  validateMedication({ ...toMedicationValues(edit), ...changes }, edit, TODAY, String);
const editPeriod = (medication, index, changes) =>
  submitForm(startPeriodEdit(toLog(medication), medication.periods[index].id), changes);

describe('methotrexate stopped on 7 January and started again on the 8th', () => {
  const stopped = stopPeriods(buildMedication('2026-03-01', { schedule: MONDAYS }), TODAY, 'Infection');
  const restarted = submitForm(startNextPeriod(toLog(stopped), TODAY)).value;

  test.each([
    [
      'validateMedication with the restart moved to the 25th',
      () => editPeriod(restarted, 1, { startDate: '2027-01-25' }).value,
    ],
    ['removePeriod of the restart', () => removePeriod(restarted, restarted.periods[1])],
  ])('%s keeps the stop and leaves nothing due in the pause', (_title, applyEdit) => {
    expect(restarted.periods[1].startDate).toBe('2027-01-08');
    expect(applyEdit().periods[0]).toEqual(stopped.periods[0]);
    expect(listOpenSlots(toLog(applyEdit()), '2027-01-08', '2027-01-24')).toEqual([]);
  });

  test.each([
    [1, { startDate: TODAY }, { startDate: 'The start date must be after 2027-01-07, when it was stopped.' }],
    [0, { stopDate: null }, { stopDate: 'The stop date must be before 2027-01-08, when it starts again.' }],
  ])('validateMedication of period %i with %j returns %j', (index, changes, expectedErrors) => {
    expect(editPeriod(restarted, index, changes).errors).toEqual(expectedErrors);
  });
});

describe('15 mg from March, 20 mg from July and a stop planned for February', () => {
  const medication = appendPeriod(buildMedication('2026-03-01', { schedule: MONDAYS }), '2026-07-01', {
    dose: '20 mg',
    endDate: '2027-02-28',
    endReason: 'Surgery',
  });
  const PLANNED_STOP = { endDate: '2027-02-28', endKind: 'stopped', endReason: 'Surgery' };

  test('validateMedication with the change moved to August moves the end of 15 mg', () => {
    expect(editPeriod(medication, 1, { startDate: '2026-08-01', changeReason: ' Flare ' }).value.periods).toMatchObject(
      [{ endDate: '2026-07-31', endKind: 'changed', endReason: 'Flare' }, PLANNED_STOP],
    );
  });

  test('validateMedication of a dose change keeps the stop, and drops typed text that the schedule replaces', () => {
    expect(submitForm(startNextPeriod(toLog(medication), TODAY), { dose: '25 mg' }).value.periods).toMatchObject([
      { dose: '15 mg' },
      { endDate: '2027-01-06', endKind: 'changed', endReason: '', frequency: 'Weekly' },
      { dose: '25 mg', frequency: '', ...PLANNED_STOP },
    ]);
  });

  test('validateMedication of an unchanged edit returns the medication as stored', () => {
    expect([0, 1].map(index => editPeriod(medication, index).value)).toEqual([medication, medication]);
  });

  test('removePeriod of the change gives the stop to 15 mg', () => {
    expect(removePeriod(medication, medication.periods[1]).periods).toMatchObject([{ dose: '15 mg', ...PLANNED_STOP }]);
  });

  test('stopPeriods in June deletes the change that describeStopEffects names, and keeps a later restart', () => {
    const restarted = appendPeriod(medication, '2027-04-01');
    const period = restarted.periods[1];
    expect(validateStopDate(restarted, period, '2026-06-15', String)).toBeUndefined();
    expect(describeStopEffects(restarted, period, '2026-06-15', String)).toEqual([
      'The change to 20 mg from 2026-07-01 will be deleted.',
      'It still starts again on 2027-04-01.',
    ]);
    expect(stopPeriods(restarted, '2026-06-15', '').periods).toMatchObject([
      { endDate: '2026-06-15', endKind: 'stopped' },
      { startDate: '2027-04-01' },
    ]);
  });
});

describe('a 6-weekly infusion', () => {
  const medication = buildMedication('2026-11-05', {
    schedule: { kind: 'every-n-weeks', weekCount: 6, time: '10:00' },
  });
  const intakes = [buildIntake(medication, '2026-12-17')];

  test.each([
    [{}, TODAY],
    [{ startDate: '2025-03-01' }, TODAY],
    [{ startDate: '2025-03-01', nextDueDate: '2027-01-20' }, '2027-01-20'],
    [{ startDate: '2027-02-01' }, '2027-02-01'],
  ])('validateMedication of a new one with %j makes it due on %s', (changes, expectedDate) => {
    const values = { name: 'Infliximab', scheduleKind: 'every-n-weeks', weekCountText: '6', ...changes };
    expect(findNextSlot(toLog(submitForm(startNewMedication(TODAY), values).value), TODAY).date).toBe(expectedDate);
  });

  test('validateMedication of a change from a daily dose taken today makes it due tomorrow', () => {
    const daily = buildMedication('2026-11-05', { schedule: { kind: 'daily', times: ['08:00'] } });
    const log = toLog(daily, [buildIntake(daily, TODAY)]);
    const changed = submitForm(startNextPeriod(log, TODAY), {
      scheduleKind: 'every-n-weeks',
      weekCountText: '6',
    }).value;
    expect(findNextSlot({ ...log, medication: changed }, TODAY).date).toBe('2027-01-08');
  });

  test('getNextDueDate of a dose change returns the date to which the infusion was moved', () => {
    const edit = startPeriodEdit(toLog(medication, intakes), medication.periods[0].id);
    expect(getNextDueDate(toMedicationValues(edit), edit, TODAY)).toBe('2027-01-28');
    const change = startNextPeriod(toLog(submitForm(edit, { nextDueDate: '2027-02-04' }).value, intakes), TODAY);
    expect(getNextDueDate(toMedicationValues(change), change, TODAY)).toBe('2027-02-04');
    expect(findNextSlot(toLog(submitForm(change).value, intakes), TODAY).date).toBe('2027-02-04');
  });
});

test.each([
  ['Prednisolone', '5 mg', '', 'prednisolone'],
  ['Prednisolone', '1 drop', '', null],
  ['Hydrocortisone cream', '', '', null],
  ['Methylprednisolone', '500 mg', 'Monthly infusion', null],
  ['Omeprazole', '20 mg', 'With prednisolone', null],
])('findNewSteroidDrug of %s, %s, %s returns %s', (name, dose, frequency, expectedDrug) => {
  expect(findNewSteroidDrug({ name, dose, frequency }, '')).toBe(expectedDrug);
});

test.each([
  ['m', []],
  [' METHO', ['Methotrexate']],
  ['Methotrexate', []],
])('completeMedicationName of "%s" returns %j', (text, expectedNames) => {
  expect(completeMedicationName(text)).toEqual(expectedNames);
});
