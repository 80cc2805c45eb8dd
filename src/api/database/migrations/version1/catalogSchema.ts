import { CATALOG_COLUMNS, createSeedStatement } from './columns';

const RESPIRATORY_SYMPTOM_NAMES = ['Cough', 'Breathlessness', 'Wheezing', 'Chest tightness'];

const OTHER_SYMPTOM_NAMES = [
  ['Fatigue', 'Fever', 'Night sweats', 'Weight loss', 'Swollen lymph nodes', 'Brain fog'],
  ['Rash', 'Skin lumps', 'Skin sores'],
  ['Red or painful eyes', 'Dry eyes', 'Blurred vision', 'Floaters', 'Light sensitivity'],
  ['Palpitations', 'Chest pain', 'Dizziness or fainting', 'Swollen legs'],
  ['Joint pain', 'Joint swelling', 'Muscle pain', 'Muscle weakness'],
  ['Headache', 'Numbness or tingling', 'Burning pain', 'Facial weakness'],
  ['Blocked nose', 'Nosebleeds', 'Loss of smell'],
  ['Abdominal pain', 'Itching', 'Flank pain', 'Thirst'],
  ['Trouble sleeping', 'Mood changes', 'Increased appetite', 'Heartburn', 'Bruising'],
].flat();

const TRIGGER_NAMES = [
  'Exertion',
  'Stress',
  'Poor sleep',
  'Infection',
  'Cold air',
  'Heat',
  'Sun',
  'Dust or smoke',
  'Missed dose',
];

export const CATALOG_SCHEMA = [
  `CREATE TABLE symptom (
    ${CATALOG_COLUMNS},
    is_respiratory INTEGER NOT NULL DEFAULT 0 CHECK (is_respiratory IN (0, 1))
  ) STRICT`,
  createSeedStatement('symptom', RESPIRATORY_SYMPTOM_NAMES),
  'UPDATE symptom SET is_respiratory = 1',
  createSeedStatement('symptom', OTHER_SYMPTOM_NAMES),

  `CREATE TABLE symptom_trigger (${CATALOG_COLUMNS}) STRICT`,
  createSeedStatement('symptom_trigger', TRIGGER_NAMES),

  `CREATE TABLE organ (id TEXT NOT NULL PRIMARY KEY, last_used_at INTEGER) STRICT, WITHOUT ROWID`,
  `INSERT INTO organ (id) VALUES ('lungs'), ('lymph-nodes'), ('skin'), ('eyes'), ('heart'), ('joints'), ('liver'),
    ('kidneys'), ('nervous-system'), ('spleen'), ('sinuses'), ('muscles'), ('whole-body')`,
];
