export const ORGAN_NAMES = {
  lungs: 'Lungs',
  'lymph-nodes': 'Lymph nodes',
  skin: 'Skin',
  eyes: 'Eyes',
  heart: 'Heart',
  joints: 'Joints',
  liver: 'Liver',
  kidneys: 'Kidneys',
  'nervous-system': 'Nervous system',
  spleen: 'Spleen',
  sinuses: 'Sinuses/upper airway',
  muscles: 'Muscles',
  'whole-body': 'Whole body / not sure',
} as const;

export type OrganId = keyof typeof ORGAN_NAMES;

export const ORGAN_IDS = Object.keys(ORGAN_NAMES) as OrganId[];

/** Selects the entries of one organ, or with `none` the entries that have no organ. */
export type OrganFilter = OrganId | 'none';

export const ORGAN_FILTER_NAMES: Record<OrganFilter, string> = { ...ORGAN_NAMES, none: 'No organ recorded' };
