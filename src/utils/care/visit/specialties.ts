import type { OrganId } from '../../logging/entry/organs';
import type { Specialty } from './types';

export type Characteristic = 'coughCharacter' | 'lesionType';

/** What a specialty's report puts first. */
export interface SpecialtyProfile {
  label: string;
  organIds: readonly OrganId[];
  /** Built-in symptoms that belong here whichever organ was recorded, since a watch entry has none. */
  symptomIds: readonly string[];
  /** Built-in tests that page 1 lists first. */
  measureIds?: readonly string[];
  /** Leads with respiratory symptoms and the mMRC grade. */
  isRespiratory?: boolean;
  characteristic?: Characteristic;
  shouldIncludePhotos?: boolean;
}

export const SPECIALTIES: Record<Specialty, SpecialtyProfile> = {
  pulmonology: {
    label: 'Pulmonology',
    organIds: ['lungs'],
    symptomIds: [],
    measureIds: ['fvc', 'fev1', 'dlco', '6-minute-walk-distance', 'oxygen-saturation'],
    isRespiratory: true,
    characteristic: 'coughCharacter',
  },
  rheumatology: {
    label: 'Rheumatology',
    organIds: ['joints', 'muscles'],
    symptomIds: ['joint-pain', 'joint-swelling', 'stiffness', 'muscle-pain', 'muscle-weakness'],
  },
  dermatology: {
    label: 'Dermatology',
    organIds: ['skin'],
    symptomIds: ['rash', 'skin-lumps', 'skin-sores'],
    characteristic: 'lesionType',
    shouldIncludePhotos: true,
  },
  ophthalmology: {
    label: 'Ophthalmology',
    organIds: ['eyes'],
    symptomIds: ['red-or-painful-eyes', 'dry-eyes', 'blurred-vision', 'floaters', 'light-sensitivity'],
    measureIds: ['eye-pressure'],
  },
  cardiology: {
    label: 'Cardiology',
    organIds: ['heart'],
    symptomIds: ['palpitations', 'chest-pain', 'dizziness', 'fainting', 'dizziness-or-fainting', 'swollen-legs'],
    measureIds: ['ejection-fraction', 'systolic-pressure', 'diastolic-pressure'],
  },
  neurology: {
    label: 'Neurology',
    organIds: ['nervous-system'],
    symptomIds: ['headache', 'numbness-or-tingling', 'burning-pain', 'facial-weakness'],
  },
  'primary-care': { label: 'Primary care', organIds: [], symptomIds: [] },
  other: { label: 'Other', organIds: [], symptomIds: [] },
};

/** Returns `Pulmonology visit`, or `Visit` for the specialty `other`. */
export function getVisitTitle(specialty: Specialty): string {
  return specialty === 'other' ? 'Visit' : `${SPECIALTIES[specialty].label} visit`;
}
