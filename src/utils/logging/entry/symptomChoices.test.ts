import { findItemBySynonym } from '../../record/builtInItems';
import { BUILT_IN_ORGANS, ORGANS } from '../catalog/builtInOrgans';
import { BUILT_IN_SYMPTOMS } from '../catalog/builtInSymptoms';
import { groupSymptoms } from './symptomChoices';

const SYMPTOMS = [
  ...Object.entries(BUILT_IN_SYMPTOMS).map(([id, { name }]) => ({ id, name })),
  { id: 'custom-1', name: 'Náuseas matinales', isCustom: true },
  { id: 'custom-2', name: '左耳の痛み', isCustom: true },
];

const searchIds = text => groupSymptoms(SYMPTOMS, text).flatMap(group => group.symptoms.map(({ id }) => id));

test.each([
  ['tired', ['fatigue']],
  ['I’m very tired', ['fatigue']],
  ['short of breath', ['breathlessness']],
  ['coughing', ['cough']],
  ['dizzy', ['dizziness', 'dizziness-or-fainting']],
  ['ankle', ['swollen-legs', 'joint-pain', 'joint-swelling', 'stiffness']],
  ['swollen ankles', ['swollen-legs', 'joint-swelling']],
  ['erythema', ['rash', 'skin-lumps']],
  ['lesion', ['rash', 'skin-lumps', 'skin-sores']],
  ['uveitis', ['red-or-painful-eyes', 'blurred-vision', 'floaters', 'light-sensitivity']],
  ['stiff', ['stiffness']],
  ['NAUSEA', ['custom-1', 'nausea']],
  ['痛み', ['custom-2']],
  ['xylophone', []],
])('groupSymptoms with "%s" finds %j', (text, expectedIds) => {
  expect(searchIds(text)).toEqual(expectedIds);
});

test.each([
  ['coughing', 'cough'],
  ['short of breath', 'breathlessness'],
  ['dizzy', 'dizziness'],
  ['tiredness', 'fatigue'],
  ['fainted', 'fainting'],
  ['pins and needles', 'numbness-or-tingling'],
  ['pain in my knee', 'joint-pain'],
])('groupSymptoms finds, for every prefix of "%s", %s', (text, expectedId) => {
  const prefixes = [...text].map((_, index) => text.slice(0, index + 1));
  expect(prefixes.filter(prefix => !searchIds(prefix).includes(expectedId))).toEqual([]);
});

test.each([
  ['Tiredness', 'fatigue'],
  ['shortness of breath', 'breathlessness'],
  ['Coughing', 'cough'],
  ['joint_pain', 'joint-pain'],
  ['Dizzy', 'dizziness'],
  ['uveitis', undefined],
  ['pain', undefined],
  ['', undefined],
])('findItemBySynonym maps the symptom name "%s" to %s', (text, expectedId) => {
  expect(findItemBySynonym(SYMPTOMS, BUILT_IN_SYMPTOMS, text)?.id).toBe(expectedId);
});

test.each([
  ['symptom', SYMPTOMS, BUILT_IN_SYMPTOMS],
  ['organ', ORGANS, BUILT_IN_ORGANS],
])('findItemBySynonym maps every %s synonym to its own item', (_catalog, items, builtInItems) => {
  for (const [id, { synonyms = [] }] of Object.entries(builtInItems)) {
    for (const text of synonyms) expect([text, findItemBySynonym(items, builtInItems, text)?.id]).toEqual([text, id]);
  }
});
