import { getNameKey } from '../../text/names';

const MIN_PREFIX_LENGTH = 2;
const MAX_COMPLETION_COUNT = 4;

/** Generic names only, as a spelling aid. Firn holds no dose or schedule for any of them. */
export const MEDICATION_NAMES = [
  'Adalimumab',
  'Alendronic acid',
  'Amitriptyline',
  'Azathioprine',
  'Budesonide inhaler',
  'Chloroquine',
  'Co-trimoxazole',
  'Colchicine',
  'Cyclophosphamide',
  'Dexamethasone eye drops',
  'Duloxetine',
  'Fluticasone inhaler',
  'Folic acid',
  'Gabapentin',
  'Hydrocortisone cream',
  'Hydroxychloroquine',
  'Ibuprofen',
  'Infliximab',
  'Lansoprazole',
  'Leflunomide',
  'Methotrexate',
  'Methylprednisolone infusion',
  'Mycophenolate',
  'Naproxen',
  'Nintedanib',
  'Omeprazole',
  'Pantoprazole',
  'Paracetamol',
  'Prednisolone eye drops',
  'Pregabalin',
  'Risedronate',
  'Rituximab',
  'Salbutamol inhaler',
];

/** Returns the names that start with `text` and are longer than it. */
export function completeMedicationName(text: string): string[] {
  const prefix = getNameKey(text);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return MEDICATION_NAMES.filter(name => name.length > prefix.length && getNameKey(name).startsWith(prefix)).slice(
    0,
    MAX_COMPLETION_COUNT,
  );
}
