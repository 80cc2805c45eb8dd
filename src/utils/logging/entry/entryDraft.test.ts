import { buildEntry, buildTime } from '../../../../test/builders';
import { createEmptyDraft, createRepeatDraft, summarizeDraft } from './entryDraft';
import { validateEntryDraft } from './validateEntryDraft';

const NOW = buildTime('2027-01-07T14:32');
const COUGH = { id: 'cough', name: 'Cough', isRespiratory: true, isCustom: false, isHidden: false };
const RASH = { ...COUGH, id: 'rash', name: 'Rash', isRespiratory: false };

const validateValues = values => validateEntryDraft({ ...createEmptyDraft(NOW), ...values }, NOW.instant);

test.each([
  ['2026-12-31T00:01', 0],
  ['2026-12-30T23:59', null],
])('repeating an entry of %s with grade 0 gives mmrc %s', (time, expectedMmrc) => {
  expect(createRepeatDraft(NOW, COUGH, buildEntry(time, { mmrc: 0 })).mmrc).toBe(expectedMmrc);
});

test.each([
  [COUGH, ['skin'], { mmrc: 0, coughCharacter: 'dry', lesionType: 'papules' }],
  [COUGH, ['lungs'], { mmrc: 0, coughCharacter: 'dry', lesionType: null }],
  [RASH, ['lungs'], { mmrc: 0, coughCharacter: null, lesionType: null }],
  [RASH, ['skin'], { mmrc: null, coughCharacter: null, lesionType: 'papules' }],
  [RASH, ['whole-body'], { mmrc: null, coughCharacter: null, lesionType: null }],
])('only the visible conditional fields are stored (case %#)', (symptom, organIds, expected) => {
  const result = validateValues({ symptom, organIds, mmrc: 0, coughCharacter: 'dry', lesionType: 'papules' });
  expect(result).toMatchObject({ isValid: true, value: expected });
});

test('the summary omits the values of hidden fields', () => {
  const draft = { ...createEmptyDraft(NOW), symptom: RASH, severity: 0, organIds: ['skin'], mmrc: 3 };
  expect(summarizeDraft(draft)).toBe('Rash · severity 0 · Skin');
});

test.each([
  ['2027-01-07T14:37', true],
  ['2027-01-07T14:38', false],
])('the validity of time %s is %s', (time, isValid) => {
  expect(validateValues({ symptom: RASH, organIds: ['skin'], time: buildTime(time) }).isValid).toBe(isValid);
});

test.each([
  ['phone', false],
  ['watch', false],
  ['import', true],
])('without an organ or a grade, the validity of a cough from source %s is %s', (source, isValid) => {
  expect(validateValues({ symptom: COUGH, source }).isValid).toBe(isValid);
});
