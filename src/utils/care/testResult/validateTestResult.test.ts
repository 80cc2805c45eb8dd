import { BUILT_IN_MEASURES } from './builtInMeasures';
import { getDefaultUnit, listKnownUnits } from './measureUnits';
import { changeMeasure, createResultDraft, toResultDraft } from './resultDraft';
import { validateTestResults } from './validateTestResult';

const TODAY = '2027-01-07';

function buildMeasure(id, overrides?) {
  const name = BUILT_IN_MEASURES[id]?.name;
  return { id, name: name ?? id, isCustom: !name, isHidden: false, usedUnits: [], ...overrides };
}

const CALCIUM_DRAFT = { id: 'result', measure: buildMeasure('calcium'), valueText: '2.4', unit: 'mmol/L' };

function validateDraft({ localDate = TODAY, ...overrides }) {
  return validateTestResults({ localDate, completedDrafts: [], openDraft: { ...CALCIUM_DRAFT, ...overrides } }, TODAY);
}

test.each([
  ['2,45', null, 2.45],
  [' 2.45 ', null, 2.45],
  ['0', null, 0],
  ['1250', null, 1250],
  ['1,2500', null, 1.25],
  ['62 u/l', null, 62],
  ['<5', '<', 5],
  [' > 150', '>', 150],
  ['≤0,5', '<=', 0.5],
  ['>=60 U/L', '>=', 60],
  [toResultDraft({ qualifier: '<=', value: 1.125 }, null).valueText, '<=', 1.125],
])('validateTestResults stores %j with qualifier %j and value %d', (valueText, qualifier, value) => {
  const [{ result }] = validateDraft({ measure: buildMeasure('ace'), unit: 'U/L', valueText }).value;
  expect(result).toMatchObject({ qualifier, value });
});

test.each([
  [{ valueText: ' ' }, { value: 'Enter the value.' }],
  [{ valueText: '<' }, { value: 'Enter the value.' }],
  [{ valueText: '-1' }, { value: 'The value cannot be negative.' }],
  [{ valueText: '1e2' }, { value: 'Enter the value as a number, such as 78, 2.45 or <5.' }],
  [{ valueText: '120/80' }, { value: 'Enter one number here, and the other with “Add another result”.' }],
  [{ valueText: '4.8 mg/dL' }, { value: 'Enter only the number here, and choose “mg/dL” under Unit.' }],
  [{ valueText: '0.0000001' }, { value: 'The value can have up to 6 decimal places.' }],
  [
    { valueText: '1,250' },
    { value: 'The value 1,250 can be read two ways. Enter 1250 for a whole number, or 1,2500 for a decimal.' },
  ],
  [{ valueText: '9.8' }, { value: 'Calcium cannot be 9.8 mmol/L. Check the value and the unit.' }],
  [{ measure: null }, { measure: 'Choose a test.' }],
  [{ unit: null }, { unit: 'Choose a unit.' }],
  [{ unit: ' ' }, { unit: 'Enter the unit.' }],
  [{ localDate: '2027-01-08' }, { date: 'The date cannot be in the future.' }],
])('validateTestResults refuses %j with %j', (overrides, expectedErrors) => {
  expect(validateDraft(overrides)).toEqual({ isValid: false, errors: expectedErrors });
});

test.each([
  ['oxygen-saturation', '970', '%', false],
  ['oxygen-saturation', '970', 'per cent', false],
  ['oxygen-saturation', '9.7', '%', false],
  ['oxygen-saturation', '100', '%', true],
  ['oxygen-saturation', '61', '%', true],
  ['fvc', '3.2', '% predicted', false],
  ['fvc', '76', 'L', false],
  ['fvc', '3200', 'mL', true],
  ['temperature', '98.6', '°C', false],
  ['temperature', '41.5', '°C', true],
  ['white-cell-count', '6500', '10⁹/L', false],
])('validateTestResults for %s %s %s returns isValid %s', (measureId, valueText, unit, isValid) => {
  expect(validateDraft({ measure: buildMeasure(measureId), valueText, unit }).isValid).toBe(isValid);
});

test.each(Object.keys(BUILT_IN_MEASURES))('validateTestResults refuses 99999999 in every unit of %s', measureId => {
  const measure = buildMeasure(measureId);
  const outcomes = listKnownUnits(measure).map(unit => validateDraft({ measure, unit, valueText: '99999999' }).isValid);
  expect(new Set(outcomes)).toEqual(new Set([false]));
});

test.each([
  ['calcium', ' MMOL/l ', '2.4', 'mmol/L'],
  ['creatinine', 'umol/l', '80', 'µmol/L'],
  ['white-cell-count', 'x10^9/L', '6', '10⁹/L'],
  ['fev1', 'litres', '3', 'L'],
  ['temperature', 'C', '37', '°C'],
])('validateTestResults stores the %s unit %j of %s as %s', (measureId, unit, valueText, expectedUnit) => {
  expect(validateDraft({ measure: buildMeasure(measureId), unit, valueText }).value[0].result.unit).toBe(expectedUnit);
});

test('validateTestResults accepts a custom measure without a unit', () => {
  expect(validateDraft({ measure: buildMeasure('ratio'), unit: '' }).value[0].result.unit).toBe('');
});

test('validateTestResults ignores a blank last draft, and refuses a half-filled one', () => {
  const validateAfterCalcium = openDraft =>
    validateTestResults({ localDate: TODAY, completedDrafts: [CALCIUM_DRAFT], openDraft }, TODAY);
  expect(validateAfterCalcium(createResultDraft()).value).toHaveLength(1);
  expect(validateAfterCalcium({ ...createResultDraft(), valueText: '5' }).errors).toEqual({
    measure: 'Choose a test.',
  });
});

test.each([
  ['calcium', [], null],
  ['calcium', ['mmol/L', 'mg/dL'], 'mmol/L'],
  ['ace', [], 'U/L'],
  ['fvc', [], '% predicted'],
])('getDefaultUnit for %s with used units %j returns %j', (measureId, usedUnits, expectedUnit) => {
  expect(getDefaultUnit(buildMeasure(measureId, { usedUnits }))).toBe(expectedUnit);
});

test('listKnownUnits offers a stored spelling in place of the built-in one', () => {
  expect(listKnownUnits(buildMeasure('creatinine', { usedUnits: ['umol/l'] }))).toEqual(['mg/dL', 'umol/l']);
});

test.each([
  ['3.2', 'L', 'fev1', 'L'],
  ['3.2', 'L', 'dlco', null],
  ['3200', 'mL', 'fev1', 'mL'],
  ['3.2', 'L', 'custom', 'L'],
  ['', 'L', 'fev1', 'L'],
  ['', 'L', 'dlco', '% predicted'],
  ['', '% predicted', 'custom', ''],
])('changeMeasure from FVC %j %s to %s sets the unit %j', (valueText, unit, measureId, expectedUnit) => {
  const draft = { id: 'result', measure: buildMeasure('fvc'), valueText, unit };
  expect(changeMeasure(draft, buildMeasure(measureId))).toMatchObject({ valueText, unit: expectedUnit });
});
