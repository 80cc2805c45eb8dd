import { createDateFormatter } from '../../date/dateFormatter';
import { createBlankPhaseValues } from './phaseForm';
import { toPlanValues, validatePlanForm } from './planForm';
import { listPlanChanges, listPlannedDoses } from './plannedDoses';
import { validateHold } from './validatePlan';

const { formatRange } = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });
const NO_CONSTRAINTS = { otherSteps: [], formatRange };

function buildPhase(overrides = {}) {
  const values = { dose: '40', decrement: '5', dayCount: '14', target: '10', ...overrides };
  return { ...createBlankPhaseValues('prednisone', 'decreasing'), ...values };
}

function validatePhases(phases, { startDate = '2027-01-01', retainedSteps = [], otherSteps = [] } = {}) {
  return validatePlanForm({ startDate, retainedSteps, phases: phases.map(buildPhase) }, { otherSteps, formatRange });
}

const listErrors = result => Object.values(result.errors).filter(Boolean);
const summarizeSteps = steps => steps.map(step => `${step.startDate} ${step.endDate} ${step.doseMg}`);

function buildOtherSteps(startDate) {
  const { value: steps } = validatePhases([{ kind: 'single' }], { startDate });
  return steps.map(step => ({ ...step, courseId: 'other', courseName: 'Eye flare' }));
}

test('a decrement that overshoots ends on the target, and the next phase follows on the next day', () => {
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
])('%j is refused by name', (overrides, expectedError) => {
  expect(listErrors(validatePhases([overrides]))).toEqual([expectedError]);
});

test('a plan of exactly 500 steps is accepted', () => {
  expect(validatePhases([{ dose: '59.9', decrement: '0.1' }]).value).toHaveLength(500);
});

test('a plan may adjoin that of another course, but neither it nor a hold may overlap it', () => {
  const otherSteps = buildOtherSteps('2027-01-15');
  const expectedErrors = [expect.stringContaining('overlaps the plan of “Eye flare” (15 Jan 2027 to 28 Jan 2027)')];
  const { value: steps } = validatePhases([{ kind: 'single' }], { otherSteps });
  expect(steps).toHaveLength(1);
  expect(listErrors(validatePhases([{ kind: 'single', dayCount: '15' }], { otherSteps }))).toEqual(expectedErrors);
  expect(listErrors(validateHold(steps, 0, '1', { otherSteps, formatRange }))).toEqual(expectedErrors);
});

test('a replacement keeps the days before its date', () => {
  const { value: retainedSteps } = validatePhases([{}]);
  const { value: steps } = validatePhases([{ kind: 'single', dose: '60' }], { retainedSteps, startDate: '2027-01-20' });
  expect(summarizeSteps(steps)).toEqual([
    '2027-01-01 2027-01-14 40',
    '2027-01-15 2027-01-19 35',
    '2027-01-20 2027-02-02 60',
  ]);
});

test('editing a plan with a gap shows its last part as it was entered, and keeps the earlier part', () => {
  const { value: retainedSteps } = validatePhases([{ kind: 'single' }]);
  const { value: steps } = validatePhases([{}], { retainedSteps, startDate: '2027-03-01' });
  const values = toPlanValues(steps);
  expect(values).toMatchObject({
    startDate: '2027-03-01',
    phases: [{ dose: '40', decrement: '5', dayCount: '14', target: '10' }],
  });
  expect(validatePlanForm(values, NO_CONSTRAINTS).value).toEqual(steps);
});

test('a hold lengthens one step and moves only the later ones', () => {
  const { value: steps } = validatePhases([{ target: '30' }]);
  expect(summarizeSteps(validateHold(steps, 1, '7', NO_CONSTRAINTS).value)).toEqual([
    '2027-01-01 2027-01-14 40',
    '2027-01-15 2027-02-04 35',
    '2027-02-05 2027-02-18 30',
  ]);
});

test('alternation continues across steps and holds of odd length', () => {
  const { value: steps } = validatePhases([{ dose: '15', dayCount: '3', isAlternating: true, alternateDose: '0' }]);
  const listAmounts = planSteps =>
    listPlannedDoses(planSteps, { startDate: '2027-01-01', endDate: '2027-12-31' }).map(day => day.doseMg);
  expect(listAmounts(steps)).toEqual([15, 0, 15, 0, 10, 0]);
  expect(listAmounts(validateHold(steps, 0, '1', NO_CONSTRAINTS).value)).toEqual([15, 0, 15, 0, 10, 0, 10]);
});

test('a step that repeats the previous dose is not a change', () => {
  const { value: steps } = validatePhases([{ dose: '15' }, { dose: '10', target: '5' }]);
  expect(listPlanChanges(steps).map(step => step.startDate)).toEqual(['2027-01-01', '2027-01-15', '2027-02-12']);
});
