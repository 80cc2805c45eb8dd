import { createDateFormatter } from '../../date/dateFormatter';
import { createBlankPhaseValues } from './phaseForm';
import { swapStepAmounts, toPlanValues, validatePlanForm } from './planForm';
import { listPlanChanges, listPlannedDoses } from './plannedDoses';
import { validateHold } from './validatePlan';

const { formatRange } = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });
const NO_CONSTRAINTS = { otherSteps: [], formatRange };

function buildPhase(overrides = {}) {
  const values = { dose: '40', decrement: '5', dayCount: '14', target: '10', ...overrides };
  return { ...createBlankPhaseValues('prednisone', 'decreasing'), ...values };
}

function validatePhases(
  phases,
  { startDate = '2027-01-01', retainedSteps = [], recordedPeriods = [], otherSteps = [] } = {},
) {
  return validatePlanForm(
    { startDate, retainedSteps, recordedPeriods, phases: phases.map(buildPhase) },
    { otherSteps, formatRange },
  );
}

const listErrors = result => Object.values(result.errors).filter(Boolean);
const listAmounts = steps =>
  listPlannedDoses(steps, { startDate: '2026-12-01', endDate: '2027-12-31' }).map(day => day.doseMg);
const buildAlternating = (dose, dayCount) => ({
  kind: 'single',
  dose,
  dayCount,
  isAlternating: true,
  alternateDose: '0',
});
const summarizeSteps = steps => steps.map(step => `${step.startDate} ${step.endDate} ${step.doseMg}`);

function buildOtherSteps(startDate) {
  const { value: steps } = validatePhases([{ kind: 'single' }], { startDate });
  return steps.map(step => ({ ...step, courseId: 'other', courseName: 'Eye flare' }));
}

test('validatePlanForm ends a decrement that overshoots on the target, and starts the next phase a day later', () => {
  const { value: steps } = validatePhases([
    { dose: '20', decrement: '7,5' },
    { kind: 'single', dose: '5', dayCount: '3' },
  ]);
  expect(summarizeSteps(steps)).toEqual([
    '2027-01-01 2027-01-14 20',
    '2027-01-15 2027-01-28 12.5',
    '2027-01-29 2027-02-11 10',
    '2027-02-12 2027-02-14 5',
  ]);
});

test.each([
  [{ dayCount: '0' }, 'The number of days cannot be 0.'],
  [{ dayCount: '1.5' }, 'Enter a whole number of days.'],
  [{ dayCount: '99999' }, 'The number of days cannot be more than 3650.'],
  [{ dayCount: '3650' }, 'A plan cannot last more than 20 years.'],
  [{ dose: '201' }, 'The dose cannot be more than 200 mg.'],
  [{ target: '-5' }, 'The last dose cannot be negative.'],
  [{ target: '45' }, 'The last dose must be lower than the first.'],
  [{ decrement: '0' }, 'The reduction cannot be 0.'],
  [{ isAlternating: true }, 'The dose on the days between is missing.'],
  [{ drugOption: 'other', otherDrugName: ' ' }, 'Enter the name of the drug.'],
  [{ dose: '60', decrement: '0.1' }, 'A plan cannot have more than 500 steps. This one has 501 steps.'],
])('validatePlanForm refuses %j with its cause', (overrides, expectedError) => {
  expect(listErrors(validatePhases([overrides]))).toEqual([expectedError]);
});

test('validatePlanForm accepts exactly 500 steps', () => {
  expect(validatePhases([{ dose: '59.9', decrement: '0.1' }]).value).toHaveLength(500);
});

test('validatePlanForm accepts a plan that adjoins another, and it and validateHold refuse an overlap', () => {
  const otherSteps = buildOtherSteps('2027-01-15');
  const expectedErrors = [expect.stringContaining('overlaps the plan of “Eye flare” (15 Jan 2027 to 28 Jan 2027)')];
  const { value: steps } = validatePhases([{ kind: 'single' }], { otherSteps });
  expect(steps).toHaveLength(1);
  expect(listErrors(validatePhases([{ kind: 'single', dayCount: '15' }], { otherSteps }))).toEqual(expectedErrors);
  expect(listErrors(validateHold(steps, 0, '1', { otherSteps, formatRange }))).toEqual(expectedErrors);
});

test('validatePlanForm keeps the days before the date of a replacement', () => {
  const { value: retainedSteps } = validatePhases([{}]);
  const { value: steps } = validatePhases([{ kind: 'single', dose: '60' }], { retainedSteps, startDate: '2027-01-20' });
  expect(summarizeSteps(steps)).toEqual([
    '2027-01-01 2027-01-14 40',
    '2027-01-15 2027-01-19 35',
    '2027-01-20 2027-02-02 60',
  ]);
});

