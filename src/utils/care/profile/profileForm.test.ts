import { formatDiagnosisLine } from './describeProfile';
import { toProfileDraft, validateProfile } from './profileForm';
import { PROFILE_LIST_FIELDS, PROFILE_TEXT_FIELDS } from './types';

const EMPTY_PROFILE = Object.fromEntries([
  ...PROFILE_TEXT_FIELDS.map(field => [field, '']),
  ...[...PROFILE_LIST_FIELDS, 'organIds'].map(field => [field, []]),
]);

const validateDraft = overrides => validateProfile({ ...toProfileDraft(EMPTY_PROFILE), ...overrides }, '2027-01-07');
const buildBirthDate = (day, month, year) => ({ birthDate: { day, month, year } });

test.each([
  [{}, {}],
  [buildBirthDate(' 3', '02', '1941'), { birthDate: '1941-02-03' }],
  [buildBirthDate('12', 'May', '1974'), { birthDate: '1974-05-12' }],
  [buildBirthDate('٢٩', '٢', '١٩٨٠'), { birthDate: '1980-02-29' }],
  [{ allergies: ' latex \r\n\nnuts,  all kinds\nlatex' }, { allergies: ['latex', 'nuts, all kinds'] }],
])('validateProfile stores %j as %j', (overrides, expectedFields) => {
  expect(validateDraft(overrides).value).toEqual({ ...EMPTY_PROFILE, ...expectedFields });
});

test.each([
  [buildBirthDate('', '5', '1974'), { birthDate: 'Enter the day, the month and the year.' }],
  [buildBirthDate('12', '5', '74'), { birthDate: 'Enter the year with four digits, from 1900.' }],
  [buildBirthDate('30', '2', '1974'), { birthDate: 'There is no such date. Check the day and the month.' }],
  [buildBirthDate('8', '1', '2027'), { birthDate: 'The birth date cannot be in the future.' }],
  [{ diagnosisYear: '2028' }, { diagnosisYear: 'The year cannot be in the future.' }],
  [
    { ...buildBirthDate('1', '1', '1980'), diagnosisYear: '1979' },
    { diagnosisYear: 'This year is before your birth date.' },
  ],
  [{ devices: 'a'.repeat(161) }, { devices: 'Shorten each line to 160 characters or fewer.' }],
])('validateProfile refuses %j with %j', (overrides, expectedErrors) => {
  expect(validateDraft(overrides)).toEqual({ isValid: false, errors: expectedErrors });
});

test.each([
  [{}, ''],
  [{ organIds: ['skin'] }, 'Organs: skin'],
  [
    {
      diagnosis: 'Sarcoidosis',
      diagnosisYear: '2018',
      organIds: ['lungs', 'eyes'],
      devices: ['ICD, 2022'],
      allergies: ['penicillin'],
    },
    'Sarcoidosis since 2018: lungs, eyes · ICD, 2022 · Allergies: penicillin',
  ],
])('formatDiagnosisLine for %j returns %j', (fields, expectedLine) => {
  expect(formatDiagnosisLine({ ...EMPTY_PROFILE, ...fields })).toBe(expectedLine);
});
