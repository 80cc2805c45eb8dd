import { getDefaultUnit } from './measureUnits';
import { formatValueInput, validateTestResult } from './validateTestResult';

const TODAY = '2027-01-07';
const CALCIUM = { id: 'calcium', name: 'Calcium', isCustom: false, isHidden: false, usedUnits: [] };

function validateValues(overrides) {
  const values = { id: 'result', measure: CALCIUM, valueText: '2.4', unit: 'mmol/L', localDate: TODAY };
  return validateTestResult({ ...values, ...overrides }, TODAY);
}

test.each([
  ['2,45', 2.45],
  [' 2.45 ', 2.45],
  ['0', 0],
  ['1250', 1250],
  ['1,2500', 1.25],
  [formatValueInput(1.125), 1.125],
])('the value %j is stored as %d', (valueText, expectedValue) => {
  expect(validateValues({ valueText }).value.result.value).toBe(expectedValue);
});

test.each([
  [{ valueText: ' ' }, { value: 'Enter the value.' }],
  [{ valueText: '-1' }, { value: 'The value cannot be negative.' }],
  [{ valueText: '1e2' }, { value: 'Enter the value as a number, such as 78 or 2.45.' }],
  [{ valueText: '0.0000001' }, { value: 'The value can have up to 6 decimal places.' }],
  [
    { valueText: '1,250' },
    { value: 'The value 1,250 can be read two ways. Enter 1250 for a whole number, or 1,2500 for a decimal.' },
  ],
  [{ measure: null }, { measure: 'Choose a test.' }],
  [{ unit: null }, { unit: 'Choose a unit.' }],
  [{ unit: ' ' }, { unit: 'Enter the unit.' }],
  [{ localDate: '2027-01-08' }, { date: 'The date cannot be in the future.' }],
])('%j is refused with %j', (overrides, expectedErrors) => {
  expect(validateValues(overrides)).toEqual({ isValid: false, errors: expectedErrors });
});

test('a typed unit takes the spelling of a known one', () => {
  expect(validateValues({ unit: ' MMOL/l ' }).value.result.unit).toBe('mmol/L');
});

test('a custom measure can have no unit', () => {
  expect(validateValues({ measure: { ...CALCIUM, id: 'ratio', isCustom: true }, unit: '' }).value.result.unit).toBe('');
});

test('a unit is preselected only if it is the sole or the last used one', () => {
  expect(getDefaultUnit(CALCIUM)).toBeNull();
  expect(getDefaultUnit({ ...CALCIUM, usedUnits: ['mmol/L', 'mg/dL'] })).toBe('mmol/L');
  expect(getDefaultUnit({ ...CALCIUM, id: 'ace' })).toBe('U/L');
});