test('toPlanValues of a plan with a gap gives its last part as entered, and retains the earlier part', () => {
  const { value: retainedSteps } = validatePhases([{ kind: 'single' }]);
  const { value: steps } = validatePhases([{}], { retainedSteps, startDate: '2027-03-01' });
  const values = toPlanValues({ steps, recordedPeriods: [] });
  expect(values).toMatchObject({
    startDate: '2027-03-01',
    phases: [{ dose: '40', decrement: '5', dayCount: '14', target: '10' }],
  });
  expect(validatePlanForm(values, NO_CONSTRAINTS).value).toEqual(steps);
});

test('validateHold lengthens one step and moves only the later ones', () => {
  const { value: steps } = validatePhases([{ target: '30' }]);
  expect(summarizeSteps(validateHold(steps, 1, '7', NO_CONSTRAINTS).value)).toEqual([
    '2027-01-01 2027-01-14 40',
    '2027-01-15 2027-02-04 35',
    '2027-02-05 2027-02-18 30',
  ]);
});

test('validatePlanForm and validateHold keep alternate days across steps and holds of odd length', () => {
  const { value: steps } = validatePhases([{ dose: '15', dayCount: '3', isAlternating: true, alternateDose: '0' }]);
  expect(listAmounts(steps)).toEqual([15, 0, 15, 0, 10, 0]);
  expect(listAmounts(validateHold(steps, 0, '1', NO_CONSTRAINTS).value)).toEqual([15, 0, 15, 0, 10, 0, 10]);
});

test('listPlanChanges omits a step that repeats the previous dose', () => {
  const { value: steps } = validatePhases([{ dose: '15' }, { dose: '10', target: '5' }]);
  expect(listPlanChanges(steps).map(step => step.startDate)).toEqual(['2027-01-01', '2027-01-15', '2027-02-12']);
});

test('validatePlanForm keeps the parity from 10/0 mg for 7 days into a phase of 5/0 mg', () => {
  const { value: steps } = validatePhases([buildAlternating('10', '7'), buildAlternating('5', '4')]);
  expect(listAmounts(steps)).toEqual([10, 0, 10, 0, 10, 0, 10, 0, 5, 0, 5]);
});

test('validatePlanForm keeps the parity when an edit shortens a stored step, and when a plan is replaced', () => {
  const { value: steps } = validatePhases([buildAlternating('10', '4'), buildAlternating('5', '2')]);
  const values = toPlanValues({ steps, recordedPeriods: [] });
  values.phases[0].dayCount = '3';
  expect(listAmounts(validatePlanForm(values, NO_CONSTRAINTS).value)).toEqual([10, 0, 10, 0, 5]);
  const replacement = validatePhases([buildAlternating('7', '2')], { retainedSteps: steps, startDate: '2027-01-02' });
  expect(listAmounts(replacement.value)).toEqual([10, 0, 7]);
});

test.each([
  ['2027-01-01', [0, 5]],
  ['2026-12-31', [5, 0]],
  ['2026-12-30', [0, 5]],
])('validatePlanForm from %s follows recorded doses on 29 and 31 December with %j', (startDate, expectedAmounts) => {
  const recordedPeriods = [
    { drug: 'prednisone', doseMg: 10, alternateDoseMg: 0, startDate: '2026-12-29', endDate: '2026-12-31' },
  ];
  expect(listAmounts(validatePhases([buildAlternating('5', '2')], { startDate, recordedPeriods }).value)).toEqual(
    expectedAmounts,
  );
});

test('swapStepAmounts swaps one step and those that follow its parity, which toPlanValues then preserves', () => {
  const phases = [
    buildAlternating('20', '2'),
    { dose: '15', dayCount: '2', target: '5', isAlternating: true, alternateDose: '0' },
  ].map(buildPhase);
  const values = {
    startDate: '2027-01-01',
    retainedSteps: [],
    recordedPeriods: [],
    phases: swapStepAmounts(phases, 2),
  };
  const { value: steps } = validatePlanForm(values, NO_CONSTRAINTS);
  expect(listAmounts(steps)).toEqual([20, 0, 15, 0, 0, 10, 0, 5]);
  expect(validatePlanForm(toPlanValues({ steps, recordedPeriods: [] }), NO_CONSTRAINTS).value).toEqual(steps);
});
