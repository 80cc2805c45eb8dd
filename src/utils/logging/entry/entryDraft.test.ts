import { buildTime } from '../../../../test/builders';
import { createEmptyDraft, summarizeDraft } from './entryDraft';
import { validateEntryDraft } from './validateEntryDraft';

const NOW = buildTime('2027-01-07T14:32');
const COUGH = { id: 'cough', name: 'Cough', isRespiratory: true, isCustom: false, isHidden: false };
const RASH = { ...COUGH, id: 'rash', name: 'Rash', isRespiratory: false };

const validateValues = (values, stored = null) =>
  validateEntryDraft({ ...createEmptyDraft(NOW), ...stored, ...values }, stored, NOW.instant);

test.each([
  [COUGH, ['skin'], { mmrc: 0, coughCharacter: 'dry', lesionType: 'papules' }],
  [COUGH, ['lungs'], { mmrc: 0, coughCharacter: 'dry', lesionType: null }],
  [RASH, ['lungs'], { mmrc: 0, coughCharacter: null, lesionType: null }],
  [RASH, ['skin'], { mmrc: null, coughCharacter: null, lesionType: 'papules' }],
  [RASH, ['whole-body'], { mmrc: null, coughCharacter: null, lesionType: null }],
])('validateEntryDraft stores only the visible conditional fields (case %#)', (symptom, organIds, expected) => {
  const result = validateValues({ symptom, organIds, mmrc: 0, coughCharacter: 'dry', lesionType: 'papules' });
  expect(result).toMatchObject({ isValid: true, value: expected });
});

test('summarizeDraft omits the values of hidden fields', () => {
  const draft = { ...createEmptyDraft(NOW), symptom: RASH, severity: 0, organIds: ['skin'], mmrc: 3 };
  expect(summarizeDraft(draft, null)).toBe('Rash · severity 0 · Skin');
});

test.each([
  ['2027-01-07T14:37', true],
  ['2027-01-07T14:38', false],
])('validateEntryDraft at 14:32 gives time %s validity %s', (time, isValid) => {
  expect(validateValues({ symptom: RASH, organIds: ['skin'], time: buildTime(time) }).isValid).toBe(isValid);
});

test.each([
  ['phone', false],
  ['watch', true],
  ['import', true],
])('validateEntryDraft gives a cough from source %s without organ or grade validity %s', (source, isValid) => {
  expect(validateValues({ symptom: COUGH, source }).isValid).toBe(isValid);
});

test.each([
  [{ symptom: COUGH, organIds: ['skin'], mmrc: 2 }, { symptom: RASH }, { value: { mmrc: null } }],
  [{ symptom: RASH, organIds: ['lungs'], mmrc: 2 }, { organIds: ['skin'] }, { value: { mmrc: null } }],
  [{ symptom: RASH, organIds: [], lesionType: 'papules' }, { severity: 1 }, { value: { lesionType: 'papules' } }],
  [{ symptom: RASH, organIds: ['skin'] }, { organIds: ['lungs'] }, { errors: { mmrc: expect.any(String) } }],
  [{ symptom: RASH, organIds: ['skin'] }, { organIds: [] }, { errors: { organIds: expect.any(String) } }],
  [{ symptom: RASH, organIds: ['skin'] }, { photos: Array(7).fill({}) }, { errors: { photos: expect.any(String) } }],
])(
  'validateEntryDraft erases or demands only the fields that an edit affects (case %#)',
  (stored, changes, expected) => {
    expect(validateValues(changes, { ...createEmptyDraft(NOW), ...stored })).toMatchObject(expected);
  },
);
